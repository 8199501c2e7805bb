// Queues recurring jobs. Each one's next time is stored, so a time that passed while the server was off is made up
// once at the next start. pg-boss's own schedules would skip it.
import cronParser from 'cron-parser';
import sql from 'sql-template-tag';
import type { Db } from './database/db';
import type { Job, JobQueue } from './jobs';

function nextTime(cron: string, after: Date): Date {
  return cronParser.parseExpression(cron, { currentDate: after, utc: true }).next().toDate();
}

/** Any number of servers can call this at once, and each run is queued by one of them. */
export async function queueDueJobs(db: Db, queue: JobQueue, jobs: Job[], now: Date): Promise<void> {
  const stored = await db.all<{ name: string; dueAt: Date }>(sql`select name, due_at as "dueAt" from recurring_jobs`);
  for (const job of jobs) {
    const { name, cron } = job;
    if (!cron) continue;
    const dueAt = stored.find((each) => each.name === name)?.dueAt;
    if (!dueAt) {
      await db.run(sql`insert into recurring_jobs values (${name}, ${nextTime(cron, now)}) on conflict do nothing`);
    } else if (dueAt <= now) {
      await db.transaction(async (tx) => {
        const isOurs = await tx.run(sql`
          update recurring_jobs set due_at = ${nextTime(cron, now)} where name = ${name} and due_at <= ${now}`);
        if (!isOurs) return;
        // The new run does the work of one that is still failing.
        await tx.run(sql`delete from pgboss.job where name = ${name} and state <> 'active'`);
        await queue.enqueue(tx, job, {});
      });
    }
  }
}
