import { api } from '@pet-social/domain';
import type { Area } from '../lib/http/serve';
import { cleanDisplayNames } from './backfill';
import { checkHandle } from './handles';
import { createOwnerReader, listOwnerPets } from './profile';

export const owners: Area = {
  backfills: [cleanDisplayNames],
  routes({ serve, services }) {
    const { db, clock } = services;
    const readOwner = createOwnerReader(services);
    serve(api.getOwner, ({ viewer, params }) => readOwner(viewer, params.id));
    serve(api.listOwnerPets, ({ viewer, params, query }) => listOwnerPets(db, viewer, params.id, query.cursor));
    serve(api.checkHandle, ({ session, params }) => checkHandle(db, session.accountId, clock(), params.handle));
  },
};
