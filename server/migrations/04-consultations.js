import {
  childOf,
  flag,
  id,
  instant,
  integer,
  json,
  key,
  nullable,
  string,
  text,
} from '../models/core/columns.js';

export async function up({ createTable }) {
  await createTable(
    'consultations',
    {
      id: key(),
      studioId: id(),
      patientId: childOf('patients'),
      state: string(8),
      claimedBy: nullable(id()),
      claimedByName: nullable(string(50)),
      waitingSince: nullable(instant()),
      wasGivenNotice: flag(),
      isUrgent: flag(),
      alarms: nullable(json()),
      needsDoctor: flag(),
      lastMessageAt: instant(),
      lastMessage: nullable(json()),
      lastSeq: integer(),
      lastPatientSeq: integer(),
      patientReadSeq: integer(),
      closedSeq: integer(),
      patientMessageCount: integer(),
      unreadMarks: text(),
      revision: integer(),
      inboxKey: string(16),
    },
    {
      unique: [['patientId']],
      indexes: [
        ['studioId', 'inboxKey', 'id'],
        ['studioId', 'state', 'inboxKey', 'id'],
        ['claimedBy', 'studioId'],
        ['isUrgent', 'studioId'],
        ['needsDoctor', 'studioId'],
      ],
    },
  );
  await createTable(
    'messages',
    {
      // MySQL stores rows in key order, so a thread's messages lie together.
      threadId: key(childOf('consultations')),
      seq: key(integer()),
      id: id(),
      studioId: id(),
      patientId: id(),
      kind: string(10),
      internal: flag(),
      senderId: nullable(id()),
      senderKind: string(7),
      senderName: string(80),
      senderTitle: string(50),
      text: text(),
      searchText: text(),
      imageUrl: nullable(string(50)),
      extras: nullable(json()),
      withdrawnAt: nullable(instant()),
      sentAt: instant(),
    },
    { unique: [['id']] },
  );
  await createTable('thread_sieves', {
    threadId: key(childOf('consultations')),
    studioId: id(),
    sievedSeq: integer(),
    sieve: string(1364),
  });
  await createTable(
    'unreads',
    { threadId: key(childOf('consultations')), userId: key(), studioId: id() },
    { indexes: [['userId', 'studioId']] },
  );
  await createTable(
    'episodes',
    {
      id: key(),
      studioId: id(),
      patientId: childOf('patients'),
      threadId: id(),
      firstSeq: integer(),
      opening: text(),
      summary: text(),
      startedAt: instant(),
      closedAt: instant(),
      closedByName: string(50),
    },
    { unique: [['patientId', 'firstSeq']] },
  );
  await createTable(
    'reply_times',
    {
      threadId: key(childOf('consultations')),
      seq: key(integer()),
      studioId: id(),
      repliedAt: instant(),
      seconds: integer(),
    },
    { indexes: [['studioId', 'repliedAt', 'seconds']] },
  );
  await createTable('inbox_settings', { studioId: key(), settings: json() });
  await createTable(
    'quick_replies',
    { id: key(), studioId: id(), title: string(40), text: text(), createdAt: instant() },
    { indexes: [['studioId', 'createdAt', 'id']] },
  );
}
