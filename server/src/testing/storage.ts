import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { createScratchDatabase } from './database';
import { hasPostgres, startPostgres, type PostgresCluster } from './postgres';
import { spawnServer, type ServerProcess } from './process';

export const DATABASES = hasPostgres() ? ['embedded', 'PostgreSQL'] : ['embedded'];

export async function folderForTest(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'pet-social-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

export async function processForTest(...given: Parameters<typeof spawnServer>): Promise<ServerProcess> {
  const server = await spawnServer(...given);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

export interface SuiteStorage {
  postgres: PostgresCluster;
  /** The settings of a server with a new folder, on a new database of one of the `DATABASES`. */
  fresh(database: string): Promise<NodeJS.ProcessEnv>;
}

/** Gives the tests of this file a PostgreSQL of their own, where one is installed. */
export function storageForSuite(): SuiteStorage {
  const storage = {
    async fresh(database: string): Promise<NodeJS.ProcessEnv> {
      const env = { DATA_DIR: await folderForTest(), RATE_LIMITS: 'off', IN_MEMORY: '0' };
      if (database === 'embedded') return env;
      return { ...env, DATABASE_URL: (await createScratchDatabase(storage.postgres.url)).url };
    },
  } as SuiteStorage;
  if (!hasPostgres()) return storage;
  beforeAll(async () => void (storage.postgres = await startPostgres()));
  afterAll(() => storage.postgres.remove());
  return storage;
}
