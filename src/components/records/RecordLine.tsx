import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../context/profile';
import { useWording } from '../../context/wording';
import type { RecordDraft } from '../../domain/records';
import { describeRecord, dotted } from '../../i18n/describe';
import { space } from '../../theme';
import { AppText } from '../ui/AppText';
import { GradeMark } from '../ui/GradeMark';

interface RecordLineProps {
  record: RecordDraft;
}

/** A record as one compact line, for places where the date is known. */
export function RecordLine({ record }: RecordLineProps) {
  const wording = useWording();
  const { title, when, amount, grade } = describeRecord(record, useProfile(), wording);
  const spoken = wording.list([when, title, amount.spoken, grade && wording.t(`grades.${grade}`)]);
  return (
    <View accessible role="group" aria-label={spoken} style={styles.line}>
      <AppText variant="detail" color="muted" style={styles.what}>
        {dotted(when, record.type !== 'glucose' && title)}
      </AppText>
      <View style={styles.amount}>
        {grade && <GradeMark grade={grade} />}
        <AppText variant="label">{amount.text}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  what: { flexGrow: 1 },
  amount: { flexDirection: 'row', alignItems: 'center', gap: space.xs, flexShrink: 1 },
});
