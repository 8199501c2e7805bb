// A short query spends a third of its time on the round trip and on starting up. Requests that arrive together share
// that. Nothing is cached, and no batch waits for another.
import DataLoader from 'dataloader';
import sql, { join, raw, type Sql } from 'sql-template-tag';
import type { Db } from './db';

/** Small enough that a burst is still spread over several connections. */
const MAX_BATCH_SIZE = 8;

export type ArgumentTypes<Name extends string> = Record<Name, 'uuid' | 'text'>;
export type Arguments<Name extends string> = Record<Name, string | null>;

/**
 * Returns a function that runs `query` for one set of arguments. In the query, each argument is a column. It must end
 * in a limit, which makes PostgreSQL plan it as it would for one request.
 */
export function batchQuery<Row, Name extends string>(
  db: Db,
  types: ArgumentTypes<Name>,
  query: (args: Record<Name, Sql>) => Sql,
): (args: Arguments<Name>) => Promise<Row[]> {
  const names = Object.keys(types) as Name[];
  const columns = Object.fromEntries(names.map((name) => [name, raw(`batch."${name}"`)])) as Record<Name, Sql>;
  const columnNames = raw(names.map((name) => `"${name}"`).join());

  async function runBatch(requests: readonly Arguments<Name>[]): Promise<Row[][]> {
    const arrays = names.map((name) => sql`${requests.map((args) => args[name])}::${raw(types[name])}[]`);
    const rows = await db.all<Row & { batchPlace: number }>(sql`
      select batch.place as "batchPlace", result.*
      from unnest(${join(arrays)}) with ordinality batch (${columnNames}, place), lateral (${query(columns)}) result`);
    return requests.map((_, index) => rows.filter(({ batchPlace }) => batchPlace === index + 1));
  }

  const loader = new DataLoader(runBatch, { cache: false, maxBatchSize: MAX_BATCH_SIZE });
  return (args) => loader.load(args);
}
