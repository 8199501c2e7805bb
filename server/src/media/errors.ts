import { invalid, type HttpError } from '../lib/http/errors';

export function damagedFile(): HttpError {
  return invalid('file', 'This file is damaged or was cut off. Choose it again, or try another.', 'damaged_file');
}

export function throwAsDamaged(): never {
  throw damagedFile();
}

export function unknownCodec(): HttpError {
  const detail = 'This video is encoded in a way that the app cannot play. Convert it to H.264, HEVC, VP9 or AV1.';
  return invalid('file', detail, 'unsupported_file');
}

export function splicedVideo(): HttpError {
  const detail = 'This video still holds footage that was edited out of it. Export it as a new video, and add that.';
  return invalid('file', detail, 'unsupported_file');
}
