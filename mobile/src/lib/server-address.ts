import { Platform } from 'react-native';

/** The web build is served by the server that it talks to. A phone build is told where that is. */
export const SERVER_URL =
  Platform.OS === 'web'
    ? window.location.origin
    : (process.env.EXPO_PUBLIC_SERVER_URL ?? 'http://127.0.0.1:4000').replace(/\/$/, '');

/** Answers give media addresses relative to the server. A file on the device is left as it is. */
export function serverUrl(address: string): string {
  return address.startsWith('/') ? SERVER_URL + address : address;
}
