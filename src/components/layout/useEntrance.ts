import { useEffect } from 'react';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** Slides a view in from `offset` points below. Reanimated skips it when the system asks for less motion. */
export function useEntrance(offset: number) {
  const shift = useSharedValue(offset);
  useEffect(() => {
    shift.set(withTiming(0, { duration: 180, easing: Easing.out(Easing.cubic) }));
  }, [shift]);
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: shift.get() }] }));
  return { shift, style };
}
