import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

interface AvatarProps {
  name: string;
  size?: number;
  /** A picture that fills the circle. Without one, the name's initial shows. */
  children?: ReactNode;
}

export function Avatar({ name, size = 40, children }: AvatarProps): ReactElement {
  const [initial] = name.trim();
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-chosen"
      style={{ width: size, height: size }}
    >
      <Text variant="strong" tone="action" allowFontScaling={false} style={{ fontSize: size * 0.42, lineHeight: size }}>
        {initial?.toUpperCase()}
      </Text>
      <View className="absolute inset-0">{children}</View>
    </View>
  );
}
