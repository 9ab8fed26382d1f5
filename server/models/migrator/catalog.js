// Reads what a database says of its own tables, in one shape for both kinds.
import filter from 'lodash/filter.js';
import groupBy from 'lodash/groupBy.js';
import sortBy from 'lodash/sortBy.js';

export const tableNames = async ({ query, catalog }) =>
  (await query(catalog.tables)).map(({ name }) => name).sort();

/** In the table's order. `defaultSql` is the default as the database writes it. */
export const columnsOf = async ({ query, catalog }, table) =>
  (await query(catalog.columns, [table])).map(column => ({
    name: column.name,
    type: column.type.toUpperCase().replace(/^INT\b.*/, 'INTEGER'),
    allowNull: Boolean(column.allowNull),
    primaryKey: Boolean(column.primaryKey),
    defaultSql: column.defaultSql,
  }));

/** Every table's, as `{table, name, unique, fields}`. A primary key is named PRIMARY. */
export async function indexes({ query, catalog }) {
  const parts = sortBy(await query(catalog.indexes), 'tableName', 'name', 'position');
  return Object.values(groupBy(parts, part => `${part.tableName}.${part.name}`)).map(index => ({
    table: index[0].tableName,
    name: index[0].name,
    unique: Boolean(index[0].isUnique),
    fields: index.map(({ field }) => field),
  }));
}

/** Every table's, as `{table, field, parent, parentField, onDelete}`. */
export const foreignKeys = async ({ query, catalog }) =>
  sortBy(await query(catalog.foreignKeys), 'tableName', 'field').map(({ tableName, ...key }) => ({
    table: tableName,
    ...key,
  }));

export async function describeTables(connection) {
  const [allIndexes, allKeys] = [await indexes(connection), await foreignKeys(connection)];
  const tables = {};
  for (const table of await tableNames(connection)) {
    tables[table] = {
      columns: await columnsOf(connection, table),
      indexes: filter(allIndexes, { table }),
      foreignKeys: filter(allKeys, { table }),
    };
  }
  return tables;
}
