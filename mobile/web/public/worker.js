// Keeps the page and its files, so that the app opens without the server. It never sees the API.
// It also hands a tapped notification to the app.
const PAGE = '/app/';
const ASSET = /\/app\/assets\/[\w.-]+/g;
const PATIENCE_MS = 3000;

const openCache = () => caches.open('app');

/** The files that a page or script names, and those that they name. */
async function keepAssetsOf(text, cache, kept) {
  for (const path of text.match(ASSET) ?? []) {
    if (kept.has(path)) continue;
    kept.add(path);
    if (!(await cache.match(path))) await cache.add(path);
    if (path.endsWith('.js')) {
      await keepAssetsOf(await (await cache.match(path)).text(), cache, kept);
    }
  }
}

async function keepPage(page) {
  const cache = await openCache();
  const html = await page.clone().text();
  if (html === (await (await cache.match(PAGE))?.text())) return;
  const kept = new Set([PAGE]);
  await keepAssetsOf(html, cache, kept);
  // Only now, so that the kept page never names a file that is missing.
  await cache.put(PAGE, page);
  for (const request of await cache.keys()) {
    if (!kept.has(new URL(request.url).pathname)) await cache.delete(request);
  }
}

async function fetchPage() {
  const page = await fetch(PAGE);
  if (!page.ok) throw new Error(`The page answered ${page.status}.`);
  return page;
}

async function openPage(event) {
  const fresh = fetchPage();
  event.waitUntil(fresh.then(page => keepPage(page.clone())).catch(() => {}));
  const kept = await caches.match(PAGE);
  if (!kept) return fresh;
  const tooSlow = new Promise(resolve => setTimeout(resolve, PATIENCE_MS, kept));
  return Promise.race([fresh.catch(() => kept), tooSlow]);
}

/** A page that is still loading gets the message once its script has run. */
async function handToApp(ids) {
  // The one last in front comes first. A first visit's page is not yet controlled.
  const windows = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  const open = windows.find(({ url }) => new URL(url).pathname.startsWith(PAGE));
  const app = await (open ? open.focus() : self.clients.openWindow(PAGE));
  app?.postMessage(ids);
}

self.addEventListener('install', event => {
  event.waitUntil(fetchPage().then(keepPage));
  self.skipWaiting();
});

self.addEventListener('fetch', event => {
  const { request } = event;
  if (request.mode === 'navigate') event.respondWith(openPage(event));
  else if (request.url.match(ASSET)) {
    event.respondWith(caches.match(request).then(kept => kept ?? fetch(request)));
  }
});

self.addEventListener('notificationclick', event => {
  event.notification.close();
  event.waitUntil(handToApp(event.notification.data));
});
