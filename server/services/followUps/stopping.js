// Cancels open forms without successors, which ends their series. Each runs inside a write.
import { OPEN_STATES } from '../../../rules/followUps/rescheduling.js';
import { idsOf } from './bulk.js';
import { logEvents } from './events.js';
import { cancelledAs } from './series.js';
import { OPEN_LISTS, refreshSeries } from './worklistRows.js';

/** `author` stands in for the scope's member, where a job finishes what they began. */
export async function stopForms(scope, assignments, author) {
  await scope.assignments.update({ id: idsOf(assignments) }, cancelledAs('stopped'));
  await logEvents(scope, assignments, 'stopped', () => author);
}

/** `match` is a plan's id, or a template's outside plans. */
export async function stopOpenForms(scope, patientIds, { match, author }) {
  const open = await scope.assignments.findAll(
    { ...match, patientId: patientIds, state: OPEN_STATES },
    { columns: 'id, patientId, seriesId' },
  );
  await stopForms(scope, open, author);
  await refreshSeries(scope, open, OPEN_LISTS);
}
