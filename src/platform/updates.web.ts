/**
 * Makes the app start offline. A new version waits, and the old one goes on serving the open page, until the
 * grower calls `apply` or closes the app. So nothing is swapped under a half-typed form.
 */
export function watchForUpdates(onReady: (apply: () => void) => void): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  function offer(waiting: ServiceWorker | null): void {
    if (waiting?.state !== 'installed' || !serviceWorker.controller) return;
    onReady(() => {
      serviceWorker.addEventListener('controllerchange', () => location.reload());
      waiting.postMessage({ type: 'SKIP_WAITING' });
    });
  }
  serviceWorker
    .register('/sw.js')
    .then((registration) => {
      const follow = (): void =>
        registration.installing?.addEventListener('statechange', () => offer(registration.waiting));
      offer(registration.waiting);
      follow();
      registration.addEventListener('updatefound', follow);
    })
    // Where a browser allows no service worker, the app still runs while its server is up.
    .catch(() => {});
}
