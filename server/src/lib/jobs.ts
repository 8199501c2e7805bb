import { setTimeout as sleep } from 'node:timers/promises';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import sql from 'sql-template-tag';
import { prepared, type Db } from './database/db';
import { findFailingJobs, RETRIES, retryFailedJobs, type FailingJobs } from './job-failures';
import { queueDueJobs } from './job-schedule';
import type { Services } from './services';

/** Durable work. Each job has a queue of its own, and may run more than once, so it must be safe to repeat. */
export interface Job<Data extends object = object> {
  name: string;
  /** In UTC. Times that passed while the server was off are made up by one run. */
  cron?: string;
  /** After this long it is taken for crashed, and runs again. */
  timeLimitSeconds?: number;
  run(services: Services, data: Data): Promise<void>;
}

export interface JobQueue {
  /** Queued with the transaction `tx`, and started when that commits. */
  enqueue<Data extends object>(tx: Db, job: Job<Data>, data: Data): Promise<void>;
  startWorking(services: Services): Promise<void>;
  /** The jobs that the operator should look into, as of the last few seconds. */
  failing(): FailingJobs[];
  stop(): Promise<void>;
}

const JOB_CONCURRENCY = 3;
const IDLE_POLL_MS = 2000;
const DEFAULT_TIME_LIMIT_SECONDS = 15;
/** A job that was given up stays, for the operator to see and for a restart to try. */
const KEEP_FAILED_SECONDS = 365 * 24 * 60 * 60;

function forBoss(db: Db): PgBoss.Db {
  // Its statements without values are scripts, which cannot be prepared.
  return { executeSql: (text, values) => db.query(values?.length ? prepared({ text, values }) : { text }) };
}

export async function openJobQueue(db: Db, jobs: Job[], log: Logger): Promise<JobQueue> {
  const boss = new PgBoss({
    db: forBoss(db),
    maintenanceIntervalSeconds: 5,
    schedule: false,
    archiveFailedAfterSeconds: KEEP_FAILED_SECONDS,
  });
  boss.on('error', (err) => log.warn({ err }, 'Job upkeep failed'));
  await boss.start();
  for (const { name } of jobs) await boss.createQueue(name);

  const wakers = new Map<string | symbol, () => void>();
  let workers: Promise<void>[] = [];
  let failing: FailingJobs[] = [];
  let stopped = false;

  async function attempt(services: Services, job: Job, queued: PgBoss.JobWithMetadata<object>): Promise<void> {
    const { id, data, retryCount, retryLimit } = queued;
    try {
      await job.run({ ...services, db: db.allowingSeconds(job.timeLimitSeconds ?? 0) }, data);
      await boss.deleteJob(job.name, id);
    } catch (err) {
      const outcome = retryCount < retryLimit ? 'will be tried again' : 'was given up';
      log.error({ err, job: job.name, tries: retryCount + 1 }, `A job failed and ${outcome}`);
      // If this fails too, the job comes back when its time limit passes.
      await boss.fail(job.name, id).catch((err) => log.warn({ err, job: job.name }, 'A failure was not recorded'));
    }
  }

  /** Runs `step` until the queue stops. Unless it returns true, the next one waits for a poll or a wake-up. */
  async function repeat(name: string | symbol, step: () => Promise<boolean | void>): Promise<void> {
    while (!stopped) {
      const woken = new Promise<void>((wake) => wakers.set(name, wake));
      if (await step()) continue;
      const poll = setTimeout(() => wakers.get(name)?.(), IDLE_POLL_MS);
      await woken;
      clearTimeout(poll);
    }
  }

  // pg-boss's own worker sleeps between full batches, and ends the process if the database drops while it finishes one.
  async function runBatch(services: Services, job: Job): Promise<boolean> {
    const options = { batchSize: JOB_CONCURRENCY, priority: false, includeMetadata: true } as const;
    const batch = await boss.fetch<object>(job.name, options);
    await Promise.all(batch.map((each) => attempt(services, job, each)));
    return batch.length > 0;
  }

  async function supervise({ disk }: Services): Promise<void> {
    try {
      // Logs a filling disk even while no request comes.
      disk.level();
      failing = await findFailingJobs(db);
      await queueDueJobs(db, queue, jobs, new Date());
    } catch (err) {
      log.warn({ err }, 'Job upkeep failed');
    }
  }

  const queue: JobQueue = {
    async enqueue(tx, { name, timeLimitSeconds = DEFAULT_TIME_LIMIT_SECONDS }, data) {
      const id = await boss.send(name, data, { ...RETRIES, expireInSeconds: timeLimitSeconds, db: forBoss(tx) });
      if (!id) throw new Error(`The job ${name} is not listed in any area`);
      tx.afterCommit(() => wakers.get(name)?.());
    },
    async startWorking(services) {
      await retryFailedJobs(db).catch((err) => log.warn({ err }, 'Job upkeep failed'));
      workers = jobs.map((job) => repeat(job.name, () => runBatch(services, job)));
      workers.push(repeat(Symbol('supervisor'), () => supervise(services)));
    },
    failing: () => failing,
    async stop() {
      stopped = true;
      for (const wake of wakers.values()) wake();
      await Promise.all(workers);
      await boss.stop({ graceful: false });
    },
  };
  return queue;
}

/** Waits until every queued job has run. */
export async function jobsDone(db: Db): Promise<void> {
  const waiting = sql`select from pgboss.job where state <= 'active' and name not like '__pgboss__%' limit 1`;
  while (await db.run(waiting)) await sleep(5);
}
