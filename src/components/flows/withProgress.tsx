import { StyleSheet, View } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { useAppearance } from '../../context/appearance';
import { openOverlay } from '../../context/overlays';
import type { Progress } from '../../services/database/bulk';
import { radius } from '../../theme';
import { Dialog } from '../layout/Dialog';

/** A bar that fills as the job reports. */
function ProgressDialog({ title, progress }: { title: string; progress: StoreApi<number> }) {
  const { colors } = useAppearance();
  const percent = useStore(progress);
  return (
    <Dialog title={title} buttons={[]} cancelLabel={null}>
      <View
        accessible
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={[styles.track, { backgroundColor: colors.neutral }]}
      >
        <View style={[styles.fill, { width: `${Math.max(percent, 5)}%`, backgroundColor: colors.accent }]} />
      </View>
    </Dialog>
  );
}

/** Holds the screen with a progress bar while a job runs. Going back does not close it. */
export async function withProgress<T>(title: string, job: (onProgress: Progress) => Promise<T>): Promise<T> {
  const progress = createStore(() => 0);
  const close = openOverlay(<ProgressDialog title={title} progress={progress} />, () => undefined);
  try {
    return await job((fraction) => progress.setState(Math.round(fraction * 20) * 5));
  } finally {
    close();
  }
}

const styles = StyleSheet.create({
  track: { height: 12, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: 12 },
});
