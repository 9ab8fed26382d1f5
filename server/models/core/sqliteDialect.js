// Lets Sequelize migrate through better-sqlite3, by offering the few calls it makes of the
// sqlite3 package.

const bindable = parameters =>
  Array.isArray(parameters)
    ? parameters
    : Object.fromEntries(
        Object.entries(parameters).map(([name, value]) => [
          name.slice(1),
          typeof value === 'boolean' ? Number(value) : value,
        ]),
      );

export function dialectOver(handle) {
  class Database {
    constructor(_file, _mode, onOpen) {
      setImmediate(onOpen);
    }

    all(sql, parameters, done) {
      // Sequelize asks for column types before each SELECT, to parse kinds that no table here has.
      if (sql.startsWith('PRAGMA table_info')) return parameters(null, []);
      let outcome;
      try {
        const statement = handle.prepare(sql);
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
  }
  return { Database };
}
