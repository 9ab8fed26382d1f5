import {
  childOf,
  date,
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
    'broadcasts',
    {
      id: key(),
      studioId: id(),
      senderId: id(),
      senderName: string(50),
      audience: json(),
      text: text(),
      sendDay: date(),
      recipientCount: integer(),
      deliveredCount: integer(),
      readCount: integer(),
      confirmedCount: integer(),
      sentAt: nullable(instant()),
      createdAt: instant(),
    },
    {
      indexes: [
        ['studioId', 'createdAt', 'id'],
        ['senderId', 'sendDay'],
      ],
    },
  );
  await createTable(
    'receipts',
    {
      broadcastId: key(childOf('broadcasts')),
      patientId: key(childOf('patients')),
      studioId: id(),
      status: string(10),
      deliveredAt: nullable(instant()),
      readAt: nullable(instant()),
      confirmedAt: nullable(instant()),
    },
    { indexes: [['patientId']] },
  );
}
