import type { Logger } from 'pino';
import sql from 'sql-template-tag';
import { LONG_WORK_SECONDS, type Db } from './database/db';
import { openDatabase, timeoutSecondsOf } from './database/open';
import { watchDisk, type Disk } from './disk';
import { inProcessEventBus, postgresEventBus, type EventBus } from './events';
import { openJobQueue, type Job, type JobQueue } from './jobs';
import { createMailer, type Mailer } from './mail';
import { openMediaStore } from './media-store/open';
import type { MediaStore } from './media-store/store';
import { localPushChannel, type PushChannel } from './push';
import { createRateLimiter, type RateLimiter } from './rate-limits';
import type { Settings } from './settings';

export type Clock = () => Date;

/** All that routes and jobs need from outside. It is passed in, never global. */
export interface Services {
  settings: Settings;
  log: Logger;
  clock: Clock;
  db: Db;
  disk: Disk;
  jobs: JobQueue;
  events: EventBus;
  mailer: Mailer;
  media: MediaStore;
  push: PushChannel;
  rateLimiter: RateLimiter;
  /** The address of this server in links. */
  publicUrl(): string;
}

export interface OpenServices extends Services {
  close(): Promise<void>;
}

/** Servers that start together would deadlock while creating the job queues. */
function oneServerAtATime<Result>(db: Db, work: () => Promise<Result>): Promise<Result> {
  return db.allowingSeconds(LONG_WORK_SECONDS).transaction(async (lockHolder) => {
    await lockHolder.run(sql`select pg_advisory_xact_lock(hashtext('starting'))`);
    return work();
  });
}

export async function openServices(
  settings: Settings,
  log: Logger,
  clock: Clock,
  jobList: Job[],
): Promise<OpenServices> {
  const database = await openDatabase(settings, log);
  const { db } = database;
  const openJobs = (): Promise<JobQueue> => openJobQueue(db, jobList, log);
  const jobs = await (settings.DATABASE_URL ? oneServerAtATime(db, openJobs) : openJobs());
  const events = settings.DATABASE_URL
    ? await postgresEventBus(settings.DATABASE_URL, log, timeoutSecondsOf(settings))
    : inProcessEventBus();
  return {
    settings,
    log,
    clock,
    db,
    disk: watchDisk(settings, log),
    jobs,
    events,
    mailer: createMailer(settings),
    media: await openMediaStore(settings),
    push: localPushChannel(events),
    rateLimiter: createRateLimiter(settings, db),
    publicUrl: () => settings.PUBLIC_URL ?? `http://${settings.HOST}:${settings.PORT}`,
    async close() {
      await jobs.stop();
      await events.close();
      await database.close();
    },
  };
}

/** Runs `work` with services whose `db` and `rateLimiter` use one transaction, or the one that is already open. */
export function inTransaction<Result>(
  services: Services,
  work: (services: Services) => Promise<Result>,
): Promise<Result> {
  return services.db.transaction((db) =>
    work({ ...services, db, rateLimiter: createRateLimiter(services.settings, db) }),
  );
}
