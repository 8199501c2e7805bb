// A cancellation and its upload can arrive in either order. Both hold the owner's lock, so the upload loses either way.
import sql from 'sql-template-tag';
import { queueFileSweep } from '../files/sweep';
import type { Db } from '../lib/database/db';
import { HttpError } from '../lib/http/errors';
import type { Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { savePet } from '../pets/save';
import { CANCELLED_UPLOADS } from './limits';

export const uploadCancelled = (): HttpError => new HttpError(409, 'cancelled', 'This upload was cancelled.');

export async function cancelUpload(outer: Services, viewer: Viewer, petId: string, mediaId: string): Promise<void> {
  await outer.rateLimiter.spend(CANCELLED_UPLOADS, viewer.id);
  await savePet(outer, viewer, petId, async (services) => {
    const { db } = services;
    await db.run(
      sql`insert into cancelled_uploads values (${petId}, ${mediaId}, ${viewer.now}) on conflict do nothing`,
    );
    const wasStored = await db.run(sql`delete from media where id = ${mediaId} and pet_id = ${petId}`);
    if (!wasStored) return { changes: [] };
    await queueFileSweep(services);
    return { changes: [], alteredId: mediaId };
  });
}

export async function throwIfCancelled(db: Db, petId: string, mediaId: string): Promise<void> {
  if (await db.run(sql`select from cancelled_uploads where pet_id = ${petId} and media_id = ${mediaId}`))
    throw uploadCancelled();
}
