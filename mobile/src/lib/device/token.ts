import * as SecureStore from 'expo-secure-store';

const KEY = 'session';
/** iOS runs the background check mostly while the phone is locked. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** Where the session's token rests between launches: the keychain or the keystore. */
export const tokenStore = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY),
  write: (value: string): Promise<void> => SecureStore.setItemAsync(KEY, value, OPTIONS),
  erase: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
};

/** A write keeps the accessibility that its entry was made with, and 1.0.0 made it readable only while unlocked. */
export async function allowReadingWhileLocked(): Promise<void> {
  const value = await tokenStore.read();
  await tokenStore.erase();
  if (value) await tokenStore.write(value);
}
