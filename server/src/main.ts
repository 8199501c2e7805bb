import closeWithGrace from 'close-with-grace';
import { readSettings } from './lib/settings';
import { StartupError } from './lib/startup-error';
import { startServer } from './server';

try {
  const server = await startServer(readSettings(process.env));
  closeWithGrace({ delay: 10_000 }, async ({ err }) => {
    if (err) server.services.log.fatal({ err }, 'Stopping after an error');
    await server.stop();
  });
  console.log(`Pet Social Profile is running at ${server.url}/app/`);
} catch (error) {
  if (!(error instanceof StartupError)) throw error;
  console.error(error.message);
  process.exit(1);
}
