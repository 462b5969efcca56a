import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useAppearance } from '../../context/appearance';
import { useProfile } from '../../context/profile';
import { useWording } from '../../context/wording';
import { memoPreview } from '../../domain/memo';
import type { ListedRecord } from '../../domain/records';

import { describeRecord, dotted } from '../../i18n/describe';
import { radius, space } from '../../theme';
import { AppText } from '../ui/AppText';
import { GradeMark } from '../ui/GradeMark';
import { IconTile } from '../ui/Icon';
import { TYPE_GLYPHS } from '../ui/icons';
import { useSurface } from '../ui/surfaces';
import { Tappable } from '../ui/Tappable';
import { useRecordActions } from './useRecordActions';

interface RecordRowProps {
  record: ListedRecord;
}

/** One record in a list. A tap edits it, and a long press offers Edit and Delete. */
export const RecordRow = memo(function RecordRow({ record }: RecordRowProps) {
  const { isLargeText } = useAppearance();
  const wording = useWording();
  const { t } = wording;
  const { perform, offerMenu } = useRecordActions(record);
  const longPress = Gesture.LongPress().runOnJS(true).minDuration(450).onStart(offerMenu);

  const { title, when, amount, grade } = describeRecord(record, useProfile(), wording);
  const date = wording.day(record.date, 'short');
  const isMemo = record.type === 'memo';

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <Tappable
        testID="record-row"
        label={wording.list([title, amount.spoken, grade && t(`grades.${grade}`), when, date])}
        accessibilityHint={t('main.rowHint')}
        accessibilityActions={[
          { name: 'edit', label: t('common.edit') },
          { name: 'delete', label: t('common.delete') },
        ]}
        onAccessibilityAction={({ nativeEvent }) => perform(nativeEvent.actionName)}
        onPress={() => perform('edit')}
        style={[styles.row, useSurface('card'), isLargeText && styles.stacked]}
      >
        {!isLargeText && <IconTile glyph={TYPE_GLYPHS[record.type]} />}
        <View style={!isLargeText && styles.words}>
          <AppText variant="strong">{isMemo ? memoPreview(record.text) : title}</AppText>
          <AppText variant="detail" color="muted">
            {dotted(isMemo ? title : when, date)}
          </AppText>
        </View>
        {!isMemo && (
          <View style={styles.amount}>
            {grade && <GradeMark grade={grade} />}
            <AppText variant="figure">{amount.figure}</AppText>
            <AppText variant="detail" color="muted">
              {amount.unit}
            </AppText>
          </View>
        )}
      </Tappable>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    columnGap: 10,
    minHeight: 56,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.field,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', paddingHorizontal: space.md },
  words: { flex: 1 },
  amount: { flexDirection: 'row', alignItems: 'center', gap: 5 },
});
