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
      lastMessageAt: instant(),
      lastMessage: nullable(json()),
      lastSeq: integer(),
      lastPatientSeq: integer(),
      patientMessageCount: integer(),
      revision: integer(),
      inboxKey: string(16),
    },
    {
      unique: [['patientId']],
      indexes: [
        ['studioId', 'inboxKey', 'id'],
        ['studioId', 'state', 'inboxKey', 'id'],
        ['claimedBy'],
      ],
    },
  );
  await createTable(
    'messages',
    {
      id: key(),
      studioId: id(),
      patientId: id(),
      threadId: childOf('consultations'),
      seq: integer(),
      kind: string(10),
      internal: flag(),
      senderId: nullable(id()),
      senderKind: string(7),
      senderName: string(80),
      senderTitle: string(50),
      text: text(),
      imageUrl: nullable(string(50)),
      broadcastId: nullable(id()),
      event: nullable(json()),
      sentAt: instant(),
    },
    { unique: [['threadId', 'seq']] },
  );
  await createTable(
    'unreads',
    {
      threadId: key(childOf('consultations')),
      userId: key(),
      studioId: id(),
      fromSeq: integer(),
      countBefore: integer(),
    },
    { indexes: [['userId', 'studioId']] },
  );
}
