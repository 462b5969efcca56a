import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../context/appearance';
import { useWording } from '../../context/wording';
import { GLUCOSE_SLOTS, GLUCOSE_SLOTS_BY_MEAL } from '../../domain/slots';
import { mealHeading, sideOfMeal } from '../../i18n/describe';
import { AppText } from '../ui/AppText';

interface SlotHeadingsProps {
  /** The room before the first column. */
  indent: number;
}

/** Headings for seven equal glucose columns. Large text has room only for their numbers. */
export function SlotHeadings({ indent }: SlotHeadingsProps) {
  const wording = useWording();
  const { isLargeText } = useAppearance();
  return (
    <View aria-hidden style={[styles.row, { paddingLeft: indent }]}>
      {GLUCOSE_SLOTS_BY_MEAL.map(({ meal, slots }) => (
        <View key={meal} style={{ flex: slots.length }}>
          {!isLargeText && (
            <AppText variant="tab" color="heading" centered>
              {mealHeading(meal, wording)}
            </AppText>
          )}
          <View style={styles.row}>
            {slots.map((slot) => (
              <AppText key={slot} variant="axis" color="muted" centered style={styles.column}>
                {isLargeText ? GLUCOSE_SLOTS.indexOf(slot) + 1 : sideOfMeal(slot, wording)}
              </AppText>
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
