import { EmptyState, goBack, ScreenFrame } from '@pet-social/kit';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PagedList } from '@/components/common/paged-list';
import { OwnerChip } from '@/components/owners/owner-chip';
import { useHeartGivers } from '@/data/hearts';

export default function HeartsScreen(): ReactElement {
  const { cardId } = useLocalSearchParams<{ cardId: string }>();
  return (
    <ScreenFrame back title="Hearts" caption="Only you see who sent them">
      <PagedList
        list={useHeartGivers(cardId)}
        renderItem={(member) => <OwnerChip owner={member} framed />}
        empty={
          <EmptyState
            icon="heart-outline"
            title="No hearts yet"
            message="Followers can send one from their Home."
            action={{ label: 'Go back', onPress: goBack }}
          />
        }
      />
    </ScreenFrame>
  );
}
