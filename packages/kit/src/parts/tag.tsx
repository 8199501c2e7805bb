import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Accent } from '../tokens';
import { TINTS } from '../tones';
import { Icon, type IconName } from './icon';
import { Text } from './text';

interface TagProps {
  label: string;
  tone?: Accent;
  icon?: IconName;
  className?: string;
  maxFontSizeMultiplier?: number;
}

/** A status in a word or two. Not pressable: use `Chip` for that. */
export function Tag({ label, tone = 'soft', icon, className, ...text }: TagProps): ReactElement {
  return (
    <View className={clsx('max-w-full flex-row items-center gap-1 rounded-card px-2.5 py-1', TINTS[tone], className)}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="note" tone={tone} className="shrink font-semibold" {...text}>
        {label}
      </Text>
    </View>
  );
}
