import { useCallback, useEffect, useState } from 'react';
import { showProfile } from '../../../context/profile';
import { useServices } from '../../../context/services';
import { NewerVersionError } from '../../../services/database/schema';
import { openLogbook, type OpenLogbook } from '../../../services/logbook/open';
import type { DatabaseFiles } from '../../../services/services';

type Launch = { status: 'opening' } | { status: 'unreadable' | 'newer' } | ({ status: 'open' } & OpenLogbook);

async function tryToOpen(databases: DatabaseFiles): Promise<Launch> {
  try {
    const { profile, ...opened } = await openLogbook(await databases.open());
    showProfile(profile);
    return { status: 'open', ...opened };
  } catch (error) {
    return { status: error instanceof NewerVersionError ? 'newer' : 'unreadable' };
  }
}

/** The connection outlives the root component, which mounts again after a crash or a restarted activity. */
const attempts = new WeakMap<DatabaseFiles, Promise<Launch>>();

/** Opens the logbook once. `relaunch` is for after a failure, or after its file was closed and replaced. */
export function useLaunch() {
  const { databases } = useServices();
  const [launch, setLaunch] = useState<Launch>({ status: 'opening' });

  useEffect(() => {
    if (launch.status !== 'opening') return;
    const attempt = attempts.get(databases) ?? tryToOpen(databases);
    attempts.set(databases, attempt);
    void attempt.then(setLaunch);
  }, [databases, launch]);

  const relaunch = useCallback(() => {
    attempts.delete(databases);
    setLaunch({ status: 'opening' });
  }, [databases]);

  return { launch, relaunch };
}
