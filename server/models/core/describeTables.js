// What Table needs to know about each table, worked out once from server/models.
import mapValues from 'lodash/mapValues.js';
import snakeCase from 'lodash/snakeCase.js';

function describeTable(name, columns, isScoped) {
  if (isScoped && !columns.studioId) {
    throw new Error(`Table ${name} needs a studioId column, or has to be declared unscoped.`);
  }
  const tableName = snakeCase(name);
  return {
    name,
    tableName,
    columns,
    isScoped,
    insert: `INSERT INTO \`${tableName}\` (\`${Object.keys(columns).join('`,`')}\`) VALUES`,
    defaults: mapValues(columns, ({ defaultValue }) => defaultValue ?? null),
    decoders: Object.entries(columns).filter(([, { decode }]) => decode),
  };
}

/** The rows that the database deletes with a row of `parent`, as {name, column}. */
const childrenOf = (parent, tables) =>
  tables.flatMap(({ name, columns }) =>
    Object.keys(columns)
      .filter(column => columns[column].references?.model === parent.tableName)
      .filter(column => columns[column].onDelete === 'CASCADE')
      .map(column => ({ name, column })),
  );

/** A model file's default export holds a studio's tables, and `unscoped` those of no studio. */
export function describeTables(models) {
  const tables = models.flatMap(({ default: scoped, unscoped = {} }) => [
    ...Object.entries(unscoped).map(entry => describeTable(...entry, false)),
    ...Object.entries(scoped).map(entry => describeTable(...entry, true)),
  ]);
  return Object.fromEntries(
    tables.map(table => [table.name, { ...table, children: childrenOf(table, tables) }]),
  );
}
