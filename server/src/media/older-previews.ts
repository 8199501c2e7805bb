// 1.0.0 stored one thumbnail for each picture. The other previews are made from it in the background, so that an
// upgraded server starts at once; until then the thumbnail is served in their place.
import { PREVIEW_SIZES } from '@pet-social/domain';
import { buffer } from 'node:stream/consumers';
import sql from 'sql-template-tag';
import { previewKey } from '../files/keys';
import { inScratchFolder } from '../files/scratch';
import { withoutSweeping } from '../files/sweep';
import { lockMembers } from '../lib/database/locks';
import type { Job } from '../lib/jobs';
import type { Services } from '../lib/services';
import { previewPath, writePreviews } from './previews';
import { loadSharp } from './sharp';

const PICTURES_PER_RUN = 25;
const FIRST_ID = '00000000-0000-0000-0000-000000000000';

interface OlderPicture {
  id: string;
  key: string;
}

async function addPreviews({ db, media, settings }: Services, { id, key }: OlderPicture): Promise<void> {
  const sharp = await loadSharp();
  const thumbnail = await buffer(await media.read(previewKey(key, 'thumbnail')));
  await inScratchFolder(settings, async (folder) => {
    const blur = await writePreviews(sharp(thumbnail), folder);
    for (const size of PREVIEW_SIZES.filter((each) => each !== 'thumbnail'))
      await media.put(previewKey(key, size), previewPath(folder, size));
    await db.transaction(async (tx) => {
      await lockMembers(tx, sql`select owner_id from media where id = ${id}`);
      await tx.run(sql`update pets set cover_blur = ${blur} where cover_media_id = ${id}`);
      await tx.run(sql`update media set blur = ${blur} where id = ${id}`);
    });
  });
}

export const addOlderPreviews: Job<{ fromId: string }> = {
  name: 'add-older-previews',
  timeLimitSeconds: 300,
  // Sweeping waits, or a picture that is deleted meanwhile would leave its new previews behind.
  run: (services, { fromId }) =>
    withoutSweeping(services, async () => {
      const { db, jobs, log } = services;
      const pictures = await db.all<OlderPicture>(sql`
        select id, storage_key as key from media where blur is null and id >= ${fromId}
        order by id limit ${PICTURES_PER_RUN + 1}`);
      // One that fails does not hold up the rest, and is tried again at the next start.
      for (const picture of pictures.slice(0, PICTURES_PER_RUN))
        await addPreviews(services, picture).catch((err) => log.warn({ err, ...picture }, 'A preview was not made'));
      const next = pictures[PICTURES_PER_RUN];
      if (next) await jobs.enqueue(db, addOlderPreviews, { fromId: next.id });
    }),
};

export async function queueOlderPreviews({ db, jobs }: Services): Promise<void> {
  if (await db.run(sql`select from media where blur is null limit 1`))
    await jobs.enqueue(db, addOlderPreviews, { fromId: FIRST_ID });
}
