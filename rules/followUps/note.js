// The timeline note that a submitted form becomes.
import { hasChinese } from '../text.js';
import { shownQuestions } from './answers.js';
import { meetsAttentionRule } from './attention.js';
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

/**
 * One line per question that was asked. A skipped one has the answer null. `concern` says why
 * the answer needs review: `attention`, `flagged`, `unusable`, or null.
 */
export function noteLines(questions, answers) {
  const concerns = vitalConcerns(questions, answers);
  return shownQuestions(questions, answers).map(question => {
    const answer = answers[question.id] ?? null;
    const ruleConcern = meetsAttentionRule(question, answer) ? 'attention' : null;
    return {
      questionId: question.id,
      question: question.text,
      answer,
      unit: unitOf(question),
      concern: concerns[question.vital] ?? ruleConcern,
    };
  });
}

export const concernsIn = lines => lines.filter(({ concern }) => concern);

/** The lines whose answer differs, each with the earlier one as `before`. */
export function changedLines(earlierLines, lines) {
  const lineOf = (list, { questionId }) => list.find(line => line.questionId === questionId);
  const noLongerAsked = earlierLines
    .filter(line => !lineOf(lines, line))
    .map(line => ({ ...line, answer: null, concern: null }));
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
