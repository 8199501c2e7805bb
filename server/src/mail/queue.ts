// Works through a table of mail that is due. No transaction is open while the mail server is talked to, so a slow
// one holds up nothing else. A mail goes at least once: a crash after the server took it repeats it.
import { addSeconds } from 'date-fns/addSeconds';
import sql, { raw } from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import type { Job } from '../lib/jobs';
import type { Mail, MailFailure } from '../lib/mail';
import type { Services } from '../lib/services';

export interface MailQueue {
  name: string;
  /** Its rows have an `id` and a `next_try_at`. */
  table: string;
  batchSize: number;
  /** How long a batch may take, and how long a mail that was deferred waits. */
  claimSeconds: number;
  /** The mail for each of these rows that still has something to say. */
  write(services: Services, ids: string[], now: Date): Promise<Map<string, Mail>>;
  /** These rows were sent, had nothing to say, or can never be delivered. */
  finish(db: Db, ids: string[], now: Date): Promise<unknown>;
}

/** Returns whether more may be due. */
async function sendBatch(services: Services, queue: MailQueue): Promise<boolean> {
  const { db, log, mailer } = services;
  const [now, table] = [services.clock(), raw(queue.table)];
  const claimed = await db.all<{ id: string }>(sql`
    update ${table} set next_try_at = ${addSeconds(now, queue.claimSeconds)}
    where id = any (array(
      select id from ${table} where next_try_at <= ${now}
      order by next_try_at limit ${raw(String(queue.batchSize))} for update skip locked))
    returning id`);
  if (claimed.length === 0) return false;

  const ids = claimed.map(({ id }) => id);
  const mails = await queue.write(services, ids, now);
  const failures = await mailer.send([...mails.values()]);
  const failedAs = (...reasons: MailFailure['reason'][]): string[] =>
    [...mails].filter(([, mail]) => reasons.some((reason) => failures.get(mail)?.reason === reason)).map(([id]) => id);
  const [smtp] = failures.values();
  if (smtp) log.warn({ job: queue.name, mails: failures.size, smtp }, 'The mail server did not take some mail');

  const unfinished = failedAs('deferred', 'unavailable');
  await queue.finish(
    db,
    ids.filter((id) => !unfinished.includes(id)),
    now,
  );
  const stranded = failedAs('unavailable');
  if (stranded.length > 0) await db.run(sql`update ${table} set next_try_at = ${now} where id = any (${stranded})`);
  return stranded.length === 0 && ids.length === queue.batchSize;
}

/** It also runs each minute, which is how mail goes on after a restart or an outage. */
export function mailJob(queue: MailQueue): Job {
  const job: Job = {
    name: queue.name,
    cron: '* * * * *',
    timeLimitSeconds: queue.claimSeconds,
    async run(services) {
      if (await sendBatch(services, queue)) await services.jobs.enqueue(services.db, job, {});
    },
  };
  return job;
}
