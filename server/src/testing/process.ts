import getPort from 'get-port';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export const SERVER_BUNDLE = fileURLToPath(new URL('../../dist/main.js', import.meta.url));

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** Resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

interface Program {
  script?: string;
  healthPath?: string;
}

/** Runs the built server, or another Node program, as a process of its own with only these settings. */
export async function spawnServer(
  env: NodeJS.ProcessEnv,
  { script = SERVER_BUNDLE, healthPath = '/health' }: Program = {},
): Promise<ServerProcess> {
  const { PORT = String(await getPort({ host: '127.0.0.1' })) } = env;
  const url = `http://127.0.0.1:${PORT}`;
  const child = spawn(process.execPath, [script], { env: { ...env, PORT }, stdio: ['ignore', 'ignore', 'pipe'] });
  const closed = once(child, 'close');
  let complaints = '';
  child.stderr.on('data', (text) => (complaints += text));

  const isUp = (): Promise<boolean> =>
    fetch(url + healthPath).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isUp())) {
    if (child.exitCode !== null || child.signalCode) throw new Error(await closed.then(() => complaints));
    await sleep(25);
  }
  return {
    url,
    child,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}
