import { focusManager, QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { callApi } from '@/lib/client';
import { useLastLocation } from './last-location';
import { useMe } from './me';

jest.mock('@/lib/client');
jest.mock('./me');
jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 1, longitude: 2 } })),
}));

async function open({ granted, sharesLocation }) {
  jest.clearAllMocks();
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted });
  useMe.mockReturnValue({ data: { sharesLocation } });
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const wrapper = (props) => <QueryClientProvider client={client} {...props} />;
  const { result } = renderHook(useLastLocation, { wrapper });
  await waitFor(() => expect(result.current.isSaved).toBeDefined());
  return result.current.isSaved;
}

it('saves the location at launch and on each return to the app, with no dialog', async () => {
  expect(await open({ granted: true, sharesLocation: true })).toBe(true);
  expect(callApi.mock.calls).toEqual([['shareLocation', { body: { lat: 1, lng: 2 } }]]);
  expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);

  await act(async () => [false, true].forEach((focused) => focusManager.setFocused(focused)));
  await waitFor(() => expect(callApi).toHaveBeenCalledTimes(2));
});

it.each([
  { granted: false, sharesLocation: true },
  { granted: true, sharesLocation: false },
])('neither asks for the location nor reads it with %o', async (setting) => {
  expect(await open(setting)).toBe(false);
  for (const call of [Location.requestForegroundPermissionsAsync, Location.getCurrentPositionAsync, callApi]) {
    expect(call).not.toHaveBeenCalled();
  }
});
