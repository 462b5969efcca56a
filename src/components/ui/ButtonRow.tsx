import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { Button } from './Button';

export type ButtonSpec = ComponentProps<typeof Button> | false | undefined;

interface ButtonRowProps {
  buttons: readonly ButtonSpec[];
}

/** Buttons side by side, the main one widest. They wrap when their words need the room. */
export function ButtonRow({ buttons }: ButtonRowProps) {
  return (
    <View style={styles.row}>
      {buttons.map(
        (button) =>
          button && (
            <Button key={button.label} {...button} style={button.primary ? styles.main : styles.other} />
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  main: { flexGrow: 3 },
  other: { flexGrow: 1 },
});
