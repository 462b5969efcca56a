import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/appearance';
import { radius, space } from '../../theme';
import { AppText } from './AppText';
import { Icon, IconTile } from './Icon';
import type { Glyph } from './icons';
import { Tappable } from './Tappable';

interface IconRowProps {
  glyph: Glyph;
  label: string;
  hint?: string;
}

/** The tile and words of a row. Large text needs the tile's room. */
function RowWords({ glyph, label, hint }: IconRowProps) {
  const { isLargeText } = useAppearance();
  return (
    <>
      {!isLargeText && <IconTile glyph={glyph} />}
      <View style={styles.words}>
        <AppText variant="strong">{label}</AppText>
        {hint !== undefined && (
          <AppText variant="detail" color="muted">
            {hint}
          </AppText>
        )}
      </View>
    </>
  );
}

/** A row that only tells. Its children stand at its end. */
export function IconRow({ children, ...words }: PropsWithChildren<IconRowProps>) {
  return (
    <View style={styles.row}>
      <RowWords {...words} />
      {children}
    </View>
  );
}

interface ActionRowProps extends IconRowProps {
  onPress(): void;
  disabled?: boolean;
}

/** A row that opens or starts something. */
export function ActionRow({ onPress, disabled, ...words }: ActionRowProps) {
  return (
    <Tappable
      label={words.label}
      accessibilityHint={words.hint}
      onPress={onPress}
      disabled={disabled}
      style={styles.row}
    >
      <RowWords {...words} />
      <Icon glyph={ChevronRight} color="muted" />
    </Tappable>
  );
}

interface SwitchRowProps extends IconRowProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** A row that is a switch from end to end. */
export function SwitchRow({ isOn, onChange, ...words }: SwitchRowProps) {
  const { colors } = useAppearance();
  return (
    <Tappable
      role="switch"
      label={words.label}
      accessibilityHint={words.hint}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
    >
      <RowWords {...words} />
      <View
        style={[
          styles.track,
          isOn && styles.trackOn,
          { backgroundColor: isOn ? colors.crimson : colors.placeholder },
        ]}
      >
        <View style={[styles.knob, { backgroundColor: colors.onFill }]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 60,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  words: { flex: 1 },
  track: { width: 52, padding: 3, borderRadius: radius.pill },
  trackOn: { alignItems: 'flex-end' },
  knob: { width: 24, height: 24, borderRadius: radius.pill },
});
