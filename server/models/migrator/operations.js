// The changes that a migration can make to tables. Each gives
//   check()     refuses it if it is unsafe
//   run()       makes it, on MySQL by one statement, which happens wholly or not at all
//   isDone()    tells, after a kill, whether that statement happened
//
// Some are plain SQL, because on SQLite Sequelize would recreate the table without its indexes.
import mapValues from 'lodash/mapValues.js';
import pick from 'lodash/pick.js';
import * as checks from './checks.js';
import { hasColumn, hasIndex, hasTable, quote } from './checks.js';
import { rebuildTable } from './rebuildTable.js';

// A binary collation makes MySQL compare and sort text as SQLite does.
const TABLE_OPTIONS = { charset: 'utf8mb4', collate: 'utf8mb4_bin' };

/** A column of core/columns.js as Sequelize takes it, with its type and default as SQL. */
function attributeOf({ sequelize }, column) {
  const type = String(sequelize.normalizeDataType(column.type));
  const attribute = { ...pick(column, 'allowNull', 'primaryKey', 'references', 'onDelete'), type };
  const { defaultValue, encode } = column;
  if (defaultValue == null) return attribute;
  const value = encode ? encode(defaultValue) : defaultValue;
  // MySQL 8 takes a long text's default only in brackets.
  const isBracketed = type === 'MEDIUMTEXT';
  return {
    ...attribute,
    defaultValue: isBracketed ? sequelize.literal(`(${sequelize.escape(value)})`) : value,
  };
}

const alter = ({ query }, table, change) => query(`ALTER TABLE ${quote(table)} ${change}`);

export const operations = {
  createTable: (database, table, columns) => ({
    async check() {
      await checks.requireNoTable(database, table);
      for (const column of Object.values(columns)) {
        if (column.references?.model !== table) await checks.requireParent(database, column);
      }
    },
    run: () =>
      database.queryInterface.createTable(
        table,
        mapValues(columns, column => attributeOf(database, column)),
        TABLE_OPTIONS,
      ),
    isDone: () => hasTable(database, table),
  }),

  dropTable: (database, table) => ({
    async check() {
      await checks.requireTable(database, table);
      await checks.requireUnreferenced(database, table);
    },
    run: () => database.query(`DROP TABLE ${quote(table)}`),
    isDone: async () => !(await hasTable(database, table)),
  }),

  renameTable: (database, from, to) => ({
    async check() {
      await checks.requireTable(database, from);
      await checks.requireNoTable(database, to);
    },
    run: () => alter(database, from, `RENAME TO ${quote(to)}`),
    isDone: () => hasTable(database, to),
  }),

  addColumn: (database, table, name, column) => ({
    async check() {
      await checks.requireTable(database, table);
      await checks.requireNoColumn(database, table, name);
      await checks.requireParent(database, column);
      checks.requireAddable(table, name, column);
    },
    run: () => database.queryInterface.addColumn(table, name, attributeOf(database, column)),
    isDone: () => hasColumn(database, table, name),
  }),

  removeColumn: (database, table, name) => ({
    check: () => checks.requireRemovable(database, table, name),
    run: () => alter(database, table, `DROP COLUMN ${quote(name)}`),
    isDone: async () => !(await hasColumn(database, table, name)),
  }),

  renameColumn: (database, table, from, to) => ({
    async check() {
      await checks.requireColumn(database, table, from);
      await checks.requireNoColumn(database, table, to);
    },
    run: () => alter(database, table, `RENAME COLUMN ${quote(from)} TO ${quote(to)}`),
    isDone: () => hasColumn(database, table, to),
  }),

  changeColumn(database, table, name, column) {
    const attribute = attributeOf(database, column);
    return {
      check: () => checks.requireChangeable(database, table, name, attribute),
      run: () =>
        database.dialect === 'sqlite'
          ? rebuildTable(database, table, { [name]: attribute })
          : // MySQL keeps the primary key, and refuses to be given it again.
            database.queryInterface.changeColumn(table, name, { ...attribute, primaryKey: false }),
      // Making it twice does no harm.
      isDone: () => false,
    };
  },

  addIndex: (database, table, fields, { name = [table, ...fields].join('_'), unique } = {}) => ({
    check: () => checks.requireIndexable(database, table, fields, { name, unique }),
    run: () => database.queryInterface.addIndex(table, fields, { name, unique }),
    isDone: () => hasIndex(database, table, name),
  }),

  removeIndex: (database, table, name) => ({
    check: () => checks.requireRemovableIndex(database, table, name),
    run: () => database.queryInterface.removeIndex(table, name),
    isDone: async () => !(await hasIndex(database, table, name)),
  }),
};
