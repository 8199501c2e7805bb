import { api } from '@pet-social/domain';
import sql from 'sql-template-tag';
import type { Member } from '../server/src/client/client';
import type { TestServer } from '../server/src/testing/server';
import { expect, expectAccessible, shown, test } from './support';
import { button } from './support/pets';

async function addRelative(owner: Member, pet: { id: string }, relation: string, name: string) {
  const relative = await owner.addPet({ name });
  await owner.call(api.addLink, { params: { id: pet.id }, body: { petId: relative.id, relation } });
  return relative;
}

test('6. Parent cap', async ({ server, openAs }) => {
  const owner = await server.member();
  const pet = await owner.addPet({ name: 'Quill' });
  await addRelative(owner, pet, 'parent', 'Fern');
  await addRelative(owner, pet, 'parent', 'Moss');
  await owner.addPet({ name: 'Thistle' });

  const page = await openAs(owner, `/pet/${pet.id}?section=family`);
  await button(page, 'Add family link').click();
  await button(page, /Thistle/).click();
  await page.getByRole('radio', { name: 'Parent' }).click();
  await button(page, 'Link them').click();
  await expect(shown(page, 'Quill already has two parents')).toBeVisible();
  await expectAccessible(page);
  expect((await owner.call(api.getFamily, { params: { id: pet.id } })).links).toHaveLength(2);

  await page.getByRole('radio', { name: 'Offspring' }).click();
  await button(page, 'Link them').click();
  await expect(button(page, /Thistle Offspring/)).toBeVisible();
  await button(page, 'Remove the parent link to Fern').click();
  await button(page, 'Remove').click();
  await expect(button(page, /Fern Parent/)).toBeHidden();
  await expect.poll(async () => (await owner.call(api.getFamily, { params: { id: pet.id } })).links).toHaveLength(2);
});

test('7. Cross-owner link request', async ({ server, openAs }) => {
  const [a, b] = await Promise.all([server.member(), server.member()]);
  const [ash, birch] = await Promise.all([a.addPet({ name: 'Ash' }), b.addPet({ name: `Birch ${b.handle}` })]);
  const pageB = await openAs(b, '/alerts');
  const pageA = await openAs(a, `/pet/${ash.id}?section=family`);
  await button(pageA, 'Add family link').click();
  await pageA.getByLabel('Search for a pet').fill('@nobody_at_all');
  await expect(shown(pageA, 'No pets here')).toBeVisible();
  for (const typed of [`@${b.handle}`, birch.name]) {
    await pageA.getByLabel('Search for a pet').fill(typed);
    await expect(button(pageA, new RegExp(birch.name))).toBeVisible();
  }
  await expectAccessible(pageA);
  await button(pageA, new RegExp(birch.name)).click();
  await pageA.getByRole('radio', { name: 'Sibling' }).click();
  await button(pageA, 'Send request').click();
  await expect(shown(pageA, `Waiting for @${b.handle}`)).toBeVisible();
  await expect(shown(pageA, 'No relatives yet')).toBeVisible();

  await expect(button(pageB, `@${a.handle}. No badges. New member. Name: Test member`)).toBeVisible();
  await expectAccessible(pageB);
  await button(pageB, 'Accept').click();
  await expect(shown(pageB, `Linked: Ash is a sibling of ${birch.name}.`)).toBeVisible();

  for (const [page, pet, sibling] of [
    [pageA, ash, birch],
    [pageB, birch, ash],
  ] as const) {
    await page.goto(`/app/pet/${pet.id}/family`);
    await expect(button(page, `${sibling.name}, Sibling`)).toBeVisible();
  }
});

test('the tree of a large litter shows its pet, pans, zooms and opens a relative', async ({ server, openAs }) => {
  const owner = await server.member();
  const pet = await owner.addPet({ name: 'Quill' });
  const parents = [await addRelative(owner, pet, 'parent', 'Fern'), await addRelative(owner, pet, 'parent', 'Moss')];
  const link = (from: { id: string }, to: { id: string }) =>
    owner.call(api.addLink, { params: { id: from.id }, body: { petId: to.id, relation: 'offspring' } });
  await link(await addRelative(owner, parents[0]!, 'parent', 'Lady Bramblewick of the Long Meadow'), parents[1]!);
  for (let count = 1; count < 12; count++) {
    await link(parents[1]!, await addRelative(owner, parents[0]!, 'offspring', `Hoglet ${count}`));
  }
  await addRelative(owner, pet, 'offspring', 'Pip');

  const page = await openAs(owner, `/pet/${pet.id}/family`);
  const self = button(page, 'Quill');
  const box = async () => (await self.boundingBox())!;
  await expect(self).toBeInViewport({ ratio: 0.99 });
  await expect(button(page, 'Fern, Parent')).toBeInViewport();
  await expect(button(page, /Hoglet \d+, Sibling through a parent/)).toHaveCount(11);
  await expectAccessible(page);

  const start = await box();
  await page.mouse.move(start.x + 40, start.y + 20);
  await page.mouse.down();
  await page.mouse.move(start.x - 80, start.y + 20, { steps: 12 });
  await page.mouse.up();
  await expect.poll(async () => (await box()).x - start.x).toBeLessThan(-60);
  await button(page, 'Centre the tree').click();
  await expect.poll(box).toEqual(start);

  const touch = await page.context().newCDPSession(page);
  const fingers = (apart: number) => [-1, 1].map((side) => ({ x: start.x + 44 + side * apart, y: start.y + 20 }));
  await touch.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: fingers(30) });
  for (let apart = 40; apart <= 100; apart += 10) {
    await touch.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: fingers(apart) });
  }
  await touch.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await box()).width).toBeGreaterThan(start.width * 1.2);
  await button(page, 'Centre the tree').click();
  await expect.poll(box).toEqual(start);
  await button(page, 'Zoom out').click();
  await expect.poll(async () => (await box()).width).toBeCloseTo(start.width / 1.5);

  await button(page, 'Fern, Parent').click();
  await expect(page.getByRole('heading', { name: 'Fern', level: 1 })).toBeVisible();
  await page.goBack();
  await page.getByRole('tab', { name: 'List' }).click();
  await expect(button(page, /Fern Parent/)).toBeVisible();
  await expectAccessible(page);
});

test('a litter of five with half-siblings opens whole', async ({ server, openAs }) => {
  const owner = await server.member();
  const pet = await owner.addPet({ name: 'Quill' });
  const [fern, moss] = [
    await addRelative(owner, pet, 'parent', 'Fern'),
    await addRelative(owner, pet, 'parent', 'Moss'),
  ];
  for (const name of ['Pip', 'Burr', 'Teasel', 'Sir Prickles III']) {
    const { id } = await addRelative(owner, fern, 'offspring', name);
    await owner.call(api.addLink, { params: { id }, body: { petId: moss.id, relation: 'parent' } });
  }
  for (const name of ['Hazel', 'Conker']) await addRelative(owner, moss, 'offspring', name);

  const page = await openAs(owner, `/pet/${pet.id}/family`);
  const pets = page.getByRole('group', { name: 'Family tree' }).getByRole('button');
  await expect(pets).toHaveCount(9);
  for (const each of await pets.all()) await expect(each).toBeInViewport({ ratio: 0.99 });
});

test('a parent that an old link also calls a sibling has each link removed by its own word', async ({
  server,
  openAs,
}) => {
  const owner = await server.member();
  const pet = await owner.addPet({ name: 'Quill' });
  const fern = await addRelative(owner, pet, 'parent', 'Fern');
  const [from, to] = [pet.id, fern.id].sort();
  await server.services.db.run(sql`
    insert into family_links (id, from_pet_id, to_pet_id, relation, state, requested_by, created_at)
    values (gen_random_uuid(), ${from}, ${to}, 'sibling_of', 'accepted', ${owner.id}, now())`);

  const page = await openAs(owner, `/pet/${pet.id}?section=family`);
  await expect(button(page, /Fern Parent/)).toBeVisible();
  await button(page, 'Remove the sibling link to Fern').click();
  await button(page, 'Remove').click();
  const links = async () => (await owner.call(api.getFamily, { params: { id: pet.id } })).links;
  await expect.poll(links).toMatchObject([{ relation: 'parent_of' }]);
  await expect(button(page, /Fern Parent/)).toBeVisible();
});

async function requestParent(server: TestServer) {
  const [owner, other] = await Promise.all([server.member(), server.member()]);
  const [pet, parent] = await Promise.all([owner.addPet({ name: 'Ash' }), other.addPet({ name: 'Birch' })]);
  const params = { id: pet.id };
  const { id } = await owner.call(api.addLink, { params, body: { petId: parent.id, relation: 'parent' } });
  const accept = () => other.call(api.acceptLink, { params: { id } });
  return { owner, other, pet, accept, family: () => owner.call(api.getFamily, { params }) };
}

test('Withdraw asks before it removes a link that was accepted meanwhile', async ({ server, openAs }) => {
  const { owner, pet, accept, family } = await requestParent(server);
  const page = await openAs(owner, `/pet/${pet.id}?section=family`);
  await page.route('**/family-links/*?only=pending', (route) => accept().then(() => route.continue()));
  await button(page, 'Withdraw').click();
  await expect(shown(page, 'This request was already accepted')).toBeVisible();
  expect((await family()).links).toHaveLength(1);
  await button(page, 'Remove the link').click();
  await expect.poll(async () => (await family()).links).toEqual([]);
});

test('a blocked member’s pet stays as a nameless relative that can be removed', async ({ server, openAs }) => {
  const { owner, other, pet, accept, family } = await requestParent(server);
  await accept();
  await other.call(api.blockOwner, { params: { id: owner.id } });
  const page = await openAs(owner, `/pet/${pet.id}/family`);
  await expect(button(page, 'Hidden pet, Parent')).toBeInViewport();
  await page.getByRole('tab', { name: 'List' }).click();
  await expect(page.getByText('Birch')).toHaveCount(0);
  await button(page, 'Remove the parent link to the hidden pet').click();
  await button(page, 'Remove').click();
  await expect(shown(page, 'No relatives yet')).toBeVisible();
  await expect.poll(async () => (await family()).hiddenRelatives).toEqual([]);
});
