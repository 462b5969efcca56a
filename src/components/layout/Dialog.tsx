import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../context/appearance';
import { useDismiss } from '../../context/overlays';
import { useWording } from '../../context/wording';
import { radius, shadows, space } from '../../theme';
import { ButtonRow, type ButtonSpec } from '../ui/ButtonRow';
import { IconDisc } from '../ui/Icon';
import type { Glyph } from '../ui/icons';
import { useSurface } from '../ui/surfaces';
import { OverlayFrame, OverlayTitle } from './OverlayFrame';
import { useEntrance } from './useEntrance';

interface DialogProps {
  title: string;
  glyph?: Glyph;
  /** They follow the button that dismisses: Cancel, or Close when there is nothing to choose. */
  buttons: ButtonSpec[];
  /** Null leaves that button out. */
  cancelLabel?: string | null;
  /** Gives the content nearly the whole width, as a calendar needs. */
  wide?: boolean;
}

/** A centred question or small form. */
export function Dialog({
  title,
  glyph,
  buttons,
  cancelLabel,
  wide,
  children,
}: PropsWithChildren<DialogProps>) {
  const { t } = useWording();
  const { isLargeText } = useAppearance();
  const { top, bottom } = useSafeAreaInsets();
  const cancel = {
    label: cancelLabel ?? t(buttons.length > 0 ? 'common.cancel' : 'common.close'),
    onPress: useDismiss(),
  };
  const entrance = useEntrance(space.md);
  return (
    <OverlayFrame
      title={title}
      style={[styles.frame, { paddingTop: top + space.md, paddingBottom: bottom + space.md }]}
    >
      <Animated.View style={[styles.dialog, useSurface('dialog'), entrance.style]}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, wide && styles.wide]}
        >
          {glyph && !isLargeText && (
            <View style={styles.emblem}>
              <IconDisc glyph={glyph} size={56} />
            </View>
          )}
          <OverlayTitle title={title} centered />
          {children}
        </ScrollView>
        <View style={styles.foot}>
          <ButtonRow buttons={[cancelLabel !== null && cancel, ...buttons]} />
        </View>
      </Animated.View>
    </OverlayFrame>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.md },
  dialog: { ...shadows.floating, width: '100%', maxWidth: 356, flexShrink: 1, borderRadius: radius.dialog },
  content: { gap: space.md, padding: space.xl, paddingBottom: space.sm },
  foot: { padding: space.xl, paddingTop: space.sm },
  wide: { paddingHorizontal: space.md },
  emblem: { alignItems: 'center' },
});
