import fc from 'fast-check';
import { expect, test } from 'vitest';
import { changeSentence } from './change-sentence';
import { changeKind, type ChangeKind } from './changes';

const quill = { name: 'Quill', status: 'normal' } as const;
const some = (kind: ChangeKind, count = 1) => ({ kind, count, labels: [] });
const named = (kind: ChangeKind, ...labels: string[]) => ({ kind, count: labels.length, labels });

test.each([
  ['Quill has 3 new photos and learned Roll up', [some('photo', 3), named('trick', 'Roll up')]],
  ['Quill has a new photo, 2 new videos and a new bio', [some('photo'), some('video', 2), some('bio')]],
  ['Quill has a new photo and a new bio, and learned Sit', [some('photo'), named('trick', 'Sit'), some('bio')]],
  ['Quill learned “Rolls up when the kettle boils”', [named('trick', 'Rolls up when the kettle boils')]],
  ['Quill learned 2 new tricks and picked up a new habit', [named('trick', 'Sit', 'Spin'), named('habit', 'Naps')]],
  ['Quill reached the milestone “First bath”', [named('achievement', 'First bath')]],
  ['Quill turns out to be shy and curious', [named('trait', 'shy', 'curious')]],
  ['Quill has 3 new traits', [named('trait', 'shy', 'curious', 'bold')]],
  ['Quill has updated details', [some('species'), some('breed'), some('sex'), some('birthDate')]],
  ['Quill was reported lost and has been found', [some('lost'), some('found')]],
  [
    'Quill is new here, has 2 new photos and learned Sit, plus 2 more updates',
    [some('joined'), some('photo', 2), named('trick', 'Sit'), named('habit', 'Naps'), some('bio')],
  ],
])('%s', (sentence, changes) => {
  expect(changeSentence(quill, changes)).toBe(sentence);
});

test('a pet that is lost again is not said to be found', () => {
  expect(changeSentence({ ...quill, status: 'lost' }, [some('lost'), some('found')])).toBe('Quill was reported lost');
});

test('a touch-up is told only when its item is not itself new', () => {
  expect(changeSentence(quill, [named('photo', 'Asleep'), named('caption', 'Asleep')])).toBe('Quill has a new photo');
  expect(changeSentence(quill, [named('photo', 'Asleep'), named('caption', 'Awake')])).toBe(
    'Quill has a new photo and a new caption',
  );
});

test('any mix of changes makes one short sentence with no gaps', () => {
  const mixes = fc.subarray([...changeKind.options], { minLength: 1 });
  const readsWell = fc.property(mixes, fc.integer({ min: 1, max: 4 }), (kinds, count) => {
    const labels = ['calm', 'bold', 'shy', 'tidy'].slice(0, count);
    const sentence = changeSentence(
      quill,
      kinds.map((kind) => named(kind, ...labels)),
    );
    expect(sentence).toMatch(/^Quill \S.{5,140}$/);
    expect(sentence).not.toMatch(/undefined| {2}|\b1 |and and/);
  });
  fc.assert(readsWell, { seed: 4 });
});
