import * as z from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { pageOf, pageQuery } from '../common/paging';
import { petSummary } from '../pets/pet';
import { howKnown } from '../trust/rules';
import { ownerHandle } from './handle';
import { badgeName, ownerStanding } from './owner';

/** `id` is an owner's id, handle or former handle. */
export const byOwner = z.object({ id: z.string() });

/** All that one member can learn of another. An owner who asks for their own gets no more. */
export const ownerProfile = ownerStanding.extend({
  bio: z.string(),
  petCount: z.number(),
  /** That their email address is confirmed, never what it is. */
  addressConfirmed: z.boolean(),
  /** At least 7 days old, with a confirmed address or a pet with a cover photo. It can lag by an hour. */
  isEstablished: z.boolean(),
  newAccountVouchCount: z.number(),
  /** How many vouchers gave each answer. */
  howKnownCounts: z.record(howKnown, z.number().default(0)),
  /** Since when each badge has been held, or null. */
  badgesSince: z.record(badgeName, z.string().nullable()),
  /** What stands behind Helper: the pets that were found after a sighting, and how many owners they have. */
  helpedPetCount: z.number(),
  helpedOwnerCount: z.number(),
  isYou: z.boolean(),
});
export type OwnerProfile = z.infer<typeof ownerProfile>;

const handleCheck = z.object({
  available: z.boolean(),
  /** It could pass for the staff's. */
  reserved: z.boolean(),
  /** A free one like it, if it is taken. */
  suggestion: z.string().nullable(),
});
export type HandleCheck = z.infer<typeof handleCheck>;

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
    response: handleCheck,
  },
});
