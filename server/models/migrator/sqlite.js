// The migrator's connection (see index.js) to the embedded database.
import fs from 'node:fs';
import Sqlite from 'better-sqlite3';
import { databaseFile } from '../../config/dataFolder.js';
import { SetupError } from '../../config/settings.js';
import { dialectOver } from './sqliteDialect.js';

const catalog = {
  tables: "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
  columns: `SELECT name, type, NOT ("notnull" OR pk) AS allowNull, pk AS primaryKey,
      dflt_value AS defaultSql
    FROM pragma_table_info(?) ORDER BY cid`,
  indexes: `SELECT t.name AS tableName, IIF(i.origin = 'pk', 'PRIMARY', i.name) AS name,
      i."unique" AS isUnique, c.name AS field, c.seqno AS position
    FROM sqlite_schema t, pragma_index_list(t.name) i, pragma_index_info(i.name) c
    WHERE t.type = 'table'`,
  foreignKeys: `SELECT t.name AS tableName, k."from" AS field, k."table" AS parent,
      k."to" AS parentField, k.on_delete AS onDelete
    FROM sqlite_schema t, pragma_foreign_key_list(t.name) k WHERE t.type = 'table'`,
};

export function connect({ dataDir }) {
  const file = databaseFile(dataDir);
  // Closing any handle of a file drops this process's locks on it, so an existing one is left be.
  if (!fs.existsSync(file)) fs.writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  const handle = new Sqlite(file);

  return {
    dialect: 'sqlite',
    catalog,
    sequelizeOptions: { dialectModule: dialectOver(handle), foreignKeys: false },

    async query(sql, values = []) {
      const statement = handle.prepare(sql);
      if (statement.reader) return statement.all(values);
      statement.run(values);
      return [];
    },

    // The whole upgrade is one transaction, which closing the handle rolls back.
    async exclusively(work) {
      handle.pragma('journal_mode = WAL');
      handle.pragma('synchronous = FULL');
      handle.pragma('secure_delete = ON');
      // Otherwise, dropping a table to rebuild it would delete all its child rows.
      handle.pragma('foreign_keys = OFF');
      handle.exec('BEGIN IMMEDIATE');
      const version = () => handle.pragma('schema_version', { simple: true });
      const before = version();
      await work();
      const [orphan] = version() === before ? [] : handle.pragma('foreign_key_check');
      if (orphan) {
        throw new SetupError(
          `The upgrade was undone, as rows of ${orphan.table} refer to missing rows of ${orphan.parent}. Use the release that last served this database.`,
        );
      }
      handle.exec('COMMIT');
    },

    transaction: work => work(),
    close: () => handle.close(),
  };
}
