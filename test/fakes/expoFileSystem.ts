// expo-file-system as its native code behaves: which calls are synchronous, and when each one throws.
import { Platform } from 'react-native';

export const disk = { files: new Map(), folders: new Set(), isFull: false };

const join = (parts) => parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');
const parentOf = (uri) => uri.slice(0, uri.lastIndexOf('/'));
const ROOTS =
  Platform.OS === 'ios'
    ? ['file:///app/Documents', 'file:///app/Library/Caches']
    : ['file:///app/files', 'file:///app/cache'];

export function resetDisk() {
  Object.assign(disk, { files: new Map(), folders: new Set(ROOTS), isFull: false });
}

export const codedError = (code) => Object.assign(new Error(code), { code });

export class File {
  constructor(...parts) {
    this.uri = join(parts);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get exists() {
    return disk.files.has(this.uri);
  }
  get size() {
    return disk.files.get(this.uri)?.length ?? 0;
  }
  get lastModified() {
    return this.exists ? Date.now() : null;
  }
  /** In place and not atomic: a full disk leaves half a file. */
  write(bytes) {
    const canCreate = this.uri.startsWith('file:') && disk.folders.has(parentOf(this.uri));
    if (!this.exists && !canCreate) throw new Error('Unable to create');
    disk.files.set(this.uri, disk.isFull ? bytes.slice(0, bytes.length / 2) : bytes);
    if (disk.isFull) throw new Error('No space left on device');
  }
  async bytes() {
    if (!this.exists) throw new Error('No such file');
    return disk.files.get(this.uri);
  }
  async move(target, { overwrite = false } = {}) {
    const bytes = await this.bytes();
    if (target.exists && !overwrite) throw new Error('Destination already exists');
    disk.files.set(target.uri, bytes).delete(this.uri);
    this.uri = target.uri;
  }
  delete() {
    if (!disk.files.delete(this.uri)) throw new Error('Path does not exist');
  }
}

export class Directory {
  static pickDirectoryAsync = jest.fn();
  constructor(...parts) {
    this.uri = join(parts);
  }
  get exists() {
    return disk.folders.has(this.uri);
  }
  get parentDirectory() {
    return new Directory(parentOf(this.uri));
  }
  create({ idempotent = false, intermediates = false } = {}) {
    if (this.exists ? !idempotent : !intermediates && !this.parentDirectory.exists)
      throw new Error('Unable to create');
    for (let uri = this.uri; uri.length > 'file:///app'.length; uri = parentOf(uri)) disk.folders.add(uri);
  }
  createFile(name, mimeType) {
    const file = new File(this, mimeType ? name : `${name}.txt`);
    if (file.exists) return this.createFile(`${name} (1)`, mimeType);
    disk.files.set(file.uri, new Uint8Array());
    return file;
  }
  list() {
    if (!this.exists) throw new Error('No such folder');
    return [...disk.files.keys()].filter((uri) => parentOf(uri) === this.uri).map((uri) => new File(uri));
  }
  delete() {
    if (!disk.folders.delete(this.uri)) throw new Error('Path does not exist');
    for (const uri of disk.files.keys()) if (uri.startsWith(`${this.uri}/`)) disk.files.delete(uri);
  }
}

export const Paths = { document: new Directory(ROOTS[0]), cache: new Directory(ROOTS[1]) };

/** A file that another native module has put in the cache. */
export function cached(folder, name, bytes) {
  new Directory(Paths.cache, folder).create({ idempotent: true });
  const file = new File(Paths.cache, folder, name);
  file.write(bytes);
  return file.uri;
}
