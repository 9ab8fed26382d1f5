// Reads a whole patient list. It needs no database, so it can run in a child process.
import mapValues from 'lodash/mapValues.js';
import min from 'lodash/min.js';
import { Refusal } from '../../../rules/errors/index.js';
import { withProblem } from '../../../rules/schemas/fields.js';
import { MAX_IMPORT_ROWS } from '../../../rules/schemas/imports.js';
import { matchKey } from '../../../rules/text.js';
import { cleanCell } from './cells.js';
import { findHeader, HEADER_ROWS, LIST_FIELDS, refuseRepeatedColumns } from './columns.js';
import { describeProblem, mayHaveLostDigits, readRow, shown } from './rows.js';
import { readSheets } from './sheets.js';

const MAX_DIFFERENT = { tags: 200, diagnoses: 2000 };

const isFilled = cell => cell.trim() !== '';

// Skips rows that hold only a serial number, and a closing total.
const isAboutSomeone = cells =>
  Object.values(cells).some(Boolean) && !/^(合计|总计|total):?$/.test(matchKey(cells.name));

/** The rows under the header, numbered as a spreadsheet shows them, each with its cells by field. */
function rowsUnder({ index: headerIndex, headings, fields }, { rows }) {
  const columnsOf = Object.fromEntries(
    LIST_FIELDS.map(field => [
      field,
      [...fields.keys()].filter(column => fields[column] === field),
    ]),
  );
  // A list that was laid out for printing repeats its header on every page.
  const isHeader = cells =>
    fields.every((field, column) => !field || cells[column]?.trim() === headings[column]);
  const textIn = (cells, columns) =>
    columns
      .map(column => cleanCell(cells[column]))
      .filter(Boolean)
      .join('\n');

  const found = [];
  for (let index = headerIndex + 1; index < rows.length; index += 1) {
    const row = rows[index];
    if (!row.some(isFilled) || isHeader(row)) continue;
    const cells = mapValues(columnsOf, columns => textIn(row, columns));
    if (!isAboutSomeone(cells)) continue;
    if (found.length === MAX_IMPORT_ROWS) {
      throw new Refusal('import_too_many_rows', { max: MAX_IMPORT_ROWS });
    }
    found.push({ row: index + 1, cells, texts: row });
  }
  if (found.length === 0) throw new Refusal('import_no_rows');
  return found;
}

/** In a CSV row that is longer than the others, a stray separator has pushed cells under the wrong headings. */
function overflowTest({ headings }, rows) {
  const usualLength = Math.max(headings.length, min(rows.map(({ texts }) => texts.length)));
  return texts => texts.length > usualLength || texts.slice(headings.length).some(isFilled);
}

function refuseTooManyLabels(patients) {
  for (const [field, max] of Object.entries(MAX_DIFFERENT)) {
    if (new Set(patients.flatMap(patient => patient[field]).map(matchKey)).size > max) {
      throw new Refusal(`import_too_many_${field}`, { max });
    }
  }
}

/** Gives {patients, rejected, unreadColumns, unreadSheets}; each row has its number in `row`. */
export async function readPatientList(bytes, { today, language }) {
  const sheets = await readSheets(bytes);
  const sheet = sheets.find(({ rows }) => findHeader(rows));
  if (!sheet) throw new Refusal('import_no_header', { rows: HEADER_ROWS });
  const header = findHeader(sheet.rows);
  refuseRepeatedColumns(header);
  const rows = rowsUnder(header, sheet);
  const distrustsZeros = mayHaveLostDigits(rows.map(({ cells }) => cells.idNumber));
  const overflows = overflowTest(header, rows);
  const extraCells = {
    problems: [
      { field: null, value: '', ...describeProblem(withProblem('extra_cells'), language) },
    ],
  };

  const patients = [];
  const rejected = [];
  for (const { row, cells, texts } of rows) {
    const { patient, problems } =
      sheet.isCsv && overflows(texts)
        ? extraCells
        : readRow(cells, { today, language, distrustsZeros });
    if (patient) patients.push({ row, ...patient });
    else rejected.push({ row, name: shown(cells.name), problems });
  }
  refuseTooManyLabels(patients);

  return {
    patients,
    rejected,
    unreadColumns: header.headings
      .filter((heading, column) => heading && !header.fields[column])
      .map(shown),
    unreadSheets: sheets
      .filter(other => other !== sheet && other.rows.length > 0)
      .map(({ name }) => name),
  };
}
