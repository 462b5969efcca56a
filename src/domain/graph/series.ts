import { groupBy } from '../collections';
import { daysOf, type Period } from '../days';
import { gradeOf, type Grade, type Thresholds } from '../grades';
import { MEASURES, type Units } from '../measures';
import { isGlucose, type LogRecord } from '../records';
import { slotRank } from '../slots';

/** `x` counts days from the start of the period, with the slot as its fraction; `y` is in the user's unit. */
export interface Point {
  x: number;
  y: number;
}

export interface GradedPoint extends Point {
  grade: Grade;
}

export interface GraphSeries {
  glucose: GradedPoint[];
  weight: Point[];
  /** One line per insulin: different insulins are never added up. */
  insulin: { medicationId: number | null; points: Point[] }[];
  /** Where on the x axis something was logged. These have no value to plot. */
  medication: number[];
  memo: number[];
}

const STEPS_PER_DAY = slotRank('bedtime') + 1;

function fractionOfDay(record: LogRecord): number {
  if (record.type === 'memo' || record.type === 'weight') return 0.5;
  return (slotRank(record.slot) + (record.type === 'extra_glucose' ? 0.6 : 0)) / STEPS_PER_DAY;
}

/** Each day's lowest and highest point, in their order. */
function dailyExtremes<P extends Point>(points: P[]): P[] {
  return [...groupBy(points, (point) => Math.floor(point.x)).values()].flatMap((day) => {
    const lowest = day.reduce((best, point) => (point.y < best.y ? point : best));
    const highest = day.reduce((best, point) => (point.y > best.y ? point : best));
    return day.filter((point) => point === lowest || point === highest);
  });
}

/** For a range too long for the pixels to show every point. No day loses its lowest or highest. */
export function thinned(series: GraphSeries): GraphSeries {
  return {
    ...series,
    glucose: dailyExtremes(series.glucose),
    insulin: series.insulin.map((line) => ({ ...line, points: dailyExtremes(line.points) })),
    medication: [...new Set(series.medication.map((x) => Math.floor(x) + 0.5))],
  };
}

/** The points of records that come oldest first. Records outside the period are left out. */
export function buildSeries(
  records: readonly LogRecord[],
  period: Period,
  settings: Thresholds & Units,
): GraphSeries {
  const dayNumbers = new Map(daysOf(period).map((day, index) => [day, index]));
  const series: GraphSeries = { glucose: [], weight: [], insulin: [], medication: [], memo: [] };
  const doses: (Point & { medicationId: number | null })[] = [];

  for (const record of records) {
    const dayNumber = dayNumbers.get(record.date);
    if (dayNumber === undefined) continue;
    const x = dayNumber + fractionOfDay(record);
    if (isGlucose(record)) {
      const grade = gradeOf(record.value, record.slot, settings);
      series.glucose.push({ x, y: record.value / MEASURES[settings.glucoseUnit].factor, grade });
    } else if (record.type === 'memo' || record.type === 'medication') {
      if (series[record.type].at(-1) !== x) series[record.type].push(x);
    } else if (record.value !== null) {
      if (record.type === 'insulin') doses.push({ x, y: record.value, medicationId: record.medicationId });
      else series.weight.push({ x, y: record.value / MEASURES[settings.weightUnit].factor });
    }
  }

  series.insulin = [...groupBy(doses, (dose) => dose.medicationId)]
    .map(([medicationId, points]) => ({ medicationId, points }))
    .sort((a, b) => (a.medicationId ?? 0) - (b.medicationId ?? 0));
  return series;
}
