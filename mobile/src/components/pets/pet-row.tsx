import type { PetSummary } from '@pet-social/domain';
import { MenuRow } from '@pet-social/kit';
import type { ReactElement, ReactNode } from 'react';
import { PetAvatar } from './pet-avatar';
import { speciesAndBreed } from './pet-words';

interface PetRowProps {
  pet: PetSummary;
  /** Takes the place of the species and breed. */
  caption?: string;
  trailing?: ReactNode;
  onPress: () => void;
}

export function PetRow({ pet, caption = speciesAndBreed(pet), ...row }: PetRowProps): ReactElement {
  return <MenuRow label={pet.name} caption={caption} leading={<PetAvatar pet={pet} size={48} />} {...row} />;
}
