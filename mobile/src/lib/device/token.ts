import * as SecureStore from 'expo-secure-store';

const KEY = 'session';

/** Where the session's token rests between launches: the keychain or the keystore. */
export const tokenStore = {
  read: (): Promise<string | null> => SecureStore.getItemAsync(KEY),
  write: (value: string): Promise<void> => SecureStore.setItemAsync(KEY, value),
  erase: (): Promise<void> => SecureStore.deleteItemAsync(KEY),
};
