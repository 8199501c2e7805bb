import { api, badgesAt, howKnown, NEW_ACCOUNT_DAYS } from '@pet-social/domain';
import fc from 'fast-check';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { DAY } from '../testing/server';
import { serverForSuite } from '../testing/suite';
import { about, crowd, loggedInAgain, vouchFor } from '../testing/trust';
import { updateEstablished } from './established';
import { hideMember, liftSuspension } from './hiding';

const server = serverForSuite();
const CAST = 7;
const SETTLED_VOUCHERS = 20;

const REQUESTS = {
  vouch: api.giveVouch,
  withdraw: api.withdrawVouch,
  block: api.blockOwner,
  unblock: api.unblockOwner,
};
const WEIGHTS = {
  vouch: 8,
  withdraw: 5,
  follow: 3,
  block: 2,
  unblock: 2,
  suspend: 2,
  restore: 4,
  delete: 1,
  confirm: 4,
};

const action = fc.record({
  kind: fc.oneof(...Object.entries(WEIGHTS).map(([kind, weight]) => ({ arbitrary: fc.constant(kind), weight }))),
  answer: fc.constantFrom(undefined, null, ...howKnown.options),
  by: fc.nat(CAST - 1),
  // Mostly the first two, who start at the two thresholds.
  to: fc.oneof(fc.nat(1), fc.nat(1), fc.nat(CAST - 1)),
});
const simultaneous = fc.array(action, { minLength: 1, maxLength: 6 });

async function setUpScene(settled) {
  const members = await crowd(server, CAST);
  const pets = await Promise.all(members.map((member) => member.addPet()));
  await vouchFor(members[0], members.slice(2));
  await vouchFor(members[1], [...members.slice(2), ...settled]);
  server.skip(NEW_ACCOUNT_DAYS * DAY);
  return { members, pets };
}

async function perform({ members, pets }, { kind, by, to, answer }) {
  const { services } = server;
  const { id } = members[by];
  if (kind === 'suspend') return hideMember(services, id, 'suspension');
  if (kind === 'restore') return liftSuspension(services, id);
  if (kind === 'confirm') {
    await services.db.run(sql`
      update accounts set email_proven_at = case when email_proven_at is null then now() end
      where email = ${members[by].email}`);
    return updateEstablished(services.db, services.clock());
  }
  const response =
    kind === 'delete'
      ? await members[by].send(api.deleteMe)
      : kind === 'follow'
        ? await members[by].send(api.followPet, about(pets[to]))
        : await members[by].send(REQUESTS[kind], {
            ...about(members[to]),
            body: kind === 'vouch' ? { howKnown: answer } : undefined,
          });
  expect(response.status).toBeLessThan(500);
}

/** Those whom an outsider can still see, each with a working session. */
async function stillShown({ members, pets }, outsider) {
  const shown = [];
  for (const [index, member] of members.entries()) {
    if (!(await outsider.send(api.getOwner, about(member))).ok) continue;
    if (!(await member.send(api.getMe)).ok) members[index] = await loggedInAgain(member);
    shown.push({ member: members[index], pet: pets[index] });
  }
  return shown;
}

/** Compares the stored counts with the list, and with what each member says of their own vouch and follow. */
async function expectAgreement(scene, outsider, settled) {
  const shown = await stillShown(scene, outsider);
  async function whoSays(endpoint, subject, field) {
    const responses = await Promise.all(
      shown.map(async ({ member }) => (await member.send(endpoint, about(subject))).json()),
    );
    return shown.filter((_, index) => responses[index][field]).map(({ member }) => member.id);
  }

  for (const { member, pet } of shown) {
    const profile = await outsider.call(api.getOwner, about(member));
    const { vouchCount, badges } = profile;
    const listed = await outsider.readAll(api.listVouches, about(member));
    const vouchers = await whoSays(api.getOwner, member, 'yourVouch');
    if (member === scene.members[1]) vouchers.push(...settled.map(({ id }) => id));

    expect(listed.map(({ voucherId }) => voucherId).sort()).toEqual(vouchers.sort());
    const countOf = (matches) => listed.filter(matches).length;
    const establishedVouchCount = countOf(({ voucher }) => voucher.isEstablished);
    expect(profile).toMatchObject({
      vouchCount: listed.length,
      establishedVouchCount,
      newAccountVouchCount: countOf(({ byNewAccount }) => byNewAccount),
      howKnownCounts: Object.fromEntries(
        howKnown.options.map((each) => [each, countOf((vouch) => vouch.howKnown === each)]),
      ),
      ...badgesAt(listed.length, establishedVouchCount, false),
    });
    expect(badges).toEqual([...(vouchCount >= 5 ? ['vouched'] : []), ...(vouchCount >= 25 ? ['trusted'] : [])]);
    expect((await member.call(api.listVouches, about(member))).items.map(({ voucher }) => voucher)).not.toContain(null);
    const { followerCount } = await outsider.call(api.getPet, about(pet));
    expect(await whoSays(api.getPet, pet, 'following')).toHaveLength(followerCount);
  }
}

test('counts, lists and badges agree after any mix of vouches, withdrawals, blocks, suspensions and deletions', async () => {
  const [outsider, ...settled] = await crowd(server, SETTLED_VOUCHERS + 1);
  const play = fc.asyncProperty(fc.array(simultaneous, { minLength: 6, maxLength: 10 }), async (moments) => {
    const scene = await setUpScene(settled);
    for (const actions of moments) {
      await Promise.all(actions.map((each) => perform(scene, each)));
      await expectAgreement(scene, outsider, settled);
    }
  });
  await fc.assert(play, { seed: 5, numRuns: 6, endOnFailure: true });
});
