import type { FastifyInstance } from 'fastify';
import type { DestinationStream } from 'pino';
import { createSessionFinder } from './sessions/sessions';
import { AREAS, BACKFILLS, JOBS } from './areas';
import { runBackfills } from './lib/database/backfills';
import { LONG_WORK_SECONDS } from './lib/database/db';
import { createApp } from './lib/http/create-app';
import { createServe } from './lib/http/serve';
import { createLog } from './lib/log';
import { combinePushChannels } from './lib/push';
import { openServices, type Clock, type Services } from './lib/services';
import type { Settings } from './lib/settings';
import { StartupError } from './lib/startup-error';
import { mailPushChannel } from './mail/alerts';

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
  const opened = await openServices(settings, createLog(settings, logTo), clock, JOBS);
  const services: Services = {
    ...opened,
    push: combinePushChannels(opened.push, mailPushChannel(opened)),
    // With PORT=0, the port is known only once the server listens.
    publicUrl: () => settings.PUBLIC_URL ?? app.listeningOrigin,
  };
  await runBackfills(services.db.allowingSeconds(LONG_WORK_SECONDS), BACKFILLS);
  const app = createApp(services);
  const findSession = createSessionFinder(services);
  const serve = createServe(app, services, findSession);
  for (const area of AREAS) area.routes?.({ app, serve, services, findSession });

  async function stop(): Promise<void> {
    await app.close();
    await opened.close();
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
