import type { PropsWithChildren } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAppearance } from '../../context/appearance';
import { radius, space } from '../../theme';
import { AppText } from './AppText';
import { Tappable } from './Tappable';

interface ChoiceProps {
  label: string;
  /** Shown in place of the label where room is short. */
  short?: string;
  chosen: boolean;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

/** One of a set of exclusive choices: white on crimson when chosen. */
export function Choice({ label, short, chosen, onPress, style }: ChoiceProps) {
  const { colors } = useAppearance();
  return (
    <Tappable
      role="radio"
      label={label}
      aria-checked={chosen}
      onPress={onPress}
      style={[
        styles.choice,
        short !== undefined && styles.tight,
        style,
        chosen && { backgroundColor: colors.crimson },
      ]}
    >
      <AppText variant="label" color={chosen ? 'onFill' : 'ink'} centered>
        {short ?? label}
      </AppText>
    </Tappable>
  );
}

export interface SegmentsProps<T> {
  label: string;
  options: readonly T[];
  value: NoInfer<T> | undefined;
  labelOf(option: T): string;
  shortOf?(option: T): string;
  onChange(option: NoInfer<T>): void;
}

/** A track of exclusive choices. It wraps when the words need the room. */
export function Segments<T extends string | number>({
  label,
  options,
  value,
  labelOf,
  shortOf,
  onChange,
}: SegmentsProps<T>) {
  const { colors } = useAppearance();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.neutral }]}>
      {options.map((option) => (
        <Choice
          key={option}
          label={labelOf(option)}
          short={shortOf?.(option)}
          chosen={option === value}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

/** Exclusive choices as wrapping pills, for when they are many or long. Children follow the last. */
export function Chips<T extends string | number | null>({
  label,
  options,
  value,
  labelOf,
  onChange,
  children,
}: PropsWithChildren<SegmentsProps<T>>) {
  const { colors } = useAppearance();
  const style = [styles.chip, { backgroundColor: colors.neutral }];
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {options.map((option) => (
        <Choice
          key={option}
          label={labelOf(option)}
          chosen={option === value}
          onPress={() => onChange(option)}
          style={style}
        />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  chip: { paddingHorizontal: space.md, borderRadius: radius.dialog },
  tight: { paddingHorizontal: 2 },
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.tile },
  choice: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.tile,
  },
});
