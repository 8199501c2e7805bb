import { api } from '@pet-social/domain';
import { describe, expect, test } from 'vitest';
import { TEST_PASSWORD } from './testing/members';
import { Client } from './client/client';
import { CALLED_BY_FRIEND, ENDPOINTS, FOR_MODERATORS, populate, validRequest } from './testing/every-route';
import { serverForSuite } from './testing/suite';
import { moderator } from './testing/trust';

const server = serverForSuite();

// Named here and not read from the table, so that opening a route takes two deliberate edits.
const OPEN_TO_VISITORS = [
  'signUp',
  'logIn',
  'sendMagicLink',
  'previewMagicLink',
  'redeemMagicLink',
  'downloadExport',
  'getHealth',
  'getAbout',
  'checkAccount',
  'getMediaFile',
  'getMediaThumbnail',
  'getMediaTile',
  'getMediaSmall',
];
const NEED_A_TOKEN = ['previewMagicLink', 'redeemMagicLink', 'redeemConfirmationLink', 'downloadExport'];
const guarded = ENDPOINTS.filter(([name]) => !OPEN_TO_VISITORS.includes(name));
const forMembers = guarded.filter(([name]) => !FOR_MODERATORS.includes(name));

test('the server has no route outside the table but the socket, the web build, unsubscribing and its own description', () => {
  const served = server.app.printRoutes({ commonPrefix: false }).match(/(?<=[(,] ?)(GET|POST|PUT|PATCH|DELETE)\b/g);
  const outside = ['GET /', 'GET /ws', 'GET /app/*', 'GET /openapi.json', 'GET /unsubscribe', 'POST /unsubscribe'];
  for (const [method, url] of outside.map((route) => route.split(' '))) {
    expect(server.app.hasRoute({ method, url }), url).toBe(true);
  }
  for (const [name, { method, path }] of ENDPOINTS) expect(server.app.hasRoute({ method, url: path }), name).toBe(true);
  expect(served).toHaveLength(ENDPOINTS.length + outside.length);
});

describe('the sample requests are sound: each route accepts its own', () => {
  test.each(ENDPOINTS.filter(([name]) => !NEED_A_TOKEN.includes(name)))('%s', async (name, endpoint) => {
    const { caller, ...input } = validRequest(await populate(server.url), name);
    const response = await (FOR_MODERATORS.includes(name) ? await moderator(server) : caller).send(endpoint, input);
    expect(response.ok, await response.text()).toBe(true);
  });
});

test('a visitor gets 401 everywhere, with or without a made-up token', async () => {
  const world = await populate(server.url);
  for (const visitor of [server.visitor, new Client(server.url, 'made-up')]) {
    for (const [name, endpoint] of guarded) {
      expect(await visitor.callForError(endpoint, validRequest(world, name)), name).toMatchObject({ status: 401 });
    }
  }
});

test('until Owner Setup, routes that need an owner say so', async () => {
  const world = await populate(server.url);
  const body = { email: 'unfinished@example.test', password: TEST_PASSWORD };
  const newcomer = new Client(server.url, (await server.visitor.call(api.signUp, { body })).token);
  for (const [name, endpoint] of guarded.filter(([, { access }]) => !access)) {
    const problem = await newcomer.callForError(endpoint, validRequest(world, name));
    expect(problem, name).toMatchObject({ status: 403, code: 'setup_required' });
  }
});

test('only a moderator can see or handle reports', async () => {
  const world = await populate(server.url);
  const moderation = guarded.filter(([, { path }]) => path.startsWith('/moderation'));
  expect(moderation.map(([name]) => name)).toEqual(FOR_MODERATORS);
  for (const [name, endpoint] of moderation) {
    for (const member of [world.owner, world.friend]) {
      const error = await member.callForError(endpoint, validRequest(world, name));
      expect(error, name).toMatchObject({ status: 403, code: 'not_moderator' });
    }
  }
});

test.each([
  ['a member', () => server.member()],
  ['a moderator', () => moderator(server)],
])("%s cannot change another's records by their routes", async (_who, join) => {
  const world = await populate(server.url);
  const stranger = await join();
  await server.jobsDone();
  const reads = forMembers.filter(([, { method, response }]) => method === 'GET' && response);
  const withoutSignatures = (responses) => JSON.stringify(responses).replace(/(file|thumbnail)\?[^"]*/g, '');
  const readEverything = () =>
    Promise.all(reads.map(([name, endpoint]) => world.owner.call(endpoint, validRequest(world, name)))).then(
      withoutSignatures,
    );
  const before = await readEverything();

  // A follow, sighting, vouch or block is the caller's own record.
  const writes = forMembers.filter(
    ([name, { method, path }]) =>
      method !== 'GET' && path.includes(':id') && !path.startsWith('/owners') && !CALLED_BY_FRIEND.includes(name),
  );
  expect(writes.length).toBeGreaterThan(15);
  for (const [name, endpoint] of writes) {
    const { status } = await stranger.callForError(endpoint, validRequest(world, name));
    expect([403, 404], name).toContain(status);
  }
  expect(await readEverything()).toBe(before);
});
