// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { format } from 'date-fns/format';
import { ja as japaneseDates } from 'date-fns/locale/ja';
import { createInstance, type TFunction } from 'i18next';
import { instantOf, shiftDay, timeOnPlainDay, type ClockTime, type Day, type Period } from '../domain/days';
import type { Language } from '../domain/settings';
import { datePatterns, TWELVE_HOURS, type DateStyle } from './datePatterns';
import { en } from './en';
import { ja } from './ja';

export interface Locale {
  language: Language;
  region: string | null;
  decimalMark: '.' | ',';
  uses24Hours: boolean;
}

/** Messages, numbers and dates as one reader expects them. */
export interface Wording extends Locale {
  t: TFunction;
  /** Gives a number written with a point the region's decimal mark. */
  number(text: string | number): string;
  day(day: Day, style: DateStyle): string;
  /** "Today" or "Yesterday", where one of them applies. */
  nearDay(day: Day, today: Day): string | undefined;
  period(period: Period): string;
  time(time: ClockTime): string;
  list(parts: readonly (string | false | null | undefined)[]): string;
}

const i18n = createInstance();
void i18n.init({
  resources: { en: { translation: en }, ja: { translation: ja } },
  lng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // React and the report each escape for their own output.
  interpolation: { escapeValue: false },
});

export function createWording(locale: Locale): Wording {
  const { language } = locale;
  const t = i18n.getFixedT(language);
  const patterns = datePatterns(language, locale.region);
  const names = { locale: language === 'ja' ? japaneseDates : undefined };
  const day: Wording['day'] = (value, style) => format(instantOf(value), patterns[style], names);
  const isYearFirst = patterns.shortWithYear.startsWith('y');
  const separator = t('common.separator');
  return {
    ...locale,
    t,
    day,
    number: (text) => String(text).replace('.', locale.decimalMark),
    nearDay(value, today) {
      if (value === today) return t('common.today');
      return value === shiftDay(today, -1) ? t('common.yesterday') : undefined;
    },
    period({ from, to }) {
      if (from === to) return day(to, 'shortWithYear');
      const sameYear = from.slice(0, 4) === to.slice(0, 4);
      return t('common.period', {
        from: day(from, sameYear && !isYearFirst ? 'short' : 'shortWithYear'),
        to: day(to, sameYear && isYearFirst ? 'short' : 'shortWithYear'),
      });
    },
    time: (time) =>
      format(timeOnPlainDay(time), locale.uses24Hours ? 'HH:mm' : TWELVE_HOURS[language], names),
    list: (parts) => parts.filter(Boolean).join(separator),
  };
}
