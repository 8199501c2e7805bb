import { MEDIA_LIMITS, mediaForm, type Media } from '@pet-social/domain';
import type { FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import { inScratchFolder } from '../files/scratch';
import { idTaken } from '../lib/http/errors';
import { parseInput } from '../lib/http/problems';
import type { Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { savePet } from '../pets/save';
import { lockOwnPet } from '../pets/stored-pet';
import { throwIfCancelled, uploadCancelled } from './cancel';
import { cleanFile, type CleanFile, type MediaPurpose, type ReceivedFiles } from './clean-file';
import type { ConversionQueue } from './conversions';
import { keepFile } from './keep-file';
import { findMedia } from './read';
import { receiveForm } from './receive';

/** A request that carries a file. */
export interface Upload {
  viewer: Viewer;
  request: FastifyRequest;
  conversions: ConversionQueue;
}

/** Cleans a file when its turn comes. A member who cancels meanwhile hangs up, and their file goes no further. */
export function convert(upload: Upload, files: ReceivedFiles, purpose: MediaPurpose): Promise<CleanFile> {
  function requireSender(): void {
    if (upload.request.socket.destroyed) throw uploadCancelled();
  }

  return upload.conversions(upload.viewer.id, async () => {
    requireSender();
    const file = await cleanFile(files, purpose);
    requireSender();
    return file;
  });
}

export async function uploadMedia(services: Services, upload: Upload, petId: string): Promise<Media> {
  const { viewer, request } = upload;
  // The save checks this too, but only after the whole file has been taken.
  await lockOwnPet(services.db, viewer, petId);
  return inScratchFolder(services.settings, async (folder) => {
    const { fields, ...files } = await receiveForm(request, folder, MEDIA_LIMITS.bytes);
    const { id = randomUUID(), purpose, caption } = parseInput(mediaForm, fields);
    const file = await convert(upload, files, purpose);
    // An upload can take minutes, and its change dates from the moment it ended.
    const uploader = { ...viewer, now: services.clock() };
    await keepFile(services, file, (insertRow) =>
      savePet(services, uploader, petId, async (saving) => {
        await throwIfCancelled(saving.db, petId, id);
        const isNew = await insertRow(saving, { id, ownerId: viewer.id, petId, purpose, caption });
        return { changes: isNew && purpose === 'gallery' ? [{ kind: file.kind, mediaId: id }] : [] };
      }),
    );
    const stored = await findMedia(services.db, uploader, id);
    if (stored?.petId !== petId) throw idTaken();
    return stored;
  });
}
