import Bugsnag from '@bugsnag/expo';
import type { Event } from '@bugsnag/expo';

const apiKey = process.env.EXPO_PUBLIC_BUGSNAG_KEY;

function keepOnlyUserId(event: Event): void {
  event.device = {};
  event.breadcrumbs = [];
  event.clearMetadata('device');
  event.setUser(userId);
}

let userId: string | undefined;

export function startCrashReports(): void {
  if (!apiKey) return;
  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    onError: keepOnlyUserId,
  });
}

export function setCrashUser(id: string | undefined): void {
  userId = id;
}

export function reportCrash(error: Error): void {
  console.error(error);
  if (apiKey) Bugsnag.notify(error);
}
