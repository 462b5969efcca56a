import { create } from 'zustand';
import { dayOf, type Day } from '../domain/days';

/** The last day that Main's list and graph show. Null follows today. */
export const useBrowsing = create<{ listEnd: Day | null; graphEnd: Day | null }>(() => ({
  listEnd: null,
  graphEnd: null,
}));

const ifPast = (day: Day) => (day < dayOf(new Date()) ? day : null);

export const endGraphOn = (day: Day): void => useBrowsing.setState({ graphEnd: ifPast(day) });

export const jumpTo = (day: Day): void =>
  useBrowsing.setState({ listEnd: ifPast(day), graphEnd: ifPast(day) });

export const returnToToday = (): void => useBrowsing.setState(useBrowsing.getInitialState());

/** A record that was just saved must not be hidden because Main was left on an earlier day. */
export function reveal(day: Day): void {
  const kept = (end: Day | null) => (end !== null && day <= end ? end : null);
  useBrowsing.setState(({ listEnd, graphEnd }) => ({ listEnd: kept(listEnd), graphEnd: kept(graphEnd) }));
}
