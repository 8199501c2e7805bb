import { api } from '@pet-social/domain';
import { expect, expectAccessible, shown, test } from './support';
import { button, expectPercent, field, save } from './support/pets';

test('the bar moves as you type, and says exactly what is short', async ({ server, openAs }) => {
  const owner = await server.member();
  const page = await openAs(owner, '/pet/new');
  await expectPercent(page, 0);
  await field(page, 'Name').fill('Clover');
  await field(page, 'Species').fill('bunny');
  await expectPercent(page, 15);
  await button(page, 'Rabbit').click();
  await expect(field(page, 'Species')).toHaveValue('Rabbit');
  await button(page, 'Add breed, age and more').click();
  await field(page, 'Breed').fill('Dutch');
  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByLabel('Birth date').fill('2023-03-17');

  await field(page, 'Bio').fill('Fourteen chars   ');
  await expect(shown(page, '6 more characters')).toBeVisible();
  await field(page, 'Bio').fill('Thumps once for “no”.');
  await expectPercent(page, 30);
  for (const name of ['Tidy', 'Feisty']) await page.getByRole('checkbox', { name }).click();
  await expect(shown(page, '2 of 3 traits')).toBeVisible();
  await field(page, 'Habit 1').fill('Chews cardboard');
  await field(page, 'Habit 1').press('Enter');
  await page.keyboard.type('chews CARDBOARD');
  await expect(field(page, 'Habit 2')).toHaveValue('chews CARDBOARD');
  await expectPercent(page, 40);
  await expect(page.getByRole('progressbar')).toBeInViewport();
  await expectAccessible(page);

  await save(page);
  await expect(shown(page, 'Rabbit · Dutch')).toBeVisible();
  expect((await owner.call(api.listMyPets)).items).toMatchObject([
    { speciesKey: 3001, sex: 'female', birthDate: '2023-03-17', habits: ['Chews cardboard'], completeness: 40 },
  ]);
});

test('ideas fit the animal and are never written in unasked, and any species can be typed', async ({
  server,
  openAs,
}) => {
  const owner = await server.member();
  const page = await openAs(owner, '/pet/new');
  await field(page, 'Name').fill('Bubbles');
  await field(page, 'Species').fill('goldfish');
  await button(page, 'Add breed, age and more').click();
  await expect(button(page, 'Add “Swims through a hoop”')).toBeVisible();
  await expect(shown(page, 'Which corner of the water is theirs?')).toBeVisible();
  await button(page, 'Another prompt').click();
  await expect(shown(page, 'How do they greet you?')).toBeVisible();

  await field(page, 'Species').fill('Pond monster');
  await expect(button(page, 'Add “Knows feeding time”')).toBeVisible();
  await save(page);
  expect((await owner.call(api.listMyPets)).items).toMatchObject([
    { speciesName: 'Pond monster', speciesKey: null, bio: '', habits: [], tricks: [] },
  ]);
});

test('text over a limit gets a message beside its field, and is kept', async ({ server, openAs }) => {
  const owner = await server.member();
  const pet = await owner.addPet({
    traits: ['bold', 'calm', 'shy', 'tidy', 'vocal', 'lazy', 'loyal', 'proud', 'quiet'],
  });
  const page = await openAs(owner, `/pet/${pet.id}/edit`);
  const limits = [
    ['Name', 40, 'Name can be at most 40 characters.'],
    ['Bio', 1000, 'Bio can be at most 1,000 characters.'],
    ['Trick 1', 80, 'A trick can be at most 80 characters.'],
  ] as const;
  for (const [name, max, message] of limits) {
    await field(page, name).fill('x'.repeat(max + 1));
    await expect(shown(page, message)).toBeVisible();
    await expect(shown(page, `${max + 1}/${max}`)).toBeVisible();
  }
  await page.getByRole('checkbox', { name: 'Goofy' }).click();
  await expect(page.getByRole('checkbox', { name: 'Gentle' })).toBeDisabled();
  await expectAccessible(page);

  for (const [name, max] of limits) {
    await button(page, 'Save').click();
    await expect(field(page, name)).toBeFocused();
    await expect(field(page, name)).toHaveValue('x'.repeat(max + 1));
    await field(page, name).fill('x'.repeat(max));
  }
  await save(page);
  await expectPercent(page, 55);
});

test('a save sends only what changed, and leaving or a drop asks first', async ({ server, openAs }) => {
  const owner = await server.member();
  const pet = await owner.addPet({ habits: ['Naps'] });
  const params = { id: pet.id };
  const page = await openAs(owner, `/pet/${pet.id}`);
  await button(page, 'Edit').click();
  await button(page, 'Remove habit 1').click();
  await button(page, 'Save').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Back').click();
  await expect(shown(page, 'Discard your changes?')).toBeVisible();
  await button(page, 'Keep editing').click();

  await owner.call(api.updatePet, { params, body: { breed: 'From another phone' } });
  await field(page, 'Habit 1').fill('Digs');
  await save(page);
  expect(await owner.call(api.getPet, { params })).toMatchObject({ breed: 'From another phone', habits: ['Digs'] });
});

test('a pet added offline opens at once, and reaches the server later', async ({ server, openAs }) => {
  const owner = await server.member();
  const page = await openAs(owner, '/me');
  await button(page, 'Add a pet').click();
  await field(page, 'Name').fill('Noodle');
  await page.context().setOffline(true);
  await field(page, 'Species').fill('Axolotl');
  await save(page);
  await expectPercent(page, 15);
  await expect(shown(page, 'Waiting to be sent')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, 'Waiting to be sent')).toBeHidden();
  expect((await owner.call(api.listMyPets)).items).toMatchObject([{ name: 'Noodle', completeness: 15 }]);
});

test('an owner deletes a pet after confirming', async ({ server, openAs }) => {
  const owner = await server.member();
  const pet = await owner.addPet();
  const page = await openAs(owner, '/me');
  await page.getByRole('link', { name: /Quill/ }).click();
  await button(page, 'Edit').click();
  await field(page, 'Breed').fill('Unsaved');
  await button(page, 'Delete this pet').click();
  await button(page, 'Cancel').click();
  await button(page, 'Delete this pet').click();
  await button(page, 'Delete for good').click();
  await expect(shown(page, 'No pets yet')).toBeVisible();
  await expect.poll(async () => (await owner.send(api.getPet, { params: { id: pet.id } })).status).toBe(404);
});

test('unsaved text is settled before Memorial opens, so that nothing asks once it is saved', async ({
  server,
  openAs,
}) => {
  const owner = await server.member();
  const page = await openAs(owner, `/pet/${(await owner.addPet()).id}`);
  await button(page, 'Edit').click();
  await field(page, 'Bio').fill('Not saved');
  await button(page, /^Make this a memorial/).click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Bio')).toHaveValue('Not saved');

  await button(page, /^Make this a memorial/).click();
  await button(page, 'Discard').click();
  await button(page, 'Make a memorial').click();
  await expect(page.getByRole('heading', { name: 'Quill', level: 1 })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a step shows its field at the end of a long list', async ({ server, openAs }) => {
  const owner = await server.member();
  const { id } = await owner.addPet({ tricks: Array.from({ length: 14 }, (_, n) => `Counts to ${n}`) });
  const page = await openAs(owner, `/pet/${id}/edit?focus=tricks`);
  await expect(field(page, 'Trick 15')).toBeFocused();
  await expect(field(page, 'Name')).not.toBeInViewport();
  await expectAccessible(page);
  await expect(field(page, 'Trick 15')).toBeInViewport({ ratio: 0.99 });
});
