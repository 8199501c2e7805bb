import { api } from '@pet-social/domain';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { FollowerModel, OWNER } from '../testing/follower-model';
import { countPushes } from '../testing/pushes';
import { serverForSuite } from '../testing/suite';

const server = serverForSuite();

const FOLLOWERS = [0, 1];
const PETS = ['Quill', 'Moss'];
const TRICKS = ['Sit', 'Spin', 'Wave'];
const ENTRIES = ['Check-up', 'Booster'];
const REPORT = { lat: 51.5, lng: -0.1, lastSeenAt: '2024-05-01T10:00:00Z' };

const follower = fc.constantFrom(...FOLLOWERS);
const pet = fc.constantFrom(...PETS);
const mostly = fc.constantFrom(true, true, false);
const step = (act, weight, fields) => ({ weight, arbitrary: fc.record({ act: fc.constant(act), ...fields }) });

const anyStep = fc.oneof(
  step('follow', 5, { member: follower, pet, muted: fc.constantFrom(undefined, true, false) }),
  step('unfollow', 2, { member: follower, pet }),
  step('switch', 2, { member: follower, kind: fc.constantFrom('pet_updated', 'pet_updated', 'pet_lost'), on: mostly }),
  step('switch', 1, { member: fc.constant(OWNER), kind: fc.constantFrom('heart', 'new_follower'), on: fc.boolean() }),
  step('read', 4, { member: fc.constantFrom(OWNER, ...FOLLOWERS), all: fc.boolean() }),
  step('trick', 8, { pet, item: fc.constantFrom(...TRICKS), visible: mostly }),
  step('privacy', 5, { pet, item: fc.constantFrom(...ENTRIES), visible: mostly }),
  step('heart', 3, { member: follower }),
  step('lost', 1, { pet }),
  // No sum of these is exactly six hours, where the real time that the test takes would decide.
  step('wait', 3, { minutes: fc.constantFrom(50, 150, 350, 400) }),
);

const itemsOf = (changes) => changes.flatMap(({ kind, labels }) => (labels.length > 0 ? labels : [kind])).sort();

function entryItems({ kind, changes, actorCount }) {
  if (kind === 'pet_updated') return itemsOf(changes);
  return actorCount ? Array(actorCount).fill('member') : [kind.replace('pet_', '')];
}

async function viewOf(member, pushes) {
  const [entries, feed] = await Promise.all([member.readAll(api.listNotifications), member.readAll(api.listFeed)]);
  // Marking nothing returns the count that a list longer than a page gets.
  const { unreadCount } = await member.call(api.markNotificationsRead, { body: { ids: [] } });
  return {
    pushes,
    unreadCount,
    notifications: entries.map((each) => ({
      kind: each.kind,
      pet: each.pet.name,
      read: each.read,
      items: entryItems(each),
    })),
    feed: feed.map(({ pet, changes, heartCount, hearted }) => ({
      pet: pet.name,
      items: itemsOf(changes),
      heartCount,
      hearted,
    })),
  };
}

async function play(steps) {
  const pushesTo = countPushes(server);
  const model = new FollowerModel();
  const numbers = [OWNER, ...FOLLOWERS];
  const members = Object.fromEntries(await Promise.all(numbers.map(async (each) => [each, await server.member()])));
  const owner = members[OWNER];
  const ids = new Map();
  const byId = (name) => ({ params: { id: ids.get(name) } });
  for (const name of PETS) {
    ids.set(name, (await owner.addPet({ name })).id);
    model.save(name, 'joined', true);
    server.skip(100);
    for (const title of ENTRIES) {
      const body = { type: 'vet_visit', date: '2024-05-01', title };
      ids.set(name + title, (await owner.call(api.createHealthEntry, { ...byId(name), body })).id);
    }
  }

  const acts = {
    follow({ member, pet, muted }) {
      model.follow(member, pet, muted);
      return members[member].call(api.followPet, { ...byId(pet), body: { muted } });
    },
    unfollow({ member, pet }) {
      model.unfollow(member, pet);
      return members[member].call(api.unfollowPet, byId(pet));
    },
    switch({ member, kind, on }) {
      model.switchedOff[on ? 'delete' : 'add'](`${member} ${kind}`);
      return members[member].call(api.updateMe, { body: { notificationSwitches: { [kind]: on } } });
    },
    async read({ member, all }) {
      model.read(member, all);
      const [first] = (await members[member].call(api.listNotifications)).items;
      const body = all ? {} : { ids: first ? [first.id] : [], upTo: first?.createdAt };
      return members[member].call(api.markNotificationsRead, { body });
    },
    trick({ pet, item, visible }) {
      model.save(pet, item, visible);
      const tricks = TRICKS.filter((trick) => model.isVisible(pet, trick));
      return owner.call(api.updatePet, { ...byId(pet), body: { tricks } });
    },
    privacy({ pet, item, visible }) {
      model.save(pet, item, visible);
      return owner.call(api.updateHealthEntry, { ...byId(pet + item), body: { isPublic: visible } });
    },
    async heart({ member }) {
      model.toggleHeart(member);
      const [card] = (await members[member].call(api.listFeed)).items;
      if (card) await members[member].call(card.hearted ? api.removeHeart : api.giveHeart, { params: { id: card.id } });
    },
    async lost({ pet }) {
      model.toggleLost(pet);
      if (model.isLost(pet))
        ids.set(`${pet} report`, (await owner.call(api.markLost, { ...byId(pet), body: REPORT })).id);
      else await owner.call(api.markFound, byId(`${pet} report`));
    },
    wait({ minutes }) {
      model.minute += minutes;
      server.skip(minutes * 60_000);
    },
  };

  for (const next of steps) {
    await acts[next.act](next);
    await server.jobsDone();
    server.skip(100);
    const views = await Promise.all(numbers.map((each) => viewOf(members[each], pushesTo(members[each]))));
    expect(views, JSON.stringify(next)).toEqual(numbers.map((each) => model.viewOf(each)));
  }
  vi.restoreAllMocks();
}

test('after every step of a random history, the server and a plain model agree', async () => {
  const histories = fc.array(anyStep, { minLength: 70, maxLength: 80 });
  await fc.assert(fc.asyncProperty(histories, play), { seed: 6, numRuns: 6, endOnFailure: true });
});
