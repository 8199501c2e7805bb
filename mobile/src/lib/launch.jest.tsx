import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { redirectSystemPath } from '@/app/+native-intent';
import { useSession } from './session';
import { onSocketEvent } from './socket';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

const SIGNED_IN = { token: 'session-token', authUserId: 'user-1' };
const RESPONSES = {
  '/auth/login': SIGNED_IN,
  '/auth/magic-link/redeem': { ...SIGNED_IN, passwordRevoked: false },
  '/me': { id: 'owner-1', handle: 'mossfern', displayName: 'Moss', badges: [], notificationSwitches: {} },
};

const sockets = [];
global.WebSocket = class extends EventTarget {
  send = jest.fn();
  close = jest.fn();
  constructor(url) {
    super();
    sockets.push(Object.assign(this, { url, readyState: 1 }));
  }
};
global.fetch = jest.fn(async (url) => {
  const response = RESPONSES[new URL(url).pathname] ?? { items: [], nextCursor: null, unreadCount: 0 };
  return { status: 200, text: async () => JSON.stringify(response) };
});

afterEach(() => act(async () => useSession.setState({ session: null })));

it('logs in, keeps the token in the keychain only, and hears the socket', async () => {
  renderRouter('./src/app');
  fireEvent.changeText(await screen.findByLabelText('Email'), 'moss@example.test');
  fireEvent.changeText(screen.getByLabelText('Password'), 'quill rolls up');
  fireEvent.press(screen.getByRole('button', { name: 'Log in' }));
  await screen.findByRole('tab', { name: 'Home' });

  expect(await SecureStore.getItemAsync('session')).toContain(SIGNED_IN.token);
  expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(SIGNED_IN.token);

  await waitFor(() => expect(sockets).toHaveLength(1));
  const heard = jest.fn();
  onSocketEvent(heard);
  await act(async () => {
    sockets[0].dispatchEvent(new Event('open'));
    sockets[0].dispatchEvent(Object.assign(new Event('message'), { data: '{"type":"ready"}' }));
  });
  expect(sockets[0].send).toHaveBeenCalledWith(JSON.stringify({ token: SIGNED_IN.token }));
  expect(heard).toHaveBeenCalledWith({ type: 'ready' });
});

it('spends a magic deep link only after a tap', async () => {
  const redeemed = () => fetch.mock.calls.filter(([url]) => url.endsWith('/redeem')).map(([, { body }]) => body);
  renderRouter('./src/app', { initialUrl: redirectSystemPath({ path: 'petsocial://magic#token=link-token' }) });
  const button = await screen.findByRole('button', { name: 'Sign in' });
  expect(redeemed()).toEqual([]);

  fireEvent.press(button);
  await screen.findByRole('tab', { name: 'Home' });
  expect(redeemed()).toEqual(['{"token":"link-token"}']);
});
