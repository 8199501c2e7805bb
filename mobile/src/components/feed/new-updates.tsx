import { Icon, Pressable, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** Floats over the list, clear of a push's banner. Its empty frame stays, so that screen readers announce it. */
export function NewUpdates({ offered, onPress }: { offered: boolean; onPress: () => void }): ReactElement {
  return (
    <View
      role="status"
      aria-live="polite"
      pointerEvents="box-none"
      className="absolute inset-x-0 top-10 z-10 items-center"
    >
      {offered && (
        <Pressable
          role="button"
          onPress={onPress}
          className="min-h-12 flex-row items-center gap-1.5 rounded-full border-2 border-page bg-action pl-4 pr-5 active:opacity-80"
        >
          <Icon name="arrow-up" size={18} tone="page" />
          <Text variant="strong" tone="page">
            New updates
          </Text>
        </Pressable>
      )}
    </View>
  );
}
