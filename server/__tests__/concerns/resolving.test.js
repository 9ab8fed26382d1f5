// What ends a concern, and what does not.
import { randomUUID } from 'node:crypto';
import map from 'lodash/map.js';
import { bp, clinicWithPatient } from '../support/concerns.js';
import { codeOf } from '../support/expectations.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

/** A routine thread that has waited longer, and an urgent one with its `concern`. */
async function urgentThread() {
  const clinic = await clinicWithPatient(server);
  await (await clinic.addActivePatient({ name: 'Routine' })).write('Hello');
  const message = await clinic.patient.write('I passed out');
  const [concern] = await clinic.patient.concerns();
  const notes = () => clinic.owner.getAll(`/patients/${clinic.patient.id}/records`);
  return { ...clinic, message, concern, notes, thread: `/consultations/${message.threadId}` };
}

test('a resolution names its member, files its note once, and outlasts "thank you"', async () => {
  const { nurse, patient, concern, notes, inbox, review } = await urgentThread();
  const resolve = () =>
    nurse.post(`/concerns/${concern.id}/resolve`, { note: 'Sent to emergency.' });
  const [resolved, twin] = await Promise.all([resolve(), resolve()]);
  expect(resolved).toMatchObject({
    isOpen: false,
    outcome: 'resolved',
    resolvedByName: 'Nurse Wu',
  });
  expect(twin).toEqual(resolved);
  expect(await notes()).toMatchObject([
    {
      body: 'Sent to emergency.',
      authorName: 'Nurse Wu',
      origin: { kind: 'concern', concerns: [{ detail: { text: 'I passed out' } }] },
    },
  ]);

  await patient.write('Thank you');
  expect([await patient.concerns(), await review()]).toEqual([[], []]);
  expect(await inbox()).toEqual(['Routine', 'Zhang Wei']);
});

test('of two colleagues the first resolves it, and both notes are kept', async () => {
  const { owner, nurse, concern, notes } = await urgentThread();
  await nurse.post(`/concerns/${concern.id}/resolve`, { note: 'Rang her.' });
  const late = { id: randomUUID(), note: 'Rang her son.' };
  await owner.post(`/concerns/${concern.id}/resolve`, late);
  expect(await owner.post(`/concerns/${concern.id}/resolve`, late)).toMatchObject({
    resolvedByName: 'Nurse Wu',
  });
  expect(map(await notes(), 'body').sort()).toEqual(['Rang her son.', 'Rang her.']);
});

test('an urgent thread that is answered and handed over stays on top, in Open and in Mine', async () => {
  const { owner, nurse, thread, inbox } = await urgentThread();
  await nurse.post(`${thread}/replies`, { text: 'A doctor will reply.' });
  await nurse.post(`${thread}/handover`, { toUserId: owner.user.id });
  const open = 'state=open&withNeedsDoctor=true';
  expect(await inbox()).toEqual(['Zhang Wei', 'Routine']);
  expect(await inbox(open)).toEqual(['Zhang Wei', 'Routine']);
  expect(await inbox(`${open}&mine=true`)).toEqual(['Zhang Wei']);
});

test('a reply resolves what it names, and withdrawing it undoes all that it did', async () => {
  const { owner, nurse, patient, message, concern, thread, inbox } = await urgentThread();
  await patient.upload(bp(150, 95));
  const reply = await nurse.post(`${thread}/replies`, { text: 'Rest.', resolves: [concern.id] });
  expect(map(await patient.concerns(), 'source')).toEqual(['reading']);
  expect(await inbox()).toEqual(['Routine', 'Zhang Wei']);

  await nurse.post(`/messages/${reply.id}/withdraw`);
  expect(await owner.get(thread)).toMatchObject({
    state: 'open',
    waitingSince: message.sentAt,
    isUrgent: true,
  });
  expect(await owner.get(`/concerns/${concern.id}`)).toMatchObject({
    isOpen: true,
    resolvedByName: null,
    escalatingSince: expect.any(String),
  });
  expect((await owner.get('/consultations/reply-times')).last7Days.count).toBe(0);
});

test('withdrawing one of two replies leaves the thread answered', async () => {
  const { owner, nurse, thread } = await urgentThread();
  const { id } = await nurse.post(`${thread}/replies`, { text: 'Rest.' });
  await owner.post(`${thread}/replies`, { text: 'Call an ambulance.' });
  await nurse.post(`/messages/${id}/withdraw`);
  expect(await owner.get(thread)).toMatchObject({ state: 'answered', waitingSince: null });
});

test('a reply cannot resolve another patient’s concern, and is then not sent', async () => {
  const { nurse, addActivePatient, concern } = await urgentThread();
  const { threadId } = await (await addActivePatient()).write('Hello');
  const reply = nurse.post(`/consultations/${threadId}/replies`, {
    text: 'Hi',
    resolves: [concern.id],
  });
  expect(await codeOf(reply)).toBe('not_found');
  expect((await nurse.get(`/consultations/${threadId}`)).state).toBe('open');
});

test('a close resolves nothing that it does not name', async () => {
  const { nurse, concern, thread, inbox } = await urgentThread();
  expect(await nurse.post(`${thread}/close`)).toMatchObject({ state: 'closed', isUrgent: true });
  expect(await inbox('state=open&withNeedsDoctor=true')).toEqual(['Zhang Wei', 'Routine']);
  expect(await nurse.post(`${thread}/close`, { resolves: [concern.id] })).toMatchObject({
    isUrgent: false,
    concerns: null,
  });
});

test('"urgent" by hand is a concern, and clearing it leaves an urgent reading', async () => {
  const { nurse, patient } = await clinicWithPatient(server);
  const thread = `/consultations/${(await patient.write('Hello')).threadId}`;
  await nurse.patch(thread, { isUrgent: true });
  await nurse.patch(thread, { isUrgent: true });
  expect(await patient.concerns()).toMatchObject([
    { level: 'urgent', detail: { flaggedByName: 'Nurse Wu' } },
  ]);
  await patient.upload(bp(220, 130));
  expect((await nurse.patch(thread, { isUrgent: false })).isUrgent).toBe(true);
  expect(map(await patient.concerns(), 'source')).toEqual(['reading']);
});

test('review-level concerns are resolved together, and urgent ones for one patient at a time', async () => {
  const { owner, patient, addActivePatient, review } = await clinicWithPatient(server);
  const other = await addActivePatient({ name: 'Other' });
  for (const one of [patient, patient, other]) await one.upload(bp(150, 95));
  const seen = map(await owner.getAll('/concerns'), 'id');
  await patient.upload(bp(220, 130));
  const resolve = ids => owner.post('/concerns/resolve', { ids, note: 'Known.' });

  expect(await codeOf(resolve(map(await owner.getAll('/concerns'), 'id')))).toBe(
    'urgent_one_by_one',
  );
  expect(await resolve(seen)).toEqual({ resolvedCount: 3 });
  expect(await review()).toMatchObject([{ level: 'urgent', concerns: [{ count: 1 }] }]);
  for (const { id } of [patient, other]) {
    expect(await owner.getAll(`/patients/${id}/records`)).toMatchObject([{ body: 'Known.' }]);
  }
});

test('a correction ends, lowers or renews a form’s concern, and voiding retracts it', async () => {
  const { owner, patient, starter } = await clinicWithPatient(server);
  const bleeding = { bleeding: true, sites: ['Gums'] };
  const { id } = await patient.answer(await starter('inr'), { inr: 25, ...bleeding });
  const levelsAfter = async (action, body) => {
    await owner.post(`/assignments/${id}/${action}`, { reason: 'Rang him.', ...body });
    return map(await patient.concerns(), 'level');
  };
  expect(await levelsAfter('correct', { answers: { inr: 2.5, ...bleeding } })).toEqual(['review']);
  expect((await patient.concerns())[0].escalatingSince).toBeNull();
  expect(await levelsAfter('correct', { answers: { inr: 2.5, bleeding: false } })).toEqual([]);
  expect(await levelsAfter('correct', { answers: { inr: 4, bleeding: false } })).toEqual([
    'urgent',
  ]);
  expect(await levelsAfter('void')).toEqual([]);
  expect((await owner.get(`/assignments/${id}`)).concerns).toMatchObject([
    { outcome: 'corrected', resolvedByName: 'Dr Lin' },
    { outcome: 'retracted', note: 'Rang him.' },
  ]);
});

test('Needs review pages through each patient once', async () => {
  const { owner, addActivePatient } = await clinicWithPatient(server);
  const patients = [];
  for (const name of ['Ai', 'Bo', 'Cai']) patients.push(await addActivePatient({ name }));
  for (const one of [...patients, ...patients]) await one.upload(bp(150, 95));
  await patients[2].upload(bp(220, 130));
  const names = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await owner.get(`/worklist?list=review&limit=1&cursor=${cursor}`);
    names.push(...map(page.items, 'patient.name'));
    cursor = page.nextCursor;
  }
  expect(names).toEqual(['Cai', 'Ai', 'Bo']);
});
