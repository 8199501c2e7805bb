import { changeSentence, type ChangeGroup, type ChangeKind, type FeedCard } from '@pet-social/domain';
import { expect, test } from 'vitest';
import { cardContents } from './card-contents';

const picture = (id: string) => ({ id, url: id, thumbnailUrl: id });
const pet = { id: 'quill', name: 'Quill', status: 'normal', cover: picture('cover') } as const;
const group = (kind: ChangeKind, labels: string[] = [], photos: string[] = [], count = labels.length || 1) => ({
  kind,
  count,
  labels,
  pictures: photos.map(picture),
});
const contentsOf = (...changes: ChangeGroup[]) =>
  cardContents({ pet, changes, text: changes.map((change) => changeSentence(pet, change)).join() } as FeedCard);

test('a photo that is also the cover shows once, and the count is of all new photos', () => {
  expect(contentsOf(group('photo', ['Asleep'], ['a', 'b'], 9), group('cover', [], ['a']))).toMatchObject({
    pictures: [{ id: 'a' }, { id: 'b' }],
    pictureCount: 9,
    caption: 'Asleep',
  });
});

test('the cover stands in for a new or lost pet, but not for an edit', () => {
  expect(contentsOf(group('lost')).pictures).toEqual([pet.cover]);
  expect(contentsOf(group('bio', ['Naps a lot.'])).pictures).toEqual([]);
});

test('rows add what the sentence only counts, or what opens another section', () => {
  const rows = (...changes: ChangeGroup[]) => contentsOf(...changes).details.map(({ text }) => text);
  expect(rows(group('achievement', ['First bath']), group('trick', ['Sit']))).toEqual([]);
  expect(rows(group('photo'), group('achievement', ['First bath']), group('trick', ['Sit', 'Spin']))).toEqual([
    'First bath',
    'Sit · Spin',
  ]);
});
