// Walks every route that takes a client's id. Creating a studio is in studios.test.js.
import { randomUUID } from 'node:crypto';
import { loadRoutes } from '../../routes/core/router.js';
import { KEY_LIFETIME_DAYS } from '../../services/common/idempotency.js';
import { erase } from '../support/broadcasts.js';
import { createClinic, signIn } from '../support/clinic.js';
import { createWorld, sampleOf } from '../support/samples.js';
import { refusalOf } from '../support/expectations.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

const statusOf = Object.fromEntries(
  (await loadRoutes())
    .filter(route => route.creates)
    .map(({ method, path, status = 201 }) => [
      `${method.toUpperCase()} ${path.replace(/:(\w+)/g, '{$1}')}`,
      status,
    ]),
);
const creates = Object.keys(statusOf);

async function rowCounts({ studio }) {
  const counts = {};
  for (const [name, table] of Object.entries(server.tablesFor({ studio }))) {
    counts[name] = await table.count({});
  }
  return counts;
}

test.each(creates)('%s happens once per client id', async route => {
  const world = await createWorld(server);
  const sample = await sampleOf(route, world);
  const id = randomUUID();
  const body = { ...sample.body, id };

  const [first, twin] = await Promise.all([sample.send({ body }), sample.send({ body })]);
  const before = await rowCounts(world);
  expect(first.status).toBe(statusOf[route]);
  expect(twin).toEqual(first);
  expect(await sample.send({ body })).toEqual(first);
  expect(await rowCounts(world)).toEqual(before);

  const inUse = { status: 409, body: { code: 'id_in_use' } };
  const peer =
    sample.access === 'patient' ? (await world.addLinkedPatient()).app : await world.member();
  if (sample.access === 'owner') await world.owner.post('/studio/owner', { userId: peer.user.id });
  expect(await sample.send({ body, caller: peer })).toMatchObject(inUse);
  const elsewhere = await sampleOf(route, await createWorld(server));
  expect(await elsewhere.send({ body: { ...elsewhere.body, id } })).toMatchObject(inUse);
  expect(await refusalOf(world.owner.post('/tags', { id, name: 'Another use' }))).toMatchObject({
    status: 409,
    code: 'id_in_use',
  });
});

test('a key is kept past any retry and then deleted, while a deleted patient stays deleted', async () => {
  const clinic = await createClinic(server);
  const { idempotencyKeys } = server.tablesFor(clinic);
  const [tagId, patientId] = [randomUUID(), randomUUID()];
  await clinic.owner.post('/tags', { id: tagId, name: 'Kept' });
  await erase(clinic.owner, await clinic.addPatient({ id: patientId }));

  const keysAfter = async days => {
    server.passTime({ days });
    await server.runJobs();
    return idempotencyKeys.distinct('id', {});
  };
  expect(await keysAfter(KEY_LIFETIME_DAYS - 1)).toEqual([tagId]);
  expect(await keysAfter(2)).toEqual([]);

  const owner = await signIn(server, { email: clinic.owner.user.email });
  const patient = {
    id: patientId,
    name: 'Li',
    sex: 'F',
    birthDate: '1950-03-05',
    phone: '13800001234',
  };
  expect(await refusalOf(owner.post('/patients', patient))).toMatchObject({ code: 'not_found' });
});
