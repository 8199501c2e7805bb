import { api } from '@pet-social/domain';
import type { Area } from '../lib/http/serve';
import type { RateLimit } from '../lib/rate-limits';
import { alertNeighbours } from './alerts';
import { expireReports, markFound } from './closing';
import { listNearbyReports, readReport } from './read';
import { correctReport, markLost, renewReport } from './reports';
import { listSightings, reportSighting } from './sightings';

/** A moved pin alerts people too, so it counts as a report. */
const NEW_PINS: RateLimit = {
  name: 'lost-report',
  allowed: 20,
  perSeconds: 60 * 60,
  message: 'You have sent a lot of lost-pet alerts in the last hour. Try again later.',
};

export const lost: Area = {
  jobs: [alertNeighbours, expireReports],
  routes({ serve, services }) {
    const { db, rateLimiter } = services;
    serve(api.markLost, async ({ viewer, params, body }) => {
      await rateLimiter.spend(NEW_PINS, viewer.id);
      return markLost(services, viewer, params.id, body);
    });
    serve(api.updateLostReport, async ({ viewer, params, body }) => {
      if (body.lat !== undefined) await rateLimiter.spend(NEW_PINS, viewer.id);
      return correctReport(services, viewer, params.id, body);
    });
    serve(api.listLostReports, ({ viewer, query }) => listNearbyReports(db, viewer, query));
    serve(api.getLostReport, ({ viewer, params }) => readReport(db, viewer, params.id));
    serve(api.markFound, ({ viewer, params }) => markFound(services, viewer, params.id));
    serve(api.renewLostReport, ({ viewer, params }) => renewReport(services, viewer, params.id));
    serve(api.listSightings, ({ viewer, params, query }) => listSightings(db, viewer, params.id, query.cursor));
    serve(api.reportSighting, ({ viewer, params, body }) => reportSighting(services, viewer, params.id, body));
  },
};
