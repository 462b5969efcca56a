// A whole series is one SVG path, so a year costs as few views as a week.
import type { Grade } from '../grades';
import type { Scale } from './scales';
import type { Point } from './series';

export type Shape = 'circle' | 'square' | 'diamond' | 'triangleUp' | 'triangleDown';

export const GRADE_SHAPES: Record<Grade, Shape> = {
  excellent: 'circle',
  good: 'square',
  fair: 'diamond',
  poor: 'triangleUp',
  low: 'triangleDown',
};

const px = (value: number) => Math.round(value * 10) / 10;

/** A shape of radius `r` around the pen's position. Sizes are balanced by eye. */
export function outlineOf(shape: Shape, r: number): string {
  if (shape === 'circle') return `m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
  const s = px(r * (shape === 'square' ? 0.9 : 1.3));
  if (shape === 'square') return `m${-s} ${-s}h${2 * s}v${2 * s}h${-2 * s}z`;
  if (shape === 'diamond') return `m0 ${-s}l${s} ${s}l${-s} ${s}l${-s} ${-s}z`;
  const tip = shape === 'triangleUp' ? -s : s;
  return `m0 ${tip}l${s} ${px(-1.8 * tip)}h${-2 * s}z`;
}

export function marksPath(
  points: readonly Point[],
  x: Scale,
  y: Scale,
  shape: Shape,
  radius: number,
): string {
  const outline = outlineOf(shape, radius);
  return points.map((point) => `M${px(x(point.x))} ${px(y(point.y))}${outline}`).join('');
}

/** Joins points within a day and across adjacent days. A day without a value breaks the line. */
export function linePath(points: readonly Point[], x: Scale, y: Scale): string {
  return points
    .map((point, index) => {
      const previous = points[index - 1];
      const joins = previous !== undefined && Math.floor(point.x) - Math.floor(previous.x) <= 1;
      return `${joins ? 'L' : 'M'}${px(x(point.x))} ${px(y(point.y))}`;
    })
    .join('');
}

export const ticksPath = (positions: readonly number[], x: Scale, top: number, height: number): string =>
  positions.map((position) => `M${px(x(position))} ${px(top)}v${height}`).join('');
