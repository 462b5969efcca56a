import { Directory, File, Paths } from 'expo-file-system';
import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { MailDraft, MailOutcome, NamedFile, OutgoingFile } from '../files';
import { created, deleteIfThere } from './folders';

const OUTGOING = 'Outgoing';
/** Ours, and the ones that expo-print and expo-document-picker write to. */
const TEMPORARY_FOLDERS = [OUTGOING, 'Print', 'DocumentPicker'];

let handedOver = 0;

/**
 * A place in the cache for a file that another app will read. Android passes a link and reads it
 * later, so each file has a folder of its own, and stays until the next launch.
 */
export function outgoingFile(name: string): File {
  return new File(created(new Directory(Paths.cache, OUTGOING, `${Date.now()}-${++handedOver}`)), name);
}

function staged({ name, bytes }: NamedFile): string {
  const file = outgoingFile(name);
  file.write(bytes);
  return file.uri;
}

export function sweep(): void {
  for (const folder of TEMPORARY_FOLDERS) {
    try {
      deleteIfThere(new Directory(Paths.cache, folder));
    } catch {
      // The next launch tries again; this one must go on.
    }
  }
}

export const share = async (file: OutgoingFile): Promise<void> =>
  shareAsync(staged(file), { mimeType: file.mimeType });

export async function mail({ subject, body, attachment }: MailDraft): Promise<MailOutcome> {
  if (!(await isAvailableAsync())) return 'unavailable';
  const { status } = await composeAsync({ subject, body, attachments: [staged(attachment)] });
  // Android answers "sent" whatever happened.
  return Platform.OS === 'ios' && status !== 'undetermined' ? status : 'unreported';
}
