import { api } from '@pet-social/domain';
import sql from 'sql-template-tag';
import { expect, test } from 'vitest';
import { uploadPhoto } from '../testing/media';
import { DAY, HOUR } from '../testing/server';
import { serverForSuite } from '../testing/suite';
import { about, crowd, vouchFor } from '../testing/trust';
import { establishMembers } from './established';

const server = serverForSuite();

const confirm = ({ email }) =>
  server.services.db.run(sql`update accounts set email_proven_at = now() where email = ${email}`);

async function profileAfter(wait, member) {
  server.skip(wait);
  await establishMembers.run(server.services, {});
  return member.call(api.getOwner, about(member));
}

test('a badge keeps its caution until enough vouchers are a week old and have an address or a cover', async () => {
  const [owner, withPet, ...others] = await crowd(server, 6);
  await vouchFor(owner, [withPet, ...others]);
  const pet = await withPet.addPet();
  await Promise.all(others.map(confirm));
  const cautioned = { badges: ['vouched'], cautionedBadges: ['vouched'], badgeCaution: true };
  expect(await profileAfter(7 * DAY - HOUR, owner)).toMatchObject({
    ...cautioned,
    isNew: true,
    establishedVouchCount: 0,
  });
  expect(await profileAfter(HOUR, owner)).toMatchObject({ ...cautioned, isNew: false, establishedVouchCount: 4 });

  const cover = await uploadPhoto(withPet, pet.id);
  expect(await profileAfter(0, owner)).toMatchObject({ badges: ['vouched'], cautionedBadges: [], badgeCaution: false });
  await withPet.call(api.deleteMedia, about(cover));
  expect(await profileAfter(0, owner)).toMatchObject(cautioned);
});

test('waiting with empty accounts clears nothing, wherever the owner is mentioned', async () => {
  const [owner, viewer, ...empty] = await crowd(server, 7);
  await vouchFor(owner, empty);
  await vouchFor(viewer, [owner]);
  await profileAfter(30 * DAY, owner);

  const mentions = [
    await owner.call(api.getMe),
    (await viewer.call(api.getPet, about(await owner.addPet()))).owner,
    (await viewer.call(api.search, { query: { q: owner.handle, scope: 'owner' } })).items[0],
    (await viewer.call(api.listVouches, about(viewer))).items[0].voucher,
    (await viewer.call(api.listNotifications)).items[0].actor,
  ];
  for (const mention of mentions) expect(mention).toMatchObject({ id: owner.id, badgeCaution: true, isNew: false });
});

test('a new vouch is weighed without waiting for the job, and a profile shows that an address is confirmed', async () => {
  const [owner, voucher] = await crowd(server, 2);
  await confirm(voucher);
  server.skip(7 * DAY);
  expect((await voucher.call(api.giveVouch, about(owner))).establishedVouchCount).toBe(1);
  expect(await owner.call(api.getOwner, about(voucher))).toMatchObject({ addressConfirmed: true, isEstablished: true });
});
