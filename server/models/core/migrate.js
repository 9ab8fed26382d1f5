// Brings a database's tables up to date, from the files in server/migrations.
import difference from 'lodash/difference.js';
import { importFolder } from '../../config/importFolder.js';
import { SetupError } from '../../config/settings.js';

// A binary collation makes MySQL compare and sort text as SQLite does.
const TABLE_OPTIONS = { charset: 'utf8mb4', collate: 'utf8mb4_bin' };

const loadMigrations = () => importFolder(new URL('../../migrations/', import.meta.url));

export const knownMigrations = async () => (await loadMigrations()).map(({ name }) => name);

export const tableNamesIn = async ({ sequelize }) =>
  (await sequelize.getQueryInterface().showAllTables()).filter(name => !name.startsWith('sqlite_'));

export async function appliedMigrations(driver) {
  const tableNames = await tableNamesIn(driver);
  if (tableNames.length === 0) return [];
  if (!tableNames.includes('migrations')) {
    throw new SetupError(
      'The database holds another program’s tables. Create an empty one, and name it in DATABASE_URL.',
    );
  }
  const applied = (await driver.execute('SELECT name FROM migrations')).map(({ name }) => name);
  if (difference(applied, await knownMigrations()).length > 0) {
    throw new SetupError('A newer release has upgraded this database. Install that release.');
  }
  return applied;
}

export async function requireMigrated(driver) {
  if (difference(await knownMigrations(), await appliedMigrations(driver)).length > 0) {
    throw new SetupError(
      'The database is empty or from an older release. Use the release that last served it, or run `afib-doctor serve` once to upgrade it.',
    );
  }
}

// MySQL cannot roll back changes to tables, so this finishes what an interrupted try began.
const tableCreator =
  queryInterface =>
  async (name, columns, { indexes = [], unique = [] } = {}) => {
    await queryInterface.createTable(name, columns, TABLE_OPTIONS);
    const existing = (await queryInterface.showIndex(name)).map(index => index.name);
    for (const [position, fields] of [...unique, ...indexes].entries()) {
      const index = { name: `${name}_${position}`, unique: position < unique.length };
      if (!existing.includes(index.name)) await queryInterface.addIndex(name, fields, index);
    }
  };

/** Applies those of `names` that are pending; by default, all of this release's. */
export async function migrate(driver, names) {
  const wanted = (await loadMigrations()).filter(({ name }) => names?.includes(name) ?? true);
  await driver.alone(async () => {
    const applied = await appliedMigrations(driver);
    if (wanted.some(({ name }) => !applied.includes(name))) await apply(driver, wanted);
  });
}

async function apply({ sequelize }, migrations) {
  // Loaded only now, since a running server would carry it for nothing.
  const { SequelizeStorage, Umzug } = await import('umzug');
  const queryInterface = sequelize.getQueryInterface();
  const tools = { queryInterface, createTable: tableCreator(queryInterface) };
  const umzug = new Umzug({
    migrations: migrations.map(({ name, up }) => ({ name, up: () => up(tools) })),
    storage: new SequelizeStorage({ sequelize, tableName: 'migrations' }),
  });
  await umzug.up();
}
