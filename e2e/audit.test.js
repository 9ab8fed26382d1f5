import { createClinic } from '../server/__tests__/support/clinic.js';
import { csvOf, longList } from '../server/__tests__/support/patientLists.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

test('the owner reads in Me who opened, imported and deleted which file', async () => {
  const { owner, addMember, addPatient } = await createClinic(server);
  const nurse = await addMember();
  await addPatient();
  const { created } = await nurse.upload('/patients/import', csvOf(longList(2)));
  await nurse.delete(`/patients/${created[1].id}`, { confirmName: 'Patient 1' });

  const nursePhone = await phones.of(nurse);
  await nursePhone.tap('Me');
  await nursePhone.sees('Sign out');
  await nursePhone.seesNo('Audit trail');
  await nursePhone.tap(/^Patients/);
  await nursePhone.tap(/Zhang Wei/);
  await nursePhone.sees('Patient invite code');

  const phone = await phones.of(owner);
  await phone.tap('Me');
  await phone.tap('Audit trail');
  await phone.sees(
    'Opened the file',
    'Deleted the file',
    'Imported patient files',
    'Added the file',
  );
  // The phones' background copies of the patient list opened nobody else's file.
  expect(await owner.getAll('/audit?action=opened')).toMatchObject([
    { userName: 'Nurse Wu', patient: { name: 'Zhang Wei' } },
  ]);

  await phone.tap(/Imported patient files/);
  await phone.sees('Patient 0');
  await phone.tap(/^Deleted patient/);
  await phone.seesNo('Opened the file');
  await phone.sees('Deleted the file', 'Imported patient files');
  await phone.tap('Exported');
  await phone.sees('No entries match');

  await phone.tap('Exported');
  await phone.tap(/^Remove Deleted patient/);
  await phone.tap('One patient');
  await phone.page.getByRole('dialog').waitFor();
  await phone.tap(/Zhang Wei/);
  await phone.seesNo('Imported patient files');
  await phone.sees('Opened the file', /^Nurse Wu · Today/);
});

test('the owner picks an archived patient, and sees which of two namesakes archived them', async () => {
  const { owner, addMember, addPatient } = await createClinic(server);
  const [wu, otherWu] = [await addMember(), await addMember()];
  await addPatient({ name: 'Li Na' });
  const { id } = await addPatient();
  await wu.patch(`/patients/${id}`, { status: 'archived' });
  await otherWu.patch(`/patients/${id}`, { status: 'active' });
  await wu.patch(`/patients/${id}`, { status: 'archived' });

  const phone = await phones.of(owner, { path: 'audit' });
  await phone.tap('One patient');
  await phone.page.getByRole('dialog').waitFor();
  await phone.tap('Archived (1)');
  await phone.tap(/Zhang Wei/);
  await phone.seesNo(/^Li Na/);
  await phone.sees('Archived the file', 'Restored the file from the archive', /^Dr Lin · /);
  await phone.seesNo('Changed patient details');

  await phone.tap('Restored');
  await phone.seesNo(new RegExp(wu.user.email));
  await phone.sees(new RegExp(`^Nurse Wu \\(${otherWu.user.email}\\)`));
});
