/** Lets the page open while the server is out of reach. Plain http has no service workers. */
export function registerServiceWorker() {
  navigator.serviceWorker?.register('/app/worker.js').catch(() => {});
}

/** Has the browser ask before the tab is closed or reloaded. Returns the function that stops. */
export function askBeforeClosing() {
  const ask = event => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
}
