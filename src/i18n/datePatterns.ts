import type { Language } from '../domain/settings';

const MONTH_FIRST = {
  weekday: 'EEE',
  inMonth: 'EEE d',
  month: 'MMMM yyyy',
  short: 'MMM d',
  shortWithYear: 'MMM d, yyyy',
  long: 'EEEE, MMMM d',
  full: 'EEE, MMM d, yyyy',
};

export type DateStyle = keyof typeof MONTH_FIRST;
type Patterns = Record<DateStyle, string>;

const DAY_FIRST: Patterns = {
  ...MONTH_FIRST,
  short: 'd MMM',
  shortWithYear: 'd MMM yyyy',
  long: 'EEEE d MMMM',
  full: 'EEE d MMM yyyy',
};

const JAPANESE: Patterns = {
  weekday: 'E',
  inMonth: 'd(E)',
  month: 'yyyy年M月',
  short: 'M月d日',
  shortWithYear: 'yyyy年M月d日',
  long: 'M月d日 EEEE',
  full: 'yyyy年M月d日(E)',
};

export const TWELVE_HOURS: Record<Language, string> = { en: 'h:mm a', ja: 'aK:mm' };

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH', 'PR', 'JP', 'CN', 'KR', 'TW'];

/** date-fns patterns. The month is always a word, so that no date can be read two ways. */
export function datePatterns(language: Language, region: string | null): Patterns {
  if (language === 'ja') return JAPANESE;
  return MONTH_FIRST_REGIONS.includes(region ?? 'US') ? MONTH_FIRST : DAY_FIRST;
}
