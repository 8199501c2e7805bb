import { expect, test } from 'vitest';
import { howKnownSummary, knownVouchersSentence, timeAsMember, vouchesSentence } from './trust-wording';

test.each([
  [['ada'], 1, '@ada, whom you vouch for, vouches for them'],
  [['ada', 'ben'], 2, '@ada and @ben, whom you vouch for, vouch for them'],
  [['ada', 'ben', 'cy'], 4, '@ada, @ben, @cy and 1 other, whom you vouch for, vouch for them'],
])('the known vouchers %j of %i are named', (handles, knownVoucherCount, sentence) => {
  const knownVouchers = handles.map((handle) => ({ id: handle, handle, displayName: 'Trusted' }));
  expect(knownVouchersSentence({ knownVouchers, knownVoucherCount })).toBe(sentence);
});

test.each([
  [0, 0, 'No vouches yet'],
  [1, 1, '1 vouch, from an established member'],
  [5, 0, '5 vouches, none from established members yet'],
  [5, 1, '5 vouches, 1 from an established member'],
  [5, 5, '5 vouches, all from established members'],
  [10_000, 9999, '10,000 vouches, 9,999 from established members'],
])('%i vouches with %i established', (vouchCount, establishedVouchCount, sentence) => {
  expect(vouchesSentence({ vouchCount, establishedVouchCount })).toBe(sentence);
});

test('the summary of answers starts with the commonest and leaves out those that nobody gave', () => {
  expect(howKnownSummary({ met: 1, neighbour: 3, cared_for_pet: 0, online: 1 })).toBe(
    '3 neighbours · 1 met in person · 1 online',
  );
});

test.each([
  ['2027-01-06T12:05:00Z', 'under a minute'],
  ['2027-01-06T11:20:00Z', '40 minutes'],
  ['2026-12-30T13:00:00Z', '6 days'],
  ['2025-02-01T00:00:00Z', '1 year'],
])('time as a member since %s is never rounded up', (createdAt, words) => {
  expect(timeAsMember(createdAt, Date.parse('2027-01-06T12:00:00Z'))).toBe(words);
});
