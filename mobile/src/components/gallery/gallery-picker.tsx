import type { ReactElement } from 'react';
import { PickerSheet } from '@/components/media/picker-sheet';
import { startUpload } from '@/lib/uploads/upload-queue';

interface GalleryPickerProps {
  petId: string;
  /** Runs for each file whose upload has started. */
  onAdded?: () => void;
  onClose: () => void;
}

export function GalleryPicker({ petId, onAdded, onClose }: GalleryPickerProps): ReactElement {
  return (
    <PickerSheet
      forGallery
      title="Add to the gallery"
      onPicked={(file) => startUpload({ ...file, petId, purpose: 'gallery' }).then(onAdded)}
      onClose={onClose}
    />
  );
}
