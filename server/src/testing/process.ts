import getPort from 'get-port';
import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

export const SERVER_BUNDLE = fileURLToPath(new URL('../../dist/main.js', import.meta.url));

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** What it has printed: its errors, and with `keepsLog` its log too. */
  output(): string;
  /** Resolves with the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

interface Program {
  script?: string;
  healthPath?: string;
  keepsLog?: boolean;
}

/** Runs the built server, or another Node program, as a process of its own with only these settings. */
export async function spawnServer(
  env: NodeJS.ProcessEnv,
  { script = SERVER_BUNDLE, healthPath = '/health', keepsLog }: Program = {},
): Promise<ServerProcess> {
  const { PORT = String(await getPort({ host: '127.0.0.1' })) } = env;
  const url = `http://127.0.0.1:${PORT}`;
  const child = spawn(process.execPath, [script], {
    env: { ...env, PORT },
    stdio: ['ignore', keepsLog ? 'pipe' : 'ignore', 'pipe'],
  });
  const closed = once(child, 'close');
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk) => (output += chunk));

  const isUp = (): Promise<boolean> =>
    fetch(url + healthPath).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isUp())) {
    if (child.exitCode !== null || child.signalCode) throw new Error(await closed.then(() => output));
    await sleep(25);
  }
  return {
    url,
    child,
    output: () => output,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      await closed;
      return child.exitCode;
    },
  };
}

/** Runs `pet-social-profile admin …` to its end, with only these settings. */
export async function runAdmin(env: NodeJS.ProcessEnv, ...args: string[]): Promise<{ code: number; output: string }> {
  const child = spawn(process.execPath, [SERVER_BUNDLE, 'admin', ...args], { env });
  const [out, errors, [code]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'close')]);
  return { code, output: out + errors };
}
