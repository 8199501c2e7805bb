import {
  achievementPatch,
  type Achievement,
  type AchievementPatch,
  type NewAchievement,
  type Page,
} from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import sql, { type Sql } from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { found, idTaken } from '../lib/http/errors';
import { mergeOrReject } from '../lib/http/merge';
import type { Services } from '../lib/services';
import { signedPicture } from '../columns/picture';
import type { Viewer } from '../lib/viewer';
import { joinVisibleOwner } from '../visibility/visibility';
import { requireGalleryPhoto } from '../pets/cover';
import { addsOrAlters, latestDateFirst, readPartsPage } from '../pets/parts';
import { savePet } from '../pets/save';

function achievementColumns(viewer: Viewer): Sql {
  return sql`
    a.id, a.pet_id as "petId", a.title, a.date, a.media_id as "mediaId", iso(a.created_at) as "createdAt",
    ${signedPicture(viewer, sql`a.media_id`)} as media`;
}

async function readAchievement(db: Db, viewer: Viewer, id: string): Promise<Achievement> {
  const achievement = await db.first<Achievement>(sql`
    select ${achievementColumns(viewer)} from achievements a join pets p on p.id = a.pet_id ${joinVisibleOwner(viewer)}
    where a.id = ${id}`);
  return found(achievement, 'milestone');
}

export function listAchievements(db: Db, viewer: Viewer, petId: string, cursor?: string): Promise<Page<Achievement>> {
  return readPartsPage(db, viewer, petId, cursor, {
    columns: achievementColumns(viewer),
    from: sql`achievements a`,
    where: sql`a.pet_id = ${petId}`,
    order: latestDateFirst('a'),
  });
}

export async function createAchievement(
  services: Services,
  viewer: Viewer,
  petId: string,
  { id = randomUUID(), title, date, mediaId = null }: NewAchievement,
): Promise<Achievement> {
  await savePet(services, viewer, petId, async ({ db }) => {
    if (await db.run(sql`select from achievements where id = ${id} and pet_id = ${petId}`)) return { changes: [] };
    if (mediaId) await requireGalleryPhoto(db, petId, mediaId, 'mediaId');
    const created = await db.run(sql`
      insert into achievements (id, pet_id, title, date, media_id, created_at)
      values (${id}, ${petId}, ${title}, ${date}, ${mediaId}, ${viewer.now})
      on conflict do nothing`);
    if (!created) throw idTaken();
    return { changes: [{ kind: 'achievement', achievementId: id }] };
  });
  return readAchievement(services.db, viewer, id);
}

export async function updateAchievement(
  services: Services,
  viewer: Viewer,
  id: string,
  input: AchievementPatch,
): Promise<Achievement> {
  const { petId } = await readAchievement(services.db, viewer, id);
  await savePet(services, viewer, petId, async ({ db }) => {
    const before = await readAchievement(db, viewer, id);
    const patch = mergeOrReject(achievementPatch, before, input);
    if (patch.mediaId) await requireGalleryPhoto(db, petId, patch.mediaId, 'mediaId');
    const { title, date, mediaId } = { ...before, ...patch };
    await db.run(sql`update achievements set title = ${title}, date = ${date}, media_id = ${mediaId} where id = ${id}`);
    return {
      changes: addsOrAlters(before, patch) ? [{ kind: 'achievementEdit', achievementId: id }] : [],
      alteredId: id,
    };
  });
  return readAchievement(services.db, viewer, id);
}

export async function deleteAchievement(services: Services, viewer: Viewer, id: string): Promise<void> {
  const { petId } = await readAchievement(services.db, viewer, id);
  await savePet(services, viewer, petId, async ({ db }) => {
    await db.run(sql`delete from achievements where id = ${id}`);
    return { changes: [] };
  });
}
