// What poor Wi-Fi does to a phone's requests. `page.unrouteAll()` mends it.

/** The server gets each request, and the phone no answer. */
export const loseAnswers = ({ page }, url) =>
  page.route(url, route => route.fetch().then(() => route.abort()));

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
