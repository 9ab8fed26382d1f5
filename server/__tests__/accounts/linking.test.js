import times from 'lodash/times.js';
import { createClinic } from '../support/clinic.js';
import { codeOf, eventually, tallyOf } from '../support/expectations.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();
const link = ({ inviteCode, birthDate }) =>
  server.client().post('/companion/link', { inviteCode, birthDate });

test('a code needs the birth date, survives edits and works once', async () => {
  const { owner, addPatient } = await createClinic(server);
  const patient = await addPatient();
  await owner.patch(`/patients/${patient.id}`, { name: 'Zhang Wen' });
  expect(await codeOf(link({ ...patient, birthDate: '1950-03-06' }))).toBe('wrong_link_details');
  const typed = { inviteCode: ` ${patient.inviteCode.toLowerCase()}`, birthDate: '1950年3月5日' };
  expect(await tallyOf(3, () => link(typed))).toEqual({ ok: 1, wrong_link_details: 2 });
});

test('a new code signs the old phone out', async () => {
  const { owner, addLinkedPatient } = await createClinic(server);
  const { id, app } = await addLinkedPatient();
  const { socket } = await server.listen(app);
  const renewed = await owner.post(`/patients/${id}/invite-code`);
  expect(await codeOf(app.get('/companion/messages'))).toBe('not_signed_in');
  await eventually(() => expect(socket.connected).toBe(false));
  expect(await link(renewed)).toHaveProperty('accessToken');
});

test('successes from one address are not throttled', async () => {
  const { addPatient } = await createClinic(server);
  const patients = await Promise.all(times(60, () => addPatient()));
  expect(await tallyOf(60, index => link(patients[index]))).toEqual({ ok: 60 });
});

test('a birth date cannot be found by trying many at once', async () => {
  const { inviteCode } = await (await createClinic(server)).addPatient();
  expect(
    await tallyOf(30, year => link({ inviteCode, birthDate: `${1920 + year}-01-01` })),
  ).toEqual({ wrong_link_details: 10, too_many_requests: 20 });
});
