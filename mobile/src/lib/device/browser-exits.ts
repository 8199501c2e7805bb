/** Must run before the router starts. A phone has no browser's buttons to watch. */
export function watchBrowserBack(): void {}

/** Asks before a browser's own buttons leave a screen. Returns the function that stops it. */
export function guardBrowserExits(_isInFront: () => boolean, _mayLeave: () => Promise<boolean>): () => void {
  return () => undefined;
}
