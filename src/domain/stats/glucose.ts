// Figures that fingersticks can support, in stored mg/dL. Extra checks count only among the extremes.
import { groupBy } from '../collections';
import { isGlucose, isSlotGlucose, type LogRecord, type SlotGlucose } from '../records';
import { GLUCOSE_SLOTS, MEALS } from '../slots';
import {
  figureFrom,
  highest,
  lowest,
  mean,
  median,
  percentages,
  quantile,
  standardDeviation,
  type Figure,
} from './arithmetic';

const LEAST = { average: 3, quartiles: 5, percentages: 14, deviation: 30 };

/** The ADA's bands. They are fixed, apart from the user's grades. */
export const BANDS = [
  { name: 'veryLow', from: 0, to: 53 },
  { name: 'low', from: 54, to: 69 },
  { name: 'middle', from: 70, to: 180 },
  { name: 'high', from: 181, to: 250 },
  { name: 'veryHigh', from: 251, to: Infinity },
] as const;
export type Band = (typeof BANDS)[number];

const valuesOf = (readings: readonly { value: number }[]) => readings.map(({ value }) => value);

export function summaryOf(records: readonly LogRecord[]) {
  const readings = records.filter(isSlotGlucose);
  const values = valuesOf(readings);
  const withExtras = valuesOf(records.filter(isGlucose));
  return {
    readings: values.length,
    extraChecks: withExtras.length - values.length,
    days: new Set(readings.map(({ date }) => date)).size,
    mean: figureFrom(values, LEAST.average, mean),
    median: figureFrom(values, LEAST.average, median),
    lowest: figureFrom(withExtras, 1, lowest),
    highest: figureFrom(withExtras, 1, highest),
    sd: figureFrom(values, LEAST.deviation, standardDeviation),
    cv: figureFrom(values, LEAST.deviation, () => (100 * standardDeviation(values)) / mean(values)),
  };
}

export function bandsOf(readings: readonly SlotGlucose[]): { band: Band; count: number; percent: Figure }[] {
  const values = valuesOf(readings);
  const counts = BANDS.map(({ from, to }) => values.filter((value) => from <= value && value <= to).length);
  return BANDS.map((band, index) => ({
    band,
    count: counts[index] ?? 0,
    percent: figureFrom(values, LEAST.percentages, () => percentages(counts)[index] ?? 0),
  }));
}

export function dayProfileOf(readings: readonly SlotGlucose[]) {
  const bySlot = groupBy(readings, ({ slot }) => slot);
  return GLUCOSE_SLOTS.map((slot) => {
    const values = valuesOf(bySlot.get(slot) ?? []);
    const between = (least: number, share: number) =>
      values.length >= least ? { from: quantile(values, share), to: quantile(values, 1 - share) } : undefined;
    return {
      slot,
      count: values.length,
      median: figureFrom(values, LEAST.average, median),
      range: between(1, 0),
      middleHalf: between(LEAST.quartiles, 0.25),
    };
  });
}
export type SlotFigures = ReturnType<typeof dayProfileOf>[number];

/** After minus before, on one date and for one meal. A reading without its partner is left out. */
export function mealRisesOf(readings: readonly SlotGlucose[]) {
  const bySlot = groupBy(readings, ({ slot }) => slot);
  return MEALS.map((meal) => {
    const before = new Map(bySlot.get(`before_${meal}`)?.map(({ date, value }) => [date, value]));
    const rises = (bySlot.get(`after_${meal}`) ?? []).flatMap(({ date, value }) => {
      const start = before.get(date);
      return start === undefined ? [] : [value - start];
    });
    return { meal, pairs: rises.length, rise: figureFrom(rises, LEAST.average, mean) };
  });
}
