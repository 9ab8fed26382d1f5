import { createClinic } from './support/clinic.js';
import { codeOf, tallyOf } from './support/expectations.js';
import { serverForThisFile } from './support/testServer.js';

const server = serverForThisFile();

const QUESTIONS = [
  { id: 'sys', text: 'Systolic', type: 'number', vital: 'systolic' },
  { id: 'dia', text: 'Diastolic', type: 'number', vital: 'diastolic' },
  { id: 'spo2', text: 'Oxygen', type: 'number', vital: 'spo2' },
  { id: 'bled', text: 'Bleeding', type: 'yesno' },
  {
    id: 'where',
    text: 'Where',
    type: 'text',
    required: true,
    showIf: { questionId: 'bled', equals: true },
  },
];

/** Sends a form on the morning of 1 March 2030, due that day. */
async function sendForm({ recurrenceDays, timeZone } = {}) {
  server.setTime('2030-03-01T10:00:00Z');
  const { owner, addLinkedPatient } = await createClinic(server, { timeZone });
  const { id, app } = await addLinkedPatient();
  const template = await owner.post('/templates', { title: 'Check', questions: QUESTIONS });
  await owner.post('/assignments', {
    templateId: template.id,
    audience: { type: 'all' },
    dueDate: '2030-03-01',
    recurrenceDays,
  });
  const offered = () => app.getAll('/companion/assignments');
  const [form] = await offered();
  return {
    owner,
    template,
    offered,
    form,
    file: `/patients/${id}`,
    submit: (answers, formId = form.id) =>
      app.post(`/companion/assignments/${formId}/submit`, { answers }),
    series: async () =>
      (await owner.getAll('/assignments'))
        .reverse()
        .map(({ dueDate, state }) => `${dueDate} ${state}`),
  };
}

test.each([
  ['Asia/Shanghai', '+08:00'],
  ['America/New_York', '-05:00'],
])('a form is overdue from 23:59 in %s, and can still be answered', async (timeZone, offset) => {
  const { series, submit } = await sendForm({ timeZone, recurrenceDays: 14 });
  server.setTime(`2030-03-01T23:58:00${offset}`);
  expect(await series()).toEqual(['2030-03-01 pending']);
  server.setTime(`2030-03-01T23:59:00${offset}`);
  expect(await series()).toEqual(['2030-03-01 overdue', '2030-03-15 pending']);
  await submit({});
  expect(await series()).toEqual(['2030-03-01 submitted', '2030-03-15 pending']);
});

test('a series catches up after downtime, and only its latest form is offered', async () => {
  const { series, offered } = await sendForm({ recurrenceDays: 14 });
  await server.pause();
  server.setTime('2030-03-16T10:00:00Z');
  await server.resume();
  expect(await series()).toEqual([
    '2030-03-01 overdue',
    '2030-03-15 overdue',
    '2030-03-29 pending',
  ]);
  expect(await offered()).toMatchObject([{ dueDate: '2030-03-15' }]);
  server.passTime({ days: 6 });
  expect(await offered()).toMatchObject([{ dueDate: '2030-03-29' }]);
});

test('repeated submissions file once', async () => {
  const { owner, file, series, submit } = await sendForm({ recurrenceDays: 14 });
  expect(await tallyOf(5, () => submit({ sys: 120, dia: 80, spo2: 97 }))).toEqual({ ok: 5 });
  expect(await codeOf(submit({ spo2: 98 }))).toBe('already_submitted');
  expect(await series()).toEqual(['2030-03-01 submitted', '2030-03-15 pending']);
  const records = await owner.getAll(`${file}/records`);
  expect(records).toMatchObject([{ type: 'note', title: 'Check', date: '2030-03-01' }]);
  expect((await owner.getAll(`${file}/readings`)).map(({ kind }) => kind).sort()).toEqual([
    'bp',
    'spo2',
  ]);
  expect(await codeOf(owner.patch(`/records/${records[0].id}`, { symptoms: 'x' }))).toBe(
    'record_not_editable',
  );
});

test('hidden answers are dropped, skipped ones say so, and unusable vitals need review', async () => {
  const { owner, file, form, submit } = await sendForm();
  expect(await codeOf(submit({ bled: true }))).toBe('invalid');
  await submit({ sys: 130, spo2: 68, bled: false, where: 'Gums' });
  expect(await owner.getAll(`${file}/records`)).toMatchObject([
    { body: 'Systolic: 130 mmHg\nDiastolic: Not answered\nOxygen: 68 %\nBleeding: No' },
  ]);
  expect(await owner.getAll(`${file}/readings`)).toEqual([]);
  expect((await owner.get(`/assignments/${form.id}`)).needsReview).toBe(true);
});

test('a form keeps its questions; its successor takes the newest and opens later', async () => {
  const { owner, template, offered, submit } = await sendForm({ recurrenceDays: 14 });
  await owner.patch(`/templates/${template.id}`, { title: 'Short', questions: [QUESTIONS[3]] });
  await owner.delete(`/templates/${template.id}`);
  expect((await submit({})).questions).toHaveLength(QUESTIONS.length);
  const [next] = await owner.getAll('/assignments?state=pending');
  expect(next).toMatchObject({ title: 'Short', opensOn: '2030-03-08' });
  expect(await offered()).toEqual([]);
  expect(await codeOf(submit({}, next.id))).toBe('assignment_not_open');
});

test('archiving cancels the series', async () => {
  const { owner, file, series, submit } = await sendForm({ recurrenceDays: 14 });
  await owner.patch(file, { status: 'archived' });
  server.passTime({ days: 20 });
  expect(await series()).toEqual(['2030-03-01 cancelled']);
  expect(await codeOf(submit({}))).toBe('assignment_cancelled');
});
