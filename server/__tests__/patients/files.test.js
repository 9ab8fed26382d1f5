import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import difference from 'lodash/difference.js';
import { createClinic } from '../support/clinic.js';
import { codeOf, eventually, refusalOf } from '../support/expectations.js';
import { createFullWorld } from '../support/samples.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

describe('search', () => {
  let clinic;
  beforeAll(async () => {
    clinic = await createClinic(server);
    await clinic.addPatient({ name: '张伟', phone: '13800001234' });
    await clinic.addPatient({ name: '曾小明', phone: '010-6552 9988' });
    await clinic.addPatient({ name: "Zoë O'Neil", phone: '+44 20 7946 0018' });
  });

  test.each([
    ['伟', ['张伟']],
    ['Zhang Wei', ['张伟']],
    ['ZXM', ['曾小明']],
    ['zeng', ['曾小明']],
    ['１２３４', ['张伟']],
    ['+86 138 0000 1234', ['张伟']],
    ['1380', []],
    ['zoe', ["Zoë O'Neil"]],
    ["o'neil", ["Zoë O'Neil"]],
    ['%', []],
    ['\\', []],
    [':studioId', []],
  ])('%s finds %j', async (q, names) => {
    const { items } = await clinic.owner.get(`/patients?${new URLSearchParams({ q })}`);
    expect(items.map(({ name }) => name)).toEqual(names);
  });

  test('pages run in pinyin order', async () => {
    const first = await clinic.owner.get('/patients?limit=2');
    const rest = await clinic.owner.get(`/patients?limit=2&cursor=${first.nextCursor}`);
    expect([...first.items, ...rest.items].map(({ name }) => name)).toEqual([
      '曾小明',
      '张伟',
      "Zoë O'Neil",
    ]);
    expect(rest.nextCursor).toBeNull();
  });
});

test('messy input is stored clean, and impossible input is explained by field', async () => {
  const { addPatient } = await createClinic(server);
  expect(
    await addPatient({
      name: ' Li \n Na ',
      birthDate: '1949/12/31',
      phone: '+86 １３９-0000-5678',
      idNumber: '110105 19491231 002x',
      chadsVasc: '0',
    }),
  ).toMatchObject({
    name: 'Li Na',
    birthDate: '1949-12-31',
    phone: '13900005678',
    idNumber: '11010519491231002X',
    chadsVasc: 0,
  });
  const wrong = { birthDate: '1950-02-30', idNumber: '110105194912310021', chadsVasc: 10 };
  expect(Object.keys((await refusalOf(addPatient(wrong))).fields)).toEqual(Object.keys(wrong));
  expect(await codeOf(addPatient({ birthDate: '2190-01-01' }))).toBe('future_date');
});

test('a studio has one diagnosis per term or label', async () => {
  const { owner } = await createClinic(server);
  const idOf = async label => (await owner.post('/diagnoses', { label })).id;
  expect(await idOf('房颤')).toBe(await idOf(' afib '));
  expect(await idOf('Gout')).toBe(await idOf('GOUT'));
  expect((await owner.get('/diagnoses')).items).toHaveLength(2);
  expect((await owner.get('/diagnoses?q=I48.9')).items).toMatchObject([
    { id: await idOf('AF'), conceptId: 'af' },
  ]);
});

test('a tag filters patients until it is deleted', async () => {
  const { owner, addPatient } = await createClinic(server);
  const tag = await owner.post('/tags', { name: 'High risk' });
  const { id } = await addPatient({ tagIds: [tag.id] });
  await addPatient();
  expect(await codeOf(owner.post('/tags', { name: 'HIGH RISK' }))).toBe('tag_name_taken');
  expect((await owner.get(`/patients?tag=${tag.id}`)).items).toMatchObject([{ id }]);
  await owner.delete(`/tags/${tag.id}`);
  expect((await owner.get(`/patients/${id}`)).tagIds).toEqual([]);
});

const MAY_KEEP_BARE_ID = ['auditEntries', 'auditFiles'];

/** The tables in which any row of the studio holds one of these texts. */
async function tablesMentioning({ studio }, ...texts) {
  const found = [];
  for (const [name, table] of Object.entries(server.tablesFor({ studio }))) {
    const rows = JSON.stringify(await table.findAll({}));
    if (texts.some(text => rows.includes(text))) found.push(name);
  }
  return found;
}

test('deleting needs the name, and leaves no row or image of the patient', async () => {
  const world = await createFullWorld(server);
  const { id, name, phone, app } = await world.patient();
  const { url } = await world.patientImage();
  const imageFiles = async () =>
    (await fs.readdir(path.join(server.settings.dataDir, 'images'))).filter(file =>
      file.startsWith(path.basename(url)),
    );
  const remove = confirmName => world.owner.delete(`/patients/${id}`, { confirmName });
  expect(await codeOf(remove('Someone else'))).toBe('name_mismatch');
  expect(await imageFiles()).not.toEqual([]);

  await remove(name);

  expect(difference(await tablesMentioning(world, id), MAY_KEEP_BARE_ID)).toEqual([]);
  expect(await tablesMentioning(world, name, phone)).toEqual([]);
  await eventually(async () => expect(await imageFiles()).toEqual([]));
  expect(await codeOf(app.get('/companion/messages'))).toBe('not_signed_in');
});

test('a late repeat of the request that added a patient does not bring them back', async () => {
  const clinic = await createClinic(server);
  const id = randomUUID();
  await clinic.addPatient({ id });
  await clinic.owner.delete(`/patients/${id}`, { confirmName: 'zhangwei' });
  expect(await tablesMentioning(clinic, id)).not.toContain('requests');
  expect(await codeOf(clinic.addPatient({ id }))).toBe('not_found');
});

test('a search pages through each match once, and honours the filters', async () => {
  const { owner, addPatient } = await createClinic(server);
  const tag = await owner.post('/tags', { name: 'Warfarin' });
  await addPatient({ name: '王伟', tagIds: [tag.id] });
  for (const name of ['张伟', '陈伟', '吴文武', '李娜']) await addPatient({ name });
  const { id } = await addPatient({ name: '万平' });
  await owner.patch(`/patients/${id}`, { status: 'archived' });
  async function namesFor(query, cursor) {
    const { items, nextCursor } = await owner.get(
      `/patients?${query}&limit=1${cursor ? `&cursor=${cursor}` : ''}`,
    );
    return [
      ...items.map(({ name }) => name),
      ...(nextCursor ? await namesFor(query, nextCursor) : []),
    ];
  }
  expect(await namesFor('q=w')).toEqual(['王伟', '陈伟', '张伟', '吴文武']);
  expect(await namesFor(`q=w&tag=${tag.id}`)).toEqual(['王伟']);
  expect(await namesFor('q=w&status=archived')).toEqual(['万平']);
  expect(await namesFor('q=1234')).toEqual(['陈伟', '李娜', '王伟', '吴文武', '张伟']);
  await addPatient({ name: 'Bed 34', phone: '13900005678' });
  expect((await namesFor('q=34')).slice(4)).toEqual(['张伟', 'Bed 34']);
});

test('the counts follow adding, archiving, restoring and deleting', async () => {
  const { owner, addPatient } = await createClinic(server);
  const counts = async () => Object.values(await owner.get('/patients/counts'));
  expect(await Promise.all([counts(), counts()])).toEqual([
    [0, 0],
    [0, 0],
  ]);
  const { id, name } = await addPatient();
  expect(await counts()).toEqual([1, 0]);
  await owner.patch(`/patients/${id}`, { status: 'archived' });
  expect(await counts()).toEqual([0, 1]);
  await owner.patch(`/patients/${id}`, { status: 'active' });
  expect(await counts()).toEqual([1, 0]);
  await owner.delete(`/patients/${id}`, { confirmName: name });
  expect(await counts()).toEqual([0, 0]);
});

test('the same ID number, or the same name and birth date, is a possible duplicate', async () => {
  const { owner, addPatient } = await createClinic(server);
  const { id } = await addPatient({ idNumber: 'E12345678' });
  await owner.patch(`/patients/${id}`, { status: 'archived' });
  const reasonsFor = async body =>
    (
      await owner.post('/patients/duplicates', { name: 'Li Na', birthDate: '1950-03-05', ...body })
    ).items.map(({ reason }) => reason);
  expect(await reasonsFor({})).toEqual([]);
  expect(await reasonsFor({ name: 'Zhang Wei', birthDate: '1950-03-06' })).toEqual([]);
  expect(await reasonsFor({ name: 'ZHANGWEI' })).toEqual(['nameAndBirthDate']);
  expect(await reasonsFor({ name: 'Zhang Wei', idNumber: 'e 1234 5678' })).toEqual(['idNumber']);
  expect(await reasonsFor({ name: 'Zhang Wei', exceptId: id })).toEqual([]);
});

test('a renamed diagnosis keeps its code and its patients, until it is removed', async () => {
  const { owner, addPatient } = await createClinic(server);
  const [af, gout] = [
    await owner.post('/diagnoses', { label: 'AF' }),
    await owner.post('/diagnoses', { label: 'Gout' }),
  ];
  const patient = await addPatient({ diagnosisIds: [af.id] });
  const rename = ({ id }, label) => owner.patch(`/diagnoses/${id}`, { label });

  expect(await rename(af, 'AFib')).toMatchObject({ label: 'AFib', code: 'I48.9' });
  expect(await rename(af, 'AF, any type')).toMatchObject({ label: 'AF, any type', code: 'I48.9' });
  for (const label of ['房颤', 'af, ANY type']) {
    expect(await codeOf(rename(gout, label))).toBe('diagnosis_name_taken');
    expect((await owner.post('/diagnoses', { label })).id).toBe(af.id);
  }
  expect(await rename(gout, 'HTN')).toMatchObject({ label: 'Hypertension', code: 'I10' });

  expect((await owner.get(`/diagnoses/${af.id}`)).patientCount).toBe(1);
  await owner.delete(`/diagnoses/${af.id}`);
  expect((await owner.get(`/patients/${patient.id}`)).diagnosisIds).toEqual([]);
});
