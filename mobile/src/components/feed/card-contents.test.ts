import { changeSentence } from '@pet-social/domain';
import { expect, test } from 'vitest';
import { cardPictures, changeDetail, changeLook, isShownByTiles } from './card-contents';

const picture = (id) => ({ id, url: id });
const pet = { id: 'quill', name: 'Quill', status: 'normal', cover: picture('cover') };
const group = (kind, labels = [], photos = [], count = labels.length || 1) => ({
  kind,
  count,
  labels,
  pictures: photos.map(picture),
});
const picturesOf = (...changes) => cardPictures({ pet, changes });
const detailOf = (change) => changeDetail(change, changeSentence(pet, change));
const idsOf = (...changes) => picturesOf(...changes).tiles.map(({ picture }) => picture.id);

test('a photo that is also the cover shows once, and the total is of all new photos and videos', () => {
  expect(picturesOf(group('photo', [], ['a'], 9), group('video', [], ['b']), group('cover', [], ['a']))).toEqual({
    tiles: [
      { picture: picture('a'), isVideo: false },
      { picture: picture('b'), isVideo: true },
    ],
    total: 10,
    isPortrait: false,
  });
});

test('the cover stands in for a new pet, replaces the photos of a lost or dead one, and is left out of an edit', () => {
  const photos = group('photo', [], ['party']);
  expect(idsOf(group('joined'))).toEqual(['cover']);
  expect(idsOf(group('joined'), photos)).toEqual(['party']);
  expect(idsOf(group('lost'), photos)).toEqual(['cover']);
  expect(idsOf(group('died'), photos)).toEqual(['cover']);
  expect(idsOf(group('bio', ['Naps a lot.']))).toEqual([]);
});

test('photos need no row of their own when all are on the card and none has a caption', () => {
  const isShown = (lead, photos) => isShownByTiles(photos, picturesOf(group(lead), photos));
  expect(isShown('joined', group('photo', [], ['a', 'b'], 2))).toBe(true);
  expect(isShown('joined', group('photo', ['Asleep'], ['a']))).toBe(false);
  expect(isShown('joined', group('photo', [], ['a', 'b', 'c', 'd'], 4))).toBe(false);
  expect(isShown('lost', group('photo', [], ['cover']))).toBe(false);
});

test('the detail adds what the sentence only counts, and never repeats it', () => {
  expect(detailOf(group('trick', ['Sit']))).toBeUndefined();
  expect(detailOf(group('trait', ['shy', 'bold']))).toBeUndefined();
  expect(detailOf(group('trick', ['Sit', 'Spin'], [], 5))).toBe('Sit · Spin · 3 more');
  expect(detailOf(group('trait', ['shy', 'bold', 'calm']))).toBe('Shy · Bold · Calm');
  expect(detailOf(group('photo', ['Asleep', 'Awake']))).toBe('“Asleep”');
  expect(detailOf(group('bio', ['Naps. '.repeat(30).slice(0, 160)]))).toMatch(/ Naps\.…”$/);
});

test('only a loss whose report is open is red', () => {
  expect(changeLook({ ...group('lost'), activeReportId: 'report' }).tone).toBe('alarm');
  expect(changeLook(group('lost')).tone).toBe('soft');
});
