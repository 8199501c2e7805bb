import { api } from '@pet-social/domain';
import type { Area } from '../lib/http/serve';
import { alertNeighbours, announceFound } from './alerts';
import { expireReports, markFound } from './closing';
import { listNearbyReports, readReport } from './read';
import { remindOfExpiry } from './reminders';
import { correctReport, markLost, renewReport } from './reports';
import { listSightings, removeSighting, reportSighting } from './sightings';

export const lost: Area = {
  jobs: [alertNeighbours, announceFound, expireReports, remindOfExpiry],
  routes({ serve, services }) {
    const { db } = services;
    serve(api.markLost, ({ viewer, params, body }) => markLost(services, viewer, params.id, body));
    serve(api.updateLostReport, ({ viewer, params, body }) => correctReport(services, viewer, params.id, body));
    serve(api.listLostReports, ({ viewer, query }) => listNearbyReports(db, viewer, query));
    serve(api.getLostReport, ({ viewer, params }) => readReport(db, viewer, params.id));
    serve(api.markFound, ({ viewer, params, body }) => markFound(services, viewer, params.id, body.helperIds));
    serve(api.renewLostReport, ({ viewer, params }) => renewReport(services, viewer, params.id));
    serve(api.listSightings, ({ viewer, params, query }) => listSightings(db, viewer, params.id, query.cursor));
    serve(api.removeSighting, ({ viewer, params }) => removeSighting(services, viewer, params.id));
    serve(api.reportSighting, ({ viewer, params, body }) => reportSighting(services, viewer, params.id, body));
  },
};
