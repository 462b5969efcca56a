import { StyleSheet, TextInput, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { FieldMessage } from '../../../components/ui/FieldMessage';
import { useAppearance } from '../../../context/appearance';

import { useWording } from '../../../context/wording';
import { looksLikeMmol } from '../../../domain/typedNumber';
import { describeRange, dotted } from '../../../i18n/describe';
import { space } from '../../../theme';
import type { EntryValue } from '../hooks/useEntryValue';

interface ValuePanelProps {
  value: EntryValue;
  previous: string | undefined;
  onSubmit(): void;
}

/** The number, its unit and its range. It is a real input, so hardware keys and paste work too. */
export function ValuePanel({ value, previous, onSubmit }: ValuePanelProps) {
  const { colors, typography } = useAppearance();
  const wording = useWording();
  const { t } = wording;
  const { unit, error } = value;
  const { fontFamily, fontSize } = typography.entry.style;

  return (
    <Card surface={error ? 'chosen' : 'blush'} style={styles.panel}>
      <View style={styles.line}>
        <TextInput
          aria-label={t('entry.value')}
          value={value.text}
          placeholder="–"
          placeholderTextColor={colors.placeholder}
          onChangeText={value.setText}
          onSubmitEditing={onSubmit}
          submitBehavior="submit"
          inputMode="decimal"
          showSoftInputOnFocus={false}
          autoFocus
          selectTextOnFocus
          autoComplete="off"
          cursorColor={colors.accent}
          maxFontSizeMultiplier={typography.entry.maxFontSizeMultiplier}
          style={[styles.input, { fontFamily, fontSize, color: colors.ink }]}
        />
        <AppText variant="heading" style={styles.unit}>
          {unit}
        </AppText>
      </View>
      {error ? (
        <FieldMessage text={error} />
      ) : (
        <AppText variant="detail" color="muted">
          {dotted(describeRange(value.measure, unit, wording), previous)}
        </AppText>
      )}
      <FieldMessage text={unit === 'mg/dL' && looksLikeMmol(value.text) && t('entry.mmolHint')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingTop: space.xs, paddingBottom: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  input: { flex: 1, minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
  unit: { flexShrink: 0 },
});
