import type { FileTypeResult } from 'file-type';
import { invalid, type HttpError } from '../lib/http/errors';

const PHOTO_TYPES = ['jpg', 'png', 'apng', 'webp', 'gif', 'avif', 'heic'];
const VIDEO_TYPES = ['mp4', 'm4v', '3gp', 'mov', 'webm'];

export const isPhotoType = (type?: FileTypeResult): boolean => PHOTO_TYPES.includes(type?.ext ?? '');
export const isVideoType = (type?: FileTypeResult): boolean => VIDEO_TYPES.includes(type?.ext ?? '');

export function unsupportedFile(): HttpError {
  const detail = 'Choose a JPEG, PNG, WebP, GIF, AVIF or HEIC photo, or an MP4, MOV or WebM video.';
  return invalid('file', detail, 'unsupported_file');
}
