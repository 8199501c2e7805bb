import { api, PREVIEW_SIZES } from '@pet-social/domain';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import sql from 'sql-template-tag';
import { expect, test, vi } from 'vitest';
import { TEST_PASSWORD } from '../testing/members';
import { Client } from '../client/client';
import { populate, PRIVATE, validRequest } from '../testing/every-route';
import { addCrowd, followedPet } from '../testing/followers';
import { uploadPhoto } from '../testing/media';
import { listenAs } from '../testing/socket';
import { everyFile, everyRow } from '../testing/stored-data';
import { serverForSuite, serverForTest } from '../testing/suite';
import { about, crowd, vouchFor } from '../testing/trust';
import { purgeOwner, ROWS_PER_BATCH } from './deletion';

const server = serverForSuite({ IN_MEMORY: '0' });

/** The owner of a world also takes the other side of everything: vouches, helps, blocks and reports. */
async function busyMember(on) {
  const world = await populate(on.url);
  const { owner, friend } = world;
  for (const name of ['setAvatar', 'giveVouch', 'reportAbuse', 'addLink', 'sendMagicLink', 'updatePet']) {
    await owner.call(api[name], validRequest(world, name));
  }
  const friendsPet = await friend.addPet({ name: 'Bramble' });
  const report = await friend.call(api.markLost, { ...validRequest(world, 'markLost'), ...about(friendsPet) });
  await owner.call(api.reportSighting, { ...validRequest(world, 'reportSighting'), ...about(report) });
  await friend.call(api.markFound, about(report));
  await friend.call(api.reportAbuse, { body: { subject: 'pet', subjectId: world.ids.pets, reason: 'scam' } });
  const [blocked, blocker] = await crowd(on, 2);
  await owner.call(api.blockOwner, about(blocked));
  await blocker.call(api.blockOwner, about(owner));
  await on.jobsDone();
  return { ...world, friendsPet };
}

test('after the purge no table, mail or file holds anything of the member', async () => {
  const own = await serverForTest({ IN_MEMORY: '0', RATE_LIMITS: 'on' });
  const { db, media, settings } = own.services;
  const { owner, friend, friendsPet, ids, sparePetId } = await busyMember(own);
  const filesOfOwner = Object.keys(await everyFile(media));
  await uploadPhoto(friend, friendsPet.id);
  await friend.call(api.sendMagicLink, { body: { email: friend.email } });
  const { authUserId } = await owner.call(api.getMe);
  const { owners: _friendId, ...recordIds } = ids;
  const marks = [
    ...[owner.id, owner.email, owner.handle, authUserId, sparePetId, ...Object.values(recordIds)],
    ...[PRIVATE.pushToken, PRIVATE.healthTitle, PRIVATE.home.homeLat, PRIVATE.location.lat],
    ...filesOfOwner.filter((key) => !key.includes('.')),
  ].map(String);

  async function marksFound() {
    const outbox = join(settings.DATA_DIR, 'outbox');
    const mail = await Promise.all((await readdir(outbox)).map((name) => readFile(join(outbox, name), 'utf8')));
    const places = { ...(await everyRow(db, 'public', 'pgboss')), mail, files: Object.keys(await everyFile(media)) };
    return Object.entries(places).flatMap(([place, lines]) =>
      marks.filter((mark) => lines.join().includes(mark)).map((mark) => ({ place, mark })),
    );
  }

  expect(new Set((await marksFound()).map(({ mark }) => mark))).toEqual(new Set(marks));
  await owner.call(api.deleteMe);
  await own.jobsDone();
  expect(await marksFound()).toEqual([]);

  expect(Object.keys(await everyFile(media))).toHaveLength(1 + PREVIEW_SIZES.length);
  expect(await readdir(join(settings.DATA_DIR, 'outbox'))).toHaveLength(1);
  expect(await friend.call(api.getMe)).toMatchObject({ petCount: 2, vouchCount: 0 });
});

test('before the purge has run, the member is gone for everyone, and counts and badges are corrected', async () => {
  const { owner, friend, ids } = await busyMember(server);
  await vouchFor(friend, await crowd(server, 4));
  expect((await friend.call(api.getMe)).badges).toContain('vouched');
  const { url } = await friend.call(api.getMedia, { params: { id: ids.media } });
  const { closed } = await listenAs(owner);

  let releasePurge;
  const held = new Promise((resolve) => (releasePurge = resolve));
  const { run } = purgeOwner;
  vi.spyOn(purgeOwner, 'run').mockImplementationOnce((...given) => held.then(() => run(...given)));
  await owner.call(api.deleteMe);
  try {
    await closed;
    expect((await owner.callForError(api.getMe)).status).toBe(401);
    expect((await friend.callForError(api.getOwner, about(owner))).status).toBe(404);
    expect((await friend.callForError(api.getPet, { params: { id: ids.pets } })).status).toBe(404);
    expect((await fetch(server.url + url)).status).toBe(404);
    expect(await friend.call(api.getMe)).toMatchObject({ vouchCount: 4, badges: [] });
    const lists = ['listFeed', 'listFollowing', 'listNotifications', 'listLostReports', 'listLinkRequests'];
    for (const name of [...lists, 'listRecentPets', 'listMyPets']) {
      expect(JSON.stringify(await friend.call(api[name])), name).not.toMatch(new RegExp(`${owner.id}|${ids.pets}`));
    }
    const { items } = await friend.call(api.listMyPets);
    for (const pet of items) expect((await friend.call(api.getPet, about(pet))).followerCount).toBe(0);
    await server.visitor.call(api.signUp, { body: { email: owner.email, password: TEST_PASSWORD } });
  } finally {
    releasePurge();
  }
  await server.jobsDone();
  await server.visitor.call(api.logIn, { body: { email: owner.email, password: TEST_PASSWORD } });
  expect((await server.member({ handle: owner.handle })).id).not.toBe(owner.id);
});

test('an account that never finished Owner Setup can be deleted', async () => {
  const body = { email: 'unfinished@example.test', password: TEST_PASSWORD };
  await new Client(server.url, (await server.visitor.call(api.signUp, { body })).token).call(api.deleteMe);
  expect(await server.services.db.run(sql`select from accounts where email = ${body.email}`)).toBe(0);
});

test('a pet with more followers than one batch is purged too', async () => {
  const { owner, pet, edit } = await followedPet(server);
  await addCrowd(server, pet.id, ROWS_PER_BATCH * 2);
  await edit({ bio: 'Famous' });
  await owner.call(api.deleteMe);
  await server.jobsDone();
  const rows = Object.values(await everyRow(server.services.db, 'public')).flat();
  expect(rows.filter((row) => row.includes(pet.id) || row.includes(owner.id))).toEqual([]);
});
