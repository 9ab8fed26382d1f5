// Two members edit one thing, through the screens.
import { addDays } from '../rules/calendar.js';
import { noticesOf, send } from '../server/__tests__/support/broadcasts.js';
import { eventually } from '../server/__tests__/support/expectations.js';
import { clinicWithForm, only, QUESTIONS } from '../server/__tests__/support/followUps.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';
import { chooseVersion } from './support/conflicts.js';
import { accessProblems } from './support/inspection.js';
import { beforeNextChange, loseAnswers } from './support/network.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

const becomes = (read, expected) =>
  eventually(async () => expect(await read()).toMatchObject(expected));
const shows = (phone, label, value) =>
  eventually(async () => expect(await phone.field(label).inputValue()).toBe(value));

async function editingNotice() {
  const clinic = await clinicWithForm(server);
  const patient = await clinic.addLinkedPatient();
  const sendAt = `${addDays(clinic.today(), 2)}T09:00:00`;
  const path = `broadcasts/${(await send(clinic.owner, { text: 'Take 5 mg', sendAt })).id}`;
  const nurse = await clinic.addMember();
  return {
    patient,
    path,
    phone: await phones.of(clinic.owner, { path: `${path}/edit` }),
    read: () => nurse.get(`/${path}`),
    correct: text => nurse.patch(`/${path}`, { text }),
  };
}

test('an old draft that changes a notice’s time keeps a colleague’s new dose', async () => {
  const { phone, path, read, correct } = await editingNotice();
  await phone.fill('Time', '10:30');
  await phone.open('me');
  await correct('Take 2.5 mg');
  await phone.open(`${path}/edit`);
  await shows(phone, 'Time', '10:30');
  await shows(phone, 'Notice', 'Take 2.5 mg');
  await phone.tap('Schedule');
  await phone.confirm('Schedule');
  await becomes(read, { text: 'Take 2.5 mg', localSendAt: expect.stringMatching(/10:30$/) });
});

test('a notice that changes during its review is reviewed again, and a lost answer is no error', async () => {
  const { phone, patient, correct } = await editingNotice();
  await phone.tap('Now');
  await phone.tap('Send');
  await phone.sees('Send to 1 patient?');
  await correct('Take 2.5 mg');
  await phone.confirm('Send');
  await phone.sees(/^A colleague has changed this/);
  await phone.text('Take 2.5 mg', phone.dialogs).first().waitFor();
  expect(await noticesOf(patient)).toEqual([]);

  await loseAnswers(phone, /broadcasts\/[-\w]{36}$/);
  await phone.confirm('Send');
  await phone.dialogs.getByRole('alert').first().waitFor();
  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.confirm('Send');
  await phone.sees('1 sent');
  expect(await noticesOf(patient)).toMatchObject([{ text: 'Take 2.5 mg' }]);
});

test('where both changed a notice’s text, the later writer sees both and chooses', async () => {
  const { phone, path, read, correct } = await editingNotice();
  await phone.fill('Notice', 'Take 10 mg');
  await Promise.all([phone.page.waitForResponse(`**/${path}`), correct('Take 2.5 mg')]);
  await phone.fill('Time', '10:30');
  await phone.tap('Schedule');
  await phone.sees('A colleague changed this too', 'Take 2.5 mg', 'Take 10 mg');
  expect(await accessProblems(phone)).toEqual([]);
  await chooseVersion(phone, 'Take 2.5 mg');
  await phone.confirm('Schedule');
  await becomes(read, { text: 'Take 2.5 mg', localSendAt: expect.stringMatching(/10:30$/) });
});

test('a tag and a quick reply keep a change that is made while the save is on its way', async () => {
  const { owner } = await clinicWithForm(server);
  const tag = `/tags/${(await owner.post('/tags', { name: 'Old' })).id}`;
  const reply = await owner.post('/quick-replies', { title: 'Dose', text: '5 mg' });
  const phone = await phones.of(owner, { path: 'tags' });
  await phone.tap(/^(Edit )?Old/);
  await phone.tap('Blue');
  await beforeNextChange(phone, `**${tag}`, () => owner.patch(tag, { name: 'New' }));
  await phone.tap('Save');
  await becomes(() => owner.get(tag), { name: 'New', color: '#1F5FA8' });

  await phone.open('quick-replies');
  await phone.tap(/^Dose/);
  await phone.fill('Title', 'My title');
  const path = `/quick-replies/${reply.id}`;
  await beforeNextChange(phone, `**${path}`, () =>
    owner.patch(path, { title: 'Their title', text: '2.5 mg' }),
  );
  await phone.tap('Save');
  await chooseVersion(phone, 'My title');
  await becomes(() => owner.getAll('/quick-replies'), [{ title: 'My title', text: '2.5 mg' }]);
});

test('the plan editor keeps its input and focus through reloads, and shows a failed save', async () => {
  const { owner, template } = await clinicWithForm(server);
  const steps = [{ templateId: template.id, offset: 1, unit: 'month' }];
  const path = `/plans/${(await owner.post('/plans', { title: 'Ablation care', startLabel: 'Start', steps })).id}`;
  const phone = await phones.of(owner, { path: 'templates?shelf=plans' });
  // The second visit starts from the cache.
  for (const name of [/^Ablation care/, 'Back', /^Ablation care/]) {
    await phone.tap(name);
    await phone.settle();
  }
  await phone.fill('Title', 'After abla');
  await owner.patch(path, { startLabel: 'Ablation date' });
  await shows(phone, 'Counted from', 'Ablation date');
  await phone.page.keyboard.type('tion');
  await shows(phone, 'Title', 'After ablation');

  const json = { code: 'unavailable', message: '' };
  await phone.page.route(`**${path}`, route => route.fulfill({ status: 503, json }), { times: 3 });
  await phone.tap('Save');
  await phone.sees(/cannot reach its database/);
  await phone.page.unrouteAll();
  await phone.tap('Save');
  await becomes(() => owner.get(path), { title: 'After ablation', startLabel: 'Ablation date' });
});

test('two changes of a template’s questions are shown side by side', async () => {
  const { owner, template } = await clinicWithForm(server);
  const path = `/templates/${template.id}`;
  const phone = await phones.of(owner, { path: `${path.slice(1)}/edit` });
  await phone.tap(/^4\. Bleeding/);
  await phone.fill('Wording', 'Any bleed');
  await owner.patch(path, { title: 'Theirs', questions: QUESTIONS.slice(2) });
  await shows(phone, 'Title', 'Theirs');
  await phone.page.keyboard.type('ing?');
  await phone.tap('Save');
  await phone.sees('2. Bleeding · Yes / no · For review: Yes', /^4\. Any bleeding\? · Yes/);
  await chooseVersion(phone, 'Any bleeding?');
  await becomes(() => owner.get(path), { title: 'Theirs', version: 3, questions: { length: 5 } });
});

test('two corrections of different answers both hold', async () => {
  const { owner, addPatient, send: sendForm, assignmentsOf } = await clinicWithForm(server);
  const patient = await addPatient();
  await sendForm(only(patient));
  const path = `/assignments/${(await assignmentsOf(patient))[0].id}`;
  const answers = { sys: 182, dia: 80, spo2: 79 };
  const { revision } = await owner.post(`${path}/submit`, { answers });
  const phone = await phones.of(owner, { path: path.replace('/assignments', 'follow-ups') });
  await phone.tap('Correct the answers');
  await phone.fill('Systolic', '128');
  await phone.fill('Reason', 'Digits swapped');
  await beforeNextChange(phone, '**/correct', () =>
    owner.post(`${path}/correct`, { revision, reason: 'Typo', answers: { ...answers, spo2: 97 } }),
  );
  await phone.tap('Save correction');
  await becomes(() => owner.get(path), { answers: { sys: 128, dia: 80, spo2: 97 } });
});

test('a dose that is put back after a lost answer is put back, however it was typed', async () => {
  const { phone, read } = await editingNotice();
  await phone.fill('Notice', 'Take 10 mg ');
  await phone.tap('Schedule');
  await loseAnswers(phone, /broadcasts\/[-\w]{36}$/, 'PATCH');
  await phone.confirm('Schedule');
  await phone.dialogs.getByRole('alert').first().waitFor();
  await phone.page.unrouteAll({ behavior: 'wait' });
  await phone.tap('Close', phone.page);
  await phone.fill('Notice', 'Take 5 mg');
  await phone.tap('Schedule');
  await phone.confirm('Schedule');
  await becomes(read, { text: 'Take 5 mg' });
});

test('a review that is closed has sent nothing, so a colleague’s change still shows', async () => {
  const { phone, correct } = await editingNotice();
  await phone.fill('Notice', 'Take 2.5 mg');
  await phone.tap('Schedule');
  await phone.dialogs.first().waitFor();
  await phone.tap('Close', phone.page);
  await phone.fill('Notice', 'Take 5 mg');
  await correct('Take 2.5 mg');
  await shows(phone, 'Notice', 'Take 2.5 mg');
});

test('mending a new quick reply after a lost answer does not undo a colleague’s change', async () => {
  const { owner } = await clinicWithForm(server);
  const phone = await phones.of(owner, { path: 'quick-replies' });
  await phone.tap('New quick reply');
  await phone.fill('Title', 'Dose');
  await phone.fill('Reply', 'Tkae 5 mg');
  await loseAnswers(phone, /:\d+\/quick-replies$/);
  await phone.tap('Save');
  await phone.dialogs.getByRole('alert').waitFor();
  await phone.page.unrouteAll({ behavior: 'wait' });
  const [{ id }] = await owner.getAll('/quick-replies');
  await owner.patch(`/quick-replies/${id}`, { text: 'Take 2.5 mg' });
  await phone.fill('Title', 'Doses');
  await phone.fill('Reply', 'Take 5 mg');
  await phone.tap('Save');
  await chooseVersion(phone, 'Take 2.5 mg');
  await becomes(() => owner.getAll('/quick-replies'), [{ title: 'Doses', text: 'Take 2.5 mg' }]);
});

test('a colleague’s change of another question keeps the focus, and their deletion the input', async () => {
  const { owner, template } = await clinicWithForm(server);
  const path = `/templates/${template.id}`;
  const phone = await phones.of(owner, { path: `${path.slice(1)}/edit` });
  await phone.tap(/^4\. Bleeding/);
  await phone.fill('Wording', 'Any bl');
  await owner.patch(path, {
    questions: QUESTIONS.with(2, { ...QUESTIONS[2], text: 'Saturation' }),
  });
  await phone.sees('3. Saturation');
  await phone.page.keyboard.type('eeding');
  await owner.delete(path);
  await phone.sees(/^This has been deleted/);
  await shows(phone, 'Wording', 'Any bleeding');
});

test('two reschedules of one form give a choice', async () => {
  const { owner, addPatient, send: sendForm, assignmentsOf, today } = await clinicWithForm(server);
  const patient = await addPatient();
  await sendForm(only(patient));
  const [{ id }] = await assignmentsOf(patient);
  const [theirs, mine] = [2, 9].map(days => addDays(today(), days));
  const phone = await phones.of(owner, { path: `follow-ups/${id}` });
  await phone.tap('Reschedule');
  await phone.fill(/date$/, mine);
  await Promise.all([
    phone.page.waitForResponse(`**/assignments/${id}`),
    owner.post('/assignments/reschedule', { ids: [id], dueDate: theirs }),
  ]);
  await phone.tap('Reschedule');
  await chooseVersion(phone, mine);
  await becomes(() => assignmentsOf(patient), [{ dueDate: mine }]);
});
