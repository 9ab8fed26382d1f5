// One patient's answers over time.
import groupBy from 'lodash/groupBy.js';
import { noteLines } from '../../../rules/followUps/note.js';
import { meaningOf, unitOf } from '../../../rules/followUps/questions.js';
import { changesSince } from './assignments.js';
import { formsOf } from './templates.js';

const LATEST_SUBMISSIONS = 200;

/** Newest first in, and each trend's points oldest first out. */
function numberTrends(submissions) {
  const trends = new Map();
  for (const { questions, answers, submittedAt } of submissions) {
    for (const { questionId, answer, concern } of noteLines(questions, answers)) {
      if (typeof answer !== 'number') continue;
      const question = questions.find(({ id }) => id === questionId);
      const meaning = meaningOf(question);
      if (!trends.has(meaning)) {
        const { below = null, above = null } = question.attention ?? {};
        trends.set(meaning, {
          question: question.text,
          unit: unitOf(question),
          below,
          above,
          points: [],
        });
      }
      trends.get(meaning).points.unshift({ at: submittedAt, value: answer, isFlagged: !!concern });
    }
  }
  return [...trends.values()];
}

/** For each form that the patient has answered: its number questions, and the latest changes. */
export async function getTrends(scope, patientId) {
  await scope.patients.requireAll([patientId]);
  const rows = await scope.assignments.findAll(
    { patientId, state: 'submitted' },
    {
      columns: 'id, templateId, templateVersion, answers, submittedAt',
      orderBy: ['submittedAt', 'id'],
      descending: true,
      limit: LATEST_SUBMISSIONS,
    },
  );
  const formOf = await formsOf(scope, rows);
  const byTemplate = groupBy(
    rows.map(row => ({ ...row, ...formOf(row) })),
    'templateId',
  );
  return {
    forms: Object.values(byTemplate).map(submissions => {
      const [latest, earlier] = submissions;
      return {
        templateId: latest.templateId,
        title: latest.title,
        submittedAt: latest.submittedAt,
        changes: earlier ? changesSince(earlier, latest) : null,
        trends: numberTrends(submissions),
      };
    }),
  };
}
