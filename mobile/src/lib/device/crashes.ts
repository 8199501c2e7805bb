import Bugsnag, { type Event } from '@bugsnag/expo';
import { useSession } from '../session';

/** Bugsnag describes the device, and would name a visitor by a device id. */
function keepOnlyUserId(event: Event): void {
  event.device = {};
  event.clearMetadata('device');
  event.setUser(useSession.getState().session?.authUserId);
}

export function startCrashReports(): void {
  const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_KEY;
  if (!apiKey) return;
  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    maxBreadcrumbs: 0,
    onError: keepOnlyUserId,
  });
}

export function reportCrash(error: Error): void {
  if (Bugsnag.isStarted()) Bugsnag.notify(error);
  else console.error(error);
}
