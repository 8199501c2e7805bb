// Forms when the member's other device, or the server, changes things meanwhile. API calls play the other device.
import { api } from '@pet-social/domain';
import type { Page } from '@playwright/test';
import { uploadPhoto } from '../server/src/testing/media';
import { expect, expectAccessible, shown, test } from './support';
import { logIn } from './support/entry';
import { chooseFiles, photoFile } from './support/files';
import { button, field, save } from './support/pets';
import { storedText } from './support/storage';

const ENTRY = { type: 'vet_visit', date: '2026-05-01', title: 'Sore paw' };

async function goOffline(page: Page) {
  await page.context().setOffline(true);
  await expect(shown(page, /You’re offline/)).toBeVisible();
}

async function editEntry(server, openAs, fields = async () => ({})) {
  const owner = await server.member();
  const params = { id: (await owner.addPet()).id };
  const entry = await owner.call(api.createHealthEntry, {
    params,
    body: { ...ENTRY, ...(await fields(owner, params.id)) },
  });
  const page = await openAs(owner, `/pet/${params.id}?section=health`);
  await button(page, 'Edit Sore paw').click();
  const stored = async () => (await owner.readAll(api.listHealthEntries, { params }))[0];
  return { owner, page, entry, stored };
}

test('an open editor takes another device’s additions, and saving keeps them', async ({ server, openAs }) => {
  const owner = await server.member();
  const params = { id: (await owner.addPet()).id };
  const page = await openAs(owner, `/pet/${params.id}/edit`);
  await field(page, 'Name').fill('Quillon');
  const additions = { bio: 'Written on the other device.', habits: ['Digs'], traits: ['shy', 'curious', 'nocturnal'] };
  await owner.call(api.updatePet, { params, body: additions });

  await expect(field(page, 'Bio')).toHaveValue(additions.bio);
  await expect(field(page, 'Name')).toHaveValue('Quillon');
  await save(page);
  await expect.poll(() => owner.call(api.getPet, { params })).toMatchObject({ name: 'Quillon', ...additions });
});

test('a real clash shows both values, and the rest of the edit is saved with either', async ({ server, openAs }) => {
  const owner = await server.member();
  const params = { id: (await owner.addPet()).id };
  const page = await openAs(owner, `/pet/${params.id}/edit`);
  await field(page, 'Bio').fill('Written here.');
  await field(page, 'Name').fill('Quillon');
  await owner.call(api.updatePet, { params, body: { bio: 'Written there.' } });
  await button(page, 'Save').click();

  await expect(page.getByRole('dialog')).toContainText(/Written here\..*Written there\./);
  await expectAccessible(page);
  await button(page, 'Keep the other').click();
  await expect.poll(() => owner.call(api.getPet, { params })).toMatchObject({ name: 'Quillon', bio: 'Written there.' });
  await expect(shown(page, 'Written there.')).toBeVisible();
});

test('a note that its form showed as private is not published', async ({ server, openAs }) => {
  const { owner, page, entry, stored } = await editEntry(server, openAs);
  await field(page, 'Notes').fill('For my eyes only');
  await owner.call(api.updateHealthEntry, { params: { id: entry.id }, body: { isPublic: true } });
  await button(page, 'Save').click();

  await expect(page.getByRole('dialog')).toContainText(/Only you.*Every member/);
  expect(await stored()).toMatchObject({ isPublic: true, notes: null });
  await button(page, 'Keep mine').click();
  await expect.poll(stored).toMatchObject({ isPublic: false, notes: 'For my eyes only' });
});

test('a replaced health photo stays, unpublished, until the new one is stored', async ({ server, openAs }) => {
  const { page, entry, stored } = await editEntry(server, openAs, async (owner, petId) => ({
    beforeMediaId: (await uploadPhoto(owner, petId, { purpose: 'health' })).id,
  }));
  await page.route('/pets/*/media', (route) =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await chooseFiles(page, 'Change before photo', await photoFile());
  await page.getByRole('switch').click();
  await save(page);
  await expect(shown(page, '1 change couldn’t be saved.')).toBeVisible();
  expect(await stored()).toMatchObject({ isPublic: false, beforeMediaId: entry.beforeMediaId });

  // The photo outlasts its page.
  await page.unrouteAll();
  await page.reload();
  await button(page, 'Review').click();
  await expect(shown(page, 'Everything is saved')).toBeHidden();
  await page.getByRole('group', { name: 'Add a photo of Quill' }).getByRole('button', { name: 'Retry' }).click();
  await expect(shown(page, 'Everything is saved')).toBeVisible();
  expect(await stored()).toMatchObject({
    isPublic: true,
    beforeMediaId: expect.not.stringMatching(entry.beforeMediaId),
  });
});

test('an avatar that is discarded during a slow upload is not published', async ({ server, openAs }) => {
  const owner = await server.member();
  const page = await openAs(owner, '/settings');
  await button(page, /Edit profile/).click();
  await button(page, /^Add a photo/).click();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose from library').click();
  await (await chooser).setFiles(await photoFile());
  await page.route('/me/avatar', () => undefined);
  await button(page, 'Save photo').click();
  await expect(field(page, 'Display name')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, /Not sent yet.*1 change/).click();
  const aborted = page.waitForEvent('requestfailed', (request) => request.url().endsWith('/me/avatar'));
  await button(page, 'Discard').click();
  await button(page, 'Discard change').click();
  await aborted;
  await expect(page.getByRole('heading', { name: 'Not sent yet' })).toBeVisible();
  expect(await owner.call(api.getMe)).toMatchObject({ avatarUrl: null });
});

test('a pet is not called deleted while its deletion waits', async ({ server, openAs }) => {
  const owner = await server.member();
  const page = await openAs(owner, `/pet/${(await owner.addPet()).id}/edit`);
  await expect(field(page, 'Name')).toBeVisible();
  await goOffline(page);
  await button(page, 'Delete this pet').click();
  await button(page, 'Delete for good').click();
  await expect(shown(page, /Quill will be deleted as soon as/)).toBeVisible();
  await expect(page.getByText('was deleted')).toHaveCount(0);
});

test('an ended session says why, and what was typed comes back after logging in', async ({ server, openAs }) => {
  const [owner, neighbour] = [await server.member(), await server.member()];
  const params = { id: (await owner.addPet()).id };
  const page = await openAs(owner, `/pet/${params.id}`);
  await button(page, 'Edit').click();
  await field(page, 'Bio').fill('Half a thought');
  await owner.call(api.logOut);
  await expect(shown(page, 'You were logged out')).toBeVisible();

  await logIn(page, owner.email);
  await expect(field(page, 'Bio')).toHaveValue('Half a thought');
  await save(page);
  await expect.poll(() => neighbour.call(api.getPet, { params })).toMatchObject({ bio: 'Half a thought' });
});

test('an account that is deleted elsewhere leaves nothing here, also on a poor link', async ({ server, openAs }) => {
  const owner = await server.member();
  await owner.addPet();
  const page = await openAs(owner, '/me');
  await expect.poll(() => storedText(page)).toContain('Quill');
  await page.route(`**${api.checkAccount.path}`, (route) => route.abort(), { times: 1 });
  await owner.call(api.deleteMe);
  await expect(shown(page, 'This account was deleted')).toBeVisible();
  expect(await storedText(page)).toBe('[]');
});
