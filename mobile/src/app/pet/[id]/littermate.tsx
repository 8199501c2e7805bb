import type { ReactElement } from 'react';
import { LittermateForm } from '@/components/pet-editor/littermate-form';
import { OwnPet } from '@/components/pets/own-pet';

export default function LittermateScreen(): ReactElement {
  return <OwnPet title="Add a littermate">{(pet) => <LittermateForm pet={pet} />}</OwnPet>;
}
