import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

const SHARED_ENV = {
  // Tools are started without npx, whose shell would not pass a signal on.
  PATH: `${join(ROOT, 'node_modules', '.bin')}${delimiter}${process.env.PATH}`,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  // npm passes its flags on to scripts, and those of `npm pack` or of a global install must not reach our own calls.
  npm_config_global: 'false',
  npm_config_dry_run: 'false',
};

/**
 * Runs a program in the project's root, or in `cwd` below it, and takes it along if this process is told to stop.
 * @param {string[]} command
 * @param {{ cwd?: string, env?: NodeJS.ProcessEnv, stdio?: import('node:child_process').StdioOptions }} [options]
 * @returns {Promise<void>}
 */
export async function run([program = '', ...args], { cwd = '.', env, stdio = 'inherit' } = {}) {
  const child = spawn(program, args, { cwd: join(ROOT, cwd), stdio, env: { ...process.env, ...SHARED_ENV, ...env } });
  const stop = () => child.kill();
  process.on('SIGTERM', stop);
  const [code] = await once(child, 'exit').finally(() => process.off('SIGTERM', stop));
  if (code !== 0) throw new Error(`\`${[program, ...args].join(' ')}\` failed.`);
}
