// What a confirmation is told would happen, and that just that happens.
import { writeAfterBacklog } from '../../services/followUps/backlog.js';
import { sendFollowUp } from '../../services/followUps/sending.js';
import { noticesOf, send as notify } from '../support/broadcasts.js';
import { codeOf } from '../support/expectations.js';
import { clinicWithForm, namesIn, only } from '../support/followUps.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

const counted = (effect, count) => ({ effect, count, names: [] });
const named = (effect, ...names) => ({ effect, count: names.length, names });

async function studio() {
  const clinic = await clinicWithForm(server);
  const { owner, template } = clinic;
  const addPlan = title =>
    owner.post('/plans', {
      title,
      startLabel: 'Start',
      steps: [{ templateId: template.id, offset: 1, unit: 'month' }],
    });
  return {
    ...clinic,
    addPlan,
    dependentsOf: async path => (await owner.get(`${path}/dependents`)).items,
    schedule: (text, audience) =>
      notify(owner, { text, audience, sendAt: new Date(server.runtime.clock() + 300000) }),
    followWithPlan: async (title, audience) =>
      owner.post('/plans/start', { planId: (await addPlan(title)).id, audience, follows: true }),
  };
}

async function whenDue() {
  server.passTime({ minutes: 6 });
  await server.runJobs();
}

describe.each([
  ['tag', '/tags', 'name', 'tagIds'],
  ['diagnosis', '/diagnoses', 'label', 'diagnosisIds'],
])('a %s', (type, list, nameField, idsField) => {
  test('names its patients, notices and rules, which then fare as it said', async () => {
    const clinic = await studio();
    const { owner, addLinkedPatient, dependentsOf, schedule, followWithPlan } = clinic;
    const [a, b] = await Promise.all(
      ['A', 'B'].map(name => owner.post(list, { [nameField]: name })),
    );
    expect(await dependentsOf(`${list}/${a.id}`)).toEqual([]);
    const ai = await addLinkedPatient({ name: 'Ai', [idsField]: [a.id] });
    const bo = await addLinkedPatient({ name: 'Bo', [idsField]: [a.id, b.id] });
    await schedule(`Line one\n${'x'.repeat(50)}`, { type, ids: [a.id, b.id] });
    await schedule('For B', { type, ids: [b.id] });
    await clinic.send({ type, ids: [a.id] }, { follows: true });
    await followWithPlan('Yearly', { type, ids: [a.id, b.id] });

    expect(await dependentsOf(`${list}/${a.id}`)).toEqual([
      counted('patientsLoseIt', 2),
      named('noticesCancelled', `Line one ${'x'.repeat(31)}…`),
      named('rulesEnd', 'Check'),
      named('rulesNarrow', 'Yearly'),
      counted('awaitingDropped', 1),
    ]);
    await owner.delete(`${list}/${a.id}`);
    await whenDue();

    expect([await noticesOf(ai), await noticesOf(bo)]).toMatchObject([[], [{ text: 'For B' }]]);
    expect(namesIn((await clinic.worklist()).needsDate)).toEqual(['Bo']);
    expect(await dependentsOf(`${list}/${b.id}`)).toContainEqual(named('rulesEnd', 'Yearly'));
  });
});

async function studioWithFrail() {
  const clinic = await studio();
  const tag = await clinic.owner.post('/tags', { name: 'Frail' });
  const frail = await clinic.addLinkedPatient({ name: 'Ai', tagIds: [tag.id] });
  await clinic.addLinkedPatient({ name: 'Bo' });
  const others = { type: 'all', ids: [], exclude: { tagIds: [tag.id], patientIds: [] } };
  return { ...clinic, frail, others, path: `/tags/${tag.id}` };
}

test('deleting an excluded tag sends its patients no notice, form or plan', async () => {
  const clinic = await studioWithFrail();
  const { owner, frail, others, path } = clinic;
  const notice = await clinic.schedule('Walk daily', others);
  await clinic.send(others, { follows: true });
  await clinic.followWithPlan('Yearly', others);
  expect(await clinic.dependentsOf(path)).toEqual([
    counted('patientsLoseIt', 1),
    named('noticesCancelled', 'Walk daily'),
    named('rulesKeepExcluding', 'Yearly', 'Check'),
  ]);

  await owner.delete(path);
  const sendingNow = owner.patch(`/broadcasts/${notice.id}`, { sendAt: null });
  expect(['not_found', 'not_scheduled']).toContain(await codeOf(sendingNow));
  await whenDue();
  for (const status of ['archived', 'active']) {
    await owner.patch(`/patients/${frail.id}`, { status });
  }

  expect(await noticesOf(frail)).toEqual([]);
  const { dueSoon, needsDate } = await clinic.worklist();
  expect([namesIn(dueSoon), namesIn(needsDate)]).toEqual([['Bo'], ['Bo']]);
});

test('nor does a send that was accepted before the deletion and is finished after it', async () => {
  const { owner, studio: own, template, today, others, path, worklist } = await studioWithFrail();
  const scope = server.runtime.openScope({ studio: own, user: owner.user });
  const sending = { templateId: template.id, audience: others, dueDate: today(), follows: true };
  await writeAfterBacklog(scope, () =>
    sendFollowUp(scope, { ...sending, includeRunning: false, includeIds: [] }),
  );
  await owner.delete(path);
  await server.runJobs();
  expect(namesIn((await worklist()).dueSoon)).toEqual(['Bo']);
});

test('a template names its running series, its enrolment and the plans that use it', async () => {
  const { owner, template, addPatient, addPlan, send, dependentsOf, worklist } = await studio();
  const path = `/templates/${template.id}`;
  expect(await dependentsOf(path)).toEqual([]);
  await addPatient({ name: 'Ai' });
  await send({ type: 'all' }, { follows: true, recurrenceDays: 7 });
  await addPlan('Yearly');
  await owner.delete(`/plans/${(await addPlan('Old')).id}`);

  expect(await dependentsOf(path)).toEqual([
    counted('seriesGoOn', 1),
    counted('enrolmentEnds', 1),
    named('plansGoOn', 'Yearly'),
  ]);
  await owner.delete(path);
  await addPatient({ name: 'Bo' });
  expect(namesIn((await worklist()).dueSoon)).toEqual(['Ai']);
  expect(await codeOf(dependentsOf(path))).toBe('not_found');
});

test('a plan names those who have started it, and those who wait for a date', async () => {
  const { owner, addPatient, addPlan, dependentsOf, today } = await studio();
  const { id: planId } = await addPlan('Yearly');
  const patients = [await addPatient(), await addPatient(), await addPatient()];
  const startDates = [{ patientId: patients[0].id, startDate: today() }];
  await owner.post('/plans/start', { planId, audience: only(...patients), startDates });
  expect(await dependentsOf(`/plans/${planId}`)).toEqual([
    counted('seriesGoOn', 1),
    counted('awaitingDropped', 2),
  ]);
});
