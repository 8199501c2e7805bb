import { api } from '@pet-social/domain';
import type { BrowserContextOptions } from '@playwright/test';
import type { Client } from '../../server/src/client/client';

/** What a browser holds once `member` has signed in. */
export async function signedInStorage(member: Client): Promise<BrowserContextOptions['storageState']> {
  const { authUserId } = await member.call(api.getMe);
  const session = JSON.stringify({ token: member.token, authUserId, needsSetup: false });
  return { cookies: [], origins: [{ origin: member.url, localStorage: [{ name: 'session', value: session }] }] };
}
