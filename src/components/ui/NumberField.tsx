import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/appearance';
import { space } from '../../theme';
import { AppText } from './AppText';
import { TextField } from './TextField';

interface NumberFieldProps {
  label: string;
  unit: string;
  text: string;
  onChange(text: string): void;
}

/** A short number among other fields, with its unit. It uses the system's number pad. */
export function NumberField({ label, unit, text, onChange }: NumberFieldProps) {
  const { textScale } = useAppearance();
  return (
    <View style={styles.row}>
      <TextField
        label={label}
        value={text}
        onChangeText={onChange}
        inputMode="decimal"
        selectTextOnFocus
        style={[styles.input, { width: 24 + 48 * textScale }]}
      />
      <AppText variant="detail" color="muted" style={{ minWidth: 34 * textScale }}>
        {unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  input: { minHeight: 48, paddingHorizontal: space.sm, textAlign: 'center' },
});
