import sql, { type Sql } from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { holdOffWrites, ownersOfPets } from '../lib/database/locks';
import type { Job } from '../lib/jobs';
import { inTransaction } from '../lib/services';
import { notify } from '../notifications/notify';
import { WINDOW } from '../change-log/change-log';

/** Short enough that requests on the embedded database's one connection never wait long. */
export const FOLLOWERS_PER_BATCH = 2000;

interface ChangedPet {
  followerCount: number;
  quietUntil: Date | null;
}

interface Delivery {
  petId: string;
  changedAt: Date;
  lastFollowerId: string;
}

interface Batch {
  size: number;
  lastFollowerId: string | null;
  earliestWindowAt: Date | null;
  /** Array literals, which go straight back to the database: who has no open window, and whether each has muted. */
  dueIds: string | null;
  dueMuted: string | null;
}

function readBatch(tx: Db, { petId, changedAt, lastFollowerId }: Delivery): Promise<Batch> {
  return tx.one(sql`
    select count(*) as size, max(owner_id::text collate "C") as "lastFollowerId", min(window_at) as "earliestWindowAt",
           (array_agg(owner_id) filter (where window_at is null))::text as "dueIds",
           (array_agg(muted) filter (where window_at is null))::text as "dueMuted"
    from (
      select f.owner_id, f.muted,
             (select n.created_at from notifications n
              where n.pet_id = f.pet_id and n.owner_id = f.owner_id and n.kind = 'pet_updated'
                and n.created_at > ${changedAt}::timestamptz - ${WINDOW} limit 1) as window_at
      from follows f
      where f.pet_id = ${petId} and f.owner_id > ${lastFollowerId} and f.created_at < ${changedAt}
      order by f.owner_id limit ${FOLLOWERS_PER_BATCH}) followers`);
}

function saveProgress(tx: Db, { petId, changedAt }: Delivery, batch: Batch): Promise<number> {
  return tx.run(sql`
    update deliveries set last_follower_id = ${batch.lastFollowerId},
                          earliest_window_at = least(earliest_window_at, ${batch.earliestWindowAt})
    where pet_id = ${petId} and changed_at = ${changedAt}`);
}

/**
 * Every follower now has a window. Unless someone has followed since, changes need no delivery until the first closes.
 * Returns whether that leaves the pet with none.
 */
async function finish(tx: Db, { petId, changedAt }: Delivery, lastBatch: Batch): Promise<boolean> {
  const { isDone } = await tx.one<{ isDone: boolean }>(sql`
    with quiet as (
      update pets p set quiet_until = least(d.earliest_window_at, ${lastBatch.earliestWindowAt}) + ${WINDOW}
      from deliveries d
      where p.id = ${petId} and d.pet_id = p.id and d.changed_at = ${changedAt}
        and coalesce(p.last_followed_at < d.changed_at, true)
      returning p.quiet_until),
    finished as (
      delete from deliveries
      where pet_id = ${petId} and (changed_at = ${changedAt} or changed_at < (select quiet_until from quiet))
      returning changed_at)
    select count(*) = (select count(*) from finished) as "isDone" from deliveries where pet_id = ${petId}`);
  return isDone;
}

/**
 * Notifies one batch of followers of a pet's oldest undelivered change. The lock on that delivery makes servers take
 * turns, and its progress commits with the notifications, so a retry notifies nobody twice.
 */
export const deliverChange: Job<{ petId: string }> = {
  name: 'deliver-change',
  run: (outer, { petId }) =>
    inTransaction(outer, async (services) => {
      const { db: tx, jobs } = services;
      await holdOffWrites(tx, ownersOfPets(petId));
      const delivery = await tx.first<Delivery>(sql`
        select pet_id as "petId", changed_at as "changedAt", last_follower_id as "lastFollowerId"
        from deliveries where pet_id = ${petId} order by changed_at limit 1 for update`);
      if (!delivery) return;

      const batch = await readBatch(tx, delivery);
      if (batch.dueIds) {
        await notify(
          services,
          { kind: 'pet_updated', refId: petId, petId, at: delivery.changedAt },
          sql`select * from unnest(${batch.dueIds}::uuid[], ${batch.dueMuted}::boolean[])`,
        );
      }
      if (batch.size === FOLLOWERS_PER_BATCH) await saveProgress(tx, delivery, batch);
      else if (await finish(tx, delivery, batch)) return;
      // The rest goes to the back of the queue, so that a famous pet does not hold up the others.
      await jobs.enqueue(tx, deliverChange, { petId });
    }),
};

/** Whether a follower may have no open window. */
export function needsDelivery(pet: ChangedPet, changedAt: Date): boolean {
  return pet.followerCount > 0 && !(pet.quietUntil && changedAt < pet.quietUntil);
}

/** The `with` query that adds a save's delivery. */
export function addDelivery(petId: string, changedAt: Date): Sql {
  return sql`delivery as (
    insert into deliveries (pet_id, changed_at, earliest_window_at) values (${petId}, ${changedAt}, ${changedAt}))`;
}

/** Whether the pet `p` had a delivery before this statement. If so it has a job, which goes on until none is left. */
export const HAS_DELIVERY_JOB = sql`exists (select from deliveries where pet_id = p.id)`;
