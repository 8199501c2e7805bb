import * as z from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { pageOf, pageQuery } from '../common/paging';
import { ownerSummary } from '../owners/owner';
import { byOwner, ownerProfile } from '../owners/profile';
import { howKnown } from './rules';

/** Where there is a block between the viewer and the voucher, the row is nameless: all that is nullable is null. */
const listedVouch = z.object({
  id: z.string(),
  ownerId: z.string(),
  voucherId: z.string().nullable(),
  voucher: ownerSummary.extend({ createdAt: z.string() }).nullable(),
  howKnown: howKnown.nullable(),
  /** The voucher's account was new when they vouched. */
  byNewAccount: z.boolean(),
  /** The viewer has vouched for the voucher. These rows come first. */
  known: z.boolean(),
  createdAt: z.string(),
});
export type ListedVouch = z.infer<typeof listedVouch>;

export const vouchEndpoints = defineEndpoints({
  giveVouch: {
    method: 'PUT',
    path: '/owners/:id/vouch',
    summary: 'Vouch for an owner, or change how you know them',
    params: byOwner,
    body: z.object({ howKnown: howKnown.nullish() }),
    response: ownerProfile,
  },
  withdrawVouch: {
    method: 'DELETE',
    path: '/owners/:id/vouch',
    summary: 'Withdraw your vouch',
    params: byOwner,
    response: ownerProfile,
  },
  listVouches: {
    method: 'GET',
    path: '/owners/:id/vouches',
    summary: 'Who vouched for an owner',
    params: byOwner,
    query: pageQuery,
    response: pageOf(listedVouch),
  },
});
