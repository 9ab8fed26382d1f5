import {
  date,
  id,
  instant,
  integer,
  json,
  key,
  nullable,
  string,
  text,
  withDefault,
} from './core/columns.js';

const counter = () => withDefault(integer(), 0);

export default {
  broadcasts: {
    id: key(),
    studioId: id(),
    senderId: id(),
    senderName: string(50),
    audience: json(),
    text: text(),
    // The studio day whose limit it counts against.
    sendDay: date(),
    recipientCount: counter(),
    deliveredCount: counter(),
    readCount: counter(),
    confirmedCount: counter(),
    sentAt: nullable(instant()),
    createdAt: instant(),
  },
  // One row per recipient.
  receipts: {
    broadcastId: key(),
    patientId: key(),
    studioId: id(),
    status: string(10),
    deliveredAt: nullable(instant()),
    readAt: nullable(instant()),
    confirmedAt: nullable(instant()),
  },
};
