import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useSurface } from './surfaces';
import { Tappable } from './Tappable';

interface TickTileProps {
  label: string;
  ticked: boolean;
  onToggle(): void;
  style?: StyleProp<ViewStyle>;
}

/** A checkbox as large as a button. */
export function TickTile({ label, ticked, onToggle, style }: TickTileProps) {
  const surface = useSurface(ticked ? 'chosen' : 'card');
  return (
    <Tappable
      role="checkbox"
      label={label}
      aria-checked={ticked}
      onPress={onToggle}
      style={[styles.tile, surface, style]}
    >
      <Icon glyph={ticked ? SquareCheck : Square} size={22} color={ticked ? 'accent' : 'muted'} />
      <AppText variant="strong">{label}</AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.tile,
  },
});
