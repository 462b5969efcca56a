import { memo } from 'react';
import Svg, { G } from 'react-native-svg';
import { Axis } from '../../../../components/charts/Axes';
import { useAppearance } from '../../../../context/appearance';
import { useWording } from '../../../../context/wording';
import { lengthOf, shiftDay, type Period } from '../../../../domain/days';
import type { GraphLayout } from '../../../../domain/graph/layout';
import { dayTicks, linearScale } from '../../../../domain/graph/scales';
import { thinned, type GraphSeries } from '../../../../domain/graph/series';
import { GlucoseLane, InsulinLane, WeightLane } from './Lanes';
import { MarkerStrip } from './SeriesPaths';

/** With fewer points of width than this to a day, its readings would be drawn over one another. */
const CROWDED = 5;
const LABEL_WIDTHS = { weekday: 32, short: 62 };

interface GraphPlotProps {
  series: GraphSeries;
  period: Period;
  layout: GraphLayout;
  width: number;
}

/** The drawing itself: every series on one run of dates. */
export const GraphPlot = memo(function GraphPlot({ series: all, period, layout, width }: GraphPlotProps) {
  const { textScale } = useAppearance();
  const { day } = useWording();
  const days = lengthOf(period);
  const plotWidth = layout.across[1] - layout.across[0];
  const series = plotWidth / days < CROWDED ? thinned(all) : all;
  const x = linearScale([0, days], layout.across);
  const roomPerPoint = plotWidth / Math.max(series.glucose.length, days);
  const radius = roomPerPoint > 4 ? 3 : roomPerPoint > 1 ? 2 : 1.25;
  const lane = { series, layout, x, radius };
  const dateStyle = days <= 7 ? 'weekday' : 'short';

  return (
    <Svg width={width} height={layout.height}>
      {series.weight.length > 0 && <WeightLane {...lane} />}
      {series.glucose.length > 0 && <GlucoseLane {...lane} />}
      {series.insulin.length > 0 && <InsulinLane {...lane} />}
      {(['medication', 'memo'] as const).map(
        (type) =>
          series[type].length > 0 && (
            <G key={type} testID={`series-${type}`}>
              <MarkerStrip type={type} positions={series[type]} x={x} lane={layout[type]} radius={radius} />
            </G>
          ),
      )}
      <Axis
        side="bottom"
        across={layout.across}
        down={[0, (layout.dates[0] + layout.dates[1]) / 2 - 5]}
        domain={[0, days]}
        ticks={dayTicks(days, Math.floor(plotWidth / (LABEL_WIDTHS[dateStyle] * textScale))).map(
          (tick) => tick + 0.5,
        )}
        format={(tick) => day(shiftDay(period.from, Math.floor(tick)), dateStyle)}
      />
    </Svg>
  );
});
