import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import pg from 'pg';
import sql from 'sql-template-tag';
import type { Db } from '../lib/database/db';

export interface ScratchDatabase {
  url: string;
  drop(): Promise<void>;
}

/** A new, empty database on the PostgreSQL server at `serverUrl`. */
export async function createScratchDatabase(serverUrl: string): Promise<ScratchDatabase> {
  async function administer(statement: string): Promise<void> {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }

  const name = `scratch_${randomUUID().slice(-12)}`;
  await administer(`create database ${name}`);
  return { url: new URL(`/${name}`, serverUrl).href, drop: () => administer(`drop database ${name} with (force)`) };
}

/** Waits until every queued job has run. */
export async function jobsDone(db: Db): Promise<void> {
  const waiting = sql`select from pgboss.job where state <= 'active' and name not like '__pgboss__%' limit 1`;
  while (await db.run(waiting)) await sleep(5);
}
