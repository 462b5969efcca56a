import { sumOf } from '../collections';

/** A statistic, or how many more values it needs before it means anything. */
export type Figure = number | { needs: number };

export const figureFrom = (
  values: readonly number[],
  least: number,
  compute: (values: readonly number[]) => number,
): Figure => (values.length >= least ? compute(values) : { needs: least - values.length });

export const mean = (values: readonly number[]): number => sumOf(values, Number) / values.length;
export const lowest = (values: readonly number[]): number => values.reduce((a, b) => Math.min(a, b));
export const highest = (values: readonly number[]): number => values.reduce((a, b) => Math.max(a, b));

/** Interpolates between the two nearest values, as a spreadsheet's QUARTILE does. */
export function quantile(values: readonly number[], share: number): number {
  const sorted = [...values].sort((a, b) => a - b);
  const rank = (sorted.length - 1) * share;
  const [below = NaN, above = below] = sorted.slice(Math.floor(rank), Math.floor(rank) + 2);
  return below + (above - below) * (rank % 1);
}

export const median = (values: readonly number[]): number => quantile(values, 0.5);

/** Of a sample: it divides by n − 1. */
export function standardDeviation(values: readonly number[]): number {
  const centre = mean(values);
  return Math.sqrt(sumOf(values, (value) => (value - centre) ** 2) / (values.length - 1));
}

/** Whole percentages that sum to 100: what rounding down leaves over goes to the largest remainders. */
export function percentages(counts: readonly number[]): number[] {
  const total = sumOf(counts, Number);
  const shares = counts.map((count) => ({
    whole: Math.floor((count * 100) / total),
    rest: (count * 100) % total,
  }));
  const raised = [...shares]
    .sort((a, b) => b.rest - a.rest)
    .slice(0, 100 - sumOf(shares, ({ whole }) => whole));
  return shares.map((share) => share.whole + Number(raised.includes(share)));
}
