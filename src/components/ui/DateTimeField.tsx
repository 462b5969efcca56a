import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';
import { useToday } from '../../context/clock';
import { useWording } from '../../context/wording';
import type { ClockTime, Day } from '../../domain/days';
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
  pick(): Promise<string | undefined>;
  onChange(value: string): void;
}

/** A tinted field that opens a picker. */
function PickerField({ glyph, label, text, pick, onChange }: PickerFieldProps) {
  const { t } = useWording();
  return (
    <Tappable
      label={t('common.labelled', { label, value: text })}
      onPress={() => pick().then((picked) => picked && onChange(picked))}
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

const styles = StyleSheet.create({
  field: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.md,
    borderRadius: radius.field,
  },
  text: { flexGrow: 1 },
});
