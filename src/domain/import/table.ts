// From a file's bytes to rows under named columns.
import type { Progress } from '../slices';
import { unitsIn, type FileUnit } from './cells';
import { nameColumns, type Column } from './columns';
import { dataRows, findHeader } from './header';
import { markMisaligned, parseAll, type Row } from './rows';

export const MAX_CSV_BYTES = 50_000_000;
const MAX_CSV_ROWS = 500_000;
const DELIMITERS = ['\t', ';', ',', '|'];
const LINES_SEARCHED = 60;
const SAMPLES = 3;

export type CsvFault = 'tooLarge' | 'notUtf8' | 'noTable';

export interface Table {
  name: string;
  columns: Column[];
  /** The rows under the headings that hold anything. */
  rows: Row[];
  /** How many rows are titles, headings or empty. */
  otherRows: number;
  /** The units that the file's name and title rows mention. */
  mentionedUnits: FileUnit[];
}

function decoded(bytes: Uint8Array): string | undefined {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return undefined;
  }
}

function samplesOf(rows: Row[], index: number): string[] {
  const samples = new Set<string>();
  for (const { cells, fault } of rows) {
    if (cells[index] && !fault && samples.add(cells[index]).size === SAMPLES) break;
  }
  return [...samples];
}

export async function readTable(
  name: string,
  bytes: Uint8Array,
  onProgress?: Progress,
): Promise<Table | CsvFault> {
  if (bytes.length > MAX_CSV_BYTES) return 'tooLarge';
  const lines = decoded(bytes)
    ?.trimEnd()
    .split(/\r\n?|\n/, MAX_CSV_ROWS + 2);
  if (!lines) return 'notUtf8';
  if (lines.length > MAX_CSV_ROWS + 1) return 'tooLarge';

  // The separator is the one that gives the best headings: title rows and decimal commas mislead a count.
  const start = lines.slice(0, LINES_SEARCHED);
  const headers = await Promise.all(
    DELIMITERS.map(async (one) => ({ delimiter: one, ...findHeader(await parseAll(start, one)) })),
  );
  const header = headers.reduce((best, one) => (one.score > best.score ? one : best));
  const { delimiter, headings, depth } = header;
  if (headings.length < 2) return 'noTable';

  const all = await parseAll(lines, delimiter, onProgress);
  const rows = dataRows(all, header);
  if (rows.length === 0) return 'noTable';
  markMisaligned(rows, headings.length);
  return {
    name,
    rows,
    columns: nameColumns(headings.map((heading, index) => ({ heading, samples: samplesOf(rows, index) }))),
    otherRows: all.length - rows.length,
    mentionedUnits: [name, ...all.slice(0, Math.max(0, depth - 1)).flatMap(({ cells }) => cells)].flatMap(
      unitsIn,
    ),
  };
}
