import type { FastifyInstance } from 'fastify';
import type { DestinationStream } from 'pino';
import { createSessionFinder } from './sessions/sessions';
import { AREAS, BACKFILLS, JOBS } from './areas';
import { runBackfills } from './lib/database/backfills';
import { LONG_WORK_SECONDS } from './lib/database/db';
import { createApp } from './lib/http/create-app';
import { createServe } from './lib/http/serve';
import { createLog } from './lib/log';
import { openServices, type Clock, type Services } from './lib/services';
import type { Settings } from './lib/settings';
import { StartupError } from './lib/startup-error';

export interface RunningServer {
  /** Where it listens. */
  url: string;
  app: FastifyInstance;
  services: Services;
  stop(): Promise<void>;
}

interface ServerOptions {
  clock?: Clock;
  logTo?: DestinationStream;
}

export async function startServer(
  settings: Settings,
  { clock = () => new Date(), logTo }: ServerOptions = {},
): Promise<RunningServer> {
  const services = await openServices(settings, createLog(settings, logTo), clock, JOBS);
  await runBackfills(services.db.allowingSeconds(LONG_WORK_SECONDS), BACKFILLS);
  const app = createApp(services);
  const findSession = createSessionFinder(services);
  const serve = createServe(app, services, findSession);
  const publicUrl = (): string => settings.PUBLIC_URL ?? app.listeningOrigin;
  for (const area of AREAS) area.routes?.({ app, serve, services, findSession, publicUrl });

  async function stop(): Promise<void> {
    await app.close();
    await services.close();
  }

  try {
    await app.listen({ host: settings.HOST, port: settings.PORT });
  } catch (cause) {
    await stop();
    throw new StartupError(`Cannot listen on ${settings.HOST}:${settings.PORT}. ${String(cause)}`, { cause });
  }
  await services.jobs.startWorking(services);
  return { url: app.listeningOrigin, app, services, stop };
}
