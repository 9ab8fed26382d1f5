// Opens the embedded database or MySQL. Sequelize describes and migrates the tables and escapes
// values. Statements go straight to a driver, since Sequelize's query() costs more than most do.
//
// A driver has
//   sequelize
//   execute(sql)        resolves with the rows of a read
//   transaction(work)   gives work {execute, change, insertRows, suspendForeignKeys}, and, for jobs
//                       that share it, {beginJob, endJob(fail), undoJob}. A change may fail as late
//                       as the commit; if its job has ended, that is undone and `fail` is told
//   snapshot(work)      gives work a function from SQL to rows as arrays, all as of one moment
//   alone(work)         runs a change to the tables while no other process does
//   close()
import { importFolder } from '../../config/importFolder.js';
import { migrate, requireMigrated } from '../migrator/index.js';
import { lockDataFolder } from './serverLock.js';
import { openSqlite } from './sqliteDriver.js';
import { describeTable } from './Table.js';
import { WriteQueue } from './WriteQueue.js';

const SEQUELIZE_OPTIONS = { logging: false, define: { timestamps: false }, retry: { max: 1 } };

/** The database as it is. Unless `isBesideServer`, an embedded one is kept from other servers. */
export async function connect({ databaseUrl, dataDir }, { isBesideServer } = {}) {
  const isEmbedded = !databaseUrl;
  const subjects = await importFolder(new URL('../', import.meta.url));
  const unlock = isEmbedded && !isBesideServer ? lockDataFolder(dataDir) : null;
  const driver = isEmbedded
    ? openSqlite(dataDir, SEQUELIZE_OPTIONS)
    : (await import('./mysqlDriver.js')).openMysql(databaseUrl, SEQUELIZE_OPTIONS);
  const { sequelize } = driver;
  const writes = new WriteQueue(driver, isEmbedded);

  return {
    driver,
    sequelize,
    writes,
    isEmbedded,
    tables: Object.fromEntries(
      subjects
        .flatMap(subject => Object.entries(subject.default))
        .map(([name, columns]) => [name, describeTable(sequelize, name, columns)]),
    ),

    /** Keeps SQLite's choice of indexes right as tables grow. MySQL does this by itself. */
    async refreshStatistics() {
      if (isEmbedded) await writes.run(null, ({ execute }) => execute('PRAGMA optimize = 0x10012'));
    },

    async close() {
      await writes.whenIdle();
      await driver.close();
      unlock?.();
    },
  };
}

/** The database with this release's tables. Only a server upgrades them. */
export async function openDatabase(settings, { isBesideServer } = {}) {
  const database = await connect(settings, { isBesideServer });
  try {
    await (isBesideServer ? requireMigrated : migrate)(settings);
  } catch (error) {
    await database.close();
    throw error;
  }
  return database;
}
