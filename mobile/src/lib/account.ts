import type { OwnerSetup, SignedIn } from '@pet-social/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Image } from 'expo-image';
import { ApiError } from './api-error';
import { callApi } from './client';
import { deviceFiles } from './device/files';
import { tokenStore } from './device/token';
import { openEdits } from './edits/define-edit';
import { queryClient } from './queries/cache';
import { openCache } from './queries/saved-cache';
import { currentToken, setNeedsSetup, useSession, type Session } from './session';

const ME = ['getMe', {}, 'record'];

let closeAccount: (() => void) | undefined;

/** Swaps what is in memory for this account's cache and queue. Other accounts' copies stay on the device. */
async function openAccount({ token, authUserId }: SignedIn): Promise<void> {
  closeAccount?.();
  let open = true;
  const storage = {
    getItem: AsyncStorage.getItem,
    removeItem: AsyncStorage.removeItem,
    // A throttled write can come due after log-out, and must not bring the data back.
    setItem: (key: string, value: string) => (open ? AsyncStorage.setItem(key, value) : undefined),
  };
  const closeCache = await openCache(storage, `${authUserId}/cache`);
  const closeEdits = await openEdits(storage, `${authUserId}/edits`, token);
  closeAccount = () => {
    open = false;
    closeEdits();
    closeCache();
    closeAccount = undefined;
  };
}

export async function restoreSession(): Promise<void> {
  useSession.subscribe(({ session }, before) => {
    if (session === before.session) return;
    if (!session) closeAccount?.();
    void (session ? tokenStore.write(JSON.stringify(session)) : tokenStore.erase());
  });
  try {
    const session = JSON.parse((await tokenStore.read()) ?? 'null') as Session | null;
    if (session) await openAccount(session);
    useSession.setState({ session });
  } finally {
    useSession.setState({ restored: true });
  }
}

export async function signIn({ token, authUserId }: SignedIn): Promise<void> {
  useSession.setState({ session: null });
  await openAccount({ token, authUserId });
  let needsSetup = false;
  try {
    queryClient.setQueryData(ME, await callApi('getMe', {}, token));
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    // After any other failure the session still stands, and the next read settles the matter.
    needsSetup = error.code === 'setup_required';
  }
  useSession.setState({ session: { token, authUserId, needsSetup } });
}

export async function finishSetup(body: OwnerSetup): Promise<void> {
  const token = currentToken();
  const me = await callApi('setUpMe', { body }).catch((error: ApiError) => {
    // Another device got there first.
    if (error.code === 'already_set_up') return callApi('getMe', {});
    throw error;
  });
  queryClient.setQueryData(ME, me);
  setNeedsSetup(token, false);
}

/** Ends the session on this device and erases the account's cache and queue. A 401 keeps both. */
export async function forgetAccount({ authUserId }: SignedIn): Promise<void> {
  useSession.setState({ session: null });
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(`${authUserId}/`)));
  await Promise.all([deviceFiles.forget(authUserId), Image.clearDiskCache()]);
}
