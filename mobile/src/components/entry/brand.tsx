import { IconDisc, Text } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { View } from 'react-native';

export function Brand({ caption }: { caption: string }): ReactElement {
  return (
    <View className="items-center gap-2 pb-4 pt-12">
      <IconDisc name="paw" size={80} />
      <Text variant="heading" role="heading" aria-level={1} className="mt-2 text-center">
        Pet Social Profile
      </Text>
      <Text tone="soft" className="w-full max-w-xs text-center">
        {caption}
      </Text>
    </View>
  );
}
