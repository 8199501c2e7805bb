import * as z from 'zod';
import { defineEndpoints } from '../common/endpoint';
import { byId, recordId } from '../common/fields';
import { pageOf, pageQuery } from '../common/paging';
import { clearableText } from '../common/text';
import { privateOwner } from '../owners/me';
import { MEDIA_LIMITS } from './limits';
import { signedPicture } from './picture';

/** A stored photo or video. Its addresses are relative to the server, and signed for the viewer. */
export const media = z.object({
  id: z.string(),
  petId: z.string(),
  kind: z.enum(['photo', 'video']),
  purpose: z.enum(['gallery', 'health']),
  storageKey: z.string(),
  durationSec: z.number().nullable(),
  sizeBytes: z.number(),
  caption: z.string().nullable(),
  /** Pending and failed uploads exist only on the device that makes them. */
  uploadState: z.literal('uploaded'),
  createdAt: z.string(),
  url: z.string(),
  /** For a video this is the poster that was sent with it, or a plain one. */
  thumbnailUrl: z.string(),
  blur: signedPicture.shape.blur,
});
export type Media = z.infer<typeof media>;

export const mediaPatch = z.object({ caption: clearableText({ label: 'Caption', max: MEDIA_LIMITS.caption }) });
export type MediaPatch = z.infer<typeof mediaPatch>;

export const mediaForm = mediaPatch.extend({
  id: recordId.optional(),
  purpose: z.enum(media.shape.purpose.options, 'Purpose is gallery or health.').default('gallery'),
});

/** Addresses that 1.0.0 handed out have the other three in place of `pass`. */
const mediaPass = z
  .object({
    pass: z
      .string()
      .regex(/^[\w-]{44}$/, 'That is not a pass.')
      .optional(),
    viewer: recordId.optional(),
    expires: z.coerce.number().int().positive().optional(),
    signature: z
      .string()
      .regex(/^[0-9a-f]+$/, 'That is not a signature.')
      .optional(),
  })
  .refine(({ pass, viewer, expires, signature }) => pass ?? (viewer && expires && signature), {
    path: ['pass'],
    message: 'This address is not signed.',
  });
export type MediaPass = z.infer<typeof mediaPass>;

const SIGNED_FETCH = {
  fileTypes: ['image/*', 'video/*'],
  method: 'GET',
  access: 'visitor',
  params: byId,
  query: mediaPass,
} as const;

export const mediaEndpoints = defineEndpoints({
  listGallery: {
    method: 'GET',
    path: '/pets/:id/media',
    summary: "A pet's gallery, newest first",
    params: byId,
    query: pageQuery,
    response: pageOf(media),
  },
  uploadMedia: {
    method: 'POST',
    path: '/pets/:id/media',
    summary: 'Upload a photo or a video',
    params: byId,
    form: mediaForm,
    response: media,
    status: 201,
  },
  cancelUpload: {
    method: 'DELETE',
    path: '/pets/:id/uploads/:mediaId',
    summary: 'Cancel the upload with this id, whether it is still on its way or already stored',
    params: byId.extend({ mediaId: recordId }),
  },
  getMedia: { method: 'GET', path: '/media/:id', summary: 'One photo or video', params: byId, response: media },
  updateMedia: {
    method: 'PATCH',
    path: '/media/:id',
    summary: 'Change a caption',
    params: byId,
    body: mediaPatch,
    response: media,
  },
  deleteMedia: { method: 'DELETE', path: '/media/:id', summary: 'Delete a photo or a video', params: byId },
  getMediaFile: { ...SIGNED_FETCH, path: '/media/:id/file', summary: 'The bytes behind a signed `url`. Takes Range' },
  getMediaThumbnail: { ...SIGNED_FETCH, path: '/media/:id/thumbnail', summary: 'Its picture, within 720 pixels' },
  getMediaTile: { ...SIGNED_FETCH, path: '/media/:id/tile', summary: 'Its picture, 400 pixels square, for grids' },
  getMediaSmall: { ...SIGNED_FETCH, path: '/media/:id/small', summary: 'Its picture, 160 pixels square, for rows' },
  setAvatar: {
    method: 'PUT',
    path: '/me/avatar',
    summary: 'Upload your avatar, which is cropped square',
    form: z.object({}),
    response: privateOwner,
  },
  removeAvatar: { method: 'DELETE', path: '/me/avatar', summary: 'Remove your avatar' },
});
