import { clsx } from 'clsx';
import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable } from '../taps/pressable';
import type { Accent } from '../tokens';
import { useLargeText } from '../use-large-text';
import { Icon, IconDisc, type IconName } from './icon';
import { Text } from './text';

interface MenuRowProps {
  label: string;
  caption?: string;
  icon?: IconName;
  tone?: Accent;
  /** Takes the icon's place, as an avatar does. */
  leading?: ReactNode;
  /** Takes the chevron's place. It must not be pressable itself. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function MenuRow({ label, caption, icon, tone, leading, trailing, onPress }: MenuRowProps): ReactElement {
  const largeText = useLargeText();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="min-h-14 flex-row items-center gap-3 px-4 py-3 active:bg-pressed"
    >
      {!largeText && (icon ? <IconDisc name={icon} tone={tone} /> : leading)}
      <View className="flex-1">
        <Text variant="strong">{label}</Text>
        {caption !== undefined && <Text variant="note">{caption}</Text>}
      </View>
      {trailing ?? <Icon name="chevron-forward" size={18} tone="quiet" />}
    </Pressable>
  );
}

export function MenuGroup({ label, children }: { label?: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-2">
      {label !== undefined && (
        <Text variant="label" role="heading" aria-level={2}>
          {label}
        </Text>
      )}
      <View className="overflow-hidden rounded-card border border-hairline bg-card">
        {Children.map(Children.toArray(children), (row, index) => (
          <View className={clsx(index > 0 && 'border-t border-hairline')}>{row}</View>
        ))}
      </View>
    </View>
  );
}
