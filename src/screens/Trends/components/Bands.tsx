import ChartBar from 'lucide-react-native/icons/chart-bar-stacked';
import { StyleSheet, View } from 'react-native';
import { StackedBar } from '../../../components/charts/StackedBar';
import { AppText } from '../../../components/ui/AppText';
import { Section, SectionBlock, SectionNote } from '../../../components/ui/Section';
import { useAppearance } from '../../../context/appearance';
import { useSettings } from '../../../context/profile';
import { useWording } from '../../../context/wording';
import { unitOf } from '../../../i18n/describe';
import type { TrendWords } from '../../../i18n/describeTrends';
import { space } from '../../../theme';

const COLORS = {
  veryLow: 'low',
  low: 'mildLow',
  middle: 'excellent',
  high: 'fair',
  veryHigh: 'poor',
} as const;

interface BandsProps {
  words: TrendWords;
}

/** The share of readings in each of the five fixed bands. */
export function Bands({ words: { bands, bandsNeed } }: BandsProps) {
  const wording = useWording();
  const { t } = wording;
  const { colors } = useAppearance();
  const unit = unitOf('glucose', useSettings(), wording);
  const parts = wording.list(bands.map(({ label, note }) => t('common.labelled', { label, value: note })));
  return (
    <Section glyph={ChartBar} title={t('trends.bands')}>
      <SectionBlock>
        <View accessible role="img" aria-label={t('trends.bandsSpoken', { unit: unit.spoken, parts })}>
          <StackedBar
            height={22}
            parts={bands.map(({ name, count }) => ({ color: COLORS[name], size: count }))}
          />
        </View>
        {bands.map(({ name, label, figure, note }) => (
          <View key={name} testID="band" accessible style={styles.line}>
            <View style={[styles.swatch, { backgroundColor: colors[COLORS[name]] }]} />
            <AppText variant="strong" style={styles.label}>
              {label}
            </AppText>
            <AppText variant="detail" color="muted">
              {note}
            </AppText>
            <AppText variant="cell" style={styles.percent}>
              {figure}
            </AppText>
          </View>
        ))}
      </SectionBlock>
      {bandsNeed !== undefined && (
        <SectionNote text={t('common.labelled', { label: t('trends.percentages'), value: bandsNeed })} />
      )}
      <SectionNote text={t('trends.bandsKey', { unit: unit.short })} />
    </Section>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  swatch: { width: 14, height: 14, borderRadius: 4 },
  label: { flexGrow: 1 },
  percent: { minWidth: 48, textAlign: 'right' },
});
