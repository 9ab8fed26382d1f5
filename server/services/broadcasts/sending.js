import { randomUUID } from 'node:crypto';
import { Refusal } from '../../../rules/errors/index.js';
import { BROADCASTS_PER_DAY } from '../../../rules/schemas/broadcasts.js';
import { countAudience, REACH, resolveAudience } from '../audiences.js';
import { asNotice } from './notices.js';

const remainingToday = async scope =>
  BROADCASTS_PER_DAY -
  (await scope.broadcasts.count({ senderId: scope.user.id, sendDay: scope.today() }));

export async function previewBroadcast(scope, { audience }) {
  const { reachable, ...excluded } = await countAudience(scope, audience);
  return { recipientCount: reachable, excluded, remainingToday: await remainingToday(scope) };
}

export const sendBroadcast = (scope, { id = randomUUID(), audience, text }) =>
  scope.write(async () => {
    const { condition, params } = await resolveAudience(scope, audience);
    if ((await remainingToday(scope)) <= 0) {
      throw new Refusal('broadcast_limit', { max: BROADCASTS_PER_DAY });
    }
    const draft = await scope.broadcasts.create({
      id,
      audience,
      text,
      senderId: scope.user.id,
      senderName: scope.user.displayName,
      sendDay: scope.today(),
      sentAt: scope.now(),
    });
    await scope.execute(
      `INSERT INTO receipts (broadcastId, patientId, studioId, status)
       SELECT :id, id, studioId, 'sent' FROM patients WHERE ${condition} AND ${REACH} = 'reachable'`,
      { ...params, id },
    );
    const recipients = await scope.receipts.findAll({ broadcastId: id }, { columns: 'patientId' });
    if (recipients.length === 0) throw new Refusal('empty_audience', { field: 'audience' });
    const broadcast = await scope.broadcasts.save(draft, { recipientCount: recipients.length });
    scope.emit(
      { patientIds: recipients.map(({ patientId }) => patientId) },
      'broadcast:new',
      asNotice({ ...broadcast, status: 'sent' }),
    );
    scope.changed(['broadcasts']);
    return broadcast;
  });
