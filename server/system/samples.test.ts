import { api } from '@pet-social/domain';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { TEST_PASSWORD } from '../src/testing/members';
import { Client } from '../src/client/client';
import { runAdmin } from '../src/testing/process';
import { DATABASES, storageForSuite } from '../src/testing/storage';
import { serverForTest } from '../src/testing/suite';

const SAMPLES = join(import.meta.dirname, '..', 'samples');
const storage = storageForSuite();

const cases = readdirSync(SAMPLES).flatMap((release) => DATABASES.map((database) => [release, database]));

test.each(cases)('the data of release %s still opens: %s', async (release, database) => {
  const env = await storage.fresh(database);
  expect(await runAdmin(env, 'restore', join(SAMPLES, release))).toMatchObject({ code: 0 });
  const { url, visitor } = await serverForTest(env);
  const members = JSON.parse(readFileSync(join(SAMPLES, release, 'made-up-members.json'), 'utf8'));
  const logIn = async (email) =>
    new Client(url, (await visitor.call(api.logIn, { body: { email, password: TEST_PASSWORD } })).token);
  const [owner, friend] = [await logIn(members.owner), await logIn(members.friend)];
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
