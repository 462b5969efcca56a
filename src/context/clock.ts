import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf, type Day } from '../domain/days';

import { doseDayAt } from '../domain/slots';

const MINUTE = 60_000;

/** Looks at the clock on each minute and on resume, which also catches a change of time zone. */
function watchClock(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const schedule = () => {
    timer = setTimeout(
      () => {
        onTick();
        schedule();
      },
      MINUTE - (Date.now() % MINUTE),
    );
  };
  schedule();
  const resume = AppState.addEventListener('change', onTick);
  return () => {
    clearTimeout(timer);
    resume.remove();
  };
}

/** Something read off the clock. The component renders again only when that changes. */
export function useClock<T extends string | boolean>(read: (now: Date) => T): T {
  return useSyncExternalStore(watchClock, () => read(new Date()));
}

export const useToday = (): Day => useClock(dayOf);

export const useDoseDay = (): Day => useClock(doseDayAt);
