import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { useWording } from '../../context/wording';
import { radius, space } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Glyph } from './icons';
import { useSurface } from './surfaces';
import { Tappable } from './Tappable';

interface PickerFieldProps<T> {
  glyph: Glyph;
  label: string;
  text: string;
  pick(): Promise<T | undefined>;
  onChange(value: T): void;
}

/** A tinted field that opens a picker. */
export function PickerField<T extends string>({ glyph, label, text, pick, onChange }: PickerFieldProps<T>) {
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
