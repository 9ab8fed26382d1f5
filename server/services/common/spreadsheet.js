import { stringify } from 'csv-stringify/sync';

export const CSV_TYPE = 'text/csv; charset=utf-8';

/**
 * Rows as CSV. The first part of a file takes the mark by which Excel recognises UTF-8. Text
 * that could start a formula gets an apostrophe in front.
 */
export const toCsv = (rows, { isFirstPart = true } = {}) =>
  stringify(rows, {
    bom: isFirstPart,
    escape_formulas: true,
    quoted_string: true,
    record_delimiter: 'windows',
  });
