import { expect, it } from 'vitest';
import { MAX_CACHE_CHARACTERS, trimCache } from './trim-cache';

const query = (name, dataUpdatedAt, data, shape = 'record') => ({
  queryKey: [name, {}, shape],
  state: { data, dataUpdatedAt },
});
const trim = (...queries) => trimCache({ clientState: { queries } }).clientState.queries;

it('drops what was seen longest ago, but never the member’s own record', () => {
  const large = 'x'.repeat(MAX_CACHE_CHARACTERS * 0.4);
  const kept = trim(query('getMe', 1, large), query('old', 2, large), query('new', 3, large));
  expect(kept.map(({ queryKey }) => queryKey[0])).toEqual(['getMe', 'new']);
});

it('keeps the first pages of a long list', () => {
  const [list] = trim(query('listFeed', 1, { pages: [1, 2, 3], pageParams: [null, 'b', 'c'] }, 'pages'));
  expect(list.state.data).toEqual({ pages: [1, 2], pageParams: [null, 'b'] });
});
