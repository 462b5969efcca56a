import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { RecordLine } from '../../../../components/records/RecordLine';
import { IconButton } from '../../../../components/ui/Button';
import { Card } from '../../../../components/ui/Card';
import { Stepper } from '../../../../components/ui/Stepper';
import { useWording } from '../../../../context/wording';
import type { Day } from '../../../../domain/days';
import { identityOf, type LogRecord } from '../../../../domain/records';
import { space } from '../../../../theme';

interface DayDetailsProps {
  day: Day;
  days: Day[];
  records: LogRecord[];
  onChoose(day: Day | undefined): void;
}

/** One day's values. On a long range a finger cannot pick a day, so the arrows move one at a time. */
export function DayDetails({ day, days, records, onChoose }: DayDetailsProps) {
  const wording = useWording();
  const { t } = wording;
  const step = (by: number, label: string) => {
    const next = days[days.indexOf(day) + by];
    return { label, disabled: next === undefined, onPress: () => onChoose(next) };
  };
  return (
    <Card testID="day-details" surface="blush" style={styles.card}>
      <Stepper
        title={wording.day(day, 'full')}
        earlier={step(-1, t('graph.earlierDay'))}
        later={step(1, t('graph.laterDay'))}
      >
        <IconButton glyph={X} label={t('common.close')} onPress={() => onChoose(undefined)} />
      </Stepper>
      {records
        .filter((record) => record.date === day)
        .map((record) => (
          <RecordLine key={identityOf(record)} record={record} />
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, marginTop: space.sm, padding: space.md },
});
