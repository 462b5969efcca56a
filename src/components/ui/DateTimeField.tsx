import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { useToday } from '../../context/clock';
import { useWording } from '../../context/wording';
import type { Day } from '../../domain/days';
import { radius, space } from '../../theme';
import { usePickers } from '../flows/usePickers';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Glyph } from './icons';
import { useSurface } from './surfaces';
import { Tappable } from './Tappable';

interface PickerFieldProps {
  glyph: Glyph;
  label: string;
  text: string;
  onPress(): void;
}

/** A tinted field that opens a picker. */
function PickerField({ glyph, label, text, onPress }: PickerFieldProps) {
  const { t } = useWording();
  return (
    <Tappable
      label={t('common.labelled', { label, value: text })}
      onPress={onPress}
      style={[styles.field, useSurface('field')]}
    >
      <Icon glyph={glyph} color="ink" />
      <AppText variant="strong" style={styles.text}>
        {text}
      </AppText>
      <Icon glyph={ChevronDown} color="ink" />
    </Tappable>
  );
}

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
    <PickerField glyph={Calendar} label={label} text={text} onPress={() => pickDay(label, value, onChange)} />
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
  },
  text: { flexGrow: 1 },
});
