import { MEDIA_LIMITS, mediaForm, type Media, type MediaPatch } from '@pet-social/domain';
import type { FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { parseInput } from '../lib/http/problems';
import { idTaken } from '../lib/http/errors';
import type { Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { addsOrAlters } from '../pets/parts';
import { savePet } from '../pets/save';
import { lockOwnPet } from '../pets/stored-pet';
import { cleanFile } from './clean-file';
import { keepFile } from './keep-file';
import { findMedia, readMedia } from './read';
import { receiveForm } from './receive';
import { inScratchFolder } from '../files/scratch';
import { queueFileSweep } from '../files/sweep';

export async function uploadMedia(
  services: Services,
  viewer: Viewer,
  petId: string,
  request: FastifyRequest,
): Promise<Media> {
  // The save checks this too, but only after the whole file has been taken.
  await lockOwnPet(services.db, viewer, petId);
  return inScratchFolder(services.settings, async (folder) => {
    const { path, fields } = await receiveForm(request, folder, MEDIA_LIMITS.bytes);
    const { id = randomUUID(), purpose, caption } = parseInput(mediaForm, fields);
    const file = await cleanFile(path, purpose);
    // An upload can take minutes, and followers are told of the moment it ended.
    const uploader = { ...viewer, now: services.clock() };
    await keepFile(services, file, (insertRow) =>
      savePet(services, uploader, petId, async (saving) => {
        const isNew = await insertRow(saving, { id, ownerId: viewer.id, petId, purpose, caption });
        return { changes: isNew && purpose === 'gallery' ? [{ kind: file.kind, mediaId: id }] : [] };
      }),
    );
    const stored = await findMedia(services.db, uploader, id);
    if (stored?.petId !== petId) throw idTaken();
    return stored;
  });
}

export async function updateMedia(services: Services, viewer: Viewer, id: string, patch: MediaPatch): Promise<Media> {
  const { petId } = await readMedia(services.db, viewer, id);
  await savePet(services, viewer, petId, async ({ db }) => {
    const before = await readMedia(db, viewer, id);
    await db.run(sql`update media set caption = ${{ ...before, ...patch }.caption} where id = ${id}`);
    const isChange = before.purpose === 'gallery' && addsOrAlters(before, patch);
    return { changes: isChange ? [{ kind: 'caption', mediaId: id }] : [] };
  });
  return readMedia(services.db, viewer, id);
}

export async function deleteMedia(outer: Services, viewer: Viewer, id: string): Promise<void> {
  const { petId } = await readMedia(outer.db, viewer, id);
  await savePet(outer, viewer, petId, async (services) => {
    await services.db.run(sql`delete from media where id = ${id}`);
    await queueFileSweep(services);
    return { changes: [] };
  });
}
