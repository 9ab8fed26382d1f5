import {
  childOf,
  flag,
  id,
  instant,
  integer,
  key,
  nullable,
  string,
  text,
} from '../models/core/columns.js';

export async function up({ createTable }) {
  await createTable(
    'conversations',
    {
      id: key(),
      studioId: id(),
      title: nullable(string(60)),
      pairKey: nullable(string(73)),
      lastSeq: integer(),
      lastMessageAt: instant(),
    },
    { unique: [['studioId', 'pairKey']] },
  );
  await createTable(
    'conversation_members',
    {
      conversationId: key(childOf('conversations')),
      userId: key(),
      studioId: id(),
      readSeq: integer(),
      formerName: nullable(string(50)),
    },
    { indexes: [['userId', 'studioId']] },
  );
  await createTable(
    'chat_messages',
    {
      id: key(),
      studioId: id(),
      threadId: childOf('conversations'),
      seq: integer(),
      senderId: id(),
      senderName: string(50),
      senderTitle: string(50),
      text: text(),
      hasPatientCard: flag(),
      patientId: { ...nullable(childOf('patients')), onDelete: 'SET NULL' },
      sentAt: instant(),
    },
    { unique: [['threadId', 'seq']], indexes: [['patientId']] },
  );
}
