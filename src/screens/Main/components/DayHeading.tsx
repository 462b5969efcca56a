import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { useToday } from '../../../context/clock';
import { useWording } from '../../../context/wording';
import type { Day } from '../../../domain/days';
import { space } from '../../../theme';

interface DayHeadingProps {
  date: Day;
}

/** The line above one day's rows. */
export function DayHeading({ date }: DayHeadingProps) {
  const { day, nearDay } = useWording();
  const near = nearDay(date, useToday());
  return (
    <View accessible role="heading" style={styles.heading}>
      <AppText variant="capitals" color="heading">
        {near ?? day(date, 'full')}
      </AppText>
      {near !== undefined && (
        <AppText variant="detail" color="muted">
          {day(date, 'full')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.xs,
    paddingTop: space.xs,
  },
});
