import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { AppText } from '../../../../components/ui/AppText';
import { GradeMark } from '../../../../components/ui/GradeMark';
import { useProfile } from '../../../../context/profile';
import { useWording } from '../../../../context/wording';
import { GRADES } from '../../../../domain/grades';
import type { GraphSeries } from '../../../../domain/graph/series';
import { nameOf } from '../../../../domain/medications';
import { spaced } from '../../../../i18n/describe';
import { MarkerStrip, StrokedSeries } from './SeriesPaths';
import { insulinStroke, WEIGHT_STROKE, type Stroke } from './strokes';

/** A sample and its name. */
function Key({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <View style={styles.key}>
      {children}
      <AppText variant="axis" color="muted">
        {label}
      </AppText>
    </View>
  );
}

/** Three points on adjacent days, of which only the middle one is in the frame. */
const SAMPLE = [0, 1, 2].map((x) => ({ x, y: 0 }));

function LineKey({ label, stroke }: { label: string; stroke: Stroke }) {
  return (
    <Key label={label}>
      <Svg width={14} height={10}>
        <StrokedSeries points={SAMPLE} x={(day) => day * 12 - 5} y={() => 5} radius={2.3} stroke={stroke} />
      </Svg>
    </Key>
  );
}

interface LegendProps {
  series: GraphSeries;
}

/** Names what the graph shows: the grades on one line, the other series on the next. */
export function Legend({ series }: LegendProps) {
  const { t } = useWording();
  const { settings, medications } = useProfile();
  return (
    <View aria-hidden>
      {series.glucose.length > 0 && (
        <View style={styles.line}>
          <Key label={settings.glucoseUnit} />
          {GRADES.map((grade) => (
            <Key key={grade} label={t(`grades.${grade}`)}>
              <GradeMark grade={grade} size={10} />
            </Key>
          ))}
        </View>
      )}
      <View style={styles.line}>
        {series.insulin.map(({ medicationId }, index) => (
          <LineKey
            key={medicationId}
            label={nameOf(medications, medicationId) ?? t('types.insulin')}
            stroke={insulinStroke(index)}
          />
        ))}
        {series.weight.length > 0 && (
          <LineKey label={spaced(t('types.weight'), settings.weightUnit)} stroke={WEIGHT_STROKE} />
        )}
        {(['medication', 'memo'] as const).map(
          (type) =>
            series[type].length > 0 && (
              <Key key={type} label={t(`types.${type}`)}>
                <Svg width={6} height={10}>
                  <MarkerStrip type={type} positions={[0]} x={() => 3} lane={[0, 10]} radius={4} />
                </Svg>
              </Key>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 7 },
  key: { flexDirection: 'row', alignItems: 'center', gap: 2, flexShrink: 1 },
});
