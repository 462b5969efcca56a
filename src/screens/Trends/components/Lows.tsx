import TrendingDown from 'lucide-react-native/icons/trending-down';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { GradeMark } from '../../../components/ui/GradeMark';
import { Section, SectionBlock } from '../../../components/ui/Section';
import { useShowMore } from '../../../components/ui/useShowMore';
import { useAppearance } from '../../../context/appearance';
import { useProfile } from '../../../context/profile';
import { useWording } from '../../../context/wording';
import { identityOf } from '../../../domain/records';
import type { LowReading } from '../../../domain/stats/lows';
import { describeLow, type TrendWords } from '../../../i18n/describeTrends';
import { radius, space } from '../../../theme';

/** One low, with that day's doses and memo. */
function LowItem({ low, veryLow }: { low: LowReading; veryLow: string }) {
  const { colors } = useAppearance();
  const { amount, when, doses } = describeLow(low, useProfile(), useWording());
  return (
    <View testID="low" accessible>
      <View style={styles.head}>
        <GradeMark grade="low" size={14} />
        <AppText variant="figure" color="low">
          {amount.text}
        </AppText>
        {low.isVeryLow && (
          <View style={[styles.tag, { backgroundColor: colors.low }]}>
            <AppText variant="label" color="card">
              {veryLow}
            </AppText>
          </View>
        )}
      </View>
      <AppText variant="strong">{when}</AppText>
      {doses.length > 0 && (
        <AppText variant="detail" color="muted">
          {doses.join('\n')}
        </AppText>
      )}
      {low.memo !== '' && <AppText>{low.memo}</AppText>}
    </View>
  );
}

interface LowsProps {
  lows: LowReading[];
  words: TrendWords;
}

/** Every low of the period, newest first. */
export function Lows({ lows, words }: LowsProps) {
  const { t } = useWording();
  const { shown, more } = useShowMore(lows, 5);
  return (
    <Section glyph={TrendingDown} title={t('trends.lows')}>
      <SectionBlock>
        <AppText>{words.lowCount}</AppText>
      </SectionBlock>
      {shown.map((low) => (
        <SectionBlock key={identityOf(low.reading)}>
          <LowItem low={low} veryLow={words.veryLow} />
        </SectionBlock>
      ))}
      {more}
    </Section>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  tag: { paddingHorizontal: space.sm, paddingVertical: 1, borderRadius: radius.chip },
});
