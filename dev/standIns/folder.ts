import type { FolderEntry, PrivateFolder } from '../../src/services/files';

type MovableHandle = FileSystemFileHandle & { move(name: string): Promise<void> };

/** A folder in the browser's private file system. */
export function browserFolder(folderName: string): PrivateFolder {
  const folder = async () =>
    (await navigator.storage.getDirectory()).getDirectoryHandle(folderName, { create: true });
  const handle = async (name: string, create = false) =>
    (await (await folder()).getFileHandle(name, { create })) as MovableHandle;
  return {
    async list() {
      const entries: FolderEntry[] = [];
      for await (const entry of (await folder()).values()) {
        if (entry.kind === 'file')
          entries.push({ name: entry.name, modifiedAt: new Date((await entry.getFile()).lastModified) });
      }
      return entries;
    },
    read: async (name) => new Uint8Array(await (await (await handle(name)).getFile()).arrayBuffer()),
    async write(name, bytes) {
      const partial = await handle(`.${name}.part`, true);
      const stream = await partial.createWritable();
      await stream.write(bytes as Uint8Array<ArrayBuffer>);
      await stream.close();
      await partial.move(name);
    },
    rename: async (from, to) => (await handle(from)).move(to),
    remove: async (name) => (await folder()).removeEntry(name),
  };
}
