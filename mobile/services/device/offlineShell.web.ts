/** Lets the first screen have the network to itself before the rest of the app is fetched. */
const HEAD_START_MS = 3000;

export function keepAppOffline(): void {
  // Browsers allow a service worker only over HTTPS and on loopback.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  setTimeout(() => {
    // If it fails the app still works online, and the next launch tries again.
    navigator.serviceWorker.register(`${process.env.EXPO_BASE_URL}/sw.js`).catch(() => undefined);
  }, HEAD_START_MS);
}
