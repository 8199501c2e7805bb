import { api } from '@pet-social/domain';
import type { Area } from '../lib/http/serve';
import { checkHandle, listOwnerPets, readOwner } from './profile';

export const owners: Area = {
  routes({ serve, services: { db } }) {
    serve(api.getOwner, ({ viewer, params }) => readOwner(db, viewer, params.id));
    serve(api.listOwnerPets, ({ viewer, params, query }) => listOwnerPets(db, viewer, params.id, query.cursor));
    serve(api.checkHandle, ({ session, params }) => checkHandle(db, session.accountId, params.handle));
  },
};
