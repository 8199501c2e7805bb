// Stand-ins for the native modules, written from their Swift and Kotlin. The libraries' own JavaScript runs on top.
import { hash, randomFillSync, randomUUID } from 'node:crypto';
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

export const taskManager = Object.assign(new NativeModule(), {
  __expo_module_name__: 'ExpoTaskManager',
  EVENT_NAME: 'TaskManager.executeTask',
  isTaskRegisteredAsync: async (name) => phone.tasks.has(name),
  notifyTaskFinishedAsync: jest.fn(),
});

export const EXPO_MODULES = {
  ...FILE_MODULES,
  // The tests stand for a build of our own.
  ExpoGo: null,
  ExponentConstants: { executionEnvironment: 'bare', manifest: { scheme: APP_SCHEME, version: '1.0.0' } },
  ExpoCrypto: {
    randomUUID,
    getRandomValues: randomFillSync,
    digestStringAsync: async (algorithm, text) => hash(algorithm.replace('-', ''), text),
  },
  ExpoDevice: { manufacturer: 'Acme', modelName: 'Phone 9', osVersion: '99.1' },
  ExpoLinking: { getLinkingURL: () => phone.launchUrl },
  ExpoSecureStore: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    async getValueWithKeyAsync(key) {
      const isSealed = phone.isLocked && Platform.OS === 'ios' && !phone.readableWhileLocked.has(key);
      if (isSealed && phone.keychain.has(key)) throw new Error('User interaction is not allowed.');
      return phone.keychain.get(key) ?? null;
    },
    // An entry that exists keeps its accessibility.
    async setValueWithKeyAsync(value, key, { keychainAccessible }) {
      if (!phone.keychain.has(key) && keychainAccessible === 1) phone.readableWhileLocked.add(key);
      phone.keychain.set(key, value);
    },
    getValueWithKeySync: (key) => phone.keychain.get(key) ?? null,
    setValueWithKeySync: (value, key) => void phone.keychain.set(key, value),
    deleteValueWithKeyAsync: async (key) => void phone.keychain.delete(key),
  },
  ExpoLocation: Object.assign(new NativeModule(), {
    getForegroundPermissionsAsync: () => readPermission('location'),
    requestForegroundPermissionsAsync: () => askPermission('location'),
    async getCurrentPositionAsync(options) {
      phone.locationReads.push(options);
      return { coords: await phone.position };
    },
  }),
  ExpoNotificationsEmitter: notificationEvents,
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: () => readPermission('notifications'),
    requestPermissionsAsync: () => askPermission('notifications'),
  },
  ExpoNotificationChannelManager: {
    setNotificationChannelAsync: async (id, { importance }) => void phone.channels.set(id, importance),
  },
  ExpoNotificationChannelGroupManager: {},
  NotificationsServerRegistrationModule: { getRegistrationInfoAsync: async () => null },
  ExpoNotificationScheduler: {
    async scheduleNotificationAsync(identifier, content, trigger) {
      phone.notifications.push({ identifier, content, trigger });
    },
  },
  ExpoNotificationPresenter: {
    getPresentedNotificationsAsync: async () => phone.notifications.map((request) => ({ request })),
    async dismissNotificationAsync(id) {
      phone.notifications = phone.notifications.filter(({ identifier }) => identifier !== id);
    },
    dismissAllNotificationsAsync: async () => void (phone.notifications = []),
  },
  ExpoBackgroundTask: {
    getStatusAsync: async () => (phone.allowsBackgroundWork ? 2 : 1),
    registerTaskAsync: async (name, options) => void phone.tasks.set(name, options),
    unregisterTaskAsync: async (name) => void phone.tasks.delete(name),
  },
  ExpoTaskManager: taskManager,
  ExpoSharing: { shareAsync: async (uri) => void phone.sharedFiles.push(uri) },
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
