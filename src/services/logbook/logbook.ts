import type { Day, Period } from '../../domain/days';
import type { DoseType, Medication } from '../../domain/medications';
import type {
  DataType,
  Extent,
  ExtraCheckDraft,
  LogRecord,
  Reading,
  ReadingDraft,
  RecordRef,
} from '../../domain/records';
import type { Profile, Settings } from '../../domain/settings';

export interface SaveOptions {
  /** The reading that is being edited, and perhaps moved. */
  editingId?: number;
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
  saveExtraCheck(draft: ExtraCheckDraft, editingId?: number): Promise<void>;
  saveMemo(date: Day, text: string): Promise<void>;
  remove(record: RecordRef): Promise<void>;

  find(record: RecordRef): Promise<LogRecord | null>;
  /** Oldest first. Extra checks come with `glucose`. */
  readPeriod(period: Period, types?: readonly DataType[]): Promise<LogRecord[]>;
  extent(period: Period): Promise<Extent>;
  /** The days that have a record of the given types. */
  recordedDays(query: DayQuery): Promise<Day[]>;
}
