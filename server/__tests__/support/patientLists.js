// Fictional patient lists, as files.
import { stringify } from 'csv-stringify/sync';
import times from 'lodash/times.js';
import writeWorkbook from 'write-excel-file/node';
import { addDays } from '../../../rules/calendar.js';
import { hasValidCheckCharacter } from '../../../rules/idNumber.js';

export const csvOf = (rows, options) => Buffer.from(stringify(rows, options));

const asCell = value =>
  value instanceof Date ? { value, type: Date, format: 'yyyy"年"m"月"d"日"' } : value;

/** `sheets` maps each sheet's name to its rows. */
export const xlsxOf = sheets =>
  writeWorkbook(
    Object.entries(sheets).map(([sheet, rows]) => ({
      sheet,
      data: rows.map(row => row.map(asCell)),
    })),
  ).toBuffer();

/** A resident ID from its first 17 digits. */
export const residentId = digits =>
  [...'0123456789X'].map(check => digits + check).find(hasValidCheckCharacter);

/** A header and so many different patients. */
export const longList = count => [
  ['Name', 'Sex', 'Birth date', 'Phone', 'Diagnoses'],
  ...times(count, index => [
    `Patient ${index}`,
    'F',
    addDays('1940-01-01', index % 9000),
    13800000000 + index,
    'AF',
  ]),
];
