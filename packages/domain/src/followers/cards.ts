import * as z from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { byId } from '../common/fields';
import { pageOf, pageQuery } from '../common/paging';
import { ownerSummary } from '../owners/owner';
import { petMention } from '../pets/pet';
import { changeGroup } from './changes';

const heartState = z.object({ heartCount: z.number(), hearted: z.boolean() });
export type HeartState = z.infer<typeof heartState>;

const feedCard = heartState.extend({
  id: z.string(),
  pet: petMention,
  /** The most important first. */
  changes: z.array(changeGroup),
  /** The first change, in a sentence. */
  text: z.string(),
  /** The time of the first visible change. */
  createdAt: z.string(),
  /** The time of the latest visible change, by which cards are ordered. */
  updatedAt: z.string(),
});
export type FeedCard = z.infer<typeof feedCard>;

export const cardEndpoints = defineEndpoints({
  listFeed: {
    method: 'GET',
    path: '/feed',
    summary: 'Update cards of the pets that you follow',
    query: pageQuery,
    response: pageOf(feedCard),
  },
  listPetUpdates: {
    method: 'GET',
    path: '/pets/:id/updates',
    summary: "One pet's update cards, as its followers see them",
    params: byId,
    query: pageQuery,
    response: pageOf(feedCard),
  },
  giveHeart: {
    method: 'PUT',
    path: '/feed/:id/heart',
    summary: 'Give a heart to a card of a pet that you follow',
    params: byId,
    response: heartState,
  },
  removeHeart: {
    method: 'DELETE',
    path: '/feed/:id/heart',
    summary: 'Take your heart back',
    params: byId,
    response: heartState,
  },
  listHearts: {
    method: 'GET',
    path: '/feed/:id/hearts',
    summary: "Who gave a heart to a card, for the pet's owner",
    params: byId,
    query: pageQuery,
    response: pageOf(ownerSummary),
  },
});
