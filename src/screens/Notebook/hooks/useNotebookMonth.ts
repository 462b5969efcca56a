import { useState } from 'react';
import { useToday } from '../../../context/clock';
import { useRead } from '../../../context/storage';
import { groupBy } from '../../../domain/collections';
import { daysOf, monthOf } from '../../../domain/days';

/** One month's days up to today, each with its glucose and memo. */
export function useNotebookMonth() {
  const today = useToday();
  const [offset, setOffset] = useState(0);
  const month = monthOf(today, offset);
  const read = useRead(
    ['notebook', month, today],
    async (logbook) => {
      const byDay = groupBy(await logbook.readPeriod(month, ['glucose', 'memo']), ({ date }) => date);
      return daysOf(month)
        .filter((date) => date <= today)
        .map((date) => ({ date, records: byDay.get(date) ?? [] }));
    },
    { keepLast: true },
  );
  return { month, read, hasLater: offset < 0, step: (by: number) => setOffset(offset + by) };
}
