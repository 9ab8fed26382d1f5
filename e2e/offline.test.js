// The app while its server is out of reach, and afterwards.
import { createClinic } from '../server/__tests__/support/clinic.js';
import { eventually } from '../server/__tests__/support/expectations.js';
import { PICTURE } from '../server/__tests__/support/pictures.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';
import { Phone } from './support/Phone.js';
import { hasStored, readStorage, storedNames } from './support/storedBytes.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

const OFFLINE = "Can't reach the server";
const ECG = [{ name: 'ecg.png', mimeType: 'image/png', buffer: PICTURE }];

const recordsOf = async (member, { id }) => (await member.get(`/patients/${id}/records`)).items;

/** A phone that has the app itself stored too, so that it can start without the server. */
async function installedPhone(member, path) {
  const phone = await phones.of(member, { path, serviceWorkers: 'allow' });
  await phone.page.evaluate(() => navigator.serviceWorker.ready.then(() => {}));
  return phone;
}

async function setSignal(phone, hasSignal) {
  await phone.page.context().setOffline(!hasSignal);
  await (hasSignal ? phone.seesNo(OFFLINE) : phone.sees(OFFLINE));
}

async function addRecord(phone, symptoms) {
  await phone.tap('Condition Timeline');
  await phone.tap('Add record');
  await phone.fill('Symptoms', symptoms);
  await phone.tap('Save');
  await phone.seesNo('Date');
}

test('check 9: a record added offline shows as pending, also after a restart, and syncs on reconnecting', async () => {
  const { owner, addPatient } = await createClinic(server);
  const patient = await addPatient({ name: '欧阳明 Ouyang' });
  const phone = await installedPhone(owner, `patients/${patient.id}`);
  await hasStored(phone, `"patients",{"patientId":"${patient.id}"`, '"records"');

  // The Wi-Fi stays up; only the server is gone.
  await server.pause();
  try {
    await phone.sees(OFFLINE);
    await phone.tap('Condition Timeline');
    await phone.tap('Add record');
    await phone.fill('Symptoms', 'Palpitations on the ward');
    await phone.chooseFiles('Choose photo', ECG);
    await phone.control('Open picture').waitFor();
    await phone.tap('Save');
    await phone.sees('Pending', /^1 edit waiting/);
    await phone.tap('Edit patient');
    await phone.fill('Phone', '13900007777');
    await phone.tap('Save');
    await phone.sees(/…\W7777/, /^2 edits waiting/);

    expect(await phone.text(/cannot store/).count()).toBe(0);

    await phone.restart();
    await phone.sees(OFFLINE, /^2 edits waiting · Last updated Today \d\d:\d\d$/, /…\W7777/);
    await phone.sees('Palpitations on the ward', 'Pending');
    await phone.page.getByRole('article').locator('img').waitFor({ state: 'attached' });
    const stored = await readStorage(phone.page);
    expect(stored.text).not.toMatch(/欧阳|ouyang|Palpitations|13900007777|iVBORw0/i);
    expect(stored.keys).toEqual([{ extractable: false }]);
  } finally {
    await server.resume();
  }

  await phone.seesNo(OFFLINE);
  await phone.seesNo('Pending');
  await phone.sees('Palpitations on the ward', /…\W7777/);
  expect(await recordsOf(owner, patient)).toMatchObject([
    { symptoms: 'Palpitations on the ward', attachmentUrl: expect.stringMatching(/^\/images\//) },
  ]);
  expect((await owner.get(`/patients/${patient.id}`)).phone).toBe('13900007777');
  await eventually(async () => expect(await storedNames(phone)).not.toContain('kept:'));
});

test('a cold start without a connection has the lists, every patient, and what was opened before', async () => {
  const { owner, addPatient, addLinkedPatient } = await createClinic(server);
  const patient = await addLinkedPatient({ name: 'An Lan' });
  await patient.app.post('/companion/messages', { text: 'My heart is racing.' });
  await patient.app.post('/companion/readings', { kind: 'spo2', spo2: 91 });
  // More than a page of the list, which sorts Zeng last.
  for (let count = 0; count < 55; count += 1) await addPatient({ name: `Bo ${count}` });
  await addPatient({ name: '曾小贤', phone: '13700004321' });
  const phone = await installedPhone(owner);
  await phone.tap(/My heart is racing/);
  // The contents are stored from the first part on, and only a whole copy is used.
  const { versions } = await owner.get('/patient-copy');
  const parts = Object.keys(versions).map(part => `patients/${part}`);
  await hasStored(phone, '"messages"', 'patients/contents', ...parts);
  await phone.open(`patients/${patient.id}`);
  await phone.page.waitForLoadState('networkidle');
  await hasStored(phone, '"spo2"', '"episodes"', `"patients",{"patientId":"${patient.id}"`);

  await setSignal(phone, false);
  await phone.open('');
  await phone.sees(OFFLINE, /^Last updated Today/);
  await phone.tap(/My heart is racing/);
  await phone.field('Reply to An Lan').waitFor();
  await phone.sees('My heart is racing.');
  await phone.tap('Back');

  await phone.tap(/Patients/);
  await phone.tap(/^An Lan/);
  const sections = {
    'Condition Timeline': 'No records yet',
    'Follow-ups': /^No follow-ups/,
    'Blood Pressure': /^No readings/,
    'Blood Oxygen': '91%',
    Consultations: /My heart is racing/,
  };
  for (const [section, text] of Object.entries(sections)) {
    await phone.tap(section, phone.page.getByRole('tablist', { name: 'Sections' }));
    await phone.sees(text);
    expect(await phone.text('Not saved on this device').count()).toBe(0);
  }
  await phone.tap('Back');
  for (const typed of ['zxx', '4321', '小贤']) {
    await phone.fill(/pinyin/, 'nobody');
    await phone.sees('No patient matches');
    await phone.fill(/pinyin/, typed);
    await phone.sees('曾小贤');
  }
  await phone.tap(/曾小贤/);
  await phone.sees('Not saved on this device');
  await phone.tap('Back');

  await phone.tap('Add patient');
  await phone.fill('Name', 'Li Na');
  await phone.tap('Female');
  await phone.fill('Birth date', '1952-03-05');
  await phone.fill('Phone', '13800005678');
  await phone.tap('Save');
  await phone.sees(`${OFFLINE}. This needs a connection.`);
  expect(await phone.field('Name').inputValue()).toBe('Li Na');
  expect((await readStorage(phone.page)).text).not.toMatch(/An Lan|小贤|xiaoxian|racing|Li Na/);

  await setSignal(phone, true);
  await phone.tap('Save');
  await phone.sees('Patient invite code');
});

test('a server that has gone silent shows as offline while the first request is still waiting', async () => {
  const { owner, addPatient } = await createClinic(server);
  const patient = await addPatient();
  const phone = await phones.of(owner, { path: `patients/${patient.id}` });
  await phone.settle();
  await phone.page.route('**/*', () => {});
  const firstGivenUp = phone.page.waitForEvent('requestfailed');

  await addRecord(phone, 'Dizzy in the lift');
  await phone.sees(OFFLINE, 'Pending');

  expect((await firstGivenUp).url()).toBe(`${server.url}/health`);
});

test('refused edits stay with their reasons, to fix or discard, and the rest go through', async () => {
  const { owner, addPatient } = await createClinic(server);
  const tag = await owner.post('/tags', { name: 'High risk' });
  const leaving = await addPatient({ name: 'Du Fu' });
  const staying = await addPatient({ name: 'Li Bai' });
  const phone = await phones.of(owner, { path: 'patients' });
  for (const name of [/^Du Fu/, /^Li Bai/]) {
    await phone.tap(name);
    await phone.sees('Patient invite code');
    await phone.tap('Back');
  }
  await hasStored(phone, leaving.id, 'patients/contents');

  await setSignal(phone, false);
  await phone.tap(/^Du Fu/);
  await addRecord(phone, 'Seen in the lift');
  await phone.tap('Back');
  await phone.tap(/^Li Bai/);
  await phone.tap('Edit patient');
  await phone.tap('High risk');
  await phone.fill('CHA₂DS₂-VASc', '4');
  await phone.tap('Save');
  await addRecord(phone, 'Feels well');
  await phone.tap('Back');
  await owner.delete(`/patients/${leaving.id}`, { confirmName: 'Du Fu' });
  await owner.delete(`/tags/${tag.id}`);
  await setSignal(phone, true);

  await phone.tap('1 edit could not be saved');
  await phone.sees('Seen in the lift', /^This patient has been deleted/);
  await eventually(async () => expect(await recordsOf(owner, staying)).toHaveLength(1));
  await phone.seesNo('Li Bai');
  await eventually(async () =>
    expect(await owner.get(`/patients/${staying.id}`)).toMatchObject({ chadsVasc: 4, tagIds: [] }),
  );
  await phone.tap('Discard');
  await phone.confirm('Discard');
  await phone.sees('Everything is synced');
  expect((await owner.get('/patients')).items).toMatchObject([{ name: 'Li Bai' }]);
  await eventually(async () => expect(await storedNames(phone)).not.toContain(leaving.id));
});

test('two tabs share the queue, and signing out asks first and then wipes the device', async () => {
  const { owner, addPatient } = await createClinic(server);
  const patient = await addPatient();
  const phone = await phones.of(owner, { path: `patients/${patient.id}` });
  const tab = new Phone(await phone.page.context().newPage(), server);
  await tab.open('me');
  await tab.control('Sign out').waitFor();
  await hasStored(phone, patient.id);

  await phone.page.context().route('**/records', route => route.abort());
  await addRecord(phone, 'Never sent');
  await tab.tap('Sign out');
  await tab.sees(/1 edit has not reached the server/);
  await tab.confirm('Stay signed in');
  await tab.tap('Sign out');
  await tab.confirm('Sign out');

  await Promise.all([phone, tab].map(each => each.field('E-mail').waitFor()));
  await eventually(async () => expect(await storedNames(phone)).not.toMatch(/patients|records/));
  expect(await recordsOf(owner, patient)).toEqual([]);
});

test('removal from the studio wipes the device, and says how many edits went with it', async () => {
  const { owner, addMember, addPatient } = await createClinic(server);
  const [member, patient] = await Promise.all([addMember(), addPatient()]);
  const phone = await phones.of(member, { path: `patients/${patient.id}` });
  await hasStored(phone, patient.id);
  await setSignal(phone, false);
  await addRecord(phone, 'Too late');

  await owner.delete(`/studio/members/${member.user.id}`);
  await setSignal(phone, true);

  await phone.sees(/removed from the studio, so 1 unsynced edit was discarded/);
  await phone.field('Studio name').waitFor();
  await eventually(async () => expect(await storedNames(phone)).not.toMatch(/patients|records/));
  expect(await recordsOf(owner, patient)).toEqual([]);
});
