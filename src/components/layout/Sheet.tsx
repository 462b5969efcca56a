import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../context/appearance';
import { useDismiss } from '../../context/overlays';
import { useWording } from '../../context/wording';
import { column, radius, space } from '../../theme';
import { IconButton } from '../ui/Button';
import { useSurface } from '../ui/surfaces';
import { OverlayFrame, OverlayTitle } from './OverlayFrame';
import { useEntrance } from './useEntrance';

const DRAG_TO_CLOSE = 80;

interface SheetProps {
  title: string;
  /** Stays in sight above the scrolling content. */
  pinned?: ReactNode;
  scrollRef?: Ref<ScrollView>;
}

/** A panel that rises from the bottom. Dragging its head down closes it. */
export function Sheet({ title, pinned, scrollRef, children }: PropsWithChildren<SheetProps>) {
  const { colors } = useAppearance();
  const { t } = useWording();
  const { top, bottom } = useSafeAreaInsets();
  const dismiss = useDismiss();
  const { shift, style } = useEntrance(120);
  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(10)
    .onUpdate((event) => shift.set(Math.max(0, event.translationY)))
    .onEnd((event) => (event.translationY > DRAG_TO_CLOSE ? dismiss() : shift.set(withTiming(0))));

  return (
    <OverlayFrame title={title} closesOnVeil style={[styles.frame, { paddingTop: top + space.xxl }]}>
      <Animated.View style={[styles.sheet, useSurface('dialog'), style]}>
        <GestureDetector gesture={drag}>
          <View collapsable={false}>
            <View style={[styles.grip, { backgroundColor: colors.fieldOutline }]} />
            <View style={styles.head}>
              <OverlayTitle title={title} />
              <IconButton glyph={X} label={t('common.close')} onPress={dismiss} />
            </View>
          </View>
        </GestureDetector>
        {pinned && <View style={styles.pinned}>{pinned}</View>}
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: bottom + space.lg }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </OverlayFrame>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'flex-end' },
  sheet: {
    ...column,
    flexShrink: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  grip: { alignSelf: 'center', width: 40, height: 4, marginTop: space.sm, borderRadius: radius.pill },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
  },
  pinned: { paddingHorizontal: space.xl, paddingBottom: space.xs },
  content: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.xs },
});
