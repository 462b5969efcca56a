import { endGraphOn, useBrowsing } from '../../../context/browsing';
import { useToday } from '../../../context/clock';
import { useSettings } from '../../../context/profile';
import { useRead } from '../../../context/storage';
import { ALL_TIME, periodEnding, shiftDay } from '../../../domain/days';
import { RANGE_DAYS } from '../../../domain/settings';

/** The days that the graph shows, their records, and stepping to the windows on either side. */
export function useGraphWindow() {
  const { graphRange, graphTypes: types } = useSettings();
  const today = useToday();
  const end = useBrowsing(({ graphEnd }) => graphEnd) ?? today;
  const days = RANGE_DAYS[graphRange];
  const period = periodEnding(end, days);
  const read = useRead(
    ['graph', period, types],
    async (logbook) => {
      const [records, [first]] = await Promise.all([
        logbook.readPeriod(period, types),
        logbook.recordedDays({ period: ALL_TIME, types, order: 'oldest', limit: 1 }),
      ]);
      return { period, records, first };
    },
    { keepLast: true },
  );
  return {
    read,
    period,
    hasEarlier: (read.data?.first ?? end) < period.from,
    hasLater: end < today,
    step: (by: -1 | 1) => endGraphOn(shiftDay(end, by * days)),
  };
}
