// Walks every route that takes a client's id. Creating a studio is in studios.test.js.
import { randomUUID } from 'node:crypto';
import { loadRoutes } from '../routes/core/router.js';
import { createWorld, sampleOf } from './support/samples.js';
import { refusalOf } from './support/expectations.js';
import { serverForThisFile } from './support/testServer.js';

const server = serverForThisFile();

const creates = (await loadRoutes())
  .filter(route => route.creates)
  .map(({ method, path }) => `${method.toUpperCase()} ${path.replace(/:(\w+)/g, '{$1}')}`);

async function rowCounts({ studio }) {
  const scope = server.runtime.openScope({ studio });
  const counts = {};
  for (const name of Object.keys(server.runtime.database.tables)) {
    counts[name] = await scope[name].count({});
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
  expect(first.status).toBe(201);
  expect(twin).toEqual(first);
  expect(await sample.send({ body })).toEqual(first);
  expect(await rowCounts(world)).toEqual(before);

  const inUse = { status: 409, body: { code: 'id_in_use' } };
  const peer =
    sample.access === 'patient' ? (await world.addLinkedPatient()).app : await world.member();
  expect(await sample.send({ body, caller: peer })).toMatchObject(inUse);
  const elsewhere = await sampleOf(route, await createWorld(server));
  expect(await elsewhere.send({ body: { ...elsewhere.body, id } })).toMatchObject(inUse);
  expect(await refusalOf(world.owner.post('/tags', { id, name: 'Another use' }))).toMatchObject({
    status: 409,
    code: 'id_in_use',
  });
});
