import { useEffect, useEffectEvent, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from './useReducedMotion';

export const nativeDriver = Platform.OS !== 'web';

interface Options {
  from?: number;
  duration?: number;
  onArrive?: () => void;
}

/** An animated value that eases to `target` when it changes, or jumps under reduced motion. */
export function useEasedValue(target: number, { from, duration = 220, onArrive }: Options = {}) {
  const [value] = useState(() => new Animated.Value(from ?? target));
  const reducedMotion = useReducedMotion();
  const arrive = useEffectEvent(() => onArrive?.());

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: target,
      duration: reducedMotion ? 0 : duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: nativeDriver,
    });
    animation.start(({ finished }) => finished && arrive());
    return () => animation.stop();
  }, [value, target, duration, reducedMotion]);

  return value;
}
