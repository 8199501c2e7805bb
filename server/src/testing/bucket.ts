import { S3 } from '@aws-sdk/client-s3';
import getPort from 'get-port';
import { spawn, spawnSync, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { readdir, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import pRetry from 'p-retry';
import { onTestFinished } from 'vitest';
import { folderForTest } from './storage';

export interface Bucket {
  /** The server's settings for it. */
  env: NodeJS.ProcessEnv;
  stop(): Promise<void>;
  start(): Promise<void>;
}

const NAME = 'pets';
const KEYS = { accessKeyId: 'test-key', secretAccessKey: 'test-secret' };
const ACCESS = {
  identities: [
    {
      name: 'server',
      credentials: [{ accessKey: KEYS.accessKeyId, secretKey: KEYS.secretAccessKey }],
      actions: ['Admin', 'Read', 'Write', 'List'],
    },
  ],
};

/** By default it makes seven volumes for a bucket, and can refuse writes while it does. */
const WEED_ENV = { PATH: process.env.PATH, WEED_MASTER_VOLUME_GROWTH_COPY_1: '1' };

export const hasSeaweedFs = (): boolean => spawnSync('weed', ['version']).status === 0;

/** A bucket in a real S3-compatible store, SeaweedFS, on loopback. */
export async function bucketForTest(): Promise<Bucket> {
  const folder = await folderForTest();
  await writeFile(join(folder, 'access.json'), JSON.stringify(ACCESS));
  const ports: Record<string, number> = {};
  for (const part of ['master', 'volume', 'filer', 's3']) {
    for (const flag of [`${part}.port`, `${part}.port.grpc`]) ports[flag] = await getPort({ host: '127.0.0.1' });
  }
  const flags = Object.entries({
    ...ports,
    dir: '.',
    ip: '127.0.0.1',
    s3: true,
    's3.config': 'access.json',
    's3.port.iceberg': 0,
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 64,
    'volume.max': 32,
    'volume.minFreeSpace': '10MiB',
  }).map(([name, value]) => `-${name}=${value}`);

  const endpoint = `http://127.0.0.1:${ports['s3.port']}`;
  const s3 = new S3({ endpoint, region: 'us-east-1', credentials: KEYS, forcePathStyle: true, maxAttempts: 1 });
  const whenUp = (call: () => Promise<unknown>): Promise<unknown> =>
    pRetry(call, { retries: 600, factor: 1, minTimeout: 200 });
  let weed: ChildProcess;

  async function start(): Promise<void> {
    weed = spawn('weed', ['-logtostderr', 'server', ...flags], { cwd: folder, env: WEED_ENV, stdio: 'ignore' });
    await whenUp(() => s3.listBuckets());
  }

  async function stop(): Promise<void> {
    if (weed.kill('SIGKILL')) await once(weed, 'exit');
    // It also listens on a socket file for each port.
    const isOurs = (name: string): boolean =>
      RegExp(`^seaweedfs-.*-(${Object.values(ports).join('|')}).sock$`).test(name);
    for (const name of (await readdir('/tmp')).filter(isOurs)) await rm(join('/tmp', name), { force: true });
  }

  onTestFinished(stop);
  await start();
  await whenUp(() => s3.createBucket({ Bucket: NAME }));
  await whenUp(() => s3.putObject({ Bucket: NAME, Key: 'probe', Body: 'The store takes writes.' }));
  await s3.deleteObject({ Bucket: NAME, Key: 'probe' });
  const env = { S3_ENDPOINT: endpoint, S3_BUCKET: NAME };
  return {
    env: { ...env, S3_ACCESS_KEY_ID: KEYS.accessKeyId, S3_SECRET_ACCESS_KEY: KEYS.secretAccessKey },
    start,
    stop,
  };
}
