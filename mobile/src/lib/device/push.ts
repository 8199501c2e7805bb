import { ownerNotification } from '@pet-social/domain';
import * as Notifications from 'expo-notifications';
import { AppState, Linking } from 'react-native';
import { useSession } from '../session';
import { onSocketEvent } from '../socket';
import { canCheck, startChecking, stopChecking } from './background-check';
import type { PushChannel } from './push-channel';
import { announce, createChannels, isTurnedOn, turnOff, turnOn } from './system-list';
import { allowReadingWhileLocked } from './token';

const currentAccount = (): string => useSession.getState().session?.authUserId ?? '';
const warn = (error: unknown): void => console.warn('System notifications are not working.', error);

/** Checks stop when a session ends. */
async function resumeChecking(account: string): Promise<void> {
  if (await isTurnedOn(account)) await startChecking();
}

export const pushChannel: PushChannel = {
  openSettings: () => Linking.openSettings(),

  async status() {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (!granted) return canAskAgain ? 'off' : 'blocked';
    if (!(await isTurnedOn(currentAccount()))) return 'off';
    return (await canCheck()) ? 'on' : 'limited';
  },

  async register() {
    const account = currentAccount();
    // Android shows its question only once a channel exists.
    await createChannels();
    if ((await Notifications.requestPermissionsAsync()).granted) {
      await allowReadingWhileLocked();
      await turnOn(account);
      await startChecking();
    }
    return null;
  },

  async unregister() {
    await turnOff(currentAccount());
    await stopChecking();
  },

  onReceive(handler) {
    const account = currentAccount();

    function hearTap(response: Notifications.NotificationResponse | null): void {
      const carried = ownerNotification.safeParse(response?.notification.request.content.data);
      if (!carried.success) return;
      Notifications.clearLastNotificationResponse();
      handler({ notification: carried.data, tapped: true });
    }

    const stopListening = onSocketEvent((event) => {
      if (event.type !== 'notification.created') return;
      handler({ notification: event.data, tapped: false });
      // The socket lives on for a while behind other apps, where our own banner can't be seen.
      announce(account, [event.data], { wasSeen: AppState.currentState !== 'background' }).catch(warn);
    });
    const taps = Notifications.addNotificationResponseReceivedListener(hearTap);
    // A tap may be what started the app.
    hearTap(Notifications.getLastNotificationResponse());
    resumeChecking(account).catch(warn);
    return () => {
      stopListening();
      taps.remove();
      // One member's news must not stay on the phone for the next.
      if (currentAccount() !== account) Notifications.dismissAllNotificationsAsync().catch(warn);
    };
  },
};
