import type { ChangeKind, FeedCard } from '@pet-social/domain';
import { Icon, Pressable, Tag, Text } from '@pet-social/kit';
import { clsx } from 'clsx';
import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import { PetByline } from '@/components/follows/pet-byline';
import { markSeen } from '@/data/seen-cards';
import { changeDestination } from '@/lib/destinations';
import { timeAgo } from '@/lib/format-date';
import { cardContents, type CardDetail } from './card-contents';
import { Mosaic } from './mosaic';

function DetailRow({ detail, onPress }: { detail: CardDetail; onPress: () => void }): ReactElement {
  return (
    <Pressable
      role="link"
      onPress={onPress}
      className="min-h-11 flex-row items-center gap-3 rounded-inset bg-raised px-3 py-2 active:bg-pressed"
    >
      <Icon name={detail.icon} tone="action" />
      <View className="flex-1">
        <Text variant="label" tone="quiet">
          {detail.title}
        </Text>
        <Text variant="note" tone="bright" numberOfLines={3}>
          {detail.text}
        </Text>
      </View>
      <Icon name="chevron-forward" size={16} tone="quiet" />
    </Pressable>
  );
}

interface UpdateCardProps {
  card: FeedCard;
  updatedSinceSeen: boolean;
  now: number;
}

export function UpdateCard({ card, updatedSinceSeen, now }: UpdateCardProps): ReactElement {
  const { pet, text, updatedAt } = card;
  const { lead, pictures, pictureCount, caption, details } = cardContents(card);
  const open = (kind: ChangeKind | undefined): void => router.push(changeDestination(pet.id, kind));

  const inFront = useIsFocused();
  useEffect(() => {
    if (inFront) markSeen(card);
  }, [inFront, card]);

  const stillLost = lead === 'lost' && pet.status === 'lost';
  return (
    <View
      role="article"
      className={clsx('overflow-hidden rounded-card border bg-card', stillLost ? 'border-alarm' : 'border-hairline')}
    >
      {updatedSinceSeen && (
        <View className="flex-row items-center gap-2 bg-action/tint px-4 py-1.5">
          <Icon name="sparkles" size={14} tone="action" />
          <Text variant="note" tone="action" className="flex-1 font-semibold">
            Updated since you looked
          </Text>
        </View>
      )}
      <PetByline pet={pet} note={timeAgo(updatedAt, now)}>
        {pet.status === 'lost' && <Tag label="Lost" tone="alarm" icon="warning" />}
      </PetByline>
      <Pressable role="link" onPress={() => open(lead)} className="active:bg-pressed">
        <Mosaic pictures={pictures} total={pictureCount} />
        <View className={clsx('gap-1 px-4 pb-3.5', pictures.length > 0 ? 'pt-3.5' : 'pt-2')}>
          <Text>{text}</Text>
          {caption !== undefined && (
            <Text tone="soft" numberOfLines={3} className="italic">
              “{caption}”
            </Text>
          )}
        </View>
      </Pressable>
      {details.length > 0 && (
        <View className="gap-2 px-4 pb-4">
          {details.map((detail) => (
            <DetailRow key={detail.kind} detail={detail} onPress={() => open(detail.kind)} />
          ))}
        </View>
      )}
    </View>
  );
}
