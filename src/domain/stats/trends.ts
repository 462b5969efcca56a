import { lengthOf, periodEnding, shiftDay, type Period } from '../days';
import type { Thresholds } from '../grades';
import { isSlotGlucose, type LogRecord } from '../records';
import { bandsOf, dayProfileOf, mealRisesOf, summaryOf } from './glucose';
import { lowsOf } from './lows';
import { patternsOf } from './patterns';
import { treatmentOf } from './treatment';

export interface TrendsInput {
  period: Period;
  /** Oldest first. */
  records: LogRecord[];
  /** The glucose of `periodBefore`. */
  earlier: LogRecord[];
}

export const periodBefore = (period: Period): Period =>
  periodEnding(shiftDay(period.from, -1), lengthOf(period));

/** Every figure that the Trends screen and the printed summary show. */
export function trendsOf({ period, records, earlier }: TrendsInput, thresholds: Thresholds) {
  const readings = records.filter(isSlotGlucose);
  return {
    period,
    summary: summaryOf(records),
    summaryBefore: summaryOf(earlier),
    bands: bandsOf(readings),
    dayProfile: dayProfileOf(readings),
    mealRises: mealRisesOf(readings),
    lows: lowsOf(records, thresholds),
    patterns: patternsOf(readings, thresholds),
    treatment: treatmentOf(records),
  };
}

export type Trends = ReturnType<typeof trendsOf>;
