import type { OwnerSetup } from '@pet-social/domain';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readSettings } from '../lib/settings';
import { startServer, type RunningServer } from '../server';
import { signUpMember } from './members';
import { Client, type Member } from '../client/client';
import { jobsDone } from '../lib/jobs';
import { createScratchDatabase } from './database';

export interface TestServer extends RunningServer {
  visitor: Client;
  /** Every line that the server has logged. */
  logLines: string[];
  member(setup?: Partial<OwnerSetup>): Promise<Member>;
  /** Moves the server's clock forward. */
  skip(milliseconds: number): void;
  jobsDone(): Promise<void>;
}

export const HOUR = 60 * 60 * 1000;
export const DAY = 24 * HOUR;

/** The real server on a free port: on a new database at `TEST_DATABASE_URL` if that is set, and else in memory. */
export async function startTestServer(env: NodeJS.ProcessEnv = {}, startAt?: Date): Promise<TestServer> {
  const { TEST_DATABASE_URL } = process.env;
  const database = TEST_DATABASE_URL ? await createScratchDatabase(TEST_DATABASE_URL) : undefined;
  const folder = await mkdtemp(join(tmpdir(), 'pet-social-'));
  const storage = database ? { DATABASE_URL: database.url } : { IN_MEMORY: '1' };
  const logLines: string[] = [];
  let skipped = startAt ? +startAt - Date.now() : 0;

  function write(line: string): void {
    logLines.push(line);
    if (line.startsWith('{"level":50')) console.error(line);
  }

  // Tests and benchmarks fill tables in single statements, on busy machines.
  const lenient = { RATE_LIMITS: 'off', DATABASE_TIMEOUT_SECONDS: '600' };
  const settings = readSettings({ PORT: '0', ...lenient, DATA_DIR: folder, ...storage, ...env });
  const server = await startServer(settings, { clock: () => new Date(Date.now() + skipped), logTo: { write } });
  return {
    ...server,
    visitor: new Client(server.url),
    logLines,
    member: (setup) => signUpMember(server.url, setup),
    skip: (milliseconds) => (skipped += milliseconds),
    jobsDone: () => jobsDone(server.services.db),
    async stop() {
      await server.stop();
      await database?.drop();
      await rm(folder, { recursive: true });
    },
  };
}
