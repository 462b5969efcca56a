// The day profile as SVG paths, drawn alike on the screen and on paper.
import { MAXIMUM_KEYS, thresholdSetOf, type Thresholds } from '../grades';
import { MEASURES, type Units } from '../measures';
import type { SlotFigures } from '../stats/glucose';
import { linePath, marksPath } from './paths';
import { fitAxis, linearScale, type Span } from './scales';

export function profileChart(
  slots: SlotFigures[],
  settings: Thresholds & Units,
  across: Span,
  [top, bottom]: Span,
) {
  const { factor } = MEASURES[settings.glucoseUnit];
  const limitsOf = ({ slot }: SlotFigures) => ({
    from: settings.lowLimit,
    to: settings[MAXIMUM_KEYS[thresholdSetOf(slot)].good],
  });
  const ends = slots
    .flatMap((one) => [limitsOf(one), one.range ?? limitsOf(one)])
    .flatMap(({ from, to }) => [from / factor, to / factor]);
  const axis = fitAxis(ends, 0, 6);
  const x = linearScale([0, slots.length], across);
  const y = linearScale(axis.domain, [bottom, top]);

  /** A bar in each slot's column. `share` is its part of the column's width. */
  const bars = (share: number, spanOf: (one: SlotFigures) => SlotFigures['range']) =>
    slots
      .map((one, index) => {
        const span = spanOf(one);
        if (!span) return '';
        const [left, right] = [x(index + 0.5 - share / 2), x(index + 0.5 + share / 2)];
        // The half point keeps a bar in sight when its ends are the same.
        return `M${left} ${y(span.from / factor) + 0.5}V${y(span.to / factor) - 0.5}H${right}V${y(span.from / factor) + 0.5}z`;
      })
      .join('');

  const medians = slots.flatMap(({ median }, index) =>
    typeof median === 'number' ? [{ x: index + 0.5, y: median / factor }] : [],
  );
  return {
    axis,
    y,
    limits: bars(1, limitsOf),
    ranges:
      bars(0.012, (one) => one.range) +
      (['from', 'to'] as const)
        .map((end) => bars(0.16, ({ range }) => range && { from: range[end], to: range[end] }))
        .join(''),
    middleHalves: bars(0.36, (one) => one.middleHalf),
    medianLine: linePath(medians, x, y),
    medians: marksPath(medians, x, y, 'circle', 3.5),
  };
}
