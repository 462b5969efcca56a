// Records and amounts in words, alike wherever they are shown or spoken.
import { gradeOf, thresholdText, type Grade, type ThresholdKey, type Thresholds } from '../domain/grades';
import {
  measureOf,
  shownText,
  storedText,
  type Measure,
  type MeasuredType,
  type Units,
} from '../domain/measures';
import { nameOf, type Medication } from '../domain/medications';
import { dataTypeOf, type Dose, type RecordDraft } from '../domain/records';
import type { Profile } from '../domain/settings';
import { isAfterMeal, type DoseSlot, type GlucoseSlot, type Slot } from '../domain/slots';
import type { Wording } from './wording';

const CHECK_MARK = '✓';

export const spaced = (...parts: (string | undefined)[]): string => parts.filter(Boolean).join(' ');
export const dotted = (...parts: (string | false | undefined)[]): string => parts.filter(Boolean).join(' · ');

export const slotName = (slot: Slot, { t }: Wording): string => (slot === 'none' ? '' : t(`slots.${slot}`));

/** The two levels of heading over a narrow glucose column: "Lunch", then "before". */
export const mealHeading = (meal: DoseSlot, { t }: Wording): string =>
  t(meal === 'bedtime' ? 'shortSlots.bedtime' : `slots.${meal}`);
export const sideOfMeal = (slot: GlucoseSlot, { t }: Wording): string =>
  slot === 'bedtime' ? '' : t(isAfterMeal(slot) ? 'shortSlots.after' : 'shortSlots.before');

/** The drug's name, or else the type. */
export const titleOf = (
  { type, medicationId = null }: { type: RecordDraft['type']; medicationId?: number | null },
  medications: readonly Medication[],
  { t }: Wording,
): string => nameOf(medications, medicationId) ?? t(`types.${type}`);

export function unitOf(
  type: MeasuredType,
  units: Units,
  { t }: Wording,
  count = 0,
): { short: string; spoken: string } {
  if (type === 'medication') return { short: '', spoken: '' };
  if (type === 'insulin') {
    // Never "U", which is misread as a zero.
    const word = t('units.insulin', { count });
    return { short: word, spoken: word };
  }
  const short = type === 'weight' ? units.weightUnit : units.glucoseUnit;
  return { short, spoken: t(`units.spoken.${short}`) };
}

export interface Amount {
  figure: string;
  unit: string;
  /** The figure with its unit. */
  text: string;
  spoken: string;
}

export const describeFigure = (type: MeasuredType, stored: number, units: Units, wording: Wording): string =>
  wording.number(storedText(stored, measureOf(type, units)));

export const describeThreshold = (
  key: ThresholdKey,
  settings: Thresholds & Units,
  wording: Wording,
): string => wording.number(thresholdText(key, settings[key], settings.glucoseUnit));

/** A stored value in the user's units. Null is a check mark. */
export function describeAmount(
  type: MeasuredType,
  stored: number | null,
  units: Units,
  wording: Wording,
): Amount {
  if (stored === null)
    return { figure: CHECK_MARK, unit: '', text: CHECK_MARK, spoken: wording.t('units.taken') };
  const figure = describeFigure(type, stored, units, wording);
  const unit = unitOf(type, units, wording, stored);
  return { figure, unit: unit.short, text: spaced(figure, unit.short), spoken: spaced(figure, unit.spoken) };
}

export function describeRange(measure: Measure, unit: string, { t, number }: Wording): string {
  const [from, to] = [number(shownText(measure.min, measure)), number(shownText(measure.max, measure))];
  return spaced(t('common.range', { from, to }), unit);
}

const STEP_NAMES = { 1: 'whole', 0.5: 'half', 0.1: 'tenth' } as const;

/** What to say when a typed number is refused. */
export function describeAllowed(measure: Measure, unit: string, wording: Wording): string {
  const range = describeRange(measure, unit, wording);
  return wording.t(`entry.allowed.${STEP_NAMES[measure.step]}`, {
    range,
    step: wording.number(measure.step),
  });
}

export interface RecordWords {
  title: string;
  /** The slot or clock time. Empty for a weight or a memo. */
  when: string;
  amount: Amount;
  grade: Grade | null;
}

export function describeRecord(
  record: RecordDraft,
  { settings, medications }: Profile,
  wording: Wording,
): RecordWords {
  const title = titleOf(record, medications, wording);
  if (record.type === 'memo') {
    return {
      title,
      when: '',
      amount: { figure: '', unit: '', text: record.text, spoken: record.text },
      grade: null,
    };
  }
  const { slot, value } = record;
  return {
    title,
    when: record.type === 'extra_glucose' ? wording.time(record.time) : slotName(slot, wording),
    amount: describeAmount(record.type, value, settings, wording),
    grade: dataTypeOf(record) === 'glucose' && value !== null ? gradeOf(value, slot, settings) : null,
  };
}

/** A dose's name, with its amount if it has one. */
export function describeDose(dose: Dose, profile: Profile, wording: Wording): string {
  const { title, amount } = describeRecord(dose, profile, wording);
  return spaced(title, dose.checked ? '' : amount.text);
}

/** What an import calls the insulins that the user has no name for. */
export const newInsulinNames = ({ t }: Wording) => ({
  rapid: t('import.newNames.rapid'),
  long: t('import.newNames.long'),
  insulin: '',
});
