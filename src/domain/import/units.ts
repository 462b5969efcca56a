import {
  fitsMeasure,
  MEASURES,
  toShown,
  toStored,
  type GlucoseUnit,
  type Measure,
  type WeightUnit,
} from '../measures';
import type { FileUnit } from './cells';

/** The stored value of an amount in a file, or why it has none. Nothing is rounded to make it fit. */
export function storedAmount(amount: number, measure: Measure): number | 'outOfRange' | 'fraction' {
  // The heaviest weight in kg is exported as a little more than the heaviest that can be typed in lb.
  if (measure === MEASURES.lb && amount === toShown(MEASURES.kg.max, measure)) return MEASURES.kg.max;
  if (amount < measure.min || amount > measure.max) return 'outOfRange';
  return fitsMeasure(amount, measure) ? toStored(amount, measure) : 'fraction';
}

/**
 * The unit of amounts that state none: the one that the file mentions, unless the amounts deny it, or else
 * the only one that `share` of them can be in while none demands the other.
 */
export function settledUnit<Unit extends GlucoseUnit | WeightUnit>(
  units: readonly Unit[],
  amounts: readonly number[],
  mentioned: readonly FileUnit[],
  share: number,
): Unit | undefined {
  const fitting = amounts
    .map((amount) => units.filter((unit) => typeof storedAmount(amount, MEASURES[unit]) === 'number'))
    .filter((fits) => fits.length > 0);
  const demanded = fitting.filter((fits) => fits.length === 1).flat();
  const [named, alsoNamed] = units.filter((unit) => mentioned.includes(unit));
  if (named && !alsoNamed)
    return demanded.filter((unit) => unit !== named).length * 2 > fitting.length ? undefined : named;
  return new Set(demanded).size === 1 && demanded.length >= fitting.length * share ? demanded[0] : undefined;
}
