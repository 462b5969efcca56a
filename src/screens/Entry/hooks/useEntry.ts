import { useDeleteRecord } from '../../../components/flows/useDeleteRecord';
import { useLeave } from '../../../components/flows/useLeave';
import { useAction } from '../../../context/action';
import { placeOf, type Reading, type ReadingDraft } from '../../../domain/records';
import type { EntryParams } from '../entryParams';
import { useEntryDose } from './useEntryDose';
import { useEntryMoment } from './useEntryMoment';
import { useEntryValue } from './useEntryValue';
import { useSaveDraft } from './useSaveDraft';

/** The Entry form: its fields, the record that they make, and saving it. */
export function useEntry({ type }: EntryParams, editing: Reading | undefined) {
  const moment = useEntryMoment(type, editing);
  const dose = useEntryDose(type, editing);
  const value = useEntryValue(type, editing?.value ?? null);
  const { run } = useAction();
  const saveDraft = useSaveDraft(editing);
  const deleteRecord = useDeleteRecord();

  function buildDraft(): ReadingDraft | undefined {
    if (dose.medicationId === undefined) return undefined;
    const place = { type, date: moment.date, slot: moment.slot, medicationId: dose.medicationId };
    if (dose.mode === 'check') return dose.isChecked ? { ...place, value: null, checked: true } : undefined;
    return value.number.status === 'valid'
      ? { ...place, value: value.number.stored, checked: false }
      : undefined;
  }

  const draft = buildDraft();
  const isDeletion = editing !== undefined && dose.mode === 'check' && !dose.isChecked;
  const isUnchanged = editing
    ? draft?.value === editing.value && placeOf(draft) === placeOf(editing)
    : value.text === '';
  const { leave, hasLeft } = useLeave(!isUnchanged);

  const save = () =>
    run(async () => {
      if (hasLeft()) return;
      if (await (isDeletion ? deleteRecord(editing) : draft && saveDraft(draft))) leave();
    });

  return { moment, dose, value, isDeletion, canSave: draft !== undefined || isDeletion, save, cancel: leave };
}
