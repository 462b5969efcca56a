import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import type { Finding } from '../../../i18n/describeTrends';
import { space } from '../../../theme';

/** A label and its figure, over what the figure rests on. */
export function FindingLine({ label, figure, note }: Finding) {
  return (
    <View testID="finding" accessible>
      <View style={styles.line}>
        <AppText variant="strong">{label}</AppText>
        <AppText variant="cell">{figure}</AppText>
      </View>
      {note !== undefined && (
        <AppText variant="detail" color="muted">
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
