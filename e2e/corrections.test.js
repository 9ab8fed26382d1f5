// Correcting a patient's file, alone and at the same time as a colleague.
import { bp, clinicWithPatient } from '../server/__tests__/support/concerns.js';
import { eventually } from '../server/__tests__/support/expectations.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';
import { loseAnswers } from './support/network.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

const VISIT = { date: '2024-05-06', type: 'visit', medications: 'Warfarin 2.5 mg' };

/** The nurse's phone, at `place` in the file of a patient with one record by the owner. */
async function openFile(place = '?section=timeline') {
  const clinic = await clinicWithPatient(server);
  const file = `/patients/${clinic.patient.id}`;
  const record = `/records/${(await clinic.owner.post(`${file}/records`, VISIT)).id}`;
  const phone = await phones.of(clinic.nurse, { path: `${file.slice(1)}${place}` });
  return { ...clinic, file, record, phone };
}

const isStruck = (phone, text) =>
  phone
    .text(text)
    .first()
    .evaluate(node => getComputedStyle(node).textDecorationLine === 'line-through');

async function editMedications(phone, text) {
  await phone.tap('Edit record');
  await phone.fill('Medications', text);
}

test('an edited record names its editor, and its history has the earlier dose', async () => {
  const { phone } = await openFile();
  await editMedications(phone, 'Warfarin 10 mg');
  await phone.tap('Save');
  await phone.tap(/^Edited by Nurse Wu/);
  await phone.sees('Edited by Nurse Wu', 'Warfarin 10 mg', 'Written by Dr Lin', 'Warfarin 2.5 mg');
});

test('a record is retracted with a reason, and an edit begun before that stays readable', async () => {
  const { owner, phone, file, record } = await openFile();
  await editMedications(phone, 'STOP warfarin');
  await owner.post(`${record}/retract`, { reason: 'Wrong patient' });
  await phone.tap('Save');
  await phone.sees('Retracted by Dr Lin', 'Wrong patient', /has been retracted/);
  expect(await isStruck(phone, 'Warfarin 2.5 mg')).toBe(true);
  expect(await isStruck(phone, 'STOP warfarin')).toBe(false);
  expect(await phone.control(/^(Edit record|Fix)$/).count()).toBe(0);

  await owner.post(`${file}/records`, { ...VISIT, medications: 'Apixaban' });
  await phone.tap('Retract record');
  await phone.tap('Retract');
  await phone.sees('This is required');
  await phone.fill('Reason', 'Entered twice');
  await phone.tap('Retract');
  await phone.sees('Retracted by Nurse Wu', 'Entered twice');
});

test('a retracted reading is struck through, and the one before it is the latest again', async () => {
  const { owner, phone, file } = await openFile('?section=bp');
  await owner.post(`${file}/readings`, bp(128, 80));
  server.passTime({ minutes: 1 });
  await owner.post(`${file}/readings`, bp(182, 80));
  await phone.tap('Retract reading', phone.page.getByRole('article').filter({ hasText: '182/80' }));
  await phone.fill('Reason', 'Typing slip');
  await phone.tap('Retract');

  await phone.sees('Retracted by Nurse Wu', 'Typing slip');
  await phone.seesNo('Flagged');
  expect(await isStruck(phone, '182/80 mmHg')).toBe(true);
  expect(await phone.text('128/80 mmHg').count()).toBe(2);
});

test('Add record refuses an untouched form and a date before birth', async () => {
  const { owner, phone, file } = await openFile();
  await phone.tap('Add record');
  await phone.tap('Save');
  await phone.sees('Add a rhythm, symptoms, medications or a picture');
  await phone.tap('AF');
  await phone.seesNo('Add a rhythm, symptoms, medications or a picture');
  await phone.fill('Date', '1924-05-06');
  await phone.tap('Save');
  await phone.sees('This is before the patient’s birth date.');
  expect(await owner.getAll(`${file}/records`)).toHaveLength(1);
});

test('Edit record refuses to clear the only content', async () => {
  const { owner, phone, record } = await openFile();
  await editMedications(phone, '');
  await phone.tap('Save');
  await phone.sees('Add a rhythm, symptoms, medications or a picture');
  await phone.tap('AF');
  await phone.tap('Save');
  await eventually(async () =>
    expect(await owner.get(record)).toMatchObject({ rhythm: 'AF', medications: '' }),
  );
});

test('a birth date after the first record is refused, with that record’s date', async () => {
  const { phone } = await openFile();
  await phone.tap('Edit patient');
  await phone.fill('Birth date', '2025-03-05');
  await phone.tap('Save');
  await phone.sees(/^The file has a record or reading from 2024-05-06/);

  // Without the check, the queue meets the same refusal.
  await phone.page.route('**/first-entry', route => route.fulfill({ status: 503, json: {} }));
  await phone.tap('Save');
  await phone.tap('1 edit could not be saved');
  await phone.sees(/^Birth date: The file has a record or reading from 2024-05-06/);
});

test('a retraction whose answer was lost takes a mended reason, and a colleague’s is named', async () => {
  const { owner, phone, file } = await openFile();
  await phone.tap('Retract record');
  await phone.fill('Reason', 'Wrong pateint');
  const restore = await loseAnswers(phone, '**/retract', 'POST');
  await phone.tap('Retract');
  await phone.page.getByRole('alert').waitFor();
  await restore();
  await phone.fill('Reason', 'Wrong patient');
  await phone.tap('Retract');
  await phone.seesNo('Wrong pateint');
  await eventually(async () =>
    expect((await owner.getAll(`${file}/records`))[0].retractionReason).toBe('Wrong patient'),
  );

  const { id } = await owner.post(`${file}/records`, VISIT);
  await phone.tap('Retract record');
  await phone.fill('Reason', 'Entered twice');
  await owner.post(`/records/${id}/retract`, { reason: 'Wrong dose' });
  await phone.tap('Retract');
  await phone.sees(/^Dr Lin has already retracted this/);
  expect(await phone.field('Reason').inputValue()).toBe('Entered twice');
});

test('an open history keeps old names, and shows who renamed or deleted a group', async () => {
  const { owner, phone, file } = await openFile('/history');
  const diagnosis = await owner.post('/diagnoses', { label: 'Hypertension' });
  const tag = await owner.post('/tags', { name: 'Frail' });
  await owner.patch(file, { diagnosisIds: [diagnosis.id], tagIds: [tag.id] });
  await owner.delete(`/tags/${tag.id}`);
  await phone.sees('Deleted for all patients by Dr Lin');
  await owner.patch(`/diagnoses/${diagnosis.id}`, { label: 'Hypotension' });
  await phone.sees('Renamed for all patients by Dr Lin', 'Hypotension');
  const edit = phone.page.getByRole('article').filter({ hasText: 'Edited by Dr Lin' });
  expect(await edit.innerText()).toMatch(/Frail[^]*Hypertension|Hypertension[^]*Frail/);
});

test('a filed consultation’s summary can be edited, and its withdrawn advice is marked', async () => {
  const { owner, patient, phone } = await openFile();
  const thread = `/consultations/${(await patient.write('How much?')).threadId}`;
  const { id } = await owner.post(`${thread}/replies`, { text: 'Double it' });
  await owner.post(`${thread}/records`, { summary: 'Dose raised', messageIds: [id] });
  await phone.sees('Dose raised');
  await owner.post(`/messages/${id}/withdraw`);
  await phone.sees(/Withdrawn$/);
  expect(await isStruck(phone, 'Double it')).toBe(true);

  await phone.tap('Edit record');
  await phone.fill('Summary', 'Dose unchanged');
  await phone.tap('Save');
  await phone.sees(/^Edited by Nurse Wu/, 'Dose unchanged');
});

test('online, the later writer of a field sees both and chooses, in the form or after a race', async () => {
  const { owner, phone, record } = await openFile();
  const medications = async () => (await owner.get(record)).medications;
  await editMedications(phone, 'STOP warfarin');
  await owner.patch(record, { medications: 'Warfarin 3 mg', symptoms: 'Well' });
  await eventually(async () => expect(await phone.field('Symptoms').inputValue()).toBe('Well'));
  await phone.tap('Save');
  await phone.sees('A colleague changed this too', 'Warfarin 3 mg');

  // The colleague changes it once more, just ahead of the chosen text.
  await phone.page.route(
    `**${record}`,
    async route => {
      await owner.patch(record, { medications: 'Warfarin 4 mg' });
      await route.continue();
    },
    { times: 1 },
  );
  await phone.tap(/^Yours/);
  await phone.tap('Use my choice');
  await phone.sees('1 edit could not be saved', 'Warfarin 4 mg', 'STOP warfarin');
  expect(await medications()).toBe('Warfarin 4 mg');
  await phone.tap('Compare and choose');
  await phone.tap(/^Yours/);
  await phone.tap('Use my choice');
  await eventually(async () => expect(await medications()).toBe('STOP warfarin'));
});

test('an offline edit that a later one overtook is shown until it is applied again or dismissed', async () => {
  const { owner, phone, file, record } = await openFile();
  await phone.sees('Warfarin 2.5 mg');
  await phone.page.context().setOffline(true);
  await phone.sees("Can't reach the server");
  await editMedications(phone, 'STOP warfarin');
  await phone.tap('Save');
  await phone.tap('Edit patient');
  await phone.fill('Phone', '13900001111');
  await phone.tap('Save');
  await phone.sees(/^2 edits waiting/);
  server.passTime({ minutes: 1 });
  await owner.patch(record, { medications: 'Warfarin 3 mg' });
  await owner.patch(file, { phone: '13900002222' });
  await phone.page.context().setOffline(false);

  await phone.sees('2 edits of yours were not kept');
  await phone.restart();
  await phone.tap('2 edits of yours were not kept');
  await phone.sees('STOP warfarin', 'Warfarin 3 mg', 'A later edit by Dr Lin took its place.');
  const cardOf = hasText => phone.page.getByRole('article').filter({ hasText });
  await phone.tap('Dismiss', cardOf('13900001111'));
  await phone.tap('Apply mine again', cardOf('You wroteMedications'));
  await phone.sees('Everything is synced');
  await eventually(async () => expect((await owner.get(record)).medications).toBe('STOP warfarin'));

  await phone.open(`${file.slice(1)}/history`);
  await phone.sees('Edit by Nurse Wu, not kept', '13900001111', '13900002222');
});

test('a tag ticked in an open form and a colleague’s tag both hold', async () => {
  const { owner, phone, file } = await openFile('/edit');
  const mine = await owner.post('/tags', { name: 'Mine' });
  const theirs = await owner.post('/tags', { name: 'Theirs' });
  await phone.tap('Mine');
  await owner.patch(file, { tagIds: [theirs.id] });
  await phone.tap('Save');
  await eventually(async () =>
    expect((await owner.get(file)).tagIds.sort()).toEqual([mine.id, theirs.id].sort()),
  );
});

async function fillNewPatient(phone, name) {
  await phone.fill('Name', name);
  await phone.tap('Female');
  await phone.fill('Birth date', '1961-03-05');
  await phone.fill('Phone', '13800005678');
}

test('Add patient whose answer was lost, and which is then mended, leaves one right patient', async () => {
  const { owner, nurse } = await clinicWithPatient(server);
  const phone = await phones.of(nurse, { path: 'patients/new' });
  await fillNewPatient(phone, 'Li Na');
  const restore = await loseAnswers(phone, '**/patients', 'POST');
  await phone.tap('Save');
  await phone.page.getByRole('alert').waitFor();
  await restore();
  await phone.fill('Phone', '13800005679');
  await phone.tap('Save');
  await phone.sees('Patient invite code');
  await eventually(async () =>
    expect(await owner.getAll('/patients?q=Li')).toMatchObject([{ phone: '13800005679' }]),
  );
});

test('Add reading whose answer was lost, and which is then mended, retracts the wrong value', async () => {
  const { owner, patient, phone, file } = await openFile('?section=bp');
  await phone.tap('Add reading');
  await phone.fill('Systolic', '182');
  await phone.fill('Diastolic', '80');
  const restore = await loseAnswers(phone, '**/readings', 'POST');
  await phone.tap('Save');
  await phone.page.getByRole('alert').waitFor();
  await restore();
  await phone.fill('Systolic', '128');
  await phone.tap('Save');
  await phone.sees('128/80 mmHg', 'Corrected and entered again');
  const standing = (await owner.getAll(`${file}/readings`)).filter(one => !one.retractedAt);
  expect(standing).toMatchObject([{ systolic: 128 }]);
  expect(await patient.concerns()).toEqual([]);
});

test('a mended reading is added even if a colleague has retracted the wrong one', async () => {
  const { owner, phone, file } = await openFile('?section=bp');
  await phone.tap('Add reading');
  await phone.fill('Systolic', '182');
  await phone.fill('Diastolic', '80');
  const restore = await loseAnswers(phone, '**/readings', 'POST');
  await phone.tap('Save');
  await phone.page.getByRole('alert').waitFor();
  await restore();
  const [{ id }] = await owner.getAll(`${file}/readings`);
  await owner.post(`/readings/${id}/retract`, { reason: 'Cuff slipped' });
  await phone.fill('Systolic', '128');
  await phone.tap('Save');
  await phone.sees('128/80 mmHg', 'Cuff slipped');
});

test('Add patient is saved without a ticked tag that has been deleted, and says so', async () => {
  const { owner, nurse } = await clinicWithPatient(server);
  const kept = await owner.post('/tags', { name: 'Kept' });
  const gone = await owner.post('/tags', { name: 'Gone' });
  const phone = await phones.of(nurse, { path: 'patients/new' });
  await fillNewPatient(phone, 'Li Na');
  await phone.tap('Kept');
  await phone.tap('Gone');
  await owner.delete(`/tags/${gone.id}`);
  await phone.tap('Save');
  await phone.sees('Li Na was saved without a tag that has been deleted.');
  expect(await owner.getAll('/patients?q=Li')).toMatchObject([{ tagIds: [kept.id] }]);
});
