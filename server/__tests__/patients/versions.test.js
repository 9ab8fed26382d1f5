// Two people editing one record or patient: what wins, what is kept, and who is told.
import fc from 'fast-check';
import { firstReleaseForThisFile } from '../database/support/firstRelease.js';
import { createClinic } from '../support/clinic.js';
import { codeOf, refusalOf } from '../support/expectations.js';
import { clinicWithForm, only } from '../support/followUps.js';
import { serverForThisFile } from '../support/testServer.js';
import { openThread } from '../support/threads.js';

const server = serverForThisFile();
const upgradeAfter = firstReleaseForThisFile();

const minutesAgo = minutes => new Date(server.runtime.clock() - minutes * 60000).toISOString();

async function openFile() {
  const clinic = await createClinic(server);
  const { owner } = clinic;
  const { id: patientId } = await clinic.addPatient();
  const file = `/patients/${patientId}`;
  const visit = { date: '2024-05-06', type: 'visit', medications: 'Warfarin 2.5 mg' };
  const record = `/records/${(await owner.post(`${file}/records`, visit)).id}`;
  return {
    ...clinic,
    nurse: await clinic.addMember(),
    file,
    record,
    newTag: async name => (await owner.post('/tags', { name })).id,
    versionsOf: async path => (await owner.getAll(`${path}/versions`)).reverse(),
    changers: async () =>
      (await owner.getAll(`/audit?patientId=${patientId}`))
        .filter(({ action }) => action === 'changed')
        .map(({ userName }) => userName),
  };
}

test('an edit keeps the earlier text, and names who made it', async () => {
  const { owner, nurse, record, versionsOf } = await openFile();
  const { createdAt } = await owner.get(record);
  const first = {
    number: 1,
    kind: 'created',
    byName: 'Dr Lin',
    at: createdAt,
    content: { medications: 'Warfarin 2.5 mg' },
  };
  expect(await versionsOf(record)).toMatchObject([first]);

  await nurse.patch(record, { medications: 'Warfarin 2.5 mg' });
  expect(await owner.get(record)).toMatchObject({ lastEditedByName: null });
  const editedAt = minutesAgo(0);
  await nurse.patch(record, { type: 'visit', medications: 'Warfarin 10 mg', editedAt });

  expect(await owner.get(record)).toMatchObject({
    authorName: 'Dr Lin',
    lastEditedByName: 'Nurse Wu',
    lastEditedAt: editedAt,
  });
  const versions = await versionsOf(record);
  expect(versions).toMatchObject([
    first,
    {
      kind: 'edited',
      byName: 'Nurse Wu',
      at: editedAt,
      content: { medications: 'Warfarin 10 mg' },
    },
  ]);
  expect(versions[1].changes).toEqual({ medications: 'Warfarin 10 mg' });
});

describe.each([
  ['record', 'medications', 'STOP warfarin', 'Warfarin 3 mg'],
  ['file', 'name', 'Zhang Weimin', 'Zhang Weiming'],
])('two offline edits of one field of a %s', (target, field, earlier, later) => {
  test.each(['last', 'first'])('the earlier arrives %s: its writer is told', async arrives => {
    const { owner, nurse, versionsOf, changers, [target]: path } = await openFile();
    const basedOn = { [field]: (await owner.get(path))[field] };
    const lostAt = minutesAgo(9);
    const wonAt = minutesAgo(5);
    const sends = [
      () => nurse.patch(path, { [field]: earlier, editedAt: lostAt, basedOn }),
      () => owner.patch(path, { [field]: later, editedAt: wonAt, basedOn }),
    ];
    if (arrives === 'last') sends.reverse();
    for (const send of sends) await send();
    const versions = await versionsOf(path);
    const trail = await changers();

    expect((await owner.get(path))[field]).toBe(later);
    const lost = { at: lostAt, changes: { [field]: earlier }, overtakenByName: 'Dr Lin' };
    expect(versions.filter(({ kind }) => kind === 'overtaken')).toMatchObject([
      { ...lost, byName: 'Nurse Wu' },
    ]);
    expect(trail[0]).toBe('Dr Lin');
    expect(await owner.getAll('/overtaken-edits')).toEqual([]);
    const told = await nurse.getAll('/overtaken-edits');
    expect(told).toMatchObject([lost]);
    expect(told[0].standing).toEqual({ [field]: later });

    // Neither heard the answer.
    for (const send of sends) await send();
    expect(await versionsOf(path)).toEqual(versions);
    expect(await changers()).toEqual(trail);

    const dismissal = `/overtaken-edits/${told[0].id}/dismiss`;
    expect(await codeOf(owner.post(dismissal))).toBe('not_found');
    await nurse.post(dismissal);
    expect(await nurse.getAll('/overtaken-edits')).toEqual([]);
    expect(await versionsOf(path)).toEqual(versions);
  });
});

test('an edit that wins one field and loses another says so', async () => {
  const { owner, nurse, record } = await openFile();
  await owner.patch(record, { medications: 'Apixaban' });
  const edit = { symptoms: 'Dizzy', medications: 'None', editedAt: minutesAgo(5) };
  expect(await nurse.patch(record, edit)).toMatchObject({
    symptoms: 'Dizzy',
    medications: 'Apixaban',
    overtakenFields: ['medications'],
  });
  expect((await nurse.getAll('/overtaken-edits'))[0].changes).toEqual({ medications: 'None' });
});

test('nobody is told of an edit that its successor saw, that agrees with it, or that is a repeat', async () => {
  const { owner, nurse, record, versionsOf } = await openFile();
  const noChange = { symptoms: '', editedAt: minutesAgo(9) };
  await nurse.patch(record, noChange);
  await nurse.patch(record, { medications: 'None', editedAt: minutesAgo(8) });
  await owner.patch(record, {
    symptoms: 'Tired',
    medications: 'Apixaban',
    basedOn: { medications: 'None' },
  });
  await nurse.patch(record, { medications: 'Apixaban', editedAt: minutesAgo(7) });
  await nurse.patch(record, noChange);
  expect(await nurse.getAll('/overtaken-edits')).toEqual([]);
  expect(await versionsOf(record)).toHaveLength(3);
});

test('an edit stamped by a server clock that was fast does not block later ones', async () => {
  const { owner, nurse, record } = await openFile();
  server.passTime({ minutes: 10 });
  await owner.patch(record, { medications: 'By the fast clock' });
  server.passTime({ minutes: -10 });
  const edit = { medications: 'By the right one', editedAt: minutesAgo(0) };
  expect((await nurse.patch(record, edit)).medications).toBe('By the right one');
});

test('one adds a diagnosis and a colleague another, and both hold', async () => {
  const { owner, nurse, file, versionsOf } = await openFile();
  const { id: one } = await owner.post('/diagnoses', { label: 'Hypertension' });
  const { id: other } = await owner.post('/diagnoses', { label: 'Gout' });
  await owner.patch(file, { addDiagnosisIds: [one] });
  await nurse.patch(file, { addDiagnosisIds: [other, one], editedAt: minutesAgo(5) });
  expect((await owner.get(file)).diagnosisIds.sort()).toEqual([one, other].sort());
  expect(await nurse.getAll('/overtaken-edits')).toEqual([]);
  expect((await versionsOf(file)).map(({ changes }) => changes)).toEqual([
    {},
    { addDiagnosisIds: [one] },
    { addDiagnosisIds: [other] },
  ]);
});

test('additions, removals and whole lists of tags end the same in any order of arrival', async () => {
  const { owner, addPatient, newTag } = await openFile();
  const tags = [await newTag('A'), await newTag('B'), await newTag('C')];
  const step = fc.tuple(
    fc.constantFrom('tagIds', 'addTagIds', 'removeTagIds'),
    fc.subarray([0, 1, 2]),
    fc.nat(),
  );
  async function play(steps) {
    const { id } = await addPatient({ tagIds: [tags[0]] });
    const expected = new Set([tags[0]]);
    const edits = steps.map(([field, picks, arrival], index) => {
      const ids = picks.map(pick => tags[pick]);
      if (field === 'tagIds') expected.clear();
      ids.forEach(tag => (field === 'removeTagIds' ? expected.delete(tag) : expected.add(tag)));
      return { arrival, body: { [field]: ids, editedAt: minutesAgo(60 - index) } };
    });
    for (const { body } of edits.toSorted((a, b) => a.arrival - b.arrival)) {
      await owner.patch(`/patients/${id}`, body);
    }
    expect(new Set((await owner.get(`/patients/${id}`)).tagIds)).toEqual(expected);
  }
  await fc.assert(fc.asyncProperty(fc.array(step, { minLength: 2, maxLength: 5 }), play), {
    seed: 15,
    numRuns: 30,
  });
});

test('removing a deleted tag does no harm, and adding one is refused by its list', async () => {
  const { owner, file, newTag } = await openFile();
  const tag = await newTag('Gone');
  await owner.delete(`/tags/${tag}`);
  expect((await owner.patch(file, { removeTagIds: [tag], chadsVasc: 2 })).chadsVasc).toBe(2);
  expect((await refusalOf(owner.patch(file, { addTagIds: [tag] }))).fields).toHaveProperty(
    'tagIds',
  );
});

test('a filed consultation’s summary can be corrected, and its episode follows', async () => {
  const { owner, nurse, patient, thread, first } = await openThread(server);
  await owner.post(`${thread}/close`, { record: { summary: 'Take 5 mg', messageIds: [first.id] } });
  const file = `/patients/${patient.id}`;
  const [{ id }] = await owner.getAll(`${file}/records`);

  expect(await nurse.patch(`/records/${id}`, { summary: 'Take 2.5 mg' })).toMatchObject({
    summary: 'Take 2.5 mg',
    origin: { summary: 'Take 2.5 mg' },
    body: 'Take 2.5 mg\nZhang Wei: My heart is racing.',
  });
  expect(await owner.getAll(`${file}/episodes`)).toMatchObject([{ summary: 'Take 2.5 mg' }]);
  expect(await owner.getAll(`/records/${id}/versions`)).toMatchObject([
    { content: { summary: 'Take 2.5 mg' } },
    { content: { summary: 'Take 5 mg' } },
  ]);

  await owner.post(`/records/${id}/retract`, { reason: 'Another patient’s plan' });
  expect(await owner.getAll(`${file}/episodes`)).toMatchObject([{ summary: '' }]);
});

test('a record that was not filed from a consultation takes no summary', async () => {
  const { owner, record } = await openFile();
  expect(await codeOf(owner.patch(record, { summary: 'Well' }))).toBe('no_summary');
});

test('each correction of a form is a version of its note', async () => {
  const { owner, addLinkedPatient, send, assignmentsOf } = await clinicWithForm(server);
  const patient = await addLinkedPatient();
  await send(only(patient));
  const [{ id }] = await assignmentsOf(patient);
  await patient.app.post(`/companion/assignments/${id}/submit`, { answers: { spo2: 79 } });
  const { archivedRecordId } = await owner.post(`/assignments/${id}/correct`, {
    answers: { spo2: 97 },
    reason: 'Digits swapped',
  });
  expect(await owner.getAll(`/records/${archivedRecordId}/versions`)).toMatchObject([
    { kind: 'edited', byName: 'Dr Lin', content: { body: expect.stringContaining('Oxygen: 97') } },
    { kind: 'created', byName: null, content: { body: expect.stringContaining('Oxygen: 79') } },
  ]);
});

test('a record stored by 0.1.0 has its present state as its first version', async () => {
  const { owner } = await upgradeAfter(() => {});
  const timelines = await Promise.all(
    (await owner.getAll('/patients')).map(({ id }) => owner.getAll(`/patients/${id}/records`)),
  );
  const { id, medications, authorName } = timelines.flat().find(({ origin }) => !origin);
  await owner.patch(`/records/${id}`, { medications: 'Edoxaban' });
  expect(await owner.getAll(`/records/${id}/versions`)).toMatchObject([
    { kind: 'edited', content: { medications: 'Edoxaban' } },
    { kind: 'created', byName: authorName, content: { medications } },
  ]);
});

test('the upgrade marks filed advice that was withdrawn, and ties an episode to its record', async () => {
  let filed;
  const { owner } = await upgradeAfter(async ({ execute }) => {
    const [reply] = await execute(
      "SELECT * FROM messages WHERE senderKind <> 'patient' AND kind = 'message'",
    );
    const { id, studioId, patientId, threadId, seq, senderName, text, sentAt } = reply;
    filed = { id, patientId, text: `${senderName}: [withdrawn] ${text}` };
    const origin = {
      kind: 'consultation',
      threadId,
      seq,
      summary: 'Rest',
      lines: [{ seq, senderName, text }],
    };
    await execute('UPDATE messages SET withdrawnAt = sentAt WHERE id = ?', [id]);
    await execute(
      `INSERT INTO records (id, studioId, patientId, date, type, symptoms, medications, body, origin,
       fieldTimes, createdAt) VALUES (?, ?, ?, '2024-05-06', 'note', '', '', ?, ?, '{}', ?)`,
      [id, studioId, patientId, `Rest\n${senderName}: ${text}`, JSON.stringify(origin), sentAt],
    );
    await execute(
      `INSERT INTO episodes (id, studioId, patientId, threadId, firstSeq, opening, summary, startedAt,
       closedAt, closedByName) VALUES (?, ?, ?, ?, 99, '', 'Rest', ?, ?, 'Dr Lin')`,
      [id, studioId, patientId, threadId, sentAt, sentAt],
    );
  });
  expect(await owner.get(`/records/${filed.id}`)).toMatchObject({
    body: `Rest\n${filed.text}`,
    origin: { lines: [{ withdrawnAt: expect.any(String) }] },
  });
  await owner.patch(`/records/${filed.id}`, { summary: 'Walk' });
  expect((await owner.getAll(`/patients/${filed.patientId}/episodes`))[0].summary).toBe('Walk');
});
