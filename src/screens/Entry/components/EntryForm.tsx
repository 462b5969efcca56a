import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Screen } from '../../../components/layout/Screen';
import { IconButton } from '../../../components/ui/Button';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { DateField, TimeField } from '../../../components/ui/DateTimeField';
import { FieldMessage } from '../../../components/ui/FieldMessage';
import { useAppearance } from '../../../context/appearance';
import { useWording } from '../../../context/wording';
import type { Measurement } from '../../../domain/records';
import type { EntryParams } from '../entryParams';
import { useEntry } from '../hooks/useEntry';
import { usePreviousValue } from '../hooks/usePreviousValue';
import { DoseModePicker } from './DoseModePicker';
import { Keypad } from './Keypad';
import { MemoRow } from './MemoRow';
import { NamePicker } from './NamePicker';
import { SlotPicker } from './SlotPicker';
import { ValuePanel } from './ValuePanel';

/** Below this height, in points at normal text size, a pinned keypad would leave the form no room. */
const ROOM_TO_PIN = { longForm: 760, shortForm: 600 };

interface EntryFormProps {
  params: EntryParams;
  editing?: Measurement;
}

/** The fields of one record, over the keypad and Save. */
export function EntryForm({ params, editing }: EntryFormProps) {
  const { t } = useWording();
  const { textScale, isLargeText } = useAppearance();
  const { type, moment, dose, value, ...entry } = useEntry(params, editing);
  const isPinned =
    useWindowDimensions().height / textScale >=
    ROOM_TO_PIN[editing || type === 'medication' ? 'longForm' : 'shortForm'];
  const previous = usePreviousValue(entry.place);

  const numberPad = dose.mode === 'number' && (
    <>
      <ValuePanel value={value} previous={previous} onSubmit={entry.save} />
      <Keypad onKey={value.press} onErase={value.erase} />
    </>
  );
  const next = moment.hasNext && {
    label: t('entry.saveAndNext'),
    disabled: !entry.canSave,
    onPress: entry.saveAndNext,
  };
  const footer = (
    <>
      {isPinned && numberPad}
      <ButtonRow
        buttons={[
          { label: t('common.cancel'), onPress: entry.cancel },
          !isLargeText && next,
          { label: t('common.save'), primary: true, disabled: !entry.canSave, onPress: entry.save },
        ]}
      />
    </>
  );

  return (
    <Screen
      title={t(`types.${moment.extraCheck ? 'extra_glucose' : type}`)}
      action={editing && <IconButton glyph={Trash} label={t('common.delete')} onPress={entry.remove} />}
      footer={footer}
    >
      <View style={styles.moment}>
        <DateField label={t('common.date')} value={moment.date} onChange={moment.setDate} />
        {moment.extraCheck && (
          <TimeField label={t('common.time')} value={moment.extraCheck.time} onChange={moment.setTime} />
        )}
      </View>
      {type !== 'weight' && <SlotPicker type={type} value={moment.slot} onChange={moment.setSlot} />}
      {(type === 'insulin' || type === 'medication') && <NamePicker kind={type} dose={dose} />}
      {type === 'medication' && <DoseModePicker dose={dose} />}
      <FieldMessage text={entry.isDeletion && t('entry.untickHint')} />
      {!isPinned && numberPad}
      {isLargeText && next && <ButtonRow buttons={[next]} />}
      {editing && <MemoRow date={moment.date} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  moment: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
