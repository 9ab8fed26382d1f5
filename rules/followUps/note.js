// The timeline note that a submitted form becomes.
import sortBy from 'lodash/sortBy.js';
import { highestLevel, priorityOf } from '../concerns.js';
import { cutText, hasChinese } from '../text.js';
import { DEFAULT_URGENT_LIMITS, isUrgentValue } from '../vitals.js';
import { shownQuestions } from './answers.js';
import { attentionLevel } from './attention.js';
import { unitOf } from './questions.js';
import { vitalConcerns } from './vitalAnswers.js';

const WORDS = {
  en: { true: 'Yes', false: 'No', skipped: 'Not answered', comma: ', ', colon: ': ' },
  zh: { true: '是', false: '否', skipped: '未回答', comma: '、', colon: '：' },
};

const STAMPS = {
  en: { corrected: 'Corrected', voided: 'Voided' },
  zh: { corrected: '已更正', voided: '已作废' },
};

const LINES_IN_A_CONCERN = 6;
const ANSWER_IN_A_CONCERN = 200;

/**
 * One line per question that was asked. A skipped one has the answer null. `concern` says why the
 * answer needs a person: `attention`, `flagged`, `unusable`, `alarm` or null; `level`, how soon.
 * The options are the studio's: its `urgentLimits`, and `alarmsIn(text)`, which finds alarm wording.
 */
export function noteLines(
  questions,
  answers,
  { urgentLimits = DEFAULT_URGENT_LIMITS, alarmsIn } = {},
) {
  const concerns = vitalConcerns(questions, answers);
  return shownQuestions(questions, answers).map(question => {
    const { id: questionId, text, type, vital } = question;
    const answer = answers[questionId] ?? null;
    const ruleLevel = attentionLevel(question, answer);
    const isUrgentVital = isUrgentValue(vital, answer, urgentLimits);
    const isAlarming = type === 'text' && answer !== null && alarmsIn?.(answer).length > 0;
    const concern =
      concerns[vital] ||
      (ruleLevel && 'attention') ||
      (isUrgentVital && 'flagged') ||
      (isAlarming && 'alarm') ||
      null;
    const level = isUrgentVital || isAlarming ? 'urgent' : (ruleLevel ?? (concern && 'review'));
    return { questionId, question: text, answer, unit: unitOf(question), concern, level };
  });
}

export const concernsIn = lines => lines.filter(({ concern }) => concern);

/** The `{level, detail}` of the concern that these lines raise, or null. */
export function concernOfForm(title, lines) {
  const worrying = sortBy(concernsIn(lines), ({ level }) => priorityOf(level));
  if (worrying.length === 0) return null;
  const shortened = line =>
    line.concern === 'alarm'
      ? { ...line, answer: cutText(line.answer, ANSWER_IN_A_CONCERN) }
      : line;
  return {
    level: highestLevel(worrying.map(({ level }) => level)),
    detail: {
      title,
      lines: worrying.slice(0, LINES_IN_A_CONCERN).map(shortened),
      lineCount: worrying.length,
    },
  };
}

/** The lines whose answer differs, each with the earlier one as `before`. */
export function changedLines(earlierLines, lines) {
  const lineOf = (list, { questionId }) => list.find(line => line.questionId === questionId);
  const noLongerAsked = earlierLines
    .filter(line => !lineOf(lines, line))
    .map(line => ({ ...line, answer: null, concern: null, level: null }));
  return [...lines, ...noLongerAsked]
    .map(line => ({ ...line, before: lineOf(earlierLines, line)?.answer ?? null }))
    .filter(({ answer, before }) => JSON.stringify(answer) !== JSON.stringify(before));
}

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

export const languageOf = title => (hasChinese(title) ? 'zh' : 'en');

/** The stored body is written in the form's own language. */
export function noteBody(title, lines, amendments = []) {
  const language = languageOf(title);
  const written = line => asLabel(line.question, language) + answerText(line, language);
  const writtenChange = change =>
    `${written({ ...change, answer: change.before })} → ${answerText(change, language)}`;
  return [
    ...lines.map(written),
    ...amendments.flatMap(({ kind, byName, reason, changes }) => [
      '',
      asLabel(`${STAMPS[language][kind]} (${byName})`, language) + reason,
      ...changes.map(writtenChange),
    ]),
  ].join('\n');
}
