import { useFontScale } from './use-font-scale';

const LARGE_SCALE = 1.3;

/** Whether text is so large that what shares a row should be stacked, and decoration left out. */
export function useLargeText(): boolean {
  return useFontScale() >= LARGE_SCALE;
}
