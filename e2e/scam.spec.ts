import { api } from '@pet-social/domain';
import { about, crowd, establish, lostAndSeen, vouchFor } from '../server/src/testing/trust';
import { expect, expectAccessible, shown, test } from './support';
import { enlargeText, expectReadable } from './support/large-text';
import { button } from './support/pets';

const DEGREES_IN_530_KM = 4.766;

test('a scam is plain without leaving the report, and earns nothing once dismissed', async ({ server, openAs }) => {
  const [owner, friend, neighbour, scammer, ...throwaways] = await crowd(server, 9);
  await establish(server, [friend, neighbour]);
  await Promise.all([vouchFor(friend, [owner]), vouchFor(neighbour, [friend]), vouchFor(scammer, throwaways)]);
  const report = await lostAndSeen(owner, await owner.addPet(), []);
  const { lat, lng } = report;
  await neighbour.call(api.reportSighting, { ...about(report), body: { lat: lat + 0.0045, lng, note: 'By the bins' } });
  const body = { lat: lat + DEGREES_IN_530_KM, lng, note: 'I have him. Send 200 for transport.' };
  await scammer.call(api.reportSighting, { ...about(report), body });

  const page = await openAs(owner, '/alerts');
  await page.getByRole('link', { name: new RegExp(`@${scammer.handle} reported a sighting.* New member`) }).click();
  const [scam, honest] = [scammer, neighbour].map(({ handle }) =>
    page.getByRole('group', { name: `Sighting by @${handle}` }),
  );
  for (const warning of [
    'New member',
    'The Vouched badge relies on members who aren’t established yet',
    '530 km away',
    /Member for (under a minute|\d+ minute)/,
    '5 vouches, none from established members yet',
    'Nobody whom you vouch for vouches for them',
    'Never pay to get a pet back.',
  ]) {
    await expect(scam).toContainText(warning);
  }
  await scam.getByRole('button', { name: /^Dismiss/ }).scrollIntoViewIfNeeded();
  await expect(honest).toContainText('500 m north of where it was last seen');
  await expect(honest).toContainText(`@${friend.handle}, whom you vouch for, vouches for them`);
  await expect(honest).not.toContainText(/New member|km away|relies/);
  await expectAccessible(page);

  await button(page, `Report @${scammer.handle}’s sighting`).click();
  await page.getByRole('radio', { name: 'Scam or spam' }).click();
  await button(page, 'Send report').click();
  await button(page, 'Dismiss').click();
  await expect(scam).toBeHidden();

  await button(page, 'Mark found').click();
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox', { name: `Thank @${neighbour.handle}` }).click();
  await expectAccessible(page);
  await button(page, 'Yes, found').click();
  await expect(shown(page, 'Welcome home, Quill.')).toBeVisible();
  expect(await owner.call(api.getOwner, about(scammer))).toMatchObject({ badges: ['vouched'], helpedPetCount: 0 });

  await button(page, new RegExp(`^@${neighbour.handle}. Badges: Helper`)).click();
  await expect(shown(page, 'For helping')).toContainText(/Quill.* come home/);
});

test('a dismissal made offline goes before Mark found, and thanks can come later', async ({ server, openAs }) => {
  const [owner, helper, liar] = await crowd(server, 3);
  const report = await lostAndSeen(owner, await owner.addPet(), [helper, liar]);
  const page = await openAs(owner, `/lost/${report.id}`);
  await enlargeText(page);
  await button(page, 'Mark found').click();
  await expect(page.getByRole('checkbox')).toHaveCount(2);
  await expectReadable(page);

  await page.context().setOffline(true);
  await button(page, `Dismiss as false: @${liar.handle}’s sighting`).click();
  await button(page, 'Dismiss').click();
  await button(page, 'Yes, found').click();
  // The dismissal's first try is lost, which would let a queue that ignored their order send Mark found first.
  await page.route('**/sightings/*', (route) => route.abort(), { times: 1 });
  await page.context().setOffline(false);
  await expect.poll(async () => (await helper.call(api.getMe)).badges).toEqual(['helper']);
  expect((await liar.call(api.getMe)).badges).toEqual([]);

  expect(await owner.readAll(api.listThanks, about(helper))).toEqual([]);
  await button(page, `Thank @${helper.handle}`).click();
  await expect(shown(page, /^Thanked$/)).toBeVisible();
  await expect.poll(() => owner.readAll(api.listThanks, about(helper))).toMatchObject([{ petName: 'Quill' }]);
});

test('a sighting made offline is listed at once, and its reporter can take it back', async ({ server, openAs }) => {
  const [owner, reporter] = await crowd(server, 2);
  const report = await lostAndSeen(owner, await owner.addPet(), []);
  const page = await openAs(reporter, `/lost/${report.id}`);
  await button(page, 'Report a sighting').click();
  await page.getByRole('textbox', { name: 'Where you saw them' }).fill('Behind the bakery');
  await page.context().setOffline(true);
  await button(page, 'Send sighting').click();
  const card = page.getByRole('group', { name: `Sighting by @${reporter.handle}` });
  await expect(card).toContainText(/Behind the bakery.*No pin/);

  await page.context().setOffline(false);
  const received = () => owner.readAll(api.listSightings, about(report));
  await expect.poll(received).toHaveLength(1);
  await button(page, 'Take back').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Take back' }).click();
  await expect.poll(received).toEqual([]);
});
