import { api } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import sql from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { TEST_PASSWORD } from '../testing/members';
import { Client } from '../client/client';
import { serverForSuite } from '../testing/suite';

const server = serverForSuite();

async function newAccount() {
  const body = { email: `${randomUUID()}@example.test`, password: TEST_PASSWORD };
  return new Client(server.url, (await server.visitor.call(api.signUp, { body })).token);
}

describe('Owner Setup', () => {
  test('is needed first, tidies what is typed, and can be repeated', async () => {
    const account = await newAccount();
    expect(await account.callForError(api.getMe)).toMatchObject({ status: 403, code: 'setup_required' });

    const body = { handle: ' @Ada_1 ', displayName: '  Ade\u0301le ' };
    const me = await account.call(api.setUpMe, { body });
    expect(me).toMatchObject({ handle: 'ada_1', displayName: 'Adéle', bio: '', alertRadiusKm: 10, badges: [] });
    expect(await account.call(api.setUpMe, { body })).toEqual(me);
    expect((await account.callForError(api.setUpMe, { body: { ...body, handle: 'ada_2' } })).code).toBe(
      'already_set_up',
    );
  });

  test('gives a handle that several ask for at once to one of them', async () => {
    const accounts = await Promise.all([1, 2, 3, 4].map(newAccount));
    const body = { handle: 'wanted', displayName: 'Racer' };
    const responses = await Promise.all(accounts.map((account) => account.send(api.setUpMe, { body })));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  });
});

describe('a handle', () => {
  test('is taken whatever its letter case, and stays its owner’s once given up', async () => {
    const [holder, other] = [await server.member({ handle: 'bramble' }), await server.member()];
    const isAvailable = async (client) =>
      (await client.call(api.checkHandle, { params: { handle: '@Bramble' } })).available;

    expect(await Promise.all([holder, other, await newAccount()].map(isAvailable))).toEqual([true, false, false]);
    expect(await other.callForError(api.updateMe, { body: { handle: 'BRAMBLE' } })).toMatchObject({
      status: 409,
      errors: { handle: 'That handle is taken. Try another.' },
    });

    await holder.call(api.updateMe, { body: { handle: 'bramble_2' } });
    expect(await Promise.all([holder, other].map(isAvailable))).toEqual([true, false]);
  });

  test.each(['ab', 'a'.repeat(21), 'two words', 'müller', 'a-b-c'])('cannot be %j', async (handle) => {
    const { errors } = await (await server.member()).callForError(api.updateMe, { body: { handle } });
    expect(errors).toEqual({ handle: 'A handle is 3 to 20 characters: letters a–z, digits or _.' });
  });
});

describe('a patch', () => {
  test('changes only what it names, also beside another patch', async () => {
    const member = await server.member({ bio: 'Kept.', homeLat: 1, homeLng: 2 });
    const before = await member.call(api.getMe);
    const patches = [
      { displayName: 'Renamed' },
      { alertRadiusKm: 50 },
      { notificationSwitches: { sighting: false } },
      { notificationSwitches: { pet_found: false } },
    ];
    await Promise.all(patches.map((body) => member.call(api.updateMe, { body })));
    expect(await member.call(api.getMe)).toEqual({
      ...before,
      displayName: 'Renamed',
      alertRadiusKm: 50,
      notificationSwitches: { ...before.notificationSwitches, sighting: false, pet_found: false },
    });
  });

  test('cannot set counts or badges', async () => {
    const body = { vouchCount: 99, petCount: 9, badges: ['trusted'] };
    const me = await (await server.member()).call(api.updateMe, { body });
    expect(me).toMatchObject({ vouchCount: 0, petCount: 0, badges: [] });
  });

  test('counts a bio in characters as a reader sees them', async () => {
    const member = await server.member();
    const bio = '👨‍👩‍👧'.repeat(500);
    expect((await member.call(api.updateMe, { body: { bio } })).bio).toBe(bio);
    expect((await member.callForError(api.updateMe, { body: { bio: `${bio}!` } })).errors).toHaveProperty('bio');
  });

  test.each([
    { displayName: ' ' },
    { alertRadiusKm: 0 },
    { alertRadiusKm: 51 },
    { homeLat: 5 },
    { homeLat: 91, homeLng: 0 },
  ])('is refused as %j', async (body) => {
    const { status, errors } = await (await server.member()).callForError(api.updateMe, { body });
    expect([status, Object.keys(errors)]).toEqual([400, Object.keys(body).slice(0, 1)]);
  });
});

test('last location is one point, erased on request and when sharing is switched off', async () => {
  const member = await server.member();
  const stored = () =>
    server.services.db.one(sql`select last_lat as lat, last_lng as lng from owners where id = ${member.id}`);
  const share = (body) => member.call(api.shareLocation, { body });
  const nowhere = { lat: null, lng: null };

  await share({ lat: 1, lng: 2 });
  await share({ lat: 3, lng: 4 });
  expect(await stored()).toEqual({ lat: 3, lng: 4 });
  await member.call(api.eraseLocation);
  expect(await stored()).toEqual(nowhere);

  await share({ lat: 5, lng: 6 });
  await member.call(api.updateMe, { body: { sharesLocation: false } });
  await expect(share({ lat: 7, lng: 8 })).rejects.toThrow('location_sharing_off');
  expect(await stored()).toEqual(nowhere);
});
