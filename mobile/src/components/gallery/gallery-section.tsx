import type { Media, PetProfile } from '@pet-social/domain';
import { Button, EmptyState, Notice } from '@pet-social/kit';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { PagedList } from '@/components/common/paged-list';
import { RefusalNotice } from '@/components/media/file-notices';
import { UploadTile } from '@/components/media/upload-tile';
import type { SectionProps } from '@/components/pets/section-props';
import { useGallery } from '@/data/gallery';
import { retryUpload, useGalleryUploads, type Upload } from '@/data/uploads';
import { GalleryPicker } from './gallery-picker';
import { MEDIA_COLUMNS, MediaTile } from './media-tile';

/** A tile is too small to say why it failed, and a refused file gets no tile. */
function UploadNotices({ uploads }: { uploads: Upload[] }): ReactElement {
  const failed = uploads.filter(({ state }) => state === 'failed');
  const retryAll = { label: 'Retry all', onPress: () => failed.forEach(({ id }) => retryUpload(id)) };
  return (
    <>
      {failed[0]?.reason && (
        <Notice tone="caution" message={failed[0].reason} action={failed.length > 1 ? retryAll : undefined} />
      )}
      {uploads.map(
        (upload) => upload.state === 'refused' && <RefusalNotice key={upload.id} upload={upload} canDismiss />,
      )}
    </>
  );
}

function emptyMessage({ name, ownerOnly, following }: PetProfile): string {
  if (ownerOnly) return 'The first photo you add becomes the cover.';
  return following ? 'The first one will show here and on Home.' : `Follow ${name} to see the first one.`;
}

export function GallerySection({ pet, header }: SectionProps): ReactElement {
  const gallery = useGallery(pet.id);
  // An upload whose answer was lost may be in the gallery already.
  const uploads = useGalleryUploads(pet.id).filter(({ id }) => !gallery.items.some((media) => media.id === id));
  const [picking, setPicking] = useState(false);
  const isOwner = pet.ownerOnly !== null;
  const items: (Upload | Media)[] = [...uploads.filter(({ state }) => state !== 'refused'), ...gallery.items];
  return (
    <>
      <PagedList
        columns={MEDIA_COLUMNS}
        list={{ ...gallery, items }}
        header={
          <>
            {header}
            {isOwner && (
              <Button variant="outlined" icon="add" label="Add photos or videos" onPress={() => setPicking(true)} />
            )}
            <UploadNotices uploads={uploads} />
          </>
        }
        getItemType={(item) => ('state' in item ? 'upload' : 'media')}
        renderItem={(item, index) =>
          'state' in item ? (
            <UploadTile upload={item} />
          ) : (
            <MediaTile
              media={item}
              position={index + 1}
              isCover={isOwner && item.id === pet.coverMediaId}
              onPress={() => router.push(`/pet/${pet.id}/media/${item.id}`)}
            />
          )
        }
        empty={<EmptyState icon="images-outline" title="No photos yet" message={emptyMessage(pet)} />}
      />
      {picking && <GalleryPicker petId={pet.id} onClose={() => setPicking(false)} />}
    </>
  );
}
