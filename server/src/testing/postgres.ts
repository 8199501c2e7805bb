import getPort from 'get-port';
import { execFile, spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const run = promisify(execFile);

export interface PostgresCluster {
  url: string;
  start(): Promise<void>;
  /** `immediate` is a crash: the next start replays the log. */
  stop(mode?: 'fast' | 'immediate'): Promise<void>;
  remove(): Promise<void>;
}

const programsFolder = (): string => spawnSync('pg_config', ['--bindir'], { encoding: 'utf8' }).stdout?.trim() ?? '';

/** The everyday checks set `EMBEDDED_ONLY`, and leave the second database to the full run. */
export const hasPostgres = (): boolean => !process.env.EMBEDDED_ONLY && existsSync(join(programsFolder(), 'initdb'));

/** A throw-away PostgreSQL server on loopback, from the installation that `pg_config` names. */
export async function startPostgres(settings: Record<string, string> = {}): Promise<PostgresCluster> {
  const programs = programsFolder();
  const folder = await mkdtemp(join(tmpdir(), 'pet-social-postgres-'));
  const port = await getPort({ host: '127.0.0.1' });

  // PostgreSQL refuses to run as root.
  const isRoot = process.getuid?.() === 0;
  if (isRoot) await run('chown', ['postgres', folder]);
  async function control(program: string, ...args: string[]): Promise<void> {
    const command = [join(programs, program), '-D', folder, ...args];
    const [file = '', ...rest] = isRoot ? ['runuser', '-u', 'postgres', '--', ...command] : command;
    await run(file, rest, { cwd: folder });
  }

  const options = Object.entries({ port, listen_addresses: '127.0.0.1', unix_socket_directories: '', ...settings })
    .map(([name, value]) => `-c ${name}=${value}`)
    .join(' ');
  const cluster: PostgresCluster = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () => control('pg_ctl', '-l', join(folder, 'log'), '-o', options, '-w', 'start'),
    stop: (mode = 'fast') => control('pg_ctl', '-m', mode, '-w', 'stop'),
    async remove() {
      await cluster.stop('immediate');
      await rm(folder, { recursive: true });
    },
  };
  await control('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  await cluster.start();
  return cluster;
}
