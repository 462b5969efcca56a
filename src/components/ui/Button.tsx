import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, TARGET } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import type { Glyph } from './icons';
import { useSurface } from './surfaces';
import { Tappable } from './Tappable';

interface ButtonProps {
  label: string;
  onPress(): void;
  /** The main action of a screen or dialog is crimson; the others are blush. */
  primary?: boolean;
  glyph?: Glyph;
  small?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A pill button with words. */
export function Button({ label, primary, glyph, small, style, ...rest }: ButtonProps) {
  const surface = useSurface(primary ? 'crimson' : 'blush');
  const color = primary ? 'onFill' : 'accent';
  return (
    <Tappable label={label} style={[styles.button, small && styles.small, surface, style]} {...rest}>
      {glyph && <Icon glyph={glyph} color={color} />}
      <AppText variant="strong" color={color} centered>
        {label}
      </AppText>
    </Tappable>
  );
}

interface IconButtonProps extends Omit<ButtonProps, 'small'> {
  glyph: Glyph;
}

/** A round button with an icon alone. */
export function IconButton({ glyph, primary, style, ...rest }: IconButtonProps) {
  const surface = useSurface(primary ? 'crimson' : 'blush');
  return (
    <Tappable style={[styles.round, surface, style]} {...rest}>
      <Icon glyph={glyph} size={22} color={primary ? 'onFill' : 'accent'} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: space.sm,
    minHeight: 52,
    maxWidth: '100%',
    paddingHorizontal: 14,
    paddingVertical: space.xs,
    borderRadius: 28,
  },
  small: { minHeight: TARGET },
  round: { width: TARGET, height: TARGET, borderRadius: radius.pill },
});
