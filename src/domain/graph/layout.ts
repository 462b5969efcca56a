import { DATA_TYPES, type DataType } from '../records';
import type { Span } from './scales';
import type { GraphSeries } from './series';

type Lane = 'values' | 'insulin' | 'medication' | 'memo' | 'dates';

/** Where the graph's parts lie, in points. Glucose and weight share `values`; the rest have a lane each. */
export interface GraphLayout extends Record<Lane, Span> {
  height: number;
  across: Span;
}

export const GRAPH_HEIGHT = 176;
const STRIP = 9;

export const typesIn = (series: GraphSeries): DataType[] =>
  DATA_TYPES.filter((type) => series[type].length > 0);

export function layOutGraph(series: GraphSeries, width: number, textScale: number): GraphLayout {
  const has = (type: DataType) => series[type].length > 0;
  const height = GRAPH_HEIGHT * textScale;
  const labelWidth = 30 * textScale;
  let y = 6 * textScale;
  const next = (size: number): Span => [y, (y += size)];

  const strips = { medication: has('medication') ? STRIP : 0, memo: has('memo') ? STRIP : 0 };
  const dates = 16 * textScale;
  const room = height - y - strips.medication - strips.memo - dates;
  const insulin = !has('insulin') ? 0 : has('glucose') || has('weight') ? 34 * textScale : room;

  return {
    height,
    across: [labelWidth, width - (has('glucose') && has('weight') ? labelWidth : 6)],
    values: next(room - insulin),
    insulin: next(insulin),
    medication: next(strips.medication),
    memo: next(strips.memo),
    dates: next(dates),
  };
}
