// Sending forms, and working the list that they feed.
import { eventually } from '../server/__tests__/support/expectations.js';
import { createClinic } from '../server/__tests__/support/clinic.js';
import { clinicWithForm, only } from '../server/__tests__/support/followUps.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

beforeEach(() => server.setTime('2030-03-01T02:00:00Z'));

const rowOf = (phone, name) => phone.page.getByRole('article').filter({ hasText: name });
const seesCount = (phone, count, list) =>
  phone.control(new RegExp(`^${count}\\s*${list}`)).waitFor();

test('a form is sent from a file in five taps, and by tag with a preview of who gets it', async () => {
  const { owner, addPatient, addLinkedPatient, seriesOf } = await clinicWithForm(server);
  const tagIds = [(await owner.post('/tags', { name: 'Warfarin' })).id];
  const running = await addLinkedPatient({ name: 'Ai', tagIds });
  await addLinkedPatient({ name: 'Bo', tagIds });
  await addPatient({ name: 'Cai', tagIds });
  await owner.patch(`/patients/${(await addPatient({ name: 'Du', tagIds })).id}`, {
    status: 'archived',
  });
  const phone = await phones.of(owner, { path: `patients/${running.id}?section=followUps` });

  phone.taps = 0;
  await phone.tap('Send follow-up');
  await phone.tap('Check');
  await phone.tap('14 days');
  await phone.tap('Send');
  await phone.sees('Upcoming', 'Due: 8 Mar · Every 14 days');
  expect(phone.taps).toBeLessThanOrEqual(5);

  await phone.open('follow-ups');
  await seesCount(phone, 2, 'Nothing scheduled');
  await phone.tap('Send follow-up');
  await phone.tap('Check');
  await phone.tap('Warfarin');
  await phone.sees(
    '2 recipients',
    'Bo',
    '1 by telephone (no linked app)',
    'Cai',
    /^1 already has it/,
    /^1 archived/,
  );
  await phone.tap('See names');
  await phone.tap('Archived (1)');
  await phone.sees('Du');
  await phone.tap('Close');
  await phone.tap(/^Ai · /, phone.page);
  await phone.sees('3 recipients');
  await phone.fill('Due date', '2030-02-01');
  await phone.fill(/Repeat every/, '30');
  await phone.fill('End date', '2030-06-30');
  await phone.tap('Send');
  await phone.sees('The due date cannot be in the past.');
  await phone.fill('Due date', '2030-03-03');
  await phone.tap('Send');
  await phone.sees(/Due: 3 Mar · Every 30 days · Until 30 Jun/);
  await phone.confirm('Send');
  await seesCount(phone, 0, 'Nothing scheduled');
  await phone.tap(/Due in 7 days/);
  await phone.text('By telephone', rowOf(phone, 'Cai')).waitFor();
  expect(await seriesOf(running)).toEqual(['2030-03-03 pending', '2030-03-08 pending']);
});

test('a worrying answer arrives live, is cleared in three taps, and can be corrected and voided', async () => {
  const { owner, addLinkedPatient, send, assignmentsOf } = await clinicWithForm(server);
  const patient = await addLinkedPatient();
  await send(only(patient), { recurrenceDays: 1 });
  async function answer(answers) {
    const [{ id }] = await patient.app.getAll('/companion/assignments');
    await patient.app.post(`/companion/assignments/${id}/submit`, { answers });
  }
  await answer({ sys: 120, dia: 80, bled: false });
  server.passTime({ days: 1 });
  const phone = await phones.of(owner, { path: 'patients' });
  await phone.sees('Follow-ups');

  await answer({ sys: 170, dia: 80, bled: true, where: 'Black stools' });
  await phone.text('1', phone.page.getByRole('tab', { name: /Patients/ })).waitFor();
  await phone.tap('Follow-ups (1)');
  phone.taps = 0;
  await phone.tap(/Zhang Wei.*170 mmHg.*Bleeding/);
  await phone.sees(
    'Black stools',
    'Needs attention',
    'Flagged reading',
    'Last time: 120 mmHg',
    'Message',
    'Call',
    'Add record',
  );
  await phone.fill(/^Action/, 'Sent to emergency.');
  await phone.tap('Mark reviewed');
  await phone.sees('Nothing to review');
  expect(phone.taps).toBeLessThanOrEqual(3);

  await phone.open(`patients/${patient.id}?section=followUps`);
  await phone.sees('Changed since 1 Mar 2030', '120 → 170 mmHg', 'No → Yes');
  await phone.page.getByRole('img', { name: /^Systolic: 2 points/ }).waitFor();
  await phone.tap('Diastolic');
  await phone.page.getByRole('img', { name: /^Diastolic: 2 points/ }).waitFor();

  await phone.tap(/Timeline/);
  await phone.sees('Needs attention');
  await phone.tap('Open the form');
  await phone.sees('Reviewed by Dr Lin', 'Sent to emergency.');
  await phone.tap('Correct the answers');
  await phone.fill('Systolic', '130');
  await phone.tap('Save correction');
  await phone.sees('This is required');
  await phone.fill('Reason', 'Typed wrongly');
  await phone.tap('Save correction');
  await phone.sees('Corrected by Dr Lin');
  await phone.tap('Back');
  await phone.sees('Condition Timeline', '170 → 130 mmHg', 'Typed wrongly');
  await phone.tap('BP reading');
  await phone.sees(/130\s*\/\s*80/);

  await phone.open(`follow-ups/${(await assignmentsOf(patient))[1].id}`);
  await phone.tap('Void this submission');
  await phone.fill('Reason', 'His wife’s answers');
  await phone.tap('Void');
  await phone.sees('Voided', 'Voided by Dr Lin', 'Black stools');
  expect(await owner.getAll(`/patients/${patient.id}/readings`)).toMatchObject([{ systolic: 120 }]);
});

test('an overdue patient is reminded, called and filled in for, and an interrupted entry is kept', async () => {
  const { owner, addLinkedPatient, send } = await clinicWithForm(server);
  const patient = await addLinkedPatient();
  await send(only(patient), { recurrenceDays: 14 });
  for (const step of [{ days: 2 }, { days: 14 }]) {
    server.passTime(step);
    await server.runJobs();
  }
  const phone = await phones.of(owner, { path: 'follow-ups?list=overdue' });
  const live = await server.listen(patient.app);
  // The browser's stand-in for a dialler.
  await phone.page.evaluate(() =>
    window.navigation.addEventListener('navigate', event => {
      if (!event.destination.url.startsWith('tel:')) return;
      window.dialled = event.destination.url;
      event.preventDefault();
    }),
  );

  await phone.tap(/2 missed since 1 Mar/);
  await phone.sees(/^Last reminder: Today/);
  await phone.tap('Back');
  await phone.tap('Remind');
  await phone.sees(/^Reminded by Dr Lin/);
  await eventually(() => expect(live.heard('assignment:reminder')).not.toEqual([]));
  await owner.patch(`/patients/${patient.id}`, { phone: '13800005678' });
  await phone.sees(/5678/);
  await phone.tap('Call');
  await phone.sees(/^Called by Dr Lin/);
  expect(await phone.page.evaluate(() => window.dialled)).toBe('tel:13800005678');

  await phone.tap('Fill in');
  await phone.fill('Oxygen', '９１');
  await phone.tap('Yes');
  await phone.tap('File answers');
  await phone.sees('This is required');
  await phone.restart();
  await phone.sees(/What you typed earlier is back/);
  await phone.fill('Where', 'Gums');
  await phone.tap('File answers');
  await phone.sees(/^Filled in by Dr Lin/, '91 %', 'Mark reviewed', 'Called by Dr Lin');
  expect(await owner.get('/worklist/counts')).toMatchObject({ overdue: 0, review: 1 });
  expect(await owner.getAll(`/patients/${patient.id}/readings`)).toMatchObject([
    { spo2: 91, flagged: true, source: 'staff' },
  ]);
});

test('forms are rescheduled, skipped and stopped, singly and in bulk', async () => {
  const { owner, addPatient, send, seriesOf } = await clinicWithForm(server);
  const [ai, bo, cai] = await Promise.all(['Ai', 'Bo', 'Cai'].map(name => addPatient({ name })));
  await send({ type: 'all' }, { recurrenceDays: 3 });
  const phone = await phones.of(owner, { path: 'follow-ups?list=dueSoon' });

  await phone.tap(/Ai.*Check/);
  await phone.tap('Skip this one');
  await phone.confirm('Skip');
  await phone.sees('Skipped by Dr Lin');
  await phone.tap('Back');

  await phone.tap('Select several');
  await phone.tap(/Bo.*Check/);
  await phone.tap(/Cai.*Check/);
  await phone.tap('Reschedule');
  await phone.fill('New due date', '2030-03-06');
  await phone.tap('Reschedule');
  await phone.text('Due: 6 Mar', rowOf(phone, 'Cai')).waitFor();

  await phone.tap('Select several', phone.page);
  await phone.tap('Select all shown');
  await phone.tap(/Bo.*Check/);
  await phone.tap('Stop');
  await phone.confirm('Stop');
  await phone.tap(/^2\s*Nothing scheduled/, phone.page);
  expect(await Promise.all([ai, bo, cai].map(seriesOf))).toEqual([
    ['2030-03-01 cancelled', '2030-03-04 cancelled'],
    ['2030-03-06 pending'],
    ['2030-03-06 cancelled'],
  ]);

  await phone.tap('Select several');
  await phone.tap('Select all shown');
  await phone.tap('Send follow-up');
  await phone.tap('Check');
  await phone.tap('Send');
  await phone.sees('Sent to 2 patients', 'No patient is without a follow-up');
});

test('patients are reminded by day, once, and staff remind and skip several at a time', async () => {
  const { owner, addLinkedPatient, send, seriesOf } = await clinicWithForm(server);
  const patients = await Promise.all(['Ai', 'Bo'].map(name => addLinkedPatient({ name })));
  await send({ type: 'all' }, { dueDate: '2030-03-03' });
  server.setTime('2030-03-02T02:00:00Z');
  await server.runJobs();
  server.passTime({ hours: 5 });
  await server.runJobs();
  const phone = await phones.of(owner, { path: 'follow-ups?list=dueSoon' });
  await phone.tap(/Ai.*Check/);
  await phone.sees('Last reminder: Today 10:00');
  await phone.tap('Back');

  async function selectAll() {
    await phone.tap('Select several');
    await phone.tap('Select all shown');
  }
  await selectAll();
  await phone.tap('Remind');
  await phone.confirm('Remind');
  await phone.text(/^Reminded by Dr Lin/, rowOf(phone, 'Bo')).waitFor();
  await selectAll();
  await phone.tap('Skip');
  await phone.confirm('Skip');
  await seesCount(phone, 2, 'Nothing scheduled');
  expect(await Promise.all(patients.map(seriesOf))).toEqual([
    ['2030-03-03 cancelled'],
    ['2030-03-03 cancelled'],
  ]);
});

test('a form that its one recipient already has goes out again only after a question', async () => {
  const { owner, addLinkedPatient, today } = await createClinic(server);
  const patient = await addLinkedPatient();
  const { id: templateId } = await owner.post('/templates/starter', {
    name: 'inr',
    language: 'en',
  });
  await owner.post('/assignments', { templateId, audience: { type: 'all' }, dueDate: today() });
  const phone = await phones.of(owner, { path: `patients/${patient.id}` });
  await phone.tap('Send follow-up');
  await phone.tap('Warfarin INR');
  await phone.tap('Send');
  await phone.sees('Zhang Wei already has this form');
  await phone.confirm('Cancel');
  expect(await owner.getAll('/assignments')).toHaveLength(1);

  await phone.tap('Send', phone.page);
  await phone.confirm('Send again');
  await phone.sees('Sent to 1 patient');
  expect(await owner.getAll('/assignments')).toHaveLength(2);
});
