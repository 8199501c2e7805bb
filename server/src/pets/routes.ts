import { api } from '@pet-social/domain';
import type { Area } from '../lib/http/serve';
import { listRecentPets, readPet } from './read';
import { createPet, deletePet, updatePet } from './write';

export const pets: Area = {
  routes({ serve, services }) {
    const { db } = services;
    serve(api.listRecentPets, ({ viewer, query }) => listRecentPets(db, viewer, query.cursor));
    serve(api.createPet, ({ viewer, body }) => createPet(services, viewer, body));
    serve(api.getPet, ({ viewer, params }) => readPet(db, viewer, params.id));
    serve(api.updatePet, ({ viewer, params, body }) => updatePet(services, viewer, params.id, body));
    serve(api.deletePet, ({ viewer, params }) => deletePet(services, viewer, params.id));
  },
};
