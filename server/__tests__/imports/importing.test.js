import { jest } from '@jest/globals';
import omit from 'lodash/omit.js';
import { Table } from '../../models/core/Table.js';
import { createClinic } from '../support/clinic.js';
import { codeOf, eventually, refusalOf } from '../support/expectations.js';
import { csvOf, longList, residentId, xlsxOf } from '../support/patientLists.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

afterEach(() => jest.restoreAllMocks());

const HEADER = ['姓名', '性别', '出生日期', '联系电话', '身份证号', '诊断', '标签'];
const importAs = (member, file) => member.upload('/patients/import', file);
const previewAs = (member, file) => member.upload('/patients/import?dryRun=true', file);
const activeCountOf = async member => (await member.get('/patients/counts')).active;

test('the preview saves nothing and foretells the import, whose patients are like any other', async () => {
  const { owner, addMember } = await createClinic(server);
  const nurse = await addMember();
  const tag = await owner.post('/tags', { name: 'High risk' });
  const live = await server.listen(owner);
  const file = await xlsxOf({
    名单: [
      HEADER,
      [
        '张伟',
        '男',
        new Date('1950-03-05'),
        13800001234,
        null,
        '房颤、AF、痛风',
        'HIGH RISK、华法林',
      ],
      ['李娜', null, null, '13900005678', '11010519491231002X', '心房颤动', null],
      ['王芳', 2, '03/05/1950', '13700004321', null, '冠心病', '随访'],
      ['张 伟', '男', '1950年3月5日', '13800009999', null, null, null],
    ],
  });

  const preview = await previewAs(nurse, file);
  expect(preview).toMatchObject({
    created: [{ row: 2 }, { row: 3, sex: 'F', birthDate: '1949-12-31' }],
    rejected: [{ row: 4, name: '王芳', problems: [{ value: '2' }, { value: '03/05/1950' }] }],
    duplicates: [{ row: 5, sameAsRow: 2, reason: 'nameAndBirthDate' }],
  });
  expect([await activeCountOf(owner), await owner.getAll('/diagnoses')]).toEqual([0, []]);

  const result = await importAs(nurse, file);
  const created = result.created.map(patient => omit(patient, 'id', 'inviteCode'));
  expect({ ...result, created }).toEqual(preview);
  expect(await activeCountOf(owner)).toBe(2);
  await eventually(() =>
    expect(live.heard('data:changed')).toContainEqual({ subjects: ['patients'] }),
  );

  const [zhang, li] = result.created;
  const diagnoses = await owner.getAll('/diagnoses');
  expect(diagnoses.map(({ label }) => label)).toEqual(['心房颤动', '痛风']);
  expect((await owner.getAll('/tags')).map(({ name }) => name)).toEqual(['High risk', '华法林']);
  const idsAt = async query => (await owner.getAll(`/patients?${query}`)).map(({ id }) => id);
  expect(await idsAt(`diagnosis=${diagnoses[0].id}`)).toEqual([li.id, zhang.id]);
  expect(await idsAt(`tag=${tag.id}`)).toEqual([zhang.id]);
  expect(await idsAt('q=zw')).toEqual([zhang.id]);
  const link = { inviteCode: li.inviteCode, birthDate: '1949-12-31' };
  expect(await server.client().post('/companion/link', link)).toHaveProperty('accessToken');
  expect(await owner.getAll(`/audit?patientId=${li.id}`)).toMatchObject([
    { action: 'imported', userName: 'Nurse Wu', patientCount: 2 },
  ]);
});

test('a patient is already there by ID number or, where either lacks one, by name and birth date', async () => {
  const { owner, addPatient } = await createClinic(server);
  const [one, two, three] = ['001', '003', '005'].map(end => residentId(`11010519500305${end}`));
  const withId = await addPatient({ name: 'Zhang Wei', idNumber: one });
  const withoutId = await addPatient({ name: 'Tom Hale' });
  await owner.patch(`/patients/${withoutId.id}`, { status: 'archived' });
  await (await createClinic(server)).addPatient({ name: 'Sam Lane' });
  const row = (name, idNumber, born = '1950-03-05') => [name, 'M', born, '13800001234', idNumber];
  const file = csvOf([
    HEADER,
    row('张伟', one),
    row('ZHANG  WEI'),
    row('Zhang Wei', two),
    row('Tom Hale', three),
    row('Tom Hale', null, '1950-03-06'),
    row('Sam Lane'),
    row('Ai Zhang', two),
  ]);

  expect(await importAs(owner, file)).toMatchObject({
    created: [{ row: 4 }, { row: 6 }, { row: 7 }],
    duplicates: [
      { row: 2, reason: 'idNumber', patientId: withId.id, isArchived: false },
      { row: 3, reason: 'nameAndBirthDate', patientId: withId.id },
      { row: 5, reason: 'nameAndBirthDate', patientId: withoutId.id, isArchived: true },
      { row: 8, reason: 'idNumber', sameAsRow: 4 },
    ],
    rejected: [],
  });
  const again = await importAs(owner, file);
  expect([again.created, again.duplicates.length]).toEqual([[], 7]);
});

test('an import that breaks off leaves whole patients, and repeats add only the rest', async () => {
  const { owner, addMember } = await createClinic(server);
  const file = csvOf(longList(450));
  const { createMany } = Table.prototype;
  let slices = 0;
  jest.spyOn(Table.prototype, 'createMany').mockImplementation(function (rows) {
    if (this.tableName === 'patient_diagnoses' && (slices += 1) === 2) throw new Error('Cut off');
    return createMany.call(this, rows);
  });
  expect(await codeOf(importAs(owner, file))).toBe('server_error');
  const first = await activeCountOf(owner);
  expect(first).toBeGreaterThan(0);

  const repeats = await Promise.all([importAs(owner, file), importAs(await addMember(), file)]);
  expect(first + repeats[0].created.length + repeats[1].created.length).toBe(450);
  const patients = await owner.getAll('/patients');
  expect(new Set(patients.map(({ name }) => name)).size).toBe(450);
  expect(patients.map(({ diagnosisIds }) => diagnosisIds.length)).toEqual(Array(450).fill(1));
  const entries = await owner.getAll('/audit?action=imported');
  expect(entries.reduce((total, { patientCount }) => total + patientCount, 0)).toBe(450);
});

test('20,000 rows are taken and one more is not', async () => {
  const { owner } = await createClinic(server);
  const rows = longList(20001);
  expect((await previewAs(owner, csvOf(rows.slice(0, -1)))).created).toHaveLength(20000);
  expect(await refusalOf(importAs(owner, csvOf(rows)))).toMatchObject({
    status: 413,
    code: 'import_too_many_rows',
    max: 20000,
  });
  expect(await codeOf(importAs(owner, Buffer.alloc(10 * 2 ** 20 + 1, 'a')))).toBe('too_large');
  expect(await activeCountOf(owner)).toBe(0);
});

test('a small workbook that describes a vast sheet is refused, and the server goes on', async () => {
  const { owner } = await createClinic(server);
  const farCell = [...Array(16000).fill(null), 'x'];
  const file = await xlsxOf({ List: [...longList(1), ...Array(20000).fill([]), farCell] });
  expect(await codeOf(importAs(owner, file))).toBe('import_too_big_unpacked');
  expect((await importAs(owner, csvOf(longList(1)))).created).toHaveLength(1);
});

test('reasons come in the caller’s language', async () => {
  const { owner } = await createClinic(server);
  owner.http.defaults.headers['Accept-Language'] = 'zh-CN';
  const { rejected } = await previewAs(
    owner,
    Buffer.from('姓名,性别,年龄,电话\n张伟,男,80,13800001234'),
  );
  expect(rejected[0].problems).toEqual([
    {
      field: 'birthDate',
      value: '',
      code: 'only_age',
      message: '只有年龄不够，请补充出生日期或身份证号',
    },
  ]);
});

test('imported patients join the follow-ups that follow their tag', async () => {
  const { owner, today } = await createClinic(server);
  const tag = await owner.post('/tags', { name: '华法林' });
  const questions = [{ id: 'inr', text: 'INR', type: 'number' }];
  const { id: templateId } = await owner.post('/templates', { title: 'INR', questions });
  const audience = { type: 'tag', ids: [tag.id] };
  await owner.post('/assignments', { templateId, audience, dueDate: today(), follows: true });
  const row = (name, tags) => [name, '男', '1950-03-05', '13800001234', null, null, tags];
  const { created } = await importAs(owner, csvOf([HEADER, row('张伟', '华法林'), row('赵强')]));
  expect(await owner.getAll('/assignments')).toMatchObject([{ patientId: created[0].id }]);
  expect(await owner.get('/worklist/counts')).toMatchObject({ dueSoon: 1, unscheduled: 1 });
});

test('the sheet of invite codes leaves out linked patients, runs no formula and is audited', async () => {
  const { owner, addPatient, addLinkedPatient } = await createClinic(server);
  const waiting = await addPatient({ name: '=Zhang', phone: '010-62345678' });
  const ids = [(await addLinkedPatient()).id, waiting.id];
  const code = waiting.inviteCode.replace(/.{3}/, '$& ');
  expect(await owner.post('/patients/invite-codes', { ids })).toBe(
    `"Name","Phone","Invite code"\r\n"'=Zhang","010 6234 5678","${code}"\r\n`,
  );
  const link = { inviteCode: code, birthDate: waiting.birthDate };
  expect(await server.client().post('/companion/link', link)).toHaveProperty('accessToken');
  expect(await owner.getAll('/audit?action=exported')).toMatchObject([
    { part: 'inviteCodes', patientId: waiting.id },
  ]);
});
