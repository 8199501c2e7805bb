import { open } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import type { Settings } from '../settings';
import type { MediaStore } from './store';

const TIMEOUTS = { connectionTimeout: 5000, socketTimeout: 30_000 };

export async function s3MediaStore(settings: Settings): Promise<MediaStore> {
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

  return {
    async put(Key, path) {
      const file = await open(path);
      try {
        const { size } = await file.stat();
        await client.putObject({ Bucket, Key, Body: file.createReadStream(), ContentLength: size });
      } finally {
        await file.close();
      }
    },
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
