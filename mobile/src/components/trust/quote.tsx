import { Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

/** A member's own words, set apart so that they cannot pass for the app's. */
export function Quote({ text }: { text: string }): ReactElement {
  return (
    <View className="border-l-2 border-outline pl-3">
      <Text selectable>{text}</Text>
    </View>
  );
}
