// Walks every staff route, and holds the audit trail to what the route really did to the database.
// A failure here asks for a line in routes/core/auditRules.js.
import omit from 'lodash/omit.js';
import xorBy from 'lodash/xorBy.js';
import { EXCEPTED_ROUTES } from '../routes/core/auditRules.js';
import { loadRoutes } from '../routes/core/router.js';
import { openingsOf } from '../services/audit/openings.js';
import { createWorld, idsIn, SAMPLED_ROUTES, sampleOf } from './support/samples.js';
import { serverForThisFile } from './support/testServer.js';

const server = serverForThisFile();

// Who got a notice is kept with the broadcast, team chat is private, and the others are derived.
const NOT_IN_THE_FILE = ['receipts', 'chatMessages', 'enrolments', 'worklistRows'];
// These change when a member merely reads a thread.
const BOOKKEEPING = ['revision', 'unreadMarks'];

/** Every row that belongs to a patient, as {patientId, id, text}. */
async function rowsOfFiles(scope) {
  const rows = [];
  for (const [table, { columns, isScoped }] of Object.entries(server.runtime.database.tables)) {
    const column = table === 'patients' ? 'id' : 'patientId';
    if (!isScoped || !columns[column] || NOT_IN_THE_FILE.includes(table)) continue;
    for (const row of await scope[table].findAll({})) {
      const text = table + JSON.stringify(omit(row, BOOKKEEPING));
      rows.push({ patientId: row[column], id: row.id, text });
    }
  }
  return rows.filter(({ patientId }) => patientId);
}

const STAFF_ROUTES = SAMPLED_ROUTES.filter(route => !/ \/(companion|auth|audit)\b/.test(route));

test('every exception names a route, and every download is an export', async () => {
  const routes = await loadRoutes();
  const nameOf = ({ method, path }) => `${method.toUpperCase()} ${path}`;
  expect(routes.map(nameOf)).toEqual(expect.arrayContaining(EXCEPTED_ROUTES));
  const downloads = routes.filter(({ produces }) => produces && !produces.startsWith('image/'));
  expect(EXCEPTED_ROUTES).toEqual(expect.arrayContaining(downloads.map(nameOf)));
});

test.each(STAFF_ROUTES)('%s leaves the entries that it should', async route => {
  const world = await createWorld(server);
  const sample = await sampleOf(route, world);
  const scope = server.runtime.openScope({ studio: world.studio });
  await openingsOf(scope).store();
  await scope.auditEntries.destroy({});

  const before = await rowsOfFiles(scope);
  // Into another period, since the sample may have opened the file already.
  server.passTime({ minutes: 10 });
  const { status } = await sample.send();
  server.passTime({ minutes: -10 });
  expect(status).toBeLessThan(300);
  const changed = xorBy(before, await rowsOfFiles(scope), 'text');

  await openingsOf(scope).store();
  const entries = await scope.auditEntries.findAll({});
  const filesOf = async list => [
    ...list.map(({ fileId }) => fileId),
    ...(await scope.auditFiles.findAll({ entryId: list.map(({ id }) => id) })).map(
      ({ fileId }) => fileId,
    ),
  ];
  const missingFrom = (recorded, rows) =>
    rows.filter(({ patientId }) => !recorded.includes(patientId)).map(({ text }) => text);

  const changes = entries.filter(({ action }) => !['opened', 'exported'].includes(action));
  expect(missingFrom(await filesOf(changes), changed)).toEqual([]);

  const pathIds = [...route.matchAll(/{(\w+)}/g)].map(([, name]) => sample.params[name]);
  const named = idsIn([pathIds, sample.query]);
  const shown = before.filter(({ id }) => named.includes(id));
  expect(missingFrom(await filesOf(entries), shown)).toEqual([]);
});
