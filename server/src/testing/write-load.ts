import { api, type Endpoint } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import sql from 'sql-template-tag';
import { expect, vi } from 'vitest';
import { fileKeys } from '../files/keys';
import { signUpMember } from './members';
import { Client, type Member, type TestInput } from '../client/client';
import { fileForm } from '../client/uploads';
import { makePhoto } from './media';
import { everyFile } from './stored-data';
import { serverForTest } from './suite';

const WRITERS = 6;
const FOLLOWERS = 3;
const MAX_PETS_EACH = 5000;
const RETRY_MS = 100;
const MAX_TRIES = 1500;

export const PATIENTLY = { timeout: 120_000, interval: 50 };

export interface WriteLoad {
  /** The server to call. While this is pending, callers wait. */
  target: Promise<{ url: string }>;
  tally: { acknowledged: number; cutOff: number; unavailable: number; petIds: string[] };
  /** Waits until about this many more writes have been acknowledged. */
  progress(writes: number): Promise<void>;
  /** Lets each writer finish its pet. Rejects if any write got a response other than success or 503. */
  finish(): Promise<void>;
}

/** Owners each create a pet, gain followers, edit its bio and add a photo, over and over. Like the app, they retry. */
export async function startWriteLoad(url: string): Promise<WriteLoad> {
  const members = await Promise.all(Array.from({ length: WRITERS + FOLLOWERS }, () => signUpMember(url)));
  const followers = members.splice(WRITERS);
  const photo = await makePhoto({ width: 64, height: 48 });
  const tally: WriteLoad['tally'] = { acknowledged: 0, cutOff: 0, unavailable: 0, petIds: [] };
  let finishing = false;

  async function write({ token }: Member, endpoint: Endpoint, input: TestInput): Promise<void> {
    for (let tries = 0; tries < MAX_TRIES; tries++) {
      const response = await new Client((await load.target).url, token)
        .send(endpoint, input)
        .then(async (response) => ({ status: response.status, text: await response.text() }))
        .catch(() => void tally.cutOff++);
      if (response && response.status < 300) return void tally.acknowledged++;
      if (response && response.status !== 503) throw new Error(`${endpoint.summary}: ${response.text}`);
      if (response) tally.unavailable++;
      await sleep(RETRY_MS);
    }
    throw new Error(`${endpoint.summary}: the server never came back`);
  }

  async function keepWriting(owner: Member): Promise<void> {
    for (let count = 0; count < MAX_PETS_EACH && !finishing; count++) {
      const params = { id: randomUUID() };
      await write(owner, api.createPet, { body: { ...params, name: 'Quill', speciesName: 'Hedgehog' } });
      for (const follower of followers) await write(follower, api.followPet, { params });
      await write(owner, api.updatePet, { params, body: { bio: `The bio of ${params.id}` } });
      await write(owner, api.uploadMedia, { params, body: fileForm(photo, { id: randomUUID() }) });
      tally.petIds.push(params.id);
    }
  }

  const load: WriteLoad = {
    target: Promise.resolve({ url }),
    tally,
    async progress(writes) {
      const goal = tally.acknowledged + writes;
      await Promise.race([writing, vi.waitUntil(() => tally.acknowledged >= goal, { ...PATIENTLY, interval: 5 })]);
    },
    async finish() {
      finishing = true;
      await writing;
    },
  };
  const writing = Promise.all(members.map(keepWriting)).finally(() => (finishing = true));
  return load;
}

/** Opens the data that a load left, and finds each write, count, notification and file exactly once. */
export async function expectNothingLost(env: NodeJS.ProcessEnv, { tally }: WriteLoad): Promise<void> {
  const { services, jobsDone } = await serverForTest(env);
  const { db, media } = services;
  await jobsDone();
  const pets = await db.all(sql`
    select p.id, p.bio, p.completeness, p.follower_count as followers, p.photo_count as photos,
           count(n.id) as notifications, count(distinct n.owner_id) as notified
    from pets p left join notifications n on n.pet_id = p.id and n.kind = 'pet_updated' group by p.id order by p.id`);
  const delivered = { followers: FOLLOWERS, notifications: FOLLOWERS, notified: FOLLOWERS };
  expect(pets).toEqual(
    tally.petIds.toSorted().map((id) => ({ id, bio: `The bio of ${id}`, completeness: 45, photos: 1, ...delivered })),
  );

  const keys = await db.one<{ kept: string[]; discarded: string[] }>(sql`
    select array(select storage_key from media) as kept, array(select storage_key from discarded_files) as discarded`);
  const awaitingSweep = new Set(keys.discarded.flatMap(fileKeys));
  const files = Object.entries(await everyFile(media)).filter(([key]) => !awaitingSweep.has(key));
  expect(files.map(([key]) => key).sort()).toEqual(keys.kept.flatMap(fileKeys).sort());
  // Every upload was the same photo, so each size has one content unless a file was cut off.
  const variants = new Set(files.map(([key, contents]) => `${key.split('.')[1]} ${contents}`));
  expect(variants.size).toBe(fileKeys('any').length);
}
