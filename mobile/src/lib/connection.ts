import { api } from '@pet-social/domain';
import NetInfo from '@react-native-community/netinfo';
import { create } from 'zustand';
import { serverUrl } from './server-address';

/** `offline` is the device's doing; `unreachable` means that it has a network but our server doesn't answer. */
export const useConnection = create<'online' | 'offline' | 'unreachable'>(() => 'online');

export function isOnline(): boolean {
  return useConnection.getState() === 'online';
}

export function watchConnection(): void {
  // This must come before the first listener, or iOS starts polling a Google address.
  NetInfo.configure({
    reachabilityUrl: serverUrl(api.getHealth.path),
    reachabilityTest: async (response) => response.ok,
    reachabilityShortTimeout: 3000,
    useNativeReachability: false,
  });
  NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
    if (isConnected === false) useConnection.setState('offline', true);
    else if (isInternetReachable !== null) useConnection.setState(isInternetReachable ? 'online' : 'unreachable', true);
  });
}

/** Asks the server now, rather than at the next regular check. */
export function checkConnection(): void {
  void NetInfo.refresh();
}
