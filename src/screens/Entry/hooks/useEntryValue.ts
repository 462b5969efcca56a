import { useState } from 'react';
import { useSettings } from '../../../context/profile';
import { useWording } from '../../../context/wording';
import type { MeasuredType } from '../../../domain/measures';
import { amountField } from '../../../i18n/amountField';

/** The number field, and the keypad's effect on it. */
export function useEntryValue(type: MeasuredType, stored: number | null) {
  const [typed, setTyped] = useState<string | null>(null);
  const field = amountField(type, typed, stored, useSettings(), useWording());
  return {
    ...field,
    setText: setTyped,
    /** The first key starts a new number: added to a stored 4, a 6 would make a dose of 46. */
    press: (key: string) => setTyped((current) => (current ?? '') + key),
    erase: () => setTyped((current) => (current ?? field.text).slice(0, -1)),
  };
}

export type EntryValue = ReturnType<typeof useEntryValue>;
