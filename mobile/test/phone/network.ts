// The phone's radio: real requests and sockets to the test server, which `phone` can cut.
import NodeSocket from 'ws';
import { phone } from './state';

/** Expo keeps Node's own here when it installs the `fetch` that needs its native code. */
export const nodeFetch: typeof fetch = globalThis.originalfetch;

const sockets = new Set<NodeSocket>();
let appRun = 0;
let running = 0;

export const runningRequests = (): number => running;

const isOurs = (url: string): boolean =>
  url.replace(/^ws/, 'http').startsWith(`${process.env.EXPO_PUBLIC_SERVER_URL}/`);

function canReach(url: string): boolean {
  phone.requests.push(url);
  return isOurs(url) && phone.network.isConnected && phone.serverIsReachable;
}

/** What the app tried to send elsewhere. None of it left this process. */
export const foreignRequests = (): string[] => phone.requests.filter((url) => !isOurs(url));

/** An app that was closed meanwhile never hears the outcome. */
export function phoneFetch(url: string, init?: RequestInit): Promise<Response> {
  const run = appRun;
  const response = canReach(url) ? nodeFetch(url, init) : Promise.reject(new TypeError('Network request failed'));
  running++;
  return response.finally(() => running--).finally(() => run !== appRun && new Promise(() => {}));
}

export class PhoneSocket extends NodeSocket {
  constructor(url: string) {
    if (!isOurs(url)) throw new Error(`The app opened a socket to ${url}.`);
    super(url);
    sockets.add(this.on('error', () => {}));
    if (!canReach(url)) this.terminate();
  }
}

export const openSockets = (): number => [...sockets].filter(({ readyState }) => readyState === NodeSocket.OPEN).length;

export function cutSockets(): void {
  for (const socket of sockets) socket.terminate();
  sockets.clear();
}

/** They still look open to the app, as after a suspension. */
export function deafenSockets(): void {
  for (const socket of sockets) socket.removeAllListeners().on('error', () => {});
}

export function abandonConnections(): void {
  appRun++;
  deafenSockets();
  cutSockets();
}
