// The specification's acceptance checks for the main job, through the screens.
import { addDays } from '../rules/calendar.js';
import { createClinic, newEmail } from '../server/__tests__/support/clinic.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

test('check 1: a new account creates "Heart Team", and Home opens with empty lists', async () => {
  const phone = await phones.fresh();
  await phone.signIn(newEmail());
  await phone.fill('Display name', 'Dr Lin');
  await phone.fill('Title', 'Cardiologist');
  await phone.tap('Continue');
  await phone.fill('Studio name', 'Heart Team');
  await phone.tap('Create studio');

  await phone.sees('No consultations yet');
  await phone.tap(/Patients/);
  await phone.sees('Add your first patient');
  await phone.tap(/Me$/);
  await phone.sees('Heart Team');
  expect(phone.page.url()).toBe(`${server.url}/app/me`);
});

test('check 2: a patient added with a diagnosis and a tag is listed, and the tag filter shows only them', async () => {
  const { owner, addPatient } = await createClinic(server);
  const phone = await phones.of(owner, { path: 'patients' });
  await phone.tap('Add patient');
  await phone.fill('Name', 'Li Na');
  await phone.tap('Female');
  await phone.fill('Birth date', '１９５２年3月5日');
  await phone.fill('Phone', '+86 138-0000-5678');
  await phone.tap('Add diagnosis');
  await phone.fill(/ICD-10/, 'AFib');
  await phone.tap(/^Atrial fibrillation/);
  await phone.tap('New tag', phone.page);
  await phone.fill('Tag name', 'High risk');
  await phone.tap('Create tag');
  await phone.seesNo('Tag name');
  await phone.tap('Save');

  await phone.sees('Patient invite code');
  const [saved] = (await owner.get('/patients')).items;
  expect(saved).toMatchObject({ birthDate: '1952-03-05', phone: '13800005678' });
  await phone.sees(saved.inviteCode);

  await addPatient({ name: 'Wang Fang' });
  await phone.tap('Back');
  await phone.sees('Li Na', 'Wang Fang', 'Atrial fibrillation');
  await phone.tap('High risk');
  await phone.seesNo('Wang Fang');
  await phone.sees('Li Na');
});

test('check 5: member A replies, the thread is answered, and member B sees the reply under A’s name', async () => {
  const { owner, addMember, addLinkedPatient } = await createClinic(server);
  const [a, b] = await Promise.all([phones.of(owner), phones.of(await addMember())]);
  const patient = await addLinkedPatient();
  await patient.app.post('/companion/messages', { text: 'My heart is racing.' });
  await Promise.all([a, b].map(phone => phone.tap(/My heart is racing/)));
  await b.sees('Open');

  await a.fill('Reply to Zhang Wei', 'Please take your pulse.');
  await a.tap('Send');

  await b.sees('Please take your pulse.', 'Dr Lin · Cardiologist', 'Answered');
  expect((await owner.get('/consultations')).items).toMatchObject([{ state: 'answered' }]);
});

test('check 6: a submitted 14-day follow-up is filed in the timeline, and the next is due in 14 days', async () => {
  const { owner, addLinkedPatient, today } = await createClinic(server);
  const patient = await addLinkedPatient();
  const phone = await phones.of(owner, { path: 'templates' });
  const question = number => phone.page.getByRole('group', { name: `Question ${number}` });
  await phone.tap('New template');
  await phone.fill('Title', 'Home check');
  await phone.fill('Wording', 'Any dizziness?', question(1));
  await phone.tap('Add question');
  await phone.fill('Wording', 'Blood oxygen today', question(2));
  await phone.tap('Number', question(2));
  await phone.tap('Save');
  await phone.sees(/2 questions/);

  await phone.open(`patients/${patient.id}?section=timeline`);
  await phone.tap('Send follow-up');
  await phone.tap('Home check');
  await phone.fill('Due date', today());
  await phone.fill(/Repeat every/, '14');
  await phone.tap('Send');
  await phone.sees('No records yet');

  const [form] = (await patient.app.get('/companion/assignments')).items;
  const [dizzy, oxygen] = form.questions;
  await patient.app.post(`/companion/assignments/${form.id}/submit`, {
    answers: { [dizzy.id]: true, [oxygen.id]: 92 },
  });

  await phone.sees('Home check', 'Any dizziness?', 'Yes', '92 %');
  await phone.tap('Blood Oxygen');
  await phone.sees('92%', 'Flagged');
  await phone.tap('Follow-ups');
  await phone.sees('Submitted', 'Pending');
  expect((await owner.get('/assignments?state=pending')).items).toMatchObject([
    { dueDate: addDays(today(), 14) },
  ]);
});

test('check 7: a pending assignment shows overdue once its due date has passed', async () => {
  const { owner, addLinkedPatient, today } = await createClinic(server);
  const patient = await addLinkedPatient();
  const template = await owner.post('/templates', {
    title: 'Home check',
    questions: [{ id: 'q', text: 'Dizzy?', type: 'yesno' }],
  });
  await owner.post('/assignments', {
    templateId: template.id,
    audience: { type: 'all' },
    dueDate: today(),
  });
  const phone = await phones.of(owner, { path: `patients/${patient.id}?section=followUps` });
  await phone.sees('Pending');

  server.passTime({ days: 1 });
  await server.runJobs();

  await phone.sees('Overdue');
  expect(await phone.text('Pending').count()).toBe(0);
});

test('check 8: a broadcast to all previews 3 recipients of 4 patients, and history shows 3 sent', async () => {
  const { owner, addLinkedPatient } = await createClinic(server);
  const [first, , , leaving] = await Promise.all(
    ['Ai', 'Bo', 'Cai', 'Du'].map(name => addLinkedPatient({ name })),
  );
  await owner.patch(`/patients/${leaving.id}`, { status: 'archived' });
  const phone = await phones.of(owner, { path: 'patients' });
  await phone.tap('Broadcast');
  await phone.tap('New broadcast');
  await phone.tap('All patients');
  await phone.sees('3 recipients', /1 archived/);
  await phone.fill('Notice', 'The clinic is closed on Friday.');
  await phone.tap('Send');
  await phone.confirm('Send');

  await phone.sees('3 sent', '0 delivered');
  const [notice] = (await first.app.get('/companion/broadcasts')).items;
  await first.app.post(`/companion/broadcasts/${notice.id}/receipt`, { status: 'delivered' });
  await phone.sees('1 delivered');
  expect((await leaving.app.get('/companion/broadcasts')).items).toEqual([]);
});
