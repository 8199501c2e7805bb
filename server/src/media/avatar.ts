import { MEDIA_LIMITS, type PrivateOwner } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { lockMembers, lockViewer } from '../lib/database/locks';
import { inTransaction, type Services } from '../lib/services';
import type { Viewer } from '../lib/viewer';
import { readMe } from '../owners/me';
import { keepFile } from './keep-file';
import { receiveForm } from './receive';
import { convert, type Upload } from './upload';
import { inScratchFolder } from '../files/scratch';
import { queueFileSweep } from '../files/sweep';

export function removeAvatar(outer: Services, viewer: Viewer): Promise<void> {
  return inTransaction(outer, async (services) => {
    await lockMembers(services.db, [viewer.id]);
    const removed = await services.db.run(sql`
      delete from media where id = (select avatar_media_id from owners where id = ${viewer.id})`);
    if (removed) await queueFileSweep(services);
  });
}

export function setAvatar(outer: Services, upload: Upload): Promise<PrivateOwner> {
  const { viewer, request } = upload;
  return inScratchFolder(outer.settings, async (folder) => {
    const files = await receiveForm(request, folder, MEDIA_LIMITS.avatarBytes);
    const id = randomUUID();
    return keepFile(outer, await convert(upload, files, 'avatar'), (insertRow) =>
      inTransaction(outer, async (services) => {
        await lockViewer(services.db, viewer);
        await removeAvatar(services, viewer);
        await insertRow(services, { id, ownerId: viewer.id, petId: null, purpose: 'avatar' });
        await services.db.run(sql`update owners set avatar_media_id = ${id} where id = ${viewer.id}`);
        return readMe(services.db, viewer);
      }),
    );
  });
}
