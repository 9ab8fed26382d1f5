import { createClinic } from '../support/clinic.js';
import { codeOf } from '../support/expectations.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

beforeEach(() => server.setTime('2030-03-05T02:00:00Z'));

const entriesOf = async (owner, query = '') =>
  (await owner.getAll(`/audit${query}`))
    .filter(({ action }) => action !== 'created')
    .map(({ userName, action }) => `${userName} ${action}`)
    .reverse();

test('archiving and restoring are actions of their own, beside any edit that comes with them', async () => {
  const { owner, addPatient } = await createClinic(server);
  const { id } = await addPatient();
  await owner.patch(`/patients/${id}`, { status: 'archived' });
  await owner.patch(`/patients/${id}`, { status: 'active', name: 'Zhang Wen', chadsVasc: 2 });
  await owner.patch(`/patients/${id}`, { status: 'active', chadsVasc: 3 });

  expect(await entriesOf(owner)).toEqual([
    'Dr Lin archived',
    'Dr Lin changed',
    'Dr Lin restored',
    'Dr Lin changed',
  ]);
  expect(await entriesOf(owner, `?action=archived&patientId=${id}`)).toEqual(['Dr Lin archived']);
});

test('a change of tags alone is a change, and their order is none', async () => {
  const { owner, addPatient } = await createClinic(server);
  const { id } = await addPatient();
  const addTag = async name => (await owner.post('/tags', { name, color: '#006657' })).id;
  const tagIds = [await addTag('Ablation'), await addTag('Warfarin')];
  await owner.patch(`/patients/${id}`, { tagIds });
  await owner.patch(`/patients/${id}`, { tagIds: tagIds.toReversed() });
  expect(await entriesOf(owner, '?action=changed')).toEqual(['Dr Lin changed']);
});

test.each([
  ['is overtaken', { name: 'Zhang Wu', editedAt: '2030-03-05T01:00:00Z' }],
  ['repeats what is there', { name: 'Zhang Wen', status: 'active' }],
  ['is empty', {}],
])('an edit that %s is no change, but its answer opens the file', async (_case, edit) => {
  const { owner, addMember, addPatient } = await createClinic(server);
  const nurse = await addMember();
  const { id } = await addPatient();
  await owner.patch(`/patients/${id}`, { name: 'Zhang Wen' });

  expect(await nurse.patch(`/patients/${id}`, edit)).toMatchObject({ name: 'Zhang Wen' });
  expect(await entriesOf(owner)).toEqual(['Dr Lin changed', 'Nurse Wu opened']);
});

test('a conflict shows the file, and so opens it; a retraction is an action of its own', async () => {
  const { owner, addMember, addPatient } = await createClinic(server);
  const nurse = await addMember();
  const { id } = await addPatient();
  const edit = nurse.patch(`/patients/${id}`, { name: 'Li', seen: { name: 'Wang' } });
  expect(await codeOf(edit)).toBe('edit_conflict');
  expect(await entriesOf(owner)).toEqual(['Nurse Wu opened']);

  const reading = await owner.post(`/patients/${id}/readings`, { kind: 'spo2', spo2: 97 });
  await owner.post(`/readings/${reading.id}/retract`, { reason: 'Wrong patient' });
  expect(await entriesOf(owner, '?action=retracted')).toEqual(['Dr Lin retracted']);
});

test('an entry gives its member’s e-mail address, also once they have been removed', async () => {
  const { owner, addMember, addPatient } = await createClinic(server);
  const namesake = await addMember({ displayName: 'Dr Lin' });
  await namesake.get(`/patients/${(await addPatient()).id}`);
  await owner.delete(`/studio/members/${namesake.user.id}`);
  expect(await owner.getAll('/audit')).toMatchObject([
    { userName: 'Dr Lin', userEmail: namesake.user.email },
    { userName: 'Dr Lin', userEmail: owner.user.email },
  ]);
});
