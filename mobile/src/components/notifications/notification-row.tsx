import type { OwnerNotification } from '@pet-social/domain';
import { Pressable, Text } from '@pet-social/kit';
import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Picture } from '@/components/media/picture';
import { markOneRead, openNotification } from '@/data/notifications';
import { timeOfDay } from '@/lib/format-date';
import { lookOf } from './kinds';
import { NotificationFace } from './notification-face';

interface NotificationRowProps {
  notification: OwnerNotification;
  /** The rows of one day make one card. */
  first: boolean;
  last: boolean;
}

export function NotificationRow({ notification, first, last }: NotificationRowProps): ReactElement {
  const { text, read, createdAt, picture } = notification;
  const caption = `${lookOf(notification).title} · ${timeOfDay(createdAt)}`;
  return (
    <View
      className={clsx(
        'flex-row overflow-hidden border-x border-t border-hairline',
        read ? 'bg-card' : 'bg-raised',
        first && 'rounded-t-card',
        last && 'rounded-b-card border-b',
      )}
    >
      <Pressable
        role="link"
        aria-label={`${read ? '' : 'Unread. '}${text}. ${caption}`}
        onPress={() => openNotification(notification)}
        className={clsx('flex-1 flex-row items-center gap-3.5 py-3 pl-3 active:bg-pressed', read && 'pr-3')}
      >
        <NotificationFace notification={notification} />
        <View className="flex-1 gap-0.5">
          <Text tone={read ? 'soft' : 'bright'}>{text}</Text>
          <Text variant="note" tone="quiet">
            {caption}
          </Text>
        </View>
        {picture && <Picture picture={picture} size="small" className="h-11 w-11 rounded-control" />}
      </Pressable>
      {!read && (
        <Pressable
          role="button"
          aria-label={`Mark read: ${text}`}
          onPress={() => markOneRead(notification)}
          className="w-11 items-center justify-center active:bg-pressed"
        >
          <View className="h-2.5 w-2.5 rounded-full bg-action" />
        </Pressable>
      )}
    </View>
  );
}
