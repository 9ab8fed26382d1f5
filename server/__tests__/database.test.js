import fc from 'fast-check';
import mapValues from 'lodash/mapValues.js';
import { createClinic } from './support/clinic.js';
import { eventually } from './support/expectations.js';
import { serverForThisFile } from './support/testServer.js';

const server = serverForThisFile();

test('models agree with migrations', async () => {
  const { sequelize, tables } = server.runtime.database;
  const shapeOf = ({ type, allowNull, primaryKey }) => ({
    type: String(type)
      .replace(/^INT.*/, 'INTEGER')
      .replace('TINYINT(1)', 'BOOLEAN'),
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

test('of any writes that share a commit, exactly the sound ones are stored', async () => {
  const { studio } = await createClinic(server);
  const open = () => server.runtime.openScope({ studio });
  const step = fc.constantFrom('add', 'add', 'read', 'read', 'clash', 'throw');
  const tag = name => ({ name, nameKey: name, color: '#006657' });
  const run = (steps, job) => {
    const scope = open();
    const actions = {
      add: index => scope.tags.create(tag(`${job} ${index}`)),
      read: () => scope.tags.count({}),
      clash: () => scope.tags.create(tag('taken')),
      throw: () => Promise.reject(new Error('Failed half-way')),
    };
    return scope.write(async () => {
      for (const [index, name] of steps.entries()) await actions[name](index);
    });
  };

  await fc.assert(
    fc.asyncProperty(fc.array(fc.array(step, { maxLength: 3 }), { maxLength: 8 }), async jobs => {
      await open().tags.destroy({});
      await open().tags.create(tag('taken'));
      const outcomes = await Promise.allSettled(jobs.map(run));

      const isSound = steps => !steps.includes('clash') && !steps.includes('throw');
      expect(outcomes.map(({ status }) => status === 'fulfilled')).toEqual(jobs.map(isSound));
      const added = jobs.flatMap((steps, job) =>
        steps.flatMap((name, index) => (isSound(steps) && name === 'add' ? `${job} ${index}` : [])),
      );
      const stored = await open().tags.findAll({}, { orderBy: ['name'] });
      expect(stored.map(({ name }) => name)).toEqual([...added, 'taken']);
    }),
    { seed: 7, numRuns: 100 },
  );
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
