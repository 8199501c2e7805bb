import { hash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Db } from './database/db';
import { HttpError } from './http/errors';

export interface RateLimit {
  name: string;
  allowed: number;
  perSeconds: number;
  /** What the member is told. */
  message: string;
}

export interface RateLimiter {
  /** Counts one use by `who`, or refuses it with a 429. Call it outside any transaction. */
  spend(limit: RateLimit, who: string): Promise<void>;
}

export const noRateLimits: RateLimiter = { spend: async () => undefined };

/** Counts in the database, so that a limit holds across servers. */
export function sharedRateLimiter(db: Db): RateLimiter {
  const limiters = new Map<RateLimit, RateLimiterPostgres>();

  function limiterFor(limit: RateLimit): RateLimiterPostgres {
    const limiter =
      limiters.get(limit) ??
      new RateLimiterPostgres({
        storeClient: db,
        storeType: 'client',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: limit.name,
        points: limit.allowed,
        duration: limit.perSeconds,
      });
    limiters.set(limit, limiter);
    return limiter;
  }

  return {
    async spend(limit, who) {
      try {
        // Hashed, so that the table holds no address or id.
        await limiterFor(limit).consume(hash('sha256', who, 'base64url'));
      } catch (outcome) {
        if (!(outcome instanceof RateLimiterRes)) throw outcome;
        const retryAfterSeconds = Math.ceil(outcome.msBeforeNext / 1000);
        throw new HttpError(429, 'rate_limited', limit.message, { retryAfterSeconds });
      }
    },
  };
}
