import * as z from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { byId } from '../common/fields';
import { pageOf, pageQuery } from '../common/paging';
import { petMention, petSummary } from '../pets/pet';
import { changeGroup } from './changes';

const followState = z.object({ following: z.boolean(), muted: z.boolean(), followerCount: z.number() });
export type FollowState = z.infer<typeof followState>;

const followedPet = petSummary.extend({ muted: z.boolean() });
export type FollowedPet = z.infer<typeof followedPet>;

const feedCard = z.object({
  id: z.string(),
  pet: petMention,
  changes: z.array(changeGroup),
  text: z.string(),
  createdAt: z.string(),
  /** The time of the latest change, by which the feed is ordered. */
  updatedAt: z.string(),
});
export type FeedCard = z.infer<typeof feedCard>;

export const followEndpoints = defineEndpoints({
  followPet: {
    method: 'PUT',
    path: '/pets/:id/follow',
    summary: 'Follow a pet, or mute or unmute it',
    params: byId,
    body: z.object({ muted: z.boolean().optional() }),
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
  listFeed: {
    method: 'GET',
    path: '/feed',
    summary: 'Update cards of the pets that you follow',
    query: pageQuery,
    response: pageOf(feedCard),
  },
});
