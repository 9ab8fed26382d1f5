// This release's own migrations, on the clinic that release 0.1.0 stored.
import keyBy from 'lodash/keyBy.js';
import mapValues from 'lodash/mapValues.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import sortBy from 'lodash/sortBy.js';
import { restore } from '../../backup/restore.js';
import { connect } from '../../models/core/database.js';
import { migrate, schemaOf } from '../../models/migrator/index.js';
import { storageForThisFile } from '../support/storedData.js';
import { contentsOf, FIRST_BACKUP, withFirstRelease } from './support/firstRelease.js';
import { followedBy } from './support/followedBy.js';

// What 0.1.0 stored and later migrations removed or renamed on purpose, as 'table' or
// 'table.column'. Whatever moved needs a test that it arrived.
const REMOVED = [
  'assignments.needsReview',
  'consultations.lastPatientSeq',
  'consultations.patientMessageCount',
  'consultations.unreadMarks',
  'expected_audiences',
  'patient_counts',
  'requests',
  'thread_sieves',
  'worklist_counts',
  'worklist_rows',
];

const WITHOUT_MODEL = ['account_lock', 'key_pairing', 'migrations'];

const newStorage = storageForThisFile();
let fresh;

beforeAll(async () => {
  fresh = await newStorage();
  await migrate(fresh);
});

async function expectEverythingKept(before, settings) {
  const after = await contentsOf(settings);
  expect(after.schema).toEqual(await schemaOf(fresh));

  const removed = [];
  for (const [table, rows] of Object.entries(before.rows)) {
    if (!after.schema[table]) {
      removed.push(table);
      continue;
    }
    const namesIn = ({ schema }) => schema[table].columns.map(({ name }) => name);
    const kept = namesIn(before).filter(name => namesIn(after).includes(name));
    const lost = namesIn(before).filter(name => !kept.includes(name));
    removed.push(...lost.map(name => `${table}.${name}`));
    const comparable = all => ({
      [table]: sortBy(
        all.map(row => pick(row, kept)),
        JSON.stringify,
      ),
    });
    expect(comparable(after.rows[table])).toEqual(comparable(rows));
  }
  expect(removed.sort()).toEqual([...REMOVED].sort());
}

test('an upgraded 0.1.0 database equals a fresh one, and has all its rows', async () => {
  const settings = await withFirstRelease(await newStorage());
  const before = await contentsOf(settings);
  expect(before.rows.messages).toHaveLength(3);
  await migrate(settings);
  await expectEverythingKept(before, settings);
});

test('so does a restored 0.1.0 backup', async () => {
  const [asItWas, settings] = [await newStorage(), await newStorage()];
  await restore(asItWas, FIRST_BACKUP, followedBy());
  await restore(settings, FIRST_BACKUP);
  await expectEverythingKept(await contentsOf(asItWas), settings);
});

test('the migrations of 0.1.0 still make the tables that it made', async () => {
  const released = await withFirstRelease(await newStorage({ isEmbedded: true }));
  const settings = await newStorage({ isEmbedded: true });
  await migrate(settings, followedBy());
  const schema = await schemaOf(settings);
  expect(schema).toEqual(await schemaOf(released));
  expect(schema.patients.indexes).toHaveLength(7);
  expect(schema.chat_messages.foreignKeys).toMatchObject([
    { field: 'patientId', parent: 'patients', parentField: 'id', onDelete: 'SET NULL' },
    { field: 'threadId', parent: 'conversations', parentField: 'id', onDelete: 'CASCADE' },
  ]);
});

test('the models agree with the migrated tables', async () => {
  const { tables, close } = await connect(fresh);
  await close();
  const shapeOf = ({ type, allowNull, primaryKey }) => ({
    type: String(type).replace('BOOLEAN', 'TINYINT(1)'),
    allowNull,
    primaryKey: Boolean(primaryKey),
  });
  const migrated = omit(await schemaOf(fresh), WITHOUT_MODEL);
  expect(mapValues(migrated, ({ columns }) => mapValues(keyBy(columns, 'name'), shapeOf))).toEqual(
    mapValues(keyBy(tables, 'tableName'), ({ columns }) => mapValues(columns, shapeOf)),
  );
});
