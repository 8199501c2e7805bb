// Reads every table as it stood at one moment, without holding up members' requests.
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import type { Db } from '../lib/database/db';
import { JOBS_TABLE, ROW_BATCH_SIZE } from './format';
import { listTables } from './tables';

/** Takes one table, as batches of lines of JSON. */
export type TableWriter = (table: string, batches: AsyncIterable<string[]>) => Promise<void>;

/** Recurring jobs come round again by themselves. */
const UNFINISHED_JOBS = `
  select name, data from pgboss.job
  where state <> 'completed' and name not like '__pgboss__%' and name not in (select name from recurring_jobs)`;

const PAGES_PER_BATCH = 16;

/** The query that reads each table. */
async function listQueries(db: Db): Promise<[table: string, query: string][]> {
  const tables = await listTables(db);
  return [
    ...tables.map(({ name, columns }): [string, string] => [name, `select ${columns} from ${name}`]),
    [JOBS_TABLE, UNFINISHED_JOBS],
  ];
}

const asJson = (query: string): string => `select row_to_json(r.*)::text as line from (${query}) r`;

async function readLines(db: Db, text: string): Promise<string[]> {
  return (await db.query({ text })).rows.map(({ line }) => line);
}

async function* readCursor(tx: Db, query: string): AsyncGenerator<string[]> {
  await tx.query({ text: `declare backup_rows cursor for ${asJson(query)}` });
  for (let lines; (lines = await readLines(tx, `fetch ${ROW_BATCH_SIZE} from backup_rows`)).length > 0;) yield lines;
  await tx.query({ text: 'close backup_rows' });
}

/** Keeps one connection until the last table is written. */
export function readInTransaction(db: Db, write: TableWriter): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.query({ text: 'set transaction isolation level repeatable read, read only' });
    // Flushing a large file to a slow disk leaves the transaction idle for long.
    await tx.query({ text: 'set local idle_in_transaction_session_timeout = 0' });
    for (const [table, query] of await listQueries(tx)) await write(table, readCursor(tx, query));
  });
}

async function* readPages(db: Db, table: string): AsyncGenerator<string[]> {
  const { pages } = await db.one<{ pages: number }>(sql`
    select pg_relation_size(${table}::text::regclass) / current_setting('block_size')::int as pages`);
  for (let page = 0; page < pages; page += PAGES_PER_BATCH) {
    const range = `ctid >= '(${page},0)' and ctid < '(${page + PAGES_PER_BATCH},0)'`;
    yield await readLines(db, asJson(`select * from ${table} where ${range}`));
  }
}

/**
 * For the embedded database, which has one connection. Copying its tables is many times quicker than writing them out,
 * so requests wait only for the copy, and then take turns with each batch.
 */
export async function readFromCopies(db: Db, write: TableWriter): Promise<void> {
  const prefix = `backup_${randomUUID().slice(0, 8)}`;
  const copies = (await listQueries(db)).map(([table, query], index) => ({ table, query, copy: `${prefix}_${index}` }));
  await db.transaction(async (tx) => {
    for (const { copy, query } of copies) await tx.query({ text: `create temporary table ${copy} as ${query}` });
  });
  try {
    for (const { table, copy } of copies) await write(table, readPages(db, copy));
  } finally {
    await db.query({ text: `drop table if exists ${copies.map(({ copy }) => copy).join()}` });
  }
}
