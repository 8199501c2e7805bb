// A restore builds the schema of the release that made the backup. So each test starts this release on the data folder,
// or the PostgreSQL database, that the older one would have left.
import { api } from '@pet-social/domain';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { Client } from '../src/client/client';
import { TEST_PASSWORD } from '../src/testing/members';
import { runAdmin } from '../src/testing/process';
import { sendRecorded } from '../src/testing/recorded-requests';
import { DATABASES, storageForSuite } from '../src/testing/storage';
import { serverForTest } from '../src/testing/suite';

const SAMPLES = join(import.meta.dirname, '..', 'samples');
const storage = storageForSuite();

const releases = readdirSync(SAMPLES).filter((name) => !name.endsWith('.jsonl'));
const cases = releases.flatMap((release) => DATABASES.map((database) => [release, database]));
const readSample = (...path) => readFileSync(join(SAMPLES, ...path), 'utf8');

async function upgradeFrom(release, database) {
  const env = await storage.fresh(database);
  expect(await runAdmin(env, 'restore', join(SAMPLES, release))).toMatchObject({ code: 0 });
  // The clock goes on from the backup, so nothing in it has expired.
  const { createdAt } = JSON.parse(readSample(release, 'manifest.json'));
  const { url, visitor } = await serverForTest(env, new Date(createdAt));
  const members = JSON.parse(readSample(release, 'made-up-members.json'));
  const logIn = async (email) =>
    new Client(url, (await visitor.call(api.logIn, { body: { email, password: TEST_PASSWORD } })).token);
  return { url, members, owner: await logIn(members.owner), friend: await logIn(members.friend) };
}

/** Replaces each value that is not an object or a list. */
const mapValues = (json, replace) =>
  JSON.parse(JSON.stringify(json ?? null), (key, value) => (typeof value === 'object' ? value : replace(value, key)));

/** A client can rely on all that a read returns, apart from addresses' signatures and ports, and the wording of sentences. */
const contentOf = (response) =>
  mapValues(response, (value, key) => {
    if (key === 'text' || key === 'publicUrl') return typeof value;
    return String(value).startsWith('/media/') ? value.split('?')[0] : value;
  });

/** What a write returns has new ids and times, so only its fields and their types are compared. */
const shapeOf = (response) => mapValues(response, (value) => typeof value);

test.each(cases)('the requests of release %s get the responses that they got then: %s', async (release, database) => {
  const { url, ...callers } = await upgradeFrom(release, database);
  for (const line of readSample(`${release}.requests.jsonl`).trim().split('\n')) {
    const recorded = JSON.parse(line);
    const { status, response } = await sendRecorded(url, callers[recorded.caller].token, recorded);
    const comparable = recorded.method === 'GET' ? contentOf : shapeOf;
    expect
      .soft({ status, response: comparable(response) }, `${recorded.method} ${recorded.path}`)
      .toMatchObject({ status: recorded.status, response: comparable(recorded.response) });
  }
});

test.each(cases)('the data of release %s works with what came later: %s', async (release, database) => {
  const { url, members, owner, friend } = await upgradeFrom(release, database);
  const params = { id: members.ids.pets };

  expect(await owner.call(api.getMe)).toMatchObject({ petCount: 2, vouchCount: 1 });
  expect(await friend.call(api.getPet, { params })).toMatchObject({
    name: 'Quill',
    completeness: 65,
    followerCount: 1,
  });
  const hedgehogs = await friend.readAll(api.search, { query: { q: 'hedge', scope: 'breed' } });
  expect(hedgehogs.map(({ name }) => name)).toEqual(['Moss', 'Quill', 'Quill']);
  expect((await friend.call(api.listFeed)).items).not.toEqual([]);
  expect((await owner.call(api.getFamily, { params })).links).toHaveLength(1);
  expect((await friend.call(api.listHealthEntries, { params })).items).toEqual([]);
  const { items } = await owner.call(api.listHealthEntries, { params });
  expect(items).toMatchObject([{ date: '2024-05-17' }]);
  expect((await fetch(url + items[0].beforeMedia.url)).status).toBe(200);
  expect((await owner.call(api.updatePet, { params, body: { habits: ['Digs'] } })).completeness).toBe(75);
});
