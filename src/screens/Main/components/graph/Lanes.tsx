import { G, Line, Rect } from 'react-native-svg';
import { Axis, ChartText } from '../../../../components/charts/Axes';
import { useAppearance } from '../../../../context/appearance';
import { useSettings } from '../../../../context/profile';
import { useWording } from '../../../../context/wording';
import type { GraphLayout } from '../../../../domain/graph/layout';
import { fitAxis, linearScale, type Scale, type Span } from '../../../../domain/graph/scales';
import type { GraphSeries, Point } from '../../../../domain/graph/series';
import { MEASURES } from '../../../../domain/measures';
import { GradedSeries, StrokedSeries } from './SeriesPaths';
import { insulinStroke, WEIGHT_STROKE } from './strokes';

interface LaneProps {
  series: GraphSeries;
  layout: GraphLayout;
  x: Scale;
  radius: number;
}

const heights = (points: Point[]) => points.map((point) => point.y);
const upwards = ([top, bottom]: Span): Span => [bottom, top];

/** Glucose on the left axis, with the user's low limit as a guide. */
export function GlucoseLane({ series, layout: { across, values }, x, radius }: LaneProps) {
  const { colors } = useAppearance();
  const { number } = useWording();
  const { glucoseUnit, lowLimit } = useSettings();
  const { factor } = MEASURES[glucoseUnit];
  const axis = fitAxis([lowLimit / factor, ...heights(series.glucose)], 80 / factor, 4);
  const y = linearScale(axis.domain, upwards(values));
  const guide = y(lowLimit / factor);
  return (
    <G>
      <Axis side="left" across={across} down={values} {...axis} format={number} grid />
      <Line x1={across[0]} x2={across[1]} y1={guide} y2={guide} stroke={colors.low} strokeDasharray="4 4" />
      <G testID="series-glucose">
        <GradedSeries points={series.glucose} x={x} y={y} radius={radius} />
      </G>
    </G>
  );
}

/** Weight on its own axis: the right one, unless it has the plot to itself. */
export function WeightLane({ series, layout: { across, values }, x, radius }: LaneProps) {
  const { number } = useWording();
  const isAlone = series.glucose.length === 0;
  const axis = fitAxis(heights(series.weight), 3, 4);
  const y = linearScale(axis.domain, upwards(values));
  return (
    <G>
      <Axis
        side={isAlone ? 'left' : 'right'}
        across={across}
        down={values}
        {...axis}
        format={number}
        grid={isAlone}
      />
      <G testID="series-weight">
        <StrokedSeries points={series.weight} x={x} y={y} radius={radius * 0.75} stroke={WEIGHT_STROKE} />
      </G>
    </G>
  );
}

/** A line per insulin, from zero to the largest dose, which is labelled. Its own ground sets it apart from glucose. */
export function InsulinLane({ series, layout: { across, insulin }, x, radius }: LaneProps) {
  const { colors, textScale } = useAppearance();
  const { number } = useWording();
  const top = insulin[0] + 5 * textScale;
  const most = Math.max(1, ...series.insulin.flatMap((line) => heights(line.points)));
  const y = linearScale([0, most], [insulin[1] - 2, insulin[0] + 11 * textScale]);
  return (
    <G>
      <Rect y={top} width={across[1]} height={insulin[1] - top} rx={5} fill={colors.blush} />
      <ChartText
        x={across[0] - 3}
        y={y(most) + 2 * textScale}
        text={number(most)}
        anchor="end"
        color="accent"
      />
      <G testID="series-insulin">
        {series.insulin.map(({ medicationId, points }, index) => (
          <StrokedSeries
            key={medicationId}
            points={points}
            x={x}
            y={y}
            radius={radius * 0.6}
            stroke={insulinStroke(index)}
          />
        ))}
      </G>
    </G>
  );
}
