import { createClinic, signIn } from '../support/clinic.js';
import { codeOf, eventually, refusalOf } from '../support/expectations.js';
import { serverForThisFile } from '../support/testServer.js';

const pushed = [];
const server = serverForThisFile({
  pushGateway: { send: (devices, notification) => pushed.push({ devices, notification }) },
});

test('a flagged reading alerts the members who have alerts on, without patient details', async () => {
  const { owner, addMember, addLinkedPatient } = await createClinic(server);
  const { id: patientId, app } = await addLinkedPatient();
  await owner.patch('/me', { pushToken: 'token', notifications: { chat: false } });
  const wardComputer = await signIn(server, { email: owner.user.email });
  await wardComputer.patch('/me', { pushToken: 'signed out on another device' });
  await wardComputer.post('/auth/sign-out');
  await addMember({ pushToken: 'switched off', notifications: { readings: false } });
  await (await addMember({ pushToken: 'signed out' })).post('/auth/sign-out');
  const live = await server.listen(owner);
  await app.post('/companion/readings', { kind: 'spo2', spo2: 94 });
  const { id: readingId } = await app.post('/companion/readings', { kind: 'spo2', spo2: 93 });
  await eventually(() => expect(live.heard('reading:flagged')).toMatchObject([{ id: readingId }]));
  await eventually(() =>
    expect(pushed).toEqual([
      {
        devices: [{ userId: owner.user.id, pushToken: 'token' }],
        notification: {
          text: { en: 'New consultation', zh: '新咨询' },
          data: { patientId, readingId },
        },
      },
    ]),
  );
});

test('a typed time and a chart’s days are the studio’s', async () => {
  server.setTime('2031-03-10T09:00:00+08:00');
  const { owner, addPatient } = await createClinic(server);
  const readings = `/patients/${(await addPatient()).id}/readings`;
  const enter = (date, time) => owner.post(readings, { kind: 'spo2', spo2: 97, date, time });
  const refusedField = async (...when) => Object.keys((await refusalOf(enter(...when))).fields);

  await enter('2031-03-03', '23:59');
  await enter('2031/3/4', '0:00');
  await enter('2031-03-10', '09:00');
  expect(await refusedField('2031-03-10', '09:02')).toEqual(['time']);
  expect(await refusedField('2031-03-11', '08:00')).toEqual(['date']);
  expect(await refusedField('2031-03-09')).toEqual(['time']);

  expect((await owner.get(`${readings}/trend?kind=spo2&days=7`)).points).toEqual([
    { measuredAt: '2031-03-10T01:00:00.000Z', spo2: 97 },
    { measuredAt: '2031-03-03T16:00:00.000Z', spo2: 97 },
  ]);
  expect((await owner.get(`${readings}/trend?kind=bp&days=7`)).points).toEqual([]);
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
