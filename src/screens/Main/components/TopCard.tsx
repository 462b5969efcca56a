import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { ReadFailure } from '../../../components/ui/Notice';
import { useAppearance } from '../../../context/appearance';
import { useSettings } from '../../../context/profile';
import { useRead } from '../../../context/storage';
import { useWording } from '../../../context/wording';
import { gradeOf } from '../../../domain/grades';
import { latestGlucose } from '../../../services/logbook/queries';
import { gradients, radius, space } from '../../../theme';
import { HeroReading } from './HeroReading';
import { LowFollowUp } from './LowFollowUp';
import { UnitOffer } from './UnitOffer';

/** The hero card: the latest glucose reading, whatever Display shows or hides. */
export function TopCard() {
  const { t } = useWording();
  const { colors } = useAppearance();
  const { data: latest, isError, refetch } = useRead(['latest'], latestGlucose);
  const settings = useSettings();
  const isLow = latest && gradeOf(latest.value, latest.slot, settings) === 'low';
  if (isError) return <ReadFailure onRetry={refetch} />;
  return (
    <>
      <LinearGradient testID="top-card" {...gradients[isLow ? 'low' : 'deep']} style={styles.card}>
        {latest === undefined && (
          <View style={[styles.placeholder, { backgroundColor: colors.onFillFaint }]} />
        )}
        {latest === null && (
          <AppText variant="heading" color="onFill" centered>
            {t('main.noReadings')}
          </AppText>
        )}
        {latest && <HeroReading record={latest} />}
        {isLow && <LowFollowUp low={latest} />}
      </LinearGradient>
      {latest === null && <UnitOffer />}
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    minHeight: 104,
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  placeholder: { width: 120, height: 48, borderRadius: radius.tile },
});
