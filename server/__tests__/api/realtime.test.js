import { once } from 'node:events';
import { createClinic, signIn } from '../support/clinic.js';
import { eventually } from '../support/expectations.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

test('a socket needs a member’s or a patient’s token', async () => {
  for (const [client, code] of [
    [server.client(), 'not_signed_in'],
    [await signIn(server), 'no_studio'],
  ]) {
    const socket = client.connect();
    expect(await once(socket, 'connect_error')).toMatchObject([{ message: code }]);
    socket.close();
  }
});

test('a message is heard by its studio and its patient alone', async () => {
  const [ours, theirs] = [await createClinic(server), await createClinic(server)];
  const patients = [
    await ours.addLinkedPatient(),
    await ours.addLinkedPatient(),
    await theirs.addLinkedPatient(),
  ];
  const clients = [ours.owner, theirs.owner, ...patients.map(({ app }) => app)];
  const listeners = await Promise.all(clients.map(client => server.listen(client)));
  for (const [index, { app }] of patients.entries()) {
    await app.post('/companion/messages', { text: `From ${index}` });
  }
  // A socket keeps order, so whoever has heard this has heard all before it.
  server.runtime.realtime.emit(
    {
      userIds: [ours.owner.user.id, theirs.owner.user.id],
      patientIds: patients.map(({ id }) => id),
    },
    'end',
    {},
  );
  await eventually(() => listeners.forEach(live => expect(live.heard('end')).toHaveLength(1)));
  expect(listeners.map(live => live.heard('message:new').map(({ text }) => text))).toEqual([
    ['From 0', 'From 1'],
    ['From 2'],
    ['From 0'],
    ['From 1'],
    ['From 2'],
  ]);
});
