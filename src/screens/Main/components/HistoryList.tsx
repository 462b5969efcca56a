import { FlashList, type FlashListRef } from '@shopify/flash-list';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RecordRow } from '../../../components/records/RecordRow';
import { Placeholder } from '../../../components/ui/Loaded';
import { Notice, ReadFailure } from '../../../components/ui/Notice';
import { useSettings } from '../../../context/profile';
import { useWording } from '../../../context/wording';
import { ALL_TIME, type Day } from '../../../domain/days';
import { DATA_TYPES } from '../../../domain/records';
import { space } from '../../../theme';
import { useHistory, type HistoryItem } from '../hooks/useHistory';
import { BAR_OVERHANG } from './BottomBar';
import { DayHeading } from './DayHeading';

// Keyed by record, a new top row would be mounted last, and so be the last that keys and screen readers reach.
const keyOf = (_item: HistoryItem, index: number) => String(index);
const renderItem = ({ item }: { item: HistoryItem }) => (
  <>
    {item.map((line, index) => (
      <View key={index} style={styles.item}>
        {line.type === 'day' ? <DayHeading date={line.date} /> : <RecordRow record={line} />}
      </View>
    ))}
  </>
);

/** Says whether there is nothing yet, or perhaps only nothing of the chosen types. */
function EmptyHistory({ isPast }: { isPast: boolean }) {
  const { t } = useWording();
  const message =
    useSettings().listTypes.length < DATA_TYPES.length ? 'hiddenList' : isPast ? 'earlyList' : 'emptyList';
  return <Notice glyph={BookOpen} title={t(`main.${message}`)} hint={t(`main.${message}Hint`)} />;
}

interface HistoryListProps {
  header: ReactElement;
  /** The newest day to list, if not all are. */
  end: Day | null;
}

/** All of the history, read a page at a time as it is scrolled. */
export function HistoryList({ header, end }: HistoryListProps) {
  const history = useHistory(end ?? ALL_TIME.to);
  const list = useRef<FlashListRef<HistoryItem>>(null);
  useEffect(() => list.current?.scrollToTop({ animated: false }), [end]);
  const status = history.isError ? (
    <ReadFailure onRetry={history.retry} />
  ) : history.isLoading ? (
    <Placeholder height={58} />
  ) : (
    history.items.length === 0 && <EmptyHistory isPast={end !== null} />
  );

  return (
    <FlashList
      ref={list}
      testID="history"
      data={history.items}
      keyExtractor={keyOf}

      renderItem={renderItem}
      ListHeaderComponent={header}
      ListFooterComponent={<View style={styles.footer}>{status}</View>}
      onEndReached={history.loadOlder}
      onEndReachedThreshold={2}
      // Otherwise a new top row can land off screen.
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingHorizontal: space.lg, paddingTop: 6 },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: BAR_OVERHANG + space.sm },
});
