import { useState } from 'react';
import { useLeave } from '../../../components/flows/useLeave';
import { useAction } from '../../../context/action';
import { useSettings } from '../../../context/profile';
import { useStorage } from '../../../context/storage';
import type { Settings } from '../../../domain/settings';

/** The choices on screen, which take effect only on Apply. */
export function useDisplayChoices() {
  const settings = useSettings();
  const { saveSettings } = useStorage();
  const { run } = useAction();
  const [changes, setChanges] = useState<Partial<Settings>>({});
  const { leave } = useLeave(Object.keys(changes).length > 0);
  return {
    choices: { ...settings, ...changes },
    choose: (more: Partial<Settings>) => setChanges({ ...changes, ...more }),
    apply: () => run(() => saveSettings(changes).then(leave)),
    cancel: leave,
  };
}
