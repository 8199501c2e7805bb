import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { FollowButton } from '@/components/follows/follow-button';
import { SystemPermission } from '@/components/notifications/system-permission';
import { queryClient } from '@/data/reads/query-client';
import { useConnection } from '@/lib/connection';
import { pushChannel } from '@/lib/device/push';
import { openEdits, useEdits } from '@/lib/edits/define-edit';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('@/lib/device/push', () => ({
  pushChannel: { register: jest.fn(async () => null), permission: jest.fn(), openSettings: jest.fn() },
}));

afterEach(() => {
  jest.clearAllMocks();
  queryClient.clear();
});

it('asks at the first follow and not again, and follows whatever the answer', async () => {
  useConnection.setState('offline', true);
  const closeEdits = await openEdits(AsyncStorage, 'edits', 'token');
  const pets = ['Quill', 'Moss'].map((name) => ({ id: name, name, followerCount: 0 }));
  render(
    <>
      {pets.map((pet) => (
        <FollowButton key={pet.id} pet={pet} />
      ))}
    </>,
  );
  expect(pushChannel.register).not.toHaveBeenCalled();

  for (const button of screen.getAllByRole('button', { name: 'Follow' })) {
    await act(async () => fireEvent.press(button));
    expect(pushChannel.register).toHaveBeenCalledTimes(1);
  }
  expect(useEdits.getState().edits.map(({ label }) => label)).toEqual(['Follow Quill', 'Follow Moss']);
  closeEdits();
});

it('Settings can ask again, and leads to the phone’s settings once it cannot', async () => {
  pushChannel.permission.mockResolvedValueOnce('askable').mockResolvedValue('blocked');
  render(
    <QueryClientProvider client={queryClient}>
      <SystemPermission />
    </QueryClientProvider>,
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Allow notifications' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Open phone settings' }));
  expect(pushChannel.register).toHaveBeenCalledTimes(1);
  expect(pushChannel.openSettings).toHaveBeenCalled();
  expect(screen.getByText(/A closed app gets no system push/)).toBeOnTheScreen();
});
