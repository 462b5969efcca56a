import { useDeleteRecord } from '../../../components/flows/useDeleteRecord';
import { useLeave } from '../../../components/flows/useLeave';
import { useAction } from '../../../context/action';
import { dataTypeOf, type Measurement, type MeasurementDraft } from '../../../domain/records';
import type { EntryParams } from '../entryParams';
import { useEntryDose } from './useEntryDose';
import { useEntryMoment } from './useEntryMoment';
import { useEntryValue } from './useEntryValue';
import { useSaveDraft } from './useSaveDraft';

const matches = (draft: MeasurementDraft | undefined, saved: Measurement) =>
  draft !== undefined &&
  Object.entries(draft).every(([name, value]) => saved[name as keyof Measurement] === value);

/** The Entry form: its fields, the record that they make, and saving it. */
export function useEntry(params: EntryParams, editing: Measurement | undefined) {
  const type = dataTypeOf(params);
  const moment = useEntryMoment(type, params, editing);
  const dose = useEntryDose(type, editing?.type === 'extra_glucose' ? undefined : editing);
  const value = useEntryValue(type, editing?.value ?? null);
  const { run } = useAction();
  const saveDraft = useSaveDraft(editing);
  const deleteRecord = useDeleteRecord();

  const { date, slot, extraCheck } = moment;
  const { medicationId } = dose;
  const place = extraCheck || medicationId === undefined ? undefined : { type, date, slot, medicationId };

  function buildDraft(): MeasurementDraft | undefined {
    if (dose.mode === 'check')
      return place && dose.isChecked ? { ...place, value: null, checked: true } : undefined;
    if (value.number.status !== 'valid') return undefined;
    if (extraCheck) return { type: 'extra_glucose', date, ...extraCheck, value: value.number.stored };
    return place && { ...place, value: value.number.stored, checked: false };
  }

  const draft = buildDraft();
  const isDeletion = editing !== undefined && dose.mode === 'check' && !dose.isChecked;
  const { leave, hasLeft } = useLeave(editing ? !matches(draft, editing) : value.text !== '');

  const saveThen = (next: () => void) => () =>
    run(async () => {
      if (hasLeft()) return;
      if (await (isDeletion ? deleteRecord(editing) : draft && saveDraft(draft))) next();
    });

  function startNext() {
    moment.advance();
    value.setText('');
    // Left ticked, a double tap would log the next slot's dose as well.
    dose.setChecked(false);
  }

  return {
    type,
    place,
    moment,
    dose,
    value,
    isDeletion,
    canSave: draft !== undefined || isDeletion,
    save: saveThen(leave),
    saveAndNext: saveThen(startNext),
    cancel: leave,
    remove: () => run(async () => editing && (await deleteRecord(editing)) && leave()),
  };
}
