import fc from 'fast-check';
import { expect, test } from 'vitest';
import { handleFromName, numberedHandles, ownerHandle, passesForStaff } from './handle';

test.each(
  'admin support moderator adm1n m0derator a_d_m_i_n admin2 the_admin admin_jo mods supportteam pet_social_help'.split(
    ' ',
  ),
)('%s passes for the staff', (handle) => expect(passesForStaff(handle)).toBe(true));

test.each('badminton staffy emotional_support_pig modest_mouse beetroot helpful_hen team_luna pets'.split(' '))(
  '%s does not',
  (handle) => expect(passesForStaff(handle)).toBe(false),
);

test.each([
  ['Tomás Rivera', 'tomas_rivera'],
  ['🐾 Kim O’Malley', 'kim_omalley'],
  ['Wolfeschlegelsteinh Ausen', 'wolfeschlegelsteinh'],
  ['Jo', undefined],
  ['田中', undefined],
  ['Admin', undefined],
])('%s suggests %s', (name, handle) => expect(handleFromName(name)).toBe(handle));

test('every suggestion is a handle that a member may take', () => {
  const property = fc.property(fc.string({ unit: 'grapheme-ascii', maxLength: 50 }), (name) => {
    const handle = handleFromName(name);
    for (const each of handle ? [handle, ...numberedHandles(handle)] : []) {
      expect([ownerHandle.parse(each), passesForStaff(each)]).toEqual([each, false]);
    }
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});
