import { api } from '@pet-social/domain';
import { expect, expectAccessible, shown, test } from './support';
import { livingAt, locatedAt, northOf, petAt } from './support/lost';
import { button } from './support/pets';

test('8. Nearby lost alert', async ({ server, openAs }) => {
  const { pin, owner, pet } = await petAt(server, 10);
  const [b, c] = await Promise.all([livingAt(server, northOf(pin, 5)), livingAt(server, northOf(pin, 30))]);
  const [pageB, pageC] = [await openAs(b, '/alerts'), await openAs(c, '/alerts')];
  const quiet = 'No pets are lost within 10 km of your home area.';
  await expect(shown(pageB, quiet)).toBeVisible();

  const pageA = await openAs(owner, `/pet/${pet.id}`);
  await expect(button(pageA, 'Mark lost')).toBeInViewport();
  await button(pageA, 'Mark lost').click();
  await expect(shown(pageA, 'This report is public')).toBeVisible();
  await expect(pageA.getByLabel('Where last seen')).toHaveValue('');
  await pageA.getByLabel('Where last seen').fill(`10,0° N ${pin.lng},0° E`);
  await pageA.getByLabel('Description').fill('Small and shy, with a white patch over one eye. Curls up if startled.');
  await pageA.getByLabel('Contact note').fill('Ring 555 0100');
  await expectAccessible(pageA);
  await button(pageA, 'Send alerts').click();
  await expect(pageA.getByRole('heading', { name: 'Quill is lost' })).toBeInViewport();
  await expect(shown(pageA, `10° N, ${pin.lng}° E`)).toBeVisible();
  await expectAccessible(pageA);

  await expect(button(pageB, /Quill .* 5 km south of your home area/)).toBeVisible();
  await expect(shown(pageB, `10° N, ${pin.lng}° E`)).toHaveCount(1);
  await expect(shown(pageB, 'Quill is lost near you').first()).toBeVisible();
  await expectAccessible(pageB);
  await server.jobsDone();
  await pageC.reload();
  await expect(shown(pageC, quiet)).toBeVisible();
  expect((await c.call(api.listNotifications)).items).toEqual([]);
});

test('9. Found closes the report', async ({ server, openAs }) => {
  const { pin, owner, pet, markLost } = await petAt(server, 20);
  const b = await livingAt(server, northOf(pin, 5));
  await markLost();
  const pageA = await openAs(owner, `/pet/${pet.id}`);
  await button(pageA, 'Details and sightings').click();

  const pageB = await openAs(b, `/pet/${pet.id}`, locatedAt({ ...pin, lat: 20.01 }));
  await button(pageB, 'Report a sighting').click();
  await button(pageB, 'Use my location').click();
  await expect(pageB.getByLabel('Exact place')).toHaveValue(`20.01° N, ${pin.lng}° E`);
  await pageB.getByLabel('Where you saw them').fill('Under the hedge by the bakery');
  await expectAccessible(pageB);
  await button(pageB, 'Send sighting').click();

  await expect(shown(pageA, 'Under the hedge by the bakery')).toBeVisible();
  await expect(button(pageA, `@${b.handle}. No badges. New member. Name: Test member`)).toBeVisible();
  await expectAccessible(pageA);
  await expect(pageB.getByRole('heading', { name: 'Quill is lost' })).toBeVisible();
  await button(pageA, 'Mark found').click();
  await button(pageA, 'Yes, found').click();
  await expect(shown(pageA, 'The report is closed.')).toBeVisible();
  await button(pageA, 'Back').click();
  await expect(button(pageA, 'Mark lost')).toBeVisible();

  for (const page of [pageA, pageB]) await expect(page.getByRole('heading', { name: 'Quill is lost' })).toBeHidden();
  await pageB.goto('/app/alerts');
  await expect(shown(pageB, 'Quill has been found. Thank you for your sighting')).toBeVisible();
  await expect(shown(pageB, 'You earned the Helper badge')).toBeVisible();
  expect((await owner.call(api.getOwner, { params: { id: b.id } })).badges).toEqual(['helper']);
});

test('Mark Lost explains bad input, needs a connection and keeps what was typed', async ({ server, openAs }) => {
  const { pin, owner, pet } = await petAt(server, 30);
  const page = await openAs(owner, `/pet/${pet.id}/mark-lost`);
  const [where, when] = [page.getByLabel('Where last seen'), page.getByLabel('When last seen')];
  await button(page, 'Use my location').click();
  await expect(shown(page, 'You can still set the place by hand.')).toBeVisible();
  await when.fill('2999-01-01T12:00');
  await button(page, 'Send alerts').click();
  await expect(shown(page, 'Set the place: use your location')).toBeVisible();
  await expect(shown(page, 'Last seen cannot be in the future.')).toBeVisible();
  await where.fill('48,85');
  await expect(shown(page, 'decimal mark or a separator')).toBeVisible();
  await where.fill('95, 2');
  await expect(shown(page, 'Latitude must be a number between -90 and 90.')).toBeVisible();
  await expectAccessible(page);

  await where.fill(`${pin.lat}, ${pin.lng}`);
  await when.fill('2020-01-01T12:00');
  await page.getByLabel('Description').fill('Wearing a red collar');
  await page.context().setOffline(true);
  await expect(shown(page, 'Marking a pet lost needs a connection.')).toBeVisible();
  await button(page, 'Send alerts').click();
  await expect(shown(page, 'Not sent, because you’re offline.')).toBeVisible();
  await page.context().setOffline(false);
  await expect(shown(page, 'Marking a pet lost needs a connection.')).toBeHidden();
  const activeReport = async () => (await owner.call(api.getPet, { params: { id: pet.id } })).activeReport;
  expect(await activeReport()).toBeNull();
  await button(page, 'Send alerts').click();
  await expect.poll(activeReport).toMatchObject({ ...pin, description: 'Wearing a red collar' });
});

test('the owner corrects and renews a report', async ({ server, openAs }) => {
  const { pin, owner, markLost } = await petAt(server, 40);
  const { id, expiresAt } = await markLost();
  const page = await openAs(owner, `/lost/${id}`);
  await button(page, 'Edit report').click();
  await page.getByLabel('Where last seen').fill(`40.5, ${pin.lng}`);
  await button(page, 'Save').click();
  await expect(shown(page, `40.5° N, ${pin.lng}° E`)).toBeVisible();
  await button(page, 'Renew').click();

  const stored = () => owner.call(api.getLostReport, { params: { id } });
  await expect.poll(async () => (await stored()).expiresAt > expiresAt).toBe(true);
  expect(await stored()).toMatchObject({ lat: 40.5, lng: pin.lng, description: 'Shy' });
});

test('Alerts asks for a place, and uses the device’s for as long as it is allowed', async ({ server, openAs }) => {
  const { pin, markLost } = await petAt(server, 50);
  await markLost();
  const member = await server.member();
  const page = await openAs(member, '/alerts');
  await expect(button(page, 'Set a home area')).toBeVisible();
  await expectAccessible(page);

  const { permissions, geolocation } = locatedAt(northOf(pin, 2));
  await page.context().setGeolocation(geolocation);
  await page.context().grantPermissions(permissions);
  await button(page, 'Use my location').click();
  await expect(button(page, /Quill .* 2 km south of your last location/)).toBeVisible();
  await expect(shown(page, 'Within 10 km of your last location.')).toBeVisible();

  const otherDevice = await openAs(member, '/alerts');
  await expect(button(otherDevice, 'Use my location')).toBeVisible();
  await expect(shown(otherDevice, 'Within 10 km of your last location.')).toBeVisible();

  await page.context().clearPermissions();
  await page.reload();
  await expect(button(page, 'Set a home area')).toBeVisible();
  await expect(button(page, /Quill/)).toBeHidden();
  expect(await member.call(api.getMe)).toMatchObject({ lastLat: null, lastLng: null });
});
