import { useState } from 'react';
import { useSettings } from '../../../context/profile';
import { useWording } from '../../../context/wording';
import { entryMeasureOf, type MeasuredType } from '../../../domain/measures';
import { readTypedNumber, type TypedNumber } from '../../../domain/typedNumber';
import { describeAmount } from '../../../i18n/describe';

/** The number field. Until it is touched it holds the stored value itself, not its rounded text. */
export function useEntryValue(type: MeasuredType, stored: number | null) {
  const settings = useSettings();
  const wording = useWording();
  const [typed, setTyped] = useState<string | null>(null);

  const measure = entryMeasureOf(type, settings);
  const isUntouched = typed === null && stored !== null;
  const text = isUntouched ? describeAmount(type, stored, settings, wording).figure : (typed ?? '');
  const number: TypedNumber = isUntouched ? { status: 'valid', stored } : readTypedNumber(text, measure);

  return {
    type,
    measure,
    text,
    number,
    setText: setTyped,
    /** The first key starts a new number: added to a stored 4, a 6 would make a dose of 46. */
    press: (key: string) => setTyped((current) => (current ?? '') + key),
    erase: () => setTyped((current) => (current ?? text).slice(0, -1)),
  };
}

export type EntryValue = ReturnType<typeof useEntryValue>;
