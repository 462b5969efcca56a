import { StyleSheet, View } from 'react-native';
import { StackedBar } from '../../../components/charts/StackedBar';
import { GradeLabel } from '../../../components/ui/GradeMark';
import {
  CAPPED_GRADES,
  GRADES,
  MAXIMUM_KEYS,
  type Thresholds,
  type ThresholdSet,
} from '../../../domain/grades';
import { space } from '../../../theme';

/** How much of the two open-ended zones is drawn, in mg/dL. */
const OPEN_END = 30;

interface ZoneBarProps {
  set: ThresholdSet;
  thresholds: Thresholds;
}

/** The five grades of one set, each as wide as its range. */
export function ZoneBar({ set, thresholds }: ZoneBarProps) {
  const edges = [thresholds.lowLimit, ...CAPPED_GRADES.map((grade) => thresholds[MAXIMUM_KEYS[set][grade]])];
  const parts = GRADES.map((color, index) => {
    const [from, to] = [edges[index - 1], edges[index]];
    return { color, size: from === undefined || to === undefined ? OPEN_END : to - from };
  });
  return (
    <View aria-hidden style={styles.zones}>
      <StackedBar parts={parts} height={12} />
      <View style={styles.labels}>
        {GRADES.map((grade) => (
          <GradeLabel key={grade} grade={grade} size={10} variant="tab" />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  zones: { gap: space.xs, paddingTop: space.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
});
