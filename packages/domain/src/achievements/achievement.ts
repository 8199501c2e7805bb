import * as z from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { byId, pastDay, recordId } from '../common/fields';
import { patchBase } from '../common/merge';
import { pageOf, pageQuery } from '../common/paging';
import { textField } from '../common/text';
import { signedPicture } from '../media/picture';

export const ACHIEVEMENT_TITLE_LIMIT = 60;

export const achievement = z.object({
  id: z.string(),
  petId: z.string(),
  title: z.string(),
  date: z.string(),
  mediaId: z.string().nullable(),
  media: signedPicture.nullable(),
  createdAt: z.string(),
});
export type Achievement = z.infer<typeof achievement>;

export const achievementFields = z.object({
  title: textField({ label: 'Title', max: ACHIEVEMENT_TITLE_LIMIT, required: true }),
  date: pastDay('Date'),
  mediaId: recordId.nullish(),
});

const newAchievement = achievementFields.extend({ id: recordId.optional() });
export type NewAchievement = z.infer<typeof newAchievement>;

export const achievementPatch = achievementFields.partial().extend(patchBase);
export type AchievementPatch = z.infer<typeof achievementPatch>;

export const achievementEndpoints = defineEndpoints({
  listAchievements: {
    method: 'GET',
    path: '/pets/:id/achievements',
    summary: "A pet's achievements, latest date first",
    params: byId,
    query: pageQuery,
    response: pageOf(achievement),
  },
  createAchievement: {
    method: 'POST',
    path: '/pets/:id/achievements',
    summary: 'Add an achievement',
    params: byId,
    body: newAchievement,
    response: achievement,
    status: 201,
  },
  updateAchievement: {
    method: 'PATCH',
    path: '/achievements/:id',
    summary: 'Change an achievement',
    params: byId,
    body: achievementPatch,
    response: achievement,
  },
  deleteAchievement: { method: 'DELETE', path: '/achievements/:id', summary: 'Delete an achievement', params: byId },
});
