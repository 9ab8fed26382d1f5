// Designing forms and plans, and reading how they were answered.
import fs from 'node:fs/promises';
import { clinicWithForm, only } from '../server/__tests__/support/followUps.js';
import { serverForThisFile } from '../server/__tests__/support/testServer.js';
import { phonesForThisFile } from './support/browser.js';

const server = serverForThisFile();
const phones = phonesForThisFile(server);

const group = (phone, name) => phone.page.getByRole('group', { name, exact: true });

test('a template is built from every type, with links that no edit can break', async () => {
  const { owner } = await clinicWithForm(server);
  const phone = await phones.of(owner, { path: 'templates' });
  async function addQuestion(wording, type) {
    await phone.tap('Add question');
    await phone.fill('Wording', wording);
    await phone.tap(type);
  }

  await phone.tap('New template');
  await phone.fill('Title', 'Bleeding check');
  await phone.fill('Wording', 'Any bleeding?');
  await phone.tap('Yes', group(phone, 'Needs attention if'));
  await phone.tap('Required');

  await addQuestion('Where?', 'Multi choice');
  await phone.fill('Option 1', 'Gums');
  await phone.fill('Option 2', 'Stool');
  await phone.tap('Stool', group(phone, 'Needs attention if'));
  await phone.tap('Always');
  await phone.tap('Yes');
  await phone.tap('Move up');
  await phone.sees(
    /question 2 \(“Where\?”\) depends on an answer to question 1 \(“Any bleeding\?”\)/,
  );

  await addQuestion('Describe it', 'Text');
  await phone.tap('Always');
  await phone.tap('Stool');
  await phone.tap(/^2\. Where/, phone.page);
  await phone.fill('Option 2', 'Black stools');
  for (const edit of ['Delete question', 'Remove Option 2', 'Number']) {
    await phone.tap(edit);
    await phone.sees(/question 3 \(“Describe it”\) depends on an answer to question 2/);
  }
  await phone.tap('Duplicate question');
  await phone.fill('Wording', 'Worst place?', group(phone, 'Question 3'));
  await phone.tap('Single choice');

  await addQuestion('Weight', 'Number');
  await phone.fill('Unit', 'kg');
  await phone.tap('1');
  await phone.fill('Minimum', '３０');
  await phone.fill('Maximum', '20');
  await phone.fill('Attention above', '90');
  await phone.tap('Move up');
  await phone.tap('Blood pressure questions');
  await phone.tap('Oxygen question');

  await phone.tap('Preview');
  await phone.sees('Any bleeding?', 'kg', /^Systolic pressure/);
  await phone.seesNo(/^Where/);
  await phone.tap('Yes');
  await phone.tap('Black stools');
  await phone.sees(/^Describe it/);

  await phone.tap('Save');
  await phone.sees('The maximum is below the minimum');
  await phone.fill('Maximum', '200');
  await phone.tap('Save');
  await phone.sees('9 questions');
  const [{ questions }] = await owner.getAll('/templates');
  expect(questions).toMatchObject([
    { type: 'yesno', required: true, attention: { answers: [true] } },
    {
      type: 'multi',
      attention: { answers: ['Black stools'] },
      showIf: { questionId: questions[0].id, equals: true },
    },
    { type: 'single', text: 'Worst place?', options: ['Gums', 'Black stools'] },
    { type: 'number', unit: 'kg', decimals: 1, min: 30, max: 200, attention: { above: 90 } },
    { type: 'text', showIf: { questionId: questions[1].id, equals: 'Black stools' } },
    ...['systolic', 'diastolic', 'pulse', 'spo2'].map(vital => ({ vital, min: null, max: null })),
  ]);
});

test('edits survive a restart and a colleague’s save, and old answers keep their questions', async () => {
  const { owner, template, addPatient, send, assignmentsOf } = await clinicWithForm(server);
  const patient = await addPatient({ name: '张伟' });
  await send(only(patient));
  const [form] = await assignmentsOf(patient);
  await owner.post(`/assignments/${form.id}/submit`, { answers: { bled: true, where: '=1+1' } });
  const path = `templates/${template.id}`;
  const phone = await phones.of(owner, { path: `${path}/edit` });
  phone.page.on('dialog', dialog => dialog.accept());

  await phone.fill('Title', 'Abandoned');
  await phone.tap('Back');
  await phone.confirm('Discard');
  await phone.seesNo('Edit template');
  await phone.open(`${path}/edit`);
  expect(await phone.field('Title').inputValue()).toBe('Check');

  await phone.tap(/^4\. Bleeding/);
  await phone.fill('Wording', 'Any new bleeding?');
  await phone.tap('Back');
  await phone.confirm('Keep editing');
  await phone.restart();
  await phone.sees(/What you typed earlier is back/, '4. Any new bleeding?');
  await owner.patch(`/${path}`, { title: 'Theirs' });
  await phone.tap('Save');
  await phone.seesNo('Edit template');

  await phone.open(`follow-ups/${form.id}`);
  await phone.sees('Bleeding', '=1+1');
  await phone.open(path);
  await phone.sees(
    'Theirs',
    '5 questions · Version 3',
    'Any new bleeding?',
    'Completed',
    '100%',
    '1 on time',
  );
  await phone.text('1 · 100%', group(phone, 'Bleeding')).waitFor();
  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Export')]);
  expect(download.suggestedFilename()).toMatch(/^Theirs \d{4}-\d\d-\d\d\.csv$/);
  expect(await fs.readFile(await download.path(), 'utf8')).toMatch(/^\ufeff[^]*"张伟".*"'=1\+1"/);

  await send(only(patient));
  await phone.tap('Stop for all patients');
  await phone.confirm('Stop');
  await phone.sees('Stopped for 1 patient');
  await phone.tap('Delete template');
  await phone.confirm('Delete');
  await phone.seesNo('Export');
  expect(await owner.getAll('/templates')).toEqual([]);
});

test('a starter form becomes a plan that follows a tag, from each patient’s own date', async () => {
  server.setTime('2030-03-01T02:00:00Z');
  const { owner, addPatient, seriesOf } = await clinicWithForm(server);
  const tagIds = [(await owner.post('/tags', { name: 'Post-ablation' })).id];
  const first = await addPatient({ name: 'Ai', tagIds });
  const phone = await phones.of(owner, { path: 'follow-ups' });

  await phone.tap('Templates');
  await phone.tap('Starter forms');
  await phone.sees(/Your clinic must approve/);
  await phone.tap('中文');
  await phone.tap('Preview', group(phone, '消融术后随访'));
  await phone.sees('吞咽时疼痛吗？');
  await phone.tap('Close');
  await phone.tap('Copy to studio', group(phone, '消融术后随访'));
  await phone.sees('In your studio');
  await phone.tap('Back');
  await phone.tap('Plans');
  await phone.tap('New plan');
  await phone.fill('Title', 'First quarter');
  await phone.fill('Counted from', 'Ablation date');
  await phone.tap('Pick a form');
  await phone.tap('消融术后随访');
  await phone.tap('Add step', phone.page);
  await phone.fill('Due after', '3', group(phone, 'Step 2'));
  await phone.tap('Save');
  await phone.sees('消融术后随访: 1 month, 3 months');
  await phone.tap('Back');

  await phone.tap('Send follow-up');
  await phone.tap('First quarter');
  await phone.tap('Post-ablation');
  await phone.tap(/^Also enrol/);
  await phone.fill(/^Ai · /, '2030年1月31日');
  await phone.sees('28 Feb 2030 · Already past, left out', '30 Apr 2030 · 消融术后随访');
  await phone.tap('Start plan');
  await phone.confirm('Send');
  await phone.sees('Started for 1 patient');
  expect(await seriesOf(first)).toEqual(['2030-04-30 pending']);

  const second = await addPatient({ name: 'Bo', tagIds });
  await phone.tap(/Needs a start date/);
  await phone.tap(/Bo.*First quarter/);
  await phone.fill('Ablation date', '2030-02-20');
  await phone.tap('Start plan');
  await phone.sees('Every plan has its date');
  expect(await seriesOf(second)).toEqual(['2030-03-20 pending', '2030-05-20 pending']);

  await phone.open('templates?shelf=rules');
  await phone.tap('Stop enrolling');
  await phone.confirm('Stop enrolling');
  await phone.sees('Nothing enrols by itself');
});

test('the starter plan is copied, edited, stopped for everyone and deleted', async () => {
  server.setTime('2030-03-01T02:00:00Z');
  const { owner, addPatient, seriesOf } = await clinicWithForm(server);
  const patient = await addPatient();
  const phone = await phones.of(owner, { path: 'templates' });
  await phone.tap('Starter forms');
  await phone.tap('Copy to studio', group(phone, 'First year after ablation'));
  await phone.sees('In your studio');
  await phone.tap('Back');
  await phone.tap('Plans');
  await phone.tap(/First year after ablation/);
  await phone.fill('Due after', '2', group(phone, 'Step 1'));
  await phone.tap('Delete step', group(phone, 'Step 4'));
  await phone.tap('Save');
  await phone.sees('After ablation: 2 months, 3 months, 6 months');

  const [{ id: planId }] = await owner.getAll('/plans');
  await owner.post('/plans/start', {
    planId,
    audience: { type: 'all' },
    startDates: [{ patientId: patient.id, startDate: '2030-03-01' }],
  });
  await phone.tap(/First year after ablation/);
  await phone.tap('Stop for all patients');
  await phone.confirm('Stop');
  await phone.sees(/for 1 patient/);
  expect(await seriesOf(patient)).toEqual(
    ['05', '06', '09'].map(month => `2030-${month}-01 cancelled`),
  );

  await phone.tap('Delete plan');
  await phone.confirm('Delete');
  await phone.sees(/^No plans/);
});
