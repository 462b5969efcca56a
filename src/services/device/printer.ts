import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { A4, CHROMIUM_PAGE, MARGIN, type PageSetup } from '../../domain/report/page';
import type { PrintOutcome } from '../files';
import { hasCode } from './errors';
import { deleteIfThere } from './folders';
import { outgoingFile } from './outgoing';

const isIos = Platform.OS === 'ios';

/** iOS takes its margins as an option, and may draw the page larger than Chromium does. */
export const pageSetup: PageSetup = isIos ? { cssMargins: false, spareHeight: 0.1 } : CHROMIUM_PAGE;

const SYSTEM_OPTIONS = isIos
  ? { margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN } }
  : { textZoom: 100 };

/** Renders a file first, because printing HTML directly gives Android's dialog no paper size. */
export async function print(name: string, html: string): Promise<PrintOutcome> {
  const pdf = new File((await printToFileAsync({ html, ...A4, ...SYSTEM_OPTIONS })).uri);
  let isStillNeeded = false;
  try {
    await pdf.move(outgoingFile(name));
    await printAsync({ uri: pdf.uri });
    // Android resolves as its dialog opens, and reads the file afterwards.
    isStillNeeded = !isIos;
    return isIos ? 'printed' : 'unreported';
  } catch (error) {
    if (hasCode(error, 'ERR_PRINT_INCOMPLETE')) return 'cancelled';
    throw error;
  } finally {
    if (!isStillNeeded) deleteIfThere(pdf);
  }
}
