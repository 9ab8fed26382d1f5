import { erase, send as notify } from '../server/__tests__/support/broadcasts.js';
import { clinicWithForm, only } from '../server/__tests__/support/followUps.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

/** A tag and a diagnosis that a patient has, and that a scheduled notice and a rule each pick. */
async function studio() {
  const clinic = await clinicWithForm(server);
  const { owner } = clinic;
  const tag = await owner.post('/tags', { name: 'Frail' });
  const diagnosis = await owner.post('/diagnoses', { label: 'Hypertension' });
  const patient = await clinic.addLinkedPatient({ tagIds: [tag.id], diagnosisIds: [diagnosis.id] });
  for (const [type, { id }] of Object.entries({ tag, diagnosis })) {
    const audience = { type, ids: [id] };
    const sendAt = new Date(Date.now() + 3600000);
    await notify(owner, { text: `Notice by ${type}`, audience, sendAt });
    await clinic.send(audience, { follows: true });
  }
  return { ...clinic, tag, diagnosis, patient };
}

async function rename(phone, from, to) {
  await phone.tap(`Edit ${from}`, phone.page);
  await phone.fill('Diagnosis name', to);
}

test('deleting a tag names what depends on it, and asks nothing while that is unknown', async () => {
  const { owner } = await studio();
  const phone = await phones.of(owner, { path: 'tags' });
  await phone.page.route('**/dependents', route => route.abort());
  await phone.tap('Delete Frail');
  await phone.sees(/This needs a connection/);
  expect(await phone.dialogs.count()).toBe(0);
  await phone.page.unroute('**/dependents');

  await phone.tap('Delete Frail');
  await phone.sees(
    /1 scheduled notice will be cancelled:\s+• Notice by tag\s+Auto-enrolment ends for:\s+• Check/,
  );
  await phone.confirm('Delete');
  await phone.sees(/No tags yet/);
});

test('a slow answer shows as waiting, and asks nothing over a sheet opened since', async () => {
  const { owner } = await studio();
  const phone = await phones.of(owner, { path: 'tags' });
  const held = new Promise(resolve => phone.page.route('**/tags/*/dependents', resolve));
  await phone.tap('Delete Frail');
  const waiting = phone.control('Delete Frail').and(phone.page.locator('[aria-busy="true"]'));
  await waiting.waitFor();
  await phone.tap('New tag');
  await phone.fill('Tag name', 'Warfarin');
  await (await held).continue();
  await phone.page.locator('[aria-busy="true"]').waitFor({ state: 'detached' });
  expect(await phone.page.getByRole('alertdialog').count()).toBe(0);
  await phone.tap('Create tag');
  await phone.sees('Frail', 'Warfarin');
});

test('deleting a template says what goes on and what goes, and survives a lost answer', async () => {
  const { owner, template } = await studio();
  const phone = await phones.of(owner, { path: 'templates' });
  await phone.tap(/^Check/);
  await phone.tap('Delete template');
  await phone.sees(/goes on for 1 patient. “Stop for all patients” is deleted with it/);
  await phone.sees(/Its auto-enrolment ends/);
  await phone.page.route(
    `**/templates/${template.id}`,
    route => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  await phone.confirm('Delete');
  await phone.sees('No templates yet');
});

test('a diagnosis keeps its code only if the writer says that it is the same condition', async () => {
  const { owner } = await studio();
  const phone = await phones.of(owner, { path: 'tags' });
  await rename(phone, 'Hypertension', 'High blood pressure');
  await phone.tap('It is the same condition');
  await phone.tap('Save');
  await phone.sees('High blood pressure', 'I10');

  await rename(phone, 'High blood pressure', 'Hypotension');
  await phone.tap('Save');
  await phone.sees(/loses the code I10[^]*• Notice by diagnosis[^]*• Check/);
  await phone.confirm('Cancel');
  expect(await owner.getAll('/diagnoses')).toMatchObject([{ code: 'I10' }]);
  await phone.tap('Save');
  await phone.confirm('Change diagnosis');
  await phone.sees('Hypotension');
  await phone.seesNo('I10');
});

test('renaming onto an existing diagnosis offers a merge, and says whom it reaches', async () => {
  const { owner, diagnosis, addPatient } = await studio();
  const typed = await owner.post('/diagnoses', { label: 'High BP' });
  const { id } = await addPatient({ diagnosisIds: [typed.id] });
  const phone = await phones.of(owner, { path: 'tags' });
  await rename(phone, 'High BP', '高血压');
  await phone.tap('Save');
  await phone.sees(
    'Merge “High BP” into “Hypertension”?',
    /will go to the patients of both:\s+• Notice by diagnosis[^]*enrolled at once in:\s+• Check/,
  );
  await phone.confirm('Merge');
  await phone.seesNo('Diagnosis name');
  await phone.seesNo('High BP');
  expect((await owner.get(`/patients/${id}`)).diagnosisIds).toEqual([diagnosis.id]);
});

test('a rename does not undo a colleague’s unseen one', async () => {
  const { owner, addMember } = await clinicWithForm(server);
  const nurse = await addMember();
  const { id } = await owner.post('/diagnoses', { label: 'Gout' });
  const phone = await phones.of(owner, { path: 'tags' });
  await rename(phone, 'Gout', 'Gouty arthritis');
  await phone.page.route(
    '**/rename-preview',
    route => nurse.patch(`/diagnoses/${id}`, { label: 'Pseudogout' }).then(() => route.continue()),
    { times: 1 },
  );
  await phone.tap('Save');
  await phone.page.getByRole('radio', { name: /Pseudogout/ }).waitFor();
  expect(await owner.getAll('/diagnoses')).toMatchObject([{ label: 'Pseudogout' }]);
});

test('a deleted patient’s own notice leaves a colleague’s open list', async () => {
  const { owner, patient } = await studio();
  await notify(owner, { audience: only(patient), text: 'Stop warfarin today.' });
  const phone = await phones.of(owner, { path: 'broadcasts' });
  await phone.sees('Stop warfarin today.');
  await erase(owner, patient);
  await phone.seesNo('Stop warfarin today.');
  await phone.sees('Notice by tag');
});
