import type { Media, PetProfile } from '@pet-social/domain';
import { defineEdit } from '@/lib/edits/define-edit';
import { changeItems, changeRecord } from '@/lib/edits/patches';
import { countRemoved } from '@/lib/pet-patches';
import { usePaged, type PagedRead } from '@/lib/queries/reads';

export function useGallery(petId: string): PagedRead<Media> {
  return usePaged('listGallery', { params: { id: petId } });
}

export const updateMedia = defineEdit('updateMedia', {
  label: (_input, pet: Pick<PetProfile, 'id' | 'name'>) => `Change a caption in ${pet.name}’s gallery`,
  show: ({ params, body }, pet) => {
    const captioned = (item: Media): Media => (item.id === params.id ? { ...item, ...body } : item);
    return [
      changeItems('listGallery', { params: { id: pet.id } }, (items) => items.map(captioned)),
      changeRecord('getMedia', { params }, captioned),
    ];
  },
});

export const deleteMedia = defineEdit('deleteMedia', {
  label: (_input, { pet, kind }: { pet: PetProfile; kind: Media['kind'] }) => `Delete a ${kind} of ${pet.name}`,
  show: ({ params }, { pet, kind }) => [
    changeItems('listGallery', { params: { id: pet.id } }, (items) => items.filter(({ id }) => id !== params.id)),
    changeItems('listAchievements', { params: { id: pet.id } }, (items) =>
      items.map((item) => (item.mediaId === params.id ? { ...item, mediaId: null, media: null } : item)),
    ),
    ...(kind === 'photo' ? countRemoved(pet, 'photo') : []),
  ],
});
