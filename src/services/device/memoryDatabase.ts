import { deserializeDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

/** Android shares one handle between opens of a path, and destroys it when either is collected. */
export const OWN_CONNECTION = { useNewConnection: true };

export const openInMemory = (bytes?: Uint8Array) =>
  bytes ? deserializeDatabaseAsync(bytes, OWN_CONNECTION) : openDatabaseAsync(':memory:', OWN_CONNECTION);
