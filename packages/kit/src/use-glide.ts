import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from './use-reduced-motion';

/** A value that eases to each new target, or jumps there under reduced motion. */
export function useGlide(target: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(target));
  const duration = useReducedMotion() ? 0 : 450;

  useEffect(() => {
    const glide = Animated.timing(value, {
      toValue: target,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    glide.start();
    return glide.stop;
  }, [value, target, duration]);

  return value;
}
