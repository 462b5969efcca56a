import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import type { FolderEntry, PrivateFolder } from '../files';

/** Out of the user's sight. On iOS the Files app shows all of Documents, so there it is under Library. */
export function privateDirectory(): Directory {
  return Platform.OS === 'ios'
    ? new Directory(Paths.document.parentDirectory, 'Library', 'Sevenpoint')
    : new Directory(Paths.document, 'Sevenpoint');
}

export function created(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}

export function deleteIfThere(item: File | Directory): void {
  if (item.exists) item.delete();
}

export function entriesOf(directory: Directory): FolderEntry[] {
  const files = directory.list().filter((item) => item instanceof File);
  return files.map((file) => ({ name: file.name, modifiedAt: new Date(file.lastModified ?? 0) }));
}

/** A folder inside the app's sandbox. */
export function sandboxFolder(locate: () => Directory): PrivateFolder {
  const file = (name: string) => new File(created(locate()), name);
  return {
    list: async () => entriesOf(created(locate())),
    read: async (name) => file(name).bytes(),
    async write(name, bytes) {
      // `write` is not atomic, so the name is given only to a file that is complete.
      const partial = `.${name}.part`;
      try {
        file(partial).write(bytes);
        await file(partial).move(file(name), { overwrite: true });
      } finally {
        deleteIfThere(file(partial));
      }
    },
    rename: async (from, to) => file(from).move(file(to)),
    remove: async (name) => deleteIfThere(file(name)),
  };
}

export const privateFolder = sandboxFolder(privateDirectory);
