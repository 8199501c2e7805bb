// Opens every screen on the demo's data, to catch what a browser forgives and a phone does not.
import { screen, waitFor } from '@testing-library/react-native';
import { spawn } from 'node:child_process';
import { createInterface } from 'node:readline';
import { Platform } from 'react-native';
import { launch, openLink, systemEvent, tap, type, waitUntilGone } from './app';
import { nodeFetch, runningRequests } from './phone/network';
import { phone } from './phone/state';
import { demoAddresses, memberRoutes } from '../../e2e/support/routes';

const SECTIONS = ['health', 'milestones', 'family'].map((name) => `/pet/[id]?section=${name}`);
const TABS = ['/', '/explore', '/alerts', '/me'];
/** These end a link's journey, so they lead on and not back. */
const WAYS_OUT = { '/+not-found': 'Go home', '/confirm-email': 'Continue' };

let demo;
let login;

beforeAll(async () => {
  demo = spawn(process.execPath, [`${__dirname}/../../server/dist/main.js`, 'demo'], { env: { PORT: '0' } });
  let url;
  for await (const line of createInterface(demo.stdout)) {
    url ??= line.match(/http:\/\/[\d.]+:\d+/)?.[0];
    login ??= line.match(/Log in as (?<email>\S+), password (?<password>\S+)/)?.groups;
    if (url && login) break;
  }
  demo.stdout.resume();
  process.env.EXPO_PUBLIC_SERVER_URL = url;
});

afterAll(() => demo.kill());

async function read(path: string) {
  const headers = { Authorization: `Bearer ${JSON.parse(phone.keychain.get('session')).token}` };
  return (await nodeFetch(process.env.EXPO_PUBLIC_SERVER_URL + path, { headers })).json();
}

/** A phone throws on text that is not inside a `Text`. */
function looseText(node): string[] {
  if (typeof node === 'string') return [node];
  return /Text/.test(node.type) ? [] : (node.children ?? []).flatMap(looseText);
}

async function settle(): Promise<void> {
  let seen;
  await waitFor(() => {
    const [before, now] = [seen, (seen = phone.requests.length)];
    expect([now, runningRequests()]).toEqual([before, 0]);
  });
}

it('draws every screen with no warning, and leaves each by Back', async () => {
  const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  await launch();
  await type('Email', login.email);
  await type('Password', login.password);
  await tap('Log in');
  await screen.findByRole('tab', { name: 'Home' });
  const addressOf = await demoAddresses(read);

  for (const route of [...memberRoutes(`${__dirname}/../src/app`), ...SECTIONS]) {
    openLink(`petsocial:/${addressOf(route)}`);
    const isTab = TABS.includes(route);
    if (!isTab) await waitUntilGone(() => screen.queryByLabelText('Main'));
    await settle();
    const faults = [
      ...looseText(screen.toJSON()),
      ...complaints.flatMap(({ mock }) => mock.calls.map((call) => call.join(' '))),
    ];
    expect({ route, faults }).toEqual({ route, faults: [] });
    if (isTab) continue;

    if (Platform.OS === 'android') systemEvent('hardwareBackPress');
    else await tap(WAYS_OUT[route] ?? 'Back');
    await screen.findByLabelText('Main');
  }
}, 600_000);
