import { api } from '@pet-social/domain';
import { randomUUID } from 'node:crypto';
import { about, crowd, establish, vouchFor } from '../server/src/testing/trust';
import { expect, expectAccessible, shown, test } from './support';
import { setUpOwner, signUp } from './support/entry';
import { enlargeText, expectReadable } from './support/large-text';
import { button } from './support/pets';

test('a newcomer asks by link, and a friend who joins through it leaves a reference', async ({
  server,
  openAs,
  page,
}) => {
  const owner = await server.member();
  const own = await openAs(owner, `/owner/${owner.handle}`, { permissions: ['clipboard-read', 'clipboard-write'] });
  await expect(shown(own, 'Be a member for 7 days')).toBeVisible();
  await button(own, 'Ask for a vouch').click();
  await expect(own.getByRole('img', { name: `QR code to vouch for @${owner.handle}` })).toBeVisible();
  await expectAccessible(own);
  await button(own, 'Share link').click();
  await expect(shown(own, 'Link copied')).toBeVisible();

  await page.goto(await own.evaluate(() => navigator.clipboard.readText()));
  await signUp(page, `${randomUUID()}@example.test`);
  await setUpOwner(page, 'Friend', `h${randomUUID().slice(-12)}`);
  await page.getByRole('checkbox', { name: 'Neighbour' }).click();
  await page.getByRole('textbox', { name: 'Reference' }).fill('Fed our hens all winter.');
  await button(page, 'Vouch publicly').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(shown(page, 'Fed our hens all winter.')).toBeVisible();
  await expect(shown(page, '1 neighbour')).toBeVisible();
  await expect(page).not.toHaveURL(/vouch=/);
  await expect(shown(own, '1 of 5')).toBeVisible();
});

test('the subject of a reference can hide its words, and the vouch still counts', async ({ server, openAs }) => {
  const [owner, voucher, visitor] = await crowd(server, 3);
  await voucher.call(api.giveVouch, { ...about(owner), body: { note: 'Lives at number 12.' } });
  const own = await openAs(owner, `/owner/${owner.id}/vouches`);
  await button(own, 'Hide words').click();
  await expect(button(own, 'Show words')).toBeVisible();
  await expect.poll(() => visitor.readAll(api.listVouches, about(owner))).toMatchObject([{ note: null }]);

  const page = await openAs(visitor, `/owner/${owner.id}`);
  await button(page, '1 Vouch').click();
  await expect(shown(page, 'The owner hid the words of this vouch. It still counts.')).toBeVisible();
  await expect(page.getByText('number 12')).toHaveCount(0);
});

test('a caution travels with a badge until its vouchers are established', async ({ server, openAs }) => {
  const owner = await server.member({ handle: `w${randomUUID().slice(-7)}wwwwwwwwwwww` });
  const [visitor, ...vouchers] = await crowd(server, 6);
  await vouchFor(owner, vouchers);
  const page = await openAs(visitor, `/pet/${(await owner.addPet()).id}`);
  const caution = 'The Vouched badge relies on members who aren’t established yet';
  await button(page, `@${owner.handle}. Badges: Vouched. ${caution}. New member. Name: Test member`).click();
  await expect(shown(page, `${caution}. In a new community everyone starts this way`)).toBeVisible();
  await expectAccessible(page);

  await enlargeText(page);
  await expectReadable(page);
  await button(page, 'Vouch').click();
  await expect(button(page, 'Close')).toBeInViewport({ ratio: 1 });
  await expectReadable(page, 'the vouch sheet');

  await establish(server, [owner, ...vouchers]);
  await page.reload();
  await expect(shown(page, 'all from established members')).toBeVisible();
  await expect(shown(page, 'Confirmed email address')).toBeVisible();
  await expect(shown(page, /relies on|New member/)).toBeHidden();
  await expect(page.getByText(owner.email)).toHaveCount(0);
});
