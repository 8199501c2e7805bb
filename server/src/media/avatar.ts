import { MEDIA_LIMITS, type PrivateOwner } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { inTransaction, type Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { readMe } from '../owners/me';
import { keepFile } from './keep-file';
import { receiveForm } from './receive';
import { convert, type Upload } from './upload';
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

export function setAvatar(outer: Services, upload: Upload): Promise<PrivateOwner> {
  const { viewer, request } = upload;
  return inScratchFolder(outer.settings, async (folder) => {
    const files = await receiveForm(request, folder, MEDIA_LIMITS.avatarBytes);
    const id = randomUUID();
    return keepFile(outer, await convert(upload, files, 'avatar'), (insertRow) =>
      inTransaction(outer, async (services) => {
        await removeAvatar(services, viewer);
        await insertRow(services, { id, ownerId: viewer.id, petId: null, purpose: 'avatar' });
        await services.db.run(sql`update owners set avatar_media_id = ${id} where id = ${viewer.id}`);
        return readMe(services.db, viewer);
      }),
    );
  });
}
