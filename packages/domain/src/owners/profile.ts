import * as z from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { pageOf, pageQuery } from '../common/paging';
import { petSummary } from '../pets/pet';
import { howKnown } from '../trust/rules';
import { ownerHandle } from './me';
import { badgeName, ownerSummary } from './owner';

/** `id` is an owner's id or handle. */
export const byOwner = z.object({ id: z.string() });

/** All that one member can learn of another. An owner who asks for their own gets no more. */
export const ownerProfile = ownerSummary.extend({
  bio: z.string(),
  createdAt: z.string(),
  petCount: z.number(),
  vouchCount: z.number(),
  newAccountVouchCount: z.number(),
  /** How many of the vouchers the viewer has vouched for. */
  knownVoucherCount: z.number(),
  /** Since when each badge has been held, or null. */
  badgesSince: z.record(badgeName, z.string().nullable()),
  /** What stands behind Helper: the pets that came home after a sighting, and how many owners they have. */
  helpedPetCount: z.number(),
  helpedOwnerCount: z.number(),
  isYou: z.boolean(),
  yourVouch: z.object({ howKnown: howKnown.nullable(), createdAt: z.string() }).nullable(),
});
export type OwnerProfile = z.infer<typeof ownerProfile>;

export const ownerEndpoints = defineEndpoints({
  getOwner: {
    method: 'GET',
    path: '/owners/:id',
    summary: "An owner's public profile, by id or handle",
    params: byOwner,
    response: ownerProfile,
  },
  listOwnerPets: {
    method: 'GET',
    path: '/owners/:id/pets',
    summary: "An owner's pets",
    params: byOwner,
    query: pageQuery,
    response: pageOf(petSummary),
  },
  checkHandle: {
    method: 'GET',
    path: '/handles/:handle',
    summary: 'Whether you can take a handle',
    access: 'account',
    params: z.object({ handle: ownerHandle }),
    response: z.object({ available: z.boolean() }),
  },
});
