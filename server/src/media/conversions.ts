// Converting an upload takes a core, much memory and one of the four threads that password checks and file reads
// share. So only two run at once, and members take turns: each has at most one file in the shared line.
import pLimit, { type LimitFunction } from 'p-limit';
import { HttpError } from '../lib/http/errors';

const MAX_RUNNING = 2;
export const MAX_CONVERSIONS_PER_MEMBER = 100;
export const MAX_CONVERSIONS = 500;
const RETRY = { retryAfterSeconds: 30 };

export type ConversionQueue = <Result>(memberId: string, convert: () => Promise<Result>) => Promise<Result>;

export function createConversionQueue(): ConversionQueue {
  const sharedLine = pLimit(MAX_RUNNING);
  const members = new Map<string, { line: LimitFunction; count: number }>();
  let total = 0;

  return async (memberId, convert) => {
    const member = members.get(memberId) ?? { line: pLimit(1), count: 0 };
    if (member.count >= MAX_CONVERSIONS_PER_MEMBER)
      throw new HttpError(
        429,
        'rate_limited',
        'Your other uploads are still being prepared. Try again in 30 seconds.',
        RETRY,
      );
    if (total >= MAX_CONVERSIONS)
      throw new HttpError(
        503,
        'uploads_busy',
        'The server is busy with other uploads. Try again in 30 seconds.',
        RETRY,
      );

    members.set(memberId, member);
    member.count++;
    total++;
    try {
      return await member.line(() => sharedLine(convert));
    } finally {
      total--;
      if (--member.count === 0) members.delete(memberId);
    }
  };
}
