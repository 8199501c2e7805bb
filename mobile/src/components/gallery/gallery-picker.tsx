import type { ReactElement } from 'react';
import { AudienceNote } from '@/components/follows/audience-note';
import { PickerSheet } from '@/components/media/picker-sheet';
import { usePet } from '@/data/pets';
import { addToGallery } from '@/data/uploads';

interface GalleryPickerProps {
  petId: string;
  /** Runs for each file whose upload has started. */
  onAdded?: () => void;
  onClose: () => void;
}

export function GalleryPicker({ petId, onAdded, onClose }: GalleryPickerProps): ReactElement {
  const pet = usePet(petId).data;
  return (
    <PickerSheet
      forGallery
      title="Add to the gallery"
      onPicked={(file) => addToGallery(petId, file).then(onAdded)}
      onClose={onClose}
      note={pet && <AudienceNote pet={pet} />}
    />
  );
}
