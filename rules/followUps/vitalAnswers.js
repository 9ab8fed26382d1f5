// Number questions that stand for a vital sign.
import { readingSchema } from '../schemas/readings.js';

const WORDINGS = {
  systolic: /systolic|\bsbp\b|(upper|top) number|收缩压|高压/i,
  diastolic: /diastolic|\bdbp\b|(lower|bottom) number|舒张压|低压/i,
  pulse: /pulse(?! ox)|heart rate|脉搏|脉率|心率/i,
  spo2: /sp[o0]2|oxygen (sat|level)|blood oxygen|oximeter|血氧|氧饱和度/i,
};

/** The vital that a question's wording names, if it names exactly one. */
export function proposeVital(wording) {
  const named = Object.keys(WORDINGS).filter(vital =>
    WORDINGS[vital].test(wording.normalize('NFKC')),
  );
  return named.length === 1 ? named[0] : null;
}

/** The readings in a set of answers, and whether some vital answers made no valid one. */
export function readingsIn(questions, answers) {
  const { systolic, diastolic, pulse, spo2 } = Object.fromEntries(
    questions.filter(({ vital }) => vital).map(({ id, vital }) => [vital, answers[id]]),
  );
  const results = [
    (systolic ?? diastolic) !== undefined && { kind: 'bp', systolic, diastolic, pulse },
    spo2 !== undefined && { kind: 'spo2', spo2 },
  ]
    .filter(Boolean)
    .map(reading => readingSchema.safeParse(reading));
  return {
    readings: results.filter(({ success }) => success).map(({ data }) => data),
    hasUnusable: results.some(({ success }) => !success),
  };
}
