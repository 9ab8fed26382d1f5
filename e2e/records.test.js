// The Condition Record editor and the patient form, with a connection.
import { addDays } from '../rules/calendar.js';
import { createClinic } from '../server/__tests__/support/clinic.js';
import { eventually } from '../server/__tests__/support/expectations.js';
import { PICTURE } from '../server/__tests__/support/pictures.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

test('a record takes every field and a picture, and an edit changes only what was touched', async () => {
  const { owner, addPatient, today } = await createClinic(server);
  const patient = await addPatient();
  const records = async () => (await owner.get(`/patients/${patient.id}/records`)).items;
  const phone = await phones.of(owner, { path: `patients/${patient.id}?section=timeline` });
  await phone.tap('Add record');
  await phone.fill('Date', addDays(today(), 1));
  await phone.tap('ECG');
  await phone.tap('AF');
  await phone.fill('Symptoms', 'Tired');
  await phone.fill('Medications', 'Apixaban');
  await phone.chooseFiles('Choose photo', [
    { name: 'ecg.png', mimeType: 'image/png', buffer: PICTURE },
  ]);
  await phone.control('Open picture').waitFor();

  const [warning] = await Promise.all([
    phone.page.waitForEvent('dialog'),
    phone.page.close({ runBeforeUnload: true }),
  ]);
  expect(warning.type()).toBe('beforeunload');
  await warning.dismiss();

  await phone.tap('Save');
  await phone.sees('This cannot be in the future.');
  await phone.fill('Date', '2024年5月6日');
  await phone.tap('Save');
  const saved = { date: '2024-05-06', type: 'ecg', rhythm: 'AF', symptoms: 'Tired' };
  await eventually(async () => expect(await records()).toMatchObject([saved]));
  const [{ id, attachmentUrl }] = await records();
  expect(attachmentUrl).toMatch(/^\/images\//);

  let isTimelineFailing = false;
  await phone.page.route(/\/records(\?|$)/, async route => {
    const response = !isTimelineFailing && (await route.fetch());
    // Checked again, since a read that was already on its way could bring a later change.
    await route.fulfill(
      isTimelineFailing ? { status: 500, json: { code: 'server_error' } } : { response },
    );
  });
  await phone.tap('Edit record');
  await phone.fill('Symptoms', 'Less tired');
  await phone.tap('Remove picture');
  await owner.patch(`/records/${id}`, { medications: 'Edoxaban' });
  await eventually(async () =>
    expect(await phone.field('Medications').inputValue()).toBe('Edoxaban'),
  );
  await phone.tap('Save');
  await eventually(async () =>
    expect(await records()).toMatchObject([
      { ...saved, symptoms: 'Less tired', medications: 'Edoxaban', attachmentUrl: null },
    ]),
  );

  isTimelineFailing = true;
  await owner.patch(`/records/${id}`, { medications: 'Warfarin' });
  await phone.sees('Couldn’t refresh', /^Last updated Today/, 'Edoxaban');
});

test('adding or editing a patient warns of a duplicate first', async () => {
  const { owner, addPatient } = await createClinic(server);
  await addPatient({ idNumber: '11010519491231002X' });
  const phone = await phones.of(owner, { path: 'patients/new' });
  await phone.fill('Name', 'zhang wei');
  await phone.tap('Male');
  await phone.fill('Birth date', '1950-03-05');
  await phone.fill('Phone', '13800005678');
  await phone.tap('Save');
  await phone.confirm('Keep editing');
  expect((await owner.get('/patients')).items).toHaveLength(1);
  await phone.fill('Birth date', '1961-03-05');
  await phone.tap('Save');

  await phone.tap('Edit patient');
  await phone.fill('ID number', '11010519491231002x');
  await phone.tap('Save');
  await phone.confirm('Save anyway');
  await eventually(async () =>
    expect((await owner.get('/patients')).items).toMatchObject(
      Array(2).fill({ idNumber: '11010519491231002X' }),
    ),
  );
});
