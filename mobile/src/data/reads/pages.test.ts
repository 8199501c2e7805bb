import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { allItems, nextCursorOf, withPage } from './pages';

const SIZE = 4;

/** A server's list is in falling order of id, and a cursor is the last id that was sent. */
function readPage(list, cursor) {
  const rest = list.filter((id) => cursor === null || id < Number(cursor));
  const items = rest.slice(0, SIZE).map((id) => ({ id: String(id) }));
  return { cursor, readAt: 0, keys: [], data: { items, nextCursor: rest.length > SIZE ? items.at(-1).id : null } };
}

const sortedIds = (max) => fc.uniqueArray(fc.nat(max), { maxLength: 30 }).map((ids) => ids.sort((a, b) => b - a));

test('whichever page is refreshed, nothing that is still listed is skipped or repeated', () => {
  fc.assert(
    fc.property(sortedIds(40), sortedIds(50), fc.nat(), (before, after, which) => {
      let pages = [readPage(before, null)];
      while (nextCursorOf(pages)) pages = withPage(pages, readPage(before, nextCursorOf(pages)));
      pages = withPage(pages, readPage(after, pages[which % pages.length].cursor));
      while (nextCursorOf(pages)) pages = withPage(pages, readPage(after, nextCursorOf(pages)));

      const shown = allItems(pages).map(({ id }) => Number(id));
      expect(shown).toEqual([...new Set(shown)].sort((a, b) => b - a));
      expect(shown).toEqual(expect.arrayContaining(before.filter((id) => after.includes(id))));
    }),
    { seed: 12, numRuns: 500 },
  );
});
