import { api, socketEvent } from '@pet-social/domain';
import { expect, test } from 'vitest';
import { TEST_PASSWORD } from '../testing/members';
import { CALLED_BY_FRIEND, ENDPOINTS, populate, PRIVATE, validRequest } from '../testing/every-route';
import { listenAs } from '../testing/socket';
import { serverForSuite } from '../testing/suite';
import { about, lostAndSeen, moderator } from '../testing/trust';

const server = serverForSuite();

const PRIVATE_FIELD = /email|home_?l|last_?l|radius|push_?token|auth_?user|account_?id|recipient/i;

async function secretsOf({ owner }) {
  const { email, authUserId } = await owner.call(api.getMe);
  const places = [...Object.values(PRIVATE.home), ...Object.values(PRIVATE.location)];
  // Cut to four decimals, which is more than the seconds of a timestamp have.
  return [email, authUserId, PRIVATE.pushToken, ...places.map((degrees) => String(degrees).slice(0, 7))];
}

/** The names of the private fields in a JSON text, at any depth, outside the reader's own records. */
function privateFieldsIn(json, reader) {
  const found = [];
  JSON.parse(json, function (name, value) {
    const isOwn = this.id === reader.id || 'token' in this;
    if (PRIVATE_FIELD.test(name) && !isOwn) found.push(name);
    return value;
  });
  return found;
}

function expectNothingPrivate(text, secrets, reader) {
  for (const secret of secrets) expect(text).not.toContain(secret);
  // An error names the fields of the reader's own request.
  if (text.startsWith('{') && !JSON.parse(text).errors) expect(privateFieldsIn(text, reader)).toEqual([]);
}

/** Gives the owner a place in the friend's lists: as a voucher, a helper and the sender of a request. */
async function entangle({ owner, friend, sparePetId }) {
  const pet = await friend.addPet();
  await owner.call(api.giveVouch, about(friend));
  await owner.call(api.addLink, { params: { id: sparePetId }, body: { petId: pet.id, relation: 'sibling' } });
  const report = await lostAndSeen(friend, pet, [owner]);
  await server.jobsDone();
  return report;
}

test("the check itself notices each private detail in the owner's own record", async () => {
  const world = await populate(server.url);
  const own = JSON.stringify({ ...(await world.owner.call(api.getMe)), at: PRIVATE.location });
  for (const secret of await secretsOf(world)) expect(own).toContain(secret);
  expect(privateFieldsIn(own, world.friend).sort()).toEqual([
    'alertRadiusKm',
    'authUserId',
    'email',
    'emailConfirmed',
    'emailDigest',
    'emailUrgent',
    'homeLat',
    'homeLng',
    'lastLat',
    'lastLng',
    'pushToken',
  ]);
});

/** The requests to one route that could bring back something of the owner's. */
function requestsAboutOwner(world, friendsReport, name) {
  const { owner, friend } = world;
  const request = validRequest(world, name);
  const aimed = api[name].path.startsWith('/owners') ? { ...request, ...about(owner) } : request;
  const special = {
    // With the owner's password, the caller would be the owner.
    logIn: [{ body: { email: friend.email, password: TEST_PASSWORD } }],
    search: [aimed, { query: { q: owner.handle, scope: 'owner' } }],
    listSightings: [aimed, about(friendsReport)],
    listVouches: [aimed, about(friend)],
  };
  return special[name] ?? [aimed];
}

test.each(ENDPOINTS)('%s shows another member nothing private', async (name, endpoint) => {
  const world = await populate(server.url);
  const secrets = await secretsOf(world);
  const requests = requestsAboutOwner(world, await entangle(world), name);
  for (const reader of [world.friend, await moderator(server)]) {
    for (const request of requests) {
      const response = await reader.send(endpoint, request);
      expect(response.status).toBeLessThan(500);
      expectNothingPrivate(await response.text(), secrets, reader);
    }
  }
});

test("nothing that another member reads, not even a distance, depends on the owner's places or radius", async () => {
  const world = await populate(server.url);
  const friendsReport = await entangle(world);
  const reads = ENDPOINTS.filter(([, { method, response }]) => method === 'GET' && response).flatMap(
    ([name, endpoint]) =>
      requestsAboutOwner(world, friendsReport, name).map((request) => async () => {
        const text = await (await world.friend.send(endpoint, request)).text();
        return `${name} ${text.replace(/pass=[\w-]+/g, '')}`;
      }),
  );
  const readEverything = () => Promise.all(reads.map((read) => read()));

  const before = await readEverything();
  await world.owner.call(api.updateMe, { body: { homeLat: -33.9, homeLng: 18.4, alertRadiusKm: 37, pushToken: null } });
  await world.owner.call(api.shareLocation, { body: { lat: 35.7, lng: 139.7 } });
  expect(await readEverything()).toEqual(before);
});

test('no socket event shows another member anything private', async () => {
  const world = await populate(server.url);
  const { friend } = world;
  const secrets = await secretsOf(world);
  const { events } = await listenAs(friend);

  await entangle(world);
  const ownersWrites = ENDPOINTS.filter(
    ([name, { method, access }]) => ['POST', 'PATCH'].includes(method) && !access && !CALLED_BY_FRIEND.includes(name),
  );
  for (const [name, endpoint] of ownersWrites) {
    await world.owner.send(endpoint, validRequest(world, name));
    await server.jobsDone();
  }
  await friend.call(api.markNotificationsRead);

  // A heartbeat is empty, and `changed` goes only to the writer's own devices.
  const everyType = socketEvent.options
    .map(({ shape }) => shape.type.value)
    .filter((type) => !['heartbeat', 'changed'].includes(type));
  await expect.poll(() => ['ready', ...events.map(({ type }) => type)]).toEqual(expect.arrayContaining(everyType));
  for (const event of events) expectNothingPrivate(JSON.stringify(event), secrets, friend);
});
