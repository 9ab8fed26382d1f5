// What a patient's message sets off: unread counts, a concern, the out-of-hours notice, an alert.
import { isWorkingTime } from '../../../rules/workingHours.js';
import { acceptAnswerTo } from '../broadcasts/receipts.js';
import { attachImage } from '../images/access.js';
import { alertMembers } from '../notifications.js';
import { alarmsIn, raiseForMessage, wordsOf } from './alarms.js';
import { forPatient } from './messages.js';
import { SETTINGS_COLUMN, settingsIn } from './settings.js';
import { appendToThread, threadOfPatient } from './threads.js';
import { addUnread } from './unread.js';

// Read with the thread, which saves two statements on the busiest write.
const ABOUT_STUDIO = [
  '(SELECT GROUP_CONCAT(id) FROM users WHERE studioId = :studioId) AS memberIds',
  SETTINGS_COLUMN,
];

function noticeFor(scope, thread, { sendsNotice, workingHours, noticeText, emergencyLine }) {
  if (!sendsNotice || thread.wasGivenNotice) return null;
  const now = scope.localTime();
  if (isWorkingTime(workingHours, now.weekday, now.toISOTime().slice(0, 5))) return null;
  return {
    kind: 'notice',
    senderId: null,
    senderKind: 'staff',
    senderName: scope.studio.name,
    text: `${noticeText}\n${emergencyLine}`,
  };
}

export async function writeAsPatient(scope, { broadcastId, ...input }) {
  if (broadcastId) await acceptAnswerTo(scope, broadcastId);
  await attachImage(scope, input.imageUrl, scope.patient.id);
  const found = await threadOfPatient(scope, scope.patient.id, ABOUT_STUDIO);
  const { memberIds, settings: stored, ...thread } = found;
  const settings = settingsIn(stored);
  const alarms = alarmsIn(input.text, settings);
  const isAlarming = alarms.length > 0;
  const extras = {
    ...(broadcastId && { broadcastId }),
    ...(isAlarming && { alarms: wordsOf(alarms) }),
  };
  const notice = noticeFor(scope, thread, settings);

  const { row } = await appendToThread(
    scope,
    thread,
    [{ ...input, kind: 'message', extras: broadcastId || isAlarming ? extras : null }, notice],
    {
      action: 'patientMessage',
      changes: {
        unreads: await addUnread(scope, thread, memberIds.split(',')),
        ...(notice && { wasGivenNotice: true }),
      },
    },
  );
  const isAlerted = isAlarming && (await raiseForMessage(scope, row, alarms));
  if (!isAlerted) alertMembers(scope, 'consultations', { consultationId: thread.id });
  return forPatient(row);
}
