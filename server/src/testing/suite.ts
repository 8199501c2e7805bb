import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { startTestServer, type TestServer } from './server';

/** One server for the tests of this file. Its fields are there once the first test starts. */
export function serverForSuite(env?: NodeJS.ProcessEnv): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => {
    Object.assign(server, await startTestServer(env));
  });
  afterAll(() => server.stop());
  return server;
}

/** A server for the running test alone. */
export async function serverForTest(env?: NodeJS.ProcessEnv, startAt?: Date): Promise<TestServer> {
  const server = await startTestServer(env, startAt);
  onTestFinished(server.stop);
  return server;
}
