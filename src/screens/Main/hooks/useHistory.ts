import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useProfile } from '../../../context/profile';
import { useStorage } from '../../../context/storage';
import { chunksOf, groupBy } from '../../../domain/collections';
import type { Day } from '../../../domain/days';
import type { ListedRecord } from '../../../domain/records';
import { readHistoryPage } from '../../../services/logbook/queries';

/** The list keeps a layout for every item, larger than a record, so an item is several lines. */
export type HistoryItem = (ListedRecord | { type: 'day'; date: Day })[];
const LINES_PER_ITEM = 3;

/** The list's rows, newest first, each day under its heading. */
export function useHistory(end: Day) {
  const { logbook } = useStorage();
  const types = useProfile(({ settings }) => settings.listTypes);
  const query = useInfiniteQuery({
    queryKey: ['history', end, types],
    queryFn: ({ pageParam }) => readHistoryPage(logbook, pageParam, types),
    initialPageParam: end,
    getNextPageParam: (page) => page.older,
    placeholderData: keepPreviousData,
  });

  const pages = query.data?.pages;
  const items = useMemo(() => {
    const days = groupBy(pages?.flatMap((page) => page.records) ?? [], (record) => record.date);
    return chunksOf(
      [...days].flatMap(([date, records]): HistoryItem => [{ type: 'day', date }, ...records]),
      LINES_PER_ITEM,
    );
  }, [pages]);

  // A page request must not cancel the refresh that follows a save.
  const unlessBusy = { cancelRefetch: false };
  return {
    items,
    isLoading: query.isPending,
    isError: query.isError,
    retry: query.refetch,
    loadOlder: () => void (query.hasNextPage && query.fetchNextPage(unlessBusy)),
  };
}
