import { StyleSheet, View, type ViewProps } from 'react-native';

interface CoverableProps extends ViewProps {
  isCovered: boolean;
}

/** A layer that, while another covers it, is out of reach of touch, keys and screen readers. */
export function Coverable({ isCovered, style, ...rest }: CoverableProps) {
  const cover = { 'aria-hidden': isCovered, inert: isCovered };
  return (
    <View
      collapsable={false}
      {...cover}
      style={[styles.layer, isCovered && styles.covered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  covered: { pointerEvents: 'none' },
});
