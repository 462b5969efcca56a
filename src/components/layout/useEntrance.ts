import { useEffect } from 'react';
import {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

/** Slides a view in from `offset` points below, unless the system asks for less motion. */
export function useEntrance(offset: number) {
  const shift = useSharedValue(useReducedMotion() ? 0 : offset);
  useEffect(() => {
    shift.set(withTiming(0, { duration: 180, easing: Easing.out(Easing.cubic) }));
  }, [shift]);
  const style = useAnimatedStyle(() => ({ transform: [{ translateY: shift.get() }] }));
  return { shift, style };
}
