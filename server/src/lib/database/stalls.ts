// A database can stall without closing its connections, and TCP alone would then wait for ever.
import type pg from 'pg';

export type Deadline = <Result>(client: pg.Client, response: Promise<Result>, ms: number) => Promise<Result>;

/** Fails the client's queries. `end` would wait for the other side to close too. */
function cutOff(client: pg.Client, reason: string): void {
  client.connection.stream.destroy(new Error(reason));
}

/** Waits for a response, and cuts the connection off if it is late. */
export function withDeadline<Result>(
  client: pg.Client,
  response: Promise<Result>,
  ms: number,
  onStall?: () => void,
): Promise<Result> {
  const timer = setTimeout(() => {
    cutOff(client, `The database did not respond within ${ms / 1000} s`);
    onStall?.();
  }, ms);
  return response.finally(() => clearTimeout(timer));
}

/** After a failover every old connection is dead, so one stall replaces the idle ones before each fails a request. */
export function deadlineForPool(pool: pg.Pool): Deadline {
  const idle = new Set<pg.Client>();
  pool.on('release', (_, client) => idle.add(client));
  pool.on('acquire', (client) => idle.delete(client));
  pool.on('remove', (client) => idle.delete(client));
  const replaceIdle = (): void => idle.forEach((client) => cutOff(client, 'Another connection stalled'));
  return (client, response, ms) => withDeadline(client, response, ms, replaceIdle);
}
