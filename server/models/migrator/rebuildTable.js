// SQLite cannot change a column in place, so the table is replaced by a copy, in the order of
// https://sqlite.org/lang_altertable.html#otheralter. Foreign keys are off meanwhile.
import find from 'lodash/find.js';
import { columnsOf, foreignKeys } from './catalog.js';
import { quote, requireNoTable } from './checks.js';

async function attributesOf(database, table) {
  const keys = await foreignKeys(database);
  const attributes = {};
  for (const { name, defaultSql, ...column } of await columnsOf(database, table)) {
    const key = find(keys, { table, field: name });
    attributes[name] = {
      ...column,
      ...(defaultSql !== null && { defaultValue: database.sequelize.literal(`(${defaultSql})`) }),
      ...(key && {
        references: { model: key.parent, key: key.parentField },
        onDelete: key.onDelete,
      }),
    };
  }
  return attributes;
}

/** `changed` holds the Sequelize attributes that replace the table's own, by name. */
export async function rebuildTable(database, table, changed) {
  const { query, queryInterface } = database;
  const copy = `${table}_rebuilt`;
  await requireNoTable(database, copy);
  const indexes = await query(
    "SELECT sql FROM sqlite_schema WHERE tbl_name = ? AND type <> 'table' AND sql IS NOT NULL",
    [table],
  );
  await queryInterface.createTable(copy, { ...(await attributesOf(database, table)), ...changed });
  await query(`INSERT INTO ${quote(copy)} SELECT * FROM ${quote(table)}`);
  await query(`DROP TABLE ${quote(table)}`);
  await query(`ALTER TABLE ${quote(copy)} RENAME TO ${quote(table)}`);
  for (const { sql } of indexes) await query(sql);
}
