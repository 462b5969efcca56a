import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import Cog from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import Sliders from 'lucide-react-native/icons/sliders-horizontal';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { Icon, IconDisc } from '../../../components/ui/Icon';
import type { Glyph } from '../../../components/ui/icons';
import { Tappable } from '../../../components/ui/Tappable';
import { useAppearance } from '../../../context/appearance';
import { useBackupStatus } from '../../../context/backupStatus';
import { useWording } from '../../../context/wording';
import { radius, shadows, space } from '../../../theme';
import { openInputMenu } from './InputMenu';

const DISC = 60;
/** How far the centre button stands above the bar. */
export const BAR_OVERHANG = 28;

interface BarItemProps {
  glyph: Glyph;
  label: string;
  href: string;
  /** Why the button is marked, if it is. */
  alert?: string;
}

/** Opens a screen. These are actions, not tabs, so none looks active. */
function BarItem({ glyph, label, href, alert }: BarItemProps) {
  const { colors, isLargeText } = useAppearance();
  return (
    <Tappable
      label={label}
      accessibilityHint={alert}
      onPress={() => router.navigate(href)}
      style={isLargeText ? styles.wideItem : styles.item}
    >
      {!isLargeText && <Icon glyph={glyph} size={24} color="muted" />}
      <AppText variant="tab" color="muted">
        {label}
      </AppText>
      {alert !== undefined && (
        <View
          testID="backup-due"
          style={[
            styles.dot,
            { backgroundColor: colors.accent, borderColor: colors.card },
            isLargeText ? styles.cornerDot : styles.iconDot,
          ]}
        />
      )}
    </Tappable>
  );
}

/** The raised centre button. */
function InputItem() {
  const { t } = useWording();
  return (
    <Tappable label={t('main.input')} onPress={openInputMenu} style={[styles.item, styles.raised]}>
      <View style={styles.disc}>
        <IconDisc glyph={Plus} size={DISC} />
      </View>
      <AppText variant="tab" color="accent">
        {t('main.input')}
      </AppText>
    </Tappable>
  );
}

/** Main's buttons. With large text they give up their icons and wrap. */
export function BottomBar() {
  const { colors, isLargeText } = useAppearance();
  const { t } = useWording();
  const { bottom } = useSafeAreaInsets();
  const isBackupDue = useBackupStatus()?.isDue;
  const ground = {
    backgroundColor: colors.card,
    borderTopColor: colors.blushOutline,
    paddingBottom: Math.max(bottom - space.sm, 6),
  };
  return (
    <View style={[styles.bar, ground, isLargeText && styles.wrapping]}>
      <BarItem glyph={ChartColumn} label={t('trends.title')} href="/trends" />
      <BarItem glyph={Sliders} label={t('display.title')} href="/display" />
      {!isLargeText && <InputItem />}
      <BarItem
        glyph={Share}
        label={t('export.title')}
        href="/export"
        alert={isBackupDue ? t('backup.due') : undefined}
      />
      <BarItem glyph={Cog} label={t('settings.title')} href="/settings" />
      {isLargeText && (
        <Button
          primary
          small
          glyph={Plus}
          label={t('main.input')}
          onPress={openInputMenu}
          style={styles.wideItem}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  wrapping: { flexWrap: 'wrap', paddingHorizontal: space.sm, paddingTop: space.xs },
  item: { flex: 1, justifyContent: 'flex-end', gap: 2 },
  wideItem: { flexGrow: 1, paddingHorizontal: space.sm },
  dot: { position: 'absolute', top: 4, width: 15, height: 15, borderWidth: 2, borderRadius: radius.pill },
  iconDot: { left: '50%', marginLeft: 6 },
  cornerDot: { right: 0 },
  raised: { marginTop: -BAR_OVERHANG },
  disc: { ...shadows.raised, borderRadius: radius.pill },
});
