import { groupBy } from '../collections';
import type { Thresholds } from '../grades';
import { isDose, isGlucose, memoIn, type Dose, type GlucoseRecord, type LogRecord } from '../records';
import { BANDS } from './glucose';

export interface LowReading {
  reading: GlucoseRecord;
  isVeryLow: boolean;
  doses: Dose[];
  memo: string;
}

/** A reading is listed if it is low by the fixed bands or by the user's own limit. */
export const listedBelow = ({ lowLimit }: Thresholds): number => Math.max(lowLimit, BANDS[2].from);

/** Every low, extra checks included, newest first, with what else its day holds. */
export function lowsOf(records: readonly LogRecord[], thresholds: Thresholds): LowReading[] {
  const limit = listedBelow(thresholds);
  return [...groupBy(records, ({ date }) => date).values()]
    .flatMap((day) =>
      day
        .filter(isGlucose)
        .filter(({ value }) => value < limit)
        .map((reading) => ({
          reading,
          isVeryLow: reading.value < BANDS[1].from,
          doses: day.filter(isDose),
          memo: memoIn(day),
        })),
    )
    .reverse();
}
