import { StyleSheet, View, type ViewProps } from 'react-native';
import { radius, space } from '../../theme';
import { useSurface, type Surface } from './surfaces';

interface CardProps extends ViewProps {
  surface?: Surface;
}

/** A rounded surface outlined in blush. */
export function Card({ surface = 'card', style, ...rest }: CardProps) {
  return <View style={[styles.card, useSurface(surface), style]} {...rest} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, padding: space.lg, gap: space.md },
});
