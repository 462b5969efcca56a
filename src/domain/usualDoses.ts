// What a person usually takes, as their own recent records show it. It describes; it never recommends.
import { groupBy } from './collections';
import { shiftDay, type Day, type Period } from './days';
import { activeOfKind, type DoseType, type Medication } from './medications';
import { compareRecords, isDose, placeOf, type Dose, type LogRecord, type ReadingKey } from './records';
import { DOSE_SLOTS, type DoseSlot } from './slots';

const DAYS_LOOKED_BACK = 21;
const DAYS_COMPARED = 7;
/** After this many days, a changed amount is the usual one and a dose left out has been stopped. */
const DAYS_TO_SETTLE = 3;

export interface UsualDose extends ReadingKey {
  type: DoseType;
  /** Null is a check mark. An amount that is not steady has to be asked for. */
  amount: number | null | 'ask';
  /** The same drug, logged that day in a slot where it is not usual. It may be this very dose. */
  elsewhere?: Dose;
}

export interface SlotDoses {
  slot: DoseSlot;
  logged: Dose[];
  /** The usual doses that are not logged yet. */
  offered: UsualDose[];
}

/** The records that `dosesOn` needs. */
export const learningPeriod = (day: Day): Period => ({ from: shiftDay(day, -DAYS_LOOKED_BACK), to: day });

/** Steady means the same lately, and before that either one other amount or a single exception. */
function steadyAmount(amounts: (number | null)[]): UsualDose['amount'] {
  const last = amounts.at(-1) ?? null;
  if (last === null) return null;
  const isSettled = amounts.length > 1 && amounts.slice(-DAYS_TO_SETTLE).every((amount) => amount === last);
  const changes = amounts.filter((amount, index) => index > 0 && amount !== amounts[index - 1]).length;
  const exceptions = amounts.filter((amount) => amount !== last).length;
  return isSettled && (changes <= 1 || exceptions <= 1) ? last : 'ask';
}

/** `days` are the recent days with any dose, so that days away from the logbook count for nothing. */
function isUsual(history: Dose[], days: Day[]): boolean {
  const taken = days.map((day) => history.some((dose) => dose.date === day));
  const isNewHabit = taken.slice(-2).every(Boolean);
  return isNewHabit || (history.length * 2 >= days.length && taken.slice(-DAYS_TO_SETTLE).some(Boolean));
}

function isStillListed({ type, medicationId }: Dose, medications: readonly Medication[]): boolean {
  const names = activeOfKind(medications, type);
  return medicationId === null ? names.length === 0 : names.some(({ id }) => id === medicationId);
}

/** Each slot of a day, from records that come oldest first. */
export function dosesOn(
  day: Day,
  records: readonly LogRecord[],
  medications: readonly Medication[],
): SlotDoses[] {
  const doses = records.filter(isDose);
  const logged = doses.filter(({ date }) => date === day);
  const days = [...new Set(doses.map(({ date }) => date))].filter((date) => date < day).slice(-DAYS_COMPARED);
  const histories = groupBy(
    doses.filter((dose) => days.includes(dose.date) && isStillListed(dose, medications)),
    (dose) => placeOf({ ...dose, date: day }),
  );
  const unusual = logged.filter((dose) => !isUsual(histories.get(placeOf(dose)) ?? [], days));
  for (const dose of logged) histories.delete(placeOf(dose));

  const offered = [...histories.values()]
    .filter((history) => isUsual(history, days))
    .sort(([a], [b]) => compareRecords(a, { ...b, date: a.date }))
    .map((history): UsualDose => {
      const { type, slot, medicationId } = history[0];
      const elsewhere = unusual.findLast((dose) => dose.medicationId === medicationId);
      return {
        type,
        slot,
        medicationId,
        elsewhere,
        date: day,
        amount: steadyAmount(history.map(({ value }) => value)),
      };
    });
  return DOSE_SLOTS.map((slot) => ({
    slot,
    logged: logged.filter((dose) => dose.slot === slot),
    offered: offered.filter((dose) => dose.slot === slot),
  }));
}
