// Runs statements on one SQLite connection. Keeping them prepared saves planning each one again,
// and the native memory that discarded ones hold until they are collected.
import { expandList } from './statements.js';

const STATEMENTS_KEPT = 400;
const LONGEST_EXPANDED_LIST = 16;

/** A long list is one value, since a statement can have only 32,766. */
export const bindList = values =>
  values.length > LONGEST_EXPANDED_LIST
    ? { sql: 'SELECT value FROM json_each(?)', values: [JSON.stringify(values)] }
    : expandList(values);

// The driver refuses a boolean, and would bind a Number as a real.
const bindable = value =>
  typeof value === 'boolean' || Number.isInteger(value) ? BigInt(value) : value;

function prepare(handle, sql) {
  const statement = handle.prepare(sql);
  if (!statement.reader) return values => statement.run(values).changes;

  // Rows built here share one shape, so they are quicker to make, change and serialise than the driver's.
  const names = statement.columns().map(({ name }) => name);
  const blank = Object.fromEntries(names.map(name => [name, null]));
  const asRow = cells => {
    const row = { ...blank };
    for (let index = 0; index < names.length; index += 1) row[names[index]] = cells[index];
    return row;
  };
  statement.raw();
  return values => statement.all(values).map(asRow);
}

/** Returns a function from SQL and values to the rows, or to the number of rows changed. */
export function statementRunner(handle) {
  const prepared = new Map();
  return (sql, values = []) => {
    let run = prepared.get(sql);
    if (!run) {
      if (prepared.size === STATEMENTS_KEPT) prepared.delete(prepared.keys().next().value);
      run = prepare(handle, sql);
      prepared.set(sql, run);
    }
    return run(values.map(bindable));
  };
}
