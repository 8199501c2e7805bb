import { screen, waitFor } from '@testing-library/react-native';
import { launch, openLink, tap } from './app';
import { signedInMember } from './members';
import { foreignRequests } from './phone/network';

jest.mock('@/app/following', () => ({
  __esModule: true,
  default() {
    throw new Error('Boom');
  },
}));

beforeAll(() => {
  for (const level of ['debug', 'info', 'warn', 'error']) jest.spyOn(console, level).mockImplementation(() => {});
});

afterEach(() => void delete process.env.EXPO_PUBLIC_BUGSNAG_KEY);

async function crash() {
  const member = await signedInMember();
  await launch();
  await screen.findByRole('tab', { name: 'Home' });
  expect(foreignRequests()).toEqual([]);
  openLink('petsocial://following');
  await screen.findByText('Something went wrong');
  return member;
}

it('offers a way back from a screen that throws, and tells nobody without a key', async () => {
  await crash();
  await tap('Go back');
  await screen.findByRole('tab', { name: 'Home' });
  expect(console.error).toHaveBeenCalledWith(new Error('Boom'));
  expect(foreignRequests()).toEqual([]);
});

it('reports the error and the account’s id, and nothing else about the member or the phone', async () => {
  process.env.EXPO_PUBLIC_BUGSNAG_KEY = '0'.repeat(32);
  const send = jest.spyOn(globalThis, 'fetch');
  const { session } = await crash();
  await waitFor(() => expect(foreignRequests()).not.toEqual([]));

  const [, { body }] = send.mock.calls.find(([url]) => url.includes('bugsnag'));
  const [report] = JSON.parse(body).events;
  expect(report.exceptions[0].errorMessage).toBe('Boom');
  expect([report.user, report.device, report.metaData, report.breadcrumbs]).toEqual([
    { id: session.authUserId },
    {},
    {},
    [],
  ]);
  expect(body).not.toContain(session.token);
});
