// Limits on how often something may be done. The counts are in the database, so they hold across servers.
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { hash } from 'node:crypto';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import type { Db } from './database/db';
import { HttpError } from './http/errors';
import type { Settings } from './settings';

export interface RateLimit {
  name: string;
  allowed: number;
  perSeconds: number;
  /** What the member has reached. How long to wait is added to it. */
  message: string;
}

export interface RateLimiter {
  /**
   * Counts `cost` uses by `who`, or throws a 429 and counts none. Inside a transaction the uses are rolled back with
   * it, so spend there, once the record is known to be new: a failure or a replay then costs nothing.
   */
  spend(limit: RateLimit, who: string, cost?: number): Promise<void>;
  /** Spends one use on an action that no transaction can undo, and gives it back if the action fails. */
  spendOn<Result>(limit: RateLimit, who: string, action: () => Promise<Result>): Promise<Result>;
  /** Throws as `spend` would, but counts nothing. */
  check(limit: RateLimit, who: string, cost?: number): Promise<void>;
  /** Uses up the limit for a whole period from now. */
  exhaust(limit: RateLimit, who: string): Promise<void>;
}

const noRateLimits: RateLimiter = {
  spend: async () => undefined,
  spendOn: (_limit, _who, action) => action(),
  check: async () => undefined,
  exhaust: async () => undefined,
};

function rateLimited({ message }: RateLimit, waitMs: number): HttpError {
  const retryAfterSeconds = Math.max(1, Math.ceil(waitMs / 1000));
  const wait = formatDistanceStrict(retryAfterSeconds * 1000, 0, { roundingMethod: 'ceil' });
  return new HttpError(429, 'rate_limited', `${message} Try again in ${wait}.`, { retryAfterSeconds });
}

/** Hashed, so that the table holds no address or id. */
const keyOf = (who: string): string => hash('sha256', who, 'base64url');

export function createRateLimiter(settings: Settings, db: Db): RateLimiter {
  if (!settings.RATE_LIMITS) return noRateLimits;

  const counter = (limit: RateLimit): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: db,
      storeType: 'client',
      tableName: 'rate_limits',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: limit.name,
      points: limit.allowed,
      duration: limit.perSeconds,
    });

  async function spend(limit: RateLimit, who: string, cost = 1): Promise<void> {
    const { consumedPoints, msBeforeNext } = await counter(limit).penalty(keyOf(who), cost);
    if (consumedPoints <= limit.allowed) return;
    await counter(limit).reward(keyOf(who), cost);
    throw rateLimited(limit, msBeforeNext);
  }

  return {
    spend,
    async spendOn(limit, who, action) {
      await spend(limit, who);
      try {
        return await action();
      } catch (error) {
        await counter(limit).reward(keyOf(who));
        throw error;
      }
    },
    async check(limit, who, cost = 1) {
      const used = await counter(limit).get(keyOf(who));
      if (used && used.consumedPoints + cost > limit.allowed) throw rateLimited(limit, used.msBeforeNext);
    },
    async exhaust(limit, who) {
      await counter(limit).block(keyOf(who), limit.perSeconds);
    },
  };
}
