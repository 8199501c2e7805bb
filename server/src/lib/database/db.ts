import pRetry from 'p-retry';
import pg from 'pg';
import sql, { type Sql } from 'sql-template-tag';
import { markOutage } from './outage';

/** The database, or one transaction in it. */
export interface Db {
  all<Row>(query: Sql): Promise<Row[]>;
  first<Row>(query: Sql): Promise<Row | undefined>;
  /** For a query that always has a row. */
  one<Row>(query: Sql): Promise<Row>;
  /** Answers how many rows the statement touched. */
  run(query: Sql): Promise<number>;
  /** For libraries that bring their own SQL. */
  query(config: pg.QueryConfig): Promise<pg.QueryResult>;
  /**
   * Inside a transaction this joins it. `work` runs again after a deadlock, and must use `tx` alone:
   * the embedded database has one connection.
   */
  transaction<Result>(work: (tx: Db) => Promise<Result>): Promise<Result>;
  afterCommit(action: () => void): void;
}

const DEADLOCK = '40P01';
const statementNames = new Map<string, string>();

/** Named statements are planned once per connection, which is most of the cost of a short query. */
export function prepared({ text, values }: Pick<Sql, 'text' | 'values'>): pg.QueryConfig {
  let name = statementNames.get(text);
  if (!name) statementNames.set(text, (name = `s${statementNames.size}`));
  return { name, text, values };
}

function readers(query: Db['query']): Omit<Db, 'transaction' | 'afterCommit'> {
  return {
    query,
    all: async (statement) => (await query(prepared(statement))).rows,
    first: async (statement) => (await query(prepared(statement))).rows[0],
    run: async (statement) => (await query(prepared(statement))).rowCount ?? 0,
    async one(statement) {
      const [row] = (await query(prepared(statement))).rows;
      if (!row) throw new Error(`No row came from: ${statement.text}`);
      return row;
    },
  };
}

async function runTransaction<Result>(client: pg.PoolClient, work: (tx: Db) => Promise<Result>): Promise<Result> {
  const afterCommit: (() => void)[] = [];
  const query: Db['query'] = (config) => client.query(config).catch(markOutage);
  const tx: Db = {
    ...readers(query),
    transaction: (inner) => inner(tx),
    afterCommit: (action) => afterCommit.push(action),
  };
  await query({ text: 'begin' });
  try {
    const result = await work(tx);
    await query({ text: 'commit' });
    for (const action of afterCommit) action();
    return result;
  } catch (error) {
    await query({ text: 'rollback' });
    throw error;
  }
}

/** Unlike `pool.query`, this keeps the connection after a refused statement. */
export async function withClient<Result>(
  pool: pg.Pool,
  use: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect().catch(markOutage);
  try {
    return await use(client);
  } finally {
    client.release();
  }
}

export function createDb(pool: pg.Pool): Db {
  return {
    ...readers((config) => withClient(pool, (client) => client.query(config).catch(markOutage))),
    transaction: (work) =>
      pRetry(() => withClient(pool, (client) => runTransaction(client, work)), {
        retries: 5,
        minTimeout: 10,
        shouldRetry: ({ error }) => error instanceof pg.DatabaseError && error.code === DEADLOCK,
      }),
    afterCommit: (action) => action(),
  };
}

/** Nests a list of columns as one JSON object, or null when `source` (a from or where clause) has no row. */
export function nested(columns: Sql, source: Sql = sql``): Sql {
  return sql`(select row_to_json(nested) from (select ${columns} ${source}) nested)`;
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}
