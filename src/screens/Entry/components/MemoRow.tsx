import { StyleSheet } from 'react-native';
import { editRecord } from '../../../components/flows/navigation';
import { Card } from '../../../components/ui/Card';
import { ActionRow } from '../../../components/ui/IconRow';
import { TYPE_GLYPHS } from '../../../components/ui/icons';
import { useRead } from '../../../context/storage';
import { useWording } from '../../../context/wording';
import type { Day } from '../../../domain/days';
import { memoOf } from '../../../services/logbook/queries';

interface MemoRowProps {
  date: Day;
}

/** The day's memo, which opens the Memo screen. */
export function MemoRow({ date }: MemoRowProps) {
  const { t } = useWording();
  const { data: memo } = useRead(['memo', date], (logbook) => memoOf(logbook, date));
  return (
    <Card style={styles.card}>
      <ActionRow
        glyph={TYPE_GLYPHS.memo}
        label={t('types.memo')}
        hint={memo === null ? t('entry.noMemo') : memo?.text}
        onPress={() => editRecord({ type: 'memo', date })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
});
