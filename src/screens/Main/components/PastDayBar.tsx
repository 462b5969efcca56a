import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Stepper } from '../../../components/ui/Stepper';
import { jumpTo, returnToToday } from '../../../context/browsing';
import { useWording } from '../../../context/wording';
import { ALL_TIME, shiftDay, type Day } from '../../../domain/days';
import { space } from '../../../theme';

interface PastDayBarProps {
  date: Day;
}

/** Stands in the place of today's card and strip while Main shows an earlier day. */
export function PastDayBar({ date }: PastDayBarProps) {
  const { t, day } = useWording();
  const step = (by: number, label: string) => ({
    label,
    disabled: shiftDay(date, by) < ALL_TIME.from,
    onPress: () => jumpTo(shiftDay(date, by)),
  });
  return (
    <Card testID="past-day" surface="chosen" style={styles.card}>
      <Stepper
        title={day(date, 'full')}
        earlier={step(-1, t('find.dayBefore'))}
        later={step(1, t('find.dayAfter'))}
      />
      <Button primary small label={t('find.backToToday')} onPress={returnToToday} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, padding: space.sm },
});
