import { ownerNotification, type OwnerNotification } from '@pet-social/domain';
import * as Notifications from 'expo-notifications';
import { AppState, Linking } from 'react-native';
import { onSocketEvent } from '../socket';
import type { PushChannel, PushPermission } from './push-channel';

const ANDROID_CHANNEL = 'alerts';

async function permission(): Promise<PushPermission> {
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'askable' : 'blocked';
}

/** The socket lives on for a while behind other apps, where our own banner can't be seen. */
async function showInSystemList(notification: OwnerNotification): Promise<void> {
  if ((await permission()) !== 'granted') return;
  await Notifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: { body: notification.text, data: notification },
    trigger: { channelId: ANDROID_CHANNEL },
  });
}

export const pushChannel: PushChannel = {
  permission,
  openSettings: () => Linking.openSettings(),

  async register() {
    // Android shows its question only once a channel exists.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL, {
      name: 'Alerts',
      importance: Notifications.AndroidImportance.HIGH,
    });
    await Notifications.requestPermissionsAsync();
    return null;
  },

  onReceive(handler) {
    function hearTap(response: Notifications.NotificationResponse | null): void {
      const carried = ownerNotification.safeParse(response?.notification.request.content.data);
      if (!carried.success) return;
      Notifications.clearLastNotificationResponse();
      handler({ notification: carried.data, tapped: true });
    }

    const stopListening = onSocketEvent((event) => {
      if (event.type !== 'notification.created') return;
      handler({ notification: event.data, tapped: false });
      if (AppState.currentState === 'background') void showInSystemList(event.data);
    });
    const taps = Notifications.addNotificationResponseReceivedListener(hearTap);
    // A tap may be what started the app.
    hearTap(Notifications.getLastNotificationResponse());
    return () => {
      stopListening();
      taps.remove();
    };
  },
};
