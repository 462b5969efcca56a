import type { Shape } from '../../../../domain/graph/paths';
import type { ColorName } from '../../../../theme';

/** How a series is drawn, in the plot and in the legend. Dash and shape differ as well as colour. */
export interface Stroke {
  color: ColorName;
  dash?: string;
  shape: Shape;
  hollow?: boolean;
}

export const GLUCOSE_STROKE: Stroke = { color: 'muted', shape: 'circle' };
export const WEIGHT_STROKE: Stroke = { color: 'heading', dash: '2 3', shape: 'circle', hollow: true };

const INSULIN_STROKES: [Stroke, ...Stroke[]] = [
  { color: 'accent', shape: 'circle' },
  { color: 'ink', dash: '5 3', shape: 'square' },
  { color: 'accent', dash: '1 3', shape: 'diamond', hollow: true },
  { color: 'ink', dash: '7 2 1 2', shape: 'square', hollow: true },
];

export const insulinStroke = (index: number): Stroke =>
  INSULIN_STROKES[index % INSULIN_STROKES.length] ?? INSULIN_STROKES[0];

export const STRIPS = {
  medication: { color: 'muted', height: 4, cap: 'square' },
  memo: { color: 'fieldOutline', height: 0.1, cap: 'round' },
} as const;
