// Getting in, staying in, and moving about by URL.
import { createClinic, newEmail } from '../server/__tests__/support/clinic.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

test('a colleague gets past a wrong address, a wrong code and a wrong invite, and joins', async () => {
  const { owner, studio } = await createClinic(server);
  const email = newEmail();
  const phone = await phones.fresh();

  await phone.tap(/Server address/);
  await phone.fill('Server address', 'not a url');
  await phone.tap('Continue');
  await phone.sees(/^Enter an address such as/);
  await phone.fill('Server address', 'http://af.hospital.example');
  await phone.tap('Continue');
  await phone.sees('Patient data needs an https:// address');
  await phone.fill('Server address', ` ${server.url}/app/sign-in `);
  await phone.tap('Continue');

  await phone.fill('E-mail', ` ${email.toUpperCase()} `);
  await phone.tap('Send code');
  await phone.field('Six-digit code').waitFor();
  await phone.fill('Six-digit code', server.codeFor(email) === '000000' ? '111111' : '000000');
  await phone.tap('Sign in');
  await phone.sees(/That code is wrong or has expired/);
  await phone.fill('Six-digit code', server.codeFor(email));
  await phone.tap('Sign in');

  await phone.fill('Display name', 'Nurse Wu');
  await phone.fill('Title', 'Nurse');
  await phone.tap('Continue');
  await phone.fill('Invite code', 'AAAAAAAA');
  await phone.tap('Join studio');
  await phone.sees(/No studio has this invite code/);
  await phone.fill('Invite code', studio.inviteCode.toLowerCase().replace(/^..../, '$& '));
  await phone.tap('Join studio');

  await phone.sees('No consultations yet');
  expect((await owner.get('/studio')).members).toMatchObject([{ role: 'owner' }, { email }]);
});

test('the first screen follows the device’s language, and says when the server is out of reach', async () => {
  const phone = await phones.fresh({ locale: 'zh-CN' });
  await phone.sees('房颤医生');
  await phone.tap('English');
  await phone.fill('E-mail', 'lin@clinic.example');

  await server.pause();
  try {
    await phone.tap('Send code');
    await phone.sees(/Can't reach the server/);
  } finally {
    await server.resume();
  }

  expect(await phone.field('E-mail').inputValue()).toBe('lin@clinic.example');
  await phone.tap('Send code');
  await phone.field('Six-digit code').waitFor();
});

test('requests that meet an expired token together share one refresh, and nobody is signed out', async () => {
  const { owner, addPatient } = await createClinic(server);
  const phone = await phones.of(owner, { path: 'patients' });
  await phone.sees('Add your first patient');
  await phone.page.goto('about:blank');
  server.passTime({ hours: 2 });
  await addPatient({ name: 'Li Na' });

  const answers = [];
  phone.page.on('response', response => answers.push([response.url(), response.status()]));
  await phone.open('patients');
  await phone.sees('Li Na');

  expect(answers.filter(([, status]) => status === 401).length).toBeGreaterThanOrEqual(5);
  expect(answers.filter(([url]) => url.endsWith('/auth/refresh'))).toHaveLength(1);
});

test('screens have URLs that survive a reload, and the browser’s back button goes back', async () => {
  const { owner, addPatient } = await createClinic(server);
  const patient = await addPatient({ name: 'Li Na' });
  const phone = await phones.of(owner);
  await phone.tap(/Patients/);
  await phone.tap(/Li Na/);
  await phone.tap('Edit patient');
  await phone.page.waitForURL(`${server.url}/app/patients/${patient.id}/edit`);

  await phone.page.goBack();
  await phone.sees('Patient invite code');
  await phone.page.goBack();
  await phone.field('Name, pinyin or phone ending').waitFor();
  await phone.page.goForward();
  await phone.restart();

  await phone.sees('Patient invite code', patient.inviteCode);
  expect(phone.page.url()).toBe(`${server.url}/app/patients/${patient.id}`);
});
