// A device that runs the app's real data layer, in a copy of its modules that no other device shares.
import { api } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import { createElement } from 'react';
import { create } from 'react-test-renderer';
import { onTestFinished, vi } from 'vitest';
import type { Client } from '../../../server/src/client/client';
import { makePhoto } from '../../../server/src/testing/media';
import { Link, linkFetch, LinkSocket } from './link';
import { Hardware, mockPlatform } from './platform';

async function loadApp() {
  return {
    ...(await import('@/data/launch')),
    ...(await import('@/data/achievements')),
    ...(await import('@/data/edit-table')),
    ...(await import('@/data/family')),
    ...(await import('@/data/follows')),
    ...(await import('@/data/gallery')),
    ...(await import('@/data/health')),
    ...(await import('@/data/me')),
    ...(await import('@/data/notifications')),
    ...(await import('@/data/owners')),
    ...(await import('@/data/pets')),
    ...(await import('@/data/safety')),
    ...(await import('@/data/uploads')),
    ...(await import('@/data/vouches')),
    ...(await import('@/data/queue/corrections')),
    ...(await import('@/data/queue/define-edit')),
    ...(await import('@/data/queue/show-outcome')),
    ...(await import('@/data/queue/store')),
    ...(await import('@/data/reads/refresh')),
    ...(await import('@/data/reads/use-paged')),
    ...(await import('@/lib/connection')),
    ...(await import('@/lib/session')),
    ...(await import('@/lib/socket')),
    ...(await import('@/data/provider')),
  };
}

export type App = Awaited<ReturnType<typeof loadApp>>;

/** What a mounted hook last returned. */
export interface Screen<Shown> {
  shown: Shown;
  close(): void;
}

export class Device {
  app!: App;
  readonly link: Link;
  readonly hardware: Hardware;
  private stops: (() => void)[] = [];

  constructor(serverUrl: string) {
    this.link = new Link(serverUrl);
    this.hardware = new Hardware(this.link);
  }

  get edits() {
    return this.app.useQueue.getState().edits;
  }

  /** Devices are started one at a time, because they take turns with the module registry. */
  async start(): Promise<void> {
    this.stop();
    vi.resetModules();
    mockPlatform(this.hardware);
    const app = (this.app = await loadApp());
    const isReady = new Promise((resolve) => app.onSocketEvent(({ type }) => type === 'ready' && resolve(true)));
    this.stops.push(app.launch());
    await vi.waitUntil(() => app.useSession.getState().restored, { interval: 5, timeout: 60_000 });
    if (this.link.isUp && this.hardware.session) await isReady;
  }

  stop(): void {
    for (const stop of this.stops.splice(0).reverse()) stop();
  }

  setOnline(isOnline: boolean): void {
    if (isOnline) this.link.isUp = true;
    else this.link.cut();
    this.hardware.reportNetwork();
  }

  /** Mounts a hook, as a screen would. */
  async open<Shown>(useShown: (app: App) => Shown): Promise<Screen<Shown>> {
    const { app } = this;
    const screen = {} as Screen<Shown>;
    await new Promise<void>((resolve) => {
      function Probe(): null {
        Object.assign(screen, { shown: useShown(app) });
        resolve();
        return null;
      }
      const root = create(createElement(app.DataProvider, null, createElement(Probe)));
      screen.close = () => root.unmount();
    });
    this.stops.push(screen.close);
    return screen;
  }

  async pickPhoto() {
    const id = randomUUID();
    this.hardware.files.set(id, await makePhoto());
    return { id, kind: 'photo' as const, uri: id };
  }
}

/** A device on which `member` is signed in. `prepare` runs before the app's first start. */
export async function deviceOf(
  member: Client,
  prepare?: (device: Device, account: string) => unknown,
): Promise<Device> {
  vi.stubGlobal('fetch', linkFetch)
    .stubGlobal('WebSocket', LinkSocket)
    .stubGlobal('IS_REACT_NATIVE_TEST_ENVIRONMENT', true);
  const { authUserId } = await member.call(api.getMe);
  const device = new Device(member.url);
  device.hardware.session = JSON.stringify({ token: member.token, authUserId, needsSetup: false });
  await prepare?.(device, authUserId);
  await device.start();
  onTestFinished(() => device.stop());
  const me = await device.open((app) => app.useMe());
  await vi.waitUntil(() => me.shown.data ?? me.shown.error, { interval: 5, timeout: 60_000 });
  return device;
}
