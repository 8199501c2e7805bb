import { api } from '@pet-social/domain';
import type { Area } from '../lib/http/serve';
import { searchOwners, searchPets } from './search';

export const search: Area = {
  routes({ serve, services: { db } }) {
    serve(api.search, ({ viewer, query: { q, scope, cursor } }) =>
      scope === 'owner' ? searchOwners(db, viewer, q, cursor) : searchPets(db, viewer, scope, q, cursor),
    );
  },
};
