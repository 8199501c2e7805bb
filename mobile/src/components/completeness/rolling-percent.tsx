import { Text, useGlide, type Accent } from '@pet-social/kit';
import { useEffect, useState, type ReactElement } from 'react';

/** The big number, which counts along with the bar. A screen reader gets the value from the bar instead. */
export function RollingPercent({ percent, tone }: { percent: number; tone: Accent }): ReactElement {
  const glide = useGlide(percent);
  const [shown, setShown] = useState(percent);
  useEffect(() => {
    const listener = glide.addListener(({ value }) => setShown(Math.round(value)));
    return () => glide.removeListener(listener);
  }, [glide]);
  return (
    <Text aria-hidden variant="hero" tone={tone} className="tabular-nums">
      {shown}%
    </Text>
  );
}
