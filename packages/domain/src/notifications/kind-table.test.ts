import { expect, test } from 'vitest';
import type { OwnerNotification } from './notification';
import { notificationText } from './kind-table';

const about: Omit<OwnerNotification, 'text'> = {
  id: 'notification',
  ownerId: 'owner',
  kind: 'pet_updated',
  refId: 'ref',
  read: false,
  createdAt: '2027-01-06T09:00:00.000Z',
  pet: { id: 'pet', name: 'Quill', status: 'normal', cover: null },
  actor: { id: 'actor', handle: 'mossfern', displayName: 'Trusted ✓', avatarUrl: null, badges: [] },
  changes: [{ kind: 'bio', count: 1, labels: [], pictures: [] }],
  report: null,
  badge: null,
};

test.each<[Partial<OwnerNotification>, string]>([
  [{ kind: 'pet_updated' }, 'Quill has a new bio'],
  [{ kind: 'lost_nearby', report: { id: 'report', state: 'active' } }, 'Quill is lost near you'],
  [{ kind: 'lost_nearby', report: { id: 'report', state: 'found' } }, 'Quill was lost near you, and has been found'],
  [
    { kind: 'lost_nearby', report: { id: 'report', state: 'expired' } },
    'Quill was lost near you. The report has ended',
  ],
  [{ kind: 'sighting' }, '@mossfern reported a sighting of Quill'],
  [{ kind: 'link_request' }, '@mossfern asked to add a relative to Quill’s family'],
  [{ kind: 'pet_found', details: { sighted: true } }, 'Quill has been found. Thank you for your sighting'],
  [{ kind: 'vouch_received' }, '@mossfern vouched for you'],
  [{ kind: 'badge_earned', badge: 'helper' }, 'You earned the Helper badge'],
])('%j reads "%s"', (fields, text) => {
  expect(notificationText({ ...about, ...fields })).toBe(text);
});
