import { useState } from 'react';
import { Animated, Easing } from 'react-native';
import { nativeDriver, useReducedMotion } from '@/hooks/theme';

/** A value that runs from 0 to 1 each time it is played, and never under reduced motion. */
export function usePulse(duration: number) {
  const [pulse, setPulse] = useState<Animated.Value | null>(null);
  const reducedMotion = useReducedMotion();

  // The value exists only while it runs, so a card at rest mounts nothing animated.
  function play() {
    if (reducedMotion) return;
    const value = new Animated.Value(0);
    setPulse(value);
    const config = { toValue: 1, duration, easing: Easing.linear, useNativeDriver: nativeDriver };
    Animated.timing(value, config).start(() => setPulse((last) => (last === value ? null : last)));
  }

  return { pulse, play };
}
