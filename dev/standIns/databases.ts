import { backupDatabaseAsync, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { openInMemory } from '../../src/services/device/memoryDatabase';
import type { DatabaseFiles } from '../../src/services/services';
import { fillIfEmpty } from '../sample/fill';
import { soleAccess } from './soleAccess';

// Read before the router rewrites the address.
const query = new URLSearchParams(window.location.search);

// The browser's SQLite cannot rename a file, so two names take turns at being the live one.
const NAMES = ['sevenpoint.sqlite', 'sevenpoint-b.sqlite'] as const;
const liveName = () => localStorage.getItem('database') ?? NAMES[0];

/** Real expo-sqlite, on the browser's private file system. */
export const databases: DatabaseFiles = {
  async open() {
    await soleAccess;
    const sql = await openDatabaseAsync(liveName());
    await fillIfEmpty(sql, query.get('sample'), Number(query.get('seed') ?? 1));
    return sql;
  },

  openInMemory,

  async replaceDamaged(bytes) {
    const name = liveName() === NAMES[0] ? NAMES[1] : NAMES[0];
    await deleteDatabaseAsync(name);
    const [sourceDatabase, destDatabase] = [await openInMemory(bytes), await openDatabaseAsync(name)];
    try {
      await backupDatabaseAsync({ sourceDatabase, destDatabase });
    } finally {
      await Promise.all([sourceDatabase.closeAsync(), destDatabase.closeAsync()]);
    }
    localStorage.setItem('database', name);
  },
};
