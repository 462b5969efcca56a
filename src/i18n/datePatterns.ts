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

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH', 'PR', 'JP', 'CN', 'KR', 'TW'];

/** date-fns patterns. The month is always a word, so that no date can be read two ways. */
export function datePatterns(region: string | null): Patterns {
  return MONTH_FIRST_REGIONS.includes(region ?? 'US') ? MONTH_FIRST : DAY_FIRST;
}
