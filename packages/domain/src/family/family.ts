import * as z from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { byId, recordId } from '../common/fields';
import { pageOf, pageQuery } from '../common/paging';
import { ownerSummary } from '../owners/owner';
import { petSummary } from '../pets/pet';

export const FAMILY_LIMITS = { parents: 2, generations: 3, petsInTree: 300 } as const;

const familyLink = z.object({
  id: z.string(),
  fromPetId: z.string(),
  toPetId: z.string(),
  relation: z.enum(['parent_of', 'sibling_of']),
  state: z.enum(['pending', 'accepted', 'declined']),
  requestedBy: z.string(),
});
export type FamilyLink = z.infer<typeof familyLink>;

export const newLink = z.object({
  id: recordId.optional(),
  petId: recordId,
  /** What `petId` is to the pet in the path. */
  relation: z.enum(['parent', 'sibling', 'offspring'], 'Choose parent, sibling or offspring.'),
});
export type NewLink = z.infer<typeof newLink>;

const linkRequest = familyLink.extend({ fromPet: petSummary, toPet: petSummary, requester: ownerSummary });
export type LinkRequest = z.infer<typeof linkRequest>;

/** Generations count from the tree's own pet: -1 is a parent, 0 a sibling, 1 an offspring. */
const relative = petSummary.extend({ generation: z.number() });
export type Relative = z.infer<typeof relative>;

/** A derived link follows from a shared parent. It is not stored, so it has no id. */
const treeLink = familyLink.omit({ requestedBy: true }).extend({ id: z.string().nullable(), derived: z.boolean() });
export type TreeLink = z.infer<typeof treeLink>;

/** A relative whose owner is blocked or suspended. Only the pet's own owner is shown that the link is there. */
const hiddenRelative = z.object({ linkId: z.string(), relation: newLink.shape.relation });
export type HiddenRelative = z.infer<typeof hiddenRelative>;

const family = z.object({
  /** The pet itself, then its nearest relatives first. */
  pets: z.array(relative),
  links: z.array(treeLink),
  hiddenRelatives: z.array(hiddenRelative),
  /** Whether the furthest relatives of a very large family were left out. */
  truncated: z.boolean(),
});
export type Family = z.infer<typeof family>;

export const familyEndpoints = defineEndpoints({
  getFamily: {
    method: 'GET',
    path: '/pets/:id/family',
    summary: 'Three generations up and down, with siblings',
    params: byId,
    response: family,
  },
  addLink: {
    method: 'POST',
    path: '/pets/:id/family',
    summary: "Link a relative. Another owner's pet gets a request",
    params: byId,
    body: newLink,
    response: familyLink,
    status: 201,
  },
  listLinkRequests: {
    method: 'GET',
    path: '/family-links',
    summary: 'Your pending requests, sent and received',
    query: pageQuery,
    response: pageOf(linkRequest),
  },
  acceptLink: {
    method: 'POST',
    path: '/family-links/:id/accept',
    summary: 'Accept a request',
    params: byId,
    response: familyLink,
  },
  declineLink: {
    method: 'POST',
    path: '/family-links/:id/decline',
    summary: 'Decline a request',
    params: byId,
    response: familyLink,
  },
  removeLink: {
    method: 'DELETE',
    path: '/family-links/:id',
    summary: 'Remove a link, or withdraw a request. With `only=pending`, an accepted link is refused',
    params: byId,
    query: z.object({ only: z.literal('pending', 'only can only be pending.').optional() }),
  },
});
