// Whether the app can reach its server. NetInfo only says whether there is a network: its verdict on the internet is
// Android's own, which is wrong both for a server on an unvalidated Wi-Fi and for a server that is down.
import { api } from '@pet-social/domain';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { serverUrl } from './server-address';

const TIMEOUT_MS = 10_000;
const NEXT_CHECK_MS = { online: 60_000, unreachable: 3000 };

/** `offline` is the device's doing; `unreachable` means that it has a network but our server doesn't respond. */
export const useConnection = create<'online' | 'offline' | 'unreachable'>(() => 'online');

export function isOnline(): boolean {
  return useConnection.getState() === 'online';
}

/** Asks the server now, rather than at the next regular check. */
export function checkConnection(): void {
  void NetInfo.refresh();
}

async function serverResponds(request: AbortController): Promise<boolean> {
  const timeout = setTimeout(() => request.abort(), TIMEOUT_MS);
  try {
    // The body is read, because a Wi-Fi sign-in page also responds with 200.
    const response = await fetch(serverUrl(api.getHealth.path), { signal: request.signal });
    const body = await response.json();
    // A server that needs its operator still serves, and one with a full disk can be read from.
    return api.getHealth.response.safeParse(body).success || body.code === 'disk_full';
  } catch {
    return false;
  } finally {
    clearTimeout(timeout);
  }
}

/** Returns the function that stops it. */
export function watchConnection(): () => void {
  let network: NetInfoState['type'] | undefined;
  let running: AbortController | undefined;
  let nextCheck: ReturnType<typeof setTimeout> | undefined;

  function cancelCheck(): void {
    clearTimeout(nextCheck);
    running?.abort();
    running = undefined;
  }

  async function check(): Promise<void> {
    cancelCheck();
    const request = (running = new AbortController());
    const connection = (await serverResponds(request)) ? 'online' : 'unreachable';
    if (running !== request) return;
    running = undefined;
    nextCheck = setTimeout(check, NEXT_CHECK_MS[connection]);
    useConnection.setState(connection, true);
  }

  // This must come before the first listener, or NetInfo polls a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopListening = NetInfo.addEventListener(({ type, isConnected }) => {
    if (isConnected === false) {
      cancelCheck();
      useConnection.setState('offline', true);
    } else if (!running || type !== network) void check();
    network = type;
  });
  // iOS reports no change of network to a suspended app, and a request made before the pause would seem to time out.
  const foreground = AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    cancelCheck();
    checkConnection();
  });

  return () => {
    stopListening();
    foreground.remove();
    cancelCheck();
  };
}
