import * as z from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { byId, calendarDay, recordId } from '../common/fields';
import { patchBase } from '../common/merge';
import { pageOf, pageQuery } from '../common/paging';
import { clearableText, textField } from '../common/text';
import { media } from '../media/media';

export const HEALTH_LIMITS = { title: 100, notes: 2000, clinic: 100, vaccine: 100 } as const;

const healthEntryType = z.enum(
  ['vet_visit', 'vaccination', 'milestone'],
  'Type is vet_visit, vaccination or milestone.',
);
export type HealthEntryType = z.infer<typeof healthEntryType>;

export const healthEntry = z.object({
  id: z.string(),
  petId: z.string(),
  type: healthEntryType,
  date: z.string(),
  title: z.string(),
  notes: z.string().nullable(),
  clinic: z.string().nullable(),
  vaccine: z.string().nullable(),
  nextDueDate: z.string().nullable(),
  beforeMediaId: z.string().nullable(),
  afterMediaId: z.string().nullable(),
  beforeMedia: media.nullable(),
  afterMedia: media.nullable(),
  isPublic: z.boolean(),
  createdAt: z.string(),
});
export type HealthEntry = z.infer<typeof healthEntry>;

export const healthEntryFields = z.object({
  type: healthEntryType,
  /** May lie ahead, for a visit that is booked. */
  date: calendarDay('Date'),
  title: textField({ label: 'Title', max: HEALTH_LIMITS.title, required: true }),
  notes: clearableText({ label: 'Notes', max: HEALTH_LIMITS.notes, multiline: true }),
  clinic: clearableText({ label: 'Clinic name', max: HEALTH_LIMITS.clinic }),
  vaccine: clearableText({ label: 'Vaccine name', max: HEALTH_LIMITS.vaccine }),
  nextDueDate: calendarDay('Next due date').nullish(),
  beforeMediaId: recordId.nullish(),
  afterMediaId: recordId.nullish(),
  isPublic: z.boolean('Public is true or false.').optional(),
});

const newHealthEntry = healthEntryFields.extend({ id: recordId.optional() });
export type NewHealthEntry = z.infer<typeof newHealthEntry>;

export const healthEntryPatch = healthEntryFields.partial().extend(patchBase);
export type HealthEntryPatch = z.infer<typeof healthEntryPatch>;

export const healthEndpoints = defineEndpoints({
  listHealthEntries: {
    method: 'GET',
    path: '/pets/:id/health',
    summary: "A pet's health entries, latest date first. Only its owner gets the private ones",
    params: byId,
    query: pageQuery.extend({ type: healthEntryType.optional() }),
    response: pageOf(healthEntry),
  },
  createHealthEntry: {
    method: 'POST',
    path: '/pets/:id/health',
    summary: 'Add a health entry, private unless `isPublic`',
    params: byId,
    body: newHealthEntry,
    response: healthEntry,
    status: 201,
  },
  updateHealthEntry: {
    method: 'PATCH',
    path: '/health-entries/:id',
    summary: 'Change a health entry',
    params: byId,
    body: healthEntryPatch,
    response: healthEntry,
  },
  deleteHealthEntry: {
    method: 'DELETE',
    path: '/health-entries/:id',
    summary: 'Delete a health entry and its photos',
    params: byId,
  },
});
