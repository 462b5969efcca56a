import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RecordLine } from '../../../components/records/RecordLine';
import { SlotCell } from '../../../components/records/SlotCell';
import { AppText } from '../../../components/ui/AppText';
import { useAppearance } from '../../../context/appearance';
import { useWording } from '../../../context/wording';
import type { Day } from '../../../domain/days';
import { glucoseAt, identityOf, type LogRecord } from '../../../domain/records';
import { GLUCOSE_SLOTS, isAfterMeal } from '../../../domain/slots';
import { space } from '../../../theme';

export const DATE_WIDTH = 38;

interface NotebookRowProps {
  date: Day;
  records: LogRecord[];
}

/** A day's seven cells, over its extra checks and memo. With large text the cells wrap, and name themselves. */
export const NotebookRow = memo(function NotebookRow({ date, records }: NotebookRowProps) {
  const { t, day } = useWording();
  const { colors, isLargeText } = useAppearance();
  const fullDate = day(date, 'full');
  const rule = { borderColor: colors.blushOutline };
  const notes = records.filter((record) => record.type !== 'glucose');
  return (
    <View style={[styles.day, rule]}>
      <View style={[styles.cells, isLargeText && styles.wrapping]}>
        <View style={[styles.date, isLargeText && styles.wholeLine, { backgroundColor: colors.blush }]}>
          <AppText variant="label" color="heading">
            {isLargeText ? fullDate : Number(date.slice(8))}
          </AppText>
          {!isLargeText && (
            <AppText variant="axis" color="muted">
              {day(date, 'weekday')}
            </AppText>
          )}
        </View>
        {GLUCOSE_SLOTS.map((slot) => (
          <SlotCell
            key={slot}
            slot={slot}
            date={date}
            reading={glucoseAt(records, date, slot)}
            caption={isLargeText ? t(`slots.${slot}`) : undefined}
            remark={fullDate}
            style={isLargeText ? styles.half : !isAfterMeal(slot) && [styles.mealStart, rule]}
          />
        ))}
      </View>
      {notes.length > 0 && (
        <View style={[styles.notes, { backgroundColor: colors.blush }]}>
          {notes.map((record) => (
            <RecordLine key={identityOf(record)} record={record} />
          ))}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  day: { borderBottomWidth: StyleSheet.hairlineWidth },
  cells: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  date: { width: DATE_WIDTH, alignItems: 'center', justifyContent: 'center' },
  wholeLine: { width: '100%' },
  half: { flexBasis: '50%', padding: space.xs },
  mealStart: { borderLeftWidth: StyleSheet.hairlineWidth },
  notes: { paddingLeft: DATE_WIDTH + space.sm, paddingRight: space.sm, paddingVertical: 2 },
});
