import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { isOnline, useConnection, watchConnection } from '@/lib/connection';
import { startCrashReports } from '@/lib/device/crashes';
import { keepOfflineCopy } from '@/lib/device/offline-copy';
import { useSession } from '@/lib/session';
import { onSocketEvent, openSocket } from '@/lib/socket';
import { restoreSession, watchSession } from './account';
import { hear } from './live';
import { startRefreshing } from './reads/refresh';

function keepSocketOpenForMembers(): () => void {
  let close: (() => void) | undefined;
  const stop = useSession.subscribe(({ session }, before) => {
    if (session === before.session) return;
    close?.();
    close = session && !session.needsSetup ? openSocket(session.token) : undefined;
  });
  return () => {
    stop();
    close?.();
  };
}

/** Starts what lives as long as the app does. Returns the function that stops it. */
export function launch(): () => void {
  // Bugsnag listens to the network too, so the connection is configured first.
  const stopConnection = watchConnection();
  startCrashReports();
  keepOfflineCopy();
  onlineManager.setEventListener((setOnline) => useConnection.subscribe(() => setOnline(isOnline())));
  const foreground = AppState.addEventListener('change', (state) => focusManager.setFocused(state === 'active'));
  const stops = [stopConnection, startRefreshing(), onSocketEvent(hear), keepSocketOpenForMembers(), watchSession()];
  void restoreSession();
  return () => {
    foreground.remove();
    for (const stop of stops) stop();
  };
}
