// Lets Sequelize use better-sqlite3, by offering the few calls it makes of the sqlite3 package.
import fs from 'node:fs';
import Sqlite from 'better-sqlite3';

function open(file) {
  const handle = new Sqlite(file);
  handle.pragma('journal_mode = WAL');
  handle.pragma('synchronous = FULL');
  handle.pragma('foreign_keys = ON');
  handle.pragma('secure_delete = ON');
  return handle;
}

const bindable = parameters =>
  Array.isArray(parameters)
    ? parameters
    : Object.fromEntries(
        Object.entries(parameters).map(([name, value]) => [
          name.slice(1),
          typeof value === 'boolean' ? Number(value) : value,
        ]),
      );

// Rows built here share one shape, so they are quicker to make, change and serialise than the driver's.
function rowsOf(statement) {
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries(names.map(name => [name, null]));
  return statement
    .raw()
    .all()
    .map(values => {
      const row = { ...blank };
      for (let index = 0; index < names.length; index += 1) row[names[index]] = values[index];
      return row;
    });
}

export function createSqliteDriver(file) {
  fs.closeSync(fs.openSync(file, 'a', 0o600));
  const reader = open(file);
  const writer = open(file);

  class Database {
    constructor(_file, _mode, onOpen) {
      // One turn of the event loop per transaction keeps timers and other requests moving.
      setImmediate(onOpen);
    }

    all(sql, parameters, done) {
      // Sequelize asks for column types before each SELECT, to parse kinds that no table here has.
      if (sql.startsWith('PRAGMA table_info')) return parameters(null, []);
      let outcome;
      try {
        // Only a transaction's connection has a uuid, and the write queue runs one at a time.
        const statement = (this.uuid ? writer : reader).prepare(sql);
        const values = bindable(parameters);
        outcome = statement.reader ? { rows: statement.all(values) } : statement.run(values);
      } catch (error) {
        return done(error);
      }
      return done.call(outcome, null, outcome.rows ?? []);
    }

    run(...request) {
      this.all(...request);
    }

    serialize(work) {
      work();
    }

    close(done) {
      if (this.uuid && writer.inTransaction) writer.exec('ROLLBACK');
      done?.();
    }
  }

  function execute(sql, inTransaction) {
    const statement = (inTransaction ? writer : reader).prepare(sql);
    return statement.reader ? rowsOf(statement) : statement.run().changes;
  }

  return { Database, execute, closeAll: () => [reader, writer].forEach(handle => handle.close()) };
}
