import { useCalendars, useLocales } from 'expo-localization';
import { useMemo, type PropsWithChildren } from 'react';
import type { Language } from '../domain/settings';
import { createWording, type Wording } from '../i18n/wording';
import { useProfile } from './profile';
import { requiredContext } from './required';

const [WordingContext, useWording] = requiredContext<Wording>('Wording');
export { useWording };

/** Follows the phone's locale while the app runs, since Android does not restart on a change. */
export function WordingProvider({ children }: PropsWithChildren) {
  const locales = useLocales();
  const [{ regionCode: region, decimalSeparator }] = locales;
  const chosen = useProfile(({ settings }) => settings.language);
  const language =
    [chosen, ...locales.map(({ languageCode }) => languageCode)].find(
      (code): code is Language => code === 'en' || code === 'ja',
    ) ?? 'en';
  const [{ uses24hourClock }] = useCalendars();
  const decimalMark = decimalSeparator === ',' ? ',' : '.';
  const uses24Hours = uses24hourClock ?? region !== 'US';

  const wording = useMemo(
    () => createWording({ language, region, decimalMark, uses24Hours }),
    [language, region, decimalMark, uses24Hours],
  );
  return <WordingContext value={wording}>{children}</WordingContext>;
}
