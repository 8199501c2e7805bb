// Every screen of the demo, at 200% text on a phone 320 wide. A new route is covered without being listed.
import { api } from '@pet-social/domain';
import type { Page } from '@playwright/test';
import { Client, Member } from '../server/src/client/client';
import { DEMO_LOGIN } from '../server/src/demo/members';
import { seedDemo } from '../server/src/demo/seed';
import { startTestServer, type TestServer } from '../server/src/testing/server';
import { expect, test } from './support';
import { enlargeText, expectReadable } from './support/large-text';
import { button } from './support/pets';
import { demoAddresses, memberRoutes } from './support/routes';

let demo: TestServer;
let member: Member;

async function demoMember(email: string): Promise<Member> {
  const { token } = await demo.visitor.call(api.logIn, { body: { ...DEMO_LOGIN, email } });
  const { id, handle } = await new Client(demo.url, token).call(api.getMe);
  return new Member(demo.url, token, id, handle, email);
}

async function findPet(name: string) {
  const { items } = await member.call(api.search, { query: { q: name, scope: 'name' } });
  return member.call(api.getPet, { params: { id: items[0]!.id } });
}

async function read(path: string) {
  return (await fetch(demo.url + path, { headers: { Authorization: `Bearer ${member.token}` } })).json();
}

async function check(page: Page, address: string, ...openers: (string | RegExp)[]): Promise<void> {
  await page.goto(`${demo.url}/app${address}`, { waitUntil: 'networkidle' });
  for (const opener of openers) await button(page, opener).first().click();
  await expectReadable(page, [address, ...openers].join(' → '));
}

test.describe.configure({ mode: 'default', timeout: 300_000 });
test.skip(({ isMobile }) => !isMobile, 'It sets its own screen size.');

// A server of its own, because the demo's pets and reports would show in other tests' lists.
test.beforeAll(async () => {
  test.setTimeout(300_000);
  const server = (demo = await startTestServer());
  let behindMs = 0;
  await seedDemo(server, (ago) => {
    server.skip(behindMs - ago);
    behindMs = ago;
  });
  member = await demoMember(DEMO_LOGIN.email);
});

test.afterAll(() => demo.stop());

test('every screen can be read at 200% text', async ({ openAs, page: visitor }) => {
  const page = await openAs(member);
  await enlargeText(page);
  const addressOf = await demoAddresses(read);
  for (const route of memberRoutes('mobile/src/app')) await check(page, addressOf(route));

  const [own, others, lost] = await Promise.all(['Waffles', 'Miso', 'Juno'].map(findPet));
  for (const section of ['health', 'milestones', 'family']) await check(page, `/pet/${own!.id}?section=${section}`);
  for (const pet of [others, lost]) await check(page, `/pet/${pet!.id}`);
  await check(page, `/owner/${member.handle}`);

  await check(page, '/', 'Add');
  await check(page, '/', 'Add', /Milestone/);
  await check(page, `/pet/${own!.id}/edit`, 'Delete this pet');
  await check(page, '/owner/old_orchard', /^Vouch( for|$)/);
  await check(page, '/owner/old_orchard', /Trusted/);

  await page.context().setOffline(true);
  await page.keyboard.press('Escape');
  await expect(page.getByText(/You’re offline/)).toBeVisible();
  await expectReadable(page, 'offline');

  const searcher = await openAs(await demoMember(`${lost!.owner.handle}@example.com`));
  await enlargeText(searcher);
  for (const route of ['/alerts', '/lost/[id]']) await check(searcher, addressOf(route));
  await check(searcher, addressOf('/lost/[id]'), /found/i);

  await enlargeText(visitor);
  for (const address of ['/magic#token=made-up', '/sign-in']) await check(visitor, address);
  await visitor.getByRole('tab', { name: 'Sign up' }).click();
  await expectReadable(visitor, 'sign-up');
  await visitor.getByLabel('Email').fill('new@example.test');
  await visitor.getByLabel('Password', { exact: true }).fill('quill rolls up at dusk');
  await visitor.keyboard.press('Enter');
  await expect(visitor).toHaveURL(/setup/);
  await expectReadable(visitor, '/setup');
});
