// Files a submitted form: answers, timeline note, readings and successor, all or nothing.
import isEqual from 'lodash/isEqual.js';
import { z } from 'zod';
import { Refusal } from '../../../rules/errors/index.js';
import { answersSchema } from '../../../rules/followUps/answers.js';
import { noteBody, noteLines } from '../../../rules/followUps/note.js';
import { readingsIn } from '../../../rules/followUps/vitalAnswers.js';
import { parseInput } from '../../../rules/problems/index.js';
import { isFlagged } from '../../../rules/vitals.js';
import { alertMembers } from '../notifications.js';
import { createReading } from '../readings.js';
import { createRecord } from '../records.js';
import { forPatient, getAssignment } from './assignments.js';
import { createSuccessors } from './series.js';

async function file(scope, assignment, answers) {
  const { id: assignmentId, patientId, title, questions } = assignment;
  const lines = noteLines(questions, answers);
  const note = await createRecord(scope, patientId, {
    date: scope.today(),
    type: 'note',
    title,
    body: noteBody(title, lines),
    origin: { kind: 'followUp', assignmentId, lines },
  });
  const { readings, hasUnusable } = readingsIn(questions, answers);
  for (const reading of readings) {
    await createReading(scope, patientId, { ...reading, assignmentId });
  }
  if (assignment.state === 'pending') await createSuccessors(scope, [assignment]);
  if (hasUnusable) alertMembers(scope, 'followUps', { patientId, assignmentId });
  scope.changed(['assignments'], patientId);
  return scope.assignments.save(assignment, {
    state: 'submitted',
    answers,
    submittedAt: scope.now(),
    submittedByName: scope.user?.displayName,
    archivedRecordId: note.id,
    needsReview: hasUnusable || readings.some(isFlagged),
  });
}

export const submitAssignment = (scope, id, input) =>
  scope.write(async () => {
    const assignment = await getAssignment(scope, id);
    const { state, opensOn, questions } = assignment;
    if (state === 'cancelled') throw new Refusal('assignment_cancelled');
    if (scope.patient && state === 'pending' && opensOn > scope.today()) {
      throw new Refusal('assignment_not_open', { opensOn });
    }
    const { answers } = parseInput(z.object({ answers: answersSchema(questions) }), input);
    if (state !== 'submitted') return file(scope, assignment, answers);
    if (!isEqual(answers, assignment.answers)) throw new Refusal('already_submitted');
    return assignment;
  });

export const submitOwnAssignment = async (scope, id, input) =>
  forPatient(await submitAssignment(scope, id, input));
