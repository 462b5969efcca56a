import { useIsFocused } from 'expo-router';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAppearance } from '../../context/appearance';
import { column } from '../../theme';
import { Coverable } from './Coverable';

/** The ground of a route: the page colour, a centred column, and room for the status bar. */
export function Page({ children }: PropsWithChildren) {
  const { colors } = useAppearance();
  const { top, left, right } = useSafeAreaInsets();
  const style = { backgroundColor: colors.page, paddingTop: top, paddingLeft: left, paddingRight: right };
  return (
    <Coverable isCovered={!useIsFocused()} style={style}>
      <View style={styles.column}>{children}</View>
    </Coverable>
  );
}

const styles = StyleSheet.create({
  column: { ...column, flex: 1 },
});
