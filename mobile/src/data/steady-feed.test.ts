import type { FeedCard } from '@pet-social/domain';
import { expect, test } from 'vitest';
import { steadyFeed } from './steady-feed';

function card(id: string, hour: number, ...tricks: string[]) {
  const changes = [{ kind: 'trick', count: tricks.length, labels: tricks, pictures: [] }];
  return { id, updatedAt: `2027-01-06T0${hour}:00:00.000Z`, changes, pet: { name: id } } as unknown as FeedCard;
}

const [quill, moss, fern] = [card('quill', 5, 'Sit'), card('moss', 4, 'Spin'), card('fern', 3, 'Wave')];

const whole = (...items: FeedCard[]) => ({ items, hasMore: false });

test('a new card waits', () => {
  expect(steadyFeed([moss, fern], whole(quill, moss, fern))).toMatchObject({ cards: [moss, fern], hasNews: true });
});

test('a lifted card keeps its place and its content', () => {
  const lifted = card('moss', 6, 'Bow', 'Spin');
  expect(steadyFeed([quill, moss], whole(lifted, quill))).toMatchObject({ cards: [quill, moss], hasNews: true });
});

test('what was withdrawn goes at once, also from a card that was lifted', () => {
  const swapped = card('fern', 6, 'Bow');
  expect(steadyFeed([quill, moss, fern], whole(swapped, quill))).toMatchObject({
    cards: [quill, swapped],
    hasNews: true,
  });
});

test('a withdrawal is no news, which would betray that there was one', () => {
  const before = card('quill', 6, 'Bow', 'Sit');
  expect(steadyFeed([before, moss], whole(quill, moss))).toMatchObject({ cards: [quill, moss], hasNews: false });
});

test('a heart shows on a card that is being held', () => {
  const hearted = { ...card('moss', 6, 'Bow', 'Spin'), hearted: true, heartCount: 1 };
  expect(steadyFeed([moss], whole(hearted)).cards).toEqual([{ ...moss, hearted: true, heartCount: 1 }]);
});

test('older pages join at the end and are no news', () => {
  expect(steadyFeed([quill], whole(quill, moss, fern))).toMatchObject({ cards: [quill, moss, fern], hasNews: false });
});

test('with nothing left to read, news shows at once', () => {
  expect(steadyFeed([], whole(quill))).toMatchObject({ cards: [quill], hasNews: false });
  expect(steadyFeed([moss], whole(quill))).toMatchObject({ cards: [quill], hasNews: false });
});

test('cards that news has pushed onto a later page stay until that page is checked', () => {
  expect(steadyFeed([moss, fern], { items: [quill], hasMore: true })).toEqual({
    cards: [moss, fern],
    hasNews: true,
    needsMore: true,
  });
  expect(steadyFeed([moss, fern], { items: [quill, fern], hasMore: true })).toEqual({
    cards: [fern],
    hasNews: true,
    needsMore: false,
  });
});
