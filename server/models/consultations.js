import {
  flag,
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
  consultations: {
    id: key(),
    studioId: id(),
    patientId: id(),
    state: string(8),
    claimedBy: nullable(id()),
    claimedByName: nullable(string(50)),
    waitingSince: nullable(instant()),
    lastMessageAt: instant(),
    // The inbox's preview line, kept here so that a page is one query.
    lastMessage: nullable(json()),
    lastSeq: counter(),
    lastPatientSeq: counter(),
    patientMessageCount: counter(),
    // Rises with every change, so that a client can ignore an update that arrives late.
    revision: counter(),
    inboxKey: string(16),
  },
  // Everything in a thread: a `message`, a staff `note`, or an `event` such as a claim.
  messages: {
    id: key(),
    studioId: id(),
    patientId: id(),
    threadId: id(),
    seq: integer(),
    kind: string(10),
    internal: flag(),
    senderId: nullable(id()),
    senderKind: string(7),
    senderName: string(80),
    senderTitle: withDefault(string(50), ''),
    text: withDefault(text(), ''),
    imageUrl: nullable(string(50)),
    broadcastId: nullable(id()),
    event: nullable(json()),
    sentAt: instant(),
  },
  // A row exists while a member has unread messages in a thread.
  unreads: {
    threadId: key(),
    userId: key(),
    studioId: id(),
    fromSeq: integer(),
    countBefore: integer(),
  },
};
