import { readQuantity } from './cells';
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
  const candidates = rows.map(({ cells, isBroken }, index): Header => {
    const filled = isBroken || cells.length > MAX_COLUMNS ? [] : cells.filter(Boolean);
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
