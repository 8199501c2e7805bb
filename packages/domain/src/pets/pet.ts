import * as z from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { byId } from '../common/fields';
import { pageOf, pageQuery } from '../common/paging';
import { lostReport } from '../lost/report';
import { signedPicture } from '../media/picture';
import { ownerSummary } from '../owners/owner';
import { completenessPart } from './completeness';
import { petValues } from './pet-fields';
import { newLittermate, newPet, petPatch } from './pet-input';

/** The fields that come with every mention of a pet. The others come only with its profile. */
export const MENTIONED_FIELDS = { name: true, speciesName: true, breed: true, diedOn: true } as const;

/** A pet at the head of a card. */
export const petMention = z.object({
  id: z.string(),
  ownerId: z.string(),
  ...petValues.pick(MENTIONED_FIELDS).shape,
  status: z.enum(['normal', 'lost']),
  cover: signedPicture.nullable(),
});
export type PetMention = z.infer<typeof petMention>;

/** A pet on a tile or a row. */
export const petSummary = petMention.extend({
  ownerHandle: z.string(),
  completeness: z.number(),
  followerCount: z.number(),
  updatedAt: z.string(),
});
export type PetSummary = z.infer<typeof petSummary>;

export const petProfile = petSummary.extend({
  ...petValues.shape,
  owner: ownerSummary,
  activeReport: lostReport.nullable(),
  following: z.boolean(),
  muted: z.boolean(),
  /** What completeness needs beyond the public fields. Null for everyone but the owner. */
  ownerOnly: z
    .object({
      photoCount: z.number(),
      achievementCount: z.number(),
      healthEntryCount: z.number(),
      celebrated: z.boolean(),
      skippedParts: z.array(completenessPart),
    })
    .nullable(),
});
export type PetProfile = z.infer<typeof petProfile>;

const byPart = byId.extend({ part: completenessPart });

export const petEndpoints = defineEndpoints({
  listTraits: {
    method: 'GET',
    path: '/traits',
    summary: 'All the personality traits',
    response: pageOf(z.object({ key: z.string(), name: z.string() })),
  },
  listRecentPets: {
    method: 'GET',
    path: '/pets',
    summary: 'Recently updated pets',
    query: pageQuery,
    response: pageOf(petSummary),
  },
  listMyPets: {
    method: 'GET',
    path: '/me/pets',
    summary: 'Your own pets, least complete first, or by name with those that have died last',
    query: pageQuery.extend({ order: z.enum(['completeness', 'name'], 'Order by completeness or name.').optional() }),
    response: pageOf(petProfile),
  },
  createPet: { method: 'POST', path: '/pets', summary: 'Add a pet', body: newPet, response: petProfile, status: 201 },
  addLittermate: {
    method: 'POST',
    path: '/pets/:id/littermates',
    summary: "Add a pet with this one's species, breed, birth date and parents, as its sibling",
    params: byId,
    body: newLittermate,
    response: petProfile,
    status: 201,
  },
  getPet: { method: 'GET', path: '/pets/:id', summary: "A pet's profile", params: byId, response: petProfile },
  updatePet: {
    method: 'PATCH',
    path: '/pets/:id',
    summary: "Change a pet's profile",
    params: byId,
    body: petPatch,
    response: petProfile,
  },
  celebratePet: {
    method: 'PUT',
    path: '/pets/:id/celebration',
    summary: 'Record that a complete profile was celebrated, so that no device does it again',
    params: byId,
  },
  skipPart: {
    method: 'PUT',
    path: '/pets/:id/skipped-parts/:part',
    summary: 'Stop suggesting one part of the completeness bar for this pet',
    params: byPart,
  },
  unskipPart: {
    method: 'DELETE',
    path: '/pets/:id/skipped-parts/:part',
    summary: 'Suggest a skipped part again',
    params: byPart,
  },
  deletePet: { method: 'DELETE', path: '/pets/:id', summary: 'Delete a pet and all its parts', params: byId },
});
