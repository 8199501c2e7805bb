import { onSocketEvent } from '../socket';
import type { PushChannel } from './push-channel';

/** In a browser a push shows in the app alone, so there is no permission to ask for or to change. */
export const pushChannel: PushChannel = {
  register: async () => null,
  unregister: async () => undefined,
  status: async () => 'unavailable',
  openSettings: async () => undefined,
  onReceive: (handler) =>
    onSocketEvent((event) => {
      if (event.type === 'notification.created') handler({ notification: event.data, tapped: false });
    }),
};
