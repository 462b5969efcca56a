import { isClockTime, timeFromParts, type ClockTime } from '../days';
import { simplified } from './cells';

export interface FileTime {
  time: ClockTime;
  /** They only put rows in order, and tell two rows apart. */
  seconds: number;
}

const TIME =
  /^(午前|午後)? ?(\d\d?)(?:[:.h時] ?(\d\d|\d(?=分))(?:[:.分](\d\d)秒?(?:[.,]\d+)?|分)?|(時))? ?(?:([ap])\.? ?m\.?|uhr)?$/;
/** A spreadsheet's share of a day, where 0.25 is 06:00, would be misread as hours and minutes. */
const SHARE_OF_DAY = /^0\.\d+$/;

export function readTime(cell: string): FileTime | undefined {
  const text = simplified(cell).replace(/^(\d\d?)(\d\d)$/, '$1:$2');
  const [, kanji, hour, minute, seconds = 0, hourSign, letter] = TIME.exec(text) ?? [];
  const half = kanji ?? letter;
  if (hour === undefined || !(minute ?? hourSign ?? half) || SHARE_OF_DAY.test(text)) return undefined;
  const isAfternoon = half === 'p' || half === '午後';
  if (half && !isAfternoon && +hour > 12) return undefined;
  const time = timeFromParts(
    half && +hour <= 12 ? (+hour % 12) + (isAfternoon ? 12 : 0) : +hour,
    Number(minute ?? 0),
  );
  return isClockTime(time) ? { time, seconds: +seconds } : undefined;
}
