import { expect, test } from 'vitest';
import { findPhoneNumbers } from './phone-numbers';

test.each([
  ['Ring 555 0100', ['5550100']],
  ['Call (202) 555-0143, or text 202.555.0199.', ['2025550143', '2025550199']],
  ['Tel:+44 (0)20 7946 0958', ['+442079460958']],
  ['+1 (202) 555-0143 / 06.39.98.12.34', ['+12025550143', '0639981234']],
  ['+33 6 39 98 12 34 after 18:30', ['+33639981234']],
  ['030/23125 000 9.00-17.00', ['03023125000']],
  ['555 0100 10am, 555 0100 9-5', ['5550100']],
  ['０９０-０１２３-４５６７まで', ['09001234567']],
  ['Away from 2027-01-06 until 12.01.2027', []],
  ['Flat 12, at 48.858400, 2.294500', []],
  ['kim1234567@example.test, 1234567@example.test, example.test/p/12345678', []],
  ['1 '.repeat(150), []],
])('%s', (note, digits) => {
  expect(findPhoneNumbers(note).map((number) => number.digits)).toEqual(digits);
});
