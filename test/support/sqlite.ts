import initSqlJs from 'sql.js';
import { openLogbook } from '../../src/services/logbook/open';

const engine = initSqlJs({ useOldExtensionFunctions: false });

/** Real SQLite in memory, behind the calls that the app makes on expo-sqlite. */
export async function connect(bytes?: Uint8Array) {
  const db = new (await engine).Database(bytes && Uint8Array.from(bytes));
  const all = (sql, params) => {
    const statement = db.prepare(sql, params);
    try {
      const rows = [];
      while (statement.step()) rows.push(statement.getAsObject());
      return rows;
    } finally {
      statement.free();
    }
  };
  return {
    execAsync: async (sql) => void db.run(sql),
    async runAsync(sql, params) {
      db.run(sql, params);
      return all('SELECT changes() AS changes, last_insert_rowid() AS lastInsertRowId', [])[0];
    },
    getAllAsync: async (sql, params) => all(sql, params),
    async serializeAsync() {
      const snapshot = db.export();
      // sql.js reopens the database to export it, which forgets this.
      db.run('PRAGMA foreign_keys = ON');
      return snapshot;
    },
    closeAsync: async () => db.close(),
  };
}

export async function openSqlite(bytes?: Uint8Array) {
  const sql = await connect(bytes);
  return { sql, ...(await openLogbook(sql)) };
}
