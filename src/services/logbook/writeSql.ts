import type { Day } from '../../domain/days';
import type { ExtraCheckDraft, ReadingDraft, RecordRef } from '../../domain/records';
import type { SqlConnection, SqlValue } from '../database/connection';
import { selectReadings } from '../database/rows';
import type { SaveOptions, SaveOutcome } from './logbook';

export const timestamp = (): string => new Date().toISOString();

/** An update that matches no row has saved nothing, and must not pass for a success. */
async function updateOne(sql: SqlConnection, statement: string, params: SqlValue[]): Promise<void> {
  if ((await sql.runAsync(statement, params)).changes !== 1) throw new Error('No such row');
}

export async function saveReading(
  sql: SqlConnection,
  draft: ReadingDraft,
  { editingId, replace = false }: SaveOptions = {},
): Promise<SaveOutcome> {
  const { date, type, slot, medicationId, value, checked } = draft;
  const [existing] = await selectReadings(
    sql,
    'WHERE date = ? AND type = ? AND slot = ? AND medicationId IS ? AND id IS NOT ?',
    [date, type, slot, medicationId, editingId ?? null],
  );
  if (existing && !replace) return { status: 'occupied', existing };
  if (existing && editingId !== undefined) await remove(sql, existing);

  const id = editingId ?? existing?.id;
  const now = timestamp();
  const fields = [date, slot, medicationId, value, Number(checked), now, type];
  if (id === undefined) {
    await sql.runAsync(
      `INSERT INTO Reading (date, slot, medicationId, value, checked, updatedAt, type, createdAt)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [...fields, now],
    );
  } else {
    await updateOne(
      sql,
      `UPDATE Reading SET date = ?, slot = ?, medicationId = ?, value = ?, checked = ?, updatedAt = ?
       WHERE type = ? AND id = ?`,
      [...fields, id],
    );
  }
  if (medicationId !== null) {
    // Matching on kind also refuses a pill logged under an insulin's name, and the reverse.
    const mode = checked ? 'check' : 'number';
    await updateOne(sql, 'UPDATE Medication SET lastMode = ? WHERE id = ? AND kind = ?', [
      mode,
      medicationId,
      type,
    ]);
  }
  return { status: 'saved' };
}

export async function saveExtraCheck(
  sql: SqlConnection,
  draft: ExtraCheckDraft,
  editingId?: number,
): Promise<void> {
  const now = timestamp();
  const fields = [draft.date, draft.time, draft.slot, draft.value, now];
  if (editingId !== undefined) {
    const update =
      'UPDATE ExtraCheck SET date = ?, time = ?, slot = ?, value = ?, updatedAt = ? WHERE id = ?';
    return updateOne(sql, update, [...fields, editingId]);
  }
  await sql.runAsync(
    'INSERT INTO ExtraCheck (date, time, slot, value, updatedAt, createdAt) VALUES (?, ?, ?, ?, ?, ?)',
    [...fields, now],
  );
}

export async function saveMemo(sql: SqlConnection, date: Day, text: string): Promise<void> {
  await sql.runAsync(
    `INSERT INTO DayMemo (date, text, updatedAt) VALUES (?, ?, ?)
     ON CONFLICT (date) DO UPDATE SET text = excluded.text, updatedAt = excluded.updatedAt`,
    [date, text, timestamp()],
  );
}

export async function remove(sql: SqlConnection, record: RecordRef): Promise<void> {
  if (record.type === 'memo') await sql.runAsync('DELETE FROM DayMemo WHERE date = ?', [record.date]);
  else if (record.type === 'extra_glucose')
    await sql.runAsync('DELETE FROM ExtraCheck WHERE id = ?', [record.id]);
  else await sql.runAsync('DELETE FROM Reading WHERE id = ?', [record.id]);
}
