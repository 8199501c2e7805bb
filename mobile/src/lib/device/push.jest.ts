import * as Notifications from 'expo-notifications';
import { AppState, Linking } from 'react-native';
import { onSocketEvent } from '../socket';
import { pushChannel } from './push';

jest.mock('../socket', () => ({ onSocketEvent: jest.fn(() => jest.fn()) }));

const notification = {
  id: 'notification-1',
  ownerId: 'owner-1',
  kind: 'badge_earned',
  refId: 'owner-1',
  read: false,
  createdAt: '2027-01-06T09:00:00.000Z',
  text: 'You earned the Helper badge',
  pet: null,
  actor: null,
  changes: [],
  picture: null,
  report: null,
  badge: 'helper',
};
const tapOn = (data) => ({ notification: { request: { content: { data } } } });

afterEach(jest.clearAllMocks);

it('registers with a null token, and makes the channel before it asks', async () => {
  expect(await pushChannel.register()).toBeNull();
  const [made] = Notifications.setNotificationChannelAsync.mock.invocationCallOrder;
  expect(Notifications.requestPermissionsAsync.mock.invocationCallOrder[0]).toBeGreaterThan(made);
});

it.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'askable'],
  [{ granted: false, canAskAgain: false }, 'blocked'],
])('reads %j as %s', async (answer, permission) => {
  Notifications.getPermissionsAsync.mockResolvedValue(answer);
  expect(await pushChannel.permission()).toBe(permission);
});

it.each([
  ['active', true, 0],
  ['background', true, 1],
  ['background', false, 0],
])('%s, with permission %s: a push reaches the app, and the system list %i times', async (state, granted, listed) => {
  AppState.currentState = state;
  Notifications.getPermissionsAsync.mockResolvedValue({ granted });
  const handler = jest.fn();
  pushChannel.onReceive(handler);
  const [hear] = onSocketEvent.mock.lastCall;
  hear({ type: 'ready' });
  hear({ type: 'notification.created', data: notification });
  await new Promise(setImmediate);

  expect(handler.mock.calls).toEqual([[{ notification, tapped: false }]]);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(listed);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('passes on a tap in the system list, also the one that started the app, and ignores foreign data', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tapOn(notification));
  const handler = jest.fn();
  pushChannel.onReceive(handler);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();

  const [hearTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  hearTap(tapOn({ from: 'elsewhere' }));
  hearTap(tapOn(notification));
  expect(handler.mock.calls).toEqual([[{ notification, tapped: true }], [{ notification, tapped: true }]]);
});

it('stops listening when told to', () => {
  pushChannel.onReceive(jest.fn())();
  expect(onSocketEvent.mock.results[0].value).toHaveBeenCalled();
  expect(Notifications.addNotificationResponseReceivedListener.mock.results[0].value.remove).toHaveBeenCalled();
});

it("opens the system's settings", async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await pushChannel.openSettings();
  expect(openSettings).toHaveBeenCalled();
});
