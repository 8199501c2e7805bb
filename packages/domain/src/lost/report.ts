import * as z from 'zod';

/** Stands beside every sighting, in the app and in mail. */
export const NEVER_PAY =
  'Never pay to get a pet back. Someone who asks for money or a code is almost always a scammer.';

export const reportState = z.enum(['active', 'found', 'expired']);

export const lostReport = z.object({
  id: z.string(),
  petId: z.string(),
  lat: z.number(),
  lng: z.number(),
  lastSeenAt: z.string(),
  description: z.string(),
  contactNote: z.string(),
  state: reportState,
  createdAt: z.string(),
  expiresAt: z.string(),
  closedAt: z.string().nullable(),
});
export type LostReport = z.infer<typeof lostReport>;
