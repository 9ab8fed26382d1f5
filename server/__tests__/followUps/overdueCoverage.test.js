// Walks every route. One that reads assignments has to declare that overdue ones are marked first.
import { jest } from '@jest/globals';
import { UnitOfWork } from '../../models/core/UnitOfWork.js';
import { loadRoutes } from '../../routes/core/router.js';
import { markOverdue } from '../../services/followUps/overdue.js';
import { createWorld, sampleOf } from '../support/samples.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

const others = (await loadRoutes())
  .filter(({ method, before }) => method === 'get' && before !== markOverdue)
  .map(({ path }) => `GET ${path.replace(/:(\w+)/g, '{$1}')}`);

test('no other route shows the state of an assignment', async () => {
  const world = await createWorld(server);
  await server.stopJobs();
  const reading = [];
  for (const route of others) {
    const sample = await sampleOf(route, world);
    const read = jest.spyOn(UnitOfWork.prototype, 'read');
    expect((await sample.send()).status).toBe(200);
    const tables = /\b(assignments|worklist_entries)\b/;
    if (read.mock.calls.some(([{ sql }]) => tables.test(sql))) reading.push(route);
    read.mockRestore();
  }
  expect(reading).toEqual([]);
});
