import { useCalendars, useLocales } from 'expo-localization';
import { useMemo, type PropsWithChildren } from 'react';
import { createWording, type Wording } from '../i18n/wording';
import { requiredContext } from './required';

const [WordingContext, useWording] = requiredContext<Wording>('Wording');
export { useWording };

/** Follows the phone's locale while the app runs, since Android does not restart on a change. */
export function WordingProvider({ children }: PropsWithChildren) {
  const [{ regionCode: region, decimalSeparator }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const decimalMark = decimalSeparator === ',' ? ',' : '.';
  const uses24Hours = uses24hourClock ?? region !== 'US';

  const wording = useMemo(
    () => createWording({ region, decimalMark, uses24Hours }),
    [region, decimalMark, uses24Hours],
  );
  return <WordingContext value={wording}>{children}</WordingContext>;
}
