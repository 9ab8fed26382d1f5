// How one template has been answered across the studio.
import { addDays } from '../../../rules/calendar.js';
import { attentionLevel } from '../../../rules/followUps/attention.js';
import { meaningOf, unitOf } from '../../../rules/followUps/questions.js';
import { spreadOf } from '../../../rules/followUps/spread.js';
import { inPages } from '../common/slices.js';
import { getTemplate } from './templates.js';

/**
 * Every question that the template has ever asked, newest version first, as `columns`; a reworded
 * question is a new one. `askedIn(version)` pairs that version's questions with their column.
 */
export async function questionColumns(scope, templateId) {
  const { version: newest } = await getTemplate(scope, templateId);
  const versions = await scope.templateVersions.findAll(
    { templateId },
    { orderBy: ['version'], descending: true },
  );
  const columns = [];
  const places = new Map();
  const asked = new Map();
  for (const { version, questions } of versions) {
    const placed = questions.map(question => {
      const meaning = meaningOf(question);
      if (!places.has(meaning)) {
        places.set(meaning, columns.push({ question, isCurrent: version === newest }) - 1);
      }
      return { question, place: places.get(meaning) };
    });
    asked.set(version, placed);
  }
  // Answers to a version that was saved during this report are left out.
  return { columns, askedIn: version => asked.get(version) ?? [] };
}

// Unless told, MariaDB reads this index from the template's start for every page. To SQLite the
// hint is a comment.
export const BY_TEMPLATE = '/*! FORCE INDEX (assignments_2) */';

/** The template's assignments that were due in the last `days` days or are still to come. */
export const periodQuery = (scope, templateId, days) => ({
  match: { templateId },
  where: [days && 'assignments.dueDate >= :from'],
  params: { from: days && addDays(scope.today(), -days) },
  orderBy: ['assignments.dueDate', 'assignments.id'],
});

function outcomeOf({ state, wasMissed, endedAs }) {
  if (state === 'submitted') return wasMissed ? 'late' : 'onTime';
  if (state === 'pending') return 'pending';
  return wasMissed && endedAs !== 'voided' ? 'missed' : 'cancelled';
}

export async function getReport(scope, templateId, { days }) {
  const { columns, askedIn } = await questionColumns(scope, templateId);
  const outcomes = { onTime: 0, late: 0, missed: 0, pending: 0, cancelled: 0 };
  const tallies = columns.map(() => ({ answeredCount: 0, attentionCount: 0, counts: new Map() }));

  function take(assignment) {
    outcomes[outcomeOf(assignment)] += 1;
    if (assignment.state !== 'submitted') return;
    for (const { question, place } of askedIn(assignment.templateVersion)) {
      const answer = assignment.answers[question.id];
      if (answer === undefined) continue;
      const tally = tallies[place];
      tally.answeredCount += 1;
      if (attentionLevel(question, answer)) tally.attentionCount += 1;
      if (question.type === 'text') continue;
      for (const part of question.type === 'multi' ? answer : [answer]) {
        tally.counts.set(part, (tally.counts.get(part) ?? 0) + 1);
      }
    }
  }

  await inPages(
    scope.assignments,
    {
      ...periodQuery(scope, templateId, days),
      join: BY_TEMPLATE,
      columns: 'id, dueDate, state, wasMissed, endedAs, templateVersion, answers',
    },
    page => page.forEach(take),
  );

  const { onTime, late, missed } = outcomes;
  const shareOfDue = count =>
    onTime + late + missed > 0 ? count / (onTime + late + missed) : null;
  return {
    outcomes,
    completionRate: shareOfDue(onTime + late),
    onTimeRate: shareOfDue(onTime),
    questions: columns
      .map(({ question, isCurrent }, place) => {
        const { counts, ...tally } = tallies[place];
        const { text, type } = question;
        return {
          text,
          type,
          unit: unitOf(question),
          isCurrent,
          ...tally,
          ...spreadOf(question, counts),
        };
      })
      .filter(({ isCurrent, answeredCount }) => isCurrent || answeredCount > 0),
  };
}
