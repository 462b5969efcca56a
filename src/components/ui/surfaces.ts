import type { ViewStyle } from 'react-native';
import { useAppearance } from '../../context/appearance';
import type { ColorName } from '../../theme';

const SURFACES = {
  card: ['card', 'blushOutline'],
  blush: ['blush', 'blushOutline'],
  chosen: ['blush', 'accent'],
  field: ['blush', 'fieldOutline'],
  crimson: ['crimson', 'crimson'],
  dialog: ['dialog', 'blushOutline'],
} satisfies Record<string, [fill: ColorName, outline: ColorName]>;

export type Surface = keyof typeof SURFACES;

/** The fill and outline of one of the app's surfaces. Outlines, not shadows, give depth. */
export function useSurface(surface: Surface): ViewStyle {
  const { colors } = useAppearance();
  const [fill, outline] = SURFACES[surface];
  return { backgroundColor: colors[fill], borderColor: colors[outline], borderWidth: 1 };
}
