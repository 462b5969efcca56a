import { StyleSheet, View } from 'react-native';
import { Page } from '../../components/layout/Page';
import { useBrowsing } from '../../context/browsing';
import { space } from '../../theme';
import { BottomBar } from './components/BottomBar';
import { GraphCard } from './components/graph/GraphCard';
import { HistoryList } from './components/HistoryList';
import { MainHeader } from './components/MainHeader';
import { PastDayBar } from './components/PastDayBar';
import { TodayStrip } from './components/TodayStrip';
import { TopCard } from './components/TopCard';

/** The single home screen. The card, the graph and the history scroll as one list. */
export function MainScreen() {
  const listEnd = useBrowsing((browsing) => browsing.listEnd);
  const overview = (
    <View style={styles.overview}>
      <MainHeader />
      {listEnd === null ? (
        <>
          <TopCard />
          <TodayStrip />
        </>
      ) : (
        <PastDayBar date={listEnd} />
      )}
      <GraphCard />
    </View>
  );
  return (
    <Page>
      <HistoryList header={overview} end={listEnd} />
      <BottomBar />
    </Page>
  );
}

const styles = StyleSheet.create({
  overview: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs },
});
