#!/usr/bin/env node
import { program } from 'commander';
import { description, name, version } from '../../package.json';
import { adminProgram } from './cli/admin';
import { serve } from './cli/serve';
import { isOutOfSpace } from './lib/database/outage';
import { NO_ROOM_TO_START } from './lib/disk';
import { readSettings } from './lib/settings';
import { StartupError } from './lib/startup-error';

program.name(name).description(description).version(version);
program
  .command('serve', { isDefault: true })
  .description('serve the API and the web app, with settings from the environment')
  .action(() => serve(readSettings(process.env)));
program
  .command('demo')
  .description('serve made-up owners and pets from memory')
  .action(async () => (await import('./demo/serve-demo')).serveDemo(process.env));
program.addCommand(adminProgram());

try {
  await program.parseAsync();
} catch (error) {
  if (isOutOfSpace(error)) program.error(NO_ROOM_TO_START);
  if (!(error instanceof StartupError)) throw error;
  program.error(error.message);
}
