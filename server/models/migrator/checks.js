// What a change has to pass before it runs. Both databases refuse the same, so a migration that was
// tried on one holds no surprise on the other. No message quotes a row.
import filter from 'lodash/filter.js';
import find from 'lodash/find.js';
import some from 'lodash/some.js';
import { columnsOf, foreignKeys, indexes, tableNames } from './catalog.js';
import { HISTORY_TABLE } from './history.js';

const REPLACE_TABLE = 'Create a new table, copy the rows with changeData, and drop this one.';
const REPLACE_COLUMN = 'Add a new column, fill it with changeData, and remove this one.';

export class UnsafeChange extends Error {}

export function refuseIf(condition, message) {
  if (condition) throw new UnsafeChange(message);
}

export const quote = name => `\`${name}\``;

const hasRows = async ({ query }, from) =>
  (await query(`SELECT 1 FROM ${from} LIMIT 1`)).length > 0;

export const hasTable = async (database, table) => (await tableNames(database)).includes(table);

export const hasColumn = async (database, table, name) =>
  some(await columnsOf(database, table), { name });

export const hasIndex = async (database, table, name) =>
  some(await indexes(database), { table, name });

export async function requireTable(database, table) {
  refuseIf(table === HISTORY_TABLE, `The table ${table} is the migrator’s own.`);
  refuseIf(!(await hasTable(database, table)), `There is no table ${table}.`);
}

export async function requireColumn(database, table, name) {
  await requireTable(database, table);
  const column = find(await columnsOf(database, table), { name });
  refuseIf(!column, `There is no column ${table}.${name}.`);
  return column;
}

export async function requireNoTable(database, table) {
  refuseIf(await hasTable(database, table), `The table ${table} exists. Choose another name.`);
}

export async function requireNoColumn(database, table, name) {
  refuseIf(await hasColumn(database, table, name), `${table}.${name} exists. Choose another name.`);
}

export async function requireParent(database, { references }) {
  if (references) await requireColumn(database, references.model, references.key);
}

export async function requireUnreferenced(database, table) {
  const child = filter(await foreignKeys(database), { parent: table }).find(
    key => key.table !== table,
  );
  refuseIf(child, `${child?.table} refers to ${table}. Drop or replace that table first.`);
}

export function requireAddable(table, name, { allowNull, defaultValue, primaryKey, references }) {
  refuseIf(primaryKey, `${table}.${name} would change the primary key. ${REPLACE_TABLE}`);
  refuseIf(
    references && (!allowNull || defaultValue != null),
    `The existing rows have no parent for ${table}.${name}. Make it nullable, with no default.`,
  );
  refuseIf(
    !allowNull && defaultValue == null,
    `The existing rows have no value for ${table}.${name}. Give it a default, or make it nullable.`,
  );
}

async function requireNoForeignKey(database, table, name) {
  const keys = await foreignKeys(database);
  refuseIf(
    some(keys, { table, field: name }) || some(keys, { parent: table, parentField: name }),
    `${table}.${name} is part of a foreign key. ${REPLACE_TABLE}`,
  );
}

export async function requireRemovable(database, table, name) {
  const { primaryKey } = await requireColumn(database, table, name);
  refuseIf(primaryKey, `${table}.${name} is part of the primary key. ${REPLACE_TABLE}`);
  await requireNoForeignKey(database, table, name);
  const index = filter(await indexes(database), { table }).find(({ fields }) =>
    fields.includes(name),
  );
  refuseIf(index, `${table}.${name} is part of the index ${index?.name}. Remove that first.`);
}

const isText = type => /^(VARCHAR|MEDIUMTEXT)/.test(type);

/** `column.type` is SQL. */
export async function requireChangeable(database, table, name, column) {
  const current = await requireColumn(database, table, name);
  const label = `${table}.${name}`;
  const anyRow = condition => hasRows(database, `${quote(table)} WHERE ${condition}`);
  await requireNoForeignKey(database, table, name);
  refuseIf(column.references, `${label} cannot become a foreign key. ${REPLACE_COLUMN}`);
  refuseIf(
    Boolean(column.primaryKey) !== current.primaryKey || (column.primaryKey && column.allowNull),
    `${label} would change the primary key. ${REPLACE_TABLE}`,
  );
  refuseIf(
    column.type !== current.type && !(isText(column.type) && isText(current.type)),
    `${label} cannot be converted from ${current.type} to ${column.type}. ${REPLACE_COLUMN}`,
  );
  refuseIf(
    !column.allowNull && (await anyRow(`${quote(name)} IS NULL`)),
    `${label} holds nulls. Fill them first with changeData.`,
  );
  const limit = /^VARCHAR\((\d+)\)/.exec(column.type)?.[1];
  const length = database.dialect === 'mysql' ? 'CHAR_LENGTH' : 'LENGTH';
  refuseIf(
    limit && (await anyRow(`${length}(${quote(name)}) > ${limit}`)),
    `${label} holds values longer than ${limit}. Keep it wider, or shorten them first with changeData.`,
  );
}

export async function requireIndexable(database, table, fields, { name, unique }) {
  await requireTable(database, table);
  const columns = await columnsOf(database, table);
  for (const field of fields) {
    refuseIf(!some(columns, { name: field }), `There is no column ${table}.${field}.`);
  }
  // SQLite has one set of index names for all tables.
  const namesake = find(await indexes(database), { name });
  refuseIf(namesake, `${namesake?.table} has an index ${name}. Remove it, or choose another name.`);
  const quoted = fields.map(quote);
  const filled = quoted.map(field => `${field} IS NOT NULL`).join(' AND ');
  const duplicates = `${quote(table)} WHERE ${filled} GROUP BY ${quoted} HAVING COUNT(*) > 1`;
  refuseIf(
    unique && (await hasRows(database, duplicates)),
    `Rows of ${table} share their ${fields.join(', ')}. Merge them first with changeData.`,
  );
}

export async function requireRemovableIndex(database, table, name) {
  await requireTable(database, table);
  refuseIf(name === 'PRIMARY', `That is the primary key of ${table}. ${REPLACE_TABLE}`);
  const all = filter(await indexes(database), { table });
  const index = find(all, { name });
  refuseIf(!index, `${table} has no index ${name}.`);
  const [field] = index.fields;
  refuseIf(
    some(await foreignKeys(database), { table, field }) &&
      !all.some(other => other !== index && other.fields[0] === field),
    `The foreign key ${table}.${field} needs ${name}. First add another index that starts with it.`,
  );
}

export async function requireNoOrphans(database) {
  for (const { table, field, parent, parentField } of await foreignKeys(database)) {
    const orphans = `${quote(table)} c
      LEFT JOIN ${quote(parent)} p ON p.${quote(parentField)} = c.${quote(field)}
      WHERE c.${quote(field)} IS NOT NULL AND p.${quote(parentField)} IS NULL`;
    refuseIf(
      await hasRows(database, orphans),
      `Rows of ${table} would refer to missing rows of ${parent}. Nothing cascades in a migration: delete or change them in the same changeData.`,
    );
  }
}
