import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Accent } from '../tokens';
import { Button } from './button';
import { IconDisc, type IconName } from './icon';
import { Text } from './text';

export interface Offer {
  label: string;
  onPress: () => void;
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Accent;
  action?: Offer;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
  return (
    <View className="items-center gap-2 px-4 py-10">
      <IconDisc name={icon} size={64} tone={tone} />
      <Text variant="subhead" className="mt-2 max-w-full text-center">
        {title}
      </Text>
      {message !== undefined && (
        <Text tone="soft" className="w-full max-w-sm text-center">
          {message}
        </Text>
      )}
      {action && <Button className="mt-3" {...action} />}
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title = 'That didn’t load', message, onRetry }: ErrorStateProps): ReactElement {
  return (
    <View role="alert">
      <EmptyState
        icon="cloud-offline-outline"
        tone="caution"
        title={title}
        message={message}
        action={{ label: 'Retry', onPress: () => onRetry() }}
      />
    </View>
  );
}
