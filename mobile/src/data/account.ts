// Opens and closes an account's data on this device. Each account's rows are apart, and survive a 401.
import type { OwnerSetup, SignedIn } from '@pet-social/domain';
import { ApiError } from '@/lib/api-error';
import { callApi } from '@/lib/client';
import { openDeviceValues } from '@/lib/device-values';
import { deviceFiles } from '@/lib/device/files';
import { deviceStorage } from '@/lib/device/storage';
import type { Rows } from '@/lib/device/storage-api';
import { tokenStore } from '@/lib/device/token';
import { currentToken, readSavedSession, setNeedsSetup, useSession } from '@/lib/session';
import { editTable } from './edit-table';
import { openEdits } from './queue/define-edit';
import { holdRead } from './reads/fetch-page';
import { queryClient } from './reads/query-client';
import { openCache } from './reads/saved-cache';

const CHECK_AGAIN_MS = 3000;

let closers: (() => void)[] = [];

function closeAccount(): void {
  for (const close of closers) close();
  closers = [];
}

async function openAccount({ token, authUserId }: SignedIn): Promise<void> {
  closeAccount();
  closers = await Promise.all([openCache(authUserId), openDeviceValues(authUserId)]);
  // The queue is laid over the cache, so it opens after it and closes before it.
  closers.unshift(await openEdits(authUserId, token, editTable()));
}

/** The accounts whose session the server has ended, and whose rows are still here. */
const endedAccounts = (): Rows<true> => deviceStorage('ended/');

async function eraseAccount(authUserId: string): Promise<void> {
  await Promise.all([deviceStorage(`${authUserId}/`).clear(), deviceFiles.forget(authUserId)]);
  await endedAccounts().remove([authUserId]);
}

/** The account may have been deleted from another device, and then nothing of it may stay here. */
async function eraseIfDeleted(authUserId: string): Promise<void> {
  const { exists } = await queryClient.fetchQuery({
    queryKey: ['account-exists', authUserId],
    queryFn: () => callApi('checkAccount', { body: { authUserId } }),
    // The next chance is the next launch, so a poor link is waited out.
    retry: (_, error) => error.isRetryable,
    retryDelay: CHECK_AGAIN_MS,
    networkMode: 'always',
  });
  if (exists) return;
  await eraseAccount(authUserId);
  useSession.setState(({ ended }) =>
    ended?.authUserId === authUserId ? { ended: { ...ended, isDeleted: true } } : {},
  );
}

const warnNotChecked = (error: unknown): void => console.warn('An account was not checked.', error);

async function checkEndedAccounts(): Promise<void> {
  for (const authUserId of (await endedAccounts().readAll()).keys()) await eraseIfDeleted(authUserId);
}

/** Keeps the device in step with the session. Returns the function that stops it. */
export function watchSession(): () => void {
  const stop = useSession.subscribe(({ session, ended }, before) => {
    if (session === before.session) return;
    if (!session) closeAccount();
    void (session ? tokenStore.write(JSON.stringify(session)) : tokenStore.erase());
    if (ended && ended === before.session) {
      endedAccounts()
        .write([[ended.authUserId, true]])
        .catch(warnNotChecked);
      eraseIfDeleted(ended.authUserId).catch(warnNotChecked);
    }
  });
  return () => {
    stop();
    closeAccount();
  };
}

export async function restoreSession(): Promise<void> {
  try {
    const session = await readSavedSession();
    if (session) await openAccount(session);
    useSession.setState({ session });
  } finally {
    useSession.setState({ restored: true });
  }
  checkEndedAccounts().catch(warnNotChecked);
}

export async function signIn({ token, authUserId }: SignedIn): Promise<void> {
  useSession.setState({ session: null });
  await openAccount({ token, authUserId });
  endedAccounts().remove([authUserId]).catch(warnNotChecked);
  let needsSetup = false;
  try {
    holdRead('getMe', {}, await callApi('getMe', {}, token));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // After any other failure the session still stands, and the next read settles the matter.
    needsSetup = error.code === 'setup_required';
  }
  useSession.setState({ session: { token, authUserId, needsSetup }, ended: undefined });
}

export async function finishSetup(body: OwnerSetup): Promise<void> {
  const token = currentToken();
  const me = await callApi('setUpMe', { body }).catch((error: ApiError) => {
    // Another device got there first.
    if (error.code === 'already_set_up') return callApi('getMe', {});
    throw error;
  });
  holdRead('getMe', {}, me);
  setNeedsSetup(token, false);
}

/** Ends the session on this device, and erases all that it holds of the account. */
export async function forgetAccount({ authUserId }: SignedIn): Promise<void> {
  useSession.setState({ session: null, ended: undefined });
  await eraseAccount(authUserId);
}
