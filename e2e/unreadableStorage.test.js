// A start on which the device cannot read what it stored.
import { createClinic } from '../server/__tests__/support/clinic.js';
import { eventually } from '../server/__tests__/support/expectations.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';
import { accessProblems, cutOffParts, enlargeText } from './support/inspection.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

/** A phone that restarts with one edit waiting, and decrypts nothing until `mend` is called. */
async function phoneThatCannotDecrypt() {
  const { owner, addPatient } = await createClinic(server);
  const patient = await addPatient();
  const phone = await phones.of(owner, {
    path: `patients/${patient.id}`,
    viewport: { width: 320, height: 568 },
  });
  const { page } = phone;
  await page.route('**/records', route => route.abort());
  await phone.tap('Condition Timeline');
  await phone.tap('Add record');
  await phone.fill('Symptoms', 'Dizzy in the lift');
  await phone.tap('Save');
  await phone.sees('Pending');

  await page.addInitScript(() => {
    if (sessionStorage.isMended) return;
    crypto.subtle.decrypt = () => Promise.reject(new DOMException('', 'OperationError'));
  });
  await phone.restart();
  await phone.sees('Can’t read saved data', /Any unsynced edits/);
  await page.unroute('**/records');
  return {
    phone,
    records: async () => (await owner.get(`/patients/${patient.id}/records`)).items,
    mend: () =>
      page.evaluate(() => {
        sessionStorage.isMended = true;
        delete crypto.subtle.decrypt;
      }),
  };
}

test('the app says what it cannot read, and sends it once a retry has read it', async () => {
  const { phone, records, mend } = await phoneThatCannotDecrypt();
  await enlargeText(phone, 1.5);
  expect([...(await accessProblems(phone)), ...(await cutOffParts(phone))]).toEqual([]);
  await phone.tap('Discard and continue');
  await phone.confirm('Cancel');

  await mend();
  await phone.tap('Try again');

  await eventually(async () =>
    expect(await records()).toMatchObject([{ symptoms: 'Dizzy in the lift' }]),
  );
});

test('the user can give it up, stays signed in, and is not asked again', async () => {
  const { phone, records, mend } = await phoneThatCannotDecrypt();
  await phone.tap('Discard and continue');
  await phone.confirm('Discard');
  await phone.sees('No records yet');

  await mend();
  await phone.restart();
  await phone.sees('No records yet');
  expect(await records()).toEqual([]);
});
