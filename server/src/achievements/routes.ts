import { api } from '@pet-social/domain';
import type { Area } from '../lib/http/serve';
import { createAchievement, deleteAchievement, listAchievements, updateAchievement } from './achievements';

export const achievements: Area = {
  routes({ serve, services }) {
    const { db } = services;
    serve(api.listAchievements, ({ viewer, params, query }) => listAchievements(db, viewer, params.id, query.cursor));
    serve(api.createAchievement, ({ viewer, params, body }) => createAchievement(services, viewer, params.id, body));
    serve(api.updateAchievement, ({ viewer, params, body }) => updateAchievement(services, viewer, params.id, body));
    serve(api.deleteAchievement, ({ viewer, params }) => deleteAchievement(services, viewer, params.id));
  },
};
