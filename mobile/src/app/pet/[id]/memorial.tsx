import type { ReactElement } from 'react';
import { MemorialForm } from '@/components/pet-editor/memorial-form';
import { OwnPet } from '@/components/pets/own-pet';

export default function MemorialScreen(): ReactElement {
  return <OwnPet title="Memorial">{(pet) => <MemorialForm pet={pet} />}</OwnPet>;
}
