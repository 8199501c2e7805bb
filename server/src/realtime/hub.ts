import { SESSION_ENDED_CLOSE_CODE, socketEvent, type SocketEvent, type SocketGreeting } from '@pet-social/domain';
import pRetry from 'p-retry';
import type { WebSocket } from 'ws';
import type { FindSession } from '../lib/http/session';
import type { ServerEvent } from '../lib/events';
import type { Services } from '../lib/services';
import { readForOwners } from '../notifications/read';

/** A reader this far behind is dropped. It refetches when it reconnects. */
const MAX_UNSENT_BYTES = 1024 * 1024;
export const MAX_SOCKETS_PER_MEMBER = 20;
const TRY_AGAIN_CLOSE_CODE = 1013;
const READ_RETRIES = { retries: 1, minTimeout: 200, randomize: true, unref: true };

interface Listener extends SocketGreeting {
  socket: WebSocket;
  /** Settles once its latest event has been delivered. */
  lastDelivery?: Promise<void>;
}

/** The signed-in sockets of this server, and what each is sent. */
export class Hub {
  /** Each listener is filed under both its owner's id and its account's. */
  private readonly listeners = new Map<string, Set<Listener>>();

  constructor(
    private readonly services: Services,
    private readonly findSession: FindSession,
  ) {
    services.events.subscribe((event) => this.enqueue(event));
  }

  async admit(socket: WebSocket, greeting: SocketGreeting): Promise<void> {
    const session = await this.findSession(greeting.token);
    if (socket.readyState !== socket.OPEN) return;
    if (!session?.ownerId) return socket.close(SESSION_ENDED_CLOSE_CODE, 'Sign in and finish Owner Setup first.');
    if ((this.listeners.get(session.ownerId)?.size ?? 0) >= MAX_SOCKETS_PER_MEMBER) {
      return socket.close(TRY_AGAIN_CLOSE_CODE, 'This member has too many sockets open.');
    }

    const listener: Listener = { socket, ...greeting };
    for (const id of [session.ownerId, session.accountId]) {
      const filed = this.listeners.get(id) ?? new Set();
      this.listeners.set(id, filed.add(listener));
      socket.once('close', () => {
        filed.delete(listener);
        if (filed.size === 0) this.listeners.delete(id);
      });
    }
    socket.send(JSON.stringify({ type: 'ready' } satisfies SocketEvent));
    // The session may have ended between the first look and being filed.
    await this.closeIfEnded(listener);
  }

  /** A push must be read before it is sent, so later events for the same sockets wait rather than overtake it. */
  private enqueue(event: ServerEvent): void {
    const listeners = this.listenersOf(this.audienceOf(event));
    if (listeners.length === 0) return;
    const delivery = Promise.all(listeners.map(({ lastDelivery }) => lastDelivery))
      .then(() => pRetry(() => this.deliver(event, listeners), READ_RETRIES))
      .catch((err) => {
        this.services.log.error({ err }, 'An event could not be delivered');
        // Only those whom the event was for have missed anything.
        for (const { socket } of listeners) askToReconnect(socket);
      });
    for (const listener of listeners) listener.lastDelivery = delivery;
  }

  private async deliver(event: ServerEvent, listeners: Listener[]): Promise<void> {
    switch (event.type) {
      case 'send':
        return send(listeners, event.event);
      case 'push':
        return this.push(event.pushes.filter(([ownerId]) => this.listeners.has(ownerId)).map(([, id]) => id));
      case 'wrote':
        return send(
          listeners.filter(({ clientId }) => clientId && clientId !== event.clientId),
          { type: 'changed' },
        );
      case 'sessionsEnded':
        await Promise.all(listeners.map((listener) => this.closeIfEnded(listener)));
        return;
      case 'eventsMissed':
        for (const { socket } of listeners) askToReconnect(socket);
    }
  }

  private async push(notificationIds: string[]): Promise<void> {
    if (notificationIds.length === 0) return;
    const { db, clock } = this.services;
    for (const data of await readForOwners(db, clock(), notificationIds)) {
      send(this.listenersOf([data.ownerId]), { type: 'notification.created', data });
    }
  }

  private async closeIfEnded({ socket, token }: Listener): Promise<void> {
    if (!(await this.findSession(token))) socket.close(SESSION_ENDED_CLOSE_CODE, 'This session has ended.');
  }

  /** The owners or accounts that an event concerns. */
  private audienceOf(event: ServerEvent): string[] {
    switch (event.type) {
      case 'send':
        return event.ownerIds;
      case 'push':
        return event.pushes.map(([ownerId]) => ownerId);
      case 'wrote':
        return [event.ownerId];
      case 'sessionsEnded':
        return [event.accountId];
      case 'eventsMissed':
        return [...this.listeners.keys()];
    }
  }

  private listenersOf(ids: string[]): Listener[] {
    return ids.flatMap((id) => [...(this.listeners.get(id) ?? [])]);
  }
}

function send(listeners: Listener[], event: SocketEvent): void {
  const message = JSON.stringify(socketEvent.parse(event));
  for (const { socket } of listeners) {
    if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
    else socket.send(message);
  }
}

export function askToReconnect(socket: WebSocket): void {
  socket.close(TRY_AGAIN_CLOSE_CODE, 'Reconnect and refetch.');
}
