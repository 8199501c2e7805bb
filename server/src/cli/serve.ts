import closeWithGrace from 'close-with-grace';
import type { Clock } from '../lib/services';
import type { Settings } from '../lib/settings';
import { startServer, type RunningServer } from '../server';
import { openAdminChannel } from './admin-channel';

const STOP_WITHIN_MS = 10_000;

interface ServeOptions {
  clock?: Clock;
  /** Runs before the address is announced. */
  prepare?: (server: RunningServer) => Promise<void>;
}

/** Runs the server until a signal stops it. */
export async function serve(settings: Settings, { clock, prepare }: ServeOptions = {}): Promise<void> {
  const server = await startServer(settings, { clock });
  const holdsFolder = !settings.IN_MEMORY && !settings.DATABASE_URL;
  const closeAdminChannel = holdsFolder ? await openAdminChannel(server.services) : undefined;
  closeWithGrace({ delay: STOP_WITHIN_MS }, async ({ err }) => {
    if (err) server.services.log.fatal({ err }, 'Stopping after an error');
    await closeAdminChannel?.();
    await server.stop();
  });
  await prepare?.(server);
  console.log(`Pet Social Profile is running at ${server.url}/app/`);
}
