import { StyleSheet, View } from 'react-native';
import { Choice, Segments } from '../../../components/ui/Choices';
import { useAppearance } from '../../../context/appearance';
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

  if (type !== 'glucose' || isLargeText) {
    const options = type === 'glucose' ? GLUCOSE_COLUMNS.flat() : SLOTS_OF[type];
    return <Segments label={label} options={options} value={value} labelOf={labelOf} onChange={onChange} />;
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
