import { useState, type ComponentType } from 'react';
import { useAction } from '../../context/action';
import { useAppearance } from '../../context/appearance';
import { present } from '../../context/overlays';
import { useServices } from '../../context/services';
import { useWording } from '../../context/wording';
import { dayOf, instantOf, isDay, timeOf, timeOnPlainDay, type ClockTime, type Day } from '../../domain/days';
import type { InlinePickerProps, PickerRequest } from '../../services/services';
import { Dialog } from '../layout/Dialog';
import { FieldMessage } from '../ui/FieldMessage';

interface PickerDialogProps {
  Picker: ComponentType<InlinePickerProps>;
  label: string;
  request: PickerRequest;
  onDone(value: Date): void;
}

/** The app's dialog around a system's inline picker. */
function PickerDialog({ Picker, label, request, onDone }: PickerDialogProps) {
  const { t } = useWording();
  const { scheme } = useAppearance();
  const [picked, setPicked] = useState<Date | null>(request.value);
  const value = picked ?? request.value;
  const isComplete = picked !== null && isDay(dayOf(picked));
  const isFuture = request.maximum !== undefined && value > request.maximum;
  const done = {
    label: t('common.done'),
    primary: true,
    disabled: !isComplete || isFuture,
    onPress: () => onDone(value),
  };
  return (
    <Dialog title={label} wide buttons={[done]}>
      <Picker {...request} value={value} label={label} scheme={scheme} onChange={setPicked} />
      <FieldMessage text={isFuture ? t('errors.futureDate') : !isComplete && t('errors.incompleteDate')} />
    </Dialog>
  );
}

/** Opens the system's pickers. Each resolves with undefined when the user backs out. */
export function usePickers() {
  const { dateTimePicker: picker } = useServices();
  const { t } = useWording();
  const { run } = useAction();

  const pick = (label: string, request: PickerRequest, read: (picked: Date) => string) =>
    run(async () => {
      const picked = await (picker.kind === 'dialog'
        ? picker.open(request)
        : present<Date>((answer) => (
            <PickerDialog Picker={picker.Picker} label={label} request={request} onDone={answer} />
          )));
      return picked ? read(picked) : undefined;
    }, t('errors.picker'));

  return {
    pickTime: (label: string, time: ClockTime): Promise<ClockTime | undefined> =>
      pick(label, { mode: 'time', value: timeOnPlainDay(time) }, timeOf),
    pickDay(label: string, day: Day): Promise<Day | undefined> {
      const maximum = instantOf(dayOf(new Date()), '23:59');
      return pick(label, { mode: 'date', value: instantOf(day), maximum }, dayOf);
    },
  };
}
