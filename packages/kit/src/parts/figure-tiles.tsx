import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

interface Figure {
  label: string;
  value: string | number;
  onPress?: () => void;
}

export function FigureTiles({ figures }: { figures: readonly Figure[] }): ReactElement {
  return (
    <View className="flex-row gap-3">
      {figures.map(({ label, value, onPress }) => {
        const Tile = onPress ? Pressable : View;
        return (
          <Tile
            key={label}
            accessible
            role={onPress ? 'button' : 'group'}
            aria-label={`${value} ${label}`}
            onPress={onPress}
            className={clsx(
              'flex-1 flex-row items-center rounded-inset border border-hairline bg-card p-3',
              onPress && 'active:bg-pressed',
            )}
          >
            <View className="flex-1">
              <Text variant="heading">{value}</Text>
              <Text variant="label">{label}</Text>
            </View>
            {onPress && <Icon name="chevron-forward" size={18} tone="quiet" />}
          </Tile>
        );
      })}
    </View>
  );
}
