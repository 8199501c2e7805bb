import type { SocketEvent } from '@pet-social/domain';
import { EventEmitter } from 'node:events';
import pRetry from 'p-retry';
import pg from 'pg';
import type { Logger } from 'pino';
import sql from 'sql-template-tag';
import type { Db } from './database/db';
import { withDeadline } from './database/stalls';

/** An event that is sent to every server. */
export type ServerEvent =
  | { type: 'send'; ownerIds: string[]; event: SocketEvent }
  | { type: 'push'; pushes: [ownerId: string, notificationId: string][] }
  | { type: 'wrote'; ownerId: string; clientId?: string }
  | { type: 'sessionsEnded'; accountId: string }
  | { type: 'eventsMissed' };

export interface EventBus {
  /** Delivered when the transaction `tx` commits, and never if it does not. */
  publish(tx: Db, events: ServerEvent[]): Promise<void>;
  subscribe(listener: (event: ServerEvent) => void): void;
  close(): Promise<void>;
}

const CHANNEL = 'server_events';
/** NOTIFY carries under 8,000 bytes, and a push is two ids. */
const RECIPIENTS_PER_EVENT = 96;

export function chunkRecipients<Recipient>(recipients: Recipient[]): Recipient[][] {
  return Array.from({ length: Math.ceil(recipients.length / RECIPIENTS_PER_EVENT) }, (_, group) =>
    recipients.slice(group * RECIPIENTS_PER_EVENT, (group + 1) * RECIPIENTS_PER_EVENT),
  );
}

/** Sends an event to the open sockets of these owners, on whichever servers they are. */
export function sendToOwners(bus: EventBus, tx: Db, ownerIds: string[], event: SocketEvent): Promise<void> {
  return bus.publish(
    tx,
    chunkRecipients(ownerIds).map((group) => ({ type: 'send', ownerIds: group, event })),
  );
}

export function inProcessEventBus(): EventBus {
  const emitter = new EventEmitter();
  return {
    publish: async (tx, events) => tx.afterCommit(() => events.forEach((event) => emitter.emit(CHANNEL, event))),
    subscribe: (listener) => emitter.on(CHANNEL, listener),
    close: async () => undefined,
  };
}

export async function postgresEventBus(
  connectionString: string,
  log: Logger,
  timeoutSeconds: number,
): Promise<EventBus> {
  const timeoutMs = timeoutSeconds * 1000;
  const emitter = new EventEmitter();
  const closing = new AbortController();

  async function listen(): Promise<pg.Client> {
    const client = new pg.Client({ connectionString, connectionTimeoutMillis: timeoutMs });
    client.on('error', (err) => log.warn({ err }, 'Lost the connection that listens for events'));
    client.on('notification', ({ payload = '' }) => emitter.emit(CHANNEL, JSON.parse(payload)));
    await client.connect();
    const ask = (statement: string): Promise<unknown> => withDeadline(client, client.query(statement), timeoutMs);
    await ask(`listen ${CHANNEL}`).catch((error) => client.end().then(() => Promise.reject(error)));
    // A stalled connection sounds like a quiet one until it is asked something. Its failure is logged above.
    let heartbeat: NodeJS.Timeout | undefined;
    const beat = (): void =>
      void (heartbeat = setTimeout(() => ask('select').then(beat, () => undefined), timeoutMs / 2));
    beat();
    return client.once('end', () => {
      clearTimeout(heartbeat);
      if (!closing.signal.aborted) listener = listenAgain();
    });
  }

  async function listenAgain(): Promise<pg.Client | undefined> {
    const retrying = pRetry(listen, { retries: Infinity, minTimeout: 100, maxTimeout: 2000, signal: closing.signal });
    // It only gives up when the server is stopping.
    const client = await retrying.catch(() => undefined);
    emitter.emit(CHANNEL, { type: 'eventsMissed' } satisfies ServerEvent);
    return client;
  }

  let listener: Promise<pg.Client | undefined> = Promise.resolve(await listen());
  return {
    async publish(tx, events) {
      if (events.length === 0) return;
      await tx.run(sql`
        select pg_notify(${CHANNEL}, event::text) from json_array_elements(${JSON.stringify(events)}) event`);
    },
    subscribe: (subscriber) => emitter.on(CHANNEL, subscriber),
    async close() {
      closing.abort();
      await (await listener)?.end();
    },
  };
}
