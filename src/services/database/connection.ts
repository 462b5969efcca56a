export type SqlValue = string | number | null;

/** The part of expo-sqlite's async API that the app uses. */
export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  runAsync(sql: string, params: SqlValue[]): Promise<{ lastInsertRowId: number; changes: number }>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  serializeAsync(): Promise<Uint8Array>;
  closeAsync(): Promise<void>;
}

type Work<T> = (sql: SqlConnection) => Promise<T>;

/** One connection behind one queue, so that no piece of work ever sees another half done. */
export interface Database {
  read<T>(work: Work<T>): Promise<T>;
  /** Runs the work in a transaction. */
  write<T>(work: Work<T>): Promise<T>;
}

export async function inTransaction<T>(sql: SqlConnection, work: Work<T>): Promise<T> {
  try {
    await sql.execAsync('BEGIN IMMEDIATE');
    const result = await work(sql);
    await sql.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back already, and saying so would hide the real cause.
    await sql.execAsync('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

export function queueConnection(sql: SqlConnection): Database {
  let last: Promise<unknown> = Promise.resolve();
  const read = <T>(work: Work<T>) => {
    const result = last.then(() => work(sql));
    // The queue waits for the result but must not hold it: it can be the whole logbook.
    last = result.then(
      () => undefined,
      () => undefined,
    );
    return result;
  };
  return { read, write: (work) => read(() => inTransaction(sql, work)) };
}

export const placeholders = (count: number): string => Array<string>(count).fill('?').join(', ');
