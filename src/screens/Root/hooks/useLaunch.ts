import { useCallback, useEffect, useRef, useState } from 'react';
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

/** Opens the logbook once, and again only when the user retries after a failure. */
export function useLaunch() {
  const { databases } = useServices();
  const [launch, setLaunch] = useState<Launch>({ status: 'opening' });
  const isUnderWay = useRef(false);

  const open = useCallback(() => {
    if (isUnderWay.current) return;
    isUnderWay.current = true;
    void tryToOpen(databases).then((result) => {
      isUnderWay.current = result.status === 'open';
      setLaunch(result);
    });
  }, [databases]);

  useEffect(open, [open]);
  return { launch, retry: open };
}
