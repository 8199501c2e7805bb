import * as z from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { pageOf, pageQuery } from '../common/paging';
import { ownerName } from '../owners/owner';
import { byOwner } from '../owners/profile';

/** Just enough to tell who it is: the rest of their profile is hidden by the block. */
const blockedMember = ownerName.extend({ blockedAt: z.string() });
export type BlockedMember = z.infer<typeof blockedMember>;

export const blockEndpoints = defineEndpoints({
  blockOwner: { method: 'PUT', path: '/owners/:id/block', summary: 'Block a member', params: byOwner },
  unblockOwner: { method: 'DELETE', path: '/owners/:id/block', summary: 'Lift your block', params: byOwner },
  listBlocked: {
    method: 'GET',
    path: '/me/blocks',
    summary: 'The members whom you have blocked',
    query: pageQuery,
    response: pageOf(blockedMember),
  },
});
