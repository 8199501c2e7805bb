import type { OwnerNotification } from '@pet-social/domain';
import { Pressable, Text, useLargeText } from '@pet-social/kit';
import { useRecyclingState } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChangeRow, MoreChangesButton } from '@/components/feed/change-row';
import { Picture } from '@/components/media/picture';
import { NEW_MEMBER } from '@/components/owners/owner-words';
import { markOneRead, openNotification } from '@/data/notifications';
import { timeOfDay } from '@/lib/format-date';
import { lookOf } from './kinds';
import { NotificationFace } from './notification-face';

interface Props {
  notification: OwnerNotification;
}

function NewestPicture({ notification }: Props): ReactElement | null {
  const { pet, picture } = notification;
  if (!pet || !picture) return null;
  return (
    <Pressable
      role="link"
      aria-label={`Newest picture of ${pet.name}`}
      onPress={() => {
        markOneRead(notification);
        router.push(`/pet/${pet.id}/media/${picture.id}`);
      }}
      className="justify-center active:opacity-80"
    >
      <Picture picture={picture} size="small" className="h-11 w-11 rounded-control" />
    </Pressable>
  );
}

/** The changes that the row does not lead with. */
function OtherChanges({ notification }: Props): ReactElement | null {
  const { id, pet, changes } = notification;
  const [expanded, setExpanded] = useRecyclingState(false, [id]);
  const largeText = useLargeText();
  const others = changes.slice(1);
  if (!pet || others.length === 0) return null;
  return (
    <View className="-mt-2 pb-1">
      <MoreChangesButton
        count={others.length}
        expanded={expanded}
        onPress={() => setExpanded(!expanded)}
        className={clsx('self-start', largeText ? 'ml-1' : 'ml-[60px]')}
      />
      {expanded &&
        others.map((change) => (
          <ChangeRow key={change.kind} pet={pet} change={change} onOpen={() => markOneRead(notification)} />
        ))}
    </View>
  );
}

interface NotificationRowProps extends Props {
  /** The rows of one day make one card. */
  first: boolean;
  last: boolean;
}

export function NotificationRow({ notification, first, last }: NotificationRowProps): ReactElement {
  const { text, read, createdAt, actor, actorCount = 1 } = notification;
  const { title, tone } = lookOf(notification);
  const isFromNewMember = actor?.isNew && actorCount === 1;
  const caption = [title, isFromNewMember && NEW_MEMBER, timeOfDay(createdAt)].filter(Boolean).join(' · ');
  const largeText = useLargeText();
  return (
    <View
      className={clsx(
        'overflow-hidden border-x border-t border-hairline',
        tone === 'alarm' ? 'bg-alarm/tint' : read ? 'bg-card' : 'bg-raised',
        first && 'rounded-t-card',
        last && 'rounded-b-card border-b',
      )}
    >
      <View className={clsx('flex-row', read && 'pr-3')}>
        <Pressable
          role="link"
          aria-label={`${read ? '' : 'Unread. '}${text}. ${caption}`}
          onPress={() => openNotification(notification)}
          className="flex-1 flex-row items-center gap-3 py-3 pl-4 pr-2 active:bg-pressed"
        >
          {!largeText && <NotificationFace notification={notification} />}
          <View className="flex-1 gap-0.5">
            <Text tone={read ? 'soft' : 'bright'}>{text}</Text>
            <Text variant="note" tone={tone === 'alarm' ? 'soft' : 'quiet'}>
              {caption}
            </Text>
          </View>
        </Pressable>
        {!largeText && <NewestPicture notification={notification} />}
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
      <OtherChanges notification={notification} />
    </View>
  );
}
