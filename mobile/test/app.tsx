// Runs the whole app as a phone does: from a cold start, through the real router, on real time.
import { cleanupAsync, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as React from 'react';
import { networkState, notificationEvents, taskManager } from './phone/native-modules';
import { abandonConnections, cutSockets } from './phone/network';
import { phone } from './phone/state';

configure({ asyncUtilTimeout: Number(process.env.WAIT_MS ?? 30_000) });

const NOTIFICATION_TAP = 'onDidReceiveNotificationResponse';

const timers = new Set<NodeJS.Timeout>();
for (const name of ['setTimeout', 'setInterval']) {
  const start = globalThis[name];
  globalThis[name] = (...args) => {
    const timer = start(...args);
    timers.add(timer);
    return timer;
  };
}

/** React Native as the running app sees it. */
export const native = (): typeof import('react-native') => require('react-native');

/** Ends the app as the system does, with no chance to finish anything. */
export async function quit(): Promise<void> {
  await cleanupAsync();
  abandonConnections();
  timers.forEach(clearTimeout);
  timers.clear();
  notificationEvents.removeAllListeners(NOTIFICATION_TAP);
  taskManager.removeAllListeners(taskManager.EVENT_NAME);
}

afterEach(quit);

/** Every module but React is loaded afresh, so the app remembers only what it stored on the phone. */
async function startProcess(): Promise<void> {
  await quit();
  jest.resetModules();
  jest.doMock('react', () => React);
  // This only registers the root view, which `launch` draws itself.
  jest.doMock('expo-router/entry', () => ({}));
  require('../index');
}

/** Wakes the closed app as the system does, with no screen and the phone locked. Resolves to its tasks' results. */
export async function runBackgroundTasks(): Promise<unknown[]> {
  await startProcess();
  native().AppState.currentState = 'background';
  phone.isLocked = true;
  const results = [];
  for (const taskName of [...phone.tasks.keys()]) {
    const finished = new Promise((resolve) => {
      taskManager.notifyTaskFinishedAsync.mockImplementation(async (_name, { result }) => resolve(result));
    });
    taskManager.emit(taskManager.EVENT_NAME, { executionInfo: { eventId: '1', taskName } });
    results.push(await finished);
  }
  phone.isLocked = false;
  return results;
}

export async function launch(url: string | null = null): Promise<void> {
  await startProcess();
  // The server responds in its own time, outside any act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  phone.launchUrl = url;
  native().Linking.getInitialURL.mockResolvedValue(url);
  native().AppState.currentState = 'active';
  native().Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

  const { ExpoRoot } = require('expo-router');
  const { requireContext } = require('expo-router/internal/testing');
  render(<ExpoRoot context={requireContext(`${__dirname}/../src/app`)} />);
}

/** Waits for the control to be there and enabled. */
export async function tap(name: string | RegExp, role = 'button'): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

/** Unlike a failing `toBeNull`, this doesn't print the element at each try, which takes seconds. */
export const waitUntilGone = (query: () => unknown): Promise<void> =>
  waitFor(() => expect(Boolean(query())).toBe(false));

export async function type(label: string, text: string): Promise<void> {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** React Native's Jest preset only records the listeners of AppState and Linking. */
function emit({ addEventListener }, event: string, value: unknown): void {
  const { calls, results } = addEventListener.mock;
  const live = calls.filter(([name], index) => name === event && results[index].value.remove.mock.calls.length === 0);
  for (const [, listener] of live) listener(value);
}

export function moveApp(state: 'active' | 'background'): void {
  native().AppState.currentState = state;
  emit(native().AppState, 'change', state);
}

export const openLink = (url: string): void => emit(native().Linking, 'url', { url });

export const systemEvent = (name: string, value?: unknown): void => native().DeviceEventEmitter.emit(name, value);

/** Null closes it. Android sends only the events that follow the movement. */
export function moveKeyboard(endCoordinates: { screenY: number; height: number } | null): void {
  for (const when of native().Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did']) {
    systemEvent(`keyboard${when}${endCoordinates ? 'Show' : 'Hide'}`, { endCoordinates });
  }
}

export const tapNotification = (request: object): void =>
  notificationEvents.emit(NOTIFICATION_TAP, { notification: { request } });

export function changeNetwork(network: Partial<typeof phone.network>): void {
  Object.assign(phone.network, network);
  cutSockets();
  systemEvent('netInfo.networkStatusDidChange', networkState());
}
