import { invalid, type HttpError } from '../lib/http/errors';

export function damagedFile(): HttpError {
  return invalid('file', 'This file is damaged or was cut off. Choose it again, or try another.', 'damaged_file');
}

export function unsupportedFile(): HttpError {
  const detail = 'Choose a JPEG, PNG, WebP, GIF or AVIF photo, or an MP4, MOV or WebM video.';
  return invalid('file', detail, 'unsupported_file');
}

export function unknownCodec(): HttpError {
  const detail = 'This video is encoded in a way that the app cannot play. Convert it to H.264, HEVC, VP9 or AV1.';
  return invalid('file', detail, 'unsupported_file');
}
