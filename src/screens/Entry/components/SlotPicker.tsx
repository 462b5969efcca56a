import { StyleSheet, View } from 'react-native';
import { Choice, Segments } from '../../../components/ui/Choices';
import { useAppearance } from '../../../context/appearance';
import { useWording } from '../../../context/wording';
import { SLOTS_OF, type ReadingType } from '../../../domain/records';
import { GLUCOSE_SLOTS_BY_MEAL, type Slot } from '../../../domain/slots';
import { slotName } from '../../../i18n/describe';
import { radius, space } from '../../../theme';

interface SlotPickerProps {
  type: ReadingType;
  value: Slot;
  onChange(slot: Slot): void;
}

/** Glucose's seven slots as a before-and-after grid by meal, or the four dose slots in a row. */
export function SlotPicker({ type, value, onChange }: SlotPickerProps) {
  const { colors, isLargeText } = useAppearance();
  const wording = useWording();
  const label = wording.t('entry.slot');
  const labelOf = (slot: Slot) => slotName(slot, wording);

  if (type !== 'glucose' || isLargeText) {
    return (
      <Segments label={label} options={SLOTS_OF[type]} value={value} labelOf={labelOf} onChange={onChange} />
    );
  }
  return (
    <View role="radiogroup" aria-label={label} style={[styles.grid, { backgroundColor: colors.neutral }]}>
      {GLUCOSE_SLOTS_BY_MEAL.map(({ meal, slots }) => (
        <View key={meal} style={styles.meal}>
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
