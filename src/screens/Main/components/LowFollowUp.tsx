import { StyleSheet, View } from 'react-native';
import { openEntry } from '../../../components/flows/navigation';
import { AppText } from '../../../components/ui/AppText';
import { Tappable } from '../../../components/ui/Tappable';
import { useAppearance } from '../../../context/appearance';
import { useToday } from '../../../context/clock';
import { useWording } from '../../../context/wording';
import type { GlucoseRecord } from '../../../domain/records';
import { radius, space } from '../../../theme';

interface LowFollowUpProps {
  low: GlucoseRecord;
}

/** One fixed line, whatever the value, and a way to log the retest without replacing the low. */
export function LowFollowUp({ low }: LowFollowUpProps) {
  const { colors } = useAppearance();
  const { t } = useWording();
  const slot = low.date === useToday() ? low.slot : undefined;
  return (
    <View style={styles.row}>
      <AppText variant="label" color="onFill">
        {t('main.lowLine')}
      </AppText>
      <Tappable
        label={t('main.retest')}
        onPress={() => openEntry({ type: 'extra_glucose', slot })}
        style={[styles.button, { borderColor: colors.onFill }]}
      >
        <AppText variant="strong" color="onFill">
          {t('main.retest')}
        </AppText>
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    marginTop: space.xs,
  },
  button: { maxWidth: '100%', paddingHorizontal: space.md, borderWidth: 1.5, borderRadius: radius.dialog },
});
