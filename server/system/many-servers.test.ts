import { api } from '@pet-social/domain';
import { readdir } from 'node:fs/promises';
import { describe, expect, test, vi } from 'vitest';
import { PASSWORD_TRIES } from '../src/accounts/limits';
import { bucketForTest, hasSeaweedFs } from '../src/testing/bucket';
import { signUpMember } from '../src/testing/members';
import { Client } from '../src/client/client';
import { uploadFile } from '../src/client/uploads';
import { makeClip, uploadPhoto } from '../src/testing/media';
import { hasPostgres } from '../src/testing/postgres';
import { listenAs } from '../src/testing/socket';
import { folderForTest, processForTest, storageForSuite } from '../src/testing/storage';
import { about } from '../src/testing/trust';
import { PATIENTLY } from '../src/testing/write-load';

const storage = storageForSuite();

/** Started together on an empty database, so that they also race to migrate it. They share no folder. */
async function twoServers(settings = {}) {
  const env = { ...(await storage.fresh('PostgreSQL')), ...settings };
  const folders = [env.DATA_DIR, await folderForTest()];
  return Promise.all(folders.map(async (DATA_DIR) => ({ ...(await processForTest({ ...env, DATA_DIR })), DATA_DIR })));
}

const at = (server, member) => new Client(server.url, member.token);
const bytesAt = async (address, options) => Buffer.from(await (await fetch(address, options)).arrayBuffer());

describe.skipIf(!hasPostgres())('two servers on one database', () => {
  test('a save on one reaches sockets on both, once, and a log-out on one closes them on both', async () => {
    const [one, other] = await twoServers();
    const [owner, follower] = [await signUpMember(one.url), await signUpMember(other.url)];
    const pet = await owner.addPet();
    await follower.call(api.followPet, about(pet));
    const sockets = [await listenAs(follower), await listenAs(at(one, follower))];

    await owner.call(api.updatePet, { ...about(pet), body: { bio: 'Saved on one server' } });
    await at(other, owner).call(api.updatePet, { ...about(pet), body: { breed: 'Saved on the other' } });
    await vi.waitUntil(() => sockets.every(({ events }) => events.length > 0), PATIENTLY);
    expect((await follower.call(api.listNotifications)).items).toHaveLength(1);

    await at(one, follower).call(api.logOut);
    expect((await follower.callForError(api.getMe)).status).toBe(401);
    for (const { events, closed } of sockets) {
      await closed;
      expect(events).toMatchObject([{ type: 'notification.created', data: { refId: pet.id } }]);
    }
  });

  test('a rate limit counts the tries on both', async () => {
    const servers = await twoServers({ RATE_LIMITS: 'on' });
    const body = { email: 'a@example.test', password: 'a wrong guess' };
    const guess = async (count) => (await new Client(servers[count % 2].url).callForError(api.logIn, { body })).status;
    for (let count = 0; count < PASSWORD_TRIES.allowed; count++) expect(await guess(count)).toBe(401);
    expect([await guess(0), await guess(1)]).toEqual([429, 429]);
  });

  test.skipIf(!hasSeaweedFs())('a photo or video uploaded to one is served by the other', async () => {
    const [one, other] = await twoServers((await bucketForTest()).env);
    const owner = await signUpMember(one.url);
    const pet = await owner.addPet();
    const photo = await uploadPhoto(owner, pet.id);
    const video = await uploadFile(owner, pet.id, await makeClip());
    const whole = await bytesAt(one.url + video.url);
    await one.stop();

    expect(await bytesAt(other.url + photo.url)).toHaveLength(photo.sizeBytes);
    expect((await bytesAt(other.url + photo.thumbnailUrl)).toString('latin1', 8, 12)).toBe('WEBP');
    const part = await bytesAt(other.url + video.url, { headers: { range: 'bytes=100-199' } });
    expect(part).toEqual(whole.subarray(100, 200));
    expect(await readdir(other.DATA_DIR)).toEqual([]);
  });
});
