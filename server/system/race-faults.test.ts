// Only PostgreSQL has races: the embedded database runs one transaction at a time.
import { api } from '@pet-social/domain';
import fc from 'fast-check';
import pLimit from 'p-limit';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { purgeOwner } from '../src/accounts/deletion';
import { BusyCommunity } from '../src/testing/busy-community';
import { OPERATIONS } from '../src/testing/mixed-operations';
import { hasPostgres } from '../src/testing/postgres';
import { DAY } from '../src/testing/server';
import { storageForSuite } from '../src/testing/storage';
import { serverForTest } from '../src/testing/suite';
import { about, lostAndSeen } from '../src/testing/trust';

const { MEMBERS, OPERATION_COUNT } =
  process.env.FAULT_RUN === 'full' ? { MEMBERS: 30, OPERATION_COUNT: 20_000 } : { MEMBERS: 10, OPERATION_COUNT: 2000 };
const storage = storageForSuite();
const AT_ONCE = 12;
const OPERATIONS_PER_CHECK = 500;

const step = fc.record({
  operation: fc.oneof(...OPERATIONS.map(([weight, operation]) => ({ weight, arbitrary: fc.constant(operation) }))),
  choices: fc.array(fc.nat(), { minLength: 8, maxLength: 8 }),
});

/** A deadlock that was retried, or a job that failed, is logged though no member sees it. */
const warningsOf = ({ logLines }) =>
  logLines
    .map((line) => JSON.parse(line))
    .flatMap(({ level, msg, err }) => (level >= 40 ? `${msg}: ${err?.message}` : []));

async function expectPetCountsToMatch(owner, pet) {
  const lengthOf = async (endpoint, record) => (await owner.readAll(endpoint, about(record))).length;
  expect(await owner.call(api.getPet, about(pet))).toMatchObject({
    followerCount: await lengthOf(api.listFollowers, pet),
    ownerOnly: {
      photoCount: await lengthOf(api.listGallery, pet),
      achievementCount: await lengthOf(api.listAchievements, pet),
    },
  });
  for (const card of await owner.readAll(api.listPetUpdates, about(pet))) {
    expect(card.heartCount).toBe(await lengthOf(api.listHearts, card));
  }
}

async function expectCountsToMatch({ moderator: outsider }, member) {
  const pets = await outsider.readAll(api.listOwnerPets, about(member));
  const vouches = await outsider.readAll(api.listVouches, about(member));
  const profile = await outsider.call(api.getOwner, about(member));
  expect(profile).toMatchObject({
    petCount: pets.length,
    vouchCount: vouches.length,
    establishedVouchCount: vouches.filter(({ voucher }) => voucher.isEstablished).length,
    howKnownCounts: { met: vouches.filter(({ howKnown }) => howKnown === 'met').length },
  });
  expect(profile.badges.includes('vouched')).toBe(vouches.length >= 5);
  expect(profile.helpedPetCount).toBeGreaterThanOrEqual((await outsider.readAll(api.listThanks, about(member))).length);

  const unread = (await member.readAll(api.listNotifications)).filter(({ read }) => !read);
  expect((await member.call(api.listNotifications)).unreadCount).toBe(Math.min(unread.length, 100));
  for (const pet of pets) await expectPetCountsToMatch(member, pet);
}

test.skipIf(!hasPostgres())(
  `${OPERATION_COUNT} mixed, simultaneous operations cause no error or deadlock, and every count equals its list`,
  async () => {
    const server = await serverForTest(await storage.fresh('PostgreSQL'));
    const community = await BusyCommunity.gather(server, MEMBERS);
    // Starting warns if the web app is not built.
    server.logLines.length = 0;
    const steps = fc.sample(step, { seed: 14, numRuns: OPERATION_COUNT, unbiased: true });

    while (steps.length > 0) {
      await pLimit(AT_ONCE).map(steps.splice(0, OPERATIONS_PER_CHECK), ({ operation, choices }) =>
        operation(community, (items) => items[choices.pop() % items.length]),
      );
      expect([...community.failures, ...warningsOf(server)]).toEqual([]);
      await server.jobsDone();
      // Before the suspensions are lifted, so that paused follows, hearts and vouches are checked too.
      const signedIn = await Promise.all(community.members.map(async (member) => (await member.send(api.getMe)).ok));
      const shown = community.members.filter((_, seat) => signedIn[seat]);
      await Promise.all(shown.map((member) => expectCountsToMatch(community, member)));
      // Notification windows close, and members become established.
      server.skip(4 * DAY);
    }
    expect(warningsOf(server)).toEqual([]);
    const rare = [api.removeHeart, api.acceptLink, api.markFound, api.hideReference, api.resolveReport, api.deleteMe];
    expect([...community.succeeded]).toEqual(expect.arrayContaining(rare));
  },
);

test.skipIf(!hasPostgres())('a pet is marked found while one of its reporters is being purged', async () => {
  const server = await serverForTest(await storage.fresh('PostgreSQL'));
  const { services } = server;
  const [owner, leaving, staying] = await Promise.all([server.member(), server.member(), server.member()]);
  const report = await lostAndSeen(owner, await owner.addPet(), [leaving, staying]);
  await server.jobsDone();

  let found;
  await services.db.transaction(async (db) => {
    await purgeOwner.run({ ...services, db }, { ownerId: leaving.id });
    found = owner.send(api.markFound, about(report));
    const waiting = sql`select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
    await expect.poll(() => services.db.run(waiting)).toBeGreaterThan(0);
  });

  expect((await found).status).toBe(200);
  expect((await staying.call(api.getOwner, about(staying))).badges).toEqual(['helper']);
});
