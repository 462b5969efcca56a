import { useWindowDimensions } from 'react-native';
import { Screen } from '../../../components/layout/Screen';
import { ButtonRow } from '../../../components/ui/ButtonRow';
import { DateField } from '../../../components/ui/DateTimeField';
import { FieldMessage } from '../../../components/ui/FieldMessage';
import { useAppearance } from '../../../context/appearance';
import { useWording } from '../../../context/wording';
import type { Reading } from '../../../domain/records';
import type { EntryParams } from '../entryParams';
import { useEntry } from '../hooks/useEntry';
import { DoseModePicker } from './DoseModePicker';
import { Keypad } from './Keypad';
import { MemoRow } from './MemoRow';
import { NamePicker } from './NamePicker';
import { SlotPicker } from './SlotPicker';
import { ValuePanel } from './ValuePanel';

/** Below this height, in points at normal text size, a pinned keypad would leave the form no room. */
const ROOM_TO_PIN = { medication: 760, other: 600 };

interface EntryFormProps {
  params: EntryParams;
  editing?: Reading;
}

/** The fields of one record, over the keypad and Save. */
export function EntryForm({ params, editing }: EntryFormProps) {
  const { t } = useWording();
  const { textScale } = useAppearance();
  const { type } = params;
  const isPinned =
    useWindowDimensions().height / textScale >= ROOM_TO_PIN[type === 'medication' ? type : 'other'];
  const { moment, dose, value, ...entry } = useEntry(params, editing);

  const numberPad = dose.mode === 'number' && (
    <>
      <ValuePanel value={value} onSubmit={entry.save} />
      <Keypad onKey={value.press} onErase={value.erase} />
    </>
  );
  const footer = (
    <>
      {isPinned && numberPad}
      <ButtonRow
        buttons={[
          { label: t('common.cancel'), onPress: entry.cancel },
          { label: t('common.save'), primary: true, disabled: !entry.canSave, onPress: entry.save },
        ]}
      />
    </>
  );

  return (
    <Screen title={t(`types.${type}`)} footer={footer}>
      <DateField label={t('common.date')} value={moment.date} onChange={moment.setDate} />
      {type !== 'weight' && <SlotPicker type={type} value={moment.slot} onChange={moment.setSlot} />}
      {(type === 'insulin' || type === 'medication') && <NamePicker kind={type} dose={dose} />}
      {type === 'medication' && <DoseModePicker dose={dose} />}
      <FieldMessage text={entry.isDeletion && t('entry.untickHint')} />
      {!isPinned && numberPad}
      {editing && <MemoRow date={moment.date} />}
    </Screen>
  );
}
