import type { PetSummary } from '@pet-social/domain';
import { EmptyState, Text } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { PetGrid } from '@/components/pets/pet-grid';
import type { PagedRead } from '@/data/reads/use-paged';

export function RecentPets({ list }: { list: PagedRead<PetSummary> }): ReactElement {
  return (
    <PetGrid
      list={list}
      header={
        <Text variant="label" role="heading" aria-level={2}>
          Recently updated
        </Text>
      }
      empty={
        <EmptyState
          icon="paw-outline"
          title="No pets yet"
          message="Yours can be the first."
          action={{ label: 'Add a pet', onPress: () => router.push('/pet/new') }}
        />
      }
    />
  );
}
