import { api } from '@pet-social/domain';
import { uploadPhoto } from '../server/src/testing/media';
import { expect, expectAccessible, shown, test } from './support';
import { livingAt, northOf, petAt } from './support/lost';
import { button } from './support/pets';
import { storedText } from './support/storage';

test('a report leads with its photo, and can be mapped, called and shared', async ({ server, openAs }) => {
  const { pin, owner, pet, markLost } = await petAt(server, -10);
  await uploadPhoto(owner, pet.id);
  const { id } = await markLost();
  const neighbour = await livingAt(server, northOf(pin, 0.5));
  const page = await openAs(neighbour, `/lost/${id}`, { permissions: ['clipboard-read', 'clipboard-write'] });
  await expect(page.getByRole('img', { name: 'Photo of Quill' })).toBeInViewport({ ratio: 0.99 });
  await expect(button(page, 'Call 555 0100')).toBeVisible();
  await expectAccessible(page);

  await page.evaluate(() => (window.open = (address) => void (window.opened = address)));
  await page.getByRole('link', { name: /500 m south of your home area/ }).click();
  await expect.poll(() => page.evaluate(() => window.opened)).toMatch(/^geo:-10,6\?|mlat=-10&mlon=6|ll=-10,6/);

  await button(page, 'Share this alert').click();
  await expect(shown(page, 'Copied.')).toBeVisible();
  const text = await page.evaluate(() => navigator.clipboard.readText());
  for (const part of ['Lost pet: Quill', 'Shy', '10° S, 6° E', 'Ring 555 0100', `/app/lost/${id}`]) {
    expect(text).toContain(part);
  }
});

test('a sighting in words keeps its time, and its notification opens at it', async ({ server, openAs }) => {
  const { owner, markLost } = await petAt(server, -20);
  const params = { id: (await markLost()).id };
  const other = await server.member();
  for (const note of ['One', 'Two', 'Three']) await other.call(api.reportSighting, { params, body: { note } });

  const witness = await server.member();
  const page = await openAs(witness, `/lost/${params.id}/sighting`, { timezoneId: 'UTC' });
  await button(page, 'Send sighting').click();
  await expect(shown(page, 'say in words where you saw them')).toBeVisible();
  await page.getByLabel('Where you saw them').fill('Behind the bakery');
  await page.getByLabel('When you saw them').fill('2024-05-01T09:30');
  await button(page, 'Send sighting').click();
  await expect
    .poll(async () => (await witness.call(api.listSightings, { params })).items)
    .toMatchObject([{ hasPin: false, seenAt: '2024-05-01T09:30:00.000Z' }]);

  const ownersPage = await openAs(owner, '/alerts');
  await ownersPage.getByRole('link', { name: `@${witness.handle} reported a sighting` }).click();
  await expect(shown(ownersPage, 'Behind the bakery')).toBeInViewport();
});

test('a pasted map link sets the pin, and a correction after a lost reply is kept', async ({ server, openAs }) => {
  const { owner, pet } = await petAt(server, -30);
  const page = await openAs(owner, `/pet/${pet.id}/mark-lost`);
  const where = page.getByLabel('Where last seen');
  await where.fill('https://maps.app.goo.gl/abc');
  await where.blur();
  await expect(shown(page, 'A short link doesn’t hold the place')).toBeVisible();
  await where.fill('geo:-30.2,6.37?z=17');
  await expect(shown(page, '30.2° S, 6.37° E')).toBeVisible();

  await page.route('**/pets/*/lost', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await button(page, 'Send alerts').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await where.fill('https://www.google.com/maps/place/Park/@-31,7,17z/data=!3d-30.5!4d6.5');
  await page.getByLabel('Contact note').fill('555 0199');
  await expect(shown(page, 'needs a connection')).toBeHidden();
  await button(page, 'Send alerts').click();
  await expect(shown(page, 'Members nearby are being alerted.')).toBeVisible();
  const { activeReport } = await owner.call(api.getPet, { params: { id: pet.id } });
  expect(activeReport).toMatchObject({ lat: -30.5, lng: 6.5, contactNote: '555 0199' });
});

test('a report’s forms follow what another device did', async ({ server, openAs }) => {
  const { pin, owner, pet, markLost } = await petAt(server, -40);
  const page = await openAs(owner, `/pet/${pet.id}/mark-lost`);
  await expect(button(page, 'Send alerts')).toBeVisible();
  const params = { id: (await markLost()).id };
  await expect(page.getByRole('heading', { name: 'Edit report' })).toBeVisible();
  await expect(page.getByLabel('Description')).toHaveValue('Shy');

  const neighbour = await livingAt(server, pin);
  const neighboursPage = await openAs(neighbour, `/lost/${params.id}/sighting`);
  await expect(button(neighboursPage, 'Send sighting')).toBeVisible();
  await owner.call(api.markFound, { params });
  await neighboursPage.reload();
  for (const each of [page, neighboursPage]) {
    await expect(shown(each, 'The report is closed.')).toBeVisible();
    await expect(each.getByRole('textbox')).toHaveCount(0);
  }
});

test('offline, Renew and Mark found claim nothing', async ({ server, openAs }) => {
  const { owner, markLost } = await petAt(server, -50);
  const params = { id: (await markLost()).id };
  const page = await openAs(owner, `/lost/${params.id}`);
  await expect(shown(page, 'None yet.')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Renew').click();
  await expect(shown(page, 'Not sent yet. It will go')).toBeVisible();
  await button(page, 'Mark found').click();
  await button(page, 'Yes, found').click();
  await expect(shown(page, 'Others still see the alert')).toBeVisible();
  await expect(shown(page, /30 more days|Welcome home|Quill is lost/)).toHaveCount(0);
  await page.context().setOffline(false);
  await expect.poll(async () => (await owner.call(api.getLostReport, { params })).state).toBe('found');
});

test('“not sent” gives way as soon as Mark found has gone through', async ({ server, openAs }) => {
  const { owner, markLost } = await petAt(server, -55);
  const page = await openAs(owner, `/lost/${(await markLost()).id}`);
  await page.route('**/found', (route) => route.abort(), { times: 1 });
  await button(page, 'Mark found').click();
  await button(page, 'Yes, found').click();
  await expect(shown(page, /Welcome home/)).toBeVisible();
  await expect(shown(page, 'Others still see the alert')).toBeHidden();
});

test('the nearby list follows a radius that is changed offline', async ({ server, openAs }) => {
  const { pin, markLost } = await petAt(server, -60);
  await markLost();
  const page = await openAs(await livingAt(server, northOf(pin, 5)), '/alerts');
  const card = button(page, /Quill .* 5 km south/);
  async function setRadiusOffline(km: string) {
    await page.context().setOffline(true);
    await button(page, 'Change your home area and radius').click();
    await page.getByLabel('Alert radius').fill(km);
    await button(page, 'Save').click();
    await expect(shown(page, 'some lost pets may be missing')).toBeVisible();
  }
  await expect(card).toBeVisible();
  await setRadiusOffline('2');
  await expect(card).toBeHidden();
  await page.context().setOffline(false);
  await expect(shown(page, 'No pets are lost within 2 km')).toBeVisible();

  await setRadiusOffline('20');
  await expect(shown(page, 'No pets are lost')).toBeHidden();
  await page.context().setOffline(false);
  await expect(card).toBeVisible();
});

test('the owner lands on the alert, then on a new sighting, and can always reach “Yes, found”', async ({
  server,
  openAs,
}) => {
  const { owner, pet } = await petAt(server, -65);
  for (let count = 0; count < 7; count++) await uploadPhoto(owner, pet.id);
  const page = await openAs(owner, '/me');
  await page.getByRole('link', { name: /Quill/ }).click();
  await button(page, /^Photo 7/).scrollIntoViewIfNeeded();
  await button(page, 'Mark lost').click();
  await page.getByLabel('Where last seen').fill('-65, 6');
  await page.getByLabel('Description').fill('Shy');
  await page.getByLabel('Contact note').fill('Ring 555 0100');
  await button(page, 'Send alerts').click();
  await expect(page.getByRole('heading', { name: 'Quill is lost' })).toBeInViewport();

  await button(page, 'Details and sightings').click();
  const params = { id: (await owner.call(api.getPet, { params: { id: pet.id } })).activeReport.id };
  const witness = await server.member();
  for (const note of ['One', 'Two', 'Three', 'Four', 'Behind the bakery']) {
    await witness.call(api.reportSighting, { params, body: { note } });
  }
  await expect.poll(() => storedText(page)).toContain('Behind the bakery');
  await page.goto('/app/alerts');
  await page
    .getByRole('link', { name: /reported a sighting/ })
    .first()
    .click();
  await expect(shown(page, 'Behind the bakery')).toBeInViewport();

  await button(page, 'Mark found').click();
  await expect(page.getByLabel(`Thank @${witness.handle}`)).toHaveCount(1);
  await expect(button(page, 'Yes, found')).toBeInViewport({ ratio: 0.99 });
});
