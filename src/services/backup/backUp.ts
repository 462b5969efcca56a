import { ALL_TIME, compactDay, dayOf, lengthOf, shiftDay, type Day } from '../../domain/days';
import { DATA_TYPES } from '../../domain/records';
import type { Progress } from '../../domain/slices';
import type { Database } from '../database/connection';
import { freeName, type Files, type OutgoingFile } from '../files';
import type { Logbook } from '../logbook/logbook';
import type { Services } from '../services';
import { inspectBackup } from './inspect';

export const BACKUP_MIME_TYPE = 'application/octet-stream';

/** Kept beside the logbook and not in it: a restore must not bring back another day's answer. */
const LAST_BACKUP = 'last-backup.txt';
const DAYS_UNTIL_DUE = 30;

/** Writes a snapshot to the backup folder, and succeeds only if what it reads back could be restored. */
export async function backUp(
  database: Database,
  { files, databases }: Pick<Services, 'files' | 'databases'>,
  onProgress?: Progress,
): Promise<OutgoingFile | null> {
  const folder = await files.openBackupFolder();
  if (!folder) return null;
  const now = new Date();
  const bytes = await database.read((sql) => sql.serializeAsync());
  const name = freeName(await folder.list(), `glucose-backup-${compactDay(dayOf(now))}`, 'sqlite');
  try {
    await folder.write(name, bytes);
    await inspectBackup(databases, await folder.read(name), onProgress);
  } catch (error) {
    // A bad file must not stay where it would be taken for a backup.
    await folder.remove(name).catch(() => undefined);
    throw error;
  }
  // The backup is good whether or not the reminder learns of it.
  await files.privateFolder
    .write(LAST_BACKUP, new TextEncoder().encode(String(now.getTime())))
    .catch(() => undefined);
  return { name, bytes, mimeType: BACKUP_MIME_TYPE };
}

export interface BackupStatus {
  lastBackup: Date | null;
  /** Records have gone 30 days without a backup. */
  isDue: boolean;
}

export async function readBackupStatus(
  logbook: Logbook,
  { privateFolder }: Files,
  today: Day,
): Promise<BackupStatus> {
  const noted = await privateFolder.read(LAST_BACKUP).then(
    (bytes) => Number(new TextDecoder().decode(bytes)),
    () => NaN,
  );
  const lastBackup = noted > 0 ? new Date(noted) : null;
  const period = { from: lastBackup ? shiftDay(dayOf(lastBackup), 1) : ALL_TIME.from, to: today };
  const [first] = await logbook.recordedDays({ period, types: DATA_TYPES, order: 'oldest', limit: 1 });
  return { lastBackup, isDue: first !== undefined && lengthOf({ from: first, to: today }) >= DAYS_UNTIL_DUE };
}
