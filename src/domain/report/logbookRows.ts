// The printed logbook as data: a row per day, before any page or width is known.
import { describeFigure, spaced } from '../../i18n/describe';
import type { Wording } from '../../i18n/wording';
import { groupBy } from '../collections';
import { daysOf, instantOf, type Day, type Period } from '../days';
import { gradeOf, type Grade } from '../grades';
import { DOSE_TYPES, nameOf, type DoseType } from '../medications';
import {
  isReading,
  memoIn,
  SLOTS_OF,
  READING_TYPES,
  type ExtraCheck,
  type LogRecord,
  type Reading,
} from '../records';
import type { Profile } from '../settings';

/** The columns between the date and the memo. */
export const VALUE_COLUMNS = READING_TYPES.flatMap((type) => SLOTS_OF[type].map((slot) => ({ type, slot })));

/** Marks that survive a black-and-white copy. */
const GRADE_SIGNS: Partial<Record<Grade, string>> = { low: '▼', poor: '▲' };

export interface Entry {
  /** A drug's letter. */
  code: string;
  figure: string;
  grade?: Grade;
}

/** It follows the number: before one, a small triangle could be taken for a decimal point. */
export const signOf = (grade: Grade | undefined): string => (grade && GRADE_SIGNS[grade]) ?? '';

export interface LogbookRow {
  date: Day;
  isWeekend: boolean;
  /** In the order of VALUE_COLUMNS. */
  cells: Entry[][];
  memo: string;
  /** The day's extra checks as one line. */
  extras: string;
}

export interface DrugCode {
  type: DoseType;
  medicationId: number | null;
  code: string;
  name: string;
}

/** Without the letters that look like digits: beside a dose, one could be read as part of it. */
const LETTERS = 'ACEFHKMNPRTVWXY';

const codeAt = (index: number): string =>
  (index < LETTERS.length ? '' : codeAt(Math.floor(index / LETTERS.length) - 1)) +
  (index < LETTERS.length ? LETTERS : LETTERS.toLowerCase()).charAt(index % LETTERS.length);

/** A letter for each drug in the records. A sole insulin needs none. */
export function drugCodes(
  records: readonly LogRecord[],
  { medications }: Profile,
  { t }: Wording,
): DrugCode[] {
  const byType = groupBy(records.filter(isReading), (reading) => reading.type);
  let used = 0;
  return DOSE_TYPES.flatMap((type) => {
    const ids = [...new Set(byType.get(type)?.map((reading) => reading.medicationId))].sort(
      (a, b) => (a ?? 0) - (b ?? 0),
    );
    return ids.map((medicationId) => ({
      type,
      medicationId,
      code: type === 'insulin' && ids.length === 1 ? '' : codeAt(used++),
      name: nameOf(medications, medicationId) ?? t('entry.noName'),
    }));
  });
}

export function logbookRows(
  records: readonly LogRecord[],
  period: Period,
  codes: DrugCode[],
  { settings }: Profile,
  wording: Wording,
): LogbookRow[] {
  const byDay = groupBy(records, (record) => record.date);
  const figureOf = ({ type, value }: Reading | ExtraCheck) =>
    value === null ? '' : describeFigure(type, value, settings, wording);

  const entryOf = (reading: Reading): Entry => ({
    code:
      codes.find(({ type, medicationId }) => type === reading.type && medicationId === reading.medicationId)
        ?.code ?? '',
    figure: figureOf(reading),
    grade:
      reading.type === 'glucose' && reading.value !== null
        ? gradeOf(reading.value, reading.slot, settings)
        : undefined,
  });
  const extraOf = (check: ExtraCheck) =>
    spaced(
      figureOf(check) + signOf(gradeOf(check.value, check.slot, settings)),
      `(${wording.time(check.time)})`,
    );

  return daysOf(period).map((date) => {
    const day: LogRecord[] = byDay.get(date) ?? [];
    const readings = day.filter(isReading);
    const extras = day.filter((record) => record.type === 'extra_glucose').map(extraOf);
    return {
      date,
      isWeekend: instantOf(date).getDay() % 6 === 0,
      cells: VALUE_COLUMNS.map(({ type, slot }) =>
        readings.filter((reading) => reading.type === type && reading.slot === slot).map(entryOf),
      ),
      memo: memoIn(day),
      extras:
        extras.length === 0
          ? ''
          : wording.t('common.labelled', {
              label: wording.t('report.extraChecks'),
              value: extras.join('; '),
            }),
    };
  });
}
