// From a table to a plan, or to the questions that stand in its way.
import { ALL_TIME, shiftDay, type Day, type Period } from '../days';
import {
  GLUCOSE_UNITS,
  measureOf,
  MEASURES,
  WEIGHT_UNITS,
  type GlucoseUnit,
  type WeightUnit,
} from '../measures';
import { extentOf, type LogRecord } from '../records';
import { inSlices, stageOf, type Progress } from '../slices';
import { areEnough, withChoices, type Column, type ColumnChoice } from './columns';
import { localMoment, possibleOrders, readDate, type DateOrder, type FileDate } from './dates';
import {
  insulinChoices,
  nameDrugs,
  type InsulinChoice,
  type InsulinNames,
  type KnownInsulins,
} from './drugs';
import { readItems, type ValueItem } from './items';
import { compare, type Plan } from './plan';
import type { Remark, Report } from './remarks';
import type { Row } from './rows';
import type { Table } from './table';
import { settledUnit } from './units';
import { UNITS_OF } from './values';

export interface Answers {
  columns?: Record<number, ColumnChoice>;
  dates?: DateOrder;
  glucose?: GlucoseUnit;
  weight?: WeightUnit;
  insulins?: InsulinNames;
}

/** The logbook that the file would go into. */
export interface Target extends KnownInsulins {
  today: Day;
  recordsIn(period: Period, onProgress: Progress): Promise<LogRecord[]>;
}

/** Something that the file leaves open, with a cell that shows it. */
export interface Question<Option> {
  options: readonly Option[];
  example: string;
}

export interface Preview {
  columns: Column[];
  needsColumns: boolean;
  dates?: Question<DateOrder>;
  glucose?: Question<GlucoseUnit>;
  weight?: Question<WeightUnit>;
  insulins: InsulinChoice[];
  /** Absent until every question is answered. */
  plan?: Plan;
}

async function readDates(rows: Row[], columns: Column[], today: Day, onProgress: Progress) {
  const index = columns.findIndex(({ role }) => role === 'date');
  const cellOf = (row: Row) => row.cells[index] ?? '';
  const dates = new Map<string, FileDate>();
  const keep = (cell: string, date = readDate(cell)) => date && dates.set(cell, date);
  await inSlices([...new Set(rows.map(cellOf))], 1500, keep, onProgress);
  // A spreadsheet writes plain dates as midnight. Taken for a time, that would move bedtime to the day before.
  if ([...dates.values()].every(({ clock }) => !clock || clock.time === '00:00')) {
    for (const date of dates.values()) date.clock = undefined;
  }
  const options = possibleOrders([...dates.values()], today);
  const readings = (date: FileDate) => new Set(options.flatMap((order) => date[order] ?? [])).size;
  const [example = ''] = [...dates].find(([, date]) => readings(date) > 1) ?? [...dates][0] ?? [];
  return { options, example, dateOf: (row: Row) => dates.get(cellOf(row)) };
}

function unitQuestion<Unit extends GlucoseUnit | WeightUnit>(
  options: readonly [Unit, Unit],
  items: ValueItem[],
  table: Table,
  share: number,
) {
  const bare = items.filter(({ type, unit }) => !unit && Object.is(UNITS_OF[type], options));
  const amounts = [...new Set(bare.map(({ amount }) => amount ?? 0))];
  const settled = bare.length === 0 ? options[0] : settledUnit(options, amounts, table.mentionedUnits, share);
  return { settled, question: settled ? undefined : { options, example: bare[0]?.text ?? '' } };
}

export async function previewImport(
  table: Table,
  answers: Answers,
  target: Target,
  onProgress?: Progress,
): Promise<Preview> {
  const stage = (number: number) => stageOf(onProgress, number, 4);
  const columns = withChoices(table.columns, answers.columns);
  if (!areEnough(columns)) return { columns, needsColumns: true, insulins: [] };

  const remarks: Remark[] = [];
  const report: Report = ({ line, text }, reason) => remarks.push({ line, text, reason });
  const { dateOf, ...dates } = await readDates(table.rows, columns, target.today, stage(0));
  const order = dates.options.length > 1 ? answers.dates : dates.options[0];
  // While the order is open any will do, to find the other questions.
  const momentOf = (row: Row) => localMoment(dateOf(row), order ?? 'dmy');
  // A traveller's file can be a day ahead of this phone.
  const lastDay = order ? shiftDay(target.today, 1) : ALL_TIME.to;
  const items = await readItems(table.rows, { columns, momentOf, lastDay, report }, stage(1));
  const values = items.filter((item) => item.type !== 'memo');

  // Most weights fit both units, so a slip of the finger must not be what settles it.
  const [glucose, weight] = [
    unitQuestion(GLUCOSE_UNITS, values, table, 0.5),
    unitQuestion(WEIGHT_UNITS, values, table, 1),
  ];
  const [glucoseUnit, weightUnit] = [glucose.settled ?? answers.glucose, weight.settled ?? answers.weight];
  const insulins = insulinChoices(values, answers.insulins, target);
  const preview = {
    columns,
    needsColumns: false,
    insulins,
    dates: dates.options.length > 1 ? dates : undefined,
    glucose: glucose.question,
    weight: weight.question,
  };
  if (!order || !glucoseUnit || !weightUnit || insulins.some(({ value }) => value === undefined))
    return preview;

  const { period } = extentOf(items);
  const existing = period ? await target.recordsIn({ ...period, to: shiftDay(period.to, 1) }, stage(2)) : [];
  const { medications, idOf } = nameDrugs(values, insulins, target.medications);
  const measureOfItem = ({ type, unit }: ValueItem) =>
    unit && unit !== 'insulin' ? MEASURES[unit] : measureOf(type, { glucoseUnit, weightUnit });
  const comparison = await compare(items, existing, { measureOf: measureOfItem, idOf, report }, stage(3));
  return {
    ...preview,
    plan: { ...comparison, medications, remarks: remarks.sort((a, b) => a.line - b.line) },
  };
}
