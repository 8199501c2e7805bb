import type { NotificationKind } from '@pet-social/domain';
import type { Db } from './database/db';
import { chunkRecipients, type EventBus } from './events';

export interface Push {
  ownerId: string;
  notificationId: string;
  token: string | null;
}

export interface PushChannel {
  /** Called in the transaction that stores the notifications, so that each is pushed exactly when it is stored. */
  send(tx: Db, pushes: Push[], kind: NotificationKind): Promise<void>;
}

export function combinePushChannels(...channels: PushChannel[]): PushChannel {
  return {
    async send(tx, pushes, kind) {
      for (const channel of channels) await channel.send(tx, pushes, kind);
    },
  };
}

/** With no vendor, a push reaches the member's open sockets as `notification.created`. */
export function localPushChannel(events: EventBus): PushChannel {
  return {
    send: (tx, pushes) =>
      events.publish(
        tx,
        chunkRecipients(pushes).map((group) => ({
          type: 'push',
          pushes: group.map(({ ownerId, notificationId }) => [ownerId, notificationId]),
        })),
      ),
  };
}
