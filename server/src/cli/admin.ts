import { Command } from 'commander';
import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { JOBS } from '../areas';
import { restore } from '../backups/restore';
import type { AdminCommand } from '../lib/admin-command';
import { embeddedFolder, FolderInUse } from '../lib/database/embedded';
import { createLog } from '../lib/log';
import { openServices } from '../lib/services';
import { readSettings, type Settings } from '../lib/settings';
import { StartupError } from '../lib/startup-error';
import { sendToServer } from './admin-channel';
import { ADMIN_COMMANDS, runCommand, type CommandCall, type Outcome } from './run-command';

async function runWhereTheDataIs(settings: Settings, call: CommandCall): Promise<Outcome> {
  try {
    const services = await openServices(settings, createLog(settings, process.stderr), () => new Date(), JOBS);
    return await runCommand(services, call).finally(services.close);
  } catch (error) {
    if (!(error instanceof FolderInUse)) throw error;
    return sendToServer(settings.DATA_DIR, call);
  }
}

function settingsOfStoredData(): Settings {
  const settings = readSettings(process.env);
  if (settings.IN_MEMORY) throw new StartupError('Admin commands need stored data, and IN_MEMORY keeps none.');
  return settings;
}

/** npm runs scripts in the project's root, and names the folder that it was called from. */
const typedPath = (path: string): string => resolve(process.env.INIT_CWD ?? '.', path);

async function perform({ name, arguments: declared }: AdminCommand, typed: string[]): Promise<void> {
  const settings = settingsOfStoredData();
  if (!settings.DATABASE_URL && !existsSync(embeddedFolder(settings.DATA_DIR))) {
    throw new StartupError(`There is no data in ${settings.DATA_DIR}. Set DATA_DIR or DATABASE_URL as for the server.`);
  }
  const values = typed.map((value, index) => (declared?.[index]?.isPath ? typedPath(value) : value));
  const { succeeded, text } = await runWhereTheDataIs(settings, { name, values });
  if (!succeeded) throw new StartupError(text);
  console.log(text);
}

export function adminProgram(): Command {
  const admin = new Command('admin').description("run the operator's commands, with the server running or stopped");
  for (const definition of ADMIN_COMMANDS) {
    const command = admin.command(definition.name).description(definition.summary);
    for (const { usage, summary } of definition.arguments ?? []) command.argument(usage, summary);
    command.action(() => perform(definition, command.args));
  }
  admin
    .command('restore')
    .description('load a backup into a new DATA_DIR or an empty database, before the server is started on it')
    .argument('<folder>', 'the backup', typedPath)
    .action(async (folder) => {
      const settings = settingsOfStoredData();
      console.log(await restore(settings, createLog(settings, process.stderr), JOBS, folder));
    });
  return admin;
}
