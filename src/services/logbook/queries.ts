// Questions that any logbook answers through its plain reads.
import { remembering } from '../../domain/collections';
import { ALL_TIME, lengthOf, shiftDay, singleDay, type Day, type Period } from '../../domain/days';
import {
  compareRecords,
  isGlucose,
  isReading,
  type DataType,
  type DayMemo,
  type GlucoseRecord,
  type ListedRecord,
  type LogRecord,
} from '../../domain/records';
import { periodBefore, type TrendsInput } from '../../domain/stats/trends';
import { searchable } from '../../domain/text';
import type { Progress } from '../../domain/slices';
import type { Logbook } from './logbook';

/** The glucose reading with the greatest date, then slot, whenever it was typed. */
export async function latestGlucose(logbook: Logbook): Promise<GlucoseRecord | null> {
  const [day] = await logbook.recordedDays({
    period: ALL_TIME,
    types: ['glucose'],
    order: 'newest',
    limit: 1,
  });
  const records = day ? await logbook.readPeriod(singleDay(day), ['glucose']) : [];
  return records.findLast(isGlucose) ?? null;
}

export async function memoOf(logbook: Logbook, date: Day): Promise<DayMemo | null> {
  const found = await logbook.find({ type: 'memo', date });
  return found?.type === 'memo' ? found : null;
}

/** The newest memos, and doses by name, that hold every word of the query. SQLite cannot fold Japanese. */
export async function search(logbook: Logbook, query: string, limit: number): Promise<LogRecord[]> {
  const words = searchable(query).split(' ');
  function isMatch(text: string): boolean {
    const haystack = searchable(text);
    return words.every((word) => haystack.includes(word));
  }
  const ids = (await logbook.readProfile()).medications
    .filter(({ name }) => isMatch(name))
    .map(({ id }) => id);
  const memos = (await logbook.readPeriod(ALL_TIME, ['memo'])).filter(
    (memo) => memo.type === 'memo' && isMatch(memo.text),
  );
  return [...memos, ...(await logbook.latestDoses(ids, limit))]
    .sort((a, b) => compareRecords(b, a))
    .slice(0, limit);
}

const DAYS_PER_STEP = 180;

/** A long period, read in steps so that the screen can show progress between them. */
export async function readInSteps(
  logbook: Logbook,
  period: Period,
  onProgress?: Progress,
): Promise<LogRecord[]> {
  const days = lengthOf(period);
  const steps: LogRecord[][] = [];
  for (let start = 0; start < days; start += DAYS_PER_STEP) {
    const end = Math.min(days, start + DAYS_PER_STEP);
    steps.push(
      await logbook.readPeriod({ from: shiftDay(period.from, start), to: shiftDay(period.from, end - 1) }),
    );
    onProgress?.(end / days);
  }
  return steps.flat();
}

export async function readForTrends(
  logbook: Logbook,
  period: Period,
  onProgress?: Progress,
): Promise<TrendsInput> {
  const records = await readInSteps(logbook, period, onProgress);
  return { period, records, earlier: await logbook.readPeriod(periodBefore(period), ['glucose']) };
}

export interface HistoryPage {
  /** Whole days, newest first. */
  records: ListedRecord[];
  /** The day that the next page begins on, if there is one. */
  older: Day | null;
}

const DAYS_PER_PAGE = 14;

/** The history from `start` back. A page's cost does not depend on how much history there is. */
export async function readHistoryPage(
  logbook: Logbook,
  start: Day,
  types: readonly DataType[],
): Promise<HistoryPage> {
  const period = { ...ALL_TIME, to: start };
  const days = await logbook.recordedDays({ period, types, order: 'newest', limit: DAYS_PER_PAGE + 1 });
  const records = await logbook.readPeriod(
    { from: days.slice(0, DAYS_PER_PAGE).at(-1) ?? start, to: start },
    types,
  );
  return { records: compacted(records.reverse()), older: days[DAYS_PER_PAGE] ?? null };
}

/** The list keeps every page that was scrolled past, so readings drop their timestamps and share their strings. */
function compacted(records: LogRecord[]): ListedRecord[] {
  const shared = remembering(<Text extends string>(text: Text) => text);
  return records.map((record) => {
    if (!isReading(record)) return record;
    const { id, type, date, slot, medicationId, value, checked } = record;
    return { id, type: shared(type), date: shared(date), slot: shared(slot), medicationId, value, checked };
  });
}
