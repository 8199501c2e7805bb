import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from './use-reduced-motion';

/** A value that eases to each new target, or jumps there under reduced motion. */
export function useAnimatedNumber(target: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(target));
  const duration = useReducedMotion() ? 0 : 450;

  useEffect(() => {
    const animation = Animated.timing(value, {
      toValue: target,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return animation.stop;
  }, [value, target, duration]);

  return value;
}
