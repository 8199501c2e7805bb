import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { restoreSession } from './account';
import { isOnline, useConnection, watchConnection } from './connection';
import { startCrashReports } from './device/crashes';
import { keepOfflineCopy } from './device/offline-copy';
import { useSession } from './session';
import { openSocket } from './socket';

function keepSocketOpenForMembers(): void {
  let close: (() => void) | undefined;
  useSession.subscribe(({ session }, before) => {
    if (session === before.session) return;
    close?.();
    close = session && !session.needsSetup ? openSocket(session.token) : undefined;
  });
}

/** Starts what lives as long as the app does. */
export function launch(): void {
  // Bugsnag listens to the network too, so the connection is configured first.
  watchConnection();
  startCrashReports();
  keepOfflineCopy();
  onlineManager.setEventListener((setOnline) => useConnection.subscribe(() => setOnline(isOnline())));
  AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  keepSocketOpenForMembers();
  void restoreSession();
}
