import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { defineConfig } from 'vitest/config';

const MINUTE = 60_000;

function serverProject(name: string, include: string, timeout: number) {
  const globalSetup = 'scripts/build-server.ts';
  // The default of one second is too short for a socket's event on a busy machine.
  const expect = { poll: { timeout: MINUTE } };
  return { test: { name, include: [include], globalSetup, expect, testTimeout: timeout, hookTimeout: timeout } };
}

export default defineConfig({
  test: {
    maxWorkers: Math.max(2, availableParallelism() - 1),
    projects: [
      { test: { name: 'rules', include: ['packages/*/src/**/*.test.ts', 'mobile/src/**/*.test.ts'] } },
      serverProject('server', 'server/src/**/*.test.ts', 2 * MINUTE),
      {
        ...serverProject('sync', 'e2e/data/*.test.ts', 3 * MINUTE),
        resolve: { alias: { '@': join(import.meta.dirname, 'mobile/src') } },
      },
      serverProject('system', 'server/system/*.test.ts', 15 * MINUTE),
      serverProject('packaging', 'server/packaging.test.ts', 20 * MINUTE),
    ],
  },
});
