import { openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFiles } from '../../src/services/services';
import { fillIfEmpty } from '../sample/fill';
import { soleAccess } from './soleAccess';

// Read before the router rewrites the address.
const query = new URLSearchParams(window.location.search);

/** Real expo-sqlite, on the browser's private file system. */
export const databases: DatabaseFiles = {
  async open() {
    await soleAccess;
    const sql = await openDatabaseAsync('sevenpoint.sqlite');
    await fillIfEmpty(sql, query.get('sample'), Number(query.get('seed') ?? 1));
    return sql;
  },
};
