import { format } from 'date-fns/format';
import { inTransaction, type Database, type SqlConnection } from '../database/connection';
import { freeName, type FolderEntry, type PrivateFolder } from '../files';

const NEWEST = 'pre-restore.sqlite';
const EARLIER = /^pre-restore-[\d-]+\.sqlite$/;
const EARLIER_KEPT = 10;

/** The logbook as it was before each restore or import, newest first. */
export async function listSafetyCopies(folder: PrivateFolder): Promise<FolderEntry[]> {
  const entries = await folder.list();
  const earlier = entries
    .filter(({ name }) => EARLIER.test(name))
    .sort((a, b) => +b.modifiedAt - +a.modifiedAt);
  return [...entries.filter(({ name }) => name === NEWEST), ...earlier];
}

async function keepCopy(folder: PrivateFolder, bytes: Uint8Array): Promise<void> {
  const copies = await listSafetyCopies(folder);
  if (copies[0]?.name === NEWEST) {
    await folder.rename(
      NEWEST,
      freeName(copies, `pre-restore-${format(copies[0].modifiedAt, 'yyyyMMdd-HHmmss')}`, 'sqlite'),
    );
  }
  await folder.write(NEWEST, bytes);
}

async function prune(folder: PrivateFolder): Promise<void> {
  for (const { name } of (await listSafetyCopies(folder)).slice(1 + EARLIER_KEPT)) await folder.remove(name);
}

/** Keeps a copy of the logbook, and only then changes it, in one transaction with no other write between. */
export async function writeAfterSafetyCopy(
  database: Database,
  folder: PrivateFolder,
  work: (sql: SqlConnection) => Promise<void>,
): Promise<void> {
  await database.read(async (sql) => {
    await keepCopy(folder, await sql.serializeAsync());
    await inTransaction(sql, work);
  });
  // One copy too many does no harm, and the change itself has succeeded.
  await prune(folder).catch(() => undefined);
}
