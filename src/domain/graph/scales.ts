import { roundTo } from '../measures';
import { highest, lowest } from '../stats/arithmetic';

export type Span = [start: number, end: number];
export type Scale = (value: number) => number;

export interface ValueAxis {
  domain: Span;
  ticks: number[];
}

export const linearScale =
  ([low, high]: Span, [start, end]: Span): Scale =>
  (value) =>
    start + ((value - low) / (high - low)) * (end - start);

const TICK_STEPS = [1, 2, 5, 10, 20, 50, 100, 200, 500, 1000];

/** An axis that holds every value, never clamping one, with at most `maxTicks` round ticks. */
export function fitAxis(values: readonly number[], minSpan: number, maxTicks: number): ValueAxis {
  const [low, high] = [lowest(values), highest(values)];
  const margin = Math.max((minSpan - (high - low)) / 2, (high - low) * 0.06);
  const domain: Span = [Math.max(0, low - margin), high + margin];
  const countAt = (step: number) => Math.floor(domain[1] / step) - Math.ceil(domain[0] / step) + 1;
  const step = TICK_STEPS.find((candidate) => countAt(candidate) <= maxTicks) ?? domain[1];
  const first = Math.ceil(domain[0] / step);
  return { domain, ticks: Array.from({ length: countAt(step) }, (_, index) => (first + index) * step) };
}

/** Evenly spaced day numbers to label, at most `maxTicks`, centred in a period of `days`. */
export function dayTicks(days: number, maxTicks: number): number[] {
  const step = Math.ceil(days / Math.max(1, maxTicks));
  const count = Math.max(1, roundTo(days / step, 0));
  const first = Math.floor((days - 1 - (count - 1) * step) / 2);
  return Array.from({ length: count }, (_, index) => first + index * step);
}
