import * as z from 'zod';
import { geoPoint, latitude, longitude, recordId } from '../common/fields';
import { pageQuery } from '../common/paging';
import { textField } from '../common/text';

export const LOST_LIMITS = { description: 1000, contactNote: 300, sightingNote: 500 } as const;
export const REPORT_LIFETIME_DAYS = 30;

/** A phone's clock may run a little ahead of the server's. */
const CLOCK_SLACK_MS = 5 * 60 * 1000;

export function pastTime(label: string): z.ZodISODateTime {
  return z.iso
    .datetime({ offset: true, error: `${label} must be a real date and time.`, abort: true })
    .refine((time) => Date.parse(time) >= 0, `${label} is too long ago.`)
    .refine((time) => Date.parse(time) <= Date.now() + CLOCK_SLACK_MS, `${label} cannot be in the future.`);
}

const reportFields = geoPoint.extend({
  lastSeenAt: pastTime('Last seen'),
  description: textField({ label: 'Description', max: LOST_LIMITS.description, multiline: true }).optional(),
  contactNote: textField({ label: 'Contact note', max: LOST_LIMITS.contactNote, multiline: true }).optional(),
});

export const wholePin = z.refine<{ lat?: number | null; lng?: number | null }>(
  ({ lat, lng }) => typeof lat === typeof lng,
  {
    path: ['lat'],
    error: 'A place needs both a latitude and a longitude.',
  },
);

export const newLostReport = reportFields.extend({ id: recordId.optional() });
export type NewLostReport = z.infer<typeof newLostReport>;

export const lostReportPatch = reportFields.partial().check(wholePin);
export type LostReportPatch = z.infer<typeof lostReportPatch>;

export const MAX_THANKED_HELPERS = 100;

export const foundInput = z.object({
  /** The reporters of sightings whom the owner thanks. More can be added once the pet is found. */
  helperIds: z
    .array(recordId)
    .max(MAX_THANKED_HELPERS, `You can thank ${MAX_THANKED_HELPERS} helpers at a time.`)
    .optional(),
});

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
