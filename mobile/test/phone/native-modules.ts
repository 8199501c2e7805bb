// Stand-ins for the native modules, written from their Swift and Kotlin. The libraries' own JavaScript runs on top.
import { randomFillSync, randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { APP_SCHEME } from '@/lib/app-scheme';
import { FILE_MODULES } from './files';
import { askPermission, readPermission } from './permissions';
import { phone } from './state';

const { NativeModule } = globalThis.expo;

export const notificationEvents = Object.assign(new NativeModule(), {
  __expo_module_name__: 'ExpoNotificationsEmitter',
  getLastNotificationResponse: () => phone.launchTap,
  clearLastNotificationResponse: () => void (phone.launchTap = null),
});

export const EXPO_MODULES = {
  ...FILE_MODULES,
  // The tests stand for a build of our own.
  ExpoGo: null,
  ExponentConstants: { executionEnvironment: 'bare', manifest: { scheme: APP_SCHEME, version: '1.0.0' } },
  ExpoCrypto: { randomUUID, getRandomValues: randomFillSync },
  ExpoDevice: { manufacturer: 'Acme', modelName: 'Phone 9', osVersion: '99.1' },
  ExpoLinking: { getLinkingURL: () => phone.launchUrl },
  ExpoSecureStore: {
    getValueWithKeyAsync: async (key) => phone.keychain.get(key) ?? null,
    setValueWithKeyAsync: async (value, key) => void phone.keychain.set(key, value),
    getValueWithKeySync: (key) => phone.keychain.get(key) ?? null,
    setValueWithKeySync: (value, key) => void phone.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => void phone.keychain.delete(key),
  },
  ExpoLocation: Object.assign(new NativeModule(), {
    getForegroundPermissionsAsync: () => readPermission('location'),
    requestForegroundPermissionsAsync: () => askPermission('location'),
    getCurrentPositionAsync: async () => ({ coords: await phone.position }),
  }),
  ExpoNotificationsEmitter: notificationEvents,
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: () => readPermission('notifications'),
    requestPermissionsAsync: () => askPermission('notifications'),
  },
  ExpoNotificationChannelManager: { setNotificationChannelAsync: async () => null },
  ExpoNotificationChannelGroupManager: {},
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  ExpoNotificationScheduler: {
    scheduleNotificationAsync: async (identifier, content) => void phone.notifications.push({ identifier, content }),
  },
};

/** Only Android's native side has a verdict on the internet. */
export function networkState(): object {
  const { isInternetReachable, ...state } = phone.network;
  return Platform.OS === 'android' ? { ...state, isInternetReachable } : state;
}

export const REACT_NATIVE_MODULES = {
  RNCNetInfo: { configure() {}, addListener() {}, removeListeners() {}, getCurrentState: async () => networkState() },
  RNCAsyncStorage: {
    getAllKeys: (done) => done(null, [...phone.storage.keys()]),
    multiGet: (keys, done) =>
      done(
        null,
        keys.map((key) => [key, phone.storage.get(key) ?? null]),
      ),
    multiSet(pairs, done) {
      for (const [key, value] of pairs) phone.storage.set(key, value);
      done();
    },
    multiRemove(keys, done) {
      for (const key of keys) phone.storage.delete(key);
      done();
    },
  },
};
