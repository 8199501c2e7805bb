import { counted } from '@pet-social/domain';
import { EmptyState, ScreenFrame, Text } from '@pet-social/kit';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PagedList } from '@/components/common/paged-list';
import { SharePetButton, useSharePet } from '@/components/follows/share-pet-button';
import { OwnerChip } from '@/components/owners/owner-chip';
import { useFollowers } from '@/data/follows';
import { usePet } from '@/data/pets';

export default function FollowersScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const pet = usePet(id).data;
  const followers = useFollowers(id);
  const share = useSharePet(id);
  const count = followers.hasMore && pet ? pet.followerCount : followers.items.length;
  return (
    <ScreenFrame back title="Followers" caption={pet && `of ${pet.name}`} actions={pet && <SharePetButton pet={pet} />}>
      <PagedList
        list={followers}
        header={
          count > 0 && (
            <Text variant="note">{counted(count, 'follower')}, newest first. Only you see who they are.</Text>
          )
        }
        renderItem={(member) => <OwnerChip owner={member} framed />}
        empty={
          <EmptyState
            icon="people-outline"
            title="No followers yet"
            message="Send the link to family and friends. Whoever follows gets each new photo and trick on their Home."
            action={{ label: 'Share the link', onPress: share }}
          />
        }
      />
    </ScreenFrame>
  );
}
