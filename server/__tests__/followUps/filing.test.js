import { jest } from '@jest/globals';
import { UnitOfWork } from '../../models/core/UnitOfWork.js';
import { submitOwnAssignment } from '../../services/followUps/filing.js';
import { codeOf, eventually, refusalOf, tallyOf } from '../support/expectations.js';
import { clinicWithForm, only, QUESTIONS } from '../support/followUps.js';
import { serverForThisFile } from '../support/testServer.js';

const pushes = [];
const server = serverForThisFile({
  pushGateway: { send: (_devices, { data }) => pushes.push(data) },
});

/** Sends a fortnightly form on 1 March 2030, due that day. */
async function sendForm() {
  server.setTime('2030-03-01T10:00:00Z');
  const clinic = await clinicWithForm(server);
  const { owner } = clinic;
  const patient = await clinic.addLinkedPatient();
  await clinic.send(only(patient), { recurrenceDays: 14 });
  const offered = () => patient.app.getAll('/companion/assignments');
  const [form] = await offered();
  return {
    ...clinic,
    patient,
    offered,
    form,
    path: `/assignments/${form.id}`,
    records: () => owner.getAll(`/patients/${patient.id}/records`),
    readings: () => owner.getAll(`/patients/${patient.id}/readings`),
    series: () => clinic.seriesOf(patient),
    submit: (answers, formId = form.id) =>
      patient.app.post(`/companion/assignments/${formId}/submit`, { answers }),
  };
}

test('simultaneous submissions give one note, one set of readings and one successor', async () => {
  const { owner, path, records, readings, series, submit } = await sendForm();
  const answers = { sys: 120, dia: 80, spo2: 97 };
  const either = turn => (turn % 2 ? owner.post(`${path}/submit`, { answers }) : submit(answers));
  expect(await tallyOf(6, either)).toEqual({ ok: 6 });
  expect(await codeOf(submit({ spo2: 98 }))).toBe('already_submitted');
  expect(await series()).toEqual(['2030-03-01 submitted', '2030-03-15 pending']);
  const notes = await records();
  expect(notes).toMatchObject([{ type: 'note', title: 'Check', date: '2030-03-01' }]);
  expect((await readings()).map(({ kind }) => kind).sort()).toEqual(['bp', 'spo2']);
  expect(await codeOf(owner.patch(`/records/${notes[0].id}`, { symptoms: 'x' }))).toBe(
    'record_not_editable',
  );
});

test('of two different submissions at once, one is filed and the other is told so', async () => {
  const { records, submit } = await sendForm();
  expect(await tallyOf(2, turn => submit({ spo2: 95 + turn }))).toEqual({
    ok: 1,
    already_submitted: 1,
  });
  expect(await records()).toHaveLength(1);
});

test('a failure at any statement of filing leaves nothing half done', async () => {
  const { owner, studio, patient, form, records, worklist } = await sendForm();
  await owner.patch('/me', { pushToken: 'token' });
  await worklist();
  const live = await server.listen(owner);

  const tables = ['assignments', 'records', 'readings', 'worklistEntries'];
  const everything = () =>
    Promise.all(tables.map(name => server.runtime.openScope({ studio })[name].findAll({})));
  const before = await everything();
  const failed = [];

  function fileFailingAt(step) {
    let count = 0;
    let filing;
    let hasBegun = false;
    const spies = ['read', 'change'].map(method => {
      const send = UnitOfWork.prototype[method];
      return jest
        .spyOn(UnitOfWork.prototype, method)
        .mockImplementation(async function (statement) {
          const result = await send.call(this, statement);
          // Other writes, such as a batch of audit entries, are left alone.
          if (hasBegun && this.isWriting) filing ??= this;
          if (this !== filing || !this.isWriting || count++ !== step) return result;
          failed.push(statement.sql.replace(/[`"]/g, ''));
          throw new Error('Forced');
        });
    });
    const answers = { sys: 150, dia: 95, spo2: 91, bled: true, where: 'Gums' };
    return server
      .write({ studio, patient }, scope => {
        hasBegun = true;
        return submitOwnAssignment(scope, form.id, { answers });
      })
      .catch(error => error)
      .finally(() => spies.forEach(spy => spy.mockRestore()));
  }

  for (let step = 0; (await fileFailingAt(step)).message === 'Forced'; step += 1) {
    expect(await everything()).toEqual(before);
    expect(pushes.filter(({ patientId }) => patientId === patient.id)).toEqual([]);
  }
  for (const write of [
    'INSERT INTO records',
    'INSERT INTO readings',
    'INSERT INTO assignments',
    'UPDATE assignments',
    'INSERT INTO worklist_entries',
  ]) {
    expect(failed).toContainEqual(expect.stringContaining(write));
  }
  expect(await records()).toHaveLength(1);
  await eventually(() => expect(live.heard('reading:flagged')).toHaveLength(2));
});

test('hidden answers are dropped, skipped ones say so, and unusable vitals need review', async () => {
  const { owner, path, records, readings, submit } = await sendForm();
  expect(await codeOf(submit({ bled: true }))).toBe('invalid');
  await submit({ sys: 130, spo2: 68, bled: false, where: 'Gums' });
  expect(await records()).toMatchObject([
    { body: 'Systolic: 130 mmHg\nDiastolic: Not answered\nOxygen: 68 %\nBleeding: No' },
  ]);
  expect(await readings()).toEqual([]);
  expect((await owner.get(path)).needsReview).toBe(true);
});

test('a form whose template lost a question files under the questions that were asked', async () => {
  const { owner, template, offered, records, submit } = await sendForm();
  const edit = { title: 'Short', questions: [QUESTIONS[3]], version: 1 };
  await owner.patch(`/templates/${template.id}`, edit);
  expect(
    await refusalOf(owner.patch(`/templates/${template.id}`, { title: 'Mine', version: 1 })),
  ).toMatchObject({ code: 'template_changed', version: 2 });
  await owner.delete(`/templates/${template.id}`);
  await submit({ spo2: 97 });
  expect(await records()).toMatchObject([
    { title: 'Check', body: expect.stringContaining('Oxygen: 97 %') },
  ]);
  const [next] = await owner.getAll('/assignments?state=pending');
  expect(next).toMatchObject({ title: 'Short', opensOn: '2030-03-08' });
  expect(await offered()).toEqual([]);
  expect(await codeOf(submit({}, next.id))).toBe('assignment_not_open');
  await owner.post(`/assignments/${next.id}/submit`, { answers: { bled: false } });
  expect((await records())[0]).toMatchObject({ title: 'Short', authorName: 'Dr Lin' });
});

test('a worrying answer alerts members and waits, even through archiving, until it is reviewed', async () => {
  const { owner, addMember, patient, form, path, submit, worklist } = await sendForm();
  await owner.patch('/me', { pushToken: 'token' });
  await submit({ sys: 120, dia: 80, bled: true, where: 'Stools' });
  await eventually(() =>
    expect(pushes).toContainEqual({ patientId: patient.id, assignmentId: form.id }),
  );
  await owner.patch(`/patients/${patient.id}`, { status: 'archived' });
  expect((await worklist()).review).toMatchObject([
    { id: form.id, headline: { concerns: [{ question: 'Bleeding', answer: true }] } },
  ]);

  const nurse = await addMember();
  expect(await nurse.post(`${path}/review`, { note: 'Sent to emergency.' })).toMatchObject({
    needsReview: false,
    events: [{ kind: 'reviewed', byName: 'Nurse Wu', note: 'Sent to emergency.' }],
  });
  expect((await worklist()).review).toEqual([]);
});

test('a correction changes the note and readings, and keeps the earlier values', async () => {
  const { owner, path, records, readings, series, submit, worklist } = await sendForm();
  const first = { sys: 120, dia: 80, spo2: 97 };
  const { submittedAt } = await submit(first);
  const oxygen = (await readings()).find(({ kind }) => kind === 'spo2');
  server.passTime({ days: 1 });
  const correction = { answers: { ...first, sys: 170 }, reason: 'Misread', revision: 0 };
  expect(await codeOf(owner.post(`${path}/correct`, { ...correction, reason: ' ' }))).toBe(
    'invalid',
  );
  expect(await codeOf(owner.post(`${path}/correct`, { ...correction, answers: first }))).toBe(
    'nothing_corrected',
  );

  expect(await owner.post(`${path}/correct`, correction)).toMatchObject({
    needsReview: true,
    events: [
      { kind: 'corrected', note: 'Misread', detail: { changes: [{ before: 120, answer: 170 }] } },
    ],
  });
  const [note, ...others] = await records();
  expect(others).toEqual([]);
  expect(note.date).toBe('2030-03-01');
  expect(note.body).toMatch(
    /^Systolic: 170 mmHg\n[^]*Corrected \(Dr Lin\): Misread\nSystolic: 120 mmHg → 170 mmHg$/,
  );
  expect(await readings()).toHaveLength(2);
  expect(await readings()).toEqual(
    expect.arrayContaining([
      oxygen,
      expect.objectContaining({ systolic: 170, flagged: true, measuredAt: submittedAt }),
    ]),
  );

  // Neither a late retry nor a review of the old answers undoes it.
  expect((await submit(first)).answers.sys).toBe(170);
  expect(await codeOf(owner.post(`${path}/review`, { revision: 0 }))).toBe('answers_changed');
  expect((await worklist()).review).toHaveLength(1);
  expect(await series()).toEqual(['2030-03-01 submitted', '2030-03-15 pending']);
});

test('voiding removes the readings, marks the note, and can ask again', async () => {
  const { owner, path, offered, records, readings, series, submit, worklist } = await sendForm();
  expect(await codeOf(owner.post(`${path}/void`, { reason: 'Too early' }))).toBe('not_submitted');
  await submit({ spo2: 90 });
  await owner.post(`${path}/void`, { reason: 'Wrong patient', asksAgain: true });

  expect(await readings()).toEqual([]);
  expect((await records())[0].body).toMatch(/Oxygen: 90 %[^]*Voided \(Dr Lin\): Wrong patient$/);
  expect((await worklist()).review).toEqual([]);
  expect(await series()).toEqual([
    '2030-03-01 cancelled',
    '2030-03-08 pending',
    '2030-03-15 pending',
  ]);
  expect(await offered()).toMatchObject([{ dueDate: '2030-03-08' }]);
  expect(await codeOf(submit({ spo2: 90 }))).toBe('assignment_cancelled');
});
