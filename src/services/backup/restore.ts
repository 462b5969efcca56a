import type { Progress } from '../../domain/slices';
import { insertMedications, insertRecords } from '../database/bulk';
import type { Database, SqlConnection } from '../database/connection';
import type { PrivateFolder } from '../files';
import { openLogbook } from '../logbook/open';
import { writeSettings } from '../logbook/profileSql';
import type { DatabaseFiles } from '../services';
import { isSound, type LogbookContents } from './inspect';
import { writeAfterSafetyCopy } from './safetyCopies';

/** Rows are copied into the app's own schema, so nothing else in a backup's file can come along. */
async function replaceContents(
  sql: SqlConnection,
  contents: LogbookContents,
  onProgress?: Progress,
): Promise<void> {
  await sql.execAsync(
    'DELETE FROM Reading; DELETE FROM ExtraCheck; DELETE FROM DayMemo; DELETE FROM Medication',
  );
  await writeSettings(sql, contents.settings);
  await insertMedications(sql, contents.medications);
  await insertRecords(sql, contents.records, onProgress);
}

/** Replaces the logbook with a backup's. It ends with all the old data or all the new. */
export function restore(
  database: Database,
  folder: PrivateFolder,
  contents: LogbookContents,
  onProgress?: Progress,
): Promise<void> {
  return writeAfterSafetyCopy(database, folder, (sql) => replaceContents(sql, contents, onProgress));
}

/** A file can open and still have pages that can be neither read nor deleted. */
export const isDamaged = async (database: Database): Promise<boolean> =>
  !(await database.read(isSound).catch(() => false));

/**
 * Builds a whole fresh file, and only then sets the damaged one aside. The damaged logbook, if it was
 * open, is closed, so the caller must open the logbook again whether or not this succeeds.
 */
export async function restoreOverDamaged(
  damaged: Database | undefined,
  databases: DatabaseFiles,
  contents: LogbookContents,
  onProgress?: Progress,
): Promise<void> {
  await damaged?.read((sql) => sql.closeAsync());
  const fresh = await databases.openInMemory();
  const { database } = await openLogbook(fresh);
  try {
    await database.write((sql) => replaceContents(sql, contents, onProgress));
    await databases.replaceDamaged(await fresh.serializeAsync());
  } finally {
    await fresh.closeAsync().catch(() => undefined);
  }
}
