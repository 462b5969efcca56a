import { decimalsOf, MEASURES, roundTo, shownText, toShown, toStored, type GlucoseUnit } from './measures';
import { isAfterMeal, type Slot } from './slots';

/** From the lowest values to the highest. Low counts as Poor, but calls for the opposite action. */
export const GRADES = ['low', 'excellent', 'good', 'fair', 'poor'] as const;
export type Grade = (typeof GRADES)[number];

/** In mg/dL. */
export const DEFAULT_THRESHOLDS = {
  lowLimit: 70,
  fastingExcellentMax: 109,
  fastingGoodMax: 129,
  fastingFairMax: 159,
  postExcellentMax: 139,
  postGoodMax: 179,
  postFairMax: 219,
};
export type Thresholds = typeof DEFAULT_THRESHOLDS;
export type ThresholdKey = keyof Thresholds;
export const THRESHOLD_KEYS = Object.keys(DEFAULT_THRESHOLDS) as ThresholdKey[];

export const THRESHOLD_SETS = ['fasting', 'post'] as const;
export type ThresholdSet = (typeof THRESHOLD_SETS)[number];

/** The grades that have a maximum, and the setting that holds it in each set. */
export const CAPPED_GRADES = ['excellent', 'good', 'fair'] as const;
export const MAXIMUM_KEYS = {
  fasting: { excellent: 'fastingExcellentMax', good: 'fastingGoodMax', fair: 'fastingFairMax' },
  post: { excellent: 'postExcellentMax', good: 'postGoodMax', fair: 'postFairMax' },
} as const;

export const thresholdSetOf = (slot: Slot): ThresholdSet => (isAfterMeal(slot) ? 'post' : 'fasting');

export function gradeOf(mgdl: number, slot: Slot, thresholds: Thresholds): Grade {
  if (mgdl < thresholds.lowLimit) return 'low';
  const keys = MAXIMUM_KEYS[thresholdSetOf(slot)];
  return CAPPED_GRADES.find((grade) => mgdl <= thresholds[keys[grade]]) ?? 'poor';
}

/** The thresholds that are not strictly above the one before them. */
export function thresholdsOutOfOrder(thresholds: Thresholds): ThresholdKey[] {
  return THRESHOLD_SETS.flatMap((set) => {
    const keys = CAPPED_GRADES.map((grade) => MAXIMUM_KEYS[set][grade]);
    return keys.filter((key, index) => thresholds[key] <= thresholds[keys[index - 1] ?? 'lowLimit']);
  });
}

/**
 * A threshold as text, chosen so that typing that very number gets the grade it promises: a maximum
 * is the largest step that stores at or below it, and the low limit the smallest at or above it.
 */
export function thresholdText(key: ThresholdKey, mgdl: number, unit: GlucoseUnit): string {
  const measure = MEASURES[unit];
  const nearest = toShown(mgdl, measure);
  const inward = key === 'lowLimit' ? 1 : -1;
  const isOutside = (toStored(nearest, measure) - mgdl) * inward < 0;
  return shownText(roundTo(nearest + (isOutside ? inward * measure.step : 0), decimalsOf(measure)), measure);
}
