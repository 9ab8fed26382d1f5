// What is wrong in a file is marked, under a name and with a reason, and then no longer counts.
import { randomUUID } from 'node:crypto';
import { bp, clinicWithPatient } from '../support/concerns.js';
import { codeOf, refusalOf } from '../support/expectations.js';
import { QUESTIONS } from '../support/followUps.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

const SLIP = { reason: 'Typed 182 for 128' };

async function openFile() {
  const clinic = await clinicWithPatient(server);
  const { threadId } = await clinic.patient.write('Good morning');
  const file = `/patients/${clinic.patient.id}`;
  return {
    ...clinic,
    file,
    thread: `/consultations/${threadId}`,
    context: () => clinic.owner.get(`${file}/consultation-context`),
  };
}

test('a retracted reading stays in the list, leaves the chart and context, and closes its concern', async () => {
  const { owner, nurse, patient, file, context } = await openFile();
  const right = await patient.upload(bp(128, 80));
  server.passTime({ minutes: 1 });
  const upload = { ...bp(182, 80), id: randomUUID() };
  await patient.upload(upload);
  const [concern] = await patient.concerns();

  const retracted = await nurse.post(`/readings/${upload.id}/retract`, SLIP);

  expect(retracted).toMatchObject({
    systolic: 182,
    retractedAt: expect.any(String),
    retractedByName: 'Nurse Wu',
    retractionReason: SLIP.reason,
  });
  expect(await owner.getAll(`${file}/readings`)).toMatchObject([retracted, right]);
  expect((await owner.get(`${file}/readings/trend?kind=bp&days=7`)).points).toMatchObject([
    { systolic: 128 },
  ]);
  expect((await context()).readings).toMatchObject([{ id: right.id }]);
  expect(await patient.concerns()).toEqual([]);
  expect(await owner.get(`/concerns/${concern.id}`)).toMatchObject({
    outcome: 'retracted',
    resolvedByName: 'Nurse Wu',
    note: SLIP.reason,
  });

  // The patient's app repeats its upload: that revives nothing, and shows it no staff note.
  expect(JSON.stringify(await patient.upload(upload))).not.toMatch(/Nurse|Typed/);
  expect(await patient.concerns()).toEqual([]);
});

test.each([
  ['records', { date: '2024-05-06', type: 'visit' }],
  ['readings', bp(120, 80)],
])(
  'retracting one of the %s needs a reason, which only its writer can mend',
  async (list, body) => {
    const { owner, nurse, patient, file, addMember } = await openFile();
    const path = `/${list}/${(await owner.post(`${file}/${list}`, body)).id}/retract`;
    expect((await refusalOf(nurse.post(path, { reason: ' ' }))).fields).toHaveProperty('reason');
    const first = await nurse.post(path, SLIP);
    server.passTime({ minutes: 1 });
    const retractors = async () =>
      (await owner.getAll(`/audit?patientId=${patient.id}&action=retracted`)).map(
        one => one.userName,
      );

    const namesake = await addMember();
    for (const colleague of [owner, namesake]) {
      expect(await refusalOf(colleague.post(path, { reason: 'Another' }))).toMatchObject({
        code: 'already_retracted',
        name: 'Nurse Wu',
      });
    }
    for (const member of [owner, nurse]) expect(await member.post(path, SLIP)).toEqual(first);
    expect(await retractors()).toEqual(['Nurse Wu']);

    await nurse.post(path, { reason: 'Mended' });
    expect(await owner.getAll(`${file}/${list}`)).toEqual([
      { ...first, retractionReason: 'Mended' },
    ]);
    expect(await retractors()).toEqual(['Nurse Wu', 'Nurse Wu']);
  },
);

test('a mended reason reaches the concern that the retraction closed', async () => {
  const { owner, nurse, patient } = await openFile();
  const { id } = await patient.upload(bp(182, 80));
  const [concern] = await patient.concerns();
  await nurse.post(`/readings/${id}/retract`, { reason: 'Wrong pateint' });
  await nurse.post(`/readings/${id}/retract`, { reason: 'Wrong patient' });
  expect((await owner.get(`/concerns/${concern.id}`)).note).toBe('Wrong patient');
});

test('a birth date cannot pass the earliest standing entry, on the studio’s calendar', async () => {
  const { owner, patient, file } = await openFile();
  const record = await owner.post(`${file}/records`, { date: '2020-01-10', type: 'event' });
  const reading = await patient.upload({ ...bp(120, 80), measuredAt: '2021-01-09T16:00:00Z' });
  const bornOn = birthDate => owner.patch(file, { birthDate });
  const refusedFor = date => ({
    code: 'birth_after_entry',
    date,
    fields: { birthDate: expect.stringContaining(date) },
  });

  expect(await refusalOf(bornOn('2022-01-01'))).toMatchObject(refusedFor('2020-01-10'));
  await bornOn('2020-01-10');
  await owner.post(`/records/${record.id}/retract`, SLIP);
  expect(await refusalOf(bornOn('2021-01-11'))).toMatchObject(refusedFor('2021-01-10'));
  await bornOn('2021-01-10');
  await owner.post(`/readings/${reading.id}/retract`, SLIP);
  expect((await bornOn('2022-01-01')).birthDate).toBe('2022-01-01');
});

test('a retracted record leaves the context and takes no edit, except the repeat of one it had', async () => {
  const { owner, nurse, file, context } = await openFile();
  const add = (date, medications) =>
    owner.post(`${file}/records`, { date, type: 'visit', medications });
  await add('2024-05-06', 'Apixaban');
  const record = `/records/${(await add('2024-05-07', 'Warfarin')).id}`;
  const edit = { symptoms: 'Tired', editedAt: '2024-05-08T00:00:00Z' };
  await nurse.patch(record, edit);

  await owner.post(`${record}/retract`, { reason: 'Wrong patient' });

  expect((await context()).medications.text).toBe('Apixaban');
  expect((await owner.getAll(`${file}/records`))[0]).toMatchObject({
    medications: 'Warfarin',
    retractionReason: 'Wrong patient',
  });
  expect(await codeOf(nurse.patch(record, { symptoms: 'Dizzy' }))).toBe('record_retracted');
  expect((await nurse.patch(record, edit)).symptoms).toBe('Tired');
});

test('what a form filed is retracted by correcting or voiding the form, and stays readable', async () => {
  const { owner, patient, file } = await openFile();
  const template = await owner.post('/templates', { title: 'Check', questions: QUESTIONS });
  const { id } = await patient.answer(template, { sys: 182, dia: 80 });
  const [note] = await owner.getAll(`${file}/records`);
  const [reading] = await owner.getAll(`${file}/readings`);
  expect(await codeOf(owner.post(`/records/${note.id}/retract`, SLIP))).toBe('filed_by_form');
  expect(await codeOf(owner.post(`/readings/${reading.id}/retract`, SLIP))).toBe('filed_by_form');

  await owner.post(`/assignments/${id}/correct`, { answers: { sys: 128, dia: 80 }, ...SLIP });
  await owner.post(`/assignments/${id}/correct`, {
    answers: { sys: 182, dia: 80 },
    reason: 'No slip',
  });
  await owner.post(`/assignments/${id}/void`, { reason: 'Her husband’s' });

  expect(await owner.getAll(`${file}/readings`)).toEqual([]);
  const kept = (await owner.getAll(`${file}/readings?withReplaced=true`)).map(
    ({ systolic, retractionReason }) => `${systolic} ${retractionReason}`,
  );
  expect(kept.sort()).toEqual(['128 No slip', '182 Her husband’s', `182 ${SLIP.reason}`]);
  expect((await owner.get(`${file}/readings/trend?kind=bp&days=7`)).points).toEqual([]);
});

test('nothing can be dated before the patient’s birth, on the studio’s calendar', async () => {
  const { owner, patient, file } = await openFile();
  const refusedField = async call => {
    const { code, fields } = await refusalOf(call);
    return [code, ...Object.keys(fields)].join(' ');
  };
  const add = date => owner.post(`${file}/records`, { date, type: 'event' });
  const { id } = await add('1950-03-05');
  expect(await refusedField(add('1950-03-04'))).toBe('before_birth date');
  expect(await refusedField(owner.patch(`/records/${id}`, { date: '1950-03-04' }))).toBe(
    'before_birth date',
  );
  expect(
    await refusedField(
      owner.post(`${file}/readings`, { ...bp(120, 80), date: '1950-03-04', time: '23:59' }),
    ),
  ).toBe('before_birth date');
  const upload = measuredAt => patient.upload({ ...bp(120, 80), measuredAt });
  await upload('1950-03-04T16:00:00Z');
  expect(await refusedField(upload('1950-03-04T15:59:00Z'))).toBe('before_birth measuredAt');
});

test('filed advice that is withdrawn afterwards is marked in every record that quotes it', async () => {
  const { owner, file, thread } = await openFile();
  const reply = text => owner.post(`${thread}/replies`, { text });
  const [wrong, right] = [await reply('Double the dose'), await reply('Rest today')];
  await owner.post(`${thread}/records`, { messageIds: [wrong.id, right.id] });
  await owner.post(`${thread}/records`, { messageIds: [wrong.id] });

  const { withdrawnAt } = await owner.post(`/messages/${wrong.id}/withdraw`);

  const records = await owner.getAll(`${file}/records`);
  expect(records.map(({ body }) => body).sort()).toEqual([
    'Dr Lin: [withdrawn] Double the dose',
    'Dr Lin: [withdrawn] Double the dose\nDr Lin: Rest today',
  ]);
  expect(records.map(({ origin }) => origin.lines[0].withdrawnAt)).toEqual([
    withdrawnAt,
    withdrawnAt,
  ]);
});
