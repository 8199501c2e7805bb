import type { OwnerNotification } from '@pet-social/domain';

export interface ReceivedPush {
  notification: OwnerNotification;
  /** The member tapped it in the system's own list. */
  tapped: boolean;
}

/**
 * Whether news reaches the system's own list. It is `blocked` when only the system's settings can allow that, and
 * `limited` when it is on but the system never wakes the app, as in Expo Go or with Background App Refresh off.
 */
export type PushStatus = 'on' | 'limited' | 'off' | 'blocked' | 'unavailable';

/** With no vendor there is no token. A running app gets pushes over the socket, and a closed one checks for them. */
export interface PushChannel {
  /** Asks for the system's permission, and with it turns system notifications on for this account. */
  register(): Promise<string | null>;
  unregister(): Promise<void>;
  /** Works whatever the status. Returns the function that stops it. */
  onReceive(handler: (push: ReceivedPush) => void): () => void;
  openSettings(): Promise<void>;
  status(): Promise<PushStatus>;
}
