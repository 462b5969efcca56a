import { dayOf, shiftDay, timeOf, type ClockTime, type Day } from './days';

export const MEALS = ['breakfast', 'lunch', 'dinner'] as const;
export const DOSE_SLOTS = [...MEALS, 'bedtime'] as const;
export const GLUCOSE_SLOTS = [
  'before_breakfast',
  'after_breakfast',
  'before_lunch',
  'after_lunch',
  'before_dinner',
  'after_dinner',
  'bedtime',
] as const;

export type Meal = (typeof MEALS)[number];
export type DoseSlot = (typeof DOSE_SLOTS)[number];
export type GlucoseSlot = (typeof GLUCOSE_SLOTS)[number];
export type Slot = GlucoseSlot | DoseSlot | 'none';

/** The seven slots as they are laid out: a pair for each meal, then bedtime. */
export const GLUCOSE_SLOTS_BY_MEAL = DOSE_SLOTS.map((meal) => ({
  meal,
  slots: GLUCOSE_SLOTS.filter((slot) => slot.endsWith(meal)),
}));

/** When each slot begins, in the order of the day. `none` is the night, and whatever has no slot. */
const STARTS: Record<Slot, ClockTime> = {
  none: '00:00',
  before_breakfast: '04:00',
  breakfast: '04:00',
  after_breakfast: '08:00',
  before_lunch: '11:00',
  lunch: '11:00',
  after_lunch: '13:00',
  before_dinner: '16:00',
  dinner: '16:00',
  after_dinner: '19:00',
  bedtime: '21:30',
};

const RANKS = new Map(Object.keys(STARTS).map((slot, rank) => [slot, rank]));

export const slotRank = (slot: Slot): number => RANKS.get(slot) ?? 0;

export const startOf = (slot: Slot): ClockTime => STARTS[slot];

const lastBegun = <S extends Slot>(slots: readonly S[], time: ClockTime) =>
  slots.findLast((slot) => STARTS[slot] <= time);

export const glucoseSlotAt = (time: ClockTime): GlucoseSlot | 'none' =>
  lastBegun(GLUCOSE_SLOTS, time) ?? 'none';

export const doseSlotAt = (time: ClockTime): DoseSlot => lastBegun(DOSE_SLOTS, time) ?? 'bedtime';

export const isNight = (time: ClockTime): boolean => glucoseSlotAt(time) === 'none';

export const isAfterMeal = (slot: Slot): boolean => slot.startsWith('after_');

/** The day that a slot belongs to at a given moment: in the small hours, bedtime means last night. */
export const dayOfSlot = (slot: Slot, day: Day, time: ClockTime): Day =>
  slot === 'bedtime' && isNight(time) ? shiftDay(day, -1) : day;

/** The day whose doses are being taken: it ends at 04:00, not at midnight. */
export const doseDayAt = (now: Date): Day => dayOfSlot('bedtime', dayOf(now), timeOf(now));

/** The slot that an extra check follows: the one that it retests, or else that of its time. */
export const followedSlot = (time: ClockTime, retested?: Slot): GlucoseSlot | 'none' =>
  GLUCOSE_SLOTS.find((slot) => slot === retested) ?? glucoseSlotAt(time);
