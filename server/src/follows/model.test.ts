import { api, type ChangeGroup } from '@pet-social/domain';
import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import type { Member } from '../client/client';
import { FollowerModel, type FollowerView } from '../testing/follower-model';
import { countPushes } from '../testing/pushes';
import { serverForSuite } from '../testing/suite';

const server = serverForSuite();

const FOLLOWERS = 3;
const PETS = ['Quill', 'Moss'];
const TRICKS = ['Sit', 'Spin', 'Wave'];
const ENTRIES = ['Check-up', 'Booster'];

const follower = fc.nat(FOLLOWERS - 1);
const pet = fc.constantFrom(...PETS);
const mostly = fc.constantFrom(true, true, false);
const step = <Act extends string, Fields extends object>(
  act: Act,
  weight: number,
  fields: fc.Arbitrary<Fields>,
): fc.WeightedArbitrary<Fields & { act: Act }> => ({ weight, arbitrary: fields.map((each) => ({ ...each, act })) });

const anyStep = fc.oneof(
  step('follow', 4, fc.record({ follower, pet, muted: fc.constantFrom(undefined, true, false) })),
  step('unfollow', 1, fc.record({ follower, pet })),
  step('switch', 1, fc.record({ follower, on: mostly })),
  step('readAll', 1, fc.record({ follower })),
  step('trick', 6, fc.record({ pet, item: fc.constantFrom(...TRICKS), visible: mostly })),
  step('privacy', 4, fc.record({ pet, item: fc.constantFrom(...ENTRIES), visible: mostly })),
  // No sum of these is exactly six hours, where the real time that the test takes would decide.
  step('wait', 4, fc.record({ minutes: fc.constantFrom(50, 150, 350, 400) })),
);
type Step = typeof anyStep extends fc.Arbitrary<infer Each> ? Each : never;

const itemsOf = (changes: ChangeGroup[]) =>
  changes.flatMap(({ kind, labels }) => (kind === 'joined' ? [kind] : labels)).sort();

async function viewOf(member: Member, pushes: number): Promise<FollowerView> {
  const [told, feed] = await Promise.all([member.call(api.listNotifications), member.call(api.listFeed)]);
  return {
    pushes,
    unreadCount: told.unreadCount,
    notifications: told.items.map(({ pet, read, changes }) => ({ pet: pet?.name, read, items: itemsOf(changes) })),
    feed: feed.items.map(({ pet, changes }) => ({ pet: pet.name, items: itemsOf(changes) })),
  };
}

async function play(steps: Step[]) {
  const pushesTo = countPushes(server);
  const model = new FollowerModel(FOLLOWERS);
  const owner = await server.member();
  const members = await Promise.all(Array.from({ length: FOLLOWERS }, () => server.member()));
  const ids = new Map<string, string>();
  const byId = (name: string) => ({ id: ids.get(name)! });
  for (const name of PETS) {
    ids.set(name, (await owner.addPet({ name })).id);
    model.save(name, 'joined', true);
    for (const title of ENTRIES) {
      const body = { type: 'vet_visit', date: '2024-05-01', title };
      ids.set(name + title, (await owner.call(api.createHealthEntry, { params: byId(name), body })).id);
    }
  }

  function take(next: Step) {
    switch (next.act) {
      case 'follow':
        model.follow(next.follower, next.pet, next.muted);
        return members[next.follower]!.call(api.followPet, { params: byId(next.pet), body: { muted: next.muted } });
      case 'unfollow':
        model.unfollow(next.follower, next.pet);
        return members[next.follower]!.call(api.unfollowPet, { params: byId(next.pet) });
      case 'switch':
        model.switchedOff[next.on ? 'delete' : 'add'](next.follower);
        return members[next.follower]!.call(api.updateMe, { body: { notificationSwitches: { pet_updated: next.on } } });
      case 'readAll':
        model.readAll(next.follower);
        return members[next.follower]!.call(api.markNotificationsRead);
      case 'trick': {
        model.save(next.pet, next.item, next.visible);
        const tricks = TRICKS.filter((trick) => model.isVisible(next.pet, trick));
        return owner.call(api.updatePet, { params: byId(next.pet), body: { tricks } });
      }
      case 'privacy':
        model.save(next.pet, next.item, next.visible);
        return owner.call(api.updateHealthEntry, {
          params: byId(next.pet + next.item),
          body: { isPublic: next.visible },
        });
      case 'wait':
        model.minute += next.minutes;
        return server.skip(next.minutes * 60_000);
    }
  }

  for (const next of steps) {
    await take(next);
    await server.jobsDone();
    const views = await Promise.all(members.map((member) => viewOf(member, pushesTo(member))));
    expect(views).toEqual(members.map((_, index) => model.viewOf(index)));
  }
  vi.restoreAllMocks();
}

test('after every step of a random history, the server and a plain model agree', async () => {
  const histories = fc.array(anyStep, { minLength: 40, maxLength: 60 });
  await fc.assert(fc.asyncProperty(histories, play), { seed: 6, numRuns: 12, endOnFailure: true });
});
