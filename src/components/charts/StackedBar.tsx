import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/appearance';
import { radius, type ColorName } from '../../theme';

interface StackedBarProps {
  parts: readonly { color: ColorName; size: number }[];
  height: number;
}

/** A rounded track shared out between coloured parts. The words around it carry the meaning. */
export function StackedBar({ parts, height }: StackedBarProps) {
  const { colors } = useAppearance();
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      {parts.map(
        ({ color, size }) =>
          size > 0 && (
            <View key={color} style={[styles.part, { flex: size, backgroundColor: colors[color] }]} />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', gap: 2, borderRadius: radius.chip, overflow: 'hidden' },
  part: { minWidth: 4 },
});
