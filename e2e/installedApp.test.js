// The browser app as a phone installs it, and its notifications.
import { chromium } from 'playwright-core';
import sharp from 'sharp';
import { findFullChromium } from '../scripts/chromium.js';
import { createClinic } from '../server/__tests__/support/clinic.js';
import { createWard } from '../server/__tests__/support/escalation.js';
import { eventually } from '../server/__tests__/support/expectations.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';
import { Phone } from './support/Phone.js';

process.env.CHROMIUM_PATH = findFullChromium();

const server = serverForThisFile();
const phones = phonesForThisFile(server);

const REPLY = 'Reply to Zhang Wei';

async function listeningPhone(member) {
  const phone = await phones.of(member, { serviceWorkers: 'allow' });
  await phone.page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  // The token is sent once the socket is connected.
  await eventually(async () => expect((await member.get('/me')).pushToken).toBeTruthy());
  const [worker] = phone.page.context().serviceWorkers();
  await phone.page.evaluate(() => {
    const { prototype } = window.ServiceWorkerRegistration;
    const show = prototype.showNotification;
    prototype.showNotification = async function (...args) {
      await show.apply(this, args);
      window.hasNotified = true;
    };
  });
  // Chromium can drop a notification if the list is read while it is being shown.
  const whenNotified = () => phone.page.waitForFunction(() => window.hasNotified);
  return { phone, worker, whenNotified };
}

/** A phone that shows one notification, of a patient's message. */
async function alertedPhone() {
  const clinic = await createClinic(server);
  const patient = await clinic.addLinkedPatient({ name: 'Zhang Wei' });
  const { phone, worker, whenNotified } = await listeningPhone(clinic.owner);
  const { threadId } = await patient.app.post('/companion/messages', {
    text: 'May I take my tablet at noon?',
  });
  await whenNotified();
  expect(await shownBy(worker)).toHaveLength(1);
  // Kept for the tap, in case the browser takes it down meanwhile.
  await worker.evaluate(async () => {
    [self.alerted] = await self.registration.getNotifications();
  });
  return { phone, worker, threadId };
}

const shownBy = worker =>
  worker.evaluate(async () =>
    (await self.registration.getNotifications()).map(
      ({ title, body, data, icon, badge, requireInteraction }) => ({
        title,
        body,
        data,
        pictures: [icon, badge],
        requireInteraction,
      }),
    ),
  );

/**
 * Nothing can tap the system's notification here, so this sends the worker the event. Only a real
 * tap may focus or open a window: those two are stood in for, and it resolves with their calls.
 */
const tapNotification = worker =>
  worker.evaluate(async () => {
    const calls = [];
    self.WindowClient.prototype.focus = async function () {
      calls.push('focus');
      return this;
    };
    self.clients.openWindow = async url => {
      calls.push(`open ${url}`);
      self.isWaitingForWindow = true;
      for (;;) {
        const opened = (await self.clients.matchAll()).find(client => client.url.includes(url));
        if (opened) return opened;
      }
    };
    const event = new self.NotificationEvent('notificationclick', { notification: self.alerted });
    await new Promise(resolve => self.dispatchEvent(Object.assign(event, { waitUntil: resolve })));
    return calls;
  });

async function obstaclesToInstalling(page) {
  const devTools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  return installabilityErrors.map(({ errorId }) => errorId);
}

test('the browser can install the app, as it could not without the manifest', async () => {
  // The other tests' phones are private windows, in which nothing can be installed.
  const profile = await chromium.launchPersistentContext('', {
    executablePath: findFullChromium(),
    // Keeps the browser from calling other hosts.
    args: [`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${new URL(server.url).hostname}`],
  });
  try {
    const [page] = profile.pages();
    await page.goto(`${server.url}/app/`);
    expect(await obstaclesToInstalling(page)).toEqual([]);

    await page.evaluate(() => document.querySelector('link[rel=manifest]').remove());
    expect(await obstaclesToInstalling(page)).toContain('no-manifest');
  } finally {
    await profile.close();
  }
});

const pictureAt = async url => sharp(await (await fetch(url)).arrayBuffer()).metadata();

test('each icon is served at the size that the manifest says', async () => {
  const { icons } = await server.client().get('/app/manifest.webmanifest');
  expect(icons).not.toEqual([]);
  for (const { src, sizes } of icons) {
    const { width, height } = await pictureAt(`${server.url}/app/${src}`);
    expect(`${width}x${height}`).toBe(sizes);
  }
});

test('a notification names nobody, and a tap brings the app forward at its thread', async () => {
  const { phone, worker, threadId } = await alertedPhone();
  const [{ pictures, ...shown }] = await shownBy(worker);
  expect(shown).toEqual({
    title: 'New consultation',
    body: '',
    data: { consultationId: threadId },
    requireInteraction: false,
  });
  for (const url of pictures) expect((await pictureAt(url)).format).toBe('png');

  expect(await tapNotification(worker)).toEqual(['focus']);
  await phone.field(REPLY).waitFor();
  await eventually(async () => expect(await shownBy(worker)).toEqual([]));
});

test('a tap after the app was closed opens it at the thread, and not in another page', async () => {
  const { phone, worker } = await alertedPhone();
  await phone.restart();
  await phone.page.goto(`${server.url}/health`);
  // The worker learns a moment later that the app's page has gone.
  const windowsOf = async () =>
    (await self.clients.matchAll({ includeUncontrolled: true })).map(({ url }) => url);
  await eventually(async () =>
    expect(await worker.evaluate(windowsOf)).toEqual([`${server.url}/health`]),
  );

  const tapped = tapNotification(worker);
  await eventually(async () =>
    expect(await worker.evaluate(() => self.isWaitingForWindow)).toBe(true),
  );
  const reopened = new Phone(await phone.page.context().newPage(), server);
  await reopened.page.goto(`${server.url}/app/`);

  expect(await tapped).toEqual(['open /app/']);
  await reopened.field(REPLY).waitFor();
});

test('an urgent concern’s notification stays until it is tapped or closed', async () => {
  const ward = await createWard(server);
  const { worker, whenNotified } = await listeningPhone(ward.nurse);
  await ward.raise();
  await whenNotified();
  expect(await shownBy(worker)).toContainEqual(
    expect.objectContaining({ title: 'New consultation', requireInteraction: true }),
  );
});
