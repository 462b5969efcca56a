import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../context/appearance';
import { hideToast, useToast, type Toast } from '../../context/toasts';
import { column, radius, shadows, space } from '../../theme';
import { AppText } from '../ui/AppText';
import { useAnnouncement } from '../ui/FieldMessage';
import { Icon } from '../ui/Icon';
import { useEntrance } from './useEntrance';

const TONES = {
  success: { glyph: CircleCheck, fill: 'successFill', lasts: 3000 },
  info: { glyph: Info, fill: 'infoFill', lasts: 4000 },
  error: { glyph: CircleAlert, fill: 'crimson', lasts: 8000 },
} as const;

/** One outcome, shown and spoken for a few seconds. */
function ToastBanner({ text, tone }: Toast) {
  const { colors } = useAppearance();
  const { glyph, fill, lasts } = TONES[tone];
  const entrance = useEntrance(-25);
  useAnnouncement(text);
  useEffect(() => {
    const timer = setTimeout(hideToast, lasts);
    return () => clearTimeout(timer);
  }, [lasts]);

  return (
    <Animated.View
      accessible
      role="alert"
      style={[styles.toast, { backgroundColor: colors[fill] }, entrance.style]}
    >
      <Icon glyph={glyph} color="onFill" />
      <AppText variant="label" color="onFill">
        {text}
      </AppText>
    </Animated.View>
  );
}

/** Draws the toast over everything. Taps pass through it, so it never slows the next entry. */
export function ToastHost() {
  const { toast } = useToast();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.host, { top: top + space.sm }]}>
      {toast && <ToastBanner key={toast.id} {...toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { ...column, position: 'absolute', paddingHorizontal: space.lg, pointerEvents: 'none' },
  toast: {
    ...shadows.raised,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 48,
    padding: space.md,
    borderRadius: radius.field,
  },
});
