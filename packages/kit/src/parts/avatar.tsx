import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

interface AvatarProps {
  initial: string;
  size?: number;
  /** A picture that fills the circle. Without one, the initial shows. */
  children?: ReactNode;
}

export function Avatar({ initial, size = 40, children }: AvatarProps): ReactElement {
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-chosen"
      style={{ width: size, height: size }}
    >
      <Text variant="strong" tone="action" allowFontScaling={false} style={{ fontSize: size * 0.42, lineHeight: size }}>
        {initial}
      </Text>
      <View className="absolute inset-0">{children}</View>
    </View>
  );
}
