import * as z from 'zod';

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
