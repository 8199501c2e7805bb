import { api } from '@pet-social/domain';
import { changeLogBackfill } from '../change-log/revise';
import { deliverChange } from '../delivery/delivery';
import type { Area } from '../lib/http/serve';
import { createFeedReader, listPetUpdates } from './feed';
import { countOwnerFollows, followAll } from './follow-all';
import { listFollowers } from './followers';
import { follow, listFollowing, mute, unfollow } from './follows';
import { giveHeart, listHearts, removeHeart } from './hearts';

export const follows: Area = {
  jobs: [deliverChange],
  backfills: [changeLogBackfill],
  routes({ serve, services }) {
    const { db } = services;
    serve(api.followPet, ({ viewer, params, body }) => follow(services, viewer, params.id, body.muted));
    serve(api.mutePet, ({ viewer, params, body }) => mute(db, viewer, params.id, body.muted));
    serve(api.unfollowPet, ({ viewer, params }) => unfollow(db, viewer, params.id));
    serve(api.listFollowing, ({ viewer, query }) => listFollowing(db, viewer, query.cursor));
    serve(api.listFollowers, ({ viewer, params, query }) => listFollowers(db, viewer, params.id, query.cursor));
    serve(api.getOwnerFollows, ({ viewer, params }) => countOwnerFollows(db, viewer, params.id));
    serve(api.followAllPets, ({ viewer, params }) => followAll(services, viewer, params.id));

    const readFeed = createFeedReader(services);
    serve(api.listFeed, ({ viewer, query }) => readFeed(viewer, query.cursor));
    serve(api.listPetUpdates, ({ viewer, params, query }) => listPetUpdates(db, viewer, params.id, query.cursor));
    serve(api.giveHeart, ({ viewer, params }) => giveHeart(services, viewer, params.id));
    serve(api.removeHeart, ({ viewer, params }) => removeHeart(db, viewer, params.id));
    serve(api.listHearts, ({ viewer, params, query }) => listHearts(db, viewer, params.id, query.cursor));
  },
};
