import { useMemo, useRef, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useAppearance } from '../../../../context/appearance';
import { useSettings } from '../../../../context/profile';
import { useWording } from '../../../../context/wording';
import { daysBetween, lengthOf, nearestDay, shiftDay, type Day, type Period } from '../../../../domain/days';
import { layOutGraph, typesIn } from '../../../../domain/graph/layout';
import { linearScale } from '../../../../domain/graph/scales';
import { buildSeries } from '../../../../domain/graph/series';
import { isGlucose, type LogRecord } from '../../../../domain/records';
import { describeAmount, spaced } from '../../../../i18n/describe';
import { DayDetails } from './DayDetails';
import { GraphPlot } from './GraphPlot';
import { Legend } from './Legend';

interface GraphProps {
  /** Oldest first, and at least one. */
  records: LogRecord[];
  period: Period;
  width: number;
}

/** The plot and its legend. Pressing it shows the values of the nearest day that has any. */
export function Graph({ records, period, width }: GraphProps) {
  const { colors, textScale } = useAppearance();
  const settings = useSettings();
  const wording = useWording();
  const { t } = wording;
  const [chosenDay, chooseDay] = useState<Day>();
  const touchX = useRef<number>(undefined);

  const series = useMemo(() => buildSeries(records, period, settings), [records, period, settings]);
  const layout = useMemo(() => layOutGraph(series, width, textScale), [series, width, textScale]);
  const recordedDays = useMemo(() => [...new Set(records.map((record) => record.date))], [records]);
  const day = recordedDays.find((recorded) => recorded === chosenDay);
  const x = linearScale([0, lengthOf(period)], layout.across);

  function inspect() {
    // A key or a screen reader presses nowhere in particular, and gets the last day.
    const dayNumber = linearScale(layout.across, [0, lengthOf(period)])(touchX.current ?? width);
    chooseDay(nearestDay(recordedDays, shiftDay(period.from, Math.floor(dayNumber))));
  }

  const glucose = records.filter(isGlucose).map((record) => record.value);
  const spoken = (mgdl: number) => describeAmount('glucose', mgdl, settings, wording).spoken;
  const summary = spaced(
    t('graph.summary', {
      period: wording.period(period),
      series: wording.list(typesIn(series).map((type) => t(`types.${type}`))),
    }),
    glucose.length > 0
      ? t('graph.glucoseSummary', {
          lowest: spoken(Math.min(...glucose)),
          highest: spoken(Math.max(...glucose)),
        })
      : '',
  );

  return (
    <>
      <Pressable
        role="button"
        aria-label={summary}
        accessibilityHint={t('graph.hint')}
        onPressIn={({ nativeEvent }) => (touchX.current = nativeEvent.locationX)}
        onPress={inspect}
      >
        <View aria-hidden style={styles.plot}>
          {day && (
            <View
              style={[
                styles.cursor,
                { left: x(daysBetween(period.from, day) + 0.5) - 1, backgroundColor: colors.fieldOutline },
              ]}
            />
          )}
          <GraphPlot series={series} period={period} layout={layout} width={width} />
        </View>
      </Pressable>
      <Legend series={series} />
      {day && <DayDetails day={day} days={recordedDays} records={records} onChoose={chooseDay} />}
    </>
  );
}

const styles = StyleSheet.create({
  // A touch's position is measured from the view that it lands on, which must be the whole plot.
  plot: { pointerEvents: 'none' },
  cursor: { position: 'absolute', top: 0, bottom: '11%', width: 2 },
});
