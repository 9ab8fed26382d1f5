import { codeOf, eventually } from '../support/expectations.js';
import { clinicWithForm, namesIn, only } from '../support/followUps.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

async function clinicWithTag() {
  server.setTime('2030-03-01T02:00:00Z');
  const clinic = await clinicWithForm(server);
  const tag = await clinic.owner.post('/tags', { name: 'Post-ablation' });
  return {
    ...clinic,
    tag,
    tagIds: [tag.id],
    byTag: { type: 'tag', ids: [tag.id] },
    edit: ({ id }, changes) => clinic.owner.patch(`/patients/${id}`, changes),
  };
}

test('the preview names each group, and those who have the form are skipped unless chosen', async () => {
  const { owner, template, tagIds, byTag, addPatient, addLinkedPatient, edit, send, seriesOf } =
    await clinicWithTag();
  const fresh = await addLinkedPatient({ name: 'Ai', tagIds });
  const running = await addLinkedPatient({ name: 'Bo', tagIds });
  await addPatient({ name: 'Cai', tagIds });
  await edit(await addPatient({ name: 'Du', tagIds }), { status: 'archived' });
  await addPatient({ name: 'Untagged' });
  await send(only(running));
  const live = await server.listen(fresh.app);

  const request = { templateId: template.id, audience: byTag };
  const { recipientCount, groups } = await owner.post('/assignments/preview', request);
  expect(recipientCount).toBe(2);
  expect(
    Object.entries(groups).map(([name, { patients }]) => `${name} ${namesIn(patients)}`),
  ).toEqual(['inApp Ai', 'byPhone Cai', 'running Bo', 'archived Du']);
  const chosen = { ...request, includeIds: [running.id], group: 'inApp' };
  expect(namesIn((await owner.post('/assignments/recipients', chosen)).items)).toEqual([
    'Ai',
    'Bo',
  ]);

  expect(await send(byTag)).toEqual({ createdCount: 2, skippedCount: 1 });
  expect(await send(byTag, { includeIds: [running.id] })).toEqual({
    createdCount: 1,
    skippedCount: 2,
  });
  expect(await seriesOf(running)).toHaveLength(2);
  await eventually(() =>
    expect(live.heard('assignment:new')).toMatchObject([
      { title: 'Check', questions: template.questions },
    ]),
  );
  expect(await send(byTag, { includeRunning: true })).toEqual({ createdCount: 3 });
  expect(await owner.post(`/templates/${template.id}/stop`)).toEqual({ patientCount: 3 });
  expect(await owner.getAll('/assignments?state=pending')).toEqual([]);
});

test('a series that follows a tag enrols whoever gains it, once', async () => {
  const { owner, tagIds, byTag, addPatient, edit, send, seriesOf, assignmentsOf, worklist } =
    await clinicWithTag();
  await send(byTag, { dueDate: '2030-03-04', recurrenceDays: 30, follows: true });
  server.passTime({ days: 10 });
  const created = await addPatient({ tagIds });
  const edited = await addPatient({ name: 'Li Na' });
  expect(namesIn((await worklist()).unscheduled)).toEqual(['Li Na']);
  await edit(edited, { tagIds });
  await edit(edited, { tagIds: [] });
  await edit(edited, { tagIds });
  for (const patient of [created, edited]) {
    expect(await seriesOf(patient)).toEqual(['2030-03-14 pending']);
  }

  await owner.post('/assignments/stop', { ids: [(await assignmentsOf(edited))[0].id] });
  await edit(edited, { tagIds });
  await server.runJobs();
  expect(await seriesOf(edited)).toEqual(['2030-03-14 cancelled']);

  await edit(created, { status: 'archived' });
  server.passTime({ days: 1 });
  await edit(created, { status: 'active' });
  expect(await seriesOf(created)).toEqual(['2030-03-14 cancelled', '2030-03-15 pending']);

  const [rule] = await owner.getAll('/enrolment-rules');
  await owner.delete(`/enrolment-rules/${rule.id}`);
  expect(await seriesOf(await addPatient({ tagIds }))).toEqual([]);
  expect((await worklist()).dueSoon).toHaveLength(1);
});

test('imported patients are enrolled by diagnosis, and so is one who joins in any other way', async () => {
  const { owner, studio, addPatient, send, worklist } = await clinicWithTag();
  const { id: diagnosisId } = await owner.post('/diagnoses', { label: 'Heart failure' });
  await send({ type: 'diagnosis', ids: [diagnosisId] }, { follows: true });
  const csv =
    'Name,Sex,Birth date,Phone,Diagnoses\nAi,F,1950-01-02,13800000001,心衰\nBo,M,1951-01-02,13800000002,\n';
  await owner.upload('/patients/import', Buffer.from(csv), 'list.csv');
  const unnoticed = await addPatient({ name: 'Cai' });
  expect(namesIn((await worklist()).dueSoon)).toEqual(['Ai']);
  const link = {
    patientId: unnoticed.id,
    diagnosisId,
    patientStatus: 'active',
    patientSortName: 'cai',
  };
  await server.write({ studio }, scope => scope.patientDiagnoses.create(link));
  const { dueSoon, unscheduled } = await worklist();
  expect([namesIn(dueSoon), namesIn(unscheduled)]).toEqual([['Ai', 'Cai'], ['Bo']]);
});

test('deleting a tag that a rule leaves out enrols none of its patients', async () => {
  const { owner, tag, tagIds, addPatient, send, worklist } = await clinicWithTag();
  await addPatient({ name: 'Ai', tagIds });
  await addPatient({ name: 'Bo' });
  await send({ type: 'all', exclude: { tagIds } }, { follows: true });
  await owner.delete(`/tags/${tag.id}`);
  await addPatient({ name: 'Cai' });
  await server.runJobs();
  expect(namesIn((await worklist()).dueSoon)).toEqual(['Bo', 'Cai']);
});

test('a plan counts from each patient’s own date, and lists those who have none', async () => {
  const { owner, tag, tagIds, byTag, addLinkedPatient, addPatient, edit, seriesOf, worklist } =
    await clinicWithTag();
  const plan = await owner.post('/plans/starter', { language: 'zh' });
  const dated = await addLinkedPatient({ name: 'Ai', tagIds });
  const undated = await addPatient({ name: 'Bo', tagIds });
  const start = fields =>
    owner.post('/plans/start', { planId: plan.id, audience: byTag, ...fields });
  const startDates = [{ patientId: dated.id, startDate: '2030-01-31' }];
  expect(await codeOf(start({ startDates, audience: only(undated) }))).toBe(
    'start_date_outside_audience',
  );

  expect(await start({ startDates, follows: true })).toMatchObject({
    createdCount: 3,
    pastStepCount: 1,
    awaitingCount: 1,
  });
  expect(await seriesOf(dated)).toEqual([
    '2030-04-30 pending',
    '2030-07-31 pending',
    '2031-01-31 pending',
  ]);
  expect(await dated.app.getAll('/companion/assignments')).toEqual([]);

  const leaver = await addPatient({ name: 'Cai', tagIds });
  await addPatient({ name: 'Du', tagIds });
  expect(namesIn((await worklist()).needsDate)).toEqual(['Bo', 'Cai', 'Du']);
  await edit(leaver, { tagIds: [] });
  const [bo, du] = (await worklist()).needsDate.sort((a, b) =>
    a.patient.name.localeCompare(b.patient.name),
  );
  await owner.post(`/awaited-dates/${bo.id}`, { startDate: '2030-02-05' });
  await owner.delete(`/awaited-dates/${du.id}`);
  await server.runJobs();
  expect(await worklist()).toMatchObject({
    needsDate: [],
    dueSoon: [{ since: '2030-03-05', title: '消融术后随访' }],
  });

  await owner.delete(`/tags/${tag.id}`);
  await server.runJobs();
  expect(await seriesOf(undated)).toHaveLength(4);
});

test('a plan’s later steps move with a rescheduled one, and stop with it', async () => {
  const { owner, template, addPatient, seriesOf, assignmentsOf } = await clinicWithTag();
  const other = await owner.post('/templates/starter', { name: 'inr', language: 'en' });
  const steps = [template, other, template].map(({ id }, place) => ({
    templateId: id,
    offset: place + 1,
    unit: 'week',
  }));
  const { id: planId } = await owner.post('/plans', {
    title: 'Weekly',
    startLabel: 'Discharge',
    steps,
  });
  const patient = await addPatient();
  const startDates = [{ patientId: patient.id, startDate: '2030-03-01' }];
  await owner.post('/plans/start', { planId, audience: only(patient), startDates });
  const ids = [(await assignmentsOf(patient))[1].id];

  await owner.post('/assignments/reschedule', { ids, dueDate: '2030-03-18' });
  expect(await seriesOf(patient)).toEqual([
    '2030-03-08 pending',
    '2030-03-18 pending',
    '2030-03-25 pending',
  ]);
  await owner.post('/assignments/stop', { ids });
  expect(await owner.getAll('/assignments?state=pending')).toEqual([]);
});
