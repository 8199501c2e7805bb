// The phone's own list of notifications. The socket and the background check both come through here, so that no
// news is announced twice. It reads the device's storage itself, because the check runs with no account open.
import { NOTIFICATION_KINDS, type OwnerNotification } from '@pet-social/domain';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { deviceStorage } from './storage';
import type { Rows } from './storage-api';

interface Announced {
  /** When the member turned notifications on. What came before is not news. */
  since: string;
  /** The latest first. */
  ids: string[];
}

const KEY = 'announced';
const MAX_REMEMBERED = 500;

/** On Android a member can silence everyday news and still hear of lost pets. */
const CHANNELS = {
  urgent: { id: 'lost-pets', name: 'Lost and found pets', importance: Notifications.AndroidImportance.HIGH },
  everyday: { id: 'alerts', name: 'Other news', importance: Notifications.AndroidImportance.DEFAULT },
};

const rowsOf = (account: string): Rows<Announced> => deviceStorage(`${account}/push/`);

let lastChange: Promise<unknown> = Promise.resolve();

/** The socket and the check can bring the same news at the same moment. */
function inTurn(change: () => Promise<void>): Promise<void> {
  const result = lastChange.then(change, change);
  lastChange = result;
  return result;
}

export async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return;
  for (const { id, ...channel } of Object.values(CHANNELS))
    await Notifications.setNotificationChannelAsync(id, channel);
}

export const isTurnedOn = async (account: string): Promise<boolean> => Boolean(await rowsOf(account).read(KEY));

export const turnOn = (account: string): Promise<void> =>
  inTurn(() => rowsOf(account).write([[KEY, { since: new Date().toISOString(), ids: [] }]]));

export const turnOff = (account: string): Promise<void> => inTurn(() => rowsOf(account).clear());

async function show(notification: OwnerNotification): Promise<void> {
  const { title, urgent } = NOTIFICATION_KINDS[notification.kind];
  await Notifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: { title, body: notification.text, sound: urgent, data: notification },
    trigger: { channelId: CHANNELS[urgent ? 'urgent' : 'everyday'].id },
  });
}

/** Shows those that are new, with the first on top. `wasSeen` only notes them, for news that had a banner in the app. */
export function announce(account: string, news: OwnerNotification[], { wasSeen = false } = {}): Promise<void> {
  return inTurn(async () => {
    const announced = await rowsOf(account).read(KEY);
    if (!announced) return;
    const fresh = news.filter(({ id, createdAt }) => createdAt >= announced.since && !announced.ids.includes(id));
    if (fresh.length === 0) return;
    if (!wasSeen) for (const notification of [...fresh].reverse()) await show(notification);
    const ids = [...new Set([...news.map(({ id }) => id), ...announced.ids])].slice(0, MAX_REMEMBERED);
    await rowsOf(account).write([[KEY, { ...announced, ids }]]);
  });
}
