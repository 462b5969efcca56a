import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWording } from '../../context/wording';
import { radius, space } from '../../theme';
import { goBack } from '../flows/navigation';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/Button';
import { Page } from './Page';

interface ScreenProps {
  title: string;
  /** Stands at the end of the header. */
  action?: ReactNode;
  /** The index of a child that stays at the top once it is scrolled there. */
  stickyChild?: number;
  /** Stays in sight under the scrolling content, and above the keyboard. */
  footer?: ReactNode;
}

/** A screen opened from Main: a header with a way back, scrolling content and a pinned foot. */
export function Screen({ title, action, stickyChild, footer, children }: PropsWithChildren<ScreenProps>) {
  const { t } = useWording();
  const insets = useSafeAreaInsets();
  const bottom = { paddingBottom: Math.max(insets.bottom, space.md) };
  return (
    <Page>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={insets.top} style={styles.fill}>
        <View style={[styles.header, action !== undefined && styles.wrapping]}>
          <IconButton
            primary
            glyph={ChevronLeft}
            label={t('common.back')}
            onPress={goBack}
            style={styles.back}
          />
          <AppText role="heading" variant="title" color="heading" style={styles.title}>
            {title}
          </AppText>
          {action}
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          stickyHeaderIndices={stickyChild === undefined ? undefined : [stickyChild]}
          contentContainerStyle={[styles.content, !footer && bottom]}
        >
          {children}
        </ScrollView>
        {footer && <View style={[styles.footer, bottom]}>{footer}</View>}
      </KeyboardAvoidingView>
    </Page>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  wrapping: { flexWrap: 'wrap', rowGap: space.xs },
  title: { flexGrow: 1 },
  back: { borderRadius: radius.tile },
  content: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
});
