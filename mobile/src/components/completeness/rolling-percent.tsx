import { Text, useAnimatedNumber, type Accent } from '@pet-social/kit';
import { useEffect, useState, type ReactElement } from 'react';

interface RollingPercentProps {
  percent: number;
  tone: Accent;
  variant: 'hero' | 'heading';
}

/** The big number, which counts along with the bar. A screen reader gets the value from the bar instead. */
export function RollingPercent({ percent, ...look }: RollingPercentProps): ReactElement {
  const glide = useAnimatedNumber(percent);
  const [shown, setShown] = useState(percent);
  useEffect(() => {
    const listener = glide.addListener(({ value }) => setShown(Math.round(value)));
    return () => glide.removeListener(listener);
  }, [glide]);
  return (
    <Text aria-hidden className="tabular-nums" {...look}>
      {shown}%
    </Text>
  );
}
