import { canBeCover, nextCover, type CoverCandidate, type Media } from '@pet-social/domain';
import { addToCount, changePet, petName, pictureOf } from './pets';
import { defineEdit } from './queue/define-edit';
import type { Lookup } from './queue/edit-rules';
import { usePaged, type PagedRead } from './reads/use-paged';
import type { Draft } from './records/draft';

export function useGallery(petId: string): PagedRead<Media> {
  return usePaged(
    'listGallery',
    { params: { id: petId } },
    {
      membership: {
        kind: 'media',
        includes: (media) => media.petId === petId && media.purpose === 'gallery',
        order: (one, other) => other.createdAt.localeCompare(one.createdAt),
      },
    },
  );
}

const ownerOf = (records: Lookup, mediaId: string): string => petName(records, records.get('media', mediaId)?.petId);

export const updateMedia = defineEdit('updateMedia', {
  label: ({ params }, records) => `Change a caption in ${ownerOf(records, params.id)}’s gallery`,
  apply: (draft, { params, body }) => draft.update('media', params.id, body),
});

function promoteCover(draft: Draft, petId: string): void {
  const held = draft.all('media').filter((media) => media.petId === petId) as CoverCandidate[];
  const cover = pictureOf(draft, nextCover(held)?.id);
  // The server may have photos that this device has not loaded, and one of those will then earn the points.
  changePet(draft, petId, ({ ownerOnly, coverMediaId }) => ({
    cover,
    coverMediaId: cover?.id ?? (ownerOnly?.photoCount ? coverMediaId : null),
  }));
}

export const deleteMedia = defineEdit('deleteMedia', {
  label: ({ params }, records) =>
    `Delete a ${records.get('media', params.id)?.kind ?? 'photo'} of ${ownerOf(records, params.id)}`,
  apply(draft, { params: { id } }) {
    const media = draft.get('media', id) as Media | undefined;
    draft.remove('media', id);
    if (!media || !canBeCover(media)) return;
    addToCount(draft, media.petId, 'photo', -1);
    if (draft.get('pet', media.petId)?.cover?.id === id) promoteCover(draft, media.petId);
    for (const used of draft.all('achievement').filter(({ mediaId }) => mediaId === id)) {
      draft.update('achievement', used.id, { mediaId: null, media: null });
    }
  },
});
