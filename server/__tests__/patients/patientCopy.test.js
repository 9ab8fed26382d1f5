import { randomUUID } from 'node:crypto';
import { searchMatcher } from '../../../rules/patientSearch.js';
import { createClinic } from '../support/clinic.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

const idIn = part => part + randomUUID().slice(part.length);

test('a part’s version changes with each change to its patients, and with no other', async () => {
  const { owner, addPatient } = await createClinic(server);
  const [, first, second] = await Promise.all(
    ['00', 'af', 'af'].map(part => addPatient({ id: idIn(part) })),
  );
  const tag = await owner.post('/tags', { name: 'High risk' });
  const changes = [
    () => owner.patch(`/patients/${first.id}`, { tagIds: [tag.id] }),
    () => server.client().post('/companion/link', second),
    () => owner.post(`/patients/${second.id}/invite-code`),
    () => owner.delete(`/patients/${first.id}`, { confirmName: first.name }),
    () => addPatient({ id: idIn('af') }),
  ];
  const seen = [(await owner.get('/patient-copy')).versions];
  for (const change of changes) {
    server.passTime({ minutes: 1 });
    await change();
    seen.push((await owner.get('/patient-copy')).versions);
  }

  expect(new Set(seen.map(versions => versions.af)).size).toBe(seen.length);
  expect(new Set(seen.map(versions => versions['00'])).size).toBe(1);
});

test('rows cover their range of parts to both ends, with search keys and without secrets', async () => {
  const { owner, addPatient } = await createClinic(server);
  const ids = ['0ff', '100', '1ff', '200'].map(idIn);
  for (const id of ids) await addPatient({ id, name: '曾小贤', idNumber: 'E12345678' });

  const rows = await owner.getAll('/patient-copy/rows?from=10&to=1f');

  expect(rows.map(({ id }) => id)).toEqual(ids.slice(1, 3));
  expect(Object.keys(rows[0])).not.toContain('idNumber');
  expect(Object.keys(rows[0])).not.toContain('inviteCode');
  const finds = typed => searchMatcher(typed)(rows[0].searchKeys);
  expect(['小贤', 'zengxiao', 'ZXX', '1234', 'ceng', '123'].filter(finds)).toHaveLength(4);
});
