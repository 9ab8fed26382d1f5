// Runs SQL on one SQLite connection. Statements arrive with their values written in. Taking those
// out again lets one prepared statement serve every request of its shape, which saves planning
// it each time, and the native memory that discarded statements hold until they are collected.

const SHAPES_KEPT = 400;
const LONGEST_KEPT = 8000;

const TEXT = "'[^']*(?:''[^']*)*'";
const wholeNumberAfter = signs => `(?<=[${signs}] ?)\\d{1,15}(?![\\w.])`;
// Elsewhere a number may be a column's position, as in ORDER BY 1, 2.
const VALUES = new RegExp(`${TEXT}|${wholeNumberAfter('=<>')}`, 'g');
const INSERTED_VALUES = new RegExp(`${TEXT}|${wholeNumberAfter('(,')}`, 'g');

function separate(sql) {
  const values = [];
  const isPlainInsert = /^INSERT INTO \S+ \([^)]*\) VALUES/.test(sql);
  const shape = sql.replace(isPlainInsert ? INSERTED_VALUES : VALUES, literal => {
    // The driver would bind a Number as a real.
    values.push(literal[0] === "'" ? literal.slice(1, -1).replaceAll("''", "'") : BigInt(literal));
    return '?';
  });
  return { shape, values };
}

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

/** Returns a function from SQL to its rows, or to the number of rows that it changed. */
export function statementRunner(handle) {
  const prepared = new Map();
  return sql => {
    if (sql.length > LONGEST_KEPT) return prepare(handle, sql)([]);
    const { shape, values } = separate(sql);
    let run = prepared.get(shape);
    if (!run) {
      if (prepared.size === SHAPES_KEPT) prepared.delete(prepared.keys().next().value);
      run = prepare(handle, shape);
      prepared.set(shape, run);
    }
    return run(values);
  };
}
