import { z } from 'zod';
import { VITALS } from '../vitals.js';
import { clientId, decimal, line, optional, withProblem } from './fields.js';

export const QUESTION_TYPES = ['number', 'single', 'multi', 'text', 'yesno'];

export const hasOptions = type => type === 'single' || type === 'multi';

// An id is a key of `answers`, so it must not be a name that every object already has.
const questionId = z
  .string()
  .min(1)
  .max(40)
  .refine(value => !(value in {}), withProblem('bad_format'));

const questionSchema = z
  .object({
    id: questionId,
    text: line(200),
    type: z.enum(QUESTION_TYPES),
    options: z
      .array(line(100))
      .max(30)
      .nullish()
      .transform(options => options ?? []),
    min: optional(decimal()).default(null),
    max: optional(decimal()).default(null),
    required: z.boolean().default(false),
    vital: optional(z.enum(VITALS)).default(null),
    showIf: optional(
      z.object({ questionId, equals: z.union([z.boolean(), z.number(), line(100)]) }),
    ).default(null),
  })
  .superRefine(({ type, options, min, max, vital }, context) => {
    const report = (problem, field) => context.addIssue(withProblem(problem, [field]));
    if (hasOptions(type) && options.length < 2) report('too_few_options', 'options');
    if (new Set(options).size < options.length) report('repeated_option', 'options');
    if (min !== null && max !== null && max < min) report('max_below_min', 'max');
    if (vital && type !== 'number') report('vital_needs_number', 'vital');
  });

const VALUE_TYPES = { number: 'number', text: 'string', yesno: 'boolean' };

const canAnswer = (question, value) =>
  hasOptions(question.type)
    ? question.options.includes(value)
    : typeof value === VALUE_TYPES[question.type];

function checkLinks(questions, context) {
  questions.forEach(({ id, vital, showIf }, index) => {
    const report = (problem, field) => context.addIssue(withProblem(problem, [index, field]));
    const earlier = questions.slice(0, index);
    if (earlier.some(other => other.id === id)) report('repeated_question_id', 'id');
    if (vital && earlier.some(other => other.vital === vital)) report('repeated_vital', 'vital');
    if (
      showIf &&
      !earlier.some(other => other.id === showIf.questionId && canAnswer(other, showIf.equals))
    ) {
      report('broken_condition', 'showIf');
    }
  });
}

const templateFields = z.object({
  title: line(100),
  questions: z.array(questionSchema).min(1).max(100).superRefine(checkLinks),
});

export const templateSchema = templateFields.extend({ id: clientId });

export const templatePatchSchema = templateFields.partial();
