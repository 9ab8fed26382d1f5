// Paging by the sort keys of the last row, which stays fast and steady while rows are added.
import { Refusal } from '../../../rules/errors/index.js';

export const writeCursor = (row, orderBy) =>
  Buffer.from(JSON.stringify(orderBy.map(column => row[column.split('.').pop()]))).toString(
    'base64url',
  );

/** What is left after the cursor of `rows`, which come ahead of all that a query gives. */
export function leadingAfter(cursor, rows, orderBy) {
  if (!cursor) return rows;
  const index = rows.findIndex(row => writeCursor(row, orderBy) === cursor);
  return index < 0 ? [] : rows.slice(index + 1);
}

function readCursor(cursor) {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url'));
  } catch {
    return null;
  }
}

const isSortKey = value =>
  Number.isFinite(value) || (typeof value === 'string' && !value.includes('\0'));

/** The SQL condition for rows after the cursor, spelt so that both databases use the index. */
export function afterCursor(cursor, orderBy, descending) {
  const keys = readCursor(cursor);
  if (!Array.isArray(keys) || keys.length !== orderBy.length || !keys.every(isSortKey)) {
    throw new Refusal('bad_cursor');
  }
  const beyond = descending ? '<' : '>';
  const condition = orderBy.reduceRight((rest, column, index) => {
    const past = `${column} ${beyond} :cursor${index}`;
    return rest ? `${column} ${beyond}= :cursor${index} AND (${past} OR ${rest})` : past;
  }, null);
  return {
    condition,
    params: Object.fromEntries(keys.map((value, index) => [`cursor${index}`, value])),
  };
}
