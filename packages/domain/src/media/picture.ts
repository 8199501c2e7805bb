import * as z from 'zod';

/** A photo shown beside something else. Its address is relative to the server, and signed for the viewer. */
export const signedPicture = z.object({ id: z.string(), url: z.string() });
export type SignedPicture = z.infer<typeof signedPicture>;

/** One signature opens both sizes. Sending both addresses would double the size of a feed page's pictures. */
export function thumbnailUrlOf({ url }: SignedPicture): string {
  return url.replace('/file?', '/thumbnail?');
}
