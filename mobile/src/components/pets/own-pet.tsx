import type { PetProfile } from '@pet-social/domain';
import { EmptyState, goBack, Screen } from '@pet-social/kit';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { ReadState } from '@/components/common/read-state';
import { usePet } from '@/data/pets';
import { useLatestDefined } from '@/lib/use-latest-defined';

interface OwnPetProps {
  /** Shown while there is no pet to edit. */
  title: string;
  children: (pet: PetProfile) => ReactElement;
}

/** Opens an editor once the pet in the route's `id` has loaded and is the member's own. */
export function OwnPet({ title, children }: OwnPetProps): ReactElement {
  const read = usePet(useLocalSearchParams<{ id: string }>().id);
  // An open form outlives a deletion on another device, with what was typed in it.
  const pet = useLatestDefined(read.data);
  if (pet?.ownerOnly) return children(pet);
  return (
    <Screen back title={title}>
      {read.data ? (
        <EmptyState
          icon="lock-closed-outline"
          tone="soft"
          title="Not your pet"
          message={`Only ${read.data.name}’s owner can do this.`}
          action={{ label: 'Go back', onPress: goBack }}
        />
      ) : (
        <ReadState read={read} />
      )}
    </Screen>
  );
}
