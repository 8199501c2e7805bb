import { useSyncExternalStore } from 'react';
import { REM } from './tokens';

let scale: number | undefined;
const listeners = new Set<() => void>();

/** A browser has no event for a new font size, so this watches a box that is one rem wide. */
function watchFontSize(): number {
  const ruler = document.body.appendChild(document.createElement('div'));
  ruler.style.cssText = 'position: fixed; width: 1rem; visibility: hidden';
  new ResizeObserver(() => {
    scale = ruler.offsetWidth / REM;
    listeners.forEach((listener) => listener());
  }).observe(ruler);
  return ruler.offsetWidth / REM;
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useFontScale(): number {
  return useSyncExternalStore(subscribe, () => (scale ??= watchFontSize()));
}
