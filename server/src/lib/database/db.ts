import pg from 'pg';
import type { Logger } from 'pino';
import sql, { type Sql } from 'sql-template-tag';
import { markOutage } from './outage';
import { RestartTransaction, retryDeadlocks } from './retries';
import { deadlineForPool } from './stalls';

/** The database, or one transaction in it. */
export interface Db {
  all<Row>(query: Sql): Promise<Row[]>;
  first<Row>(query: Sql): Promise<Row | undefined>;
  /** For a query that always has a row. */
  one<Row>(query: Sql): Promise<Row>;
  /** Returns how many rows the statement touched. */
  run(query: Sql): Promise<number>;
  /** For libraries that bring their own SQL. */
  query(config: pg.QueryConfig): Promise<pg.QueryResult>;
  /**
   * Inside a transaction this joins it. `work` can be rolled back and run again, and must use `tx` alone:
   * the embedded database has one connection.
   */
  transaction<Result>(work: (tx: Db) => Promise<Result>): Promise<Result>;
  afterCommit(action: () => void): void;
  /** The same database, for statements that may take this long. A transaction keeps the timeout that it began with. */
  allowingSeconds(seconds: number): Db;
}

/** For the operator's commands and for upgrades, which take as long as the data is large. */
export const LONG_WORK_SECONDS = 24 * 60 * 60;

const statementNames = new Map<string, string>();

/** Named statements are planned once per connection, which is most of the cost of a short query. */
export function prepared({ text, values }: Pick<Sql, 'text' | 'values'>): pg.QueryConfig {
  let name = statementNames.get(text);
  if (!name) statementNames.set(text, (name = `s${statementNames.size}`));
  return { name, text, values };
}

function readers(query: Db['query']): Omit<Db, 'transaction' | 'afterCommit' | 'allowingSeconds'> {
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

/** This fails only on a lost connection, which has rolled back anyway. */
const rollBack = (query: Db['query']): Promise<unknown> => query({ text: 'rollback' }).catch(() => undefined);

/** A library's script can fail between its own `begin` and `commit`, which would leave the connection unusable. */
async function runScript(query: Db['query'], script: pg.QueryConfig): Promise<pg.QueryResult> {
  try {
    return await query(script);
  } catch (error) {
    await rollBack(query);
    throw error;
  }
}

async function runTransaction<Result>(
  query: Db['query'],
  work: (tx: Db) => Promise<Result>,
  prepare?: RestartTransaction['prepare'],
): Promise<Result> {
  const afterCommit: (() => void)[] = [];
  const tx: Db = {
    ...readers(query),
    transaction: (inner) => inner(tx),
    afterCommit: (action) => afterCommit.push(action),
    allowingSeconds: () => tx,
  };
  await query({ text: 'begin' });
  try {
    await prepare?.(tx);
    const result = await work(tx);
    await query({ text: 'commit' });
    for (const action of afterCommit) action();
    return result;
  } catch (error) {
    await rollBack(query);
    if (error instanceof RestartTransaction) return runTransaction(query, work, error.prepare);
    throw error;
  }
}

/** Unlike `pool.query`, this keeps the connection after a failed statement. */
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

/** A statement with no response after `timeoutSeconds` fails as an outage, and its connection is replaced. */
export function createDb(pool: pg.Pool, log: Logger, timeoutSeconds: number): Db {
  const withDeadline = deadlineForPool(pool);

  function allowing(seconds: number): Db {
    const connected = <Result>(use: (query: Db['query']) => Promise<Result>): Promise<Result> =>
      withClient(pool, (client) =>
        use((config) => withDeadline(client, client.query(config), seconds * 1000).catch(markOutage)),
      );
    const runAlone: Db['query'] = (config) =>
      connected((query) => (config.values ? query(config) : runScript(query, config)));
    return {
      ...readers((config) => retryDeadlocks(log, () => runAlone(config))),
      transaction: (work) => retryDeadlocks(log, () => connected((query) => runTransaction(query, work))),
      afterCommit: (action) => action(),
      allowingSeconds: (longer) => allowing(Math.max(timeoutSeconds, longer)),
    };
  }

  return allowing(timeoutSeconds);
}

/** Nests a list of columns as one JSON object, or null when `source` (a from or where clause) has no row. */
export function nested(columns: Sql, source: Sql = sql``): Sql {
  return sql`(select row_to_json(nested) from (select ${columns} ${source}) nested)`;
}

export function violates(error: unknown, constraint: string): boolean {
  return error instanceof pg.DatabaseError && error.constraint === constraint;
}
