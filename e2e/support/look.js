// The demo in a browser, for the docs' pictures and for checking screens.
import { createApiClient } from '../../server/cli/apiClient.js';
import { startDemo } from '../../server/demo/index.js';
import { TIME_ZONE } from '../../server/__tests__/support/clinic.js';
import { launchBrowser, openPhone } from './browser.js';

/** Gives `signIn` and `signedOut`, which open a phone, the `owner`'s API client, and `close`. */
export async function openDemo() {
  const demo = await startDemo(
    { host: '127.0.0.1', port: 0 },
    { simulate: false, timeZone: TIME_ZONE },
  );
  const browser = await launchBrowser();
  const visitor = createApiClient(demo.url);
  const [{ email }] = (await visitor.get('/demo/accounts')).items;
  const signedOut = options => openPhone(browser, demo, options);

  return {
    owner: createApiClient(demo.url, await visitor.post('/demo/sign-in', { email })),
    signedOut,
    async signIn(options) {
      const phone = await signedOut(options);
      await phone.tap(/^(Enter as|以.*的身份进入)/);
      await phone.page.getByRole('tablist').waitFor();
      return phone;
    },
    async close() {
      await browser.close();
      await demo.close();
    },
  };
}

export async function lookAtDemo(visit) {
  const demo = await openDemo();
  await visit(demo).finally(demo.close);
}
