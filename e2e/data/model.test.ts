// Two devices of one owner and a follower's device go through random edits, uploads and faults. At the end all three
// must agree with the server, and nothing that was entered may be gone unless the member chose so.
import { api } from '@pet-social/domain';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { serverForSuite } from '../../server/src/testing/suite';
import { deviceOf } from './support/device';

const server = serverForSuite();
const SEEDS = process.env.FAULT_RUN === 'full' ? [1, 2, 3, 4, 5, 6, 7, 8, 9, 10] : [1, 2];
const STEPS = 90;
const DAY = '2026-05-01';

const isWrite = (call) => !call.startsWith('GET');

/** Opens all that shows one pet. */
function look(device, ownerId, petId) {
  return device.open((app) => ({
    pet: app.usePet(petId).data,
    photos: app.useGallery(petId).items,
    entries: app.useHealthEntries(petId).items,
    milestones: app.useAchievements(petId).items,
    pets: app.useOwnerPets({ id: ownerId }).items,
  }));
}

const ids = (items) => items.map(({ id }) => id).sort();

function summarize({ pet, photos, entries, milestones, pets }) {
  const { bio, tricks, completeness, coverMediaId, followerCount, following, ownerOnly } = pet ?? {};
  return {
    pet: {
      bio,
      tricks,
      completeness,
      coverMediaId,
      following,
      ownerOnly,
      followerCount: ownerOnly ? undefined : followerCount,
    },
    photos: ids(photos),
    entries: entries.map(({ id, notes }) => `${id} ${notes}`).sort(),
    milestones: ids(milestones),
    pets: ids(pets),
  };
}

async function onServer(member, ownerId, petId) {
  const params = { id: petId };
  return summarize({
    pet: await member.call(api.getPet, { params }),
    photos: await member.readAll(api.listGallery, { params }),
    entries: await member.readAll(api.listHealthEntries, { params }),
    milestones: await member.readAll(api.listAchievements, { params }),
    pets: await member.readAll(api.listOwnerPets, { params: { id: ownerId } }),
  });
}

/** What the owner has entered and not taken back. */
const newLedger = () => ({
  tricks: new Set(),
  bios: new Set(),
  photos: new Set(),
  milestones: new Set(),
  pets: new Set(),
  privateEntries: new Set(),
  publicEntries: new Set(),
});

const OWNER_STEPS = {
  addTrick({ app }, { pet }, ledger, word) {
    if (ledger.tricks.size >= 15) return;
    ledger.tricks.add(word);
    app.updatePet.queue({
      params: { id: pet.id },
      body: { tricks: [...pet.tricks, word], base: { tricks: pet.tricks } },
    });
  },
  removeTrick({ app }, { pet }, ledger) {
    const [removed, ...tricks] = pet.tricks;
    ledger.tricks.delete(removed);
    app.updatePet.queue({ params: { id: pet.id }, body: { tricks, base: { tricks: pet.tricks } } });
  },
  rewriteBio({ app }, { pet }, ledger, word) {
    // The bio that was on screen is replaced knowingly.
    ledger.bios.add(word).delete(pet.bio);
    app.updatePet.queue({ params: { id: pet.id }, body: { bio: word, base: { bio: pet.bio } } });
  },
  addEntry({ app }, { pet }, ledger, word, pick) {
    const [id, isPublic] = [randomUUID(), pick % 2 === 0];
    ledger[isPublic ? 'publicEntries' : 'privateEntries'].add(`${id} ${word}`);
    const body = { id, type: 'vet_visit', date: DAY, title: 'Visit', notes: word, isPublic };
    app.createHealthEntry.queue({ params: { id: pet.id }, body });
  },
  addMilestone({ app }, { pet }, ledger, title) {
    const id = randomUUID();
    ledger.milestones.add(id);
    app.createAchievement.queue({ params: { id: pet.id }, body: { id, title, date: DAY } });
  },
  deleteMilestone({ app }, { milestones: [milestone] }, ledger) {
    if (!milestone) return;
    ledger.milestones.delete(milestone.id);
    app.deleteAchievement.queue({ params: { id: milestone.id } });
  },
  async addPhoto(device, { pet }, ledger) {
    const photo = await device.pickPhoto();
    ledger.photos.add(photo.id);
    await device.app.addToGallery(pet.id, photo);
  },
  cancelUpload({ app, edits }, _shown, ledger) {
    const upload = edits.find(({ file }) => file);
    if (!upload) return;
    ledger.photos.delete(upload.id);
    app.cancelUpload(upload.id);
  },
  deletePhoto({ app }, { photos }, ledger, _word, pick) {
    const photo = photos[pick % photos.length];
    if (!photo) return;
    ledger.photos.delete(photo.id);
    app.deleteMedia.queue({ params: { id: photo.id } });
  },
  addPet({ app }, _shown, ledger, name) {
    const id = randomUUID();
    ledger.pets.add(id);
    app.createPet.queue({ body: { id, name, speciesName: 'Cat' } });
  },
};

const FAULTS = {
  cut: (device) => device.setOnline(false),
  reconnect: (device) => device.setOnline(true),
  reconnectAgain: (device) => device.setOnline(true),
  loseReplies: (device) => device.link.fail('lose the reply', isWrite, 2),
  fail: (device) => device.link.fail('answer 500', (call) => call !== 'GET /health', 2),
  restart: (device) => device.start(),
};

const step = fc.record({
  device: fc.nat(2),
  edit: fc.constantFrom('addPhoto', 'rewriteBio', 'addTrick', ...Object.keys(OWNER_STEPS)),
  fault: fc.option(fc.constantFrom(...Object.keys(FAULTS)), { nil: undefined, freq: 2 }),
  pick: fc.nat(100),
  pauseMs: fc.nat(60),
});

/** Does what the list of unsent changes asks of a member: Retry, or a choice. */
function answerQueue({ app, edits }, ledger, keepsMine) {
  for (const edit of edits) {
    const clash = app.clashOf(edit);
    if (edit.failure?.state === 'failed') app.retryUpload(edit.id);
    if (!clash) continue;
    if (clash.mine !== clash.theirs) ledger.bios.delete(keepsMine ? clash.theirs : clash.mine);
    app.editQueue().retry(edit.id, app.withChoice(edit.input, clash, keepsMine ? 'mine' : 'theirs'));
  }
}

test.each(SEEDS)('three devices end up agreeing with the server, and nothing is lost (seed %i)', async (seed) => {
  const [owner, follower] = [await server.member(), await server.member()];
  const { id: petId } = await owner.addPet();
  const devices = [await deviceOf(owner), await deviceOf(owner), await deviceOf(follower)];
  const screens = await Promise.all(devices.map((device) => look(device, owner.id, petId)));
  await expect.poll(() => screens.every(({ shown }) => shown.pet)).toBe(true);
  const ledger = newLedger();
  let follows = false;

  for (const [index, { device: which, edit, fault, pick, pauseMs }] of fc
    .sample(fc.noBias(step), { seed, numRuns: STEPS })
    .entries()) {
    const device = devices[which];
    if (fault) await FAULTS[fault](device);
    if (fault === 'restart') {
      await device.open((app) => app.useMe());
      screens[which] = await look(device, owner.id, petId);
    }
    const { shown } = screens[which];
    if (which === 2) {
      follows = !follows;
      device.app[follows ? 'followPet' : 'unfollowPet'].queue({ params: { id: petId }, ...(follows && { body: {} }) });
      expect(shown.entries.filter(({ id, notes }) => ledger.privateEntries.has(`${id} ${notes}`))).toEqual([]);
    } else if (shown.pet) await OWNER_STEPS[edit](device, shown, ledger, `word ${index}`, pick);
    await sleep(pauseMs);
  }

  for (const device of devices) {
    device.link.mend();
    device.setOnline(false);
    device.setOnline(true);
  }
  await expect
    .poll(() => devices.flatMap((device, which) => (answerQueue(device, ledger, which === 0), device.edits)))
    .toEqual([]);

  const stored = await onServer(owner, owner.id, petId);
  expect(stored).toMatchObject({
    photos: [...ledger.photos].sort(),
    entries: [...ledger.privateEntries, ...ledger.publicEntries].sort(),
    milestones: [...ledger.milestones].sort(),
    pets: [petId, ...ledger.pets].sort(),
  });
  expect(stored.pet.tricks).toEqual(expect.arrayContaining([...ledger.tricks]));
  expect([...ledger.bios].filter((bio) => bio !== stored.pet.bio)).toEqual([]);

  // The owner's devices hear of each other. A follower hears of combined changes on the next refresh.
  for (const screen of screens.slice(0, 2)) await expect.poll(() => summarize(screen.shown)).toEqual(stored);
  const published = await onServer(follower, owner.id, petId);
  expect(published).toMatchObject({ pet: { following: follows }, entries: [...ledger.publicEntries].sort() });
  await expect.poll(() => devices[2].app.refreshScreen().then(() => summarize(screens[2].shown))).toEqual(published);
});
