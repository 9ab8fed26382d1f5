// A form holds answers as `entries`, by position: a question's id may be any text, and so cannot
// be part of a field's name.
import { z } from 'zod';
import { answersSchema } from 'rules/followUps/answers.js';

export const toEntries = (questions, answers = {}) =>
  questions.map(({ id, type }) => answers[id] ?? (type === 'multi' ? [] : null));

export const toAnswers = (questions, entries) =>
  Object.fromEntries(questions.map(({ id }, place) => [id, entries[place]]));

/** Adds `entries` to an object schema. They come out as clean answers, by id. */
export const withEntries = (questions, schema = z.object({})) =>
  schema.extend({
    entries: z.array(z.unknown()).transform((entries, context) => {
      const { data, error } = answersSchema(questions).safeParse(toAnswers(questions, entries), {
        reportInput: true,
      });
      error?.issues.forEach(({ message, path, ...issue }) =>
        context.addIssue({ ...issue, path: [questions.findIndex(({ id }) => id === path[0])] }),
      );
      return data;
    }),
  });

export const toCorrection = ({ questions, answers }) => ({
  entries: toEntries(questions, answers ?? {}),
  reason: '',
});

/** Release 0.1.0 added a revision to it. */
export const correctionKeyOf = ({ id, patientId }) => `answers:${patientId}:${id}:`;
