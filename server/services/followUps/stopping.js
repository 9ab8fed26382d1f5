// Cancels open forms without successors, which ends their series.
import map from 'lodash/map.js';
import { OPEN_STATES } from '../../../rules/followUps/rescheduling.js';
import { logEvents } from './events.js';
import { cancelledAs } from './series.js';

/** `author` stands in for the scope's member, where a job finishes what they began. */
export async function stopForms(scope, assignments, author) {
  await scope.assignments.update({ id: map(assignments, 'id') }, cancelledAs('stopped'));
  await logEvents(scope, assignments, 'stopped', () => author);
}

/** `match` is a plan's id, or a template's outside plans. */
export async function stopOpenForms(scope, patientIds, { match, author }) {
  const open = await scope.assignments.findAll(
    { ...match, patientId: patientIds, state: OPEN_STATES },
    { columns: 'id, patientId, seriesId' },
  );
  await stopForms(scope, open, author);
}
