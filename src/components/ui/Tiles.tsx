import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/appearance';
import { radius, space } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';

export interface Tile {
  label: string;
  figure: string;
  unit?: string;
  note?: string;
  isHighlighted?: boolean;
}

interface TilesProps {
  tiles: readonly Tile[];
}

/** Labelled figures, two across, or one when the text is large. */
export function Tiles({ tiles }: TilesProps) {
  const { isLargeText } = useAppearance();
  return (
    <View style={styles.grid}>
      {tiles.map(({ label, figure, unit, note, isHighlighted }) => (
        <Card
          key={label}
          testID="tile"
          accessible
          surface={isHighlighted ? 'chosen' : 'card'}
          style={[styles.tile, isLargeText && styles.wide]}
        >
          <AppText variant="label" color="muted">
            {label}
          </AppText>
          <AppText variant="figure">
            {figure}
            {unit !== undefined && <AppText variant="detail" color="muted">{` ${unit}`}</AppText>}
          </AppText>
          {note !== undefined && (
            <AppText variant="detail" color="muted">
              {note}
            </AppText>
          )}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    gap: 0,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.field,
  },
  wide: { flexBasis: '100%' },
});
