// The lock in a browser, with Chromium's virtual authenticator as the device's unlock.
import { sessionIdOf } from '../rules/tokenRefresh.js';
import { createClinic, signIn } from '../server/__tests__/support/clinic.js';
import { eventually } from '../server/__tests__/support/expectations.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';
import { accessProblems } from './support/inspection.js';
import { Phone } from './support/Phone.js';

const server = serverForThisFile();
// WebAuthn refuses an IP address.
const phones = phonesForThisFile({
  get url() {
    return server.url.replace('127.0.0.1', 'localhost');
  },
  codeFor: email => server.codeFor(email),
});

const LOCKED = 'AF Doctor is locked';

async function addAuthenticator({ page }) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('WebAuthn.enable');
  const { authenticatorId } = await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  const set = (command, values) =>
    devTools.send(`WebAuthn.${command}`, { authenticatorId, ...values });
  return {
    verifies: isOwner => set('setResponseOverrideBits', { isBadUV: !isOwner }),
    answers: enabled => set('setAutomaticPresenceSimulation', { enabled }),
  };
}

const passMinutes = ({ page }, minutes) =>
  page.evaluate(ms => {
    const now = Date.now;
    Date.now = () => now() + ms;
  }, minutes * 60000);

const setVisibility = ({ page }, value) =>
  page.evaluate(state => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, value);

const countPrompts = ({ page }) =>
  page.evaluate(() => {
    const get = navigator.credentials.get.bind(navigator.credentials);
    window.prompts = [];
    navigator.credentials.get = request => {
      window.prompts.push(request.publicKey.userVerification);
      return get(request);
    };
  });

const isOn = ({ page }) => page.getByRole('switch', { name: 'App lock', checked: true }).waitFor();

async function openMe() {
  const { owner, addPatient } = await createClinic(server);
  await addPatient();
  return { owner, phone: await phones.of(owner, { path: 'me' }) };
}

async function openPatientsWithLockOn() {
  const { owner, phone } = await openMe();
  const device = await addAuthenticator(phone);
  await phone.tap('App lock');
  await isOn(phone);
  await phone.tap(/Patients/);
  await phone.sees('Zhang Wei');
  return { owner, phone, device };
}

/** Whether the patient's name is out of reach of eyes, screen readers, Tab and the browser's Find. */
const isConcealed = ({ page }) =>
  page
    .getByText('Zhang Wei')
    .evaluateAll(names =>
      names.every(
        name => name.closest('[inert]') && !name.checkVisibility({ opacityProperty: true }),
      ),
    );

async function unlockByCode(phone, { user }) {
  await phone.tap('E-mail me a code');
  await phone.field('Six-digit code').waitFor();
  await phone.fill('Six-digit code', server.codeFor(user.email));
  await phone.tap('Unlock');
}

test('check 10: after 6 minutes in the background, the device’s prompt comes before any data', async () => {
  const { phone, device } = await openPatientsWithLockOn();
  await countPrompts(phone);
  await device.answers(false);

  await setVisibility(phone, 'hidden');
  await passMinutes(phone, 6);
  await setVisibility(phone, 'visible');

  expect(await isConcealed(phone)).toBe(true);
  await phone.page.waitForFunction(() => window.prompts.length > 0);
  expect(await phone.page.evaluate(() => window.prompts)).toEqual(['required']);
  await phone.sees(LOCKED);
  expect(await isConcealed(phone)).toBe(true);
  expect(await accessProblems(phone)).toEqual([]);

  await device.answers(true);
  await phone.tap('Unlock');
  await phone.sees('Zhang Wei');
});

test('five idle minutes lock the page, which keeps its open sheet, and use puts that off', async () => {
  const { phone, device } = await openPatientsWithLockOn();
  await device.verifies(false);
  await passMinutes(phone, 4);
  await phone.tap(/Zhang Wei/);
  await passMinutes(phone, 4);
  await phone.tap('Delete patient');
  await phone.fill(/to confirm/, 'Zha');

  await passMinutes(phone, 5);
  await phone.sees(LOCKED);
  await phone.page.keyboard.press('Escape');
  await phone.page.keyboard.type('xx');
  await phone.pressBack();
  await phone.pressBack();
  expect(await isConcealed(phone)).toBe(true);

  await device.verifies(true);
  await phone.tap('Unlock');
  expect(await phone.field(/to confirm/).inputValue()).toBe('Zha');
});

test('a reload does not get round the lock, and an e-mail code opens it when the device refuses', async () => {
  const { owner, phone, device } = await openPatientsWithLockOn();
  await device.verifies(false);

  await phone.restart();
  await phone.tap('Unlock');
  await phone.page
    .getByRole('button', { name: 'Unlock' })
    .and(phone.page.locator('[aria-busy="false"]'))
    .waitFor();
  expect(await phone.page.content()).not.toMatch(/Zhang Wei|Heart Team/);

  await unlockByCode(phone, owner);
  await phone.sees('Zhang Wei');
});

test('an unlock by code ends the session that it replaces, and alerts follow to the new one', async () => {
  const { owner, phone, device } = await openPatientsWithLockOn();
  const { sessions } = server.tablesFor();
  const phoneSessions = async () =>
    (await sessions.findAll({ userId: owner.user.id })).filter(
      ({ id }) => id !== sessionIdOf(owner.getTokens().refreshToken),
    );
  const registered = { pushToken: expect.stringMatching(/^local-/) };
  await eventually(async () => expect(await phoneSessions()).toMatchObject([registered]));
  const [first] = await phoneSessions();
  // Headless Chromium grants the request, but goes on reporting `denied`.
  await phone.page.evaluate(() =>
    Object.defineProperty(Notification, 'permission', { value: 'granted' }),
  );
  await device.verifies(false);
  await passMinutes(phone, 5);

  await unlockByCode(phone, owner);

  await eventually(async () =>
    expect(await phoneSessions()).toMatchObject([
      { id: expect.not.stringMatching(first.id), pushToken: first.pushToken },
    ]),
  );
  await owner.patch(`/patients/${(await owner.getAll('/patients'))[0].id}`, { name: 'Li Na' });
  await phone.sees('Li Na');
  await phone.tap(/Me$/);
  await phone.tap('Sign out');
  await eventually(async () => expect(await phoneSessions()).toEqual([]));
});

test('a colleague at a locked computer signs in as themselves, and sees nothing before', async () => {
  const { owner, phone, device } = await openPatientsWithLockOn();
  const nurse = await signIn(server, { displayName: 'Nurse Wu' });
  await nurse.post('/studios/join', { inviteCode: (await owner.get('/studio')).inviteCode });
  await device.verifies(false);
  await phone.restart();
  await phone.tap('Sign in as someone else');
  await phone.field('E-mail').waitFor();
  expect(await phone.page.getByText('Zhang Wei').count()).toBe(0);
  await phone.signIn(nurse.user.email);
  await phone.tap(/^Me/);
  await phone.sees('Nurse Wu');
  await isOn(phone);
});

test('without an authenticator the lock takes e-mail codes, in every open tab', async () => {
  const { owner, phone } = await openMe();
  const otherTab = new Phone(await phone.page.context().newPage(), phone.server);
  await otherTab.page.goto(`${phone.server.url}/app/patients`);
  await otherTab.sees('Zhang Wei');
  await phone.tap('App lock');
  await phone.confirm('Turn on');
  await isOn(phone);
  await otherTab.tap(/Me$/);
  await isOn(otherTab);

  // An authenticator that turns up later was never the owner's.
  await addAuthenticator(otherTab);
  await passMinutes(otherTab, 5);
  await otherTab.sees(LOCKED, /takes a new e-mail code/);
  await unlockByCode(otherTab, owner);
  await otherTab.sees('Heart Team');
});
