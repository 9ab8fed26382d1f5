// One row of a patient list as a patient, or the reasons why it is none. Nothing is guessed.
import uniqBy from 'lodash/uniqBy.js';
import { z } from 'zod';
import { parseDate } from '../../../rules/calendar.js';
import { hasValidCheckCharacter, isResidentId } from '../../../rules/idNumber.js';
import { digitsOf } from '../../../rules/phone.js';
import { explainIssue } from '../../../rules/problems/index.js';
import { diagnosisSchema } from '../../../rules/schemas/diagnoses.js';
import { withProblem } from '../../../rules/schemas/fields.js';
import { patientSchema } from '../../../rules/schemas/patients.js';
import { tagSchema } from '../../../rules/schemas/tags.js';
import { compact, cutText, matchKey } from '../../../rules/text.js';
import {
  datesMeantBy,
  isScientific,
  readSex,
  splitLabels,
  splitPhones,
  withoutZeroFraction,
} from './cells.js';

const MAX_LABELS = 50;
const LONGEST_PHONE = 15;
const SHOWN_LENGTH = 40;

const SCHEMAS = {
  ...patientSchema.shape,
  diagnoses: z.array(diagnosisSchema.shape.label).max(MAX_LABELS),
  tags: z.array(tagSchema.shape.name).max(MAX_LABELS),
};

// What a wrong encoding leaves: a replacement mark, or a Chinese character inside a Latin word.
const GARBLED = /\ufffd|[\ue000-\uf8ff][a-z]|[A-Za-z]\p{Script=Han}[a-z]/u;

/** A field's outcome is {value} or {issue}. */
const refused = problem => ({ issue: withProblem(problem) });

function checked(field, input) {
  const { data, error } = SCHEMAS[field].safeParse(input, { reportInput: true });
  return error ? { issue: error.issues[0] } : { value: data };
}

function problemWithWords(text) {
  if (GARBLED.test(text)) return 'garbled_text';
  return /\p{L}/u.test(text) ? null : 'not_words';
}

function readName(text) {
  if (!text) return refused('cell_empty');
  // Saving in an encoding that lacks a character leaves a question mark.
  const problem = text.includes('?') ? 'garbled_text' : problemWithWords(text);
  return problem ? refused(problem) : checked('name', text);
}

const endsInZeros = text => /^\d{15}000$/.test(withoutZeroFraction(compact(text)));

/**
 * A spreadsheet zeroes an ID's last three digits, and one such ID in eleven still passes its check.
 * So an ID that ends in 000 is believed only in a column that shows no damage and some sound ones.
 */
export function mayHaveLostDigits(idCells) {
  const ids = idCells.map(cell => withoutZeroFraction(compact(cell)));
  const isDamaged = id => isScientific(id) || (endsInZeros(id) && !hasValidCheckCharacter(id));
  return ids.some(isDamaged) || !ids.some(id => /^\d{18}$/.test(id) && !endsInZeros(id));
}

function readIdNumber(text, { distrustsZeros }) {
  if (isScientific(text) || (distrustsZeros && endsInZeros(text))) return refused('number_damaged');
  const outcome = checked('idNumber', withoutZeroFraction(text));
  if (!isResidentId(outcome.value ?? '')) return outcome;
  const birthDate = parseDate(outcome.value.slice(6, 14));
  if (!birthDate) return refused('id_without_date');
  return { ...outcome, birthDate, sex: outcome.value[16] % 2 ? 'M' : 'F' };
}

// If the ID number is invalid, sex and birth date are not also reported as missing.
const missing = (id, problem) => (id.issue ? {} : refused(problem));

function readSexCell(text, id) {
  const sex = readSex(text);
  if (sex) {
    return sex === 'other' || sex === (id.sex ?? sex) ? { value: sex } : refused('differs_from_id');
  }
  if (text && !/^\d+$/.test(withoutZeroFraction(compact(text)))) return refused('bad_sex');
  return id.sex ? { value: id.sex } : missing(id, text ? 'sex_as_digit' : 'cell_empty_without_id');
}

function readBirthDate({ birthDate: text, age }, id, { today }) {
  if (!text && !id.birthDate) return missing(id, age ? 'only_age' : 'cell_empty_without_id');
  const meant = text ? datesMeantBy(text) : [id.birthDate];
  if (meant.length === 0) return refused(/^\d{5}$/.test(text) ? 'date_as_number' : 'bad_date');
  const dates = meant.filter(date => date === (id.birthDate ?? date));
  if (dates.length !== 1) return refused(dates.length === 0 ? 'differs_from_id' : 'ambiguous_date');
  return dates[0] > today ? refused('birth_in_future') : { value: dates[0] };
}

function readPhone(text) {
  if (text.split('\n').some(isScientific)) return refused('number_damaged');
  const [first, ...others] = splitPhones(text);
  if (!first) return refused('cell_empty');
  if (digitsOf(first).replace(/^00/, '').length > LONGEST_PHONE) return refused('bad_phone');
  return { ...checked('phone', first), others };
}

function readLabels(field, text) {
  const labels = uniqBy(splitLabels(text), matchKey);
  const problem = field === 'diagnoses' ? labels.map(problemWithWords).find(Boolean) : null;
  return problem ? refused(problem) : checked(field, labels);
}

export const shown = text => cutText(text.replace(/\s+/g, ' '), SHOWN_LENGTH);

export const describeProblem = (issue, language) => ({
  code: issue.params?.problem ?? 'invalid',
  message: explainIssue(issue, language),
});

/** `cells` maps each field to its text. Gives {patient} or {problems}. */
export function readRow(cells, context) {
  const id = readIdNumber(cells.idNumber, context);
  const phone = readPhone(cells.phone);
  const outcomes = Object.entries({
    name: readName(cells.name),
    sex: readSexCell(cells.sex, id),
    birthDate: readBirthDate(cells, id, context),
    phone,
    idNumber: id,
    diagnoses: readLabels('diagnoses', cells.diagnoses),
    tags: readLabels('tags', cells.tags),
    chadsVasc: checked('chadsVasc', cells.chadsVasc.replace(/分$/, '')),
  });
  const problems = outcomes
    .filter(([, { issue }]) => issue)
    .map(([field, { issue }]) => ({
      field,
      value: shown(cells[field]),
      ...describeProblem(issue, context.language),
    }));
  if (problems.length > 0) return { problems };
  const patient = Object.fromEntries(outcomes.map(([field, { value }]) => [field, value]));
  return { patient: { ...patient, phonesLeftOut: phone.others.map(shown) } };
}
