import * as z from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { byId } from '../common/fields';
import { pageOf, pageQuery } from '../common/paging';
import { ownerSummary } from '../owners/owner';
import { petSummary } from '../pets/pet';

const followState = z.object({ following: z.boolean(), muted: z.boolean(), followerCount: z.number() });
export type FollowState = z.infer<typeof followState>;

const followedPet = petSummary.extend({ muted: z.boolean() });
export type FollowedPet = z.infer<typeof followedPet>;

const ownerFollows = z.object({ petCount: z.number(), followedCount: z.number() });
export type OwnerFollows = z.infer<typeof ownerFollows>;

export const followEndpoints = defineEndpoints({
  followPet: {
    method: 'PUT',
    path: '/pets/:id/follow',
    summary: 'Follow a pet, or mute or unmute it',
    params: byId,
    body: z.object({ muted: z.boolean().optional() }),
    response: followState,
  },
  mutePet: {
    method: 'PATCH',
    path: '/pets/:id/follow',
    summary: 'Mute or unmute a pet, only if you still follow it',
    params: byId,
    body: z.object({ muted: z.boolean('Muted is true or false.') }),
    response: followState,
  },
  unfollowPet: {
    method: 'DELETE',
    path: '/pets/:id/follow',
    summary: 'Stop following a pet',
    params: byId,
    response: followState,
  },
  listFollowing: {
    method: 'GET',
    path: '/me/following',
    summary: 'The pets that you follow',
    query: pageQuery,
    response: pageOf(followedPet),
  },
  listFollowers: {
    method: 'GET',
    path: '/pets/:id/followers',
    summary: 'Who follows a pet, for its owner',
    params: byId,
    query: pageQuery,
    response: pageOf(ownerSummary),
  },
  getOwnerFollows: {
    method: 'GET',
    path: '/owners/:id/follow',
    summary: "How many of an owner's pets you follow",
    params: byId,
    response: ownerFollows,
  },
  followAllPets: {
    method: 'PUT',
    path: '/owners/:id/follow',
    summary: 'Follow every pet that an owner has now',
    params: byId,
    response: ownerFollows,
  },
});
