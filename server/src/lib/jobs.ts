import { setTimeout as sleep } from 'node:timers/promises';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import sql from 'sql-template-tag';
import { prepared, type Db } from './database/db';
import type { Services } from './services';

/** Durable work. Each job has a queue of its own, and may run more than once, so it must be safe to repeat. */
export interface Job<Data extends object = object> {
  name: string;
  cron?: string;
  /** After this long it is taken for crashed, and runs again. */
  timeLimitSeconds?: number;
  run(services: Services, data: Data): Promise<void>;
}

export interface JobQueue {
  /** Queued with the transaction `tx`, and started when that commits. */
  enqueue<Data extends object>(tx: Db, job: Job<Data>, data: Data): Promise<void>;
  startWorking(services: Services): void;
  stop(): Promise<void>;
}

const JOB_CONCURRENCY = 3;
const IDLE_POLL_MS = 2000;
const DEFAULT_TIME_LIMIT_SECONDS = 15;
/** About a week, to outlast an outage of the media store. */
const RETRIES = { retryDelay: 5, retryLimit: 120_000 };

function forBoss(db: Db): PgBoss.Db {
  // Its statements without values are scripts, which cannot be prepared.
  return { executeSql: (text, values) => db.query(values?.length ? prepared({ text, values }) : { text }) };
}

export async function openJobQueue(db: Db, jobs: Job[], log: Logger): Promise<JobQueue> {
  const boss = new PgBoss({ db: forBoss(db), maintenanceIntervalSeconds: 5 });
  boss.on('error', (err) => log.warn({ err }, 'Job upkeep failed'));
  await boss.start();
  for (const { name, cron, timeLimitSeconds = DEFAULT_TIME_LIMIT_SECONDS } of jobs) {
    await boss.createQueue(name, { name, expireInSeconds: timeLimitSeconds, ...(!cron && RETRIES) });
    if (cron) await boss.schedule(name, cron);
  }

  const wakers = new Map<string, () => void>();
  let workers: Promise<void>[] = [];
  let stopped = false;

  async function attempt(services: Services, job: Job, { id, data }: PgBoss.Job<object>): Promise<void> {
    try {
      await job.run(services, data);
      await boss.deleteJob(job.name, id);
    } catch (err) {
      log.error({ err, job: job.name }, 'A job failed and will be tried again');
      // If this fails too, the job comes back when its time limit passes.
      await boss.fail(job.name, id).catch((err) => log.warn({ err, job: job.name }, 'A failure was not recorded'));
    }
  }

  // pg-boss's own worker sleeps between full batches, and ends the process if the database drops while it finishes one.
  async function work(services: Services, job: Job): Promise<void> {
    while (!stopped) {
      let poll: NodeJS.Timeout | undefined;
      const woken = new Promise<void>((wake) => {
        wakers.set(job.name, wake);
        poll = setTimeout(wake, IDLE_POLL_MS);
      });
      const batch = await boss.fetch<object>(job.name, { batchSize: JOB_CONCURRENCY, priority: false });
      await (batch.length > 0 ? Promise.all(batch.map((each) => attempt(services, job, each))) : woken);
      clearTimeout(poll);
    }
  }

  return {
    async enqueue(tx, { name }, data) {
      const id = await boss.send(name, data, { db: forBoss(tx) });
      if (!id) throw new Error(`The job ${name} is not listed in any area`);
      tx.afterCommit(() => wakers.get(name)?.());
    },
    startWorking(services) {
      workers = jobs.map((job) => work(services, job));
    },
    async stop() {
      stopped = true;
      for (const wake of wakers.values()) wake();
      await Promise.all(workers);
      await boss.stop({ graceful: false });
    },
  };
}

/** Waits until every queued job has run. */
export async function jobsDone(db: Db): Promise<void> {
  const waiting = sql`select from pgboss.job where state <= 'active' and name not like '__pgboss__%' limit 1`;
  while (await db.run(waiting)) await sleep(5);
}
