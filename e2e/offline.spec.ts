import { api } from '@pet-social/domain';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, shown, test } from './support';
import { expectTabs, logIn } from './support/entry';
import { addPetInApp, button, editBioInApp } from './support/pets';
import { storedText } from './support/storage';

const BIO = 'Rolls into a ball at the first sign of a bath.';

async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await expect(shown(page, /You’re offline/)).toBeVisible();
}

/** The writes that the server has answered, in order. */
function watchWrites(page: Page) {
  const writes: { call: string; body: unknown }[] = [];
  page.on('response', (response) => {
    const request = response.request();
    const call = `${request.method()} ${new URL(request.url()).pathname}`;
    if (!['GET', 'HEAD'].includes(request.method())) writes.push({ call, body: request.postDataJSON() });
  });
  return writes;
}

test.describe('after a cold start with no connection', () => {
  test.use({ serviceWorkers: 'allow' });
  const copyIsKept = (page: Page) => page.waitForFunction(() => navigator.serviceWorker.controller !== null);

  test('a viewed profile opens from the cache, and an unseen one says why it cannot', async ({ server, openAs }) => {
    const [owner, viewer] = await Promise.all([server.member(), server.member()]);
    const [seen, unseen] = [await owner.addPet({ bio: BIO }), await owner.addPet({ name: 'Stranger' })];
    const page = await openAs(viewer, `/pet/${seen.id}`);
    await expect.poll(() => storedText(page)).toContain(BIO);
    await copyIsKept(page);

    await goOffline(page);
    await page.reload();
    await expect(shown(page, BIO)).toBeVisible();
    await page.goto(`/app/pet/${unseen.id}`);
    await expect(shown(page, /isn’t saved on your device/)).toBeVisible();
    await page.context().setOffline(false);
    await expect(page.getByRole('heading', { name: 'Stranger', level: 1 })).toBeVisible();
  });

  test('edits still show, then go in order and exactly once', async ({ server, openAs }) => {
    const owner = await server.member();
    const page = await openAs(owner, '/me');
    await expect(shown(page, 'No pets yet')).toBeVisible();
    await expect.poll(() => storedText(page)).toContain('listMyPets');
    await copyIsKept(page);
    const writes = watchWrites(page);

    await goOffline(page);
    await addPetInApp(page, 'Quill', 'Hedgehog');
    await editBioInApp(page, 'A first draft.');
    await editBioInApp(page, BIO);
    await page.reload();
    await expect(shown(page, BIO)).toBeVisible();
    await page.getByRole('button', { name: 'Review' }).click();
    await expect(page.getByRole('group')).toHaveText([/Add Quill/, /Edit Quill/, /Edit Quill/]);
    await expectAccessible(page);

    await page.context().setOffline(false);
    await expect(shown(page, 'Everything is saved')).toBeVisible();
    const { items } = await owner.call(api.listMyPets);
    expect(items).toMatchObject([{ name: 'Quill', bio: BIO }]);
    expect(writes).toEqual([
      { call: 'POST /pets', body: expect.objectContaining({ id: items[0].id }) },
      { call: `PATCH /pets/${items[0].id}`, body: { bio: 'A first draft.', base: { bio: '' } } },
      { call: `PATCH /pets/${items[0].id}`, body: { bio: BIO, base: { bio: 'A first draft.' } } },
    ]);
  });
});

test('a save whose reply was lost makes no duplicate', async ({ server, openAs }) => {
  const owner = await server.member();
  const page = await openAs(owner, '/me');
  await page.route('/pets', async (route) => {
    if (route.request().method() !== 'POST') return route.continue();
    await route.fetch();
    await route.abort();
  });
  await addPetInApp(page, 'Quill', 'Hedgehog');
  await page.goto('/app/me');
  await expect(shown(page, /1 change keeps failing/)).toBeVisible({ timeout: 30_000 });
  await expect(page.getByRole('group', { name: 'Quill' })).toHaveCount(1);
  expect((await owner.call(api.listMyPets)).items).toHaveLength(1);

  await button(page, 'Review').click();
  await page.unrouteAll({ behavior: 'wait' });
  await expect(shown(page, 'Everything is saved')).toBeVisible({ timeout: 30_000 });
  expect((await owner.call(api.listMyPets)).items).toHaveLength(1);
});

test('two tabs keep each other’s waiting edits', async ({ server, openAs }) => {
  const owner = await server.member();
  const first = await openAs(owner, '/me');
  const second = await first.context().newPage();
  await second.goto('/app/me');
  for (const page of [first, second]) await expect(shown(page, 'No pets yet')).toBeVisible();
  await goOffline(first);
  await addPetInApp(first, 'Quill', 'Hedgehog');
  await addPetInApp(second, 'Moss', 'Snail');
  await first.close();

  await second.context().setOffline(false);
  await expect.poll(async () => (await owner.call(api.listMyPets)).items).toHaveLength(2);
});

test('a second tab that is online leaves the first tab’s refused edit alone', async ({ server, openAs }) => {
  const owner = await server.member();
  const [gone, kept] = [await owner.addPet(), await owner.addPet({ name: 'Moss' })];
  const first = await openAs(owner, `/pet/${gone.id}`);
  const second = await first.context().newPage();
  await second.goto(`/app/pet/${kept.id}`);
  for (const page of [first, second]) await expect(button(page, 'Edit')).toBeVisible();
  await goOffline(first);
  await editBioInApp(first, BIO);
  await owner.call(api.deletePet, { params: { id: gone.id } });
  await first.context().setOffline(false);
  await expect(shown(first, '1 change couldn’t be saved.')).toBeVisible();

  await editBioInApp(second, 'Slow and sure.');
  await first.reload();
  for (const page of [first, second]) await expect(shown(page, '1 change couldn’t be saved.')).toBeVisible();
});

test('discarding a new pet warns of the edits that depend on it', async ({ server, openAs }) => {
  const page = await openAs(await server.member(), '/me');
  await expect(shown(page, 'No pets yet')).toBeVisible();
  await goOffline(page);
  await addPetInApp(page, 'Quill', 'Hedgehog');
  await editBioInApp(page, BIO);
  await button(page, 'Review').click();
  await button(page, 'Discard').first().click();
  await expect(page.getByRole('dialog')).toContainText(/1 other change depends on it.*Edit Quill’s profile/s);
  await button(page, 'Discard change').click();
  await expect(shown(page, 'Everything is saved')).toBeVisible();
});

test('a refused edit stays with its reason until it is fixed or discarded', async ({ server, openAs }) => {
  const [owner, neighbour] = await Promise.all([server.member(), server.member()]);
  const pet = await owner.addPet();
  const page = await openAs(owner, '/me');
  await page.getByRole('link', { name: /Quill/ }).click();
  await expect(page.getByRole('button', { name: 'Edit', exact: true })).toBeVisible();
  await goOffline(page);
  await editBioInApp(page, BIO);
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Edit profile/ }).click();
  await page.getByRole('textbox', { name: 'Handle' }).fill(neighbour.handle);
  await page.getByRole('button', { name: 'Save' }).click();
  await owner.call(api.deletePet, { params: { id: pet.id } });

  await page.context().setOffline(false);
  await expect(shown(page, '2 changes couldn’t be saved.')).toBeVisible();
  await page.reload();
  await page.getByRole('button', { name: 'Review' }).click();
  await expect(page.getByRole('textbox', { name: 'Bio' })).toHaveValue(BIO);
  await expect(page.getByRole('alert')).toContainText(/taken/);
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Discard' }).first().click();
  await page.getByRole('button', { name: 'Discard change' }).click();
  await page.getByRole('textbox', { name: 'Handle' }).fill(`${neighbour.handle}_2`);
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(shown(page, 'Everything is saved')).toBeVisible();
  expect(await owner.call(api.getMe)).toMatchObject({ handle: `${neighbour.handle}_2` });
});

test('a second account never sees or sends the first one’s data, which waits through a 401', async ({
  server,
  openAs,
}) => {
  const [first, second] = await Promise.all([server.member(), server.member()]);
  const page = await openAs(first, '/me');
  await expect(shown(page, 'No pets yet')).toBeVisible();
  await goOffline(page);
  await addPetInApp(page, 'Secret', 'Axolotl');
  await first.call(api.logOut);
  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: 'Log in' })).toBeVisible();

  const writes = watchWrites(page);
  await logIn(page, second.email);
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await expect(shown(page, 'No pets yet')).toBeVisible();
  await expect(page.getByText(new RegExp(`Secret|${first.handle}`))).toHaveCount(0);
  await page.getByRole('button', { name: 'Settings' }).click();
  await expect(shown(page, 'Everything is saved')).toBeVisible();
  await page.getByRole('button', { name: 'Log out' }).click();
  await expect.poll(() => writes.at(-1)?.call).toBe('POST /auth/logout');
  expect(writes.filter(({ call }) => !call.startsWith('POST /auth/'))).toEqual([]);

  await logIn(page, first.email);
  await expect
    .poll(async () => (await second.call(api.listOwnerPets, { params: { id: first.id } })).items)
    .toMatchObject([{ name: 'Secret' }]);
  expect((await second.call(api.listMyPets)).items).toEqual([]);
});

test('logging out warns of waiting edits, then erases the cache and the queue', async ({ server, openAs }) => {
  const page = await openAs(await server.member(), '/me');
  await expect(shown(page, 'No pets yet')).toBeVisible();
  await goOffline(page);
  await addPetInApp(page, 'Quill', 'Hedgehog');
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Log out' }).click();
  await expect(page.getByRole('dialog')).toContainText('1 change hasn’t reached the server');
  await page.getByRole('button', { name: 'Stay logged in' }).click();
  expect(await storedText(page)).toContain('Quill');

  await page.getByRole('button', { name: 'Log out' }).click();
  await page.getByRole('button', { name: 'Log out anyway' }).click();
  await expect(page.getByRole('button', { name: 'Log in' })).toBeVisible();
  await expect.poll(() => storedText(page)).toBe('[]');
});

test('an unreachable server shows the retry banner and keeps the session', async ({ server, openAs }) => {
  const member = await server.member();
  const page = await openAs(member, '/me');
  await expect.poll(() => storedText(page)).toContain(member.handle);
  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.reload();
  const banner = page.getByRole('status').filter({ hasText: 'Can’t reach the server' });
  await expect(shown(page, `@${member.handle}`)).toBeVisible();

  const asked = page.waitForRequest('/health');
  await banner.getByRole('button', { name: 'Retry' }).click();
  await asked;
  await page.unrouteAll();
  await expect(banner).toBeHidden();
  await expectTabs(page);
});

test('a slow call shows a skeleton', async ({ server, openAs }) => {
  const owner = await server.member();
  const pet = await owner.addPet({ bio: BIO });
  const page = await openAs(owner);
  const held = new Promise<() => Promise<void>>((resolve) =>
    page.route(`/pets/${pet.id}`, (route) => resolve(() => route.continue())),
  );
  await page.goto(`/app/pet/${pet.id}`);
  await expect(page.getByRole('status', { name: 'Loading' }).first()).toBeVisible();
  await (
    await held
  )();
  await expect(shown(page, BIO)).toBeVisible();
});
