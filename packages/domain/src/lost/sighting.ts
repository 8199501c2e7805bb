import * as z from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { byId, latitude, longitude, recordId } from '../common/fields';
import { pageOf, pageQuery } from '../common/paging';
import { textField } from '../common/text';
import { ownerStanding } from '../owners/owner';
import { LOST_LIMITS, pastTime, wholePin } from './lost-input';

export const newSighting = z
  .object({
    id: recordId.optional(),
    lat: latitude.nullish(),
    lng: longitude.nullish(),
    note: textField({ label: 'Note', max: LOST_LIMITS.sightingNote, multiline: true }).optional(),
    /** When the pet was seen. Left out, it is when the sighting arrives. */
    seenAt: pastTime('The time of the sighting').optional(),
  })
  .check(wholePin)
  .refine(({ lat, note }) => typeof lat === 'number' || Boolean(note), {
    path: ['note'],
    error: 'Give a place, or say in words where you saw them.',
  });
export type NewSighting = z.infer<typeof newSighting>;

const sighting = z.object({
  id: z.string(),
  reportId: z.string(),
  reporterId: z.string(),
  reporter: ownerStanding,
  /** False for a sighting in words alone. Its `lat` and `lng` are then the report's pin. */
  hasPin: z.boolean(),
  lat: z.number(),
  lng: z.number(),
  note: z.string(),
  seenAt: z.string(),
  createdAt: z.string(),
  /** The pet's owner has thanked its reporter for helping to find this pet. */
  thanked: z.boolean(),
});
export type Sighting = z.infer<typeof sighting>;

export const sightingEndpoints = defineEndpoints({
  listSightings: {
    method: 'GET',
    path: '/lost-reports/:id/sightings',
    summary: "All sightings for the pet's owner, and your own for anyone else, the latest seen first",
    params: byId,
    query: pageQuery,
    response: pageOf(sighting),
  },
  reportSighting: {
    method: 'POST',
    path: '/lost-reports/:id/sightings',
    summary: 'Tell the owner where you saw their pet, with a pin or in words alone',
    params: byId,
    body: newSighting,
    response: sighting,
    status: 201,
  },
  removeSighting: {
    method: 'DELETE',
    path: '/sightings/:id',
    summary: 'Dismiss a sighting of your pet, or take back your own',
    params: byId,
  },
});
