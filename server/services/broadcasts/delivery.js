// Sends a stored broadcast. Call it inside a write, so that it happens whole or not at all.
import { usesField } from '../../../rules/broadcasts/fields.js';
import { tally } from '../../../rules/broadcasts/receipts.js';
import { Refusal } from '../../../rules/errors/index.js';
import { announce } from './announcing.js';
import { takeAudienceChange } from './expectations.js';

export async function deliver(scope, broadcast, { join, condition, params, reach }) {
  const { id, text } = broadcast;
  await scope.execute(
    `INSERT INTO receipts (broadcastId, patientId, studioId, status, place, patientName)
     SELECT :id, patients.id, :studioId, REPLACE(${reach}, 'reachable', 'sent'),
       ROW_NUMBER() OVER (ORDER BY patients.sortName DESC),
       ${usesField(text, 'patientName') ? 'patients.name' : 'NULL'}
     FROM patients ${join} WHERE ${condition}`,
    { ...params, id },
  );
  const byStatus = await scope.receipts.findAll(
    { broadcastId: id },
    { columns: 'status, COUNT(*) AS total', groupBy: 'status' },
  );
  const counts = tally(byStatus.map(row => [row, row.total]));
  if (counts.recipientCount === 0) throw new Refusal('empty_audience', { field: 'audience' });
  const sentAt = scope.now();
  await scope.broadcasts.update(
    { id },
    {
      ...counts,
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
