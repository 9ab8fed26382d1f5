import { z } from 'zod';
import { CONCERN_LEVELS } from '../concerns.js';
import { canAnswer, hasOptions, QUESTION_TYPES } from '../followUps/questions.js';
import { STARTER_NAMES } from '../followUps/starters.js';
import { VITALS } from '../vitals.js';
import { clientId, decimal, line, optional, wholeNumber, withProblem } from './fields.js';

export const QUESTION_LIMIT = 100;
export const OPTION_LIMIT = 30;
export const MOST_DECIMALS = 3;

// An id is a key of `answers`, so it must not be a name that every object already has.
const questionId = z
  .string()
  .min(1)
  .max(40)
  .refine(value => !(value in {}), withProblem('bad_format'));

const hasBounds = rule =>
  (rule.below ?? rule.above ?? rule.urgentBelow ?? rule.urgentFrom) !== null;

// A rule that names nothing is no rule.
const attentionSchema = z
  .object({
    answers: z
      .array(z.union([z.boolean(), line(100)]))
      .max(OPTION_LIMIT)
      .default([]),
    below: optional(decimal()).default(null),
    above: optional(decimal()).default(null),
    level: z.enum(CONCERN_LEVELS).default('review'),
    urgentBelow: optional(decimal()).default(null),
    urgentFrom: optional(decimal()).default(null),
  })
  .transform(rule => (rule.answers.length > 0 || hasBounds(rule) ? rule : null));

function checkAttention(question, report) {
  const { answers, below, above, urgentBelow, urgentFrom } = question.attention;
  const fits =
    question.type === 'number'
      ? answers.length === 0
      : question.type !== 'text' &&
        !hasBounds(question.attention) &&
        answers.every(answer => canAnswer(question, answer));
  if (!fits) report('attention_misfit', 'attention');
  else if (below !== null && above !== null && above < below) {
    report('attention_always', 'attention', 'above');
  } else if (urgentBelow !== null && urgentFrom !== null && urgentFrom <= urgentBelow) {
    report('attention_always', 'attention', 'urgentFrom');
  }
}

const questionSchema = z
  .object({
    id: questionId,
    text: line(200),
    type: z.enum(QUESTION_TYPES),
    options: z
      .array(line(100))
      .max(OPTION_LIMIT)
      .nullish()
      .transform(options => options ?? []),
    min: optional(decimal()).default(null),
    max: optional(decimal()).default(null),
    unit: optional(line(20)).default(null),
    decimals: optional(wholeNumber({ min: 0, max: MOST_DECIMALS })).default(null),
    attention: optional(attentionSchema).default(null),
    required: z.boolean().default(false),
    vital: optional(z.enum(VITALS)).default(null),
    showIf: optional(
      z.object({ questionId, equals: z.union([z.boolean(), z.number(), line(100)]) }),
    ).default(null),
  })
  .superRefine((question, context) => {
    const { type, options, min, max, vital, attention } = question;
    const report = (problem, ...path) => context.addIssue(withProblem(problem, path));
    if (attention) checkAttention(question, report);
    if (hasOptions(type) && options.length < 2) report('too_few_options', 'options');
    if (new Set(options).size < options.length) report('repeated_option', 'options');
    if (min !== null && max !== null && max < min) report('max_below_min', 'max');
    if (vital && type !== 'number') report('vital_needs_number', 'vital');
  });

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
  questions: z.array(questionSchema).min(1).max(QUESTION_LIMIT).superRefine(checkLinks),
});

export const templateSchema = templateFields.extend({ id: clientId });

/** `version` is the one that was edited, so that a colleague's newer one is not overwritten. */
export const templatePatchSchema = templateFields.extend({ version: z.int().min(1) }).partial();

const language = z.enum(['en', 'zh']);

export const starterSchema = z.object({ id: clientId, name: z.enum(STARTER_NAMES), language });

export const starterPlanSchema = z.object({ id: clientId, language });

export const reportQuery = z.object({ days: optional(wholeNumber({ min: 1, max: 3660 })) });
