import type { PetMention } from '@pet-social/domain';
import { IconButton } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { useAppLink } from '@/data/app-link';
import { shareLink } from '@/lib/device/share-link';

/** The link leads through sign-in to the pet's profile, so it also works for someone with no account yet. */
export function useSharePet(petId: string): () => Promise<void> {
  const link = useAppLink(`/pet/${petId}`);
  return () => shareLink(link);
}

export function SharePetButton({ pet }: { pet: Pick<PetMention, 'id' | 'name'> }): ReactElement {
  return <IconButton icon="share-outline" label={`Share ${pet.name}`} onPress={useSharePet(pet.id)} />;
}
