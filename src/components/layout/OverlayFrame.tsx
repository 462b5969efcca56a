import { useEffect, useRef, type PropsWithChildren } from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useAppearance } from '../../context/appearance';
import { useDismiss } from '../../context/overlays';
import { useServices } from '../../context/services';
import { AppText } from '../ui/AppText';

interface OverlayFrameProps {
  title: string;
  /** Whether a tap on the veil dismisses it. A stray tap should not throw typed text away. */
  closesOnVeil?: boolean;
  style: StyleProp<ViewStyle>;
}

/** What sheets and dialogs share: the veil, the dialog role, and room for the keyboard. */
export function OverlayFrame({ title, closesOnVeil, style, children }: PropsWithChildren<OverlayFrameProps>) {
  const { colors } = useAppearance();
  const dismiss = useDismiss();
  return (
    <KeyboardAvoidingView behavior="padding" style={[styles.fill, { backgroundColor: colors.veil }]}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={dismiss}
        style={[styles.fill, style]}
      >
        {closesOnVeil && (
          <Pressable
            aria-hidden
            accessible={false}
            tabIndex={-1}
            onPress={dismiss}
            style={StyleSheet.absoluteFill}
          />
        )}
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

interface OverlayTitleProps {
  title: string;
  centered?: boolean;
}

/** An overlay's title, which takes the focus when the overlay opens. */
export function OverlayTitle({ title, centered }: OverlayTitleProps) {
  const { shell } = useServices();
  const view = useRef<View>(null);
  useEffect(() => (view.current ? shell.moveFocus(view.current) : undefined), [shell]);
  return (
    <View ref={view} accessible role="heading" tabIndex={-1} style={[styles.title, !centered && styles.fill]}>
      <AppText variant="title" color="heading" centered={centered}>
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  title: { outlineWidth: 0, outlineStyle: 'solid' },
});
