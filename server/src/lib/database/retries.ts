import pRetry from 'p-retry';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Db } from './db';

/** Thrown inside a transaction to have it rolled back and run again, after `prepare`. */
export class RestartTransaction extends Error {
  constructor(readonly prepare: (tx: Db) => Promise<unknown>) {
    super('The transaction must start again');
  }
}

export const isDeadlock = (error: unknown): boolean => error instanceof pg.DatabaseError && error.code === '40P01';

/** The order of locks prevents deadlocks. This is for one that it misses, so each is logged. */
export function retryDeadlocks<Result>(log: Logger, attempt: () => Promise<Result>): Promise<Result> {
  return pRetry(attempt, {
    retries: 5,
    minTimeout: 10,
    shouldRetry({ error }) {
      if (isDeadlock(error)) log.warn({ err: error }, 'A deadlock was broken, and its work will be tried again');
      return isDeadlock(error);
    },
  });
}
