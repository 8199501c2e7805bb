import type { SocketEvent } from '@pet-social/domain';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import type { Client } from '../client/client';

export interface TestSocket {
  socket: WebSocket;
  /** All that has come since `ready`. */
  events: SocketEvent[];
  /** Resolves with the close code. */
  closed: Promise<number>;
}

export async function openSocket(url: string): Promise<TestSocket> {
  const socket = new WebSocket(`${url.replace('http', 'ws')}/ws`);
  const closed = new Promise<number>((resolve) => socket.once('close', resolve));
  const events: SocketEvent[] = [];
  socket.on('message', (message) => events.push(JSON.parse(String(message))));
  await once(socket, 'open');
  return { socket, events, closed };
}

/** A signed-in socket. */
export async function listenAs({ url, token }: Client, clientId?: string): Promise<TestSocket> {
  const listening = await openSocket(url);
  listening.socket.send(JSON.stringify({ token, clientId }));
  await once(listening.socket, 'message');
  listening.events.shift();
  return listening;
}
