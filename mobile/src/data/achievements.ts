import { achievementPatch, type Achievement } from '@pet-social/domain';
import { latestFirst } from '@/lib/timeline';
import { patched } from './patched';
import { addToCount, pictureOf } from './pets';
import { defineEdit } from './queue/define-edit';
import type { Lookup } from './queue/edit-rules';
import { usePaged, type PagedRead } from './reads/use-paged';
import type { ReadOptions } from './reads/use-pages';

export function useAchievements(petId: string, options?: ReadOptions): PagedRead<Achievement> {
  return usePaged(
    'listAchievements',
    { params: { id: petId } },
    { ...options, membership: { kind: 'achievement', includes: (each) => each.petId === petId, order: latestFirst } },
  );
}

const titleOf = (records: Lookup, id: string): string => records.get('achievement', id)?.title ?? '';

export const createAchievement = defineEdit('createAchievement', {
  label: ({ body }) => `Add the milestone “${body.title}”`,
  apply(draft, { params, body }, createdAt) {
    const { mediaId = null } = body;
    const added = {
      ...body,
      id: String(body.id),
      petId: params.id,
      mediaId,
      media: pictureOf(draft, mediaId),
      createdAt,
    };
    if (draft.add('achievement', added)) addToCount(draft, params.id, 'achievement', 1);
  },
});

export const updateAchievement = defineEdit('updateAchievement', {
  label: ({ params, body }, records) => `Edit the milestone “${body.title ?? titleOf(records, params.id)}”`,
  apply: (draft, { params, body }) =>
    draft.update('achievement', params.id, (achievement) => ({
      ...patched(achievementPatch, achievement, body),
      ...('mediaId' in body && { media: pictureOf(draft, body.mediaId) }),
    })),
});

export const deleteAchievement = defineEdit('deleteAchievement', {
  label: ({ params }, records) => `Delete the milestone “${titleOf(records, params.id)}”`,
  apply(draft, { params }) {
    const petId = draft.get('achievement', params.id)?.petId;
    if (petId) addToCount(draft, petId, 'achievement', -1);
    draft.remove('achievement', params.id);
  },
});
