import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { useAppearance } from '../../context/appearance';
import { radius } from '../../theme';

/** Carries a job's progress to its bar, in steps, without drawing anything else again. */
export function createMeter() {
  const percent = createStore(() => 0);
  return { percent, report: (fraction: number) => percent.setState(Math.round(fraction * 20) * 5) };
}

interface ProgressBarProps {
  label: string;
  meter: ReturnType<typeof createMeter>;
}

/** A bar that fills as a job reports. */
export function ProgressBar({ label, meter }: ProgressBarProps) {
  const { colors } = useAppearance();
  const percent = useStore(meter.percent);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.neutral }]}
    >
      <View style={[styles.fill, { width: `${Math.max(percent, 5)}%`, backgroundColor: colors.accent }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 12, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { height: 12 },
});
