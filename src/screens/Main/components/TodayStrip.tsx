import { StyleSheet, View } from 'react-native';
import { SlotCell } from '../../../components/records/SlotCell';
import { AppText } from '../../../components/ui/AppText';
import { Placeholder } from '../../../components/ui/Loaded';
import { useSurface } from '../../../components/ui/surfaces';
import { useAppearance } from '../../../context/appearance';
import { useClock, useDoseDay, useToday } from '../../../context/clock';
import { useRead } from '../../../context/storage';
import { useWording } from '../../../context/wording';
import { timeOf } from '../../../domain/days';
import { glucoseAt } from '../../../domain/records';
import { GLUCOSE_SLOTS_BY_MEAL, glucoseSlotAt, type GlucoseSlot } from '../../../domain/slots';
import { mealHeading, sideOfMeal } from '../../../i18n/describe';
import { radius, space, TARGET } from '../../../theme';

const CELL_HEIGHT = 51;

/** Today's seven slots, with the one that is due marked. In the small hours, bedtime is last night's. */
export function TodayStrip() {
  const wording = useWording();
  const { textScale } = useAppearance();
  const [plain, marked] = [useSurface('card'), useSurface('chosen')];
  const [today, bedtimeDay] = [useToday(), useDoseDay()];
  const current = useClock((now) => glucoseSlotAt(timeOf(now)));
  const period = { from: bedtimeDay, to: today };
  const { data: records, isError } = useRead(['strip', period], (logbook) =>
    logbook.readPeriod(period, ['glucose']),
  );
  // The card above reports a failed read. Empty cells would say that nothing is logged.
  if (isError) return null;
  if (!records) return <Placeholder height={CELL_HEIGHT + 17} />;

  const cell = (slot: GlucoseSlot) => {
    const date = slot === 'bedtime' ? bedtimeDay : today;
    const reading = glucoseAt(records, date, slot);
    const isDue = !reading && slot === (current === 'none' ? 'bedtime' : current);
    return (
      <SlotCell
        key={slot}
        slot={slot}
        reading={reading}
        caption={date === today ? sideOfMeal(slot, wording) || ' ' : wording.day(date, 'short')}
        remark={isDue && wording.t('strip.due')}
        style={[styles.cell, isDue ? marked : plain]}
      />
    );
  };

  return (
    <View testID="today-strip" role="group" aria-label={wording.t('strip.title')} style={styles.strip}>
      {GLUCOSE_SLOTS_BY_MEAL.map(({ meal, slots }) => (
        <View
          key={meal}
          style={{
            flexGrow: slots.length,
            flexBasis: slots.length * (Math.max(TARGET, 41 * textScale) + 2) - 2,
          }}
        >
          <AppText aria-hidden variant="tab" color="heading" centered>
            {mealHeading(meal, wording)}
          </AppText>
          <View style={styles.cells}>{slots.map(cell)}</View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, marginTop: -2 },
  cells: { flexGrow: 1, flexDirection: 'row', gap: 2 },
  cell: {
    minHeight: CELL_HEIGHT,
    justifyContent: 'flex-start',
    paddingVertical: 2,
    borderRadius: radius.tile,
  },
});
