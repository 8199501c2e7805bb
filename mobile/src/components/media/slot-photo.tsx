import type { SignedPicture } from '@pet-social/domain';
import { Pressable } from '@pet-social/kit';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import type { Upload } from '@/data/uploads';
import { Picture } from './picture';
import { UploadTile } from './upload-tile';

interface SlotPhotoProps {
  petId: string;
  label: string;
  stored: SignedPicture | null;
  /** Shown in the stored photo's place until it has arrived. */
  upload: Upload | undefined;
}

/** The photo of a milestone or a health entry, which opens in the viewer. */
export function SlotPhoto({ petId, label, stored, upload }: SlotPhotoProps): ReactElement | null {
  if (upload) return <UploadTile upload={upload} />;
  if (!stored) return null;
  return (
    <Pressable
      role="link"
      aria-label={label}
      onPress={() => router.push(`/pet/${petId}/media/${stored.id}`)}
      className="active:opacity-80"
    >
      <Picture picture={stored} size="tile" icon="image-outline" className="aspect-square rounded-inset" />
    </Pressable>
  );
}
