// Every row becomes items with a day and a slot, or a remark that says why not.
import { remembering } from '../collections';
import { unguarded } from '../csv';
import type { ClockTime, Day } from '../days';
import { inSlices, type Progress } from '../slices';
import { dayOfSlot, doseSlotAt, glucoseSlotAt, type Slot } from '../slots';
import type { Column } from './columns';
import type { localMoment } from './dates';
import type { Report, SkipReason } from './remarks';
import { contextReader } from './rowContext';
import type { Row } from './rows';
import { glucoseSlotOf, readTag, type MealTag } from './tags';
import { readTime, type FileTime } from './times';
import { readValues, type FileValue } from './values';

interface Placed {
  line: number;
  /** The day that it is filed under. */
  date: Day;
  /** The row's own day and time. It sorts, and two rows that share it are of one moment. */
  moment: string;
}

export type ValueItem = FileValue & Placed & { slot: Slot; time?: ClockTime };
export type NoteItem = Placed & { type: 'memo'; text: string };
export type Item = ValueItem | NoteItem;

const ROWS_PER_SLICE = 2000;

function slotOf({ type, column }: FileValue, rowTag: MealTag, time: ClockTime | undefined): Slot | undefined {
  const tag = column.tag ? { ...rowTag, ...column.tag } : rowTag;
  if (type === 'weight') return 'none';
  if (type === 'glucose') return glucoseSlotOf(tag, time);
  if (type === 'extra_glucose') return time === undefined ? undefined : glucoseSlotAt(time);
  return tag.meal ?? (time === undefined ? undefined : doseSlotAt(time));
}

/** In the small hours, dinner means last night just as bedtime does. */
const filedUnder = (slot: Slot, day: Day, time: ClockTime | undefined) =>
  time ? dayOfSlot(slot.endsWith('dinner') ? 'bedtime' : slot, day, time) : day;

const momentAt = (day: Day, clock: FileTime | undefined) =>
  clock ? `${day} ${clock.time} ${100 + clock.seconds}` : day;

/** A sheet with as many time columns as glucose columns pairs them in order. */
function pairedTimes(columns: Column[]): Map<Column, number | undefined> {
  const [times = [], readings = []] = ['time', 'glucose'].map((wanted) =>
    columns.filter(({ role }) => role === wanted),
  );
  return new Map(
    times.length > 1 && times.length === readings.length
      ? readings.map((column, at) => [column, times[at]?.index])
      : [],
  );
}

interface Reader {
  columns: Column[];
  momentOf(row: Row): ReturnType<typeof localMoment>;
  /** Rows after it are refused. */
  lastDay: Day;
  report: Report;
}

export async function readItems(
  rows: Row[],
  { columns, momentOf, lastDay, report }: Reader,
  onProgress?: Progress,
): Promise<Item[]> {
  const contextOf = contextReader(columns);
  const ownTimes = pairedTimes(columns);
  const tagIn = remembering(readTag);
  const noteColumns = columns.filter(({ role }) => role === 'note');

  const items: Item[] = [];

  function readRow(row: Row): SkipReason | undefined {
    const { line, cells } = row;
    if (row.fault) return row.fault;
    const dated = momentOf(row);
    if (!dated) return 'badDate';
    if (dated.day > lastDay) return 'future';
    const context = contextOf(cells);
    if (context.badTime) return 'badTime';

    let hasRemark = false;
    const skip = (reason: SkipReason, text: string) => {
      hasRemark = true;
      report({ line, text }, reason);
    };
    const values = readValues(cells, columns, context, skip);
    const takesTag =
      !context.hasSlot &&
      (hasRemark || values.some(({ type, column }) => type !== 'weight' && !column.tag?.meal));
    const notes = noteColumns.flatMap(({ index }) => cells[index] || []);
    const tag: MealTag = takesTag ? Object.assign({}, ...notes.map(tagIn), context.tag) : context.tag;

    const rowClock = context.clock ?? dated.clock;
    const first = items.length;
    for (const value of values) {
      const timeIndex = ownTimes.get(value.column);
      const clock = timeIndex === undefined ? rowClock : readTime(cells[timeIndex] ?? '');
      const [time, moment] = [clock?.time, momentAt(dated.day, clock)];
      const slot = slotOf(value, tag, time);
      if (slot)
        items.push(
          Object.assign(value, {
            line,
            moment,
            time,
            slot,
            date: filedUnder(slot, dated.day, time),
          }),
        );
      else skip('noTime', value.text);
    }
    for (const note of notes) {
      if (!(takesTag && tagIn(note)))
        items.push({
          type: 'memo',
          line,
          moment: momentAt(dated.day, rowClock),
          date: items[first]?.date ?? dated.day,
          text: unguarded(note),
        });
    }
    const lacksValue =
      context.hasSlot && context.kind !== 'note' ? values.length === 0 : items.length === first;
    return lacksValue && !hasRemark ? 'noValue' : undefined;
  }

  function account(row: Row) {
    const reason = readRow(row);
    if (reason) report({ line: row.line, text: row.cells.filter(Boolean).join(', ') }, reason);
  }

  await inSlices(rows, ROWS_PER_SLICE, account, onProgress);
  return items;
}
