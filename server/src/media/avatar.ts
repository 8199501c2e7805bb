import { MEDIA_LIMITS, type PrivateOwner } from '@pet-social/domain';
import type { FastifyRequest } from 'fastify';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { inTransaction, type Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { readMe } from '../owners/me';
import { cleanFile } from './clean-file';
import { keepFile } from './keep-file';
import { receiveForm } from './receive';
import { inScratchFolder } from '../files/scratch';
import { queueFileSweep } from '../files/sweep';

/** Inside a transaction, the owner's row stays locked, so two new avatars take turns. */
export function removeAvatar(outer: Services, viewer: Viewer): Promise<void> {
  return inTransaction(outer, async (services) => {
    const { id } = await services.db.one<{ id: string | null }>(sql`
      select avatar_media_id as id from owners where id = ${viewer.id} for no key update`);
    if (await services.db.run(sql`delete from media where id = ${id}`)) await queueFileSweep(services);
  });
}

export function setAvatar(outer: Services, viewer: Viewer, request: FastifyRequest): Promise<PrivateOwner> {
  return inScratchFolder(outer.settings, async (folder) => {
    const { path } = await receiveForm(request, folder, MEDIA_LIMITS.avatarBytes);
    const id = randomUUID();
    return keepFile(outer, await cleanFile(path, 'avatar'), (insertRow) =>
      inTransaction(outer, async (services) => {
        await removeAvatar(services, viewer);
        await insertRow(services, { id, ownerId: viewer.id, petId: null, purpose: 'avatar' });
        await services.db.run(sql`update owners set avatar_media_id = ${id} where id = ${viewer.id}`);
        return readMe(services.db, viewer);
      }),
    );
  });
}
