import { codeOf, eventually, refusalOf } from '../support/expectations.js';
import { clinicWithForm, namesIn, only } from '../support/followUps.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

/** Sends a form at 17:30 Shanghai time on 1 March 2030, due that day unless `fields` differ. */
async function startSeries(fields, timeZone) {
  server.setTime('2030-03-01T17:30:00+08:00');
  const clinic = await clinicWithForm(server, { timeZone });
  const patient = await clinic.addLinkedPatient();
  await clinic.send(only(patient), fields);
  const idOf = async place => (await clinic.assignmentsOf(patient)).at(place).id;
  return {
    ...clinic,
    patient,
    series: () => clinic.seriesOf(patient),
    offered: () => patient.app.getAll('/companion/assignments'),
    answer: async place =>
      patient.app.post(`/companion/assignments/${await idOf(place)}/submit`, { answers: {} }),
    act: async (action, place, body) =>
      clinic.owner.post(`/assignments/${action}`, { ids: [await idOf(place)], ...body }),
  };
}

test.each([
  ['Asia/Shanghai', '+08:00'],
  ['America/New_York', '-05:00'],
])('a form is overdue from 23:59 in %s, and can still be answered', async (timeZone, offset) => {
  const { series, answer } = await startSeries({ recurrenceDays: 14 }, timeZone);
  server.setTime(`2030-03-01T23:58:00${offset}`);
  expect(await series()).toEqual(['2030-03-01 pending']);
  server.setTime(`2030-03-01T23:59:00${offset}`);
  expect(await series()).toEqual(['2030-03-01 overdue', '2030-03-15 pending']);
  await answer(0);
  expect(await series()).toEqual(['2030-03-01 submitted', '2030-03-15 pending']);
});

test('after downtime a series is one worklist row, until the patient answers', async () => {
  const { series, offered, answer, worklist } = await startSeries({ recurrenceDays: 14 });
  await server.pause();
  server.setTime('2030-03-16T10:00:00Z');
  await server.resume();
  expect(await series()).toEqual([
    '2030-03-01 overdue',
    '2030-03-15 overdue',
    '2030-03-29 pending',
  ]);
  expect(await offered()).toMatchObject([{ dueDate: '2030-03-15' }]);
  expect(await worklist()).toMatchObject({
    overdue: [{ missedCount: 2, since: '2030-03-01', title: 'Check' }],
    dueSoon: [],
    unscheduled: [],
  });
  server.passTime({ days: 6 });
  expect(await offered()).toMatchObject([{ dueDate: '2030-03-29' }]);
  expect((await worklist()).dueSoon).toMatchObject([{ since: '2030-03-29' }]);
  await answer(2);
  expect(await worklist()).toMatchObject({ overdue: [], dueSoon: [] });
});

test('a series stops at its end, and its patient then has nothing scheduled', async () => {
  const { series, answer, worklist, send, patient } = await startSeries({
    recurrenceDays: 7,
    endsOn: '2030-03-15',
  });
  server.passTime({ days: 30 });
  expect(await series()).toEqual([
    '2030-03-01 overdue',
    '2030-03-08 overdue',
    '2030-03-15 overdue',
  ]);
  await answer(2);
  expect(await worklist()).toMatchObject({ overdue: [], unscheduled: [{ id: patient.id }] });
  for (const fields of [{ endsOn: '2031-01-01' }, { recurrenceDays: 7, endsOn: '2030-03-02' }]) {
    expect((await refusalOf(send(only(patient), fields))).fields).toHaveProperty('endsOn');
  }
});

test('skipping goes on to the next, rescheduling moves those after it, and stopping ends it', async () => {
  const { series, act, worklist, offered } = await startSeries({ recurrenceDays: 14 });
  await act('skip', 0);
  expect(await codeOf(act('skip', 0))).toBe('no_longer_open');
  expect(await codeOf(act('reschedule', 1, { dueDate: '2030-02-28' }))).toBe('due_date_past');
  await act('reschedule', 1, { dueDate: '2030-03-20' });
  server.setTime('2030-03-12T10:00:00Z');
  expect(await offered()).toEqual([]);
  server.setTime('2030-03-21T10:00:00Z');
  expect(await series()).toEqual([
    '2030-03-01 cancelled',
    '2030-03-20 overdue',
    '2030-04-03 pending',
  ]);

  await act('stop', 1);
  server.passTime({ days: 60 });
  expect(await series()).toEqual([
    '2030-03-01 cancelled',
    '2030-03-20 cancelled',
    '2030-04-03 cancelled',
  ]);
  expect((await worklist()).unscheduled).toHaveLength(1);
});

test('an overdue form moves alone, keeps its place, and gets no second successor', async () => {
  const { series, act, worklist } = await startSeries({ recurrenceDays: 14 });
  server.passTime({ days: 2 });
  expect(await refusalOf(act('reschedule', 0, { dueDate: '2030-03-15' }))).toMatchObject({
    code: 'reschedule_out_of_order',
    neighbourDate: '2030-03-15',
  });
  await act('reschedule', 0, { dueDate: '2030-03-09' });
  expect((await worklist()).overdue).toEqual([]);
  server.passTime({ days: 7 });
  expect(await series()).toEqual(['2030-03-09 overdue', '2030-03-15 pending']);
  expect((await worklist()).dueSoon).toHaveLength(1);
});

test('archiving cancels the series, and deleting leaves the counts right', async () => {
  const { owner, patient, series, answer, worklist, addPatient, send } = await startSeries({
    recurrenceDays: 14,
  });
  const other = await addPatient({ name: 'Li Na' });
  await send(only(other));
  expect((await worklist()).dueSoon).toHaveLength(2);
  await owner.patch(`/patients/${patient.id}`, { status: 'archived' });
  await owner.delete(`/patients/${other.id}`, { confirmName: 'Li Na' });
  server.passTime({ days: 20 });
  expect(await series()).toEqual(['2030-03-01 cancelled']);
  expect(await codeOf(answer(0))).toBe('assignment_cancelled');
  expect(Object.values(await worklist()).flat()).toEqual([]);
});

test('a patient is reminded before and after the due date, in daytime, once each', async () => {
  const { patient, addLinkedPatient, send } = await startSeries({
    dueDate: '2030-03-05',
    recurrenceDays: 14,
  });
  const punctual = await addLinkedPatient();
  await send(only(punctual), { dueDate: '2030-03-05' });
  const [{ id }] = await punctual.app.getAll('/companion/assignments');
  await punctual.app.post(`/companion/assignments/${id}/submit`, { answers: {} });
  const [live, spared] = await Promise.all(
    [patient, punctual].map(({ app }) => server.listen(app)),
  );

  for (const day of ['02', '03', '04', '05', '06', '07', '12']) {
    for (const hour of ['03', '10', '16', '22']) {
      server.setTime(`2030-03-${day}T${hour}:00:00+08:00`);
      await Promise.all([server.runJobs(), server.runJobs()]);
    }
  }

  await eventually(() =>
    expect(live.heard('assignment:new')).toMatchObject([{ dueDate: '2030-03-19' }]),
  );
  expect(
    live.heard('assignment:reminder').map(({ remindedAt }) => remindedAt.slice(0, 13)),
  ).toEqual(['2030-03-04T02', '2030-03-06T02']);
  expect(spared.heard('assignment:reminder')).toEqual([]);
});

test('calls and reminders by hand are logged, and a patient without the app is not "reminded"', async () => {
  const { owner, patient, addPatient, send, worklist, offered } = await startSeries({
    recurrenceDays: 7,
  });
  await send(only(await addPatient({ name: 'Li Na' })));
  server.passTime({ days: 1 });
  const rows = (await worklist()).overdue;
  const [byPhone, inApp] = ['Li Na', patient.name].map(name =>
    rows.find(row => row.patient.name === name),
  );
  const live = await server.listen(patient.app);

  expect(await codeOf(owner.post('/assignments/remind', { ids: [byPhone.id] }))).toBe(
    'nothing_to_remind',
  );
  expect(await owner.post('/assignments/remind', { ids: [byPhone.id, inApp.id] })).toEqual({
    changedCount: 1,
    unchangedCount: 1,
  });
  await owner.post(`/assignments/${byPhone.id}/calls`, {});

  // The next form has opened in place of the missed one, so the reminder is for that.
  expect(await offered()).toMatchObject([
    { dueDate: '2030-03-08', remindedAt: expect.any(String) },
  ]);
  await eventually(() =>
    expect(live.heard('assignment:reminder')).toMatchObject([{ dueDate: '2030-03-08' }]),
  );
  const after = (await worklist()).overdue;
  expect(namesIn(after.filter(row => row.headline.lastAttempt.kind === 'called'))).toEqual([
    'Li Na',
  ]);
  expect((await owner.get(`/assignments/${inApp.id}`)).events).toMatchObject([
    { kind: 'reminded', byName: 'Dr Lin' },
  ]);
});

test('midnight brings a form into Due soon, and open screens hear of it', async () => {
  server.setTime('2030-03-01T15:30:00Z');
  const { owner, addPatient, send, worklist } = await clinicWithForm(server);
  await send(only(await addPatient()), { dueDate: '2030-03-09' });
  expect((await worklist()).dueSoon).toEqual([]);
  const live = await server.listen(owner);

  server.passTime({ minutes: 31 });
  await server.runJobs();
  await eventually(() =>
    expect(live.heard('data:changed')).toContainEqual({ subjects: ['assignments'] }),
  );
  expect((await worklist()).dueSoon).toHaveLength(1);
});
