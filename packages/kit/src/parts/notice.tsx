import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { TINTS } from '../tones';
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
  return (
    <View
      role={tone === 'alarm' ? 'alert' : 'status'}
      aria-live="polite"
      className={clsx('flex-row items-center gap-3 rounded-inset pl-3', !action && 'pr-3', TINTS[tone], className)}
    >
      <Icon name={icon ?? ICONS[tone]} tone={tone} />
      <View className="flex-1 py-3">
        {title !== undefined && <Text variant="strong">{title}</Text>}
        <Text variant="note" tone="bright">
          {message}
        </Text>
      </View>
      {action && <Button variant="plain" compact {...action} />}
    </View>
  );
}
