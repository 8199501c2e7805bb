export function keepOfflineCopy(): void {
  // Browsers offer service workers only over HTTPS and on loopback.
  if (__DEV__ || !window.isSecureContext) return;
  navigator.serviceWorker
    .register('/app/service-worker.js', { scope: '/app' })
    .catch((error: unknown) => console.warn('The app will need a connection to start.', error));
}
