import { useState, type ComponentType } from 'react';
import { useAction } from '../../context/action';
import { useAppearance } from '../../context/appearance';
import { present } from '../../context/overlays';
import { useServices } from '../../context/services';
import { useWording } from '../../context/wording';
import { dayOf, instantOf, isDay, type Day } from '../../domain/days';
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

/** Opens the system's pickers. `onPicked` is not called when the user backs out. */
export function usePickers() {
  const { dateTimePicker: picker } = useServices();
  const { t } = useWording();
  const { run } = useAction();

  const pick = (label: string, request: PickerRequest, onPicked: (value: Date) => void) =>
    run(async () => {
      const picked = await (picker.kind === 'dialog'
        ? picker.open(request)
        : present<Date>((answer) => (
            <PickerDialog Picker={picker.Picker} label={label} request={request} onDone={answer} />
          )));
      if (picked) onPicked(picked);
    }, t('errors.picker'));

  return {
    pickDay(label: string, day: Day, onPicked: (day: Day) => void) {
      const maximum = instantOf(dayOf(new Date()), '23:59');
      void pick(label, { mode: 'date', value: instantOf(day), maximum }, (picked) => onPicked(dayOf(picked)));
    },
  };
}
