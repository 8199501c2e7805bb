import { api, birthFromAge } from '@pet-social/domain';
import { jobsDone } from '../server/src/lib/jobs';
import { expect, expectAccessible, shown, test } from './support';
import { button, completePet, expectPercent, field, nextStep, pickPhoto, save } from './support/pets';

test('Home invites a member to add a first pet, which starts with a name, a species and a photo', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.member());
  await expect(shown(page, 'Follow pets to see updates')).toBeVisible();
  await button(page, 'Add your first pet').click();
  await field(page, 'Name').fill('Waffles');
  await field(page, 'Species').fill('dogs');
  await button(page, 'Dog').click();
  await expect(page.getByRole('checkbox')).toHaveCount(0);
  await button(page, /^Add a photo/).click();
  await pickPhoto(page);
  await expect(button(page, /^Change the photo/)).toBeVisible();
  await expectAccessible(page);
  await save(page);
  await expectPercent(page, 30);
  await expect(nextStep(page)).toHaveAccessibleName('Pick 3 traits, +15%');

  await button(page, 'Back').click();
  await expect(shown(page, 'Follow pets to see updates')).toBeVisible();
  await expect(button(page, 'Add your first pet')).toBeHidden();
});

test('a litter of five is four more names, offline too, and another owner’s parent is asked', async ({
  server,
  openAs,
}) => {
  const [owner, neighbour] = [await server.member(), await server.member()];
  const shared = { speciesName: 'Cat', speciesKey: 2001, breed: 'Tabby', ...birthFromAge(6, 'weeks', new Date()) };
  const first = await owner.addPet({ name: 'Pip', bio: 'The loudest of them all.', ...shared });
  for (const parent of [await owner.addPet({ name: 'Mabel' }), await neighbour.addPet({ name: 'Tom' })]) {
    await owner.call(api.addLink, { params: { id: first.id }, body: { petId: parent.id, relation: 'parent' } });
  }
  const page = await openAs(owner, `/pet/${first.id}?section=family`);
  await button(page, 'Add a littermate').click();
  await expect(shown(page, 'Cat · Tabby · About 6 weeks old')).toBeVisible();

  const names = ['Plum', 'Pudding', 'Pickle', 'Poppy'];
  for (const name of names) {
    if (name === 'Pickle') await page.context().setOffline(true);
    await expect(field(page, 'Name')).toBeFocused();
    await page.keyboard.type(`${name}\n`);
    await expect(page.getByRole('group', { name })).toContainText(name.slice(0, 2) + name);
  }
  await expect(page.getByRole('group', { name: 'Poppy' })).toContainText('Waiting');
  await expectAccessible(page);
  await page.context().setOffline(false);
  await expect(shown(page, /^Waiting$/)).toHaveCount(0);

  const { items } = await owner.call(api.listMyPets);
  const littermates = items.filter(({ name }) => names.includes(name));
  expect(littermates).toMatchObject(names.map(() => ({ ...shared, bio: '' })));
  for (const { id } of littermates) {
    const { pets } = await owner.call(api.getFamily, { params: { id } });
    expect(pets.map(({ name }) => name).sort()).toEqual(['Mabel', 'Pip', ...names].sort());
  }
  expect((await neighbour.call(api.listLinkRequests)).items).toHaveLength(5);
  await button(page, 'Done').click();
  await expect(shown(page, 'Poppy')).toBeVisible();
});

test('an age can be a guess, a year or a month, and stays rough when it is corrected', async ({ server, openAs }) => {
  const owner = await server.member();
  const params = { id: (await owner.addPet()).id };
  const page = await openAs(owner, `/pet/${params.id}`);
  await button(page, 'Edit').click();
  await page.getByRole('radio', { name: 'Rough age' }).click();
  await field(page, 'About how old').fill('four');
  await button(page, 'Save').click();
  await expect(shown(page, 'Write the age as a number, such as 4.')).toBeVisible();
  await field(page, 'About how old').fill(' 4 ');
  await save(page);
  await expect(shown(page, 'About 4 years old')).toBeVisible();

  await button(page, 'Edit').click();
  await field(page, 'Year of birth').fill('2019');
  await save(page);
  expect(await owner.call(api.getPet, { params })).toMatchObject({
    birthDate: '2019-07-01',
    birthDatePrecision: 'year',
  });

  await button(page, 'Edit').click();
  await page.getByRole('checkbox', { name: 'March' }).click();
  await expectAccessible(page);
  await save(page);
  expect(await owner.call(api.getPet, { params })).toMatchObject({
    birthDate: '2019-03-15',
    birthDatePrecision: 'month',
  });
});

test('a pet that has died becomes a memorial that asks for nothing, and it can be undone', async ({
  server,
  openAs,
}) => {
  const [owner, follower] = [await server.member(), await server.member()];
  const pet = await owner.addPet({ name: 'Barley', birthDate: '2011-04-02', habits: ['Leaned on everyone'] });
  await follower.call(api.followPet, { params: { id: pet.id } });
  const page = await openAs(owner, `/pet/${pet.id}`);
  await button(page, 'Edit').click();
  await button(page, /^Make this a memorial/).click();
  await page.getByLabel('Date of death').fill('2010-05-02');
  await button(page, 'Make a memorial').click();
  await expect(shown(page, 'cannot be before the birth date')).toBeVisible();
  await page.getByLabel('Date of death').fill('2025-05-02');
  await expectAccessible(page);
  await button(page, 'Make a memorial').click();

  await expect(shown(page, '2011–2025')).toBeVisible();
  await expect(shown(page, 'Leaned on everyone')).toBeVisible();
  const demands = page.getByRole('progressbar').or(shown(page, /to go|Checklist|years old/));
  await expect(demands.or(button(page, 'Mark lost'))).toHaveCount(0);
  await jobsDone(server.services.db);
  const home = await openAs(follower);
  await expect(shown(home, 'Barley has passed away')).toBeVisible();

  await button(page, 'Edit').click();
  await button(page, /^Memorial/).click();
  await button(page, 'Undo the memorial').click();
  await expectPercent(page, 25);
});

test('Me holds twelve pets in low rows that stay in their order', async ({ server, openAs }) => {
  const owner = await server.member();
  await completePet(owner);
  await owner.addPet({ name: 'Abe', diedOn: '2024-01-02' });
  const hens = [...'ABCDEFGHIJ'].map((letter) => `Hen ${letter}`);
  for (const name of hens) await owner.addPet({ name });
  const page = await openAs(owner, '/me', { viewport: { width: 390, height: 1100 } });
  const rows = page.getByRole('group', { name: /^(Hen|Quill|Abe)/ });
  const order = () =>
    rows.evaluateAll((all) =>
      all
        .sort((one, other) => one.getBoundingClientRect().y - other.getBoundingClientRect().y)
        .map((row) => row.ariaLabel),
    );
  await expect(shown(page, '1 of 11 complete · 10 with steps to go')).toBeVisible();
  await expect.poll(order).toEqual([...hens, 'Quill', 'Abe']);
  await expect(page.getByRole('group', { name: 'Abe' })).toBeInViewport();
  await expect(page.getByRole('group', { name: 'Abe' })).toContainText('In memory');
  await expectAccessible(page);

  await button(page, 'Add a cover photo, +15%, for Hen A').click();
  await pickPhoto(page);
  await expectPercent(page, 30);
  await button(page, 'Back').click();
  await expect(button(page, 'Pick 3 traits, +15%, for Hen A')).toBeVisible();
  expect(await order()).toEqual([...hens, 'Quill', 'Abe']);
});
