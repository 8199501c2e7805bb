import { EmptyState, goBack, ScreenFrame, Skeleton, spacing } from '@pet-social/kit';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PagedList } from '@/components/common/paged-list';
import { UpdateCard } from '@/components/feed/update-card';
import { SharePetButton } from '@/components/follows/share-pet-button';
import { usePetUpdates } from '@/data/feed';
import { usePet } from '@/data/pets';
import { useNow } from '@/lib/use-now';

export default function PetUpdatesScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const pet = usePet(id).data;
  const updates = usePetUpdates(id);
  const now = useNow();
  const reader = pet?.ownerOnly ? 'owner' : pet?.following ? 'follower' : 'visitor';
  return (
    <ScreenFrame
      back
      title="Updates"
      caption={pet && (pet.ownerOnly ? `As ${pet.name}’s followers see them` : `All of ${pet.name}’s news`)}
      actions={pet && <SharePetButton pet={pet} />}
    >
      <PagedList
        list={updates}
        gap={spacing.stack}
        renderItem={(card) => <UpdateCard card={card} reader={reader} now={now} />}
        skeleton={<Skeleton count={2} className="h-80" />}
        empty={
          <EmptyState
            icon="newspaper-outline"
            title="No updates yet"
            message="New photos, tricks and milestones will show here."
            action={{ label: 'Go back', onPress: goBack }}
          />
        }
      />
    </ScreenFrame>
  );
}
