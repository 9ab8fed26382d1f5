// Lets Sequelize change tables through better-sqlite3, by offering the few calls it makes of the
// sqlite3 package.

export function dialectOver(handle) {
  class Database {
    constructor(_file, _mode, onOpen) {
      setImmediate(onOpen);
    }

    all(sql, _parameters, done) {
      try {
        handle.prepare(sql).run();
      } catch (error) {
        return done(error);
      }
      return done.call({}, null, []);
    }

    run(...request) {
      this.all(...request);
    }

    serialize(work) {
      work();
    }

    close(done) {
      done();
    }
  }
  return { Database };
}
