import type { Profile } from '../../domain/settings';
import { queueConnection, type Database, type SqlConnection } from '../database/connection';
import { migrate } from '../database/schema';
import type { Logbook } from './logbook';
import { createSqliteLogbook } from './sqliteLogbook';

// With large pages and a cache that may grow to hold ten years, a restore makes few writes, and each only once.
const PRAGMAS = [
  'foreign_keys = ON',
  'busy_timeout = 3000',
  'page_size = 16384',
  'cache_size = -20000',
  'temp_store = MEMORY',
];

/** The open logbook. There is one for the life of the app. */
export interface OpenLogbook {
  database: Database;
  logbook: Logbook;
}

/** Migrates a connection and reads its profile. A file that cannot be read is closed and left as it is. */
export async function openLogbook(sql: SqlConnection): Promise<OpenLogbook & { profile: Profile }> {
  try {
    await sql.execAsync(PRAGMAS.map((pragma) => `PRAGMA ${pragma}`).join('; '));
    await migrate(sql);
    const database = queueConnection(sql);
    const logbook = createSqliteLogbook(database);
    return { database, logbook, profile: await logbook.readProfile() };
  } catch (error) {
    await sql.closeAsync().catch(() => undefined);
    throw error;
  }
}
