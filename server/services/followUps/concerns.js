// The concern that a submitted form raises.
import isEqual from 'lodash/isEqual.js';
import { priorityOf } from '../../../rules/concerns.js';
import { concernOfForm, concernsIn, noteLines } from '../../../rules/followUps/note.js';
import { raiseConcern } from '../concerns/raising.js';
import { closeConcerns } from '../concerns/resolving.js';
import { alarmsIn } from '../consultations/alarms.js';

/** The note's lines for these answers, judged by the studio's urgent limits and alarm wording. */
export const judgedLines = (questions, answers, settings) =>
  noteLines(questions, answers, {
    urgentLimits: settings.urgentLimits,
    alarmsIn: text => alarmsIn(text, settings),
  });

/** Resolves with whether the lines raised one. */
export async function raiseForForm(scope, { id, patientId, title }, lines) {
  const concern = concernOfForm(title, lines);
  if (!concern) return false;
  const hasFlaggedReading = lines.some(line => line.concern === 'flagged');
  await raiseConcern(
    scope,
    { ...concern, patientId, source: 'answer', sourceId: id },
    {
      topics: hasFlaggedReading ? ['followUps', 'readings'] : 'followUps',
      ids: { patientId, assignmentId: id },
    },
  );
  return true;
}

/** Answers that still worry keep their concern, and its escalation. A new worry is raised afresh. */
export async function reconsiderForm(scope, assignment, earlier, lines) {
  const own = { sourceId: assignment.id, patientId: assignment.patientId };
  const concern = concernOfForm(assignment.title, lines);
  const isNew = concernsIn(lines).some(line => !earlier.some(old => isEqual(old, line)));
  if (!concern || isNew) {
    await closeConcerns(scope, own, 'corrected');
    await raiseForForm(scope, assignment, lines);
    return;
  }
  const { level, detail } = concern;
  await scope.concerns.update(
    { ...own, isOpen: true },
    { detail, priority: priorityOf(level), ...(level !== 'urgent' && { escalatingSince: null }) },
  );
}
