import { dayFromParts, dayOf, isDay, shiftDay, timeOf, type Day } from '../days';
import { simplified } from './cells';
import { readTime, type FileTime } from './times';

export const DATE_ORDERS = ['dmy', 'mdy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day that a cell names under each order in which it is a real date, and its time if it has one. */
export interface FileDate extends Partial<Record<DateOrder, Day>> {
  clock?: FileTime;
  isUtc?: boolean;
}

/** How each month's name begins in English, German, French, Spanish, Italian, Portuguese and Dutch. */
const MONTHS =
  'jan|jän|ene|gen f[eé][bv] mar|mär|mrz|maa|mrt a[pvb]r ma[yig]|mei jun|juin|giu jul|juil|lug aug|ao[uû]|ago se[pt] o[ckut]t nov d[eéi][cz]'
    .split(' ')
    .map((starts) => new RegExp(`^(${starts})`));
const WEEKDAY =
  /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b|^(mo|di|mi|do|fr|sa|so)\b|\([^)]*\)|[日月火水木金土]曜日?/g;
const TIME_AT_END =
  /(?:[ ,]+|(\d)t|(日))((?:午[前後] ?)?\d\d?(?:[:時h]\d[\d:.,分秒]*|\.\d\d(?![.\d])|時|(?= ?[ap]m))(?: ?[ap]\.? ?m\.?| uhr)?) ?(z|utc|gmt)?([+-]\d\d:?\d\d)?$/;
const SPREADSHEET_EPOCH = { serial: 36526, day: '2000-01-01' };
const YEAR_BEFORE_REIWA = 2018;

function dayFrom(year: string, month: string | number, date: string): Day | undefined {
  if (!/^(\d\d){1,2}$/.test(year) || date.length > 2) return undefined;
  const century = year.length === 4 ? 0 : +year < 70 ? 2000 : 1900;
  const day = dayFromParts(century + +year, +month, +date);
  return isDay(day) ? day : undefined;
}

const inAnyOrder = (day: Day | undefined): FileDate => ({ dmy: day, mdy: day, ymd: day });

function readDay(text: string): FileDate {
  if (/^[34]\d{4}$/.test(text))
    return inAnyOrder(shiftDay(SPREADSHEET_EPOCH.day, +text - SPREADSHEET_EPOCH.serial));
  const parts =
    text
      .replace(/^(?:令和|r)(\d\d?)/, (_, year: string) => String(YEAR_BEFORE_REIWA + +year))
      .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1-$2-$3')
      .replace(/(\d)(?:st|nd|rd|th)\b|\b(?:de|of|at)\b/g, '$1')
      .match(/\d+|[^\d ,./年月日–-]+/g) ?? [];
  if (parts.length !== 3) return {};
  const [a = '', b = '', c = ''] = parts;
  const monthIn = (word: string) => MONTHS.findIndex((pattern) => pattern.test(word)) + 1;
  if (monthIn(a)) return inAnyOrder(dayFrom(c, monthIn(a), b));
  if (a.length === 4 || text.includes('年')) return inAnyOrder(dayFrom(a, monthIn(b) || b, c));
  if (monthIn(b)) return inAnyOrder(dayFrom(c, monthIn(b), a));
  return { dmy: dayFrom(c, b, a), mdy: dayFrom(c, a, b), ymd: dayFrom(a, b, c) };
}

export function readDate(cell: string): FileDate | undefined {
  const text = simplified(cell).replace(WEEKDAY, ' ').trim();
  const [ending = '', digit = '', kanji = '', timeText, zone, offset] = TIME_AT_END.exec(text) ?? [];
  const date = readDay(text.slice(0, text.length - ending.length) + digit + kanji);
  const clock = timeText === undefined ? undefined : readTime(timeText);
  if (!DATE_ORDERS.some((order) => date[order]) || (timeText !== undefined && !clock)) return undefined;
  return { ...date, clock, isUtc: zone !== undefined && offset === undefined };
}

/** A time with an offset is the writer's own clock. One in UTC is turned into this phone's. */
export function localMoment(
  date: FileDate | undefined,
  order: DateOrder,
): { day: Day; clock?: FileTime } | undefined {
  const [day, clock] = [date?.[order], date?.clock];
  if (day === undefined) return undefined;
  if (!clock || !date?.isUtc) return { day, clock };
  const instant = new Date(`${day}T${clock.time}:00Z`);
  return { day: dayOf(instant), clock: { ...clock, time: timeOf(instant) } };
}

/** The orders that a file's dates leave open. If there is only one, the file has settled it. */
export function possibleOrders(dates: readonly FileDate[], today: Day): DateOrder[] {
  const isOnly = (order: DateOrder, other: DateOrder) => dates.some((date) => date[order] && !date[other]);
  const [dayFirst, monthFirst] = [isOnly('dmy', 'mdy'), isOnly('mdy', 'dmy')];
  const isOpen = dayFirst === monthFirst && dates.some((date) => date.dmy !== date.mdy);
  const likeliest = monthFirst ? 'mdy' : 'dmy';
  const orders: DateOrder[] = isOpen ? ['dmy', 'mdy'] : [likeliest];

  // 26/03/14 may put the year first. That is taken seriously where it gives fewer years, or later ones.
  const numeric = dates.filter(({ dmy, mdy, ymd }) => dmy !== ymd || mdy !== ymd);
  const yearsIn = (order: DateOrder) =>
    [...new Set(numeric.flatMap((date) => date[order]?.slice(0, 4) ?? []))].sort();
  const [first, last] = [yearsIn('ymd'), yearsIn(likeliest)];
  const isPlausible = numeric.filter(({ ymd }) => ymd && ymd <= today).length * 2 > numeric.length;
  const isTighter =
    first.length < last.length || (first.length === last.length && first.join() > last.join());
  return isPlausible && isTighter ? [...orders, 'ymd'] : orders;
}
