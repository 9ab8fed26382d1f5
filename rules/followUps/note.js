// The timeline note that a submitted form becomes.
import { hasChinese } from '../text.js';
import { VITAL_UNITS } from '../vitals.js';
import { shownQuestions } from './answers.js';

const WORDS = {
  en: { true: 'Yes', false: 'No', skipped: 'Not answered', comma: ', ', colon: ': ' },
  zh: { true: '是', false: '否', skipped: '未回答', comma: '、', colon: '：' },
};

/** One line per question that was asked. A skipped one has the answer null. */
export const noteLines = (questions, answers) =>
  shownQuestions(questions, answers).map(({ id, text, vital }) => ({
    questionId: id,
    question: text,
    answer: answers[id] ?? null,
    unit: VITAL_UNITS[vital] ?? null,
  }));

export function answerText({ answer, unit }, language) {
  const words = WORDS[language];
  if (answer === null) return words.skipped;
  if (typeof answer === 'boolean') return words[answer];
  if (Array.isArray(answer)) return answer.join(words.comma);
  return unit ? `${answer} ${unit}` : String(answer);
}

// A question that ends in its own mark takes no colon.
const asLabel = (question, language) =>
  question + (/[?？:：]$/.test(question) ? ' ' : WORDS[language].colon);

/** The stored body is written in the form's own language. */
export function noteBody(title, lines) {
  const language = hasChinese(title) ? 'zh' : 'en';
  return lines
    .map(line => asLabel(line.question, language) + answerText(line, language))
    .join('\n');
}
