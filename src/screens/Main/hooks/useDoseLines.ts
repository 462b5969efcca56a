import { useState } from 'react';
import { useSettings } from '../../../context/profile';
import { useWording } from '../../../context/wording';
import { toggled } from '../../../domain/collections';
import { placeOf, type ReadingDraft } from '../../../domain/records';
import type { UsualDose } from '../../../domain/usualDoses';
import { amountField } from '../../../i18n/amountField';

/** A slot's usual doses as the user has ticked and changed them, and the records that they make. */
export function useDoseLines(offered: UsualDose[]) {
  const settings = useSettings();
  const wording = useWording();
  const [flipped, setFlipped] = useState<string[]>([]);
  const [typed, setTyped] = useState<Record<string, string>>({});

  const lines = offered.map(({ amount, elsewhere, ...place }) => {
    const key = placeOf(place);
    const field =
      amount === null
        ? undefined
        : amountField(place.type, typed[key] ?? null, amount === 'ask' ? null : amount, settings, wording);
    const value = !field ? null : field.number.status === 'valid' ? field.number.stored : undefined;
    const draft: ReadingDraft | undefined =
      value === undefined ? undefined : { ...place, value, checked: value === null };
    return {
      key,
      place,
      field,
      draft,
      elsewhere,
      isTicked: !elsewhere !== flipped.includes(key),
      toggle: () => setFlipped(toggled(flipped, key)),
      type: (text: string) => setTyped({ ...typed, [key]: text }),
    };
  });

  const ticked = lines.filter((line) => line.isTicked);
  const drafts = ticked.flatMap((line) => line.draft ?? []);
  return { lines, drafts, canLog: drafts.length > 0 && drafts.length === ticked.length };
}

export type DoseLine = ReturnType<typeof useDoseLines>['lines'][number];
