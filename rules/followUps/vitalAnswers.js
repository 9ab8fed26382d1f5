// Number questions that stand for a vital sign.
import { readingSchema } from '../schemas/readings.js';
import { CROSSES_THRESHOLD, VITAL_LIMITS, VITALS_OF } from '../vitals.js';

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

const vitalsIn = (questions, answers) =>
  Object.fromEntries(
    questions.filter(({ vital }) => vital).map(({ id, vital }) => [vital, answers[id]]),
  );

const isPossiblePulse = pulse =>
  Number.isInteger(pulse) && pulse >= VITAL_LIMITS.pulse.min && pulse <= VITAL_LIMITS.pulse.max;

/** Each kind that was answered at all, with its `reading` if the answers make a valid one. */
function attemptedReadings({ systolic, diastolic, pulse, spo2 }) {
  return [
    (systolic ?? diastolic) !== undefined && {
      kind: 'bp',
      systolic,
      diastolic,
      ...(isPossiblePulse(pulse) && { pulse }),
    },
    spo2 !== undefined && { kind: 'spo2', spo2 },
  ]
    .filter(Boolean)
    .map(given => ({ kind: given.kind, reading: readingSchema.safeParse(given).data }));
}

export const readingsIn = (questions, answers) =>
  attemptedReadings(vitalsIn(questions, answers)).flatMap(({ reading }) => reading ?? []);

/** By vital: `flagged` where it gets its reading flagged, and `unusable` where no reading can hold it. */
export function vitalConcerns(questions, answers) {
  const vitals = vitalsIn(questions, answers);
  const concerns = Object.fromEntries(
    attemptedReadings(vitals).flatMap(({ kind, reading }) =>
      VITALS_OF[kind]
        .filter(vital => !reading || CROSSES_THRESHOLD[vital](reading[vital]))
        .map(vital => [vital, reading ? 'flagged' : 'unusable']),
    ),
  );
  if (vitals.pulse !== undefined && !isPossiblePulse(vitals.pulse)) concerns.pulse = 'unusable';
  return concerns;
}
