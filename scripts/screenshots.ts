import { api } from '@pet-social/domain';
import { chromium } from '@playwright/test';
import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';
import { chromiumPath } from '../e2e/support/chromium';
import { signedInStorage } from '../e2e/support/storage';
import { DEMO_LOGIN } from '../server/src/demo/members';
import { seedDemo } from '../server/src/demo/seed';
import { Client } from '../server/src/client/client';
import { startTestServer } from '../server/src/testing/server';

const FOLDER = 'docs/screenshots';
/** For pictures to load and fade in. */
const SETTLE_MS = 4000;
const PHONE = { viewport: { width: 390, height: 844 }, deviceScaleFactor: 2, isMobile: true, hasTouch: true };

const server = await startTestServer();
let behindMs = 0;
await seedDemo(server, (ago) => {
  server.skip(behindMs - ago);
  behindMs = ago;
});
const member = new Client(server.url, (await server.visitor.call(api.logIn, { body: DEMO_LOGIN })).token);

async function petPath(name: string): Promise<string> {
  const { items } = await member.call(api.search, { query: { q: name, scope: 'name' } });
  return `/pet/${items[0]?.id}`;
}

const SCREENS = {
  completeness: await petPath('Quill'),
  home: '/',
  owner: '/owner/old_orchard',
  explore: '/explore',
  alerts: '/alerts',
  family: `${await petPath('Waffles')}/family`,
};

await mkdir(FOLDER, { recursive: true });
const browser = await chromium.launch({ executablePath: chromiumPath() });
const page = await browser.newPage({ ...PHONE, reducedMotion: 'reduce', storageState: await signedInStorage(member) });
for (const [name, path] of Object.entries(SCREENS)) {
  await page.goto(`${server.url}/app${path}`);
  await page.getByRole('heading').first().waitFor();
  await page.waitForTimeout(SETTLE_MS);
  await sharp(await page.screenshot()).toFile(`${FOLDER}/${name}.webp`);
}
await browser.close();
await server.stop();
