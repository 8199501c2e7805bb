import type { Media, MediaPatch } from '@pet-social/domain';
import sql from 'sql-template-tag';
import type { Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { addsOrAlters } from '../pets/parts';
import { savePet } from '../pets/save';
import { readMedia } from './read';
import { queueFileSweep } from '../files/sweep';

export async function updateMedia(services: Services, viewer: Viewer, id: string, patch: MediaPatch): Promise<Media> {
  const { petId } = await readMedia(services.db, viewer, id);
  await savePet(services, viewer, petId, async ({ db }) => {
    const before = await readMedia(db, viewer, id);
    await db.run(sql`update media set caption = ${{ ...before, ...patch }.caption} where id = ${id}`);
    const isChange = before.purpose === 'gallery' && addsOrAlters(before, patch);
    return { changes: isChange ? [{ kind: 'caption', mediaId: id }] : [], alteredId: id };
  });
  return readMedia(services.db, viewer, id);
}

export async function deleteMedia(outer: Services, viewer: Viewer, id: string): Promise<void> {
  const { petId } = await readMedia(outer.db, viewer, id);
  await savePet(outer, viewer, petId, async (services) => {
    await services.db.run(sql`delete from media where id = ${id}`);
    await queueFileSweep(services);
    return { changes: [], alteredId: id };
  });
}
