// A device's link to the test server, with the faults of a poor one. Each device calls a made-up host of its own.
import { WebSocket } from 'ws';

type Fault = 'lose the reply' | 'answer 500' | 'hold' | 'hold the reply';
type Matches = (call: string) => boolean;

const links = new Map<string, Link>();
const realFetch = globalThis.fetch;

const SERVER_ERROR = { type: 'about:blank', title: 'Error', status: 500, code: 'internal', detail: 'It went wrong.' };

export class Link {
  readonly url = `http://device-${links.size}.test`;
  /** Every request that left the device, as "PATCH /pets/…". */
  readonly calls: string[] = [];
  readonly sockets: WebSocket[] = [];
  isUp = true;
  private faults: { fault: Fault; matches: Matches; left: number }[] = [];
  private held: (() => void)[] = [];

  constructor(readonly serverUrl: string) {
    links.set(new URL(this.url).host, this);
  }

  fail(fault: Fault, matches: Matches, times = Infinity): void {
    this.faults.push({ fault, matches, left: times });
  }

  mend(): void {
    this.faults = [];
    for (const release of this.held.splice(0)) release();
  }

  cut(): void {
    this.isUp = false;
    for (const socket of this.sockets) socket.terminate();
  }

  async fetch({ pathname, search }: URL, init: RequestInit = {}): Promise<Response> {
    if (!this.isUp) throw new TypeError('The link is down.');
    const call = `${init.method ?? 'GET'} ${pathname}`;
    this.calls.push(call);
    const { fault } = this.faults.find((each) => each.matches(call) && each.left-- > 0) ?? {};
    if (fault === 'answer 500') return Response.json(SERVER_ERROR, { status: 500 });
    if (fault === 'hold') await this.hold(init.signal);
    const response = await realFetch(this.serverUrl + pathname + search, init);
    if (fault === 'hold the reply') await this.hold(init.signal);
    if (fault === 'lose the reply' || !this.isUp) throw new TypeError('The reply was lost.');
    return response;
  }

  private hold(signal: RequestInit['signal']): Promise<void> {
    return new Promise((resolve, reject) => {
      this.held.push(resolve);
      signal?.addEventListener('abort', () => reject(signal.reason));
    });
  }
}

export function linkFetch(address: string | URL, init?: RequestInit): Promise<Response> {
  const url = new URL(address);
  return links.get(url.host)?.fetch(url, init) ?? realFetch(url, init);
}

export class LinkSocket extends WebSocket {
  constructor(address: string) {
    const link = links.get(new URL(address).host) as Link;
    super(`${link.serverUrl.replace('http', 'ws')}/ws`);
    link.sockets.push(this.on('error', () => undefined));
    if (!link.isUp) queueMicrotask(() => this.terminate());
  }
}
