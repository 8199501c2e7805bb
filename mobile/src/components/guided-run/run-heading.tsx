import { Text } from '@pet-social/kit';
import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

/** Takes the focus when it appears, because the button that led here is gone. A field with `autoFocus` then takes over. */
export function RunHeading({ text, className }: { text: string; className?: string }): ReactElement {
  const heading = useRef<View>(null);
  useLayoutEffect(() => {
    if (Platform.OS === 'web') heading.current?.focus();
    else if (heading.current) AccessibilityInfo.sendAccessibilityEvent(heading.current, 'focus');
  }, []);
  return (
    <View ref={heading} accessible role="heading" aria-level={2} tabIndex={-1} className="max-w-full web:outline-none">
      <Text variant="heading" className={className}>
        {text}
      </Text>
    </View>
  );
}
