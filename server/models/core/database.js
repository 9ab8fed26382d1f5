// Opens the embedded database or MySQL. Statements go straight to a driver, since Sequelize's
// query() costs more than most of them do.
//
// A driver has
//   execute(sql, values)   resolves with the rows of a read
//   bindList(values)       gives the {sql, values} that stand for a list inside IN (…)
//   transaction(work)      gives work {execute, change, flush, insertRows, suspendForeignKeys}. A
//                          `change` may be sent, and fail, as late as the next `execute` or `flush`
//   snapshot(work)         gives work a function from SQL to rows as arrays, all as of one moment
//   scrubber               on SQLite alone: see sqliteScrubber.js
//   close()
import { importFolder } from '../../config/importFolder.js';
import { migrate, requireMigrated } from '../migrator/index.js';
import { describeTables } from './describeTables.js';
import { lockDataFolder } from './serverLock.js';
import { openSqlite } from './sqliteDriver.js';
import { WriteQueue } from './WriteQueue.js';

/** The database as it is. Unless `isBesideServer`, an embedded one is kept from other servers. */
export async function connect({ databaseUrl, dataDir }, { isBesideServer } = {}) {
  const isEmbedded = !databaseUrl;
  const models = await importFolder(new URL('../', import.meta.url));
  const unlock = isEmbedded && !isBesideServer ? lockDataFolder(dataDir) : null;
  const driver = isEmbedded
    ? openSqlite(dataDir)
    : (await import('./mysqlDriver.js')).openMysql(databaseUrl);
  const writes = new WriteQueue(driver, isEmbedded);

  return {
    driver,
    writes,
    isEmbedded,
    scrubber: driver.scrubber,
    tables: describeTables(models),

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
