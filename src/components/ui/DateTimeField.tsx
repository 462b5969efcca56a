import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useToday } from '../../context/clock';
import { useWording } from '../../context/wording';
import type { ClockTime, Day } from '../../domain/days';
import { usePickers } from '../flows/usePickers';
import { PickerField } from './PickerField';

interface FieldProps<T> {
  label: string;
  value: T;
  onChange(value: T): void;
}

/** A date, today or earlier. */
export function DateField({ label, value, onChange }: FieldProps<Day>) {
  const { day, nearDay, list } = useWording();
  const { pickDay } = usePickers();
  const near = nearDay(value, useToday());
  const text = near ? list([near, day(value, 'short')]) : day(value, 'full');
  return (
    <PickerField
      glyph={Calendar}
      label={label}
      text={text}
      pick={() => pickDay(label, value)}
      onChange={onChange}
    />
  );
}

/** A clock time. */
export function TimeField({ label, value, onChange }: FieldProps<ClockTime>) {
  const { time } = useWording();
  const { pickTime } = usePickers();
  return (
    <PickerField
      glyph={Clock}
      label={label}
      text={time(value)}
      pick={() => pickTime(label, value)}
      onChange={onChange}
    />
  );
}
