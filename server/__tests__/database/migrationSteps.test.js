// Each kind of step, on the clinic of release 0.1.0: it changes what it names and nothing else.
import cloneDeep from 'lodash/cloneDeep.js';
import find from 'lodash/find.js';
import remove from 'lodash/remove.js';
import { restore } from '../../backup/restore.js';
import {
  childOf,
  flag,
  id,
  integer,
  json,
  key,
  nullable,
  string,
  text,
  withDefault,
} from '../../models/core/columns.js';
import { migrate } from '../../models/migrator/index.js';
import { storageForThisFile } from '../support/storedData.js';
import { contentsOf, FIRST_BACKUP, withFirstRelease } from './support/firstRelease.js';
import { followedBy } from './support/followedBy.js';

const newStorage = storageForThisFile();
const AWKWARD = `房颤 💓 it's "b" \\n ? :name $1`;

/** `expected` starts as the contents before, for the test to edit. */
async function upgraded(up) {
  const settings = await withFirstRelease(await newStorage());
  const expected = cloneDeep(await contentsOf(settings));
  await migrate(settings, followedBy(up));
  return { expected, actual: await contentsOf(settings) };
}

function removeColumnFrom({ schema, rows }, table, name) {
  remove(schema[table].columns, { name });
  rows[table].forEach(row => delete row[name]);
}

describe('kept', () => {
  test.each([
    ['patients', 'name', string(120), { type: 'VARCHAR(120)' }],
    ['patients', 'name', string(40), { type: 'VARCHAR(40)' }],
    ['patients', 'sortName', nullable(string(90)), { type: 'VARCHAR(90)', allowNull: true }],
    ['records', 'type', text(), { type: 'MEDIUMTEXT' }],
    ['messages', 'senderName', string(90), { type: 'VARCHAR(90)' }],
    ['chat_messages', 'senderName', string(90), { type: 'VARCHAR(90)' }],
    ['readings', 'systolic', integer(), { allowNull: false }],
    ['worklist_rows', 'list', key(string(20)), { type: 'VARCHAR(20)' }],
  ])('changeColumn of %s.%s', async (table, name, column, change) => {
    const { expected, actual } = await upgraded(schema => schema.changeColumn(table, name, column));
    const changed = find(expected.schema[table].columns, { name });
    // MariaDB writes the default of a nullable column as NULL.
    const { defaultSql } = find(actual.schema[table].columns, { name });
    expect([null, 'NULL']).toContain(defaultSql);
    Object.assign(changed, change, { defaultSql });
    expect(actual).toEqual(expected);
  });

  test.each([
    ['patients', 'chadsVasc'],
    ['records', 'rhythm'],
  ])('removeColumn of %s.%s', async (table, name) => {
    const { expected, actual } = await upgraded(schema => schema.removeColumn(table, name));
    removeColumnFrom(expected, table, name);
    expect(actual).toEqual(expected);
  });

  test('renameTable and renameColumn, with the keys and indexes that name them', async () => {
    const { expected, actual } = await upgraded(async schema => {
      await schema.renameTable('conversations', 'chats');
      await schema.renameColumn('conversation_members', 'conversationId', 'chatId');
    });
    const renamed = JSON.stringify(expected)
      .replaceAll('"conversations"', '"chats"')
      .replaceAll('"conversationId"', '"chatId"');
    expect(actual).toEqual(JSON.parse(renamed));
  });

  test('addColumn fills the existing rows, and its defaults outlast a later change', async () => {
    const { expected, actual } = await upgraded(async schema => {
      await schema.addColumn('tags', 'note', withDefault(string(40), AWKWARD));
      await schema.addColumn('tags', 'extras', withDefault(json(), { list: [] }));
      await schema.addColumn('tags', 'story', withDefault(text(), AWKWARD));
      await schema.addColumn('tags', 'isPinned', flag());
      await schema.addColumn('tags', 'planId', nullable(childOf('plans')));
      await schema.changeColumn('tags', 'name', string(30));
      await schema.changeData(({ query }) =>
        query("INSERT INTO tags (id, studioId, name, nameKey, color) VALUES ('z', '', '', '', '')"),
      );
    });
    const added = {
      note: AWKWARD,
      extras: '{"list":[]}',
      story: AWKWARD,
      isPinned: 0,
      planId: null,
    };
    expect(actual.rows.tags).toEqual([
      { ...expected.rows.tags[0], ...added },
      expect.objectContaining(added),
    ]);
    expect(actual.schema.tags.foreignKeys).toMatchObject([
      { field: 'planId', parent: 'plans', onDelete: 'CASCADE' },
    ]);
  });

  test('addIndex, removeIndex and dropTable', async () => {
    const { expected, actual } = await upgraded(async schema => {
      await schema.addIndex('records', ['patientId', 'id'], { name: 'records_1', unique: true });
      await schema.removeIndex('records', 'records_0');
      await schema.dropTable('readings');
    });
    Object.assign(find(expected.schema.records.indexes, { name: 'records_0' }), {
      name: 'records_1',
      fields: ['patientId', 'id'],
      unique: true,
    });
    delete expected.schema.readings;
    delete expected.rows.readings;
    expect(actual).toEqual(expected);
  });

  test('changeData binds values, and reads them as they are stored', async () => {
    let read;
    await upgraded(async ({ createTable, changeData }) => {
      await createTable('notes', { id: key(integer()), text: json(), isRead: flag() });
      await changeData(async ({ query }) => {
        await query('INSERT INTO notes VALUES (?, ?, ?)', [7, `${AWKWARD}\0`, true]);
        read = await query("SELECT *, '?' AS mark FROM notes WHERE id = ? LIMIT ?", [7, 1]);
      });
    });
    expect(read).toEqual([{ id: 7, text: `${AWKWARD}\0`, isRead: 1, mark: '?' }]);
  });

  test('replacing a parent row in changeData keeps its children', async () => {
    const { expected, actual } = await upgraded(({ changeData }) =>
      changeData(async ({ query }) => {
        const row = Object.values((await query('SELECT * FROM patients'))[0]);
        await query(`REPLACE INTO patients VALUES (${row.map(() => '?')})`, row);
      }),
    );
    expect(actual).toEqual(expected);
  });

  test('a 0.1.0 backup is loaded first, and then loses the table and column that were dropped', async () => {
    const [asItWas, settings] = [await newStorage(), await newStorage()];
    await restore(asItWas, FIRST_BACKUP, followedBy());
    const expected = await contentsOf(asItWas);
    const later = followedBy(async schema => {
      await schema.changeData(({ query }) =>
        query('UPDATE patients SET chadsVasc = (SELECT COUNT(*) FROM readings)'),
      );
      await schema.dropTable('readings');
      await schema.removeColumn('patients', 'phone');
    });
    await restore(settings, FIRST_BACKUP, later);

    expected.rows.patients[0].chadsVasc = 1;
    delete expected.schema.readings;
    delete expected.rows.readings;
    removeColumnFrom(expected, 'patients', 'phone');
    expect(await contentsOf(settings)).toEqual(expected);
  });
});

describe('refused, with nothing changed', () => {
  let settings, before;
  beforeAll(async () => {
    settings = await withFirstRelease(await newStorage());
    before = await contentsOf(settings);
  });

  const afterAnUpdate =
    sql =>
    async ({ query }) => {
      await query("UPDATE patients SET name = 'Changed'");
      await query(sql).catch(() => 'Catching it does not help.');
    };

  test.each([
    ['patients exists', 'createTable', 'patients', { id: key() }],
    ['no table nowhere', 'createTable', 'notes', { id: key(childOf('nowhere')) }],
    ['refers to patients', 'dropTable', 'patients'],
    ['no table nowhere', 'dropTable', 'nowhere'],
    ['migrator’s own', 'dropTable', 'migrations'],
    ['records exists', 'renameTable', 'readings', 'records'],
    ['Give it a default', 'addColumn', 'patients', 'ward', string(9)],
    ['patients.name exists', 'addColumn', 'patients', 'name', nullable(string(9))],
    ['primary key', 'addColumn', 'patients', 'ward', key()],
    ['Make it nullable', 'addColumn', 'patients', 'tagId', childOf('tags')],
    ['primary key', 'removeColumn', 'patients', 'id'],
    ['foreign key', 'removeColumn', 'records', 'patientId'],
    ['index patients_5', 'removeColumn', 'patients', 'birthDate'],
    ['no column patients.ward', 'removeColumn', 'patients', 'ward'],
    ['patients.name exists', 'renameColumn', 'patients', 'phone', 'name'],
    ['longer than 3', 'changeColumn', 'patients', 'phone', string(3)],
    ['holds nulls', 'changeColumn', 'records', 'rhythm', string(5)],
    ['cannot be converted', 'changeColumn', 'patients', 'phone', integer()],
    ['foreign key', 'changeColumn', 'records', 'patientId', id()],
    ['foreign key', 'changeColumn', 'patients', 'id', key(string(40))],
    ['foreign key', 'changeColumn', 'messages', 'patientId', childOf('patients')],
    ['primary key', 'changeColumn', 'records', 'id', id()],
    ['Merge them', 'addIndex', 'records', ['patientId'], { unique: true }],
    ['has an index patients_1', 'addIndex', 'records', ['date'], { name: 'patients_1' }],
    ['no column records.ward', 'addIndex', 'records', ['ward']],
    ['needs records_0', 'removeIndex', 'records', 'records_0'],
    ['primary key', 'removeIndex', 'records', 'PRIMARY'],
    ['no index patients_1', 'removeIndex', 'records', 'patients_1'],
    ['takes only', 'changeData', afterAnUpdate('DROP TABLE readings')],
    ['takes only', 'changeData', afterAnUpdate('COMMIT')],
    ['Nothing cascades', 'changeData', afterAnUpdate('DELETE FROM patients')],
  ])('%s: %s %s', async (reason, operation, ...args) => {
    const upgrade = followedBy(schema => schema[operation](...args));
    await expect(migrate(settings, upgrade)).rejects.toThrow(
      new RegExp(`^Migration 10-next was refused.*${reason}`),
    );
    expect(await contentsOf(settings)).toEqual(before);
    // The earlier release still opens it.
    await migrate(settings, followedBy());
  });
});
