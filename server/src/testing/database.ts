import { randomUUID } from 'node:crypto';
import pg from 'pg';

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
