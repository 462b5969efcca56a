import ChartLine from 'lucide-react-native/icons/chart-line';
import { StyleSheet, View } from 'react-native';
import { Measured } from '../../../../components/layout/Measured';
import { AppText } from '../../../../components/ui/AppText';
import { Card } from '../../../../components/ui/Card';
import { IconTile } from '../../../../components/ui/Icon';
import { Loaded } from '../../../../components/ui/Loaded';
import { RangePicker } from '../../../../components/ui/RangePicker';
import { useToday } from '../../../../context/clock';
import { useSettings } from '../../../../context/profile';
import { useRead, useSettingsChange } from '../../../../context/storage';
import { useWording } from '../../../../context/wording';
import { periodEnding } from '../../../../domain/days';
import { GRAPH_HEIGHT } from '../../../../domain/graph/layout';
import { RANGE_DAYS } from '../../../../domain/settings';
import { space } from '../../../../theme';
import { Graph } from './Graph';

/** The graph with its range picker, and its empty, loading and failed states. */
export function GraphCard() {
  const { t } = useWording();
  const { graphRange, graphTypes } = useSettings();
  const changeSettings = useSettingsChange();
  const period = periodEnding(useToday(), RANGE_DAYS[graphRange]);
  const read = useRead(
    ['graph', period, graphTypes],
    async (logbook) => ({ period, records: await logbook.readPeriod(period, graphTypes) }),
    { keepLast: true },
  );

  const empty = (
    <View style={styles.empty}>
      <IconTile glyph={ChartLine} size={48} />
      <AppText color="muted" centered>
        {t(graphTypes.length === 0 ? 'graph.allHidden' : 'graph.empty')}
      </AppText>
    </View>
  );

  return (
    <Card style={styles.card}>
      <RangePicker value={graphRange} onChange={(range) => changeSettings({ graphRange: range })} />
      <Measured testID="graph" style={styles.graph}>
        {(width) => (
          <Loaded read={read} height={GRAPH_HEIGHT}>
            {(shown) => (shown.records.length === 0 ? empty : <Graph {...shown} width={width} />)}
          </Loaded>
        )}
      </Measured>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: space.sm },
  graph: { minHeight: GRAPH_HEIGHT },
  empty: { minHeight: GRAPH_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
