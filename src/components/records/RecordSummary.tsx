import { StyleSheet } from 'react-native';
import { useProfile } from '../../context/profile';
import { useWording } from '../../context/wording';
import type { RecordDraft } from '../../domain/records';
import { describeRecord, dotted } from '../../i18n/describe';
import { space } from '../../theme';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';

interface RecordSummaryProps {
  record: RecordDraft;
}

/** The record that a sheet or question is about. */
export function RecordSummary({ record }: RecordSummaryProps) {
  const wording = useWording();
  const { title, when, amount } = describeRecord(record, useProfile(), wording);
  return (
    <Card surface="blush" style={styles.card}>
      <AppText variant="strong" centered>
        {wording.t('common.labelled', { label: title, value: amount.text })}
      </AppText>
      <AppText variant="detail" color="muted" centered>
        {dotted(when, wording.day(record.date, 'full'))}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 2, padding: space.md },
});
