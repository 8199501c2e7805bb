import { api } from '@pet-social/domain';
import type { Area } from '../lib/http/serve';
import { searchSpecies } from './search';

export const species: Area = {
  routes({ serve }) {
    serve(api.listSpecies, async ({ query }) => searchSpecies(query.q, query.cursor));
  },
};
