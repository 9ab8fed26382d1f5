// Turns our own SQL, with its `:name` parameters, into a statement for a driver: {sql, values}.
// No value is ever written into the SQL.
import isObject from 'lodash/isObject.js';

const PARAMETER = /:([a-zA-Z]\w*)/g;

export const placeholders = count => `${'?,'.repeat(count - 1)}?`;

/** A list becomes what the driver's `bindList` makes of it, and an empty one matches nothing. */
export function bind(text, params, { bindList }) {
  const parts = [];
  const sql = text.replace(PARAMETER, (_, name) => {
    const value = params[name];
    if (value === undefined) throw new Error(`No value for :${name}.`);
    if (!Array.isArray(value)) {
      // mysql2 would write an object's keys into the SQL as columns.
      if (isObject(value)) throw new Error(`:${name} is not a plain value.`);
      parts.push(value);
      return '?';
    }
    if (value.length === 0) return 'NULL';
    const list = bindList(value);
    parts.push(list.values);
    return list.sql;
  });
  return { sql, values: parts.flat() };
}

export const expandList = values => ({ sql: placeholders(values.length), values });
