import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { endOfMonth } from 'date-fns/endOfMonth';

/** A local calendar date, `YYYY-MM-DD`. Days compare and sort as plain strings. */
export type Day = string;
/** A local wall-clock time, `HH:MM`. Times compare and sort as plain strings. */
export type ClockTime = string;

/** A run of days that includes both ends. */
export interface Period {
  from: Day;
  to: Day;
}

export const ALL_TIME: Period = { from: '1900-01-01', to: '2999-12-31' };

const pad = (value: number, width = 2) => String(value).padStart(width, '0');

export const dayFromParts = (year: number, month: number, date: number): Day =>
  `${pad(year, 4)}-${pad(month)}-${pad(date)}`;

export const timeFromParts = (hour: number, minute: number): ClockTime => `${pad(hour)}:${pad(minute)}`;

export const dayOf = (instant: Date): Day =>
  dayFromParts(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());

export const timeOf = (instant: Date): ClockTime => timeFromParts(instant.getHours(), instant.getMinutes());

/** The instant of a local day and time. The default, noon, is clear of every clock change. */
export function instantOf(day: Day, time: ClockTime = '12:00'): Date {
  return new Date(+day.slice(0, 4), +day.slice(5, 7) - 1, +day.slice(8), +time.slice(0, 2), +time.slice(3));
}

/** A time as an instant, on a day that has no clock change anywhere. */
export const timeOnPlainDay = (time: ClockTime): Date => instantOf('2025-01-15', time);

/** Whether the text names a real date. The answer does not depend on the time zone. */
export function isDay(text: string): boolean {
  if (!/^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/.test(text)) return false;
  if (!includesDay(ALL_TIME, text)) return false;
  const date = +text.slice(8);
  return date <= 28 || date <= new Date(Date.UTC(+text.slice(0, 4), +text.slice(5, 7), 0)).getUTCDate();
}

export const isClockTime = (text: string): boolean => /^([01]\d|2[0-3]):[0-5]\d$/.test(text);

export const shiftDay = (day: Day, days: number): Day => dayOf(addDays(instantOf(day), days));

export const daysBetween = (from: Day, to: Day): number =>
  differenceInCalendarDays(instantOf(to), instantOf(from));

export const periodEnding = (to: Day, days: number): Period => ({ from: shiftDay(to, 1 - days), to });

/** The calendar month that holds the day, or one `offset` months from it. */
export function monthOf(day: Day, offset = 0): Period {
  const to = dayOf(endOfMonth(addMonths(instantOf(day), offset)));
  return { from: `${to.slice(0, 8)}01`, to };
}

/** `YYYYMMDD`, for file names. */
export const compactDay = (day: Day): string => day.replaceAll('-', '');

export const singleDay = (day: Day): Period => ({ from: day, to: day });

export const lengthOf = (period: Period): number => daysBetween(period.from, period.to) + 1;

export const includesDay = (period: Period, day: Day): boolean => period.from <= day && day <= period.to;

export const daysOf = (period: Period): Day[] =>
  Array.from({ length: lengthOf(period) }, (_, index) => shiftDay(period.from, index));

/** Of days in ascending order, the one closest to the target. */
export function nearestDay(days: readonly Day[], target: Day): Day | undefined {
  const before = days.findLast((day) => day <= target);
  const after = days.find((day) => day > target);
  if (before === undefined || after === undefined) return before ?? after;
  return daysBetween(before, target) <= daysBetween(target, after) ? before : after;
}
