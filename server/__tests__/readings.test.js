import { createClinic } from './support/clinic.js';
import { codeOf, eventually } from './support/expectations.js';
import { serverForThisFile } from './support/testServer.js';

const server = serverForThisFile();

test('a flagged reading alerts members without patient details', async () => {
  const { owner, addLinkedPatient } = await createClinic(server);
  const { id: patientId, app } = await addLinkedPatient();
  await owner.patch('/me', { pushToken: 'token' });
  const live = await server.listen(owner);
  await app.post('/companion/readings', { kind: 'spo2', spo2: 94 });
  const { id: readingId } = await app.post('/companion/readings', { kind: 'spo2', spo2: 93 });
  await eventually(() =>
    expect(live.heard('push')).toEqual([
      { text: { en: 'New consultation', zh: '新咨询' }, data: { patientId, readingId } },
    ]),
  );
});

test.each([
  ['2150-01-01T00:00:00Z', 'future_date'],
  ['0000-01-01T00:00:00+08:00', 'invalid'],
])('a reading measured at %s is refused', async (measuredAt, code) => {
  const { app } = await (await createClinic(server)).addLinkedPatient();
  expect(
    await codeOf(app.post('/companion/readings', { kind: 'spo2', spo2: 97, measuredAt })),
  ).toBe(code);
});
