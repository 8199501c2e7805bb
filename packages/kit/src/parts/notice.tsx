import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TINTS } from '../tones';
import { useLargeText } from '../use-large-text';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import type { Offer } from './states';
import { Text } from './text';

const ICONS = {
  action: 'information-circle-outline',
  good: 'checkmark-circle-outline',
  caution: 'warning-outline',
  alarm: 'alert-circle-outline',
} as const;

export interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof ICONS;
  icon?: IconName;
  action?: Offer;
  className?: string;
}

export function Notice({ message, title, tone = 'action', icon, action, className }: NoticeProps): ReactElement {
  const stacked = useLargeText();
  return (
    <View
      role={tone === 'alarm' ? 'alert' : 'status'}
      aria-live="polite"
      className={clsx('rounded-inset', !stacked && 'flex-row items-center gap-3', TINTS[tone], className)}
    >
      <View className={clsx('flex-row items-center gap-3 pl-3', !stacked && 'flex-1', (stacked || !action) && 'pr-3')}>
        <Icon name={icon ?? ICONS[tone]} tone={tone} />
        <View className={clsx('flex-1 pt-3', !(stacked && action) && 'pb-3')}>
          {title !== undefined && <Text variant="strong">{title}</Text>}
          <Text variant="note" tone="bright">
            {message}
          </Text>
        </View>
      </View>
      {action && <Button variant="plain" compact {...action} />}
    </View>
  );
}
