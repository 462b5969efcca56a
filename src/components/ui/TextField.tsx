import { memo } from 'react';
import { StyleSheet, TextInput, type TextInputProps, type TextStyle } from 'react-native';
import { useAppearance } from '../../context/appearance';
import { useWording } from '../../context/wording';
import { radius, space } from '../../theme';
import { useSurface } from './surfaces';

interface TextFieldProps extends TextInputProps {
  label: string;
}

/** A tinted text input. */
export const TextField = memo(function TextField({ label, style, ...rest }: TextFieldProps) {
  const { colors, scheme, typography } = useAppearance();
  const { t } = useWording();
  const surface = useSurface('field') as TextStyle;
  const { fontFamily, fontWeight, fontSize } = typography.typed.style;
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={typography.typed.maxFontSizeMultiplier}
      placeholderTextColor={colors.placeholder}
      keyboardAppearance={scheme}
      returnKeyType="done"
      inputAccessoryViewButtonLabel={t('common.done')}
      style={[
        styles.field,
        surface,
        { fontFamily, fontWeight, fontSize, color: colors.ink, outlineColor: colors.accent },
        style,
      ]}
      {...rest}
    />
  );
});

const styles = StyleSheet.create({
  field: {
    minHeight: 52,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.field,
  },
});
