import * as z from 'zod';

/** A photo shown beside something else. Its addresses are relative to the server, and signed for the viewer. */
export const signedPicture = z.object({ id: z.string(), url: z.string(), thumbnailUrl: z.string() });
export type SignedPicture = z.infer<typeof signedPicture>;
