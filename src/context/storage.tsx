import { keepPreviousData, QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';
import type { Settings } from '../domain/settings';
import type { Logbook } from '../services/logbook/logbook';
import type { OpenLogbook } from '../services/logbook/open';
import { showProfile, useProfile } from './profile';
import { requiredContext } from './required';
import { showToast } from './toasts';
import { useWording } from './wording';

interface Storage extends OpenLogbook {
  /** Runs a write, then brings everything on screen up to date. */
  change<T>(write: (logbook: Logbook) => Promise<T>): Promise<T>;
  saveSettings(changes: Partial<Settings>): Promise<void>;
}

const [StorageContext, useStorage] = requiredContext<Storage>('Storage');
export { useStorage };

// Reads are local and change only through `change`: nothing goes stale, and nothing unseen is kept.
const LOCAL_READS = {
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: 0,
  retry: false,
  structuralSharing: false,
} as const;

const showSettings = (changes: Partial<Settings>) =>
  showProfile({ settings: { ...useProfile.getState().settings, ...changes } });

/** Gives screens the open logbook. */
export function StorageProvider({ database, logbook, children }: PropsWithChildren<OpenLogbook>) {
  const [client] = useState(() => new QueryClient({ defaultOptions: { queries: LOCAL_READS } }));
  const [storage] = useState((): Storage => ({
    database,
    logbook,
    async change(write) {
      const result = await write(logbook);
      // The write is done, so a failure to read back must not be reported as a failure to save.
      await logbook.readProfile().then(showProfile, () => undefined);
      void client.invalidateQueries();
      return result;
    },
    async saveSettings(changes) {
      await logbook.updateSettings(changes);
      showSettings(changes);
    },
  }));
  return (
    <QueryClientProvider client={client}>
      <StorageContext value={storage}>{children}</StorageContext>
    </QueryClientProvider>
  );
}

/** A read that follows every change. `key` names all it depends on; `keepLast` holds the old result meanwhile. */
export function useRead<T>(
  key: readonly unknown[],
  read: (logbook: Logbook) => Promise<T>,
  { keepLast = false } = {},
) {
  const { logbook } = useStorage();
  return useQuery({
    queryKey: key,
    queryFn: () => read(logbook),
    placeholderData: keepLast ? keepPreviousData : undefined,
  });
}

/** For controls that save at once. They move only when the write has succeeded. */
export function useSettingsChange(): (changes: Partial<Settings>) => void {
  const { saveSettings } = useStorage();
  const { t } = useWording();
  return (changes) => void saveSettings(changes).catch(() => showToast(t('errors.write'), 'error'));
}
