import {
  additionProblem,
  findByName,
  renameProblem,
  type DoseType,
  type Medication,
  type NameProblem,
} from '../../domain/medications';
import { settingsSchema, type Profile, type Settings } from '../../domain/settings';
import type { SqlConnection } from '../database/connection';
import { selectMedications, selectSettings, settingsColumns } from '../database/rows';

export async function readProfile(sql: SqlConnection): Promise<Profile> {
  return { settings: await selectSettings(sql), medications: await selectMedications(sql, 'ORDER BY id') };
}

export async function writeSettings(sql: SqlConnection, settings: Partial<Settings>): Promise<void> {
  const { names, values } = settingsColumns(settings);
  if (names.length === 0) return;
  await sql.runAsync(`UPDATE Settings SET ${names.map((name) => `${name} = ?`).join(', ')}`, values);
}

export async function updateSettings(sql: SqlConnection, changes: Partial<Settings>): Promise<void> {
  settingsSchema.parse({ ...(await selectSettings(sql)), ...changes });
  await writeSettings(sql, changes);
}

function refuse(problem: NameProblem | null): void {
  if (problem) throw new Error(`Name refused: ${problem}`);
}

export async function addMedication(
  sql: SqlConnection,
  kind: DoseType,
  name: string,
  adoptUnnamed = false,
): Promise<number> {
  const medications = await selectMedications(sql);
  refuse(additionProblem(medications, kind, name));
  let id = findByName(medications, kind, name)?.id;
  if (id === undefined) {
    id = (await sql.runAsync('INSERT INTO Medication (kind, name) VALUES (?, ?)', [kind, name]))
      .lastInsertRowId;
  } else {
    await sql.runAsync('UPDATE Medication SET active = 1 WHERE id = ?', [id]);
  }
  if (adoptUnnamed) {
    // Where a revived insulin has a dose in the same slot already, the unnamed one stays unnamed.
    await sql.runAsync(
      'UPDATE OR IGNORE Reading SET medicationId = ? WHERE type = ? AND medicationId IS NULL',
      [id, kind],
    );
  }
  return id;
}

export async function renameMedication(
  sql: SqlConnection,
  medication: Medication,
  name: string,
): Promise<void> {
  refuse(renameProblem(await selectMedications(sql), medication, name));
  await sql.runAsync('UPDATE Medication SET name = ? WHERE id = ?', [name, medication.id]);
}

export async function retireMedication(sql: SqlConnection, id: number): Promise<void> {
  await sql.runAsync('UPDATE Medication SET active = 0 WHERE id = ?', [id]);
}

export async function countDoses(
  sql: SqlConnection,
  type: DoseType,
  medicationId: number | null,
): Promise<number> {
  const [row] = await sql.getAllAsync<{ count: number }>(
    'SELECT count(*) AS count FROM Reading WHERE type = ? AND medicationId IS ?',
    [type, medicationId],
  );
  return row?.count ?? 0;
}
