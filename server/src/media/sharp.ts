import type { default as Sharp, ResizeOptions } from 'sharp';

/** Loaded on first use, to keep an idle server small. */
export async function loadSharp(): Promise<typeof Sharp> {
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  // The conversion queue decides how many cores pictures may take.
  sharp.concurrency(1);
  return sharp;
}

/** Transparent parts would show the app's dark ground, and a black drawing on them would vanish. */
export const BACKDROP = { background: 'white' };

export function within(side: number): ResizeOptions {
  return { width: side, height: side, fit: 'inside', withoutEnlargement: true };
}
