import { StyleSheet, Text, type TextProps } from 'react-native';
import { useAppearance } from '../../context/appearance';
import type { ColorName, TextVariant } from '../../theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
}

/** All text: the app's font, a theme colour and the user's text size. It wraps rather than overflows. */
export function AppText({ variant = 'body', color = 'ink', centered, style, ...rest }: AppTextProps) {
  const { colors, typography } = useAppearance();
  const type = typography[variant];
  return (
    <Text
      maxFontSizeMultiplier={type.maxFontSizeMultiplier}
      style={[styles.text, type.style, { color: colors[color] }, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
