import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import sql from 'sql-template-tag';
import type { Job } from '../lib/jobs';
import type { Services } from '../lib/services';
import { ENTRIES_WITH_PHOTO } from '../visibility/visibility';
import { fileKeys } from './keys';
import { clearStaleScratch } from './scratch';

const FILES_PER_SWEEP = 100;
/** An upload that has made no progress for this long has crashed. */
export const MAX_UPLOAD_HOURS = 1;
/** Time for a device that went offline between a health photo and its entry to come back. */
const UNUSED_PHOTO_HOURS = 7 * 24;
/** Longer than any upload stays on its way. */
const CANCELLATION_HOURS = 24;

/** A pause that a crash left behind ends after this long. */
const LONGEST_PAUSE_HOURS = 24;

/** Removes the files whose rows are gone. A trigger lists them, so no cascade can miss one. */
export const sweepFiles: Job = {
  name: 'sweep-files',
  timeLimitSeconds: 30,
  async run(services) {
    const { db, media, clock } = services;
    const due = await db.all<{ key: string }>(sql`
      select storage_key as key from discarded_files
      where due_at <= ${clock()} and not exists (select from sweep_pauses where until > ${clock()})
      limit ${FILES_PER_SWEEP}`);
    const keys = due.map(({ key }) => key);
    await Promise.all(keys.flatMap(fileKeys).map((key) => media.remove(key)));
    await db.run(sql`delete from discarded_files where storage_key = any (${keys})`);
    if (keys.length === FILES_PER_SWEEP) await queueFileSweep(services);
  },
};

/** Call it in the transaction that deletes media rows, directly or by a cascade. */
export function queueFileSweep({ db, jobs }: Services): Promise<void> {
  return jobs.enqueue(db, sweepFiles, {});
}

/** While `work` runs, every media row that it reads keeps its files, even if that row is then deleted. */
export async function withoutSweeping<Result>(services: Services, work: () => Promise<Result>): Promise<Result> {
  const { db, clock } = services;
  const pause = await db.one<{ id: string }>(sql`
    insert into sweep_pauses (until) values (${addHours(clock(), LONGEST_PAUSE_HOURS)}) returning id`);
  try {
    return await work();
  } finally {
    await db.run(sql`delete from sweep_pauses where id = ${pause.id} or until <= ${clock()}`);
    await queueFileSweep(services);
  }
}

/** Clears what crashed and cancelled uploads left, and health photos that never reached an entry. */
export const sweepLeftovers: Job = {
  name: 'sweep-leftovers',
  cron: '17 * * * *',
  timeLimitSeconds: 600,
  async run(services) {
    const { db, settings, clock } = services;
    await clearStaleScratch(settings, subHours(clock(), MAX_UPLOAD_HOURS));
    await db.run(sql`delete from cancelled_uploads where cancelled_at < ${subHours(clock(), CANCELLATION_HOURS)}`);
    await db.run(sql`
      delete from media m
      where m.purpose = 'health' and m.created_at < ${subHours(clock(), UNUSED_PHOTO_HOURS)} and not exists (${ENTRIES_WITH_PHOTO})`);
    await queueFileSweep(services);
  },
};
