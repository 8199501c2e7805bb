import { api } from '@pet-social/domain';
import { Readable } from 'node:stream';
import pino from 'pino';
import sql from 'sql-template-tag';
import { expect, test, vi } from 'vitest';
import { openDatabase } from '../src/lib/database/open';
import { readSettings } from '../src/lib/settings';
import { signUpMember } from '../src/testing/members';
import { Client } from '../src/client/client';
import { addCrowd } from '../src/testing/followers';
import { megabytes } from '../src/testing/memory';
import { listenAs } from '../src/testing/socket';
import { DATABASES, processForTest, storageForSuite } from '../src/testing/storage';
import { about } from '../src/testing/trust';
import { PATIENTLY } from '../src/testing/write-load';

const FULL = process.env.FAULT_RUN === 'full';
const SOCKETS = FULL ? 10_000 : 300;
const storage = storageForSuite();

/** Gives the pet its followers while the server is stopped. Each one's token is their account's id. */
async function signInCrowd(env, petId) {
  const { db, close } = await openDatabase(
    readSettings({ ...env, DATABASE_TIMEOUT_SECONDS: '600' }),
    pino({ level: 'silent' }),
  );
  await addCrowd({ services: { db, clock: () => new Date() } }, petId, SOCKETS);
  const sessions = await db.all(sql`
    insert into sessions (token_hash, account_id, created_at, last_used_at)
    select sha256(account_id::text::bytea), account_id, now(), now() from owners where pet_count = 0
    returning account_id as token`);
  await db.query({ text: 'analyze' });
  await close();
  return sessions.map(({ token }) => token);
}

test.each(DATABASES)(`one save reaches each of ${SOCKETS} followers' sockets once: %s`, async (database) => {
  const env = await storage.fresh(database);
  const first = await processForTest(env);
  const owner = await signUpMember(first.url);
  const pet = await owner.addPet();
  await first.stop();
  const tokens = await signInCrowd(env, pet.id);

  const server = await processForTest(env);
  const sockets = await Readable.from(tokens)
    .map((token) => listenAs(new Client(server.url, token)), { concurrency: 100 })
    .toArray();
  const savedAt = performance.now();
  await new Client(server.url, owner.token).call(api.updatePet, { ...about(pet), body: { bio: 'Famous' } });
  await vi.waitUntil(() => sockets.every(({ events }) => events.length > 0), PATIENTLY);
  const took = Math.round(performance.now() - savedAt);
  if (FULL) console.log(`All notified in ${took} ms, with at most ${Math.round(megabytes(server, 'peak'))} MB`);

  expect(await server.stop()).toBe(0);
  await Promise.all(sockets.map(({ closed }) => closed));
  expect(sockets.map(({ events }) => events.length)).toEqual(Array(SOCKETS).fill(1));
});
