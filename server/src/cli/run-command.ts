import { AREAS } from '../areas';
import { LONG_WORK_SECONDS } from '../lib/database/db';
import { HttpError } from '../lib/http/errors';
import type { Services } from '../lib/services';
import { StartupError } from '../lib/startup-error';

export const ADMIN_COMMANDS = AREAS.flatMap((area) => area.commands ?? []);

export interface CommandCall {
  name: string;
  values: string[];
}

export interface Outcome {
  succeeded: boolean;
  text: string;
}

export async function runCommand(services: Services, { name, values }: CommandCall): Promise<Outcome> {
  try {
    const command = ADMIN_COMMANDS.find((each) => each.name === name);
    if (!command) throw new StartupError(`The running server has no command named ${name}. Restart it.`);
    const db = services.db.allowingSeconds(LONG_WORK_SECONDS);
    return { succeeded: true, text: await command.run({ ...services, db }, ...values) };
  } catch (err) {
    if (err instanceof StartupError || err instanceof HttpError) return { succeeded: false, text: err.message };
    services.log.error({ err, command: name }, 'An admin command failed');
    return { succeeded: false, text: `The command failed. ${String(err)}` };
  }
}
