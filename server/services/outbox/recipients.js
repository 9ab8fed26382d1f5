// Members as an alert needs them.
import groupBy from 'lodash/groupBy.js';
import map from 'lodash/map.js';
import uniq from 'lodash/uniq.js';
import { ABSENCE, withAbsence } from '../duty/team.js';

export const NOTIFICATION_TEXT = { en: 'New consultation', zh: '新咨询' };

const PER_DEVICE = {
  columns: `users.id, displayName, email, notifications, pushToken, ${ABSENCE.columns}`,
  join: `${ABSENCE.join} LEFT JOIN sessions ON sessions.userId = users.id AND pushToken IS NOT NULL`,
};

/** Each with `away` and `pushTokens`. Without `userIds`, the whole team. */
export async function findRecipients(scope, userIds) {
  const rows = await scope.members.findAll(userIds ? { id: userIds } : {}, PER_DEVICE);
  return Object.values(groupBy(rows, 'id')).map(devices => ({
    ...withAbsence(scope, devices[0]),
    // A device that signed in twice has two sessions. DISTINCT would cost MySQL a table on disk.
    pushTokens: uniq(map(devices, 'pushToken')).filter(Boolean),
  }));
}
