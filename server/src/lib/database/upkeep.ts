import sql from 'sql-template-tag';
import type { Job } from '../jobs';

/** The embedded database has no autovacuum and no checkpointer. */
export const vacuumEmbeddedDatabase: Job = {
  name: 'tidy-embedded-database',
  cron: '*/5 * * * *',
  timeLimitSeconds: 600,
  async run({ db, settings }) {
    if (settings.DATABASE_URL) return;
    const tables = await db.all<{ name: string }>(sql`
      select oid::regclass::text as name from pg_class
      where relkind = 'r' and relnamespace in ('public'::regnamespace, 'pgboss'::regnamespace)`);
    // A table at a time, so that requests get their turn on the one connection.
    for (const { name } of tables) await db.query({ text: `vacuum analyze ${name}` });
    await db.query({ text: 'checkpoint' });
  },
};
