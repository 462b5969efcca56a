import type { Day, Period } from '../../domain/days';
import type { DoseType, Medication } from '../../domain/medications';
import type {
  DataType,
  Extent,
  ExtraCheckDraft,
  LogRecord,
  MeasurementRef,
  Reading,
  ReadingDraft,
  ReadingKey,
  RecordRef,
} from '../../domain/records';
import type { Profile, Settings } from '../../domain/settings';

export interface SaveOptions {
  /** The record that is being edited. It may move, also between a slot and an extra check. */
  editing?: MeasurementRef;
  /** Whether another reading in the same place may be overwritten. */
  replace?: boolean;
}

export type SaveOutcome = { status: 'saved' } | { status: 'occupied'; existing: Reading };

export interface DayQuery {
  period: Period;
  types: readonly DataType[];
  order: 'newest' | 'oldest';
  limit: number;
}

/**
 * Everything the app stores. Calls run one at a time, in the order made. A write either happens
 * whole, or rejects and changes nothing.
 */
export interface Logbook {
  readProfile(): Promise<Profile>;
  /** Writes the given settings only. */
  updateSettings(changes: Partial<Settings>): Promise<void>;

  /** Adds a name, or revives a deleted one. `adoptUnnamed` gives it the doses that have no name. */
  addMedication(kind: DoseType, name: string, adoptUnnamed?: boolean): Promise<number>;
  renameMedication(medication: Medication, name: string): Promise<void>;
  retireMedication(id: number): Promise<void>;
  countDoses(type: DoseType, medicationId: number | null): Promise<number>;

  /** Replacing keeps the old reading's id and createdAt; editing keeps the edited one's. */
  saveReading(draft: ReadingDraft, options?: SaveOptions): Promise<SaveOutcome>;
  /** Adds all or none. One that is there already is passed over; a place that holds another value rejects. */
  addReadings(drafts: readonly ReadingDraft[]): Promise<void>;
  saveExtraCheck(draft: ExtraCheckDraft, editing?: MeasurementRef): Promise<void>;
  saveMemo(date: Day, text: string): Promise<void>;
  remove(record: RecordRef): Promise<void>;

  find(record: RecordRef): Promise<LogRecord | null>;
  /** The same type, slot and drug on the nearest earlier day, at most a year before. */
  previous(place: ReadingKey): Promise<Reading | null>;
  /** The newest doses of the given drugs. */
  latestDoses(medicationIds: readonly number[], limit: number): Promise<Reading[]>;
  /** Oldest first. Extra checks come with `glucose`. */
  readPeriod(period: Period, types?: readonly DataType[]): Promise<LogRecord[]>;
  extent(period: Period): Promise<Extent>;
  /** The days that have a record of the given types. */
  recordedDays(query: DayQuery): Promise<Day[]>;
}
