// Turns an uploaded file into sheets: [{name, rows}], each row a list of texts.
import { isUtf8 } from 'node:buffer';
import { parse } from 'csv-parse/sync';
import { unzipSync, zipSync } from 'fflate';
import maxBy from 'lodash/maxBy.js';
import readWorkbook from 'read-excel-file/universal';
import { Refusal } from '../../../rules/errors/index.js';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '../../../rules/schemas/imports.js';
import { findHeader, HEADER_ROWS } from './columns.js';

const MAX_UNPACKED_BYTES = 8 * MAX_IMPORT_MEGABYTES * 2 ** 20;
// A spreadsheet may save this many even when they are empty.
const MAX_CSV_LINES = 2 ** 20;
const ENDLESS_LINE = /^.{100000}/m;
const SEPARATORS = [',', ';', '\t', '|', '，'];
const SIGNATURES = { zip: '504b0304', oldWorkbook: 'd0cf11e0' };

/** The workbook's text parts, unpacked within the limit. No part grows past the size that it states. */
function unpack(bytes) {
  let total = 0;
  const filter = ({ name, size, originalSize }) => {
    if (!/\.(xml|rels)$/.test(name)) return false;
    total += Math.max(size, originalSize);
    if (total > MAX_UNPACKED_BYTES) throw new Refusal('import_too_big_unpacked');
    return true;
  };
  return zipSync(unzipSync(bytes, { filter }), { level: 0 });
}

function textOf(cell) {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '####';
  // A spreadsheet keeps 15 digits of a number, so a longer one must not pass for exact.
  if (typeof cell === 'number' && Math.abs(cell) >= 1e15) return cell.toExponential().toUpperCase();
  return String(cell ?? '');
}

async function readXlsx(bytes) {
  try {
    const sheets = await readWorkbook(unpack(bytes));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map(row => row.map(textOf)),
    }));
  } catch (error) {
    throw error instanceof Refusal ? error : new Refusal('import_unreadable');
  }
}

function parseCsv(text, delimiter, options) {
  try {
    return parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      relax_column_count: true,
      relax_quotes: true,
      ltrim: true,
      ...options,
    });
  } catch (error) {
    if (error instanceof Refusal) throw error;
    if (error.code !== 'CSV_QUOTE_NOT_CLOSED') throw new Refusal('import_unreadable');
    throw new Refusal('import_open_quote', { row: error.records + 1 });
  }
}

/** A step for the parser that keeps no empty row's cells, and gives up on a file far past the limit. */
function rowKeeper() {
  const empty = [];
  let filled = 0;
  return (cells, { records }) => {
    const isEmpty = cells.every(cell => cell === '');
    if (!isEmpty) filled += 1;
    if (filled > 2 * MAX_IMPORT_ROWS || records > MAX_CSV_LINES) {
      throw new Refusal('import_too_many_rows', { max: MAX_IMPORT_ROWS });
    }
    return isEmpty ? empty : cells;
  };
}

function readCsv(bytes) {
  const text = new TextDecoder(isUtf8(bytes) ? 'utf-8' : 'gb18030').decode(bytes);
  if (text.includes('\0')) throw new Refusal('import_encoding');
  if (ENDLESS_LINE.test(text)) throw new Refusal('import_unreadable');
  const headingsFoundWith = separator =>
    findHeader(
      parseCsv(text, separator, { to: HEADER_ROWS, skip_records_with_error: true }),
    )?.fields.filter(Boolean).length ?? 0;
  const rows = parseCsv(text.trimEnd(), maxBy(SEPARATORS, headingsFoundWith), {
    on_record: rowKeeper(),
  });
  return [{ name: null, isCsv: true, rows }];
}

export function readSheets(bytes) {
  const signature = Buffer.from(bytes.subarray(0, 4)).toString('hex');
  if (signature === SIGNATURES.oldWorkbook) throw new Refusal('import_old_workbook');
  return signature === SIGNATURES.zip ? readXlsx(bytes) : readCsv(bytes);
}
