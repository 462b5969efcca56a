// How the domain's objects map to table rows, in both directions.
import type { Medication } from '../../domain/medications';
import type { DayMemo, ExtraCheck, Reading } from '../../domain/records';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '../../domain/settings';
import type { SqlConnection, SqlValue } from './connection';

export const COLUMNS = {
  Medication: ['id', 'name', 'kind', 'active', 'lastMode'],
  Reading: ['id', 'date', 'type', 'slot', 'value', 'checked', 'medicationId', 'createdAt', 'updatedAt'],
  ExtraCheck: ['id', 'date', 'time', 'slot', 'value', 'createdAt', 'updatedAt'],
  DayMemo: ['date', 'text', 'updatedAt'],
} as const;

/** Anything but 0 or 1 is left as it is, for validation to refuse. */
const fromFlag = (flag: unknown) => (flag === 0 || flag === 1 ? flag === 1 : flag);

/** Rows come back as one JSON text, which is several times quicker than a call into SQLite for each value. */
function selector<T>(table: keyof typeof COLUMNS, { type, flag }: { type?: string; flag?: string }) {
  const columns = COLUMNS[table];
  const select = `SELECT json_group_array(json_array(${columns.join(', ')})) AS json FROM (SELECT * FROM ${table}`;
  return async (sql: SqlConnection, clause = '', params: SqlValue[] = []): Promise<T[]> => {
    const [result] = await sql.getAllAsync<{ json: string }>(`${select} ${clause})`, params);
    return (JSON.parse(String(result?.json)) as unknown[][]).map((values) => {
      const row: Record<string, unknown> = type ? { type } : {};
      columns.forEach(
        (column, index) => (row[column] = column === flag ? fromFlag(values[index]) : values[index]),
      );
      return row as T;
    });
  };
}

export const selectMedications = selector<Medication>('Medication', { flag: 'active' });
export const selectReadings = selector<Reading>('Reading', { flag: 'checked' });
export const selectExtraChecks = selector<ExtraCheck>('ExtraCheck', { type: 'extra_glucose' });
export const selectMemos = selector<DayMemo>('DayMemo', { type: 'memo' });

const SETTING_NAMES = Object.keys(DEFAULT_SETTINGS) as (keyof Settings)[];

export function settingsColumns(settings: Partial<Settings>): { names: string[]; values: SqlValue[] } {
  const names = SETTING_NAMES.filter((name) => settings[name] !== undefined);
  const values = names.map((name) => {
    const value = settings[name] ?? null;
    if (Array.isArray(value)) return JSON.stringify(value);
    return typeof value === 'boolean' ? Number(value) : value;
  });
  return { names, values };
}

export async function selectSettings(sql: SqlConnection): Promise<Settings> {
  const [row] = await sql.getAllAsync<Record<string, unknown>>('SELECT * FROM Settings', []);
  const entries = SETTING_NAMES.map((name) => {
    const [example, stored] = [DEFAULT_SETTINGS[name], row?.[name]];
    if (Array.isArray(example)) return [name, JSON.parse(String(stored))];
    return [name, typeof example === 'boolean' ? fromFlag(stored) : stored];
  });
  return settingsSchema.parse(Object.fromEntries(entries));
}
