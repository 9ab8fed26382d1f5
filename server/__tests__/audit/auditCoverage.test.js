// Walks every staff route, and holds the audit trail to what the route really did to the database.
// A failure here means that a route declares the wrong `audit`.
import omit from 'lodash/omit.js';
import xorBy from 'lodash/xorBy.js';
import { changes, NO_ENTRY, PATIENT_IN_PATH } from '../../routes/core/audit.js';
import { get, post } from '../../routes/core/route.js';
import { loadRoutes } from '../../routes/core/router.js';
import { OWN_WRITES } from '../../routes/core/transactions.js';
import { openingsOf } from '../../services/audit/openings.js';
import { createWorld, idsIn, SAMPLED_ROUTES, sampleOf } from '../support/samples.js';
import { serverForThisFile } from '../support/testServer.js';

const server = serverForThisFile();

// Who got a notice is kept with the broadcast, team chat is private, and the others are derived.
const NOT_IN_THE_FILE = ['receipts', 'chatMessages', 'enrolments', 'worklistEntries'];
// These change when a member merely reads a thread, or the news that their edit was overtaken.
const BOOKKEEPING = ['revision', 'awaitsWriter'];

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

test('a route has to declare its audit rule, and a change commits with its entry', () => {
  expect(() => get('/things', {})).toThrow('GET /things declares no audit rule');
  const audit = changes('details', PATIENT_IN_PATH);
  const transaction = OWN_WRITES;
  expect(() => post('/things', { audit, transaction })).toThrow('must run in one write');
  expect(() => post('/things', { audit: NO_ENTRY, transaction, creates: true })).toThrow(
    'must run in one write',
  );
});

test('every download is an export', async () => {
  const routes = await loadRoutes();
  const downloads = routes.filter(({ produces }) => produces && !produces.startsWith('image/'));
  expect(downloads.length).toBeGreaterThan(0);
  expect(downloads.filter(({ audit }) => !audit.isExport && !audit.isOwn)).toEqual([]);
});

test.each(STAFF_ROUTES)('%s leaves the entries that it should', async route => {
  const world = await createWorld(server);
  const sample = await sampleOf(route, world);
  const scope = server.runtime.openScope({ studio: world.studio });
  await openingsOf(scope).store();
  await scope.write(() => scope.auditEntries.destroy({}));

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

  const writes = entries.filter(({ action }) => !['opened', 'exported'].includes(action));
  expect(missingFrom(await filesOf(writes), changed)).toEqual([]);

  const pathIds = [...route.matchAll(/{(\w+)}/g)].map(([, name]) => sample.params[name]);
  const named = idsIn([pathIds, sample.query]);
  const shown = before.filter(({ id }) => named.includes(id));
  expect(missingFrom(await filesOf(entries), shown)).toEqual([]);
});
