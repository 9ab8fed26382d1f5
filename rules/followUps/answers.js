// Checks a patient's answers against the questions that were asked.
import { z } from 'zod';
import { blankAsMissing, decimal, text, withProblem } from '../schemas/fields.js';

const ANSWER_TEXT_LIMIT = 2000;

const within = (schema, { min, max }) => schema.min(min ?? -1e9).max(max ?? 1e9);

const withDecimals = (schema, { decimals }) =>
  decimals == null
    ? schema
    : schema.refine(
        value => Number(value.toFixed(decimals)) === value,
        withProblem(decimals === 0 ? 'not_whole' : 'too_many_decimals', [], { decimals }),
      );

const ANSWER_SCHEMAS = {
  number: question => decimal(withDecimals(within(z.number(), question), question)),
  single: ({ options }) => z.enum(options),
  multi: ({ options }) =>
    z.array(z.enum(options)).transform(picked => options.filter(option => picked.includes(option))),
  text: () => text(ANSWER_TEXT_LIMIT),
  yesno: () => z.boolean(),
};

// Building a schema takes far longer than using it.
const built = new WeakMap();

function schemaOf(question) {
  if (!built.has(question)) built.set(question, ANSWER_SCHEMAS[question.type](question));
  return built.get(question);
}

const answerTo = (id, answers) => (Object.hasOwn(answers, id) ? answers[id] : undefined);

/** The questions that apply. One that depends on a hidden question is hidden too. */
export function shownQuestions(questions, answers) {
  const shown = [];
  for (const question of questions) {
    const { showIf } = question;
    const parent = showIf && shown.find(({ id }) => id === showIf.questionId);
    const answer = parent && schemaOf(parent).safeParse(answerTo(parent.id, answers)).data;
    if (!showIf || [answer].flat().includes(showIf.equals)) shown.push(question);
  }
  return shown;
}

/** Yields clean answers, without those to hidden or skipped questions. */
export const answersSchema = questions =>
  z.record(z.string(), z.unknown()).transform((given, context) => {
    const answers = {};
    for (const id of Object.keys(given)) {
      // Dropping it quietly would lose something that the patient said.
      if (!questions.some(question => question.id === id)) {
        context.addIssue(withProblem('unknown_question', [id]));
      }
    }
    for (const question of shownQuestions(questions, given)) {
      const answer = blankAsMissing(answerTo(question.id, given));
      if (answer === undefined || (Array.isArray(answer) && answer.length === 0)) {
        if (question.required) context.addIssue(withProblem('required', [question.id]));
        continue;
      }
      const { data, error } = schemaOf(question).safeParse(answer, { reportInput: true });
      error?.issues.forEach(({ message, ...issue }) =>
        context.addIssue({ ...issue, path: [question.id] }),
      );
      answers[question.id] = data;
    }
    return answers;
  });
