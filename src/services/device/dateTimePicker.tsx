import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';
import { palettes } from '../../theme';
import type { DateTimePicker, InlinePickerProps, PickerRequest } from '../services';

function openAndroidDialog({ mode, value, maximum }: PickerRequest): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate: maximum,
      onValueChange: (_event, picked) => resolve(picked),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

/** The system's calendar or time wheel. */
function IosPicker({ mode, value, maximum, label, scheme, onChange }: InlinePickerProps) {
  return (
    <SystemPicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      maximumDate={maximum}
      themeVariant={scheme}
      accentColor={palettes[scheme].accent}
      accessibilityLabel={label}
      onValueChange={(_event, picked) => onChange(picked)}
    />
  );
}

export const dateTimePicker: DateTimePicker =
  Platform.OS === 'android'
    ? { kind: 'dialog', open: openAndroidDialog }
    : { kind: 'inline', Picker: IosPicker };
