import { useState } from 'react';
import { useProfile } from '../../../context/profile';
import type { DoseMode } from '../../../domain/medications';
import type { Reading, ReadingType } from '../../../domain/records';

/** Which insulin or medication a record is of, and whether it is a check or a number. */
export function useEntryDose(type: ReadingType, editing: Reading | undefined) {
  const { medications } = useProfile();
  const [chosenId, choose] = useState(editing?.medicationId);
  const [chosenMode, setMode] = useState<DoseMode | undefined>(
    editing && (editing.checked ? 'check' : 'number'),
  );
  const [isChecked, setChecked] = useState(true);

  // A deleted name is offered only to the record that has it.
  const names = medications.filter(
    ({ id, kind, active }) => kind === type && (active || id === editing?.medicationId),
  );
  const mayBeUnnamed = type !== 'medication' && (names.length === 0 || editing?.medicationId === null);
  const options = [...(mayBeUnnamed ? [null] : []), ...names.map(({ id }) => id)];
  // Among several, none is picked for the user: a wrong name is worse than one more tap.
  const medicationId = chosenId === undefined && options.length === 1 ? options[0] : chosenId;
  const usualMode = names.find(({ id }) => id === medicationId)?.lastMode ?? 'check';
  const mode = type === 'medication' ? (chosenMode ?? usualMode) : 'number';

  return { options, medicationId, choose, mode, setMode, isChecked, setChecked };
}

export type EntryDose = ReturnType<typeof useEntryDose>;
