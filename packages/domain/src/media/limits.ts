const MEGABYTE = 1_000_000;

export const MEDIA_LIMITS = { seconds: 60, bytes: 100 * MEGABYTE, avatarBytes: 10 * MEGABYTE, caption: 300 } as const;

/** Why a video of this length is refused, or nothing if it fits. Length is rounded to whole seconds. */
export function lengthComplaint(seconds: number): string | undefined {
  const rounded = Math.round(seconds);
  if (rounded <= MEDIA_LIMITS.seconds) return undefined;
  return `This video is ${rounded} seconds long. A video can be at most ${MEDIA_LIMITS.seconds} seconds.`;
}

/** Why a file of this size is refused, or nothing if it fits. */
export function sizeComplaint(bytes: number, limit: number = MEDIA_LIMITS.bytes): string | undefined {
  if (bytes <= limit) return undefined;
  // Rounded up, so that a file just over the limit does not seem to be at it.
  const megabytes = Math.ceil(bytes / (MEGABYTE / 10)) / 10;
  return `This file is ${megabytes} MB. ${sizeRule(limit)}`;
}

export function sizeRule(limit: number): string {
  return `It can be at most ${limit / MEGABYTE} MB.`;
}
