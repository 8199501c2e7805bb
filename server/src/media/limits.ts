import { secondsInDay, secondsInHour } from 'date-fns/constants';
import type { FastifyRequest } from 'fastify';
import type { RateLimit, RateLimiter } from '../lib/rate-limits';

/** Every try counts, since a file that is refused has still been read. */
export const UPLOADS: RateLimit = {
  name: 'uploads',
  allowed: 1000,
  perSeconds: secondsInHour,
  message: 'You have uploaded a great many files in the last hour.',
};

export const CANCELLED_UPLOADS: RateLimit = {
  ...UPLOADS,
  name: 'cancelled-uploads',
  message: 'You have cancelled a great many uploads in the last hour.',
};

/** Only what is stored counts. In bytes, the count would overflow its column. */
export const UPLOADED_KILOBYTES: RateLimit = {
  name: 'uploaded-kilobytes',
  allowed: 2_000_000,
  perSeconds: secondsInDay,
  message: 'You can upload 2 GB a day, and this file would go past that.',
};

export const inKilobytes = (bytes: number): number => Math.ceil(bytes / 1000);

/** Refuses an upload that is past a limit before its body is read. */
export async function admitUpload(rateLimiter: RateLimiter, ownerId: string, request: FastifyRequest): Promise<void> {
  await rateLimiter.check(UPLOADED_KILOBYTES, ownerId, inKilobytes(Number(request.headers['content-length'] ?? 1)));
  await rateLimiter.spend(UPLOADS, ownerId);
}
