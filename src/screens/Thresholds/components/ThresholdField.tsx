import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { FieldMessage } from '../../../components/ui/FieldMessage';
import { GradeMark } from '../../../components/ui/GradeMark';
import { NumberField } from '../../../components/ui/NumberField';
import type { Grade } from '../../../domain/grades';
import { space } from '../../../theme';

interface ThresholdFieldProps {
  grade: Grade;
  label: string;
  unit: string;
  text: string;
  error: string | undefined;
  onChange(text: string): void;
}

/** One limit, with its error beneath it. */
export function ThresholdField({ grade, error, ...field }: ThresholdFieldProps) {
  return (
    <>
      <View style={styles.row}>
        <View style={styles.name}>
          <GradeMark grade={grade} size={14} />
          <AppText variant="strong">{field.label}</AppText>
        </View>
        <NumberField {...field} />
      </View>
      <FieldMessage text={error} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.xs },
  name: { flexDirection: 'row', alignItems: 'center', gap: space.sm, flexGrow: 1, flexShrink: 1 },
});
