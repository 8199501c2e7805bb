import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Pressable } from '../taps/pressable';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface ChipProps {
  label: string;
  icon?: IconName;
  /** Without it the chip is plain text. */
  onPress?: () => void;
  /** When given, the chip is a checkbox. */
  selected?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
}

const SHAPE = 'max-w-full flex-row items-center gap-1.5 rounded-control border px-3 py-1.5';

export function Chip({ label, icon, onPress, selected, ...props }: ChipProps): ReactElement {
  const tone = selected ? 'action' : 'bright';
  const shownIcon = selected ? 'checkmark' : icon;
  const content = (
    <>
      {shownIcon && <Icon name={shownIcon} size={16} tone={tone} />}
      <Text variant="note" tone={tone} className="shrink font-medium">
        {label}
      </Text>
    </>
  );
  if (!onPress) return <View className={clsx(SHAPE, 'border-hairline bg-raised')}>{content}</View>;
  return (
    <Pressable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      repeatable={selected !== undefined}
      onPress={onPress}
      className={clsx(
        SHAPE,
        'min-h-11 active:bg-pressed',
        selected ? 'border-action bg-chosen' : 'border-hairline bg-raised',
        props.disabled && 'opacity-50',
      )}
      {...props}
    >
      {content}
    </Pressable>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View className="flex-row flex-wrap items-center gap-2">{children}</View>;
}
