// What members decide about a submission: to mark it reviewed, correct it or void it.
import isEqual from 'lodash/isEqual.js';
import isMatch from 'lodash/isMatch.js';
import { addDays } from '../../../rules/calendar.js';
import { Refusal } from '../../../rules/errors/index.js';
import { DAYS_TO_ANSWER } from '../../../rules/followUps/dueDates.js';
import { changedLines, noteLines } from '../../../rules/followUps/note.js';
import { readingsIn } from '../../../rules/followUps/vitalAnswers.js';
import { markRetracted } from '../common/retraction.js';
import { findConcerns } from '../concerns/reading.js';
import { closeConcerns, resolveConcerns } from '../concerns/resolving.js';
import { getInboxSettings } from '../consultations/settings.js';
import { insertReading, readingsOfForm } from '../readings.js';
import { getRecord, refileRecord } from '../records.js';
import { getAssignment, loadAssignment } from './assignments.js';
import { judgedLines, reconsiderForm } from './concerns.js';
import { logEvents } from './events.js';
import { noteOf, parseAnswers } from './filing.js';
import { startSeries } from './scheduling.js';
import { cancelledAs } from './series.js';

/** Makes a service of `work(scope, assignment, input)`, which resolves with the row's changes. */
const decision = work => async (scope, id, input) => {
  const assignment = await loadAssignment(scope, id);
  if (assignment.state !== 'submitted') throw new Refusal('not_submitted');
  if ((input.revision ?? assignment.revision) !== assignment.revision) {
    throw new Refusal('answers_changed');
  }
  await scope.assignments.save(assignment, await work(scope, assignment, input));
  return getAssignment(scope, id);
};

/** Readings whose values are unchanged are left alone, and keep their ids. */
async function replaceReadings(scope, assignment, readings, reason) {
  const { id: assignmentId, patientId, submittedAt } = assignment;
  const filed = await readingsOfForm(scope, assignment);
  const isSame = (row, { pulse = null, ...values }) => isMatch(row, { ...values, pulse });
  const wrong = filed.filter(row => !readings.some(reading => isSame(row, reading)));
  for (const row of wrong) await markRetracted(scope, 'readings', row, reason);
  for (const reading of readings.filter(one => !filed.some(row => isSame(row, one)))) {
    await insertReading(scope, patientId, { ...reading, assignmentId, measuredAt: submittedAt });
  }
}

async function amend(scope, assignment, { kind, reason, lines, changes, readings }) {
  const { archivedRecordId, answers } = assignment;
  const { origin } = await getRecord(scope, archivedRecordId);
  const amendment = { kind, reason, changes, byName: scope.user.displayName, at: scope.now() };
  const amendments = [...origin.amendments, amendment];
  await refileRecord(scope, archivedRecordId, noteOf(assignment, { lines, readings, amendments }));
  await replaceReadings(scope, assignment, readings, reason);
  await logEvents(scope, [assignment], kind, () => ({
    note: reason,
    detail: { changes, answers },
  }));
}

export const markReviewed = decision(async (scope, assignment, { note }) => {
  await logEvents(scope, [assignment], 'reviewed', () => ({ note }));
  await resolveConcerns(scope, await findConcerns(scope, { sourceId: assignment.id }), note);
  return {};
});

export const correctSubmission = decision(async (scope, assignment, input) => {
  const { questions, revision } = assignment;
  const answers = parseAnswers(questions, input);
  if (isEqual(answers, assignment.answers)) throw new Refusal('nothing_corrected');
  const settings = await getInboxSettings(scope);
  const [earlier, lines] = [assignment.answers, answers].map(given =>
    judgedLines(questions, given, settings),
  );
  await amend(scope, assignment, {
    kind: 'corrected',
    reason: input.reason,
    lines,
    changes: changedLines(earlier, lines),
    readings: readingsIn(questions, answers),
  });
  await reconsiderForm(scope, assignment, earlier, lines);
  return { answers, revision: revision + 1 };
});

/** The form stays closed, so that a late retry cannot file the wrong answers again. */
export const voidSubmission = decision(async (scope, assignment, { reason, asksAgain }) => {
  const { questions, answers, patientId, templateId, patient } = assignment;
  const lines = noteLines(questions, answers).map(line => ({
    ...line,
    concern: null,
    level: null,
  }));
  await amend(scope, assignment, { kind: 'voided', reason, lines, changes: [], readings: [] });
  await closeConcerns(scope, { sourceId: assignment.id }, 'retracted', { note: reason });
  if (asksAgain && patient.status === 'active') {
    const dueDate = addDays(scope.today(), DAYS_TO_ANSWER);
    await startSeries(scope, [patientId], { templateId, dueDate });
  }
  return cancelledAs('voided');
});
