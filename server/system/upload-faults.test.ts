// Only the full fault run has these: one compares times, which a busy machine distorts, and the other takes minutes.
import { api } from '@pet-social/domain';
import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { uploadFile } from '../src/client/uploads';
import { makeGrainyGif, makeGrainyPhoto } from '../src/testing/grainy-photo';
import { makeClip, uploadPhoto } from '../src/testing/media';
import { signUpMember, TEST_PASSWORD } from '../src/testing/members';
import { megabytes } from '../src/testing/memory';
import { startSlowUpload } from '../src/testing/slow-upload';
import { folderForTest, processForTest } from '../src/testing/storage';

async function serverWithOwners(count) {
  const folder = await folderForTest();
  const server = await processForTest({ DATA_DIR: folder, RATE_LIMITS: 'off' });
  const owners = [];
  while (owners.length < count) {
    const owner = await signUpMember(server.url);
    owners.push({ owner, petId: (await owner.addPet()).id });
  }
  return { server, owners, scratch: () => readdir(join(folder, 'incoming')) };
}

/** The time that 9 in 10 log-ins stay under, for as long as `keepsGoing` says so. */
async function logInMs(member, keepsGoing) {
  const times = [];
  while (keepsGoing(times.length)) {
    const startedAt = performance.now();
    await member.call(api.logIn, { body: { email: member.email, password: TEST_PASSWORD } });
    times.push(performance.now() - startedAt);
    await sleep(50);
  }
  return Math.round(times.sort((a, b) => a - b)[Math.floor(times.length * 0.9)]);
}

describe.skipIf(process.env.FAULT_RUN !== 'full')('uploads', () => {
  test.for([
    ['4 GIFs of 25 MB', 4, () => makeGrainyGif(100)],
    ['20 photos of 12 megapixels', 20, () => makeGrainyPhoto(1, { width: 4000, height: 3000 })],
  ])('%s at once hold up no log-in, and take little memory', async ([burst, count, make]) => {
    const file = await make();
    const { server, owners } = await serverWithOwners(count);
    const [{ owner: member, petId }] = owners;
    await uploadPhoto(member, petId);
    const idleMs = await logInMs(member, (tries) => tries < 30);

    const before = megabytes(server, 'now');
    let [risen, isOver] = [0, false];
    const sampling = setInterval(() => (risen = Math.max(risen, Math.round(megabytes(server, 'now') - before))), 20);
    const uploads = Promise.all(owners.map(({ owner, petId }) => uploadFile(owner, petId, file)));
    const [busyMs] = await Promise.all([logInMs(member, () => !isOver), uploads.finally(() => (isOver = true))]);
    clearInterval(sampling);

    console.log(
      `${burst} (${file.length} bytes each): a log-in took ${busyMs} ms (idle ${idleMs}), memory rose by ${risen} MB`,
    );
    expect(risen).toBeLessThanOrEqual(300);
    expect(busyMs).toBeLessThanOrEqual(3 * idleMs);
  });

  test('20 silent ones are dropped with their files, and one at 11 KB/s succeeds', async () => {
    const { owners, scratch } = await serverWithOwners(1);
    const [{ owner, petId }] = owners;
    const clip = await makeClip({ bytes: 1_000_000 });
    const [honest, ...silent] = await Promise.all(
      Array.from({ length: 21 }, () => startSlowUpload(owner, petId, clip)),
    );
    const startedAt = performance.now();
    for (const upload of silent) upload.send(20_000);
    const dropped = Promise.all(silent.map(({ outcome }) => outcome)).finally(() =>
      console.log(`20 silent uploads were dropped within ${Math.round((performance.now() - startedAt) / 1000)} s`),
    );

    while (honest.send(11_000)) await sleep(1000);
    expect(await honest.outcome).toBe(201);
    expect(await dropped).toEqual(silent.map(() => 'dropped'));
    await expect.poll(scratch).toEqual([]);
  });
});
