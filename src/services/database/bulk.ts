import { chunksOf, groupBy } from '../../domain/collections';
import type { Medication } from '../../domain/medications';
import type { RecordDraft, RecordRef } from '../../domain/records';
import type { Progress } from '../../domain/slices';
import type { SqlConnection } from './connection';
import { COLUMNS } from './rows';

/** Without an id, SQLite gives it one. */
export type NewRecord = RecordDraft & { id?: number; createdAt?: string; updatedAt: string };

const tableOf = ({ type }: Pick<RecordDraft, 'type'>) =>
  type === 'memo' ? 'DayMemo' : type === 'extra_glucose' ? 'ExtraCheck' : 'Reading';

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
  records: readonly NewRecord[],
  onProgress?: Progress,
): Promise<void> {
  let done = 0;
  const onInserted = (count: number) => onProgress?.((done += count) / records.length);
  for (const [table, rows] of groupBy(records, tableOf)) await insertRows(sql, table, rows, onInserted);
}

export async function deleteRecords(sql: SqlConnection, records: readonly RecordRef[]): Promise<void> {
  for (const [table, rows] of groupBy(records, tableOf)) {
    const keys = rows.map((record) => (record.type === 'memo' ? record.date : record.id));
    await sql.runAsync(
      `DELETE FROM ${table} WHERE ${COLUMNS[table][0]} IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(keys)],
    );
  }
}
