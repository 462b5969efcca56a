import { dayOf, shiftDay, timeOf, type ClockTime, type Day, type Period } from './days';
import type { DoseType } from './medications';
import {
  DOSE_SLOTS,
  followedSlot,
  GLUCOSE_SLOTS,
  isNight,
  slotRank,
  type GlucoseSlot,
  type Slot,
} from './slots';

export const READING_TYPES = ['glucose', 'insulin', 'medication', 'weight'] as const;
export type ReadingType = (typeof READING_TYPES)[number];

/** What the user can log, and show or hide. */
export const DATA_TYPES = [...READING_TYPES, 'memo'] as const;
export type DataType = (typeof DATA_TYPES)[number];

export const SLOTS_OF: Record<ReadingType, readonly Slot[]> = {
  glucose: GLUCOSE_SLOTS,
  insulin: DOSE_SLOTS,
  medication: DOSE_SLOTS,
  weight: ['none'],
};

/** The place of a reading in the logbook. Each place holds one reading. */
export interface ReadingKey {
  type: ReadingType;
  date: Day;
  slot: Slot;
  medicationId: number | null;
}

export interface ReadingDraft extends ReadingKey {
  /** mg/dL, units of insulin, a count of a medication, or kg. Null for a check mark. */
  value: number | null;
  checked: boolean;
}

/** A glucose reading outside the seven slots: one taken at night, or a retest. */
export interface ExtraCheckDraft {
  type: 'extra_glucose';
  date: Day;
  time: ClockTime;
  /** The slot that it follows, which gives its order and its thresholds. */
  slot: GlucoseSlot | 'none';
  /** mg/dL. */
  value: number;
}

export interface MemoDraft {
  type: 'memo';
  date: Day;
  text: string;
}

interface Saved {
  id: number;
  createdAt: string;
  updatedAt: string;
}

export type Reading = ReadingDraft & Saved;
export type ExtraCheck = ExtraCheckDraft & Saved;
export type DayMemo = MemoDraft & Pick<Saved, 'updatedAt'>;

/** Any record but a memo. */
export type Measurement = Reading | ExtraCheck;
export type MeasurementDraft = ReadingDraft | ExtraCheckDraft;
export type RecordDraft = MeasurementDraft | MemoDraft;
export type LogRecord = Measurement | DayMemo;
export type Dose = Reading & { type: DoseType };
export type SlotGlucose = Reading & { type: 'glucose'; slot: GlucoseSlot; value: number };
export type GlucoseRecord = SlotGlucose | ExtraCheck;

/** Enough of a record to find it again. */
export type RecordRef = MeasurementRef | Pick<DayMemo, 'type' | 'date'>;
export type MeasurementRef = Pick<Measurement, 'type' | 'id'>;

/** What a row needs in order to show, edit and delete a record. */
export type ListedRecord = (MeasurementDraft & Pick<Saved, 'id'>) | MemoDraft;

export const dataTypeOf = <Type extends RecordDraft['type']>({ type }: { type: Type }) =>
  (type === 'extra_glucose' ? 'glucose' : type) as Exclude<Type, 'extra_glucose'> | 'glucose';

export const isDose = (record: LogRecord): record is Dose =>
  record.type === 'insulin' || record.type === 'medication';

export const isSlotGlucose = (record: LogRecord): record is SlotGlucose => record.type === 'glucose';

export const glucoseAt = (records: readonly LogRecord[], date: Day, slot: Slot): SlotGlucose | undefined =>
  records.filter(isSlotGlucose).find((reading) => reading.date === date && reading.slot === slot);

export const isGlucose = (record: LogRecord): record is GlucoseRecord => dataTypeOf(record) === 'glucose';

export const isReading = (record: LogRecord): record is Reading =>
  record.type !== 'memo' && record.type !== 'extra_glucose';

/** The text of the memo among one day's records. */
export const memoIn = (day: readonly RecordDraft[]): string =>
  day.find((record) => record.type === 'memo')?.text ?? '';

export const placeOf = (key: ReadingKey): string =>
  `${key.date} ${key.type} ${key.slot} ${key.medicationId ?? 0}`;

export const identityOf = (record: RecordRef): string =>
  `${record.type} ${record.type === 'memo' ? record.date : record.id}`;

/** When a reading was taken, if that is known: one logged on a later day has no clock time. */
export function clockTimeOf(record: Measurement): ClockTime | null {
  if (record.type === 'extra_glucose') return record.time;
  const created = new Date(record.createdAt);
  return dayOf(created) === record.date ? timeOf(created) : null;
}

/** A second glucose value for a slot, as an extra check. One taken after midnight belongs to the new day. */
export function asRetest(
  { date, slot }: ReadingKey,
  value: number,
  time: ClockTime,
  today: Day,
): ExtraCheckDraft {
  const check = { type: 'extra_glucose', time, value } as const;
  if (slot === 'bedtime' && isNight(time) && date < today)
    return { ...check, date: shiftDay(date, 1), slot: 'none' };
  return { ...check, date, slot: followedSlot(time, slot) };
}

/** How many records there are and, if there are any, the days that they span. */
export interface Extent {
  count: number;
  period?: Period;
}

export function extentOf(records: readonly { date: Day }[]): Extent {
  let period: Period | undefined;
  for (const { date } of records) {
    period ??= { from: date, to: date };
    if (date < period.from) period.from = date;
    if (date > period.to) period.to = date;
  }
  return { count: records.length, period };
}

const TYPE_RANKS = { glucose: 0, extra_glucose: 1, insulin: 2, medication: 3, weight: 4 };
const MEMO_RANK = 1000;

const rankInDay = (record: RecordDraft) =>
  record.type === 'memo' ? MEMO_RANK : slotRank(record.slot) * 10 + TYPE_RANKS[record.type];

export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** Oldest first: by date, then by slot, never by when it was typed. A memo closes its day. */
export function compareRecords(a: RecordDraft, b: RecordDraft): number {
  const order = compareText(a.date, b.date) || rankInDay(a) - rankInDay(b);
  if (order !== 0) return order;
  if ('time' in a && 'time' in b) return compareText(a.time, b.time);
  return 'medicationId' in a && 'medicationId' in b ? (a.medicationId ?? 0) - (b.medicationId ?? 0) : 0;
}
