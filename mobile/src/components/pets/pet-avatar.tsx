import { initialOf, type PetSummary } from '@pet-social/domain';
import { Avatar } from '@pet-social/kit';
import type { ReactElement } from 'react';
import { Picture } from '@/components/media/picture';

export function PetAvatar({ pet, size }: { pet: Pick<PetSummary, 'name' | 'cover'>; size?: number }): ReactElement {
  return (
    <Avatar initial={initialOf(pet.name)} size={size}>
      {pet.cover && <Picture picture={pet.cover} className="flex-1" />}
    </Avatar>
  );
}
