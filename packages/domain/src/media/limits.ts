const MEGABYTE = 1_000_000;

export const MEDIA_LIMITS = {
  seconds: 60,
  bytes: 100 * MEGABYTE,
  avatarBytes: 10 * MEGABYTE,
  posterBytes: 0.3 * MEGABYTE,
  caption: 300,
} as const;

/** Why a video of this length is refused, or nothing if it fits. Length is rounded to whole seconds. */
export function lengthError(seconds: number): string | undefined {
  const rounded = Math.round(seconds);
  if (rounded <= MEDIA_LIMITS.seconds) return undefined;
  return `This video is ${rounded} seconds long. A video can be at most ${MEDIA_LIMITS.seconds} seconds.`;
}

/** Rounded up, so that a file just over a limit does not seem to be at it. */
export function formatMegabytes(bytes: number): string {
  return `${Math.ceil(bytes / (MEGABYTE / 10)) / 10} MB`;
}

/** Why a file of this size is refused, or nothing if it fits. */
export function sizeError(bytes: number, limit: number = MEDIA_LIMITS.bytes): string | undefined {
  if (bytes <= limit) return undefined;
  return `This file is ${formatMegabytes(bytes)}. It can be at most ${formatMegabytes(limit)}.`;
}
