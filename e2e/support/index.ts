import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type BrowserContextOptions, type Locator, type Page } from '@playwright/test';
import type { Member } from '../../server/src/client/client';
import { startTestServer, type TestServer } from '../../server/src/testing/server';
import { signedInStorage } from './storage';

export { expect };

interface Fixtures {
  /** Opens `path` of the app on a device of its own, on which `member` is signed in. */
  openAs: (member: Member, path?: string, device?: BrowserContextOptions) => Promise<Page>;
  /** What pages have thrown. Anything left in it fails the test. */
  pageErrors: Error[];
}

/** Each worker has one real server. `page` is a visitor's device. */
export const test = base.extend<Fixtures, { server: TestServer }>({
  server: [
    async ({}, use) => {
      const server = await startTestServer({ OPERATOR_CONTACT: 'operator@example.test' });
      await use(server);
      await server.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  pageErrors: async ({}, use) => {
    const errors: Error[] = [];
    await use(errors);
    expect(errors).toEqual([]);
  },
  context: ({ context, pageErrors }, use) => use(context.on('weberror', (thrown) => pageErrors.push(thrown.error()))),
  openAs: async ({ browser, pageErrors }, use) => {
    const pages: Page[] = [];
    await use(async (member, path = '/', device = {}) => {
      const context = await browser.newContext({
        baseURL: member.url,
        storageState: await signedInStorage(member),
        ...device,
      });
      const page = await context.newPage();
      pages.push(page.on('pageerror', (error) => pageErrors.push(error)));
      await page.goto(`/app${path}`);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});

/** Text on the screen in front. Tabs and screens behind it stay in the document, hidden. */
export function shown(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).and(page.locator(':visible:not([aria-hidden=true] *)'));
}

export async function expectAccessible(page: Page): Promise<void> {
  // Contrast cannot be judged while a sheet is fading in.
  await page.evaluate(() =>
    Promise.allSettled(
      document
        .getAnimations()
        .filter((each) => each.effect?.getTiming().iterations === 1)
        .map((each) => each.finished),
    ),
  );
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  expect(violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`))).toEqual([]);
}
