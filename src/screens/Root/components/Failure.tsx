import type { PropsWithChildren } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../../components/ui/Button';
import { Notice } from '../../../components/ui/Notice';
import { useAppearance } from '../../../context/appearance';
import { useWording } from '../../../context/wording';
import { column, space } from '../../../theme';

const MESSAGES = {
  unreadable: ['errors.open', 'errors.openHint'],
  newer: ['errors.open', 'errors.newerLogbook'],
  crash: ['errors.crash', 'errors.crashHint'],
} as const;

interface FailureProps {
  cause: keyof typeof MESSAGES;
  onRetry(): void;
}

/** A whole-screen failure, with the ways out of it. */
export function Failure({ cause, onRetry, children }: PropsWithChildren<FailureProps>) {
  const { colors } = useAppearance();
  const { t } = useWording();
  const [title, hint] = MESSAGES[cause];
  return (
    <SafeAreaView style={[styles.page, { backgroundColor: colors.page }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Notice title={t(title)} hint={t(hint)} />
        <Button primary label={t('common.retry')} onPress={onRetry} />
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  content: { ...column, flexGrow: 1, justifyContent: 'center', gap: space.sm, padding: space.xxl },
});
