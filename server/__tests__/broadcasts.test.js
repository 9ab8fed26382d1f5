import { createClinic } from './support/clinic.js';
import { codeOf, tallyOf } from './support/expectations.js';
import { serverForThisFile } from './support/testServer.js';

const server = serverForThisFile();
const send = (member, text = 'Closed on Friday.', audience = { type: 'all' }) =>
  member.post('/broadcasts', { audience, text });

test('the audience is a union without archived, unlinked or excluded patients', async () => {
  const { owner, addPatient, addLinkedPatient } = await createClinic(server);
  const tagIds = [
    (await owner.post('/tags', { name: 'A' })).id,
    (await owner.post('/tags', { name: 'B' })).id,
  ];
  const [, excluded, archived] = [
    await addLinkedPatient({ tagIds }),
    await addLinkedPatient({ tagIds }),
    await addLinkedPatient({ tagIds }),
  ];
  await addPatient({ tagIds });
  await owner.patch(`/patients/${archived.id}`, { status: 'archived' });
  const audience = { type: 'tag', ids: tagIds, exclude: { patientIds: [excluded.id] } };
  expect(await owner.post('/broadcasts/preview', { audience })).toMatchObject({
    recipientCount: 1,
    excluded: { archived: 1, unlinked: 1 },
  });
  expect((await send(owner, '💓'.repeat(1000), audience)).recipientCount).toBe(1);
  expect(await excluded.app.getAll('/companion/broadcasts')).toEqual([]);
  expect(await codeOf(send(owner, '💓'.repeat(1001)))).toBe('invalid');
});

test('the limit of 10 holds under 20 simultaneous sends, per user and studio day', async () => {
  server.setTime('2030-03-01T23:50:00+08:00');
  const { owner, addMember, addLinkedPatient } = await createClinic(server);
  expect(await codeOf(send(owner))).toBe('empty_audience');
  await addLinkedPatient();
  expect(await tallyOf(20, () => send(owner))).toEqual({ ok: 10, broadcast_limit: 10 });
  expect((await send(await addMember())).recipientCount).toBe(1);
  server.setTime('2030-03-02T00:00:00+08:00');
  expect((await send(owner)).recipientCount).toBe(1);
});

test('a receipt only moves forward, and counts once', async () => {
  const { owner, addLinkedPatient } = await createClinic(server);
  const { app } = await addLinkedPatient();
  const { id } = await send(owner);
  const report = status => app.post(`/companion/broadcasts/${id}/receipt`, { status });
  await tallyOf(4, () => report('read'));
  expect((await report('delivered')).status).toBe('read');
  expect(await owner.get(`/broadcasts/${id}`)).toMatchObject({
    deliveredCount: 1,
    readCount: 1,
    confirmedCount: 0,
  });
});
