import { HEARTBEAT_MS, SESSION_ENDED_CLOSE_CODE, socketEvent, type SocketEvent } from '@pet-social/domain';
import ReconnectingSocket from 'partysocket/ws';
import { clientId } from './client';
import { checkConnection, useConnection } from './connection';
import { SERVER_URL } from './server-address';
import { endSession } from './session';

/** A socket that has missed two heartbeats is dead, however open it looks. */
const SILENCE_LIMIT_MS = 2.5 * HEARTBEAT_MS;

const listeners = new Set<(event: SocketEvent) => void>();

/** Hears every event. `ready` follows each reconnection, when some may have been missed. Returns the function that stops it. */
export function onSocketEvent(listener: (event: SocketEvent) => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Keeps a socket open for this session. Returns the function that closes it. */
export function openSocket(token: string): () => void {
  // partysocket passes messages on as MessageEvents, which React Native keeps to itself.
  globalThis.MessageEvent ??= class extends Event {} as unknown as typeof MessageEvent;
  const socket = new ReconnectingSocket(`${SERVER_URL.replace(/^http/, 'ws')}/ws`, undefined, {
    // Each device waits a different time, so that a restarted server isn't met by all of them at once.
    minReconnectionDelay: 500 + Math.random() * 1500,
    maxReconnectionDelay: 20_000 + Math.random() * 10_000,
    reconnectionDelayGrowFactor: 2,
  });
  let silence: ReturnType<typeof setTimeout> | undefined;
  function expectMessage(): void {
    clearTimeout(silence);
    silence = setTimeout(() => socket.reconnect(), SILENCE_LIMIT_MS);
  }

  socket.onopen = () => {
    expectMessage();
    socket.send(JSON.stringify({ token, clientId: clientId() }));
  };
  socket.onmessage = ({ data }) => {
    expectMessage();
    // A newer server may send kinds of event that this app doesn't know.
    const event = socketEvent.safeParse(JSON.parse(data));
    if (event.success) for (const listener of listeners) listener(event.data);
  };
  socket.onclose = ({ code }) => (code === SESSION_ENDED_CLOSE_CODE ? endSession(token) : checkConnection());
  // A socket can look open long after the network under it has changed.
  const stopWatching = useConnection.subscribe((connection) => connection === 'online' && socket.reconnect());
  return () => {
    stopWatching();
    clearTimeout(silence);
    socket.close();
  };
}
