import { api } from '@pet-social/domain';
import type { Area } from '../lib/http/serve';
import { fillSearchWords } from './backfill';
import { createSearch } from './search';

export const search: Area = {
  backfills: [fillSearchWords],
  routes({ serve, services }) {
    const find = createSearch(services);
    serve(api.search, ({ viewer, query: { q, scope, cursor } }) => find(viewer, scope, q, cursor));
  },
};
