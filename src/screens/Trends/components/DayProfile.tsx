import Clock from 'lucide-react-native/icons/clock';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Axis } from '../../../components/charts/Axes';
import { Measured } from '../../../components/layout/Measured';
import { SlotHeadings } from '../../../components/records/SlotHeadings';
import { Section, SectionBlock, SectionNote } from '../../../components/ui/Section';
import { useAppearance } from '../../../context/appearance';
import { useSettings } from '../../../context/profile';
import { useWording } from '../../../context/wording';
import { profileChart } from '../../../domain/graph/profileChart';
import type { Span } from '../../../domain/graph/scales';
import type { SlotFigures } from '../../../domain/stats/glucose';
import { dotted, unitOf } from '../../../i18n/describe';
import type { TrendWords } from '../../../i18n/describeTrends';
import { space } from '../../../theme';
import { FindingLine } from './FindingLine';

const HEIGHT = 200;
const AXIS_WIDTH = 30;

/** Each slot's range, middle half and median, over the band of the user's own limits. */
function Plot({ slots, width }: { slots: SlotFigures[]; width: number }) {
  const { colors, textScale } = useAppearance();
  const { number } = useWording();
  const across: Span = [AXIS_WIDTH * textScale, width];
  const down: Span = [8 * textScale, HEIGHT - 6 * textScale];
  const chart = profileChart(slots, useSettings(), across, down);
  return (
    <Svg width={width} height={HEIGHT}>
      <Path d={chart.limits} fill={colors.excellent} fillOpacity={0.18} />
      <Axis side="left" across={across} down={down} {...chart.axis} format={number} grid />
      <Path d={chart.ranges} fill={colors.muted} stroke={colors.muted} strokeWidth={0.8} />
      <Path d={chart.middleHalves} fill={colors.card} stroke={colors.muted} strokeWidth={1.3} />
      <Path d={chart.medianLine} fill="none" stroke={colors.accent} strokeWidth={2} />
      <Path d={chart.medians} fill={colors.accent} stroke={colors.accent} strokeWidth={2} />
    </Svg>
  );
}

interface DayProfileProps {
  slots: SlotFigures[];
  words: TrendWords['dayProfile'];
}

/** The seven slots side by side, which shows the time of day that is off. */
export function DayProfile({ slots, words }: DayProfileProps) {
  const wording = useWording();
  const { t } = wording;
  const { textScale, isLargeText } = useAppearance();
  const spoken = t('trends.profileSpoken', {
    unit: unitOf('glucose', useSettings(), wording).spoken,
    parts: wording.list(
      words.map(({ label, figure, note }) => t('common.labelled', { label, value: note ?? figure })),
    ),
  });
  return (
    <Section glyph={Clock} title={t('trends.dayProfile')}>
      <View
        accessible
        role="img"
        aria-label={spoken}
        style={{ padding: space.xs, paddingVertical: space.sm }}
      >
        <Measured style={{ height: HEIGHT }}>{(width) => <Plot slots={slots} width={width} />}</Measured>
        <SlotHeadings indent={AXIS_WIDTH * textScale} />
      </View>
      <SectionNote text={t('trends.profileKey')} />
      <SectionBlock>
        {words.map(({ label, figure, range, count, note }, index) => (
          <FindingLine
            key={label}
            label={isLargeText ? `${index + 1}. ${label}` : label}
            figure={figure}
            note={dotted(slots[index]?.range && range, count, note)}
          />
        ))}
      </SectionBlock>
    </Section>
  );
}
