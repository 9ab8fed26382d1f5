import { randomUUID } from 'node:crypto';
import { jest } from '@jest/globals';
import { Table } from '../../models/core/Table.js';
import { createClinic } from '../support/clinic.js';
import { codeOf, eventually } from '../support/expectations.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

beforeEach(() => server.setTime('2030-03-05T02:00:00Z'));
afterEach(() => jest.restoreAllMocks());

const entriesOf = async (owner, query = '') =>
  (await owner.getAll(`/audit${query}`))
    .map(({ userName, action, part }) => [userName, action, part].filter(Boolean).join(' '))
    .reverse();

function failAuditWrites() {
  const { createMany } = Table.prototype;
  return jest.spyOn(Table.prototype, 'createMany').mockImplementation(function (rows) {
    if (this.tableName === 'audit_entries') return Promise.reject(new Error('The disk is full'));
    return createMany.call(this, rows);
  });
}

test('the trail says who did what to which file and when, and nothing of its content', async () => {
  const { owner, addMember, addLinkedPatient, today } = await createClinic(server);
  const nurse = await addMember();
  const { id, app } = await addLinkedPatient();
  const { threadId } = await app.post('/companion/messages', { text: 'Black stools' });
  await nurse.get(`/consultations/${threadId}/messages`);
  await nurse.post(`/consultations/${threadId}/replies`, { text: 'Come in today' });
  const record = { id: randomUUID(), date: today(), type: 'visit', symptoms: 'Melaena' };
  await owner.post(`/patients/${id}/records`, record);
  await owner.post(`/patients/${id}/records`, record);
  await nurse.post(`/patients/${id}/readings`, { kind: 'bp', systolic: 150, diastolic: 95 });
  await owner.patch(`/patients/${id}`, { status: 'archived' });

  expect(await entriesOf(owner)).toEqual([
    'Dr Lin created details',
    'Nurse Wu opened',
    'Nurse Wu changed consultation',
    'Dr Lin changed records',
    'Nurse Wu changed readings',
    'Dr Lin archived details',
  ]);
  expect(await entriesOf(owner, '?action=opened')).toEqual(['Nurse Wu opened']);
  expect((await owner.get('/audit?limit=1')).items).toEqual([
    {
      id: expect.any(String),
      at: expect.stringMatching(/^2030-03-05T02:0/),
      userId: owner.user.id,
      userName: 'Dr Lin',
      userEmail: owner.user.email,
      action: 'archived',
      part: 'details',
      patientId: id,
      patientCount: 1,
      patient: expect.objectContaining({ id, name: 'Zhang Wei' }),
    },
  ]);
});

test('a file counts as opened once per member and period, and a list opens none', async () => {
  const { owner, studio, addMember, addPatient } = await createClinic(server);
  const nurse = await addMember();
  const { id } = await addPatient();
  const opened = () => entriesOf(owner, '?action=opened');
  await nurse.getAll('/patients');
  await nurse.get('/patient-copy');
  await nurse.getAll('/consultations');
  await nurse.getAll('/assignments');
  await nurse.get(`/assignments?patientId=${randomUUID()}`).catch(() => {});
  expect(await codeOf(nurse.get(`/patients/${randomUUID()}`))).toBe('not_found');
  expect(await opened()).toEqual([]);

  const paths = [`/patients/${id}`, `/patients/${id}/records`, `/assignments?patientId=${id}`];
  await Promise.all([...paths, ...paths].map(path => nurse.get(path)));
  const { auditEntries } = server.runtime.openScope({ studio });
  await eventually(async () => expect(await auditEntries.count({ action: 'opened' })).toBe(1));
  await owner.get(paths[2]);
  server.passTime({ minutes: 10 });
  await nurse.get(paths[1]);
  expect(await opened()).toEqual(['Nurse Wu opened', 'Dr Lin opened', 'Nurse Wu opened']);
});

test('a change and its entry commit together or not at all', async () => {
  const { owner, addPatient } = await createClinic(server);
  const { id } = await addPatient();
  expect(await codeOf(owner.delete(`/patients/${id}`, { confirmName: 'Li' }))).toBe(
    'name_mismatch',
  );
  const failing = failAuditWrites();
  expect(await codeOf(owner.patch(`/patients/${id}`, { name: 'Li Na' }))).toBe('server_error');
  failing.mockRestore();
  expect((await owner.get('/patients')).items).toMatchObject([{ name: 'Zhang Wei' }]);
  expect(await entriesOf(owner)).toEqual(['Dr Lin created details']);
});

test('an opening that could not be stored is kept, and the file stays readable', async () => {
  const { owner, addPatient } = await createClinic(server);
  const { id } = await addPatient();
  const failing = failAuditWrites();
  expect(await owner.get(`/patients/${id}`)).toMatchObject({ id });
  expect(await codeOf(owner.get('/audit'))).toBe('server_error');
  failing.mockRestore();
  expect(await entriesOf(owner, '?action=opened')).toEqual(['Dr Lin opened']);
});

test('after a deletion only the bare id is left', async () => {
  const { owner, studio, addPatient } = await createClinic(server);
  const { id, name } = await addPatient();
  await owner.get(`/patients/${id}`);
  await owner.delete(`/patients/${id}`, { confirmName: name });
  expect((await owner.get(`/audit?patientId=${id}`)).items).toMatchObject(
    ['deleted', 'opened', 'created'].map(action => ({ action, patientId: id, patient: null })),
  );
  const stored = await server.runtime.openScope({ studio }).auditEntries.findAll({});
  expect(JSON.stringify(stored)).not.toMatch(/zhang|1950-03-05|13800001234/i);
});

test('a change to many files is one entry, found under each of them', async () => {
  const { owner, addPatient } = await createClinic(server);
  const tag = await owner.post('/tags', { name: 'High risk' });
  const tagged = [await addPatient({ tagIds: [tag.id] }), await addPatient({ tagIds: [tag.id] })];
  const other = await addPatient();
  await owner.delete(`/tags/${tag.id}`);
  await owner.get(`/patients/${tagged[0].id}`);

  const [entry] = await owner.getAll('/audit?action=changed');
  expect(entry).toMatchObject({ patientId: null, patient: null, patientCount: 2 });
  const listed = await owner.getAll(`/audit/${entry.id}/patients`);
  expect(listed.map(({ patient }) => patient.id)).toEqual(tagged.map(({ id }) => id).sort());
  expect(await entriesOf(owner, `?patientId=${other.id}`)).toEqual(['Dr Lin created details']);

  const actions = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await owner.get(`/audit?patientId=${tagged[0].id}&limit=1&cursor=${cursor}`);
    actions.push(...page.items.map(({ action }) => action));
    cursor = page.nextCursor;
  }
  expect(actions).toEqual(['opened', 'changed', 'created']);
});

test('sending, exporting and stopping a form each name the patients concerned', async () => {
  const { owner, addPatient, today } = await createClinic(server);
  const [answered, silent] = [await addPatient(), await addPatient()];
  const questions = [{ id: 'bleeding', text: 'Any bleeding?', type: 'yesno' }];
  const { id: templateId } = await owner.post('/templates', { title: 'Check', questions });
  const newest = async () => (await owner.get('/audit?limit=1')).items[0];

  const audience = { type: 'all', ids: [] };
  await owner.post('/assignments', { templateId, audience, dueDate: today() });
  expect(await newest()).toMatchObject({ action: 'changed', part: 'followUps', patientCount: 2 });

  const [form] = await owner.getAll(`/assignments?patientId=${answered.id}`);
  await owner.post(`/assignments/${form.id}/submit`, { answers: { bleeding: true } });
  await owner.get(`/templates/${templateId}/export`);
  expect(await newest()).toMatchObject({ action: 'exported', patientId: answered.id });

  await owner.post(`/templates/${templateId}/stop`);
  expect(await newest()).toMatchObject({ action: 'changed', patientId: silent.id });

  failAuditWrites();
  expect(await codeOf(owner.get(`/templates/${templateId}/export`))).toBe('server_error');
});
