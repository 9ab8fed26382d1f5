// Pictures of the demo, for the docs and for checking a screen by eye.
import { startDemo } from '../../server/demo/index.js';
import { TIME_ZONE } from '../../server/__tests__/support/clinic.js';
import { launchBrowser, openPhone } from './browser.js';

/** Calls `visit({signIn, signedOut})` on a fresh demo. Both give a phone that has `shoot(file)`. */
export async function lookAtDemo(visit) {
  const demo = await startDemo(
    { host: '127.0.0.1', port: 0 },
    { simulate: false, timeZone: TIME_ZONE },
  );
  const browser = await launchBrowser();

  async function signedOut(options) {
    const phone = await openPhone(browser, demo, options);
    phone.shoot = async path => {
      await phone.page
        .getByRole('progressbar', { name: /^(Loading|加载中)$/ })
        .first()
        .waitFor({ state: 'hidden' });
      await phone.page.evaluate(() => document.fonts.ready);
      await phone.page.mouse.move(0, 0);
      await phone.page.waitForTimeout(500);
      await phone.page.screenshot({ path });
    };
    return phone;
  }

  async function signIn(options) {
    const phone = await signedOut(options);
    await phone.tap(/^(Enter as|以.*的身份进入)/);
    await phone.page.getByRole('tablist').waitFor();
    return phone;
  }

  try {
    await visit({ signIn, signedOut });
  } finally {
    await browser.close();
    await demo.close();
  }
}
