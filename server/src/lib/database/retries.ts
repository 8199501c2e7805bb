import pg from 'pg';
import type { Logger } from 'pino';
import type { Db } from './db';

/** Thrown inside a transaction to have it rolled back and run again, after `prepare`. */
export class RestartTransaction extends Error {
  constructor(readonly prepare: (tx: Db) => Promise<unknown>) {
    super('The transaction must start again');
  }
}

const MAX_TRIES = 6;

const isDeadlock = (error: unknown): boolean => error instanceof pg.DatabaseError && error.code === '40P01';

/** The order of locks prevents deadlocks. This is for one that it misses, so each is logged. */
export async function retryDeadlocks<Result>(log: Logger, attempt: () => Promise<Result>): Promise<Result> {
  for (let tries = 1; ; tries++) {
    try {
      return await attempt();
    } catch (err) {
      if (!isDeadlock(err) || tries === MAX_TRIES) throw err;
      log.warn({ err }, 'A deadlock was broken, and its work will be tried again');
    }
  }
}
