import Papa from 'papaparse';
import { pause, type Progress } from '../slices';

export interface Row {
  /** Counted from 1, as an editor shows it. */
  line: number;
  cells: string[];
  /** Why its cells cannot be read under the headings: they do not line up, or they have headings of their own. */
  fault?: 'broken' | 'otherTable';
}

/** Also the most lines that one quoted cell may span. */
const LINES_AT_ONCE = 100;
const ROWS_BETWEEN_PAUSES = 4000;

/** Some rows from line `start` on, and where to go on. An open quote costs its own line, not the rest of the file. */
function parseSome(
  lines: readonly string[],
  start: number,
  delimiter: string,
): { rows: Row[]; next: number } {
  const spaceBeforeQuote = new RegExp(`(^|[${delimiter}]) *("[^"]*(?:""[^"]*)*")`, 'gm');
  const text = lines.slice(start, start + LINES_AT_ONCE).join('\n');
  const { data, errors } = Papa.parse<string[]>(
    `${text.includes(' "') ? text.replace(spaceBeforeQuote, '$1$2') : text}\n`,
    { delimiter, newline: '\n' },
  );
  const sound = data.slice(0, errors[0]?.row ?? -1);
  if (sound.length === 0)
    return { rows: [{ line: start + 1, cells: [lines[start] ?? ''], fault: 'broken' }], next: start + 1 };

  let next = start;
  const rows = sound.map((cells) => {
    const line = ++next;
    for (const cell of cells) if (cell.includes('\n')) next += cell.split('\n').length - 1;
    return { line, cells: cells.map((cell) => cell.trim()) };
  });
  return { rows, next };
}

export async function parseAll(
  lines: readonly string[],
  delimiter: string,
  onProgress?: Progress,
): Promise<Row[]> {
  const all: Row[] = [];
  for (let start = 0, pauseAt = ROWS_BETWEEN_PAUSES; start < lines.length;) {
    const { rows, next } = parseSome(lines, start, delimiter);
    all.push(...rows);
    start = next;
    if (start < pauseAt) continue;
    pauseAt += ROWS_BETWEEN_PAUSES;
    onProgress?.(start / lines.length);
    await pause();
  }
  return all;
}

/** Marks the rows that are wider than the headings. An unquoted 5,8 does that, and would be read as 5. */
export function markMisaligned(rows: Row[], width: number): void {
  const sound = rows.filter(({ fault }) => !fault);
  const wide = sound.filter(({ cells }) => cells.length > width);
  const overflows = ({ cells }: Row) => cells.slice(width).some(Boolean);
  const mayHoldSplitNumber = ({ cells }: Row) =>
    cells.some((cell, index) => /^\d+$/.test(cell) && /^\d$/.test(cells[index + 1] ?? ''));
  // Some programs end every row with a separator. A row that can have no other cause shows that this one does.
  const plain = sound.filter((row) => !overflows(row) && !mayHoldSplitNumber(row));
  const usualWidths = new Set(plain.map(({ cells }) => cells.length));
  const isUsual = ({ cells }: Row) => usualWidths.size === 1 && usualWidths.has(cells.length);
  for (const row of wide) {
    if (overflows(row) || (mayHoldSplitNumber(row) && !isUsual(row))) row.fault = 'broken';
  }
}
