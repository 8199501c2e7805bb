import { api, SESSION_ENDED_CLOSE_CODE } from '@pet-social/domain';
import { expect, test } from 'vitest';
import { followedPet, notificationTexts } from '../testing/followers';
import { listenAs } from '../testing/socket';
import { serverForSuite } from '../testing/suite';
import { about, crowd, loggedInAgain, vouchFor } from '../testing/trust';
import { hideMember, liftSuspension } from './hiding';

const server = serverForSuite();

const suspend = ({ id }) => hideMember(server.services, id, 'suspension');
const restore = ({ id }) => liftSuspension(server.services, id);

test('a suspended member is signed out, refused and hidden until they are restored', async () => {
  const [member, viewer] = await crowd(server, 2);
  const pet = await member.addPet();
  const { closed } = await listenAs(member);
  await suspend(member);

  expect(await closed).toBe(SESSION_ENDED_CLOSE_CODE);
  await expect(loggedInAgain(member)).rejects.toThrow('This account is suspended.');
  expect((await viewer.callForError(api.getOwner, about(member))).status).toBe(404);
  expect((await viewer.callForError(api.getPet, about(pet))).status).toBe(404);

  await restore(member);
  expect((await member.callForError(api.getMe)).status).toBe(401);
  expect((await (await loggedInAgain(member)).call(api.getMe)).id).toBe(member.id);
  expect((await viewer.call(api.getOwner, about(member))).petCount).toBe(1);
});

test('their vouches stop counting and count again, however often either is repeated', async () => {
  const [owner, viewer, voucher, ...others] = await crowd(server, 7);
  await vouchFor(owner, [voucher, ...others]);
  await vouchFor(voucher, [viewer]);
  const seen = () => viewer.call(api.getOwner, about(owner));
  const { badgesSince } = await seen();

  await Promise.all([suspend(voucher), suspend(voucher)]);
  expect(await seen()).toMatchObject({ vouchCount: 4, newAccountVouchCount: 4, knownVoucherCount: 0, badges: [] });
  expect((await viewer.call(api.listVouches, about(owner))).items).toHaveLength(4);

  expect((await seen()).badgesSince.vouched).toBeNull();

  server.skip(1000);
  await Promise.all([restore(voucher), restore(voucher)]);
  expect(await seen()).toMatchObject({ vouchCount: 5, knownVoucherCount: 1, badges: ['vouched'], badgesSince });
  expect((await notificationTexts(owner)).filter((text) => text.includes('badge'))).toHaveLength(1);
});

test('their follows are set aside, and bring news again once they are restored', async () => {
  const { owner, follower, params, edit } = await followedPet(server);
  await (await server.member()).call(api.followPet, { params });
  const followerCount = async () => (await owner.call(api.getPet, { params })).followerCount;

  await suspend(follower);
  expect(await followerCount()).toBe(1);
  await edit({ bio: 'Written during the suspension.' });

  await restore(follower);
  const back = await loggedInAgain(follower);
  expect(await followerCount()).toBe(2);
  expect(await notificationTexts(back)).toEqual([]);
  await edit({ bio: 'Written after it.' });
  expect(await notificationTexts(back)).toHaveLength(1);
});

test('a deletion corrects counts and badges at once, and the purge does not move them again', async () => {
  const { owner, follower, params } = await followedPet(server);
  await vouchFor(owner, [follower, ...(await crowd(server, 4))]);
  await follower.call(api.deleteMe);

  for (let look = 0; look < 2; look++) {
    expect(await owner.call(api.getOwner, about(owner))).toMatchObject({ vouchCount: 4, badges: [] });
    expect((await owner.call(api.getPet, { params })).followerCount).toBe(0);
    await server.jobsDone();
  }
});

test('lifting a suspension does not bring back a member who is also deleted', async () => {
  const [owner, voucher] = await crowd(server, 2);
  await vouchFor(owner, [voucher]);
  await suspend(voucher);
  await hideMember(server.services, voucher.id, 'deletion');
  await restore(voucher);
  expect((await owner.call(api.getOwner, about(owner))).vouchCount).toBe(0);
});
