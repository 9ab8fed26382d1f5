// Sends a stored broadcast.
import sortBy from 'lodash/sortBy.js';
import { usesField } from '../../../rules/broadcasts/fields.js';
import { Refusal } from '../../../rules/errors/index.js';
import { announce } from './announcing.js';
import { takeAudienceChange } from './audienceSnapshots.js';

export async function deliver(scope, broadcast, { join, condition, params, reach }) {
  const { id, text } = broadcast;
  const patients = await scope.patients.select({
    columns: `patients.id AS patientId, REPLACE(${reach}, 'reachable', 'sent') AS status,
      ROW_NUMBER() OVER (ORDER BY patients.sortName DESC) AS place,
      ${usesField(text, 'patientName') ? 'patients.name' : 'NULL'} AS patientName`,
    join,
    where: [condition],
    params,
  });
  if (!patients.some(({ status }) => status === 'sent')) {
    throw new Refusal('empty_audience', { field: 'audience' });
  }
  // In the order of the table's key, the rows fill its pages one after another.
  await scope.receipts.createMany(
    sortBy(patients, 'patientId').map(patient => ({ ...patient, broadcastId: id })),
  );
  // The sender's answer holds the counts.
  await scope.updateDerivedData();
  const sentAt = scope.now();
  await scope.broadcasts.update(
    { id },
    {
      state: 'sent',
      sentAt,
      listedAt: sentAt,
      studioName: scope.studio.name,
      audienceChange: await takeAudienceChange(scope, broadcast),
    },
  );
  announce(scope, id, 'sent');
  scope.changed(['broadcasts', 'recipients']);
}
