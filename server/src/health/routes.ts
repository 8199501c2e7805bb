import { api } from '@pet-social/domain';
import type { Area } from '../lib/http/serve';
import { listHealthEntries } from './read';
import { createHealthEntry, deleteHealthEntry, updateHealthEntry } from './write';

export const health: Area = {
  routes({ serve, services }) {
    const { db } = services;
    serve(api.listHealthEntries, ({ viewer, params, query }) => listHealthEntries(db, viewer, params.id, query));
    serve(api.createHealthEntry, ({ viewer, params, body }) => createHealthEntry(services, viewer, params.id, body));
    serve(api.updateHealthEntry, ({ viewer, params, body }) => updateHealthEntry(services, viewer, params.id, body));
    serve(api.deleteHealthEntry, ({ viewer, params }) => deleteHealthEntry(services, viewer, params.id));
  },
};
