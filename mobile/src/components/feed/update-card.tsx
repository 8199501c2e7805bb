import type { FeedCard, SignedPicture } from '@pet-social/domain';
import { Icon, Tag, Text } from '@pet-social/kit';
import { useRecyclingState } from '@shopify/flash-list';
import { clsx } from 'clsx';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PetByline } from '@/components/follows/pet-byline';
import { timeAgo } from '@/lib/format-date';
import { cardPictures, isShownByTiles } from './card-contents';
import { ChangeRow, MoreChangesButton, openChange } from './change-row';
import { Hearts, type CardReader } from './hearts';
import { Mosaic } from './mosaic';
import type { Novelty } from '@/data/novelty';

interface UpdateCardProps {
  card: FeedCard;
  reader: CardReader;
  novelty?: Novelty;
  now: number;
}

/** Leads with the change that matters most. A second shows under it, and more than that wait behind a button. */
export function UpdateCard({ card, reader, novelty, now }: UpdateCardProps): ReactElement | null {
  const { id, pet, changes, updatedAt } = card;
  const [toggled, setToggled] = useRecyclingState<boolean | undefined>(undefined, [id]);
  const [lead, ...rest] = changes;
  if (!lead) return null;

  const pictures = cardPictures(card);
  const { tiles, total, isPortrait } = pictures;
  const others = rest.filter((change) => !isShownByTiles(change, pictures));
  const openPicture = (picture: SignedPicture): void =>
    isPortrait ? openChange(pet.id, lead) : router.push(`/pet/${pet.id}/media/${picture.id}`);
  const isFolding = others.length > 1;
  // What has joined a card may be any of its changes, so an updated one starts open.
  const expanded = !isFolding || (toggled ?? novelty === 'updated');
  const isOpenLoss = lead.activeReportId !== undefined;

  return (
    <View
      role="article"
      className={clsx('overflow-hidden rounded-card border bg-card', isOpenLoss ? 'border-alarm' : 'border-hairline')}
    >
      {novelty === 'updated' && (
        <View className="flex-row items-center gap-2 bg-action/tint px-4 py-1.5">
          <Icon name="sparkles" size={14} tone="action" />
          <Text variant="note" tone="action" className="flex-1 font-semibold">
            Updated since you looked
          </Text>
        </View>
      )}
      <PetByline pet={pet} note={timeAgo(updatedAt, now)}>
        {novelty === 'new' && <Tag label="New" tone="action" />}
      </PetByline>
      <Mosaic petName={pet.name} tiles={tiles} total={total} onOpen={openPicture} />
      <ChangeRow isLead pet={pet} change={lead} />
      {!isFolding && others.map((change) => <ChangeRow key={change.kind} pet={pet} change={change} />)}
      <View className="mt-1 flex-row flex-wrap justify-between border-t border-hairline p-1">
        <Hearts card={card} reader={reader} />
        {isFolding && (
          <MoreChangesButton count={others.length} expanded={expanded} onPress={() => setToggled(!expanded)} />
        )}
      </View>
      {isFolding && expanded && (
        <View className="border-t border-hairline py-1">
          {others.map((change) => (
            <ChangeRow key={change.kind} pet={pet} change={change} />
          ))}
        </View>
      )}
    </View>
  );
}
