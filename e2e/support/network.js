// What poor Wi-Fi does to a phone's requests. `page.unrouteAll()` mends it.

/** The server gets each request, or each of this `method`, and the phone no answer. */
export async function loseAnswers({ page }, url, method) {
  await page.route(url, route =>
    method && route.request().method() !== method
      ? route.fallback()
      : route.fetch().then(() => route.abort()),
  );
  return () => page.unroute(url);
}

/** Runs `meanwhile` while the phone's next change is on its way. */
export async function beforeNextChange({ page }, url, meanwhile) {
  let isDone = false;
  await page.route(url, async route => {
    if (!isDone && route.request().method() !== 'GET') {
      isDone = true;
      await meanwhile();
    }
    await route.continue();
  });
}
