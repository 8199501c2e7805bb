import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Pressable } from '../taps/pressable';
import { useLargeText } from '../use-large-text';
import { Icon } from './icon';
import { Text } from './text';

interface Figure {
  label: string;
  value: string | number;
  onPress?: () => void;
}

export function FigureTiles({ figures }: { figures: readonly Figure[] }): ReactElement {
  const stacked = useLargeText();
  return (
    <View className={clsx('gap-3', !stacked && 'flex-row')}>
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
              'flex-row items-center rounded-inset border border-hairline bg-card p-3',
              !stacked && 'flex-1',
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
