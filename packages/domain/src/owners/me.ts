import * as z from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { geoPoint, latitude, longitude } from '../common/fields';
import { patchBase } from '../common/merge';
import { textField } from '../common/text';
import { notificationKind } from '../notifications/kinds';
import { ownerHandle } from './handle';
import { ownerStanding } from './owner';

export const OWNER_LIMITS = { displayName: 50, bio: 500 } as const;
export const ALERT_RADIUS_KM = { min: 1, max: 50 } as const;

export const emailDigest = z.enum(['off', 'daily', 'weekly'], 'The digest is off, daily or weekly.');
export type EmailDigest = z.infer<typeof emailDigest>;

/** The owner's own record. Other members never receive this shape. */
export const privateOwner = ownerStanding.extend({
  authUserId: z.string(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  /** Whether lost, found and sightings are mailed. Like the digest, it waits for a confirmed address. */
  emailUrgent: z.boolean(),
  emailDigest,
  hasPassword: z.boolean(),
  bio: z.string(),
  homeLat: z.number().nullable(),
  homeLng: z.number().nullable(),
  /** The last location that a device of theirs shared. */
  lastLat: z.number().nullable(),
  lastLng: z.number().nullable(),
  alertRadiusKm: z.number(),
  sharesLocation: z.boolean(),
  pushToken: z.string().nullable(),
  notificationSwitches: z.record(notificationKind, z.boolean().default(true)),
  isModerator: z.boolean(),
  petCount: z.number(),
  isEstablished: z.boolean(),
});
export type PrivateOwner = z.infer<typeof privateOwner>;

/** What an owner types into their public profile. */
export const profileFields = z.object({
  handle: ownerHandle,
  displayName: textField({ label: 'Display name', max: OWNER_LIMITS.displayName, required: true }),
  bio: textField({ label: 'Bio', max: OWNER_LIMITS.bio, multiline: true }).optional(),
});

const setupFields = profileFields.extend({ homeLat: latitude.nullish(), homeLng: longitude.nullish() });

const wholeHomeArea = z.refine<{ homeLat?: number | null; homeLng?: number | null }>(
  ({ homeLat, homeLng }) => typeof homeLat === typeof homeLng,
  { path: ['homeLat'], error: 'A home area needs both a latitude and a longitude.' },
);

export const ownerSetup = setupFields.check(wholeHomeArea);
export type OwnerSetup = z.infer<typeof ownerSetup>;

export const ownerPatch = setupFields
  .extend({
    alertRadiusKm: z
      .int(`The alert radius is a whole number from ${ALERT_RADIUS_KM.min} to ${ALERT_RADIUS_KM.max} km.`)
      .min(ALERT_RADIUS_KM.min)
      .max(ALERT_RADIUS_KM.max),
    sharesLocation: z.boolean(),
    pushToken: textField({ label: 'Push token', max: 500 }).nullable(),
    notificationSwitches: z.partialRecord(notificationKind, z.boolean()),
    emailUrgent: z.boolean(),
    emailDigest,
    ...patchBase,
  })
  .partial()
  .check(wholeHomeArea);
export type OwnerPatch = z.infer<typeof ownerPatch>;

export const meEndpoints = defineEndpoints({
  setUpMe: {
    method: 'POST',
    path: '/me',
    summary: 'Owner Setup',
    access: 'account',
    body: ownerSetup,
    response: privateOwner,
    status: 201,
  },
  getMe: { method: 'GET', path: '/me', summary: 'Your own record', response: privateOwner },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change your profile or settings',
    body: ownerPatch,
    response: privateOwner,
  },
  shareLocation: { method: 'PUT', path: '/me/location', summary: 'Save your last location', body: geoPoint },
  eraseLocation: { method: 'DELETE', path: '/me/location', summary: 'Erase your last location' },
});
