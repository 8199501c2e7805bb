import { waitFor } from '@testing-library/react-native';
import { useSession } from '../session';
import { reportCrash, startCrashReports } from './crashes';

jest.mock('expo-device', () => ({ manufacturer: 'Acme', modelName: 'Phone 9', osVersion: '99.1', totalMemory: 8 }));

const send = jest.fn(async () => new Response('OK'));

async function reportOf(error) {
  send.mockClear();
  reportCrash(error);
  await waitFor(() => expect(send).toHaveBeenCalledTimes(1));
  return JSON.parse(send.mock.calls[0][1].body).events[0];
}

beforeAll(() => {
  global.fetch = send;
  for (const level of ['debug', 'info', 'warn', 'error']) jest.spyOn(console, level).mockImplementation(() => {});
});

it('stays off without a key', () => {
  startCrashReports();
  reportCrash(new Error('Unseen'));
  expect(console.error).toHaveBeenCalledWith(new Error('Unseen'));
  expect(send).not.toHaveBeenCalled();
});

describe('with a key', () => {
  beforeAll(async () => {
    process.env.EXPO_PUBLIC_BUGSNAG_KEY = '0'.repeat(32);
    startCrashReports();
    await new Promise((resolve) => setTimeout(resolve));
  });

  it('sends nothing at launch', () => {
    expect(send).not.toHaveBeenCalled();
  });

  it('reports the error and the user id, and nothing else about the member or device', async () => {
    useSession.setState({ session: { token: 'secret-token', authUserId: 'user-1', needsSetup: false } });
    console.warn('Typed by the member');
    const report = await reportOf(new Error('Boom'));

    expect(report.exceptions[0].errorMessage).toBe('Boom');
    expect(report).toMatchObject({ user: { id: 'user-1' }, breadcrumbs: [] });
    expect([Object.keys(report.user), report.device, report.metaData]).toEqual([['id'], {}, {}]);
    expect(JSON.stringify(report)).not.toMatch(/secret-token|Acme|Phone 9|Typed by/);
  });

  it('names nobody for a visitor', async () => {
    useSession.setState({ session: null });
    expect((await reportOf(new Error('Boom'))).user).toEqual({});
  });
});
