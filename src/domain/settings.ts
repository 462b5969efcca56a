import * as z from 'zod/mini';
import { DEFAULT_THRESHOLDS, thresholdsOutOfOrder } from './grades';
import { fitsMeasure, GLUCOSE_UNITS, MEASURES, WEIGHT_UNITS } from './measures';
import { NAME_LIMIT, type Medication } from './medications';
import { DATA_TYPES } from './records';
import { countCharacters } from './text';

export const GRAPH_RANGES = ['1w', '1m', '3m', '6m', '1y'] as const;
export type GraphRange = (typeof GRAPH_RANGES)[number];
export const RANGE_DAYS: Record<GraphRange, number> = { '1w': 7, '1m': 30, '3m': 90, '6m': 180, '1y': 365 };

export type Language = 'en' | 'ja';
export const LANGUAGE_CHOICES = ['system', 'en', 'ja'] as const;
export const THEME_CHOICES = ['system', 'light', 'dark'] as const;
/** In percent, on top of the system's text size. */
export const TEXT_SIZES = [100, 125, 150, 200] as const;

const threshold = z.number().check(z.refine((mgdl) => fitsMeasure(mgdl, MEASURES['mg/dL'])));

export const settingsSchema = z
  .object({
    glucoseUnit: z.enum(GLUCOSE_UNITS),
    weightUnit: z.enum(WEIGHT_UNITS),
    lowLimit: threshold,
    fastingExcellentMax: threshold,
    fastingGoodMax: threshold,
    fastingFairMax: threshold,
    postExcellentMax: threshold,
    postGoodMax: threshold,
    postFairMax: threshold,
    graphRange: z.enum(GRAPH_RANGES),
    graphTypes: z.array(z.enum(DATA_TYPES)),
    listTypes: z.array(z.enum(DATA_TYPES)),
    halfUnitPen: z.boolean(),
    theme: z.enum(THEME_CHOICES),
    language: z.enum(LANGUAGE_CHOICES),
    textSize: z.literal(TEXT_SIZES),
    /** Printed on the PDF. It may be empty. */
    personName: z.string().check(z.refine((name) => countCharacters(name) <= NAME_LIMIT)),
    largePrint: z.boolean(),
    summaryPage: z.boolean(),
  })
  .check(z.refine((settings) => thresholdsOutOfOrder(settings).length === 0));

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  glucoseUnit: 'mg/dL',
  weightUnit: 'kg',
  ...DEFAULT_THRESHOLDS,
  graphRange: '1m',
  graphTypes: [...DATA_TYPES],
  listTypes: [...DATA_TYPES],
  halfUnitPen: false,
  theme: 'system',
  language: 'system',
  textSize: 100,
  personName: '',
  largePrint: false,
  summaryPage: true,
};

/** All that a logbook holds besides its records. It is small, and every screen needs it. */
export interface Profile {
  settings: Settings;
  medications: Medication[];
}
