import Utensils from 'lucide-react-native/icons/utensils';
import { StyleSheet, View } from 'react-native';
import { Sheet } from '../../../components/layout/Sheet';
import { Chips, Choice, Segments } from '../../../components/ui/Choices';
import { PickerField } from '../../../components/ui/PickerField';
import { useAppearance } from '../../../context/appearance';
import { present } from '../../../context/overlays';
import { useWording } from '../../../context/wording';
import { SLOTS_OF, type ReadingType } from '../../../domain/records';
import { GLUCOSE_SLOTS_BY_MEAL, type Slot } from '../../../domain/slots';
import { slotName } from '../../../i18n/describe';
import { radius, space } from '../../../theme';

/** "Other time" fills the grid's eighth cell, under bedtime. */
const GLUCOSE_COLUMNS = GLUCOSE_SLOTS_BY_MEAL.map(({ meal, slots }): Slot[] =>
  meal === 'bedtime' ? [...slots, 'none'] : slots,
);

interface SlotPickerProps {
  type: ReadingType;
  value: Slot;
  onChange(slot: Slot): void;
}

/** Glucose's slots as a before-and-after grid by meal, or the four dose slots in a row. */
export function SlotPicker({ type, value, onChange }: SlotPickerProps) {
  const { colors, isLargeText } = useAppearance();
  const wording = useWording();
  const label = wording.t('entry.slot');
  const labelOf = (slot: Slot) => slotName(slot, wording) || wording.t('entry.otherTime');

  const choices = { label, value, labelOf };

  if (type !== 'glucose') return <Segments {...choices} options={SLOTS_OF[type]} onChange={onChange} />;
  if (isLargeText) {
    // Eight large choices would push the keypad off the screen.
    const pick = () =>
      present<Slot>((answer) => (
        <Sheet title={label}>
          <Chips {...choices} options={GLUCOSE_COLUMNS.flat()} onChange={answer} />
        </Sheet>
      ));
    return (
      <PickerField glyph={Utensils} label={label} text={labelOf(value)} pick={pick} onChange={onChange} />
    );
  }
  return (
    <View role="radiogroup" aria-label={label} style={[styles.grid, { backgroundColor: colors.neutral }]}>
      {GLUCOSE_COLUMNS.map((slots) => (
        <View key={slots[0]} style={styles.meal}>
          {slots.map((slot) => (
            <Choice
              key={slot}
              label={labelOf(slot)}
              short={labelOf(slot).replace(' ', '\n')}
              chosen={slot === value}
              onPress={() => onChange(slot)}
              style={[styles.cell, { backgroundColor: colors.card }]}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: space.xs, padding: space.xs, borderRadius: radius.field },
  meal: { flex: 1, gap: space.xs },
  cell: { minHeight: 48, paddingHorizontal: 0 },
});
