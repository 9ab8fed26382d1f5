import { replaceEqualDeep } from '@tanstack/react-query';

/**
 * Keeps the objects of rows that have not changed, so that they are not drawn again. React Query's
 * own comparison goes by position, so one new row at the top would renew every row under it.
 */
export function reuseUnchangedRows(before, after) {
  if (!Array.isArray(before) || !Array.isArray(after)) return replaceEqualDeep(before, after);
  const known = new Map(before.map(row => [row?.id, row]));
  const rows = after.map((row, index) =>
    replaceEqualDeep(row?.id ? known.get(row.id) : before[index], row),
  );
  const isSame = rows.length === before.length && rows.every((row, index) => row === before[index]);
  return isSame ? before : rows;
}
