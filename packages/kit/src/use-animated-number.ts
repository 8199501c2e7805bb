import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { useReducedMotion } from './use-reduced-motion';

/** A value that eases to each new target, or jumps there under reduced motion. */
export function useAnimatedNumber(target: number): Animated.Value {
  const [start] = useState(target);
  const [value] = useState(() => new Animated.Value(start));
  const hasMoved = useRef(false);
  const duration = useReducedMotion() ? 0 : 450;

  useEffect(() => {
    // Easing to the value that it starts with would draw every bar on a new screen again for each frame.
    hasMoved.current ||= target !== start;
    if (!hasMoved.current) return;
    const animation = Animated.timing(value, {
      toValue: target,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return animation.stop;
  }, [value, start, target, duration]);

  return value;
}
