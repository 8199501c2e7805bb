import { Text } from '@pet-social/kit';
import { useEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Tells a screen reader of each change: by announcement on a phone, and as an unseen status in a browser. */
export function SpokenPercent({ percent }: { percent: number }): ReactElement {
  const sentence = `Profile ${percent} percent complete`;
  const spoken = useRef(sentence);
  useEffect(() => {
    if (spoken.current !== sentence) AccessibilityInfo.announceForAccessibility(sentence);
    spoken.current = sentence;
  }, [sentence]);
  return (
    <Text role="status" className="absolute hidden h-px w-px overflow-hidden web:flex">
      {sentence}
    </Text>
  );
}
