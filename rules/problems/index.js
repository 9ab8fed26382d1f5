// What is wrong with one field, in words. The app's forms and the API's `fields` both use these.
import { Refusal } from '../errors/index.js';
import { fillIn } from '../text.js';
import broadcasts from './broadcasts.js';
import common from './common.js';
import consultations from './consultations.js';
import duty from './duty.js';
import followUps from './followUps.js';
import imports from './imports.js';
import patients from './patients.js';

export const PROBLEMS = {
  ...common,
  ...patients,
  ...consultations,
  ...duty,
  ...broadcasts,
  ...imports,
  ...followUps,
};

const TYPE_PROBLEMS = { number: 'not_a_number', int: 'not_whole' };
const BOUND_PROBLEMS = {
  too_small: { number: 'too_small', array: 'too_few', string: 'required' },
  too_big: { number: 'too_big', int: 'too_big', array: 'too_many' },
};

function problemOf(issue) {
  if (issue.params?.problem) return issue.params.problem;
  if (issue.code in BOUND_PROBLEMS) return BOUND_PROBLEMS[issue.code][issue.origin] ?? 'bad_format';
  if (issue.input == null || issue.input === '') return 'required';
  if (issue.code === 'invalid_type') return TYPE_PROBLEMS[issue.expected] ?? 'wrong_type';
  return issue.code === 'invalid_value' ? 'not_an_option' : 'bad_format';
}

/** A zod issue as a sentence. */
export const explainIssue = (issue, language) =>
  fillIn(PROBLEMS[problemOf(issue)][language], { ...issue, ...issue.params });

/** The clean value, or a Refusal that lists what is wrong. */
export function parseInput(schema, input) {
  const { success, data, error } = schema.safeParse(input, { reportInput: true });
  if (!success) throw new Refusal('invalid', { issues: error.issues });
  return data;
}
