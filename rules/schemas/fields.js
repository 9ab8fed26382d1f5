// The building blocks of every input schema. Each takes input as people really type it.
import { z } from 'zod';
import { parseDate } from '../calendar.js';
import { compact, countCodePoints } from '../text.js';

/** Names a text in rules/problems, for `refine` or `addIssue`. */
export const withProblem = (problem, path = [], values = {}) => ({
  code: 'custom',
  path,
  params: { problem, ...values },
});

export const blankAsMissing = value =>
  value === null || (typeof value === 'string' && !value.trim()) ? undefined : value;

/** Optional and clearable: a blank or null becomes null, an absent field stays absent. */
export const optional = schema =>
  z
    .preprocess(
      value => (value === undefined ? value : (blankAsMissing(value) ?? null)),
      schema.nullish(),
    )
    .optional();

const limited = (schema, max) =>
  schema
    .refine(value => countCodePoints(value) <= max, withProblem('too_long', [], { max }))
    .meta({ maxLength: max });

export const text = max => limited(z.string().trim(), max);

export const requiredText = max => limited(z.string().trim().min(1), max);

/** A name or title: one line, with single spaces. */
export const line = max =>
  limited(
    z
      .string()
      .overwrite(value => value.replace(/\s+/g, ' ').trim())
      .min(1),
    max,
  );

/** A string that `read` turns into its clean form, or into null if it has none. */
export const readWith = (read, problem) =>
  z
    .string()
    .trim()
    .min(1)
    .max(300)
    .transform((typed, context) => read(typed) ?? void context.addIssue(withProblem(problem)));

// A comma is never read: "1,234" and "2,5" mean different things in different places.
function readNumber(value) {
  if (typeof value !== 'string') return value;
  const typed = value.normalize('NFKC').trim().replace('。', '.');
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(typed) ? Number(typed) : typed;
}

export const decimal = (schema = z.number()) => z.preprocess(readNumber, schema);

export const wholeNumber = ({ min, max }) => decimal(z.number().int().min(min).max(max));

export const date = readWith(parseDate, 'bad_date').meta({ format: 'date' });

export const instant = z.iso
  .datetime({ offset: true, abort: true })
  .refine(value => parseDate(value.slice(0, 10)), withProblem('bad_date'))
  .transform(value => new Date(value).toISOString());

export const code = length =>
  z
    .string()
    .overwrite(value => compact(value).replace(/-/g, '').toUpperCase())
    .refine(value => value.length === length, withProblem('bad_code', [], { length }));

export const id = z.string().min(1).max(36).toLowerCase();

export const ids = max =>
  z
    .array(id)
    .max(max)
    .transform(list => [...new Set(list)]);

/** The id a client may give to what it creates, so that a repeated request does nothing twice. */
export const clientId = z.guid().toLowerCase().optional();

export const imageUrl = z.string().regex(/^\/images\/[0-9a-f-]{36}$/);

export const queryFlag = z.stringbool().optional();

export const searchText = text(100).optional();

export const pageQuery = z.object({
  limit: wholeNumber({ min: 1, max: 200 }).default(50),
  cursor: z.string().max(1000).optional(),
});

export const seen = z
  .record(z.string(), z.unknown())
  .optional()
  .meta({
    description:
      'Fields as you last read them. If one has changed since, the answer is 409 edit_conflict, with the present state as `theirs`',
  });
