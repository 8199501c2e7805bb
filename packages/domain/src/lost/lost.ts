import * as z from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { byId } from '../common/fields';
import { pageOf } from '../common/paging';
import { ownerSummary } from '../owners/owner';
import { petSummary } from '../pets/pet';
import { foundInput, lostReportPatch, nearbyQuery, newLostReport } from './lost-input';
import { lostReport } from './report';

const reportWithPet = lostReport.extend({ pet: petSummary, owner: ownerSummary });
export type ReportWithPet = z.infer<typeof reportWithPet>;

/** The distance is from the nearest of the caller's own places, and null if they have none. */
const nearbyReport = reportWithPet.extend({ distanceKm: z.number().nullable() });
export type NearbyReport = z.infer<typeof nearbyReport>;

export const lostEndpoints = defineEndpoints({
  markLost: {
    method: 'POST',
    path: '/pets/:id/lost',
    summary: 'Mark your pet lost, and alert members nearby',
    params: byId,
    body: newLostReport,
    response: lostReport,
    status: 201,
  },
  listLostReports: {
    method: 'GET',
    path: '/lost-reports',
    summary: 'Your active reports, and those in range of a point, your home area or your last location, nearest first',
    query: nearbyQuery,
    response: pageOf(nearbyReport),
  },
  getLostReport: {
    method: 'GET',
    path: '/lost-reports/:id',
    summary: 'A lost report',
    params: byId,
    response: reportWithPet,
  },
  updateLostReport: {
    method: 'PATCH',
    path: '/lost-reports/:id',
    summary: 'Correct a report. Moving its pin alerts those newly in range',
    params: byId,
    body: lostReportPatch,
    response: lostReport,
  },
  markFound: {
    method: 'POST',
    path: '/lost-reports/:id/found',
    summary: 'Mark the pet found, and thank those who helped',
    params: byId,
    body: foundInput,
    response: lostReport,
  },
  renewLostReport: {
    method: 'POST',
    path: '/lost-reports/:id/renew',
    summary: 'Keep a report active for 30 days from now',
    params: byId,
    response: lostReport,
  },
});
