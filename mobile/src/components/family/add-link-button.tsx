import type { PetProfile } from '@pet-social/domain';
import { Button } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

export function AddLinkButton({ pet, className }: { pet: PetProfile; className: string }): ReactElement | null {
  if (!pet.ownerOnly) return null;
  const open = (): void => router.push(`/pet/${pet.id}/add-link`);
  return <Button variant="outlined" compact icon="add" label="Add link" className={className} onPress={open} />;
}
