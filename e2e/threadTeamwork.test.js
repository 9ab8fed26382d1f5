// Two members and a patient in one thread.
import { eventually } from '../server/__tests__/support/expectations.js';
import { PICTURE } from '../server/__tests__/support/pictures.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { openThread } from '../server/__tests__/support/threads.js';
import { phonesForThisFile } from './support/browser.js';
import { enterThread, REPLY } from './support/threads.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

const inThread = async member => enterThread(await phones.of(member));

const textsOf = async ({ app }) =>
  (await app.getAll('/companion/messages')).map(({ text }) => text).reverse();

test('colleagues see each other, pass the claim around, and never answer over each other', async () => {
  const { owner, nurse, patient, write } = await openThread(server);
  const [lin, wu] = await Promise.all([owner, nurse].map(inThread));
  await Promise.all([lin.sees('Nurse Wu is viewing'), wu.sees('Dr Lin is viewing')]);

  await wu.tap('Claim');
  await lin.sees('Claimed by Nurse Wu. You can still reply.');
  await lin.tap('Take over');
  await lin.confirm('Take over');
  await wu.sees(/^Dr Lin took over from Nurse Wu/);
  await lin.tap('Release');
  await wu.sees(/^Dr Lin’s claim was released/);

  await lin.fill(REPLY, 'Come in today.');
  await wu.sees('Dr Lin is typing…');
  await wu.fill(REPLY, 'Rest at home.');
  await lin.sees('Nurse Wu is typing…');
  await wu.tap('Send');
  await lin.sees('Rest at home.', 'Nurse Wu · Nurse');
  expect(await lin.text('Nurse Wu is viewing').count()).toBe(1);
  await lin.tap('Send');
  await lin.sees('Not sent yet: read the new message above.', 'Come in today.');
  expect(await textsOf(patient)).toEqual(['My heart is racing.', 'Rest at home.']);
  await lin.tap('Edit');
  expect(await lin.field(REPLY).inputValue()).toBe('Come in today.');
  const { seq } = await write('It is getting worse.');
  await lin.sees('It is getting worse.');
  await lin.tap('Send');
  await lin.tap('Send anyway');
  await wu.sees('Come in today.');
  expect(await wu.text('Read').count()).toBe(0);
  await patient.app.post('/companion/messages/read', { seq });
  await wu.sees('Read');
  expect(await wu.text('Read').count()).toBe(1);

  await wu.text('Rest at home.').click({ delay: 700 });
  await wu.tap('Withdraw');
  await wu.confirm('Withdraw');
  await lin.sees('Withdrawn', 'Rest at home.', 'Needs a doctor');

  await lin.tap('More actions');
  await lin.tap('Needs a doctor');
  await wu.seesNo('Needs a doctor');
  await lin.tap('Urgent');
  await wu.sees('Urgent');
  await lin.tap('Hand over to a colleague');
  await lin.tap('Nurse Wu · Nurse');
  await lin.fill('Note', 'Book an ECG.');
  await lin.tap('Hand over');
  await wu.sees('Claimed by you', 'Book an ECG.', /^Dr Lin handed this to Nurse Wu/);

  await lin.tap('Back');
  await wu.seesNo(/^Dr Lin is/);
  await wu.fill(REPLY, 'A draft for the patient');
  await wu.tap('Staff note');
  await wu.sees('The patient never sees this');
  await wu.fill('Note for the team', 'Booked, @');
  await wu.tap('Dr Lin');
  await wu.tap('Add note');
  await wu.sees('Booked, @Dr Lin', 'Staff only');
  await lin.sees('For you');
  await wu.tap('Staff note');
  expect(await wu.field(REPLY).inputValue()).toBe('A draft for the patient');
  expect(await textsOf(patient)).toEqual([
    'My heart is racing.',
    '',
    'It is getting worse.',
    'Come in today.',
  ]);
});

test('the summary is live and folds; messages and a closing reach the patient’s file', async () => {
  const { owner, nurse, patient, write, thread, today } = await openThread(server);
  const file = `/patients/${patient.id}`;
  const diagnosis = await owner.post('/diagnoses', { label: 'Hypertension' });
  const tag = await owner.post('/tags', { name: 'High risk' });
  await owner.patch(file, { chadsVasc: 0, diagnosisIds: [diagnosis.id], tagIds: [tag.id] });
  const notice = await owner.post('/broadcasts', {
    audience: { type: 'all' },
    text: 'Send an ECG.',
  });
  const { url: imageUrl } = await patient.app.upload('/companion/images', PICTURE);
  await write('My ECG', { imageUrl, broadcastId: notice.id });
  const wu = await inThread(nurse);
  await wu.sees(/^Male · \d+\sy · …\W?1234$/, 'Hypertension', 'High risk', 'CHA₂DS₂-VASc 0');
  await wu.sees('Send an ECG.', /^About a notice from Dr Lin/);
  await owner.post(`${file}/records`, { date: today(), type: 'visit', medications: 'Apixaban' });
  await patient.app.post('/companion/readings', { kind: 'bp', systolic: 150, diastolic: 95 });
  await wu.sees('Medications (Today): Apixaban', 'BP 150/95 mmHg · Flagged · Today');
  await wu.tap('Summary');
  await wu.seesNo('CHA₂DS₂-VASc 0');

  await wu.tap('More actions');
  await wu.tap(/^Select messages/);
  await wu.tap('Zhang Wei: My ECG');
  await wu.tap('File to record');
  await wu.tap('ECG');
  await wu.tap('Save');
  await wu.sees('Filed in the Condition Timeline');

  await wu.tap('Close');
  await wu.sees('The patient has had no reply yet.');
  await wu.tap('File to record with a summary');
  await wu.fill('Summary', 'ECG received.');
  await owner.post(`${thread}/notes`, { text: 'I have phoned him.' });
  await wu.tap('Close consultation');
  await wu.sees('Not closed yet: there is a new message.');
  await wu
    .text('I have phoned him.', await wu.front())
    .first()
    .waitFor();
  expect((await owner.get(thread)).state).toBe('open');
  await wu.tap('Close anyway');
  await wu.sees('Closed', /^Nurse Wu closed this consultation/);

  await wu.tap('Open patient file');
  await wu.tap('Consultations');
  await wu.sees('Past episodes', /Closed by Nurse Wu/, 'ECG received.');
  await wu.tap('Condition Timeline');
  const ecg = wu.page.getByRole('article').filter({ hasText: 'My ECG', hasNotText: 'racing' });
  await wu.control('Open picture', ecg).waitFor();
  await wu.tap('Open consultation', ecg);
  await wu.field(REPLY).waitFor();
  await eventually(() => expect(wu.page.url()).toContain(`${thread}?seq=2`));
});
