// The router answers the browser's Back by resetting its root, which asks no screen. So this hears of it first.
import type { guardBrowserExits as onPhones } from './browser-exits';

const guards = new Set<(event: PopStateEvent) => void>();

export function watchBrowserBack(): void {
  window.addEventListener('popstate', (event) => event.isTrusted && guards.forEach((guard) => guard(event)));
}

export const guardBrowserExits: typeof onPhones = (isInFront, mayLeave) => {
  const stop = new AbortController();
  const [state, address] = [history.state, location.href];

  async function askFirst(event: PopStateEvent): Promise<void> {
    if (!isInFront() || location.href === address) return;
    event.stopImmediatePropagation();
    if (await mayLeave()) window.dispatchEvent(new PopStateEvent('popstate', { state: event.state }));
    else history.pushState(state, '', address);
  }

  guards.add(askFirst);
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal: stop.signal });
  return () => {
    guards.delete(askFirst);
    stop.abort();
  };
};
