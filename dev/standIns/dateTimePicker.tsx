import { dayOf, instantOf, isClockTime, isDay, timeOf } from '../../src/domain/days';
import type { DateTimePicker, InlinePickerProps } from '../../src/services/services';

/** The browser's own date or time input. */
function BrowserPicker({ mode, value, maximum, label, scheme, onChange }: InlinePickerProps) {
  function read(text: string): Date | null {
    if (mode === 'date') return isDay(text) ? instantOf(text) : null;
    return isClockTime(text) ? instantOf(dayOf(value), text) : null;
  }
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={mode === 'date' ? dayOf(value) : timeOf(value)}
      max={maximum && mode === 'date' ? dayOf(maximum) : undefined}
      onChange={(event) => onChange(read(event.target.value))}
      style={{
        colorScheme: scheme,
        font: '20px sans-serif',
        padding: 12,
        borderRadius: 12,
        border: '1px solid gray',
      }}
    />
  );
}

export const dateTimePicker: DateTimePicker = { kind: 'inline', Picker: BrowserPicker };
