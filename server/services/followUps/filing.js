// Files a submitted form: answers, timeline note, readings, concern and successor, all or nothing.
import isEqual from 'lodash/isEqual.js';
import memoize from 'lodash/memoize.js';
import { z } from 'zod';
import { Refusal } from '../../../rules/errors/index.js';
import { answersSchema } from '../../../rules/followUps/answers.js';
import { noteBody } from '../../../rules/followUps/note.js';
import { readingsIn } from '../../../rules/followUps/vitalAnswers.js';
import { parseInput } from '../../../rules/problems/index.js';
import { SETTINGS_COLUMN, settingsIn } from '../consultations/settings.js';
import { insertReading } from '../readings.js';
import { insertRecord } from '../records.js';
import { forPatient, forStaff, loadAssignment } from './assignments.js';
import { judgedLines, raiseForForm } from './concerns.js';
import { eventsOf } from './events.js';
import { createSuccessors, HAS_CHASED, stopChasing } from './series.js';

// One for each version of a form, of which a clinic has few.
const schemaFor = memoize(
  questions => z.object({ answers: answersSchema(questions) }),
  JSON.stringify,
);

export const parseAnswers = (questions, input) => parseInput(schemaFor(questions), input).answers;

/** What a timeline note holds. `amendments` are its corrections and voiding, oldest first. */
export const noteOf = ({ id, title }, { lines, readings, amendments = [] }) => ({
  body: noteBody(title, lines, amendments),
  origin: {
    kind: 'followUp',
    assignmentId: id,
    lines,
    readingKinds: readings.map(({ kind }) => kind),
    amendments,
  },
});

async function file(scope, assignment, { answers, settings, hasChased }) {
  const { id: assignmentId, patientId, title, questions } = assignment;
  const lines = judgedLines(questions, answers, settingsIn(settings));
  const readings = readingsIn(questions, answers);
  const note = await insertRecord(scope, patientId, {
    date: scope.today(),
    type: 'note',
    title,
    ...noteOf(assignment, { lines, readings }),
  });
  for (const reading of readings) {
    await insertReading(scope, patientId, { ...reading, assignmentId });
  }
  await createSuccessors(scope, [assignment]);
  if (hasChased) await stopChasing(scope, assignment);
  const filed = await scope.assignments.save(assignment, {
    state: 'submitted',
    answers,
    submittedAt: scope.now(),
    submittedByName: scope.user?.displayName,
    archivedRecordId: note.id,
    headline: null,
  });
  return { ...filed, needsReview: await raiseForForm(scope, assignment, lines) };
}

// A retry that arrives after staff have corrected the answers is still only a retry.
const wasFiled = async (scope, assignment, answers) =>
  isEqual(answers, assignment.answers) ||
  (await eventsOf(scope, assignment)).some(({ detail }) => isEqual(answers, detail?.answers));

async function submit(scope, id, input) {
  // On MySQL each further statement would hold up the studio's other writes by a round trip.
  const { settings, hasChased, ...assignment } = await loadAssignment(scope, id, [
    SETTINGS_COLUMN,
    HAS_CHASED,
  ]);
  const { state, opensOn, questions } = assignment;
  if (state === 'cancelled') throw new Refusal('assignment_cancelled');
  if (scope.patient && state === 'pending' && opensOn > scope.today()) {
    throw new Refusal('assignment_not_open', { opensOn });
  }
  const answers = parseAnswers(questions, input);
  if (state !== 'submitted') return file(scope, assignment, { answers, settings, hasChased });
  if (!(await wasFiled(scope, assignment, answers))) throw new Refusal('already_submitted');
  return assignment;
}

export const submitAssignment = async (scope, id, input) =>
  forStaff(await submit(scope, id, input));

export const submitOwnAssignment = async (scope, id, input) =>
  forPatient(await submit(scope, id, input));
