import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import pRetry from 'p-retry';
import type { Settings } from '../settings';
import type { MediaStore } from './store';

const TIMEOUTS = { connectionTimeout: 5000, socketTimeout: 30_000 };

export async function s3MediaStore(settings: Settings): Promise<MediaStore> {
  // The SDK is pinned to a release that supports Node 20, so its notice about later ones is of no use to operators.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  // Loaded here, so that a server without a bucket does not pay for the SDK's memory.
  const { S3, paginateListObjectsV2 } = await import('@aws-sdk/client-s3');
  const { S3_BUCKET: Bucket, S3_ACCESS_KEY_ID = '', S3_SECRET_ACCESS_KEY = '' } = settings;
  // With all of these given, the SDK looks for nothing in files or at a metadata address.
  const client = new S3({
    endpoint: settings.S3_ENDPOINT,
    region: settings.S3_REGION,
    credentials: { accessKeyId: S3_ACCESS_KEY_ID, secretAccessKey: S3_SECRET_ACCESS_KEY },
    defaultsMode: 'standard',
    forcePathStyle: true,
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    requestHandler: TIMEOUTS,
  });

  async function putOnce(Key: string, path: string): Promise<void> {
    const file = await open(path);
    try {
      const { size } = await file.stat();
      await client.putObject({ Bucket, Key, Body: file.createReadStream(), ContentLength: size });
    } finally {
      await file.close();
    }
  }

  return {
    // The SDK retries a passing failure of any other call, but cannot rewind a stream.
    put: (key, path) => pRetry(() => putOnce(key, path), { retries: 2, minTimeout: 200 }),
    async read(Key, range) {
      const { Body } = await client.getObject({ Bucket, Key, Range: range && `bytes=${range.start}-${range.end}` });
      return Body as Readable;
    },
    async remove(Key) {
      await client.deleteObject({ Bucket, Key });
    },
    async *list() {
      for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket }))
        yield* Contents.flatMap(({ Key }) => Key ?? []);
    },
  };
}
