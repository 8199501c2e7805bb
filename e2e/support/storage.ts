import { api } from '@pet-social/domain';
import type { BrowserContextOptions, Page } from '@playwright/test';
import type { Client } from '../../server/src/client/client';

/** What a browser holds once `member` has signed in. */
export async function signedInStorage(member: Client): Promise<BrowserContextOptions['storageState']> {
  const { authUserId } = await member.call(api.getMe);
  const session = JSON.stringify({ token: member.token, authUserId, needsSetup: false });
  return { cookies: [], origins: [{ origin: member.url, localStorage: [{ name: 'session', value: session }] }] };
}

/** Everything that the app keeps in this browser, as text. */
export async function storedText(page: Page): Promise<string> {
  const [origin] = (await page.context().storageState({ indexedDB: true })).origins;
  const { localStorage = [], indexedDB = [] } = (origin ?? {}) as Record<string, { stores?: { records: [] }[] }[]>;
  const rows = indexedDB.flatMap(({ stores = [] }) => stores.flatMap(({ records }) => records));
  return JSON.stringify([...localStorage, ...rows]);
}
