import type { OwnerNotification } from '@pet-social/domain';

export interface ReceivedPush {
  notification: OwnerNotification;
  /** The member tapped it in the system's own list. */
  tapped: boolean;
}

export type PushPermission = 'granted' | 'askable' | 'blocked' | 'unavailable';

/** With no vendor there is no token: pushes come over the socket, so only a running app gets them. */
export interface PushChannel {
  /** Asks for the system's permission. */
  register(): Promise<string | null>;
  /** Works whatever the permission. Returns the function that stops it. */
  onReceive(handler: (push: ReceivedPush) => void): () => void;
  openSettings(): Promise<void>;
  permission(): Promise<PushPermission>;
}
