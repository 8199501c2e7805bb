import { expect, test } from 'vitest';
import { caughtUpAfter, NEWS_DAYS, NOTHING_SEEN, noveltyOf, withSeen } from './novelty';

const NOW = Date.parse('2027-01-20T12:00:00Z');
const card = (id, hoursAgo) => ({ id, updatedAt: new Date(NOW - hoursAgo * 3_600_000).toISOString() });
const [a, b, c] = [card('a', 1), card('b', 2), card('c', 3)];
const history = card('old', NEWS_DAYS * 24 + 1);
const whole = (...items) => ({ items, hasMore: false });
const firstPage = (...items) => ({ items, hasMore: true });

test('a card is new until seen, updated when it gains a change, and unmarked when it loses one', () => {
  const seen = withSeen(NOTHING_SEEN, [b], whole(b), NOW);
  const marks = [a, b, card('b', 0), card('b', 5), history].map((each) => noveltyOf(each, seen, NOW));
  expect(marks).toEqual(['new', undefined, 'updated', undefined, undefined]);
});

test('caught up comes after the last unseen card, also when cards above it were seen', () => {
  const feed = whole(a, b, c, history);
  const after = (...onScreen) => caughtUpAfter(feed, withSeen(NOTHING_SEEN, onScreen, feed, NOW), NOW);
  expect([after(), after(a), after(a, c), after(a, b, c)]).toEqual([3, 3, 2, 0]);
});

test('it is not claimed while a page that has not loaded may hold something unseen', () => {
  const partly = withSeen(NOTHING_SEEN, [a, b], firstPage(a, b), NOW);
  expect(caughtUpAfter(firstPage(a, b), partly, NOW)).toBeUndefined();

  const wholly = withSeen(partly, [c], whole(a, b, c), NOW);
  expect(caughtUpAfter(firstPage(a, b), wholly, NOW)).toBe(0);
  expect(caughtUpAfter(firstPage(card('newer', 0), a), wholly, NOW)).toBe(1);
});

test('cards that have become history are forgotten', () => {
  const seen = { times: { old: history.updatedAt }, caughtUpTo: '' };
  expect(withSeen(seen, [a], whole(a), NOW).times).toEqual({ a: a.updatedAt });
});
