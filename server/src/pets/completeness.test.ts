import { api, completenessOf, TRAIT_KEYS } from '@pet-social/domain';
import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { fileForm, uploadFile } from '../client/uploads';
import { makeClip, makePhoto, uploadPhoto } from '../testing/media';
import { serverForSuite } from '../testing/suite';
import { about } from '../testing/trust';

const server = serverForSuite();
let owner;
let other;
beforeAll(async () => {
  [owner, other] = await Promise.all([server.member(), server.member()]);
});

const ACHIEVEMENT = { title: 'First bath', date: '2024-05-01' };
const PRIVATE_ENTRY = { type: 'vaccination', title: 'Booster', date: '2024-05-01' };
const percentOf = async (pet) => (await other.call(api.getPet, about(pet))).completeness;

test('everyone sees the same percent, private entries included, and only the owner sees what makes it', async () => {
  const pet = await owner.addPet();
  await owner.call(api.createHealthEntry, { ...about(pet), body: PRIVATE_ENTRY });
  const own = await owner.call(api.getPet, about(pet));
  expect(own).toMatchObject({ completeness: 25, ownerOnly: { healthEntryCount: 1, achievementCount: 0 } });
  expect(await other.call(api.getPet, about(pet))).toMatchObject({ completeness: 25, ownerOnly: null });
  const tile = (await other.call(api.listRecentPets)).items.find(({ id }) => id === pet.id);
  expect(tile.completeness).toBe(25);
  expect(tile).not.toHaveProperty('ownerOnly');
});

test('only a gallery photo earns the cover, and the newest takes over from a deleted one', async () => {
  const pet = await owner.addPet();
  const clip = await uploadFile(owner, pet.id, await makeClip());
  const xRay = await uploadPhoto(owner, pet.id, { purpose: 'health' });
  await owner.callForError(api.uploadMedia, { ...about(pet), body: fileForm(Buffer.from('not a photo')) });
  for (const { id } of [clip, xRay, await uploadPhoto(owner, (await owner.addPet()).id)]) {
    expect((await owner.callForError(api.updatePet, { ...about(pet), body: { coverMediaId: id } })).status).toBe(400);
  }
  expect(await percentOf(pet)).toBe(15);

  const photos = [];
  while (photos.length < 3) photos.push(await uploadPhoto(owner, pet.id));
  for (const cover of [photos[0], photos[2], photos[1]]) {
    expect(await other.call(api.getPet, about(pet))).toMatchObject({ coverMediaId: cover.id, completeness: 30 });
    await owner.call(api.deleteMedia, about(cover));
  }
  expect(await percentOf(pet)).toBe(15);
});

test('an owner’s pets come least complete first, across pages', async () => {
  const keeper = await server.member();
  const extras = [{ habits: ['Naps'], tricks: ['Sit'] }, {}, { habits: ['Naps'] }];
  await Promise.all(Array.from({ length: 24 }, (_, index) => keeper.addPet(extras[index % 3])));
  const first = await keeper.call(api.listMyPets);
  const rest = await keeper.call(api.listMyPets, { query: { cursor: first.nextCursor } });
  const pets = [...first.items, ...rest.items];
  expect(pets.map(({ completeness }) => completeness)).toEqual([15, 25, 35].flatMap((each) => Array(8).fill(each)));
  expect(new Set(pets.map(({ id }) => id)).size).toBe(24);
});

test('a celebration is remembered for good, and followers hear nothing of it', async () => {
  const pet = await owner.addPet();
  await other.call(api.followPet, about(pet));
  await owner.call(api.celebratePet, about(pet));
  await owner.call(api.celebratePet, about(pet));
  await server.jobsDone();
  expect((await other.call(api.listNotifications)).items).toEqual([]);
  expect((await owner.call(api.listNotifications)).items).toMatchObject([{ kind: 'new_follower' }]);
  const edited = await owner.call(api.updatePet, { ...about(pet), body: { habits: [] } });
  expect(edited).toMatchObject({ updatedAt: pet.updatedAt, ownerOnly: { celebrated: true } });
});

const PARTS = {
  photo: { list: api.listGallery, add: api.uploadMedia, remove: api.deleteMedia },
  achievement: { list: api.listAchievements, add: api.createAchievement, remove: api.deleteAchievement },
  health: { list: api.listHealthEntries, add: api.createHealthEntry, remove: api.deleteHealthEntry },
};

const phrases = fc.array(fc.constantFrom('Naps', ' naps', '', 'Digs'), { maxLength: 2 });
const profileEdit = fc.record(
  {
    bio: fc.constantFrom('', 'x'.repeat(19), ` ${'x'.repeat(19)} `, 'x'.repeat(20), '🐾'.repeat(19), '🐾'.repeat(20)),
    traits: fc.array(fc.constantFrom(...TRAIT_KEYS.slice(0, 5)), { maxLength: 5 }),
    habits: phrases,
    tricks: phrases,
  },
  { requiredKeys: [] },
);
const part = fc.constantFrom(...Object.keys(PARTS));
const write = fc.oneof(
  fc.record({ edit: profileEdit }),
  fc.record({ add: part }),
  fc.record({ remove: part, pick: fc.nat(3) }),
  fc.record({ cover: fc.nat(3) }),
);

/** Every part as its own list has it, so that the check does not lean on the counts that the save uses. */
async function partsOf(pet) {
  const read = async ([name, { list }]) => [name, (await owner.call(list, about(pet))).items];
  return Object.fromEntries(await Promise.all(Object.entries(PARTS).map(read)));
}

test('after any saves and deletions, some at the same time, the stored percent is the rule’s', async () => {
  const photo = await makePhoto({ width: 16, height: 16 });
  const newBody = (name) => ({ photo: fileForm(photo), achievement: ACHIEVEMENT, health: PRIVATE_ENTRY })[name];

  async function perform(pet, parts, { edit, add, remove, pick, cover }) {
    if (edit) return owner.call(api.updatePet, { ...about(pet), body: edit });
    if (add) return owner.call(PARTS[add].add, { ...about(pet), body: newBody(add) });
    const items = parts[remove ?? 'photo'];
    const item = items[(pick ?? cover) % items.length];
    if (!item) return;
    const { status } = await (remove
      ? owner.send(PARTS[remove].remove, about(item))
      : owner.send(api.updatePet, { ...about(pet), body: { coverMediaId: item.id } }));
    // Another write of the same moment may have deleted the item first.
    expect(remove ? [204, 404] : [200, 400]).toContain(status);
  }

  const moments = fc.array(fc.array(write, { minLength: 1, maxLength: 5 }), { minLength: 4, maxLength: 10 });
  const seen = new Set();
  const holds = fc.asyncProperty(moments, async (batches) => {
    const pet = await owner.addPet();
    let parts = await partsOf(pet);
    for (const batch of batches) {
      await Promise.all(batch.map((each) => perform(pet, parts, each)));
      parts = await partsOf(pet);
      const stored = await other.call(api.getPet, about(pet));
      const counts = { achievementCount: parts.achievement.length, healthEntryCount: parts.health.length };
      expect(stored.completeness).toBe(completenessOf({ ...stored, ...counts }));
      expect(parts.photo.length > 0 ? parts.photo.map(({ id }) => id) : [null]).toContain(stored.coverMediaId);
      seen.add(stored.completeness);
    }
  });
  await fc.assert(holds, { seed: 20_270_106, numRuns: 30 });
  expect(seen.size).toBeGreaterThan(10);
});
