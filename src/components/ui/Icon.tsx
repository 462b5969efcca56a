import { LinearGradient } from 'expo-linear-gradient';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/appearance';
import { gradients, radius, type ColorName } from '../../theme';
import type { Glyph } from './icons';

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
}

/** A decorative outline icon. The words beside it carry the meaning. */
export const Icon = memo(function Icon({ glyph: Drawing, size = 20, color = 'accent' }: IconProps) {
  const { colors, textScale } = useAppearance();
  return (
    <View aria-hidden>
      <Drawing size={size * Math.min(textScale, 1.3)} color={colors[color]} strokeWidth={2.1} />
    </View>
  );
});

/** An icon on a blush tile. */
export function IconTile({ glyph, size = 38 }: Omit<IconProps, 'color'>) {
  const { colors } = useAppearance();
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors.blush }]}>
      <Icon glyph={glyph} size={size / 2} />
    </View>
  );
}

/** A white icon on a gradient circle. */
export function IconDisc({ glyph, size = 44 }: Omit<IconProps, 'color'>) {
  return (
    <LinearGradient
      {...gradients.bright}
      style={[styles.tile, { width: size, height: size, borderRadius: size / 2 }]}
    >
      <Icon glyph={glyph} size={size / 2} color="onFill" />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
});
