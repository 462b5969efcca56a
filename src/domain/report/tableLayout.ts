// Sizes of the logbook table, in points, and its division into pages.
import { groupBy, sumOf } from '../collections';
import { signOf, VALUE_COLUMNS, type Entry, type LogbookRow } from './logbookRows';
import { LINE_HEIGHT, MARK_SIZE, PAGE_WIDTH } from './page';
import { linesOf, widthOf } from './textSize';

/** Shares of the page's width: millimetres, when the memo has its column. */
const SHARES = { date: 15, glucose: 9, insulin: 7, medication: 8, weight: 11, memo: 41 };
/** What a dose column keeps for its heading when its neighbours need the room. */
const LEAST_DOSE_SHARE = 5.5;
/** The text that this least width holds. */
const LEAST_DOSE_EMS = 1.8;
/** The rule and padding of a cell. */
const CELL_EDGES = { across: 2, acrossText: 5, down: 2.5 };
const MONTHLY_PAGES_FROM = 63;

export interface TableLayout {
  fontSize: number;
  dateWidth: number;
  valueWidths: number[];
  /** 0 in large print, where the memo goes on a line under its day. */
  memoWidth: number;
}

const entryWidth = ({ code, figure, grade }: Entry) =>
  widthOf(figure) + widthOf(code + signOf(grade)) * MARK_SIZE;

function entryLines(entries: Entry[], ems: number): number {
  let [lines, used] = [1, 0];
  for (const entry of entries) {
    if (used > 0 && used + entryWidth(entry) > ems) [lines, used] = [lines + 1, 0];
    used += entryWidth(entry) + widthOf(' ');
  }
  return lines;
}

/** The eight dose columns share their width by what they have to hold. */
function valueShares(rows: LogbookRow[]): number[] {
  const columns = VALUE_COLUMNS.map(({ type }, index) => ({
    type,
    need: rows.reduce(
      (most, row) =>
        Math.max(
          most,
          sumOf(row.cells[index] ?? [], (entry) => entryWidth(entry) + widthOf(' ')) - LEAST_DOSE_EMS,
        ),
      0.01,
    ),
  }));
  const doses = columns.filter(({ type }) => type === 'insulin' || type === 'medication');
  const sparePerNeed =
    sumOf(doses, ({ type }) => SHARES[type] - LEAST_DOSE_SHARE) / sumOf(doses, ({ need }) => need);
  return columns.map((column) =>
    doses.includes(column) ? LEAST_DOSE_SHARE + sparePerNeed * column.need : SHARES[column.type],
  );
}

export function layOutTable(rows: LogbookRow[], fontSize: number, hasMemoColumn: boolean): TableLayout {
  const values = valueShares(rows);
  const memo = hasMemoColumn ? SHARES.memo : 0;
  const scale = PAGE_WIDTH / (SHARES.date + sumOf(values, Number) + memo);
  return {
    fontSize,
    dateWidth: SHARES.date * scale,
    valueWidths: values.map((share) => share * scale),
    memoWidth: memo * scale,
  };
}

/** A number is never broken over two lines: one too wide for its column is set this much smaller. */
export const shrinkToFit = (entry: Entry, width: number, fontSize: number): number =>
  Math.min(1, (width - CELL_EDGES.across) / (entryWidth(entry) * fontSize));

/** The lines that run under a day's row. */
export const notesOf = (row: LogbookRow, layout: TableLayout): string[] =>
  [row.extras, layout.memoWidth === 0 ? row.memo : ''].filter(Boolean);

function rowHeight(row: LogbookRow, layout: TableLayout): number {
  const { fontSize, valueWidths, memoWidth, dateWidth } = layout;
  const heightOf = (lines: number) => lines * fontSize * LINE_HEIGHT + CELL_EDGES.down;
  const textLines = (text: string, width: number) =>
    linesOf(text, (width - CELL_EDGES.acrossText) / fontSize);
  const cellLines = row.cells.map((entries, index) =>
    entryLines(entries, ((valueWidths[index] ?? 0) - CELL_EDGES.across) / fontSize),
  );
  const lines = Math.max(...cellLines, memoWidth === 0 ? 1 : textLines(row.memo, memoWidth));
  return (
    heightOf(lines) + sumOf(notesOf(row, layout), (note) => heightOf(textLines(note, PAGE_WIDTH - dateWidth)))
  );
}

export interface TablePage {
  rows: LogbookRow[];
  /** The height that its rows leave unused. */
  spare: number;
}

/** Fills pages with whole days. Over a long period, each month begins a page, as in a notebook. */
export function paginate(rows: LogbookRow[], layout: TableLayout, room: number): TablePage[] {
  const runs =
    rows.length < MONTHLY_PAGES_FROM ? [rows] : [...groupBy(rows, (row) => row.date.slice(0, 7)).values()];
  return runs.flatMap((run) => {
    const pages: TablePage[] = [];
    for (const row of run) {
      const height = rowHeight(row, layout);
      const page = pages.at(-1);
      if (page && height <= page.spare) {
        page.rows.push(row);
        page.spare -= height;
      } else pages.push({ rows: [row], spare: room - height });
    }
    return pages;
  });
}
