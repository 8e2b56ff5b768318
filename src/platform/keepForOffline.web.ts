/** Has the browser store the whole release build. Where it will not, the app still works online. */
export function keepForOffline(): void {
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
}
