import type { BlockedMember } from '@pet-social/domain';
import { handleOf } from './owners';
import { defineEdit } from './queue/define-edit';
import { usePaged, type PagedRead } from './reads/use-paged';

export function useBlocked(): PagedRead<BlockedMember> {
  return usePaged('listBlocked', {}, { membership: { kind: 'block', includes: () => true } });
}

export const blockOwner = defineEdit('blockOwner', {
  label: ({ params }, records) => `Block @${handleOf(records, params.id)}`,
  apply(draft, { params: { id } }, blockedAt) {
    const owner = draft.get('owner', id);
    if (owner) draft.add('block', { id, handle: owner.handle, displayName: owner.displayName, blockedAt });
    draft.remove('owner', id);
  },
});

export const unblockOwner = defineEdit('unblockOwner', {
  label: ({ params }, records) => `Unblock @${records.get('block', params.id)?.handle}`,
  apply(draft, { params }) {
    draft.remove('block', params.id);
    draft.restore('owner', params.id);
  },
});

export const reportAbuse = defineEdit('reportAbuse', { label: () => 'Send a report', isSelfContained: true });
