export const GLUCOSE_UNITS = ['mg/dL', 'mmol/L'] as const;
export const WEIGHT_UNITS = ['kg', 'lb'] as const;
export type GlucoseUnit = (typeof GLUCOSE_UNITS)[number];
export type WeightUnit = (typeof WEIGHT_UNITS)[number];

export interface Units {
  glucoseUnit: GlucoseUnit;
  weightUnit: WeightUnit;
}

/** How one kind of number is typed and shown. `min`, `max` and `step` are in the shown unit. */
export interface Measure {
  min: number;
  max: number;
  step: 1 | 0.5 | 0.1;
  /** Stored units per shown unit. */
  factor: number;
  /** Decimals kept in storage: enough for every typed value to come back as typed. */
  storedDecimals: number;
}

export const MEASURES = {
  'mg/dL': { min: 20, max: 600, step: 1, factor: 1, storedDecimals: 0 },
  'mmol/L': { min: 1.1, max: 33.3, step: 0.1, factor: 18, storedDecimals: 0 },
  kg: { min: 20, max: 300, step: 0.1, factor: 1, storedDecimals: 1 },
  lb: { min: 44.1, max: 661.3, step: 0.1, factor: 0.45359237, storedDecimals: 3 },
  wholeUnits: { min: 0, max: 100, step: 1, factor: 1, storedDecimals: 0 },
  halfUnits: { min: 0, max: 100, step: 0.5, factor: 1, storedDecimals: 1 },
  medication: { min: 0, max: 99, step: 0.5, factor: 1, storedDecimals: 1 },
} as const satisfies Record<string, Measure>;

export type MeasuredType = 'glucose' | 'extra_glucose' | 'insulin' | 'medication' | 'weight';

/** The measure for showing a stored value. Stored half units show whatever the pen setting is. */
export function measureOf(type: MeasuredType, units: Units): Measure {
  if (type === 'insulin') return MEASURES.halfUnits;
  if (type === 'medication') return MEASURES.medication;
  return MEASURES[type === 'weight' ? units.weightUnit : units.glucoseUnit];
}

/** The measure for typing a new value. */
export function entryMeasureOf(type: MeasuredType, settings: Units & { halfUnitPen: boolean }): Measure {
  return type === 'insulin' && !settings.halfUnitPen ? MEASURES.wholeUnits : measureOf(type, settings);
}

/** Rounds halves away from zero, so that a rise and a fall of the same size look alike. */
export function roundTo(value: number, decimals: number): number {
  const scale = 10 ** decimals;
  return (Math.sign(value) * Math.round(Math.abs(value) * scale + 1e-9)) / scale + 0;
}

export const decimalsOf = (measure: Measure): number => (measure.step === 1 ? 0 : 1);

export const toStored = (shown: number, measure: Measure): number =>
  roundTo(shown * measure.factor, measure.storedDecimals);

export const toShown = (stored: number, measure: Measure): number =>
  roundTo(stored / measure.factor, decimalsOf(measure));

/** Text with a decimal point. Doses get no trailing zero, because "4.0" is misread as 40. */
export const shownText = (shown: number, measure: Measure): string =>
  measure.step === 0.1 ? shown.toFixed(1) : String(shown);

export const storedText = (stored: number, measure: Measure): string =>
  shownText(toShown(stored, measure), measure);

/** Whether a shown value is in range and on one of the measure's steps. */
export function fitsMeasure(shown: number, measure: Measure): boolean {
  const steps = shown / measure.step;
  return shown >= measure.min && shown <= measure.max && Math.abs(steps - Math.round(steps)) < 1e-9;
}

const MMOL_REGIONS = new Set(
  'AU BA BG BY CA CH CN CZ DK EE FI GB HK HR HU IE IS KZ LT LV MO MT MY NL NO NZ RS RU SE SG SI SK UA VN ZA'.split(
    ' ',
  ),
);

export const regionUsesMmol = (region: string | null): boolean => MMOL_REGIONS.has(region ?? '');
