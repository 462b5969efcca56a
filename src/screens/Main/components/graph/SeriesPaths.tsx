import { G, Path } from 'react-native-svg';
import { useAppearance } from '../../../../context/appearance';
import { groupBy } from '../../../../domain/collections';
import { GRADES } from '../../../../domain/grades';
import { GRADE_SHAPES, linePath, marksPath, ticksPath } from '../../../../domain/graph/paths';
import type { Scale, Span } from '../../../../domain/graph/scales';
import type { GradedPoint, Point } from '../../../../domain/graph/series';
import { GLUCOSE_STROKE, STRIPS, type Stroke } from './strokes';

interface SeriesProps<P> {
  points: P[];
  x: Scale;
  y: Scale;
  radius: number;
}

/** A line with its points, which are drawn even where there is no neighbour to join. */
export function StrokedSeries({ points, x, y, radius, stroke }: SeriesProps<Point> & { stroke: Stroke }) {
  const { colors } = useAppearance();
  const color = colors[stroke.color];
  return (
    <G>
      <Path
        d={linePath(points, x, y)}
        fill="none"
        stroke={color}
        strokeWidth={Math.min(1.5, radius)}
        strokeDasharray={stroke.dash}
        strokeLinejoin="round"
      />
      <Path
        d={marksPath(points, x, y, stroke.shape, radius)}
        fill={stroke.hollow ? colors.card : color}
        stroke={stroke.hollow ? color : undefined}
        strokeWidth={radius / 2.2}
      />
    </G>
  );
}

/** Lows are drawn last and never small, so that nothing hides one. */
const PAINT_ORDER = [...GRADES.slice(1), GRADES[0]];
const LOW_RADIUS = 2.6;

/** A grey line under points that take their grade's colour and shape. */
export function GradedSeries({ points, x, y, radius }: SeriesProps<GradedPoint>) {
  const { colors } = useAppearance();
  const byGrade = groupBy(points, (point) => point.grade);
  return (
    <G>
      <Path
        d={linePath(points, x, y)}
        fill="none"
        stroke={colors[GLUCOSE_STROKE.color]}
        strokeWidth={radius ** 2 / 8}
        strokeOpacity={0.6}
        strokeLinejoin="round"
      />
      {PAINT_ORDER.map((grade) => {
        const graded = byGrade.get(grade);
        const size = grade === 'low' ? Math.max(radius, LOW_RADIUS) : radius;
        return (
          graded && (
            <Path key={grade} d={marksPath(graded, x, y, GRADE_SHAPES[grade], size)} fill={colors[grade]} />
          )
        );
      })}
    </G>
  );
}

interface MarkerStripProps {
  type: keyof typeof STRIPS;
  positions: number[];
  x: Scale;
  lane: Span;
  radius: number;
}

/** Marks when a medication or memo was logged. Neither has a value to plot. */
export function MarkerStrip({ type, positions, x, lane: [top, bottom], radius }: MarkerStripProps) {
  const { colors } = useAppearance();
  const { color, height, cap } = STRIPS[type];
  const width = cap === 'round' ? radius + 2 : radius * 0.6;
  const path = ticksPath(positions, x, (top + bottom - height) / 2, height);
  return <Path d={path} stroke={colors[color]} strokeWidth={width} strokeLinecap={cap} />;
}
