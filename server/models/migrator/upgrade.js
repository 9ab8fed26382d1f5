// Runs migrations step by step, and records each step, so that the next try goes on where this one
// stopped. MySQL needs that, as it cannot roll back a change to a table.
import { DataTypes, Sequelize } from 'sequelize';
import { Umzug } from 'umzug';
import { SetupError } from '../../config/settings.js';
import { changeData } from './changeData.js';
import { UnsafeChange } from './checks.js';
import { HISTORY_TABLE, recordApplied, recordStep } from './history.js';
import { operations } from './operations.js';

/** Calls `up`, only to list the steps that it asks for. */
async function stepsOf({ up }) {
  const steps = [];
  const lister =
    operation =>
    (...args) => {
      steps.push({ operation, args });
    };
  const schema = Object.fromEntries(
    [...Object.keys(operations), 'changeData'].map(operation => [operation, lister(operation)]),
  );
  await up({
    ...schema,
    createTable(table, columns, { indexes = [], unique = [] } = {}) {
      schema.createTable(table, columns);
      for (const [position, fields] of [...unique, ...indexes].entries()) {
        schema.addIndex(table, fields, {
          name: `${table}_${position}`,
          unique: position < unique.length,
        });
      }
    },
  });
  return steps;
}

async function runStep(database, { operation, args }, { wasRecorded, record }) {
  if (operation === 'changeData') {
    // Its record commits with its rows, so it runs exactly once.
    if (wasRecorded) return;
    await database.transaction(async () => {
      await changeData(database, ...args);
      await record();
    });
    return;
  }
  // Recorded between its check and its statement, so if its result is there, it made that result.
  const { check, run, isDone } = operations[operation](database, ...args);
  if (wasRecorded && (await isDone())) return;
  await check();
  await record();
  await run();
}

async function runMigration(database, migration, unfinished) {
  const { name } = migration;
  const last = unfinished?.name === name ? unfinished : { position: 0 };
  for (let { position } = last; ; position += 1) {
    // Listed afresh, so that no step can come to rely on a variable that a kill would lose.
    const step = (await stepsOf(migration))[position];
    if (!step) return;
    const { operation } = step;
    await runStep(database, step, {
      wasRecorded: position === last.position && operation === last.operation,
      record: () => recordStep(database, { name, position, operation }),
    });
  }
}

async function runAll(database, migrations, { applied, unfinished }) {
  await database.queryInterface.createTable(
    HISTORY_TABLE,
    { name: { type: DataTypes.STRING, allowNull: false, unique: true, primaryKey: true } },
    { charset: 'utf8', collate: 'utf8_unicode_ci' },
  );
  const umzug = new Umzug({
    migrations: migrations.map(migration => ({
      name: migration.name,
      up: () => runMigration(database, migration, unfinished),
    })),
    storage: {
      executed: async () => applied,
      logMigration: ({ name }) => recordApplied(database, name),
      unlogMigration: () => Promise.reject(new Error('Migrations only go forward.')),
    },
  });
  await umzug.up().catch(error => {
    const cause = error.cause ?? error;
    if (!(cause instanceof UnsafeChange)) throw cause;
    throw new SetupError(`Migration ${error.migration.name} was refused. ${cause.message}`);
  });
}

export async function upgrade(connection, migrations, history) {
  const { dialect, sequelizeOptions } = connection;
  const sequelize = new Sequelize({
    ...sequelizeOptions,
    dialect,
    logging: false,
    retry: { max: 1 },
  });
  const database = { ...connection, sequelize, queryInterface: sequelize.getQueryInterface() };
  await runAll(database, migrations, history).finally(() => sequelize.close());
}
