// Reads a backup in memory and judges it. Nothing here touches the live logbook.
import { ACTIVE_INSULIN_LIMIT, activeOfKind } from '../../domain/medications';
import { identityOf, isReading, placeOf, type LogRecord } from '../../domain/records';
import type { Profile } from '../../domain/settings';
import { medicationSchema, recordSchema } from '../../domain/storedSchemas';
import type { Progress } from '../../domain/slices';
import type { SqlConnection } from '../database/connection';
import { COLUMNS, selectExtraChecks, selectMemos, selectReadings } from '../database/rows';
import { migrate, NewerVersionError, readVersion } from '../database/schema';
import { readProfile } from '../logbook/profileSql';
import type { DatabaseFiles } from '../services';

export const MAX_BACKUP_BYTES = 200_000_000;

export type BackupFault = 'tooLarge' | 'notDatabase' | 'damaged' | 'otherApp' | 'newer' | 'badRows';

export class InvalidBackupError extends Error {
  constructor(readonly fault: BackupFault) {
    super(`Invalid backup: ${fault}`);
  }
}

/** A whole logbook. Its records are in no particular order. */
export interface LogbookContents extends Profile {
  records: LogRecord[];
}

const MAGIC = 'SQLite format 3\0';
const HEADER_BYTES = 100;
const ROWS_PER_READ = 5000;

function demand(condition: unknown, fault: BackupFault): asserts condition {
  if (!condition) throw new InvalidBackupError(fault);
}

/** Runs one step of the inspection. Whatever goes wrong in it is that step's fault. */
async function step<T>(fault: BackupFault, work: () => Promise<T>): Promise<T> {
  try {
    return await work();
  } catch (error) {
    throw new InvalidBackupError(error instanceof NewerVersionError ? 'newer' : fault);
  }
}

function openableBytes(bytes: Uint8Array): Uint8Array {
  demand(bytes.length <= MAX_BACKUP_BYTES, 'tooLarge');
  demand(String.fromCharCode(...bytes.subarray(0, MAGIC.length)) === MAGIC, 'notDatabase');
  demand(bytes.length >= HEADER_BYTES, 'damaged');
  // SQLite reads a short last page as if it ended in zeros, so a cut can pass its own check.
  const pageSize = new DataView(bytes.buffer, bytes.byteOffset).getUint16(16);
  demand(bytes.length % (pageSize === 1 ? 65_536 : pageSize) === 0, 'damaged');
  // Bytes 18 and 19 mark WAL mode, in which a database cannot be opened from memory.
  return bytes[18] === 2 || bytes[19] === 2 ? new Uint8Array(bytes).fill(1, 18, 20) : bytes;
}

export async function isSound(sql: SqlConnection): Promise<boolean> {
  const [result] = await sql.getAllAsync<{ integrity_check: string }>('PRAGMA integrity_check(1)', []);
  return result?.integrity_check === 'ok';
}

async function upgrade(sql: SqlConnection): Promise<void> {
  demand((await readVersion(sql)) > 0, 'otherApp');
  await migrate(sql);
  await sql.execAsync('PRAGMA query_only = 1');
  for (const [table, columns] of Object.entries({ ...COLUMNS, Settings: ['schemaVersion'] })) {
    // A view or a virtual table has no root page, and could produce rows for ever.
    const found = await sql.getAllAsync(
      "SELECT 1 FROM sqlite_master WHERE type = 'table' AND name = ? AND rootpage > 0",
      [table],
    );
    demand(found.length === 1, 'otherApp');
    await sql.getAllAsync(`SELECT ${columns.join(', ')} FROM ${table} LIMIT 0`, []);
  }
}

const areDistinct = <T>(items: T[], keyOf: (item: T) => unknown) =>
  new Set(items.map(keyOf)).size === items.length;

/** The constraints between rows. The file's own schema may have lost them, so it is not trusted. */
function fitTogether({ medications, records }: LogbookContents): boolean {
  const kinds = new Map<number, string>(medications.map(({ id, kind }) => [id, kind]));
  const readings = records.filter(isReading);
  return (
    kinds.size === medications.length &&
    areDistinct(medications, ({ kind, name }) => `${kind} ${name}`) &&
    activeOfKind(medications, 'insulin').length <= ACTIVE_INSULIN_LIMIT &&
    areDistinct(records, identityOf) &&
    areDistinct(readings, placeOf) &&
    readings.every(({ type, medicationId }) => medicationId === null || kinds.get(medicationId) === type)
  );
}

async function readContents(sql: SqlConnection, onProgress?: Progress): Promise<LogbookContents> {
  const contents: LogbookContents = { ...(await readProfile(sql)), records: [] };
  for (const medication of contents.medications) medicationSchema.parse(medication);
  const [{ total } = { total: 1 }] = await sql.getAllAsync<{ total: number }>(
    'SELECT count(*) + 1 AS total FROM Reading',
    [],
  );

  for (const select of [selectReadings, selectExtraChecks, selectMemos]) {
    for (let offset = 0, isFull = true; isFull; offset += ROWS_PER_READ) {
      const rows = await select(sql, 'ORDER BY rowid LIMIT ? OFFSET ?', [ROWS_PER_READ, offset]);
      for (const row of rows) contents.records.push(recordSchema.parse(row));
      isFull = rows.length === ROWS_PER_READ;
      onProgress?.(Math.min(1, contents.records.length / total));
    }
  }
  demand(fitTogether(contents), 'badRows');
  return contents;
}

/** The logbook in a backup. Rejects with InvalidBackupError unless every part of it is valid. */
export async function inspectBackup(
  databases: DatabaseFiles,
  bytes: Uint8Array,
  onProgress?: Progress,
): Promise<LogbookContents> {
  const sql = await databases.openInMemory(openableBytes(bytes));
  try {
    demand(await step('damaged', () => isSound(sql)), 'damaged');
    await step('otherApp', () => upgrade(sql));
    return await step('badRows', () => readContents(sql, onProgress));
  } finally {
    await sql.closeAsync();
  }
}
