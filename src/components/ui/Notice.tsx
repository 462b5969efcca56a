import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useWording } from '../../context/wording';
import { space } from '../../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { IconTile } from './Icon';
import type { Glyph } from './icons';

interface NoticeProps {
  glyph?: Glyph;
  title: string;
  hint?: string;
}

/** An empty or failed state: what happened, and what to do next. */
export function Notice({ glyph = TriangleAlert, title, hint, children }: PropsWithChildren<NoticeProps>) {
  return (
    <View style={styles.notice}>
      <IconTile glyph={glyph} size={56} />
      <AppText variant="heading" color="heading" centered>
        {title}
      </AppText>
      {hint !== undefined && (
        <AppText color="muted" centered>
          {hint}
        </AppText>
      )}
      {children}
    </View>
  );
}

interface ReadFailureProps {
  onRetry(): unknown;
}

/** A read that failed. It never looks like an empty logbook. */
export function ReadFailure({ onRetry }: ReadFailureProps) {
  const { t } = useWording();
  return (
    <Notice title={t('errors.read')} hint={t('errors.readHint')}>
      <Button small label={t('common.retry')} onPress={() => onRetry()} />
    </Notice>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: space.sm, paddingVertical: space.xl, paddingHorizontal: space.sm },
});
