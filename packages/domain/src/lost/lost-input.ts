import * as z from 'zod';
import { geoPoint, latitude, longitude, recordId } from '../common/fields';
import { pageQuery } from '../common/paging';
import { textField } from '../common/text';

export const LOST_LIMITS = { description: 1000, contactNote: 300, sightingNote: 500 } as const;
export const REPORT_LIFETIME_DAYS = 30;

/** A phone's clock may run a little ahead of the server's. */
const CLOCK_SLACK_MS = 5 * 60 * 1000;

const reportFields = geoPoint.extend({
  lastSeenAt: z.iso
    .datetime({ offset: true, error: 'Last seen must be a real date and time.', abort: true })
    .refine((time) => Date.parse(time) >= 0, 'Last seen is too long ago.')
    .refine((time) => Date.parse(time) <= Date.now() + CLOCK_SLACK_MS, 'Last seen cannot be in the future.'),
  description: textField({ label: 'Description', max: LOST_LIMITS.description, multiline: true }).optional(),
  contactNote: textField({ label: 'Contact note', max: LOST_LIMITS.contactNote, multiline: true }).optional(),
});

const wholePin = z.refine<{ lat?: number; lng?: number }>(({ lat, lng }) => typeof lat === typeof lng, {
  path: ['lat'],
  error: 'A place needs both a latitude and a longitude.',
});

export const newLostReport = reportFields.extend({ id: recordId.optional() });
export type NewLostReport = z.infer<typeof newLostReport>;

export const lostReportPatch = reportFields.partial().check(wholePin);
export type LostReportPatch = z.infer<typeof lostReportPatch>;

export const newSighting = geoPoint.extend({
  id: recordId.optional(),
  note: textField({ label: 'Note', max: LOST_LIMITS.sightingNote, multiline: true }).optional(),
});
export type NewSighting = z.infer<typeof newSighting>;

// Number('') is 0, which is a real place.
const numeral = z.string().transform((text) => (text.trim() ? Number(text) : NaN));

export const nearbyQuery = pageQuery
  .extend({
    lat: numeral.pipe(latitude).optional(),
    lng: numeral.pipe(longitude).optional(),
    /** Adds the reports of followed pets, however far away. */
    include: z.literal('followed', 'include can only be followed.').optional(),
  })
  .check(wholePin);
export type NearbyQuery = z.infer<typeof nearbyQuery>;
