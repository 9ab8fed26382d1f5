// Turns pending forms overdue. It runs each minute and before every follow-up route, so that
// nothing shows as pending too long, even straight after downtime.
import chunk from 'lodash/chunk.js';
import map from 'lodash/map.js';
import { PATIENTS_PER_WRITE, withYield } from '../common/slices.js';
import { createSuccessors } from './series.js';
import { studioDates } from './studioDates.js';

// Read again inside the write, since another request or server may have been quicker.
async function markMissed(scope, ids, date) {
  const missed = (await scope.assignments.findAll({ id: ids })).filter(
    ({ state, dueDate }) => state === 'pending' && dueDate <= date,
  );
  await scope.assignments.update(
    { id: map(missed, 'id') },
    { state: 'overdue', wasMissed: true, isChased: true },
  );
  await createSuccessors(scope, missed);
}

/** It repeats, because a successor may itself be overdue. */
export async function markOverdue(scope) {
  const date = studioDates(scope).lastMissed;
  const query = { columns: 'id', where: ['dueDate <= :date'], params: { date } };
  for (;;) {
    const due = await scope.assignments.findAll({ state: 'pending' }, query);
    if (due.length === 0) return;
    for (const ids of chunk(map(due, 'id'), PATIENTS_PER_WRITE)) {
      await withYield(scope, () => scope.write(() => markMissed(scope, ids, date)));
    }
  }
}
