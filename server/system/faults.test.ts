import { api } from '@pet-social/domain';
import fc from 'fast-check';
import { once } from 'node:events';
import { expect, test, vi } from 'vitest';
import { bucketForTest, hasSeaweedFs } from '../src/testing/bucket';
import { signUpMember } from '../src/testing/members';
import { uploadPhoto } from '../src/testing/media';
import { hasPostgres } from '../src/testing/postgres';
import { listenAs } from '../src/testing/socket';
import { DATABASES, processForTest, storageForSuite } from '../src/testing/storage';
import { about, vouchFor } from '../src/testing/trust';
import { expectNothingLost, PATIENTLY, startWriteLoad } from '../src/testing/write-load';

const { KILLS, RESTARTS } = process.env.FAULT_RUN === 'full' ? { KILLS: 50, RESTARTS: 5 } : { KILLS: 3, RESTARTS: 1 };
const storage = storageForSuite();

async function finishAndCheck(title, env, server, load) {
  await load.finish();
  expect(await server.stop()).toBe(0);
  await expectNothingLost(env, load);
  const { acknowledged, cutOff, unavailable, petIds } = load.tally;
  console.log(`${title}: ${acknowledged} writes to ${petIds.length} pets; ${cutOff} cut off, ${unavailable} got 503`);
}

test.each(DATABASES)(`${KILLS} kills under load lose nothing and notify nobody twice: %s`, async (database) => {
  const env = await storage.fresh(database);
  let server = await processForTest(env);
  const load = await startWriteLoad(server.url);
  for (const writes of fc.sample(fc.integer({ min: 10, max: 150 }), { seed: 9, numRuns: KILLS, unbiased: true })) {
    await load.progress(writes);
    load.target = server.stop('SIGKILL').then(() => processForTest(env));
    server = await load.target;
  }
  await finishAndCheck(`${KILLS} kills, ${database}`, env, server, load);
  expect(load.tally.cutOff).toBeGreaterThan(0);
});

test.skipIf(!hasPostgres())(
  'while PostgreSQL is away requests get 503, and the server recovers by itself',
  async () => {
    const env = await storage.fresh('PostgreSQL');
    const server = await processForTest(env);
    const load = await startWriteLoad(server.url);
    const member = await signUpMember(server.url);

    for (let restart = 0; restart < RESTARTS; restart++) {
      await load.progress(100);
      const { closed } = await listenAs(member);
      await storage.postgres.stop(restart % 2 ? 'fast' : 'immediate');
      for (const endpoint of [api.getHealth, api.getMe]) {
        const { status, headers } = await member.send(endpoint);
        expect([status, headers.has('retry-after')]).toEqual([503, true]);
      }
      await storage.postgres.start();
      // It may have missed events, so it is asked to reconnect and refetch.
      await closed;
    }

    await vi.waitFor(async () => {
      const { socket, events, closed } = await listenAs(member);
      await Promise.all([
        Promise.race([once(socket, 'message'), closed]),
        vouchFor(member, [await signUpMember(server.url)]),
      ]);
      expect(events).toMatchObject([{ data: { kind: 'vouch_received' } }]);
    }, PATIENTLY);
    await finishAndCheck(`${RESTARTS} restarts of PostgreSQL`, env, server, load);
  },
);

test.skipIf(!hasSeaweedFs())('while the media store is away only media fails, and deletions catch up', async () => {
  const bucket = await bucketForTest();
  const env = { ...(await storage.fresh(DATABASES.at(-1))), ...bucket.env };
  const server = await processForTest(env);
  const load = await startWriteLoad(server.url);
  const member = await signUpMember(server.url);
  const pet = await member.addPet();
  const { url } = await uploadPhoto(member, pet.id);
  await load.progress(100);

  await bucket.stop();
  expect((await fetch(server.url + url)).status).toBe(503);
  await expect(uploadPhoto(member, pet.id)).rejects.toThrow('storage_unavailable');
  expect((await member.call(api.listGallery, about(pet))).items).toHaveLength(1);
  await member.call(api.deletePet, about(pet));

  await bucket.start();
  await load.progress(100);
  await finishAndCheck('The media store killed', env, server, load);
});
