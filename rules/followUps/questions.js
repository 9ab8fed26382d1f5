// What a question is, and how questions depend on each other.
import { VITAL_UNITS } from '../vitals.js';

export const QUESTION_TYPES = ['number', 'single', 'multi', 'text', 'yesno'];

export const hasOptions = type => type === 'single' || type === 'multi';

export const unitOf = ({ type, vital, unit }) =>
  type === 'number' ? (VITAL_UNITS[vital] ?? unit ?? null) : null;

/** The answers that can be picked from a list: none for a number or a text. */
export function choicesOf({ type, options }) {
  if (type === 'yesno') return [true, false];
  return hasOptions(type) ? options : [];
}

const TYPED_ANSWERS = { number: 'number', text: 'string' };

export const canAnswer = (question, value) =>
  choicesOf(question).includes(value) || typeof value === TYPED_ANSWERS[question.type];

/** The same across versions for as long as the question asks the same thing. */
export const meaningOf = question =>
  JSON.stringify([question.id, question.type, question.text, unitOf(question)]);

function isLinked(questions, index) {
  const { questionId, equals } = questions[index].showIf;
  return questions
    .slice(0, index)
    .some(other => other.id === questionId && canAnswer(other, equals));
}

/** The first link that an edit would break, as the places that its two questions had before. */
export function linkBrokenBy(before, after) {
  const placeOf = id => before.findIndex(question => question.id === id);
  const wasLinked = id => placeOf(id) >= 0 && isLinked(before, placeOf(id));
  const broken = after.find(
    ({ id, showIf }, index) => showIf && wasLinked(id) && !isLinked(after, index),
  );
  return broken && { dependent: placeOf(broken.id), parent: placeOf(broken.showIf.questionId) };
}
