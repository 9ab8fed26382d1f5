// Brings a database's tables up to date, from the files in server/migrations: see
// docs/migrations.md. It works on a connection of its own, which has
//   dialect                  'sqlite' or 'mysql'
//   query(sql, values)       resolves with the rows of a read
//   catalog                  the SQL that catalog.js reads the schema with
//   sequelizeOptions         make Sequelize use this same connection
//   exclusively(work)        runs an upgrade while no other process does
//   transaction(work)        all or nothing, with foreign keys neither enforced nor cascading
//   close()
import difference from 'lodash/difference.js';
import { importFolder } from '../../config/importFolder.js';
import { SetupError } from '../../config/settings.js';
import { describeTables, tableNames } from './catalog.js';
import { readHistory } from './history.js';

/** This release's migrations in order, each as `{name, up}`. */
export const loadMigrations = () => importFolder(new URL('../../migrations/', import.meta.url));

export const namesOf = migrations => migrations.map(({ name }) => name);

async function withConnection(settings, work) {
  const { connect } = await import(settings.databaseUrl ? './mysql.js' : './sqlite.js');
  const connection = await connect(settings);
  try {
    return await work(connection);
  } finally {
    await connection.close();
  }
}

async function knownHistory(connection, migrations) {
  const history = await readHistory(connection);
  if (difference(history.begun, namesOf(migrations ?? (await loadMigrations()))).length > 0) {
    throw new SetupError('A newer release has upgraded this database. Install that release.');
  }
  return history;
}

export const tableNamesIn = settings => withConnection(settings, tableNames);

/** Each table's `{columns, indexes, foreignKeys}`. */
export const schemaOf = settings => withConnection(settings, describeTables);

/** The names of the migrations that were applied, wholly or in part. */
export const begunMigrations = (settings, migrations) =>
  withConnection(settings, async connection => (await knownHistory(connection, migrations)).begun);

export async function requireMigrated(settings) {
  const { applied, unfinished } = await withConnection(settings, knownHistory);
  if (unfinished) {
    throw new SetupError(
      'An upgrade of the database is under way or was interrupted. Run `afib-doctor serve` to finish it, then try again.',
    );
  }
  if (difference(namesOf(await loadMigrations()), applied).length > 0) {
    throw new SetupError(
      'The database is empty or from an older release. Use the release that last served it, or run `afib-doctor serve` once to upgrade it.',
    );
  }
}

/** Applies what is pending of `migrations` (by default this release's), or only those in `names`. */
export async function migrate(settings, { names, migrations } = {}) {
  const known = migrations ?? (await loadMigrations());
  const wanted = known.filter(({ name }) => names?.includes(name) ?? true);
  await withConnection(settings, connection =>
    connection.exclusively(async () => {
      const history = await knownHistory(connection, known);
      if (difference(namesOf(wanted), history.applied).length === 0) return;
      // Loaded only now, since a running server would carry its libraries for nothing.
      const { upgrade } = await import('./upgrade.js');
      await upgrade(connection, wanted, history);
    }),
  );
}
