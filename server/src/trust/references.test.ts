import { api } from '@pet-social/domain';
import { expect, test } from 'vitest';
import { serverForSuite } from '../testing/suite';
import { about, crowd } from '../testing/trust';

const server = serverForSuite();

async function vouched(note) {
  const [owner, voucher, onlooker] = await crowd(server, 3);
  const vouch = (body) => voucher.call(api.giveVouch, { ...about(owner), body });
  const rowFor = async (member) => (await member.call(api.listVouches, about(owner))).items[0];
  await vouch({ note });
  return { owner, voucher, onlooker, vouch, rowFor };
}

test('a reference is public, holds 280 characters, and stays until it is changed or cleared', async () => {
  const { owner, voucher, onlooker, vouch, rowFor } = await vouched('  Fed our cat. ');
  expect((await vouch({ howKnown: 'met' })).yourVouch).toMatchObject({ note: 'Fed our cat.' });
  expect(await rowFor(onlooker)).toMatchObject({ note: 'Fed our cat.', noteHidden: false });

  await vouch({ note: '👩‍👩‍👧'.repeat(280) });
  const { errors } = await voucher.callForError(api.giveVouch, { ...about(owner), body: { note: 'a'.repeat(281) } });
  expect(errors).toEqual({ note: 'Reference can be at most 280 characters.' });
  expect((await vouch({ note: '\u200b ' })).yourVouch).toMatchObject({ note: null, howKnown: 'met' });
});

test('its subject alone can hide the words, the vouch still counts, and vouching afresh does not undo it', async () => {
  const { owner, voucher, onlooker, vouch, rowFor } = await vouched('Owes me money');
  const row = await rowFor(owner);
  expect((await voucher.callForError(api.hideReference, about(row))).status).toBe(404);
  for (let time = 0; time < 2; time++) await owner.call(api.hideReference, about(row));

  expect(await rowFor(onlooker)).toMatchObject({ note: null, noteHidden: true, voucherId: voucher.id });
  for (const member of [owner, voucher])
    expect(await rowFor(member)).toMatchObject({ note: row.note, noteHidden: true });
  expect((await onlooker.call(api.getOwner, about(owner))).vouchCount).toBe(1);
  const report = { body: { subject: 'vouch', subjectId: row.id, reason: 'harassment' } };
  expect((await onlooker.callForError(api.reportAbuse, report)).status).toBe(404);

  await voucher.call(api.withdrawVouch, about(owner));
  await vouch({ note: 'Paid up' });
  expect(await rowFor(onlooker)).toMatchObject({ note: null, noteHidden: true });
  await owner.call(api.showReference, about(await rowFor(owner)));
  expect(await rowFor(onlooker)).toMatchObject({ note: 'Paid up', noteHidden: false });
});
