import { api } from '@pet-social/domain';
import type { Area } from '../lib/http/serve';
import { deliverChange } from '../delivery/delivery';
import { listFeed } from './feed';
import { follow, listFollowing, unfollow } from './follows';

export const follows: Area = {
  jobs: [deliverChange],
  routes({ serve, services: { db } }) {
    serve(api.followPet, ({ viewer, params, body }) => follow(db, viewer, params.id, body.muted));
    serve(api.unfollowPet, ({ viewer, params }) => unfollow(db, viewer, params.id));
    serve(api.listFollowing, ({ viewer, query }) => listFollowing(db, viewer, query.cursor));
    serve(api.listFeed, ({ viewer, query }) => listFeed(db, viewer, query.cursor));
  },
};
