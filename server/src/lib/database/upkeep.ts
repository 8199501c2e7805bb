import type { Logger } from 'pino';
import sql from 'sql-template-tag';
import { freeBytes, MIN_DATABASE_BYTES } from '../disk';
import type { Job } from '../jobs';
import type { Db } from './db';

const FULL_DISK_CHECKPOINT_MS = 2000;

/**
 * A checkpoint frees old log files for reuse, so that a full disk is not asked for a new one. It is not a job, since a
 * full disk may have no room to queue one.
 */
export function checkpointWhileFull(db: Db, log: Logger, dataDir: string): NodeJS.Timeout {
  return setInterval(() => {
    if (freeBytes(dataDir) >= MIN_DATABASE_BYTES) return;
    db.query({ text: 'checkpoint' }).catch((err) => log.warn({ err }, 'A checkpoint failed'));
  }, FULL_DISK_CHECKPOINT_MS);
}

async function vacuum(db: Db): Promise<void> {
  const tables = await db.all<{ name: string }>(sql`
    select oid::regclass::text as name from pg_class
    where relkind = 'r' and relnamespace in ('public'::regnamespace, 'pgboss'::regnamespace)`);
  // A table at a time, so that requests get their turn on the one connection.
  for (const { name } of tables) await db.query({ text: `vacuum analyze ${name}` });
}

/** Drops rate limits that have run out. The embedded database also has no autovacuum and no checkpointer. */
export const tidyDatabase: Job = {
  name: 'tidy-embedded-database',
  cron: '*/5 * * * *',
  timeLimitSeconds: 600,
  async run({ db, disk, settings }) {
    await db.run(sql`
      delete from rate_limits
      where key = any (array(select key from rate_limits where expire < ${Date.now()} for update skip locked))`);
    if (settings.DATABASE_URL) return;
    if (disk.level() !== 'full') await vacuum(db);
    await db.query({ text: 'checkpoint' });
  },
};
