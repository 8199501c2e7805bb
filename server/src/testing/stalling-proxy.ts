import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { onTestFinished } from 'vitest';

export interface StallingProxy {
  /** The database's address through the proxy. */
  url: string;
  /** The open connections stop passing bytes for good, and never close. */
  stallOpen(): void;
  /** While true, new connections stall too. */
  stallsNew: boolean;
}

/** A TCP proxy on loopback, in front of a PostgreSQL that the test started. */
export async function proxyForTest(databaseUrl: string): Promise<StallingProxy> {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port) };
  const sockets = new Set<Socket>();
  const track = (socket: Socket): Socket => {
    sockets.add(socket);
    return socket.on('error', () => undefined);
  };

  const listener = createServer({ allowHalfOpen: true }, (near) => {
    track(near);
    if (!proxy.stallsNew) near.pipe(track(connect(target))).pipe(near);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    listener.close();
    for (const socket of sockets) socket.destroy();
  });

  url.port = String((listener.address() as AddressInfo).port);
  const proxy: StallingProxy = {
    url: url.href,
    stallOpen: () => sockets.forEach((socket) => socket.unpipe().pause()),
    stallsNew: false,
  };
  return proxy;
}
