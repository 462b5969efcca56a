// How files enter and leave the app. The entry point hands in the implementations.
import type { PageSetup } from '../domain/report/page';

export interface NamedFile {
  name: string;
  bytes: Uint8Array;
}

export interface OutgoingFile extends NamedFile {
  mimeType: string;
}

export interface FolderEntry {
  name: string;
  modifiedAt: Date;
}

export interface Folder {
  list(): Promise<FolderEntry[]>;
  read(name: string): Promise<Uint8Array>;
  write(name: string, bytes: Uint8Array): Promise<void>;
  remove(name: string): Promise<void>;
}

/** The app's own folder. A write there is whole or not at all. */
export interface PrivateFolder extends Folder {
  rename(from: string, to: string): Promise<void>;
}

export interface MailDraft {
  subject: string;
  body: string;
  attachment: OutgoingFile;
}

/** `unreported` means that the system took over, and does not tell what came of it. */
export type MailOutcome = 'sent' | 'saved' | 'cancelled' | 'unreported' | 'unavailable';
export type PrintOutcome = 'printed' | 'cancelled' | 'unreported';

export interface Files {
  privateFolder: PrivateFolder;
  /** The folder that the user can reach from outside the app. Null if they decline to choose one. */
  openBackupFolder(): Promise<Folder | null>;
  /** Only where the user chooses that folder. */
  chooseBackupFolder?(): Promise<Folder | null>;
  /** Null on cancel. A file over `maxBytes` is not read. */
  pick(maxBytes: number): Promise<NamedFile | 'tooLarge' | null>;
  mail(draft: MailDraft): Promise<MailOutcome>;
  /** No system reports whether the file was in fact shared. */
  share(file: OutgoingFile): Promise<void>;
  pageSetup: PageSetup;
  print(name: string, html: string): Promise<PrintOutcome>;
  /** Deletes the temporary copies that earlier launches had to leave for other apps to read. */
  sweep?(): void;
}

/** `stem.extension`, or the first of `stem-2`, `stem-3`… that is not taken. */
export function freeName(taken: readonly FolderEntry[], stem: string, extension: string): string {
  for (let number = 1; ; number++) {
    const name = `${stem}${number === 1 ? '' : `-${number}`}.${extension}`;
    if (!taken.some((entry) => entry.name === name)) return name;
  }
}
