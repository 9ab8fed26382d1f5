import { randomUUID } from 'node:crypto';
import { refusalOf } from '../support/expectations.js';
import { createWorld } from '../support/samples.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

test('the later edit of each field wins, and a fast clock does not win for ever', async () => {
  const world = await createWorld(server);
  const edit = async changes => world.owner.patch(`/records/${(await world.record()).id}`, changes);
  await edit({ symptoms: 'Later', editedAt: '2024-05-07T10:00:00Z' });
  expect(
    await edit({ symptoms: 'Earlier', rhythm: 'sinus', editedAt: '2024-05-07T09:00:00Z' }),
  ).toMatchObject({ symptoms: 'Later', rhythm: 'sinus' });
  await edit({ symptoms: 'Fast clock', editedAt: '2150-01-01T00:00:00Z' });
  server.passTime({ minutes: 1 });
  expect(await edit({ symptoms: 'Now' })).toMatchObject({ symptoms: 'Now' });
});

test('a patient’s fields follow the same rule, in either order of arrival', async () => {
  const { owner, addPatient } = await createWorld(server);
  const edits = [
    { name: 'Li Na', chadsVasc: 1, editedAt: '2024-05-07T09:00:00Z' },
    { phone: '13900007777', chadsVasc: null, editedAt: '2024-05-07T10:00:00Z' },
  ];
  for (const order of [edits, edits.toReversed()]) {
    const { id } = await addPatient();
    for (const edit of order) await owner.patch(`/patients/${id}`, edit);
    expect(await owner.get(`/patients/${id}`)).toMatchObject({
      name: 'Li Na',
      phone: '13900007777',
      chadsVasc: null,
    });
  }
});

test('a missing picture is refused by its field, and a missing patient without one', async () => {
  const world = await createWorld(server);
  const add = (patientId, fields) =>
    refusalOf(
      world.owner.post(`/patients/${patientId}/records`, {
        date: '2024-05-06',
        type: 'ecg',
        ...fields,
      }),
    );
  const withPicture = await add((await world.patient()).id, {
    attachmentUrl: `/images/${randomUUID()}`,
  });
  expect(withPicture).toMatchObject({
    code: 'not_found',
    fields: { attachmentUrl: expect.any(String) },
  });
  expect(await add(randomUUID())).toEqual({
    status: 404,
    code: 'not_found',
    message: expect.any(String),
  });
});
