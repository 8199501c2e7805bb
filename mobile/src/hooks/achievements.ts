import type { Achievement, PetProfile, SignedPicture } from '@pet-social/domain';
import { defineEdit } from '@/lib/edits/define-edit';
import { changeItems, type Patch } from '@/lib/edits/patches';
import { countAdded, countRemoved } from '@/lib/pet-patches';
import { usePaged, type PagedRead } from '@/lib/queries/reads';
import { latestFirst } from '@/lib/timeline';

export function useAchievements(petId: string): PagedRead<Achievement> {
  return usePaged('listAchievements', { params: { id: petId } });
}

function changeAchievements(petId: string, change: (items: Achievement[]) => Achievement[]): Patch {
  return changeItems('listAchievements', { params: { id: petId } }, (items) => latestFirst(change(items)));
}

export const createAchievement = defineEdit('createAchievement', {
  label: ({ body }, _context: { pet: PetProfile; id: string; createdAt: string }) =>
    `Add the milestone “${body.title}”`,
  show: ({ body }, { pet, id, createdAt }) => {
    const draft = { ...body, id, petId: pet.id, mediaId: null, media: null, createdAt };
    return [
      changeAchievements(pet.id, (items) => (items.some((item) => item.id === id) ? items : [draft, ...items])),
      ...countAdded(pet, 'achievement'),
    ];
  },
});

export const updateAchievement = defineEdit('updateAchievement', {
  label: (_input, { title }: { petId: string; title: string; media?: SignedPicture }) =>
    `Edit the milestone “${title}”`,
  show: ({ params, body }, { petId, media = null }) => [
    changeAchievements(petId, (items) =>
      items.map((item) => (item.id === params.id ? { ...item, ...body, ...('mediaId' in body && { media }) } : item)),
    ),
  ],
});

export const deleteAchievement = defineEdit('deleteAchievement', {
  label: (_input, { title }: { pet: PetProfile; title: string }) => `Delete the milestone “${title}”`,
  show: ({ params }, { pet }) => [
    changeAchievements(pet.id, (items) => items.filter(({ id }) => id !== params.id)),
    ...countRemoved(pet, 'achievement'),
  ],
});
