import { openDatabaseAsync } from 'expo-sqlite';
import type { DatabaseFiles } from '../services';
import { privateFolder } from './folders';

const FILE_NAME = 'sevenpoint.sqlite';

export const databases: DatabaseFiles = {
  // Android shares one handle between opens of a path, and destroys it when either is collected.
  open: () => openDatabaseAsync(FILE_NAME, { useNewConnection: true }, privateFolder().uri),
};
