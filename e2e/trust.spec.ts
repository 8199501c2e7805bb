import { api, VOUCHES_PER_DAY } from '@pet-social/domain';
import type { Page } from '@playwright/test';
import { startTestServer } from '../server/src/testing/server';
import { about, crowd, lostAndSeen, vouchFor } from '../server/src/testing/trust';
import { describeReports } from '../server/src/moderation/operator-reports';
import { expect, expectAccessible, shown, test } from './support';
import { button } from './support/pets';

const badge = (page: Page, title: string) => button(page, `${title} badge`);

async function vouch(page: Page) {
  await button(page, 'Vouch').click();
  await button(page, 'Vouch publicly').click();
}

test('acceptance check 11: Vouch badge', async ({ server, openAs }) => {
  const [owner, fifth, ...others] = await crowd(server, 6);
  await vouchFor(owner, others);
  const own = await openAs(owner, `/owner/${owner.handle}`);
  const page = await openAs(fifth, `/owner/${owner.handle}`);
  await expect(shown(own, '4 of 5')).toBeVisible();
  await expect(button(page, '4 Vouches')).toBeVisible();
  for (const each of [own, page]) await expect(badge(each, 'Vouched')).toBeHidden();
  await expectAccessible(own);

  await button(page, 'Vouch').click();
  await expect(shown(page, 'It’s public.')).toBeVisible();
  await page.getByRole('checkbox', { name: 'Neighbour' }).click();
  await expectAccessible(page);
  await button(page, 'Vouch publicly').click();

  for (const each of [own, page]) {
    await expect(badge(each, 'Vouched')).toBeVisible();
    await expect(button(each, '5 Vouches')).toBeVisible();
  }
  await expect(shown(own, '5 of 25')).toBeVisible();
  await expect(shown(own, 'You earned the Vouched badge')).toBeVisible();
  expect((await fifth.call(api.getOwner, about(owner))).yourVouch?.howKnown).toBe('neighbour');

  await button(page, 'You vouch for them').click();
  await button(page, 'Withdraw vouch').click();
  await expect(button(page, '4 Vouches')).toBeVisible();
  await expect(badge(page, 'Vouched')).toBeHidden();
});

test('a badge shows what stands behind it', async ({ server, openAs }) => {
  const [owner, viewer, helped, blocked, ...vouchers] = await crowd(server, 8);
  await vouchers[0].call(api.giveVouch, { ...about(owner), body: { howKnown: 'cared_for_pet' } });
  await vouchFor(owner, [blocked, ...vouchers]);
  for (const known of vouchers.slice(0, 2)) await vouchFor(known, [viewer]);
  await viewer.call(api.blockOwner, about(blocked));
  for (const pet of [await helped.addPet(), await helped.addPet()]) {
    await helped.call(api.markFound, about(await lostAndSeen(helped, pet, [owner])));
  }

  const page = await openAs(viewer, `/owner/${owner.handle}`);
  const sheet = page.getByRole('dialog');
  await expect(
    shown(page, `@${vouchers[1].handle} and @${vouchers[0].handle}, whom you vouch for, vouch for them`),
  ).toBeVisible();
  await expect(shown(page, /help(ed|ing) /i)).toBeHidden();
  await badge(page, 'Helper').click();
  await expect(sheet).toContainText('Reported seeing 2 lost pets, of 1 owner, that were later found');
  await expect(sheet).toContainText(/Earned on \w+ \d+, \d{4}/);
  await button(page, 'Close').click();

  await badge(page, 'Vouched').click();
  await expect(sheet).toContainText('not an identity check');
  await expect(sheet).toContainText('5 vouches, none from established members yet');
  await expectAccessible(page);
  await button(page, 'See who vouched').click();

  await expect(page.getByRole('heading', { name: 'People you vouched for' })).toBeVisible();
  await expect(button(page, /^@/).nth(1)).toContainText(vouchers[0].handle);
  await expect(shown(page, /^Cared for a pet · /)).toBeVisible();
  await expect(shown(page, 'New member')).toHaveCount(4);
  await expect(shown(page, 'Hidden member')).toBeVisible();
  await expectAccessible(page);
});

test('a name or bio cannot pass for a badge', async ({ server, openAs }) => {
  const owner = await server.member({ displayName: 'Sam ✅ Trusted', bio: 'Trusted badge' });
  const page = await openAs(await server.member(), `/pet/${(await owner.addPet()).id}`);
  await button(page, `@${owner.handle}. No badges. New member. Name: Sam ✅ Trusted`).click();
  await expect(shown(page, 'No badges yet.')).toBeVisible();
  await expect(badge(page, 'Trusted')).toBeHidden();
});

test('a vouch made offline shows at once and is sent on reconnecting', async ({ server, openAs }) => {
  const [owner, voucher] = await crowd(server, 2);
  const page = await openAs(voucher, `/owner/${owner.handle}`);
  await expect(button(page, '0 Vouches')).toBeVisible();
  await page.context().setOffline(true);
  await vouch(page);
  await expect(button(page, '1 Vouch')).toBeVisible();
  await page.context().setOffline(false);
  await expect.poll(async () => (await owner.call(api.getMe)).vouchCount).toBe(1);
  await expect(button(page, '1 Vouch')).toBeVisible();
});

test('a vouch past the daily limit gets a clear message', async ({ openAs }) => {
  const limited = await startTestServer({ RATE_LIMITS: 'on' });
  try {
    const [owner, voucher] = await crowd(limited, 2);
    for (let given = 0; given < VOUCHES_PER_DAY; given++) {
      await voucher.call(api.giveVouch, about(owner));
      await voucher.call(api.withdrawVouch, about(owner));
    }
    const page = await openAs(voucher, `/owner/${owner.handle}`);
    await vouch(page);
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText(
      `You can give ${VOUCHES_PER_DAY} vouches a day`,
    );
    await button(page, 'Close').click();
    await expect(button(page, '0 Vouches')).toBeVisible();
    // The context holds the connections, and the server waits for those before it stops.
    await page.context().close();
  } finally {
    await limited.stop();
  }
});

test('a block hides both members from each other until it is lifted in Settings', async ({ server, openAs }) => {
  const [member, nuisance] = await crowd(server, 2);
  const page = await openAs(member, `/owner/${nuisance.handle}`);
  await button(page, `Block @${nuisance.handle}`).click();
  await button(page, 'Block').click();
  await expect(shown(page, `You blocked @${nuisance.handle}`)).toBeVisible();
  await expect.poll(async () => (await member.call(api.listBlocked)).items).toHaveLength(1);

  const theirs = await openAs(nuisance, `/owner/${member.handle}`);
  await expect(shown(theirs, 'Not available')).toBeVisible();

  await page.goto('/app/settings/blocked');
  await expect(button(page, `Unblock @${nuisance.handle}`)).toBeVisible();
  await expectAccessible(page);
  await button(page, `Unblock @${nuisance.handle}`).click();
  await button(page, 'Unblock').click();
  await expect(shown(page, 'You haven’t blocked anyone')).toBeVisible();
  await expect.poll(async () => (await nuisance.send(api.getOwner, about(member))).status).toBe(200);
});

test('a block can be undone on the spot', async ({ server, openAs }) => {
  const [member, other] = await crowd(server, 2);
  const page = await openAs(member, `/owner/${other.handle}`);
  await button(page, `Block @${other.handle}`).click();
  await button(page, 'Block').click();
  await button(page, 'Unblock').click();
  await expect(button(page, 'Vouch')).toBeVisible();
  await expect(shown(page, 'No pets yet')).toBeVisible();
});

test('a report needs a reason, and reaches the operator', async ({ server, openAs }) => {
  const [reporter, owner] = await crowd(server, 2);
  const page = await openAs(reporter, `/owner/${owner.handle}`);
  await button(page, `Report @${owner.handle}`).click();
  await button(page, 'Send report').click();
  await expect(shown(page, 'Choose a reason.')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('radio', { name: 'Scam or spam' }).click();
  await page.getByRole('textbox', { name: 'Details' }).fill('Asked for a deposit.');
  await button(page, 'Send report').click();
  await expect(shown(page, 'Report sent.')).toBeVisible();
  expect(await describeReports(server.services, 1)).toContain(`@${owner.handle}: Scam or spam`);
});
