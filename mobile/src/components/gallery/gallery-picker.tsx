import type { ReactElement } from 'react';
import { PickerSheet } from '@/components/media/picker-sheet';
import { startUpload } from '@/lib/uploads/upload-queue';

export function GalleryPicker({ petId, onClose }: { petId: string; onClose: () => void }): ReactElement {
  return (
    <PickerSheet
      forGallery
      title="Add to the gallery"
      onPicked={(file) => startUpload({ ...file, petId, purpose: 'gallery' })}
      onClose={onClose}
    />
  );
}
