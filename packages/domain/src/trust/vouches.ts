import * as z from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { byId } from '../common/fields';
import { pageOf, pageQuery } from '../common/paging';
import { clearableText } from '../common/text';
import { ownerSummary } from '../owners/owner';
import { byOwner, ownerProfile } from '../owners/profile';
import { howKnown } from './rules';

export const MAX_REFERENCE_LENGTH = 280;

/** A field that is left out keeps what was said before. */
export const vouchInput = z.object({
  howKnown: howKnown.nullish(),
  note: clearableText({ label: 'Reference', max: MAX_REFERENCE_LENGTH, multiline: true }),
});
export type VouchInput = z.infer<typeof vouchInput>;

/** Where there is a block between the viewer and the voucher, the row is nameless: all that is nullable is null. */
const listedVouch = z.object({
  id: z.string(),
  ownerId: z.string(),
  voucherId: z.string().nullable(),
  voucher: ownerSummary.extend({ createdAt: z.string(), isEstablished: z.boolean() }).nullable(),
  howKnown: howKnown.nullable(),
  /** The reference. Once its subject has hidden it, only the two of them receive it. */
  note: z.string().nullable(),
  noteHidden: z.boolean(),
  /** The voucher's account was new when they vouched. */
  byNewAccount: z.boolean(),
  /** The viewer has vouched for the voucher. These rows come first. */
  known: z.boolean(),
  createdAt: z.string(),
});
export type ListedVouch = z.infer<typeof listedVouch>;

/** An owner's thanks for help in finding a pet. */
const thanks = z.object({
  id: z.string(),
  from: ownerSummary,
  /** Null once the pet has been deleted. */
  petName: z.string().nullable(),
  createdAt: z.string(),
});
export type Thanks = z.infer<typeof thanks>;

export const vouchEndpoints = defineEndpoints({
  giveVouch: {
    method: 'PUT',
    path: '/owners/:id/vouch',
    summary: 'Vouch for an owner, or change what your vouch says',
    params: byOwner,
    body: vouchInput,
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
  hideReference: {
    method: 'PUT',
    path: '/vouches/:id/hidden',
    summary: 'Hide the words of a vouch for you. It still counts',
    params: byId,
  },
  showReference: {
    method: 'DELETE',
    path: '/vouches/:id/hidden',
    summary: 'Show the words of a vouch for you again',
    params: byId,
  },
  listThanks: {
    method: 'GET',
    path: '/owners/:id/thanks',
    summary: 'Who thanked an owner for help in finding a pet',
    params: byOwner,
    query: pageQuery,
    response: pageOf(thanks),
  },
});
