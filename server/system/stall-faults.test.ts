import { api } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { expect, test, vi } from 'vitest';
import { hasPostgres } from '../src/testing/postgres';
import { listenAs } from '../src/testing/socket';
import { proxyForTest } from '../src/testing/stalling-proxy';
import { storageForSuite } from '../src/testing/storage';
import { serverForTest } from '../src/testing/suite';
import { about, vouchFor } from '../src/testing/trust';
import { PATIENTLY } from '../src/testing/write-load';

const storage = storageForSuite();
/** The full run waits out the real timeouts. */
const DATABASE_TIMEOUT_SECONDS = process.env.FAULT_RUN === 'full' ? '' : '2';

test.skipIf(!hasPostgres())('a stalled PostgreSQL gets 503, and every dead connection is replaced', async () => {
  vi.spyOn(console, 'error').mockReturnValue();
  const env = await storage.fresh('PostgreSQL');
  const proxy = await proxyForTest(env.DATABASE_URL);
  const server = await serverForTest({ ...env, DATABASE_URL: proxy.url, DATABASE_TIMEOUT_SECONDS });
  const [member, voucher] = await Promise.all([server.member(), server.member()]);
  const newPet = { body: { name: 'Quill', speciesName: 'Hedgehog' } };

  proxy.stallsNew = true;
  proxy.stallOpen();
  const stalledAt = performance.now();
  const burst = Array.from({ length: 30 }, () => member.send(api.createPet, newPet));
  for (const { status, headers } of await Promise.all([...burst, member.send(api.getHealth)])) {
    expect([status, headers.has('retry-after')]).toEqual([503, true]);
  }
  console.log(`PostgreSQL stalled: 31 requests got 503 within ${Math.round(performance.now() - stalledAt)} ms`);
  proxy.stallsNew = false;

  // A failover: the whole pool and the listening connection are dead, and new connections work.
  const { db } = server.services;
  await vi.waitFor(() => Promise.all(Array.from({ length: 10 }, () => db.run(sql`select pg_sleep(0.1)`))), PATIENTLY);
  const { closed } = await listenAs(member);
  proxy.stallOpen();
  expect((await member.send(api.getMe)).status).toBe(503);
  for (let count = 0; count < 10; count++) await member.call(api.getMe);
  expect(await closed).toBe(1013);

  const { events } = await vi.waitFor(async () => {
    const listening = await listenAs(member);
    await server.services.events.publish(db, [{ type: 'send', ownerIds: [member.id], event: { type: 'ready' } }]);
    await vi.waitUntil(() => listening.events.pop());
    return listening;
  }, PATIENTLY);
  await vouchFor(member, [voucher]);
  await expect.poll(() => events).toMatchObject([{ data: { kind: 'vouch_received' } }]);
});

test('an embedded database that stops responding is restarted, with all that it had committed', async () => {
  vi.spyOn(console, 'error').mockReturnValue();
  const server = await serverForTest({ ...(await storage.fresh('embedded')), DATABASE_TIMEOUT_SECONDS });
  const owner = await server.member();
  const pet = await owner.addPet({ bio: 'Committed' });

  const hanging = server.services.db.transaction(async (tx) => {
    await tx.run(sql`update pets set bio = 'Never committed'`);
    await tx.query({ text: 'do $$ begin loop end loop; end $$' });
  });
  await expect(hanging).rejects.toThrow('did not respond');
  expect((await vi.waitFor(() => owner.call(api.getPet, about(pet)), PATIENTLY)).bio).toBe('Committed');
  expect(server.logLines.join()).toContain('did not respond');
});
