import { useRef, useState } from 'react';
import { showToast } from './toasts';
import { useWording } from './wording';

// Android garbles SQLite's error numbers, so the words are matched.
const isDiskFull = (error: unknown) => /disk is full|no space left|enough space/i.test(String(error));

/** Runs what a tap starts: once, however often it is tapped, and with a failure shown. */
export function useAction() {
  const { t } = useWording();
  const running = useRef(false);
  const [isBusy, setBusy] = useState(false);

  async function run(action: () => Promise<unknown>, failure: string = t('errors.write')): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await action();
    } catch (error) {
      showToast(isDiskFull(error) ? t('errors.diskFull') : failure, 'error');
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, isBusy };
}
