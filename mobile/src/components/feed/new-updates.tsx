import { Icon, Pressable, Text, useLargeText } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Goes in the title bar, where it covers no card and moves none. Its frame stays, so that screen readers announce it. */
export function NewUpdates({ offered, onPress }: { offered: boolean; onPress: () => void }): ReactElement {
  const largeText = useLargeText();
  return (
    <View role="status" aria-live="polite">
      {offered && (
        <Pressable
          role="button"
          aria-label="New updates"
          onPress={onPress}
          className="h-11 flex-row items-center gap-1 rounded-full bg-action pl-3 pr-4 active:opacity-80"
        >
          <Icon name="arrow-up" size={16} tone="page" />
          <Text variant="note" tone="page" className="font-semibold">
            {largeText ? 'New' : 'New updates'}
          </Text>
        </Pressable>
      )}
    </View>
  );
}
