import { openOverlay } from '../../context/overlays';
import type { Progress } from '../../domain/slices';
import { Dialog } from '../layout/Dialog';
import { createMeter, ProgressBar } from '../ui/ProgressBar';

/** Holds the screen with a progress bar while a job runs. Going back does not close it. */
export async function withProgress<T>(title: string, job: (onProgress: Progress) => Promise<T>): Promise<T> {
  const meter = createMeter();
  const dialog = (
    <Dialog title={title} buttons={[]} cancelLabel={null}>
      <ProgressBar label={title} meter={meter} />
    </Dialog>
  );
  const close = openOverlay(dialog, () => undefined);
  try {
    return await job(meter.report);
  } finally {
    close();
  }
}
