import type { ReactElement } from 'react';
import { Animated, View } from 'react-native';
import { palette, type Accent } from '../tokens';
import { useAnimatedNumber } from '../use-animated-number';

interface ProgressBarProps {
  /** From 0 to 100. */
  percent: number;
  /** What a screen reader calls the bar. */
  label: string;
  tone?: Accent;
  height?: number;
}

export function ProgressBar({ percent, label, tone = 'action', height = 10 }: ProgressBarProps): ReactElement {
  const shown = useAnimatedNumber(percent);
  const width = shown.interpolate({ inputRange: [0, 100], outputRange: ['0%', '100%'], extrapolate: 'clamp' });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className="overflow-hidden rounded-full border border-outline bg-page"
      style={{ height }}
    >
      <Animated.View style={{ width, height: '100%', borderRadius: height, backgroundColor: palette[tone] }} />
    </View>
  );
}
