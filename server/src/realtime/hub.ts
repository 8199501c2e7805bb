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
}

/** The signed-in sockets of this server, and what each is sent. */
export class Hub {
  /** Each listener is filed under both its owner's id and its account's. */
  private readonly listeners = new Map<string, Set<Listener>>();

  constructor(
    private readonly services: Services,
    private readonly findSession: FindSession,
  ) {
    services.events.subscribe((event) => {
      if (!this.audienceOf(event).some((id) => this.listeners.has(id))) return;
      // Only those whom the event was for have missed anything.
      pRetry(() => this.deliver(event), READ_RETRIES).catch((err) => {
        services.log.error({ err }, 'An event could not be delivered');
        this.askToReconnect(this.audienceOf(event));
      });
    });
  }

  async admit(socket: WebSocket, greeting: SocketGreeting): Promise<void> {
    const session = await this.findSession(greeting.token);
    if (socket.readyState !== socket.OPEN) return;
    if (!session?.ownerId) return socket.close(SESSION_ENDED_CLOSE_CODE, 'Sign in and finish Owner Setup first.');
    if ((this.listeners.get(session.ownerId)?.size ?? 0) >= MAX_SOCKETS_PER_MEMBER) {
      return socket.close(TRY_AGAIN_CLOSE_CODE, 'This member has too many sockets open.');
    }

    const listener = { socket, ...greeting };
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

  private async deliver(event: ServerEvent): Promise<void> {
    switch (event.type) {
      case 'send':
        return this.send(event.ownerIds, event.event);
      case 'push':
        return this.push(event.pushes.filter(([ownerId]) => this.listeners.has(ownerId)).map(([, id]) => id));
      case 'wrote':
        return this.send(
          [event.ownerId],
          { type: 'changed' },
          ({ clientId }) => !!clientId && clientId !== event.clientId,
        );
      case 'sessionsEnded':
        await Promise.all([...(this.listeners.get(event.accountId) ?? [])].map((each) => this.closeIfEnded(each)));
        return;
      case 'eventsMissed':
        return this.askToReconnect(this.audienceOf(event));
    }
  }

  private async push(notificationIds: string[]): Promise<void> {
    if (notificationIds.length === 0) return;
    const { db, clock } = this.services;
    for (const data of await readForOwners(db, clock(), notificationIds)) {
      this.send([data.ownerId], { type: 'notification.created', data });
    }
  }

  private send(ownerIds: string[], event: SocketEvent, wants: (listener: Listener) => boolean = () => true): void {
    const message = JSON.stringify(socketEvent.parse(event));
    for (const ownerId of ownerIds) {
      for (const { socket } of [...(this.listeners.get(ownerId) ?? [])].filter(wants)) {
        if (socket.bufferedAmount > MAX_UNSENT_BYTES) socket.terminate();
        else socket.send(message);
      }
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

  private askToReconnect(ids: string[]): void {
    for (const id of ids) for (const { socket } of this.listeners.get(id) ?? []) askToReconnect(socket);
  }
}

export function askToReconnect(socket: WebSocket): void {
  socket.close(TRY_AGAIN_CLOSE_CODE, 'Reconnect and refetch.');
}
