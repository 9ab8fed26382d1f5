// Opens the embedded database or MySQL, and brings its tables up to date.
import path from 'node:path';
import { Sequelize } from 'sequelize';
import { SequelizeStorage, Umzug } from 'umzug';
import { importFolder } from '../../config/importFolder.js';
import { createSqliteDriver } from './sqliteDriver.js';
import { describeTable } from './Table.js';
import { WriteQueue } from './WriteQueue.js';

// A binary collation makes MySQL compare and sort text as SQLite does.
const TABLE_OPTIONS = { charset: 'utf8mb4', collate: 'utf8mb4_bin' };
const OPTIONS = {
  logging: false,
  define: { ...TABLE_OPTIONS, timestamps: false },
  retry: { max: 1 },
};

function connect({ databaseUrl, dataDir }) {
  if (databaseUrl) {
    const afterConnect = async connection => {
      await connection.promise().query('SET SESSION TRANSACTION ISOLATION LEVEL READ COMMITTED');
      await connection.promise().query('SET SESSION group_concat_max_len = 1000000');
    };
    return new Sequelize(databaseUrl, {
      ...OPTIONS,
      dialectOptions: { charset: 'utf8mb4' },
      pool: { max: 20, acquire: 10000 },
      hooks: { afterConnect },
    });
  }
  const storage = path.join(dataDir, 'clinic.sqlite');
  return new Sequelize({
    ...OPTIONS,
    dialect: 'sqlite',
    dialectModule: createSqliteDriver(storage),
    storage,
    foreignKeys: false,
    transactionType: 'IMMEDIATE',
  });
}

async function migrate(sequelize, isEmbedded) {
  const queryInterface = sequelize.getQueryInterface();
  async function createTable(name, columns, { indexes = [], unique = [] } = {}) {
    await queryInterface.createTable(name, columns, TABLE_OPTIONS);
    for (const [position, fields] of [...unique, ...indexes].entries()) {
      await queryInterface.addIndex(name, fields, {
        name: `${name}_${position}`,
        unique: position < unique.length,
      });
    }
  }
  const migrations = await importFolder(new URL('../../migrations/', import.meta.url));
  const umzug = new Umzug({
    migrations: migrations.map(({ name, up }) => ({
      name,
      up: () => up({ queryInterface, createTable }),
    })),
    storage: new SequelizeStorage({ sequelize, tableName: 'migrations' }),
  });
  // SQLite can undo a half-finished upgrade; MySQL cannot roll back changes to tables.
  if (isEmbedded) await sequelize.query('BEGIN IMMEDIATE');
  await umzug.up();
  if (isEmbedded) await sequelize.query('COMMIT');
}

export async function openDatabase(settings) {
  const sequelize = connect(settings);
  const isEmbedded = !settings.databaseUrl;
  const close = async () => {
    await sequelize.close();
    sequelize.options.dialectModule?.closeAll();
  };
  try {
    await migrate(sequelize, isEmbedded);
  } catch (error) {
    await close();
    throw error;
  }

  const subjects = await importFolder(new URL('../', import.meta.url));
  const tables = Object.fromEntries(
    subjects
      .flatMap(subject => Object.entries(subject.default))
      .map(([name, columns]) => [name, describeTable(sequelize, name, columns)]),
  );
  const writes = new WriteQueue(sequelize, isEmbedded);

  /** Keeps SQLite's choice of indexes right as tables grow. MySQL does this by itself. */
  async function refreshStatistics() {
    if (!isEmbedded) return;

    await writes.run(null, transaction =>
      sequelize.query('PRAGMA optimize = 0x10012', { transaction }),
    );
  }

  return { sequelize, tables, writes, isEmbedded, refreshStatistics, close };
}
