// Drives the built browser app in Chromium, at a phone's size, against a real server.
import { chromium } from 'playwright-core';
import { findChromium } from '../../scripts/chromium.js';
import { TIME_ZONE } from '../../server/__tests__/support/clinic.js';
import { Phone } from './Phone.js';
import { watchStorage } from './storageWork.js';

// This list replaces Playwright's own, so it repeats the part that matters here.
const UNWANTED_FEATURES = [
  // Chromium would spend a second of CPU on each phone's unseen address bar.
  ...[
    'WebUIOmniboxPopup',
    'WebUIOmniboxAimPopup',
    'WebUIOmniboxFullPopup',
    'PreloadTopChromeWebUI',
  ],
  ...[
    'SpareRendererForSitePerProcess',
    'PaintHolding',
    'AvoidUnnecessaryBeforeUnloadCheckSync',
    'DestroyProfileOnBrowserClose',
  ],
  // These call other hosts.
  ...[
    'OptimizationHints',
    'NetworkTimeServiceQuerying',
    'PreconnectToSearch',
    'AimEnabled',
    'MediaRouter',
    'LensOverlay',
    'HttpsUpgrades',
  ],
];

const QUIET = [
  `--disable-features=${UNWANTED_FEATURES}`,
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--disable-gpu',
];

// A test's page lives for seconds: too short to repay optimising its code, or more processes.
const THRIFTY = [
  '--js-flags=--no-maglev --no-turbofan --min-semi-space-size=32 --single-threaded-gc',
  '--in-process-gpu',
  '--enable-features=NetworkServiceInProcess2',
];

export const launchBrowser = async ({ isTimed } = {}) =>
  chromium.launch({
    executablePath: await findChromium(),
    args: isTimed ? QUIET : [...QUIET, ...THRIFTY],
  });

/** A new device with nothing stored. Options are Playwright's, such as `locale` or `viewport`. */
export async function openPhone(browser, server, options) {
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: TIME_ZONE,
    serviceWorkers: 'block',
    permissions: ['notifications', 'clipboard-read', 'clipboard-write'],
    ...options,
  });
  context.setDefaultTimeout(30000);
  await watchStorage(context);
  const phone = new Phone(await context.newPage(), server);
  await phone.open('');
  return phone;
}

/** One browser for a test file. Each test's phones are closed after it, and must not have crashed. */
export function phonesForThisFile(server) {
  let browser;
  const phones = [];
  beforeAll(async () => {
    browser = await launchBrowser();
  });
  afterEach(async () => {
    const used = phones.splice(0);
    await Promise.all(used.map(phone => phone.page.context().close()));
    expect(used.flatMap(phone => phone.crashes)).toEqual([]);
  });
  afterAll(() => browser.close());

  async function fresh(options) {
    const phone = await openPhone(browser, server, options);
    phones.push(phone);
    return phone;
  }

  return {
    fresh,
    /** A phone on which this member has signed in, at `path` if one is given. */
    async of(member, { path, ...options } = {}) {
      const phone = await fresh(options);
      // Once signed in, the app starts from the address, which saves loading it twice.
      if (path) await phone.setAddress(path);
      await phone.signIn(member.user.email);
      await phone.page
        .getByRole('tablist', { includeHidden: true })
        .first()
        .waitFor({ state: 'attached' });
      return phone;
    },
  };
}
