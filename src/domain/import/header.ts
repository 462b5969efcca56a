import { readQuantity, simplified } from './cells';
import { readDate } from './dates';
import { isAmong, readName } from './roles';
import type { Row } from './rows';
import { readTag } from './tags';

const MAX_COLUMNS = 200;

export interface Header {
  headings: string[];
  /** How many rows come before the data. */
  depth: number;
  /** Higher for more known names, and then for more columns. */
  score: number;
}

const isKnown = (cell: string) => !isAmong(['unknown', 'ignored'], readName(cell).role);
const isBareSide = (cell: string) => readTag(cell)?.side !== undefined && readTag(cell)?.meal === undefined;

/** A paper notebook has "Lunch" across two columns, with "Before" and "After" beneath. */
function joined(upper: string[], lower: string[]): string[] {
  return Array.from({ length: Math.max(upper.length, lower.length) }, (_, index) => {
    const below = lower[index] ?? '';
    return `${upper[index] || (isBareSide(below) ? (upper[index - 1] ?? '') : '')} ${below}`.trim();
  });
}

/** The headings among a file's first rows. A file that has none gets empty ones. */
export function findHeader(rows: Row[]): Header {
  const candidates = rows.map(({ cells, fault }, index): Header => {
    const filled = fault || cells.length > MAX_COLUMNS ? [] : cells.filter(Boolean);
    if (filled.some(readDate))
      return { headings: cells.map(() => ''), depth: 0, score: filled.length / MAX_COLUMNS };
    const lower = rows[index + 1]?.cells.slice(0, MAX_COLUMNS) ?? [];
    const isTwoRows = lower.filter(isBareSide).length > 1 && filled.some(readTag) && !lower.some(readDate);
    const headings = isTwoRows ? joined(cells, lower) : cells;
    const known = filled.length < 2 ? 0 : headings.filter(isKnown).length;
    const isHeader = filled.length > 1 && (known > 1 || !filled.some(readQuantity));
    return {
      headings,
      depth: index + (isTwoRows ? 2 : 1),
      score: isHeader ? known * 2 + headings.filter(Boolean).length : 0,
    };
  });
  return candidates.reduce((best, one) => (one.score > best.score ? one : best), {
    headings: [],
    depth: 0,
    score: 0,
  });
}

const beginsTable = (cells: string[]) =>
  cells.length <= MAX_COLUMNS &&
  !cells.some((cell) => /^\d[\d .,:/-]*$/.test(cell) || readDate(cell)) &&
  cells.some((cell) => readName(cell).role === 'date') &&
  cells.filter(Boolean).length > 1;

/** The rows that hold data. A file can hold several tables, and a row of another must not be read as this one's. */
export function dataRows(all: Row[], { headings, depth }: Header): Row[] {
  const ours = headings.map(simplified);
  let under: 'title' | 'ours' | 'other' = depth === 0 ? 'ours' : 'title';
  return all.filter((row, index) => {
    if (!row.cells.some(Boolean)) return false;
    if (index === depth - 1 || row.cells.every((cell, at) => cell === '' || simplified(cell) === ours[at])) {
      under = 'ours';
      return false;
    }
    if (beginsTable(row.cells)) {
      under = 'other';
      return false;
    }
    if (under === 'other') row.fault = 'otherTable';
    return under !== 'title';
  });
}
