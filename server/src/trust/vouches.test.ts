import { api, NEW_ACCOUNT_DAYS, VOUCHES_PER_DAY } from '@pet-social/domain';
import { describe, expect, test } from 'vitest';
import { notificationTexts } from '../testing/followers';
import { DAY, startTestServer } from '../testing/server';
import { listenAs } from '../testing/socket';
import { serverForSuite } from '../testing/suite';
import { about, crowd, vouchFor } from '../testing/trust';

const server = serverForSuite();

describe('vouching', () => {
  test('can be repeated, revised and withdrawn any number of times', async () => {
    const [owner, voucher] = await crowd(server, 2);
    const vouch = (body?) => voucher.call(api.giveVouch, { ...about(owner), body });

    const first = await vouch({ howKnown: 'neighbour' });
    expect(first).toMatchObject({ vouchCount: 1, yourVouch: { howKnown: 'neighbour' } });
    expect(await vouch()).toEqual(first);
    expect((await vouch({ howKnown: 'met' })).yourVouch).toEqual({ ...first.yourVouch, howKnown: 'met' });
    expect(await vouch({ howKnown: null })).toMatchObject({ vouchCount: 1, yourVouch: { howKnown: null } });

    for (let time = 0; time < 2; time++) {
      expect(await voucher.call(api.withdrawVouch, about(owner))).toMatchObject({ vouchCount: 0, yourVouch: null });
    }
  });

  test('counts once when the same vouch arrives many times at once', async () => {
    const [owner, voucher] = await crowd(server, 2);
    await vouchFor(owner, Array(8).fill(voucher));
    expect((await owner.call(api.getOwner, about(owner))).vouchCount).toBe(1);
  });

  test('is refused for oneself, for nobody, and with an answer that is not on the list', async () => {
    const [owner, voucher] = await crowd(server, 2);
    expect(await owner.callForError(api.giveVouch, { params: { id: owner.handle } })).toMatchObject({
      status: 409,
      detail: 'You cannot vouch for yourself.',
    });
    expect((await voucher.callForError(api.giveVouch, { params: { id: 'nobody_here' } })).status).toBe(404);
    const { errors } = await voucher.callForError(api.giveVouch, { ...about(owner), body: { howKnown: 'my vet' } });
    expect(errors).toEqual({ howKnown: 'Choose one of the listed answers.' });
  });

  test('notifies the owner live and once, and never of a withdrawal', async () => {
    const [owner, voucher] = await crowd(server, 2);
    const { events } = await listenAs(owner);
    for (let time = 0; time < 3; time++) {
      await voucher.call(api.giveVouch, about(owner));
      await voucher.call(api.withdrawVouch, about(owner));
    }
    expect(await notificationTexts(owner)).toEqual([`@${voucher.handle} vouched for you`]);
    await expect
      .poll(() => events)
      .toMatchObject([
        { type: 'notification.created', data: { kind: 'vouch_received' } },
        { type: 'notification.read', data: { unreadCount: 0 } },
      ]);
  });

  test('stops being unread once it is withdrawn, and so does the badge that it brought', async () => {
    const [owner, last, ...others] = await crowd(server, 6);
    await vouchFor(owner, others);
    await owner.call(api.markNotificationsRead);
    await vouchFor(owner, [last]);
    expect((await owner.call(api.listNotifications)).unreadCount).toBe(2);
    await last.call(api.withdrawVouch, about(owner));
    expect((await owner.call(api.listNotifications)).unreadCount).toBe(0);
  });

  test('has a daily limit, which repeats do not use up and withdrawals do not refill', async () => {
    const limited = await startTestServer({ RATE_LIMITS: 'on' });
    try {
      const [voucher, kept, other] = await crowd(limited, 3);
      await voucher.call(api.giveVouch, about(kept));
      for (let given = 1; given < VOUCHES_PER_DAY; given++) {
        await voucher.call(api.giveVouch, about(kept));
        await voucher.call(api.giveVouch, about(other));
        await voucher.call(api.withdrawVouch, about(other));
      }
      const refused = await voucher.send(api.giveVouch, about(other));
      expect(refused.status).toBe(429);
      expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
      expect((await refused.json()).detail).toContain(`${VOUCHES_PER_DAY} vouches a day`);
      expect((await voucher.call(api.giveVouch, about(kept))).vouchCount).toBe(1);
      expect((await kept.call(api.giveVouch, about(other))).vouchCount).toBe(1);
    } finally {
      await limited.stop();
    }
  });
});

test('Vouched and Trusted appear at 5 and 25, go at 4 and 24, and are each announced once', async () => {
  const [owner, ...vouchers] = await crowd(server, 26);
  const badgesAt = (count) => [...(count >= 5 ? ['vouched'] : []), ...(count >= 25 ? ['trusted'] : [])];
  for (let round = 0; round < 2; round++) {
    for (const [index, voucher] of vouchers.entries()) {
      expect((await voucher.call(api.giveVouch, about(owner))).badges).toEqual(badgesAt(index + 1));
    }
    const { badgesSince } = await owner.call(api.getOwner, about(owner));
    expect(badgesSince.vouched! < badgesSince.trusted!).toBe(true);
    for (const [index, voucher] of vouchers.entries()) {
      expect((await voucher.call(api.withdrawVouch, about(owner))).badges).toEqual(badgesAt(24 - index));
    }
  }
  const notifications = await owner.readAll(api.listNotifications);
  expect(notifications.flatMap(({ badge }) => badge ?? [])).toEqual(['trusted', 'vouched']);
  expect(notifications[0].text).toBe('You earned the Trusted badge');
});

describe('who vouched', () => {
  test('pages people whom the viewer vouched for first, and each group newest first', async () => {
    const [owner, viewer, ...vouchers] = await crowd(server, 47);
    for (const voucher of vouchers) {
      server.skip(1000);
      await voucher.call(api.giveVouch, about(owner));
    }
    const known = vouchers.filter((_, index) => index % 2 === 0);
    for (const voucher of known) await viewer.call(api.giveVouch, about(voucher));

    const listed = await viewer.readAll(api.listVouches, about(owner));
    const rest = vouchers.filter((voucher) => !known.includes(voucher));
    expect(listed.map(({ voucherId, known }) => [voucherId, known])).toEqual([
      ...known.toReversed().map(({ id }) => [id, true]),
      ...rest.toReversed().map(({ id }) => [id, false]),
    ]);
    expect(await viewer.call(api.getOwner, about(owner))).toMatchObject({
      vouchCount: 45,
      knownVoucherCount: 23,
      knownVouchers: known
        .toReversed()
        .slice(0, 3)
        .map(({ id, handle }) => ({ id, handle })),
    });
  });

  test("shows each voucher's own badges and how they know the owner", async () => {
    const [owner, voucher, ...friends] = await crowd(server, 7);
    await vouchFor(voucher, friends);
    await voucher.call(api.giveVouch, { ...about(owner), body: { howKnown: 'cared_for_pet' } });
    expect((await owner.call(api.listVouches, about(owner))).items).toMatchObject([
      { howKnown: 'cared_for_pet', voucher: { handle: voucher.handle, badges: ['vouched'] } },
    ]);
  });

  test('marks a vouch from a new account for good, and counts it like any other', async () => {
    const [owner, settled] = await crowd(server, 2);
    server.skip(NEW_ACCOUNT_DAYS * DAY);
    const newcomers = await crowd(server, 4);
    await vouchFor(owner, [settled, ...newcomers]);
    server.skip(30 * DAY);

    const { items } = await owner.call(api.listVouches, about(owner));
    expect(items.filter(({ byNewAccount }) => !byNewAccount)).toMatchObject([{ voucherId: settled.id }]);
    expect(await owner.call(api.getOwner, about(owner))).toMatchObject({
      vouchCount: 5,
      newAccountVouchCount: 4,
      badges: ['vouched'],
    });
  });

  test('keeps a nameless row for a voucher who is blocked, on either side', async () => {
    const [owner, viewer, blocked, blocker] = await crowd(server, 4);
    for (const voucher of [blocked, blocker]) {
      await voucher.call(api.giveVouch, { ...about(owner), body: { howKnown: 'met', note: 'From Jo' } });
    }
    await viewer.call(api.blockOwner, about(blocked));
    await blocker.call(api.blockOwner, about(viewer));

    const nameless = { voucher: null, voucherId: null, howKnown: null, note: null };
    expect((await viewer.call(api.listVouches, about(owner))).items).toMatchObject([nameless, nameless]);
    expect((await viewer.call(api.getOwner, about(owner))).vouchCount).toBe(2);
  });
});
