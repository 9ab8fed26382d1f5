import mapValues from 'lodash/mapValues.js';
import { createClinic } from './support/clinic.js';
import { eventually } from './support/expectations.js';
import { serverForThisFile } from './support/testServer.js';

const server = serverForThisFile();

test('models agree with migrations', async () => {
  const { sequelize, tables } = server.runtime.database;
  const shapeOf = ({ type, allowNull, primaryKey }) => ({
    type: String(type).replace(/^INT.*/, 'INTEGER'),
    allowNull,
    primaryKey: Boolean(primaryKey),
  });
  for (const { tableName, columns } of Object.values(tables)) {
    const migrated = await sequelize.getQueryInterface().describeTable(tableName);
    expect({ [tableName]: mapValues(migrated, shapeOf) }).toEqual({
      [tableName]: mapValues(columns, shapeOf),
    });
  }
});

test('a failed write harms no neighbour in its batch, and sends no event', async () => {
  const { owner, studio } = await createClinic(server);
  const live = await server.listen(owner);
  const visibleAfterCommit = [];
  const open = () => server.runtime.openScope({ studio });
  const addTag = (name, { nameKey = name, thenFail } = {}) => {
    const scope = open();
    return scope.write(async () => {
      scope.emitToStudio('tag', name);
      scope.afterCommit(async () => visibleAfterCommit.push(await open().tags.count({ name })));
      await scope.tags.create({ name, nameKey, color: '#006657' });
      if (thenFail) throw new Error('Failed half-way');
    });
  };

  // The first is under way when the others arrive, so those share a commit.
  const outcomes = await Promise.allSettled([
    addTag('a'),
    addTag('b'),
    addTag('c', { thenFail: true }),
    addTag('d', { nameKey: 'b' }),
    addTag('e'),
  ]);

  expect(outcomes.map(({ status }) => status === 'fulfilled')).toEqual([
    true,
    true,
    false,
    false,
    true,
  ]);
  expect((await owner.getAll('/tags')).map(({ name }) => name)).toEqual(['a', 'b', 'e']);
  await eventually(() => expect(live.heard('tag')).toEqual(['a', 'b', 'e']));
  await eventually(() => expect(visibleAfterCommit).toEqual([1, 1, 1]));
});
