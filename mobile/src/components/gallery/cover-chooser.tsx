import { PAGE_SIZE, type Media, type PetProfile } from '@pet-social/domain';
import { Button, EmptyState, goBack, ScreenFrame } from '@pet-social/kit';
import { useState, type ReactElement } from 'react';
import { PagedList } from '@/components/common/paged-list';
import { AudienceNote } from '@/components/follows/audience-note';
import { PickerSheet } from '@/components/media/picker-sheet';
import { UploadTile } from '@/components/media/upload-tile';
import { useGallery } from '@/data/gallery';
import { useLoadWhile } from '@/data/reads/use-paged';
import { chooseCover, uploadCover, useGalleryUploads, type Upload } from '@/data/uploads';
import type { PickedFile } from '@/lib/device/picker';
import { MEDIA_COLUMNS, MediaTile } from './media-tile';

export function CoverChooser({ pet }: { pet: PetProfile }): ReactElement {
  const gallery = useGallery(pet.id);
  const uploads = useGalleryUploads(pet.id);
  const photos: (Upload | Media)[] = [...uploads, ...gallery.items].filter(({ kind }) => kind === 'photo');
  useLoadWhile(gallery, photos.length < PAGE_SIZE);
  // With nothing to choose from, the only way on is a new photo.
  const [picking, setPicking] = useState(!pet.coverMediaId && uploads.length === 0);

  function choose(photo: Media): void {
    void chooseCover(pet.id, photo.id);
    goBack();
  }

  async function upload(file: PickedFile): Promise<void> {
    await uploadCover(pet, file);
    goBack();
  }

  return (
    <ScreenFrame
      back
      title="Cover photo"
      caption={pet.name}
      footer={
        <>
          <AudienceNote pet={pet} />
          <Button icon="camera-outline" label="Add a new photo" onPress={() => setPicking(true)} />
        </>
      }
    >
      <PagedList
        columns={MEDIA_COLUMNS}
        list={{ ...gallery, items: photos }}
        renderItem={(photo, index) =>
          'state' in photo ? (
            <UploadTile upload={photo} />
          ) : (
            <MediaTile
              media={photo}
              position={index + 1}
              isCover={photo.id === pet.coverMediaId}
              onPress={() => choose(photo)}
            />
          )
        }
        empty={<EmptyState icon="image-outline" title="No photos yet" message="Add one, and it becomes the cover." />}
      />
      {picking && <PickerSheet title="New cover photo" onPicked={upload} onClose={() => setPicking(false)} />}
    </ScreenFrame>
  );
}
