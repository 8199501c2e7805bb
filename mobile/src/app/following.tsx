import { EmptyState, ScreenFrame } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PagedList } from '@/components/common/paged-list';
import { FollowedPetRow } from '@/components/follows/followed-pet-row';
import { useFollowing } from '@/data/follows';

export default function FollowingScreen(): ReactElement {
  const list = useFollowing();
  return (
    <ScreenFrame back title="Following" caption="Muting stops a pet’s everyday alerts">
      <PagedList
        list={list}
        renderItem={(pet) => <FollowedPetRow pet={pet} />}
        empty={
          <EmptyState
            icon="paw-outline"
            title="You don’t follow any pets"
            message="Follow one from its profile, and its news comes to you."
            action={{ label: 'Explore pets', onPress: () => router.dismissTo('/explore') }}
          />
        }
      />
    </ScreenFrame>
  );
}
