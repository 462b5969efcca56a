import { keepPreviousData, QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useState, type PropsWithChildren } from 'react';
import type { Settings } from '../domain/settings';
import type { Logbook } from '../services/logbook/logbook';
import type { OpenLogbook } from '../services/logbook/open';
import { showProfile, useProfile } from './profile';
import { requiredContext } from './required';
import { showToast } from './toasts';
import { useWording } from './wording';

interface StorageProps extends OpenLogbook {
  /** Opens the logbook afresh, after its file was closed. */
  relaunch(): void;
}

interface Storage extends StorageProps {
  /** Brings everything on screen up to date. */
  refresh(): Promise<void>;
  /** Runs a write, then refreshes. */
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

function createStorage(props: StorageProps, client: QueryClient): Storage {
  const { logbook } = props;
  async function refresh() {
    // This follows a write that is done, so a failure here must not pass for a failure to save.
    await logbook.readProfile().then(showProfile, () => undefined);
    void client.invalidateQueries();
  }
  return {
    ...props,
    refresh,
    async change(write) {
      const result = await write(logbook);
      await refresh();
      return result;
    },
    async saveSettings(changes) {
      await logbook.updateSettings(changes);
      showProfile({ settings: { ...useProfile.getState().settings, ...changes } });
    },
  };
}

/** Gives screens the open logbook. */
export function StorageProvider({ children, ...props }: PropsWithChildren<StorageProps>) {
  const [client] = useState(() => new QueryClient({ defaultOptions: { queries: LOCAL_READS } }));
  const [storage] = useState(() => createStorage(props, client));
  return (
    <QueryClientProvider client={client}>
      <StorageContext value={storage}>{children}</StorageContext>
    </QueryClientProvider>
  );
}

/** A read that follows every change. `key` names all it depends on; `keepLast` holds the old result meanwhile. */
export function useRead<T>(
  key: readonly unknown[],
  read: (logbook: Logbook, signal: AbortSignal) => Promise<T>,
  { keepLast = false } = {},
) {
  const { logbook } = useStorage();
  return useQuery({
    queryKey: key,
    queryFn: ({ signal }) => read(logbook, signal),
    placeholderData: keepLast ? keepPreviousData : undefined,
  });
}

/** For controls that save at once. They move only when the write has succeeded. */
export function useSettingsChange(): (changes: Partial<Settings>) => void {
  const { saveSettings } = useStorage();
  const { t } = useWording();
  return (changes) => void saveSettings(changes).catch(() => showToast(t('errors.write'), 'error'));
}
