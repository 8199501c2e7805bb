import { api, TRAIT_KEYS, traitName } from '@pet-social/domain';
import type { Area } from '../lib/http/serve';
import { recomputeCompleteness } from './backfill';
import { celebratePet, skipPart, unskipPart } from './checklist';
import { createPetReader, listOwnPets, listRecentPets } from './read';
import { createPet, deletePet, updatePet } from './write';

const TRAITS = TRAIT_KEYS.map((key) => ({ key, name: traitName(key) }));

export const pets: Area = {
  backfills: [recomputeCompleteness],
  routes({ serve, services }) {
    const { db } = services;
    const readPet = createPetReader(services);
    serve(api.listTraits, async () => ({ items: TRAITS, nextCursor: null }));
    serve(api.listRecentPets, ({ viewer, query }) => listRecentPets(db, viewer, query.cursor));
    serve(api.listMyPets, ({ viewer, query }) => listOwnPets(db, viewer, query));
    serve(api.createPet, ({ viewer, body }) => createPet(services, viewer, body));
    serve(api.getPet, ({ viewer, params }) => readPet(viewer, params.id));
    serve(api.updatePet, ({ viewer, params, body }) => updatePet(services, viewer, params.id, body));
    serve(api.celebratePet, ({ viewer, params }) => celebratePet(db, viewer, params.id));
    serve(api.skipPart, ({ viewer, params }) => skipPart(db, viewer, params.id, params.part));
    serve(api.unskipPart, ({ viewer, params }) => unskipPart(db, viewer, params.id, params.part));
    serve(api.deletePet, ({ viewer, params }) => deletePet(services, viewer, params.id));
  },
};
