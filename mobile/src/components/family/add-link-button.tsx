import type { PetProfile } from '@pet-social/domain';
import { Button, IconButton } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

export function addLinkAction(petId: string): { label: string; onPress: () => void } {
  return { label: 'Add family link', onPress: () => router.push(`/pet/${petId}/add-link`) };
}

export function AddLinkButton({ pet, iconOnly }: { pet: PetProfile; iconOnly?: boolean }): ReactElement | null {
  if (!pet.ownerOnly) return null;
  if (iconOnly) return <IconButton icon="add" {...addLinkAction(pet.id)} />;
  return <Button variant="outlined" compact icon="add" className="grow" {...addLinkAction(pet.id)} />;
}
