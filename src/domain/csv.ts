// The app's own CSV. Its layout is a promise to users, and the same in every language.
import Papa from 'papaparse';
import { groupBy } from './collections';
import { compactDay, type Period } from './days';
import { measureOf, storedText, type Units } from './measures';
import { nameOf } from './medications';
import { memoIn, type RecordDraft } from './records';
import type { Profile } from './settings';

const BOM = '\uFEFF';
const NEWLINE = '\r\n';
const HEADER = 'date,slot,type,medication,value,checked,memo';

/** Text that a spreadsheet would run as a formula, or that begins with the apostrophe that stops it. */
const NEEDS_GUARD = /^[=+\-@＝＋－＠\t\r']/;

const guarded = (text: string) => (NEEDS_GUARD.test(text) ? `'${text}` : text);

export const unguarded = (text: string): string =>
  text.startsWith("'") && NEEDS_GUARD.test(text.slice(1)) ? text.slice(1) : text;

function rowsOfDay(records: RecordDraft[], { settings, medications }: Profile): string[][] {
  const memo = guarded(memoIn(records));
  return records.flatMap((record) => {
    const { date, type } = record;
    if (type === 'memo') return records.length === 1 ? [[date, 'none', type, '', '', 'false', memo]] : [];
    const value = record.value === null ? '' : storedText(record.value, measureOf(type, settings));
    if (type === 'extra_glucose') return [[date, record.time, type, '', value, 'false', memo]];
    return [
      [
        date,
        record.slot,
        type,
        guarded(nameOf(medications, record.medicationId) ?? ''),
        value,
        String(record.checked),
        memo,
      ],
    ];
  });
}

/** Records, oldest first, as CSV in the user's units. */
export function toCsv(records: readonly RecordDraft[], profile: Profile): string {
  const days = [...groupBy(records, (record) => record.date).values()];
  const lines = days.map((day) => Papa.unparse(rowsOfDay(day, profile), { quotes: true, newline: NEWLINE }));
  return [BOM + HEADER, ...lines, ''].join(NEWLINE);
}

export const exportName = ({ from, to }: Period): string =>
  `sevenpoint-${compactDay(from)}-${compactDay(to)}`;

/** The header has no room for the units, so the name carries them. */
export const csvName = (period: Period, units: Units): string =>
  `${exportName(period)}-${units.glucoseUnit.replace('/', '')}-${units.weightUnit}.csv`;
