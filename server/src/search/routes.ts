import { api } from '@pet-social/domain';
import type { Area } from '../lib/http/serve';
import { fillSearchWords } from './backfill';
import { searchOwners, searchPets } from './search';

export const search: Area = {
  backfills: [fillSearchWords],
  routes({ serve, services: { db } }) {
    serve(api.search, ({ viewer, query: { q, scope, cursor } }) =>
      scope === 'owner' ? searchOwners(db, viewer, q, cursor) : searchPets(db, viewer, scope, q, cursor),
    );
  },
};
