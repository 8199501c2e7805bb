import type { ReactElement } from 'react';
import { CoverChooser } from '@/components/gallery/cover-chooser';
import { OwnPet } from '@/components/pets/own-pet';

export default function CoverScreen(): ReactElement {
  return <OwnPet title="Cover photo">{(pet) => <CoverChooser pet={pet} />}</OwnPet>;
}
