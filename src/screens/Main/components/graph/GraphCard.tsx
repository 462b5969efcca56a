import ChartLine from 'lucide-react-native/icons/chart-line';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { Measured } from '../../../../components/layout/Measured';
import { AppText } from '../../../../components/ui/AppText';
import { Button } from '../../../../components/ui/Button';
import { Card } from '../../../../components/ui/Card';
import { Icon, IconTile } from '../../../../components/ui/Icon';
import { Loaded } from '../../../../components/ui/Loaded';
import { RangePicker } from '../../../../components/ui/RangePicker';
import { Tappable } from '../../../../components/ui/Tappable';
import { returnToToday, useBrowsing } from '../../../../context/browsing';
import { useSettings } from '../../../../context/profile';
import { useSettingsChange } from '../../../../context/storage';
import { useWording } from '../../../../context/wording';
import { GRAPH_HEIGHT } from '../../../../domain/graph/layout';
import { space } from '../../../../theme';
import { useGraphWindow } from '../../hooks/useGraphWindow';
import { Graph } from './Graph';

/** The graph with its range, the arrows that step it through time, and its empty and failed states. */
export function GraphCard() {
  const wording = useWording();
  const { t } = wording;
  const { graphRange, graphTypes } = useSettings();
  const changeSettings = useSettingsChange();
  const isListOnToday = useBrowsing(({ listEnd }) => listEnd === null);
  const { read, period, hasEarlier, hasLater, step } = useGraphWindow();

  const empty = (
    <View style={styles.empty}>
      <IconTile glyph={ChartLine} size={48} />
      <AppText color="muted" centered>
        {t(graphTypes.length === 0 ? 'graph.allHidden' : hasLater ? 'export.empty' : 'graph.empty')}
      </AppText>
    </View>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Tappable label={t('graph.earlier')} disabled={!hasEarlier} onPress={() => step(-1)}>
          <Icon glyph={ChevronLeft} size={24} />
        </Tappable>
        <View style={styles.fill}>
          <RangePicker value={graphRange} onChange={(range) => changeSettings({ graphRange: range })} />
        </View>
        <Tappable label={t('graph.later')} disabled={!hasLater} onPress={() => step(1)}>
          <Icon glyph={ChevronRight} size={24} />
        </Tappable>
      </View>
      {hasLater && (
        <View style={styles.row}>
          <AppText aria-live="polite" variant="label" color="heading" centered style={styles.fill}>
            {wording.period(period)}
          </AppText>
          {isListOnToday && <Button small label={t('common.today')} onPress={returnToToday} />}
        </View>
      )}
      <Measured testID="graph" style={styles.graph}>
        {(width) => (
          <Loaded read={read} height={GRAPH_HEIGHT}>
            {(shown) =>
              shown.records.length === 0 ? (
                empty
              ) : (
                <Graph records={shown.records} period={shown.period} width={width} />
              )
            }
          </Loaded>
        )}
      </Measured>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: space.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  graph: { minHeight: GRAPH_HEIGHT },
  empty: { minHeight: GRAPH_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: space.sm },
});
