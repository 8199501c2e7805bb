import { expect, it } from 'vitest';
import { changedFields } from './changed-fields';

it('keeps only what differs, cleared fields included', () => {
  const before = { name: 'Quill', breed: 'Desert', traits: ['shy'], tricks: [] };
  const after = { name: 'Quill', breed: null, traits: ['shy'], tricks: ['Roll'], bio: undefined };
  expect(changedFields(before, after)).toStrictEqual({ breed: null, tricks: ['Roll'] });
});
