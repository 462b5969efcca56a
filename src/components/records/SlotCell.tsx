import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useProfile } from '../../context/profile';
import { useWording } from '../../context/wording';
import type { Day } from '../../domain/days';
import type { Reading } from '../../domain/records';
import type { GlucoseSlot } from '../../domain/slots';
import { describeRecord } from '../../i18n/describe';
import { editRecord, openEntry } from '../flows/navigation';
import { AppText } from '../ui/AppText';
import { GradeMark } from '../ui/GradeMark';
import { Tappable } from '../ui/Tappable';

interface SlotCellProps {
  slot: GlucoseSlot;
  /** Left out for today. */
  date?: Day;
  reading: Reading | undefined;
  caption?: string;
  /** What a screen reader hears after the slot and its value. */
  remark?: string | false;
  style: StyleProp<ViewStyle>;
}

/** One glucose slot of one day. Empty, it opens Entry there; filled, it opens Edit. */
export function SlotCell({ slot, date, reading, caption, remark, style }: SlotCellProps) {
  const profile = useProfile();
  const wording = useWording();
  const { t } = wording;
  const words = reading && describeRecord(reading, profile, wording);
  const grade = words?.grade;
  const value = wording.list([words?.amount.spoken ?? t('strip.add'), grade && t(`grades.${grade}`), remark]);
  return (
    <Tappable
      label={t('common.labelled', { label: t(`slots.${slot}`), value })}
      onPress={() => (reading ? editRecord(reading) : openEntry({ type: 'glucose', slot, date }))}
      style={[styles.cell, style]}
    >
      {caption !== undefined && (
        <AppText variant="axis" color="muted" centered>
          {caption}
        </AppText>
      )}
      <AppText
        variant={words ? 'cell' : date ? 'body' : 'title'}
        color={grade ?? (date ? 'placeholder' : 'accent')}
      >
        {words?.amount.figure ?? '+'}
      </AppText>
      {grade && <GradeMark grade={grade} size={9} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  cell: { flex: 1 },
});
