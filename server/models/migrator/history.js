// The table `migrations` has one row for each migration. Until it is finished, the row also says
// which step began last, as in "12-example#3#addColumn". Older releases know no such name, so they
// keep off a half-upgraded database.
import { SetupError } from '../../config/settings.js';
import { tableNames } from './catalog.js';

export const HISTORY_TABLE = 'migrations';

function parse(row) {
  const [name, position, operation] = row.name.split('#');
  return { name, position: Number(position), operation };
}

/** `begun` and `applied` are lists of names. `unfinished` is `{name, position, operation}`. */
export async function readHistory(connection) {
  const tables = await tableNames(connection);
  if (tables.length > 0 && !tables.includes(HISTORY_TABLE)) {
    throw new SetupError(
      'The database holds another program’s tables. Create an empty one, and name it in DATABASE_URL.',
    );
  }
  const rows = tables.length > 0 ? await connection.query('SELECT name FROM migrations') : [];
  const entries = rows.map(parse);
  return {
    begun: entries.map(({ name }) => name),
    applied: entries.filter(({ operation }) => !operation).map(({ name }) => name),
    unfinished: entries.find(({ operation }) => operation),
  };
}

async function record({ query }, name, text) {
  const row = (await query('SELECT name FROM migrations')).find(each => parse(each).name === name);
  if (row) await query('UPDATE migrations SET name = ? WHERE name = ?', [text, row.name]);
  else await query('INSERT INTO migrations (name) VALUES (?)', [text]);
}

export const recordStep = (connection, { name, position, operation }) =>
  record(connection, name, [name, position, operation].join('#'));

export const recordApplied = (connection, name) => record(connection, name, name);
