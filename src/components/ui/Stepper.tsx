import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText } from './AppText';
import { IconButton } from './Button';

interface Step {
  label: string;
  disabled: boolean;
  onPress(): void;
}

interface StepperProps {
  title: string;
  earlier: Step;
  later: Step;
}

/** A date or period between the arrows that move it. Children stand at its end. */
export function Stepper({ title, earlier, later, children }: PropsWithChildren<StepperProps>) {
  return (
    <View style={styles.row}>
      <IconButton glyph={ChevronLeft} {...earlier} />
      <AppText aria-live="polite" variant="strong" color="heading" centered style={styles.title}>
        {title}
      </AppText>
      <IconButton glyph={ChevronRight} {...later} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  title: { flex: 1 },
});
