// The order in which a list's rows are saved. By name, a slice touches half as many pages of the
// database's indexes as in a file's chance order.
import countBy from 'lodash/countBy.js';
import sortBy from 'lodash/sortBy.js';
import { matchKey } from '../../../rules/text.js';

/** Rows that may be the same person, by name or by ID number, stay in the file's order. */
export function inSavingOrder(rows) {
  const idCounts = countBy(
    rows.filter(({ idNumber }) => idNumber),
    'idNumber',
  );
  const namesWithSharedId = new Set(
    rows.filter(({ idNumber }) => idCounts[idNumber] > 1).map(({ name }) => matchKey(name)),
  );
  return sortBy(rows, ({ name }) => (namesWithSharedId.has(matchKey(name)) ? '' : matchKey(name)));
}
