import { groupBy } from '../collections';
import { includesDay, periodEnding } from '../days';
import { gradeOf, type Grade, type Thresholds } from '../grades';
import { compareText, type SlotGlucose } from '../records';
import type { GlucoseSlot } from '../slots';

const WITHIN_DAYS = 7;
const RULES: { kind: Pattern['kind']; grades: Grade[]; least: number }[] = [
  { kind: 'low', grades: ['low'], least: 2 },
  { kind: 'high', grades: ['fair', 'poor'], least: 3 },
];

export interface Pattern {
  kind: 'low' | 'high';
  slot: GlucoseSlot;
  /** Oldest first, from `from` to `to`. */
  readings: SlotGlucose[];
  from: string;
  to: string;
}

function latestRun(hits: SlotGlucose[], least: number) {
  for (const { date: to } of [...hits].reverse()) {
    const week = periodEnding(to, WITHIN_DAYS);
    const readings = hits.filter(({ date }) => includesDay(week, date));
    if (readings.length >= least) return [{ readings, from: readings[0]?.date ?? to, to }];
  }
  return [];
}

/** For each slot, the last time that lows or highs repeated within a week. Lows come first, then the newest. */
export function patternsOf(readings: readonly SlotGlucose[], thresholds: Thresholds): Pattern[] {
  const slots = [...groupBy(readings, ({ slot }) => slot)];
  return RULES.flatMap(({ kind, grades, least }) =>
    slots
      .flatMap(([slot, inSlot]) => {
        const hits = inSlot.filter(({ value }) => grades.includes(gradeOf(value, slot, thresholds)));
        return latestRun(hits, least).map((run) => ({ kind, slot, ...run }));
      })
      .sort((a, b) => compareText(b.to, a.to)),
  );
}
