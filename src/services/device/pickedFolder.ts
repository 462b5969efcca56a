// Android's own Documents folder is private to the app, so backups go to a folder that the user picks.
import { Directory, type File } from 'expo-file-system';
import { BACKUP_MIME_TYPE } from '../backup/backUp';
import type { Folder } from '../files';
import { hasCode } from './errors';
import { entriesOf, privateFolder } from './folders';

const REMEMBERED = 'backup-folder.txt';

function documentsIn(directory: Directory): Folder {
  // A provider may rename a new document, and its URI cannot be built from a name.
  const written = new Map<string, File>();
  return {
    list: async () => entriesOf(directory),
    async write(name, bytes) {
      try {
        const file = directory.createFile(name, BACKUP_MIME_TYPE);
        written.set(name, file);
        file.write(bytes);
      } catch (error) {
        await privateFolder.remove(REMEMBERED);
        throw error;
      }
    },
    async read(name) {
      const file = written.get(name);
      if (!file) throw new Error('Only a document written here can be read back');
      return file.bytes();
    },
    remove: async (name) => written.get(name)?.delete(),
  };
}

export async function pickFolder(): Promise<Folder | null> {
  try {
    const directory = await Directory.pickDirectoryAsync();
    await privateFolder.write(REMEMBERED, new TextEncoder().encode(directory.uri));
    return documentsIn(directory);
  } catch (error) {
    if (hasCode(error, 'ERR_PICKER_CANCELLED')) return null;
    throw error;
  }
}

/** The folder picked last time. If there was none, or it is gone or closed to us, the user is asked. */
export async function rememberedFolder(): Promise<Folder | null> {
  try {
    const folder = documentsIn(new Directory(new TextDecoder().decode(await privateFolder.read(REMEMBERED))));
    await folder.list();
    return folder;
  } catch {
    return pickFolder();
  }
}
