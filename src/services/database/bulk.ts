import { chunksOf } from '../../domain/collections';
import type { Medication } from '../../domain/medications';
import { isReading, type LogRecord } from '../../domain/records';
import type { SqlConnection } from './connection';
import { COLUMNS } from './rows';

/** Told how much of a job is done, from 0 to 1. */
export type Progress = (fraction: number) => void;

const ROWS_PER_STATEMENT = 5000;

/** Rows travel as one JSON text: binding each value by itself costs many times what SQLite does with it. */

async function insertRows(
  sql: SqlConnection,
  table: keyof typeof COLUMNS,
  rows: readonly object[],
  onInserted?: (count: number) => void,
) {
  const columns = COLUMNS[table];
  const statement = `INSERT INTO ${table} (${columns.join(', ')})
    SELECT ${columns.map((_, index) => `value ->> ${index}`).join(', ')} FROM json_each(?)`;
  for (const batch of chunksOf(rows as Record<string, unknown>[], ROWS_PER_STATEMENT)) {
    await sql.runAsync(statement, [JSON.stringify(batch.map((row) => columns.map((column) => row[column])))]);
    onInserted?.(batch.length);
  }
}

export const insertMedications = (sql: SqlConnection, medications: readonly Medication[]): Promise<void> =>
  insertRows(sql, 'Medication', medications);

/** Inserts many records, thousands to a statement. The caller holds the transaction. */
export async function insertRecords(
  sql: SqlConnection,
  records: readonly LogRecord[],
  onProgress?: Progress,
): Promise<void> {
  let done = 0;
  const onInserted = (count: number) => onProgress?.((done += count) / records.length);
  const ofType = (type: LogRecord['type']) => records.filter((record) => record.type === type);
  await insertRows(sql, 'Reading', records.filter(isReading), onInserted);
  await insertRows(sql, 'ExtraCheck', ofType('extra_glucose'), onInserted);
  await insertRows(sql, 'DayMemo', ofType('memo'), onInserted);
}
