import fc from 'fast-check';
import { expect, test } from 'vitest';
import { BLANK_PET_VALUES } from '../pets/pet-fields';
import { changePath, changeSentence, namelessSentence } from './change-kinds';
import { changeKind } from './changes';
import { profileChanges } from './profile-changes';

const quill = { name: 'Quill' };
const some = (kind, count = 1, more = {}) => ({ kind, count, labels: [], ...more });
const named = (kind, ...labels) => ({ kind, count: labels.length, labels });

test.each([
  ['Quill has 3 new photos', '/pet/q?section=gallery', some('photo', 3, { mediaId: 'm' })],
  ['Quill has a new photo', '/pet/q/media/m', some('photo', 1, { mediaId: 'm' })],
  ['Quill learned Roll up', '/pet/q?show=tricks', named('trick', 'Roll up')],
  ['Quill learned “Rolls up when it rains”', '/pet/q?show=tricks', named('trick', 'Rolls up when it rains')],
  ['Quill learned 2 new tricks', '/pet/q?show=tricks', named('trick', 'Sit', 'Spin')],
  ['Quill reached the milestone “First bath”', '/pet/q?section=milestones', named('achievement', 'First bath')],
  ['Quill turns out to be shy and curious', '/pet/q?show=traits', named('trait', 'shy', 'curious')],
  ['Quill has 3 new traits', '/pet/q?show=traits', named('trait', 'shy', 'curious', 'bold')],
  ['Quill’s breed was updated', '/pet/q', some('breed')],
  ['Spike is now called Quill', '/pet/q', { ...named('name', 'Quill'), formerName: 'Spike' }],
  ['Quill has a new name', '/pet/q', some('name')],
  ['Quill is lost', '/lost/r', some('lost', 1, { activeReportId: 'r' })],
  ['Quill was reported lost', '/pet/q', some('lost')],
  ['Quill has passed away', '/pet/q', some('died')],
])('“%s” opens %s', (sentence, path, change) => {
  expect([changeSentence(quill, change), changePath('q', change)]).toEqual([sentence, path]);
});

test('every change makes one short sentence with no gaps', () => {
  const readsWell = fc.property(
    fc.constantFrom(...changeKind.options),
    fc.integer({ min: 1, max: 4 }),
    (kind, count) => {
      const sentence = changeSentence(quill, named(kind, ...['calm', 'bold', 'shy', 'tidy'].slice(0, count)));
      expect(sentence).toMatch(/^Quill.{5,50}$/);
      expect(sentence).not.toMatch(/undefined| {2}|\b1 /);
    },
  );
  fc.assert(readsWell, { seed: 4 });
});

test('a later sentence leaves the name out, unless the name is the news', () => {
  const rename = { ...named('name', 'Moss'), formerName: 'quill' };
  expect([named('trick', 'Sit'), some('breed'), rename].map(namelessSentence)).toEqual([
    'Learned Sit',
    'Breed was updated',
    'quill is now called Moss',
  ]);
});

test.each([
  ['Rol over', 'Roll over', 'trickEdit'],
  ['sit', 'Sit!', 'trickEdit'],
  ['Sit', 'Sit on command', 'trickEdit'],
  ['Roll over', 'Rolls over twice', 'trickEdit'],
  ['High five', 'High-five', 'trickEdit'],
  ['お座り', 'お座りする', 'trickEdit'],
  ['Sit', 'Spin', 'trick'],
  ['Roll over', 'Play dead', 'trick'],
  ['Fetches the ball', 'Opens the door', 'trick'],
  ['Sit', 'Visits', 'trick'],
])('replacing “%s” with “%s” is a %s', (old, now, kind) => {
  const withTrick = (trick) => ({ ...BLANK_PET_VALUES, tricks: [trick] });
  expect(profileChanges(withTrick(old), withTrick(now))).toMatchObject([{ kind, label: now }]);
});
