import { CHROMIUM_PAGE } from '../../src/domain/report/page';
import { connect } from '../support/sqlite';

export function memoryFolder() {
  const files = new Map();
  let writes = 0;
  return {
    files,
    list: async () => [...files].map(([name, { modifiedAt }]) => ({ name, modifiedAt })),
    read: async (name) => files.get(name).bytes,
    write: async (name, bytes) =>
      void files.set(name, { bytes, modifiedAt: new Date(Date.now() + writes++) }),
    rename: async (from, to) => void files.set(to, files.get(from)).delete(from),
    remove: async (name) => void files.delete(name),
  };
}

/** Real SQLite, with folders in memory and spies for what leaves the phone. */
export function memoryDevice(sql?) {
  const documents = memoryFolder();
  return {
    documents,
    databases: {
      open: async () => sql,
      openInMemory: connect,
      async replaceDamaged(bytes) {
        sql = await connect(bytes);
      },
    },
    files: {
      privateFolder: memoryFolder(),
      openBackupFolder: async () => documents,
      pageSetup: CHROMIUM_PAGE,
      pick: jest.fn(),
      mail: jest.fn(),
      share: jest.fn(async () => undefined),
      print: jest.fn(),
    },
  };
}
