import i18next, { t } from 'i18next';
import map from 'lodash/map';
import { answerText } from 'rules/followUps/note.js';
import { joinDetails, joinNames } from '../../../i18n/format';
import { describeRule, isGiven } from '../AttentionRules';

function describeCondition({ questionId, equals }, questions) {
  const answer = answerText({ answer: equals }, i18next.language);
  const number = questions.findIndex(({ id }) => id === questionId) + 1;
  return t('followUps.editor.condition', { number, answer });
}

/** A line for each question, with all that the editor can change about it. */
export const describeQuestions = questions =>
  questions
    .map((question, index) =>
      joinDetails(
        `${index + 1}. ${question.text}`,
        t(`followUps.editor.types.${question.type}`),
        joinNames(question.options),
        ...['min', 'max', 'unit', 'decimals'].map(
          name => isGiven(question[name]) && `${t(`followUps.editor.${name}`)} ${question[name]}`,
        ),
        question.vital && t(`readings.vitals.${question.vital}`),
        question.required && t('followUps.editor.required'),
        question.showIf && describeCondition(question.showIf, questions),
        ...map(describeRule(question.attention), 'label'),
      ),
    )
    .join('\n');
