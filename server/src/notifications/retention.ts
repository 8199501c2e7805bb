import { UPDATE_RETENTION_DAYS } from '@pet-social/domain';
import { subDays } from 'date-fns/subDays';
import sql from 'sql-template-tag';
import { inBatches } from '../lib/database/backfills';
import type { Job } from '../lib/jobs';
import type { Services } from '../lib/services';
import { IS_COMBINED, latestNews, NOT_NEW } from './unread';

/** Both keep each statement short, so that requests on the embedded database's one connection never wait long. */
const OWNERS_PER_BATCH = 200;
export const ROWS_PER_BATCH = 2000;

async function pruneBatch({ db, clock }: Services, ownerIds: string[]): Promise<void> {
  const now = clock();
  const deleteOld = sql`
    delete from notifications where id = any (array(
      select id from notifications
      where owner_id = any (${ownerIds}) and kind = 'pet_updated' and created_at < ${subDays(now, UPDATE_RETENTION_DAYS)}
      limit ${ROWS_PER_BATCH} for update skip locked))`;
  while ((await db.run(deleteOld)) === ROWS_PER_BATCH);

  // One that was read while its window was open would otherwise be looked at by every unread count.
  await db.run(sql`
    update notifications set read = true where id = any (array(
      select id from notifications n
      where owner_id = any (${ownerIds}) and not read and ${IS_COMBINED} and not isempty(seen)
        and created_at < ${subDays(now, 1)} and ${latestNews({ id: sql`n.owner_id`, now }, NOT_NEW)} is null
      for no key update skip locked))`);
}

/** Removes old `pet_updated` notifications. Their cards stay. */
export const pruneNotifications: Job = {
  name: 'prune-notifications',
  cron: '41 3 * * *',
  timeLimitSeconds: 60 * 60,
  async run(services) {
    for await (const owners of inBatches<{ id: string }>(services.db, 'owners', sql`id`)) {
      for (let start = 0; start < owners.length; start += OWNERS_PER_BATCH) {
        await pruneBatch(
          services,
          owners.slice(start, start + OWNERS_PER_BATCH).map(({ id }) => id),
        );
      }
    }
  },
};
