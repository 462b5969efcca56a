import { useRef } from 'react';
import { showToast } from './toasts';
import { useWording } from './wording';

// Android garbles SQLite's error numbers, so the words are matched.
const isDiskFull = (error: unknown) => /disk is full|no space left|enough space/i.test(String(error));

/** Runs what a tap starts: once, however often it is tapped, and with a failure shown. */
export function useAction() {
  const { t } = useWording();
  const running = useRef(false);

  async function run<T>(
    action: () => Promise<T>,
    failure: string = t('errors.write'),
  ): Promise<T | undefined> {
    if (running.current) return undefined;
    running.current = true;
    try {
      return await action();
    } catch (error) {
      showToast(isDiskFull(error) ? t('errors.diskFull') : failure, 'error');
      return undefined;
    } finally {
      running.current = false;
    }
  }

  return { run };
}
