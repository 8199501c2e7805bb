import { palette } from '@pet-social/kit';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Easing, Platform, View } from 'react-native';

const COLOURS = [palette.action, palette.leaf, palette.good, palette.caution, palette.bright];
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

const PIECES = Array.from({ length: 44 }, (_, index) => {
  const reach = 70 + ((index * 37) % 110);
  return {
    x: Math.cos(index * GOLDEN_ANGLE) * reach,
    y: Math.sin(index * GOLDEN_ANGLE) * reach * 0.55,
    turn: `${((index * 97) % 720) - 360}deg`,
    backgroundColor: COLOURS[index % COLOURS.length],
  };
});

/** One burst from the middle of its parent. */
export function Confetti(): ReactElement {
  const [time] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const burst = Animated.timing(time, {
      toValue: 1,
      duration: 2400,
      easing: Easing.out(Easing.quad),
      useNativeDriver,
    });
    burst.start();
    return burst.stop;
  }, [time]);

  const over = <Value extends number[] | string[]>(outputRange: Value): Animated.AnimatedInterpolation<Value[0]> =>
    time.interpolate({ inputRange: [0, 0.5, 1], outputRange });
  return (
    <View aria-hidden testID="confetti" pointerEvents="none" className="absolute inset-0 items-center justify-center">
      {PIECES.map(({ x, y, turn, backgroundColor }, index) => (
        <Animated.View
          key={index}
          style={{
            position: 'absolute',
            width: 6,
            height: 11,
            borderRadius: 2,
            backgroundColor,
            opacity: time.interpolate({ inputRange: [0.85, 1], outputRange: [1, 0], extrapolate: 'clamp' }),
            transform: [
              { translateX: over([0, x * 0.9, x]) },
              { translateY: over([0, y, y + 50]) },
              { rotate: over(['0deg', '90deg', turn]) },
            ],
          }}
        />
      ))}
    </View>
  );
}
