import * as z from 'zod';

/** A photo shown beside something else. Its address is relative to the server, and signed for the viewer. */
export const signedPicture = z.object({
  id: z.string(),
  url: z.string(),
  /** A ThumbHash in base64, to draw while the picture loads. */
  blur: z.string().nullish(),
});
export type SignedPicture = z.infer<typeof signedPicture>;

/** The smaller copies of every picture, by their longest side in pixels. None is ever enlarged. */
export const PREVIEWS = {
  thumbnail: { side: 720, square: false },
  tile: { side: 400, square: true },
  small: { side: 160, square: true },
} as const;
export const AVATAR_SIDE = 512;

export type PreviewSize = keyof typeof PREVIEWS;
export type PictureSize = PreviewSize | 'file';
export const PREVIEW_SIZES = Object.keys(PREVIEWS) as PreviewSize[];

/** One signature opens every size, so a response carries one address and the client derives the rest. */
export function addressAtSize(address: string, size: PictureSize): string {
  return address.replace(/\/\w+\?/, `/${size}?`);
}
