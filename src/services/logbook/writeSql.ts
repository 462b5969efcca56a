import type { Day } from '../../domain/days';
import type {
  ExtraCheckDraft,
  MeasurementDraft,
  MeasurementRef,
  ReadingDraft,
  RecordRef,
} from '../../domain/records';
import { deleteRecords } from '../database/bulk';
import type { SqlConnection, SqlValue } from '../database/connection';
import { selectReadings } from '../database/rows';
import type { SaveOptions, SaveOutcome } from './logbook';
import { find } from './readSql';

export const timestamp = (): string => new Date().toISOString();

/** An update that matches no row has saved nothing, and must not pass for a success. */
async function updateOne(sql: SqlConnection, statement: string, params: SqlValue[]): Promise<void> {
  if ((await sql.runAsync(statement, params)).changes !== 1) throw new Error('No such row');
}

/** The row to update. A record that moves to the other table leaves its row, and takes its createdAt along. */
async function rowFor(
  sql: SqlConnection,
  draft: MeasurementDraft,
  editing?: MeasurementRef,
): Promise<{ id?: number; createdAt?: string }> {
  if (!editing || editing.type === draft.type) return { id: editing?.id };
  const old = await find(sql, editing);
  if (!old || old.type === 'memo') throw new Error('No such row');
  await remove(sql, old);
  return { createdAt: old.createdAt };
}

export async function saveReading(
  sql: SqlConnection,
  draft: ReadingDraft,
  { editing, replace = false }: SaveOptions = {},
): Promise<SaveOutcome> {
  const { date, type, slot, medicationId, value, checked } = draft;
  const [existing] = await selectReadings(
    sql,
    'WHERE date = ? AND type = ? AND slot = ? AND medicationId IS ? AND id IS NOT ?',
    [date, type, slot, medicationId, editing?.type === type ? editing.id : null],
  );
  if (existing && !replace) return { status: 'occupied', existing };
  if (existing && editing) await remove(sql, existing);

  const now = timestamp();
  const { id, createdAt = now } = await rowFor(sql, draft, editing ?? existing);
  const fields = [date, slot, medicationId, value, Number(checked), now, type];
  if (id === undefined) {
    await sql.runAsync(
      `INSERT INTO Reading (date, slot, medicationId, value, checked, updatedAt, type, createdAt)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
      [...fields, createdAt],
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

export async function addReadings(sql: SqlConnection, drafts: readonly ReadingDraft[]): Promise<void> {
  for (const draft of drafts) {
    const outcome = await saveReading(sql, draft);
    if (outcome.status === 'occupied' && outcome.existing.value !== draft.value)
      throw new Error('The place is taken');
  }
}

export async function saveExtraCheck(
  sql: SqlConnection,
  draft: ExtraCheckDraft,
  editing?: MeasurementRef,
): Promise<void> {
  const now = timestamp();
  const { id, createdAt = now } = await rowFor(sql, draft, editing);
  const fields = [draft.date, draft.time, draft.slot, draft.value, now];
  if (id !== undefined) {
    const update =
      'UPDATE ExtraCheck SET date = ?, time = ?, slot = ?, value = ?, updatedAt = ? WHERE id = ?';
    return updateOne(sql, update, [...fields, id]);
  }
  await sql.runAsync(
    'INSERT INTO ExtraCheck (date, time, slot, value, updatedAt, createdAt) VALUES (?, ?, ?, ?, ?, ?)',
    [...fields, createdAt],
  );
}

export async function saveMemo(sql: SqlConnection, date: Day, text: string): Promise<void> {
  await sql.runAsync(
    `INSERT INTO DayMemo (date, text, updatedAt) VALUES (?, ?, ?)
     ON CONFLICT (date) DO UPDATE SET text = excluded.text, updatedAt = excluded.updatedAt`,
    [date, text, timestamp()],
  );
}

export const remove = (sql: SqlConnection, record: RecordRef): Promise<void> => deleteRecords(sql, [record]);
