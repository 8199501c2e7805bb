// Stands in for what only a phone has. Everything above it is the app's own code.
import { randomFillSync } from 'node:crypto';
import { vi } from 'vitest';
import type { FileRequest } from '../../../mobile/src/lib/device/device-files';
import type { Link } from './link';

/** What outlasts a restart of the app. */
export class Hardware {
  readonly storage = new Map<string, string>();
  readonly files = new Map<string, Buffer>();
  readonly toasts: string[] = [];
  readonly networkListeners = new Set<(state: object) => void>();
  session: string | null = null;
  isStorageFull = false;
  /** Every write to storage waits for this. */
  storageDelay: Promise<unknown> = Promise.resolve();
  writtenRows = 0;

  constructor(readonly link: Link) {}

  reportNetwork(): void {
    for (const listener of this.networkListeners) listener({ type: 'wifi', isConnected: this.link.isUp });
  }
}

function asyncStorage(hardware: Hardware) {
  const { storage } = hardware;
  return {
    getItem: async (key: string) => storage.get(key) ?? null,
    getAllKeys: async () => [...storage.keys()],
    multiGet: async (keys: string[]) => keys.map((key) => [key, storage.get(key) ?? null]),
    multiRemove: async (keys: string[]) => keys.forEach((key) => storage.delete(key)),
    async multiSet(rows: [string, string][]) {
      await hardware.storageDelay;
      if (hardware.isStorageFull) throw new Error('The disk is full.');
      for (const [key, value] of rows) storage.set(key, value);
      hardware.writtenRows += rows.length;
    },
  };
}

function deviceFiles({ files }: Hardware) {
  return {
    hold: async (_account: string, { uri }: { uri: string }) => uri,
    locate: async (_account: string, { uri }: { uri: string }) => uri,
    release: async (_account: string, { uri }: { uri: string }) => void files.delete(uri),
    forget: async () => files.clear(),
    async send({ uri, url, method, headers, fields, signal }: FileRequest) {
      const body = new FormData();
      for (const [name, value] of Object.entries(fields)) body.set(name, value);
      body.set('file', new Blob([files.get(uri) as Buffer]));
      const response = await fetch(url, { method, headers, body, signal });
      return { status: response.status, body: await response.text() };
    },
  };
}

/** The modules that are imported next get this hardware. */
export function mockPlatform(hardware: Hardware): void {
  const { networkListeners: listeners } = hardware;
  const netInfo = {
    configure() {},
    refresh: () => hardware.reportNetwork(),
    addEventListener(listener: (state: object) => void) {
      listeners.add(listener);
      hardware.reportNetwork();
      return () => listeners.delete(listener);
    },
  };
  const tokenStore = {
    read: async () => hardware.session,
    write: async (session: string) => void (hardware.session = session),
    erase: async () => void (hardware.session = null),
  };
  const modules = {
    'react-native': { AppState: { addEventListener: () => ({ remove() {} }) }, Platform: { OS: 'ios' } },
    '@react-native-async-storage/async-storage': { default: asyncStorage(hardware) },
    '@react-native-community/netinfo': { default: netInfo },
    'expo-crypto': { getRandomValues: randomFillSync },
    '@pet-social/kit': {
      showToast: (message: string) => hardware.toasts.push(message),
      isToastShown: (message: string) => hardware.toasts.at(-1) === message,
    },
    'expo-router': {},
    '@/lib/server-address': { SERVER_URL: hardware.link.url, serverUrl: (path: string) => hardware.link.url + path },
    '@/lib/device/files': { deviceFiles: deviceFiles(hardware) },
    '@/lib/device/token': { tokenStore },
    '@/lib/device/crashes': { startCrashReports() {} },
    '@/lib/device/push': {},
  };
  for (const [name, exports] of Object.entries(modules)) vi.doMock(name, () => exports);
  vi.doMock('expo-router/react-navigation', async () => ({
    NavigationContext: (await import('react')).createContext(undefined),
  }));
}
