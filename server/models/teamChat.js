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
  withDefault,
} from './core/columns.js';

export default {
  conversations: {
    id: key(),
    studioId: id(),
    title: nullable(string(60)),
    // Both members' ids in a one-to-one conversation, so that two people have only one.
    pairKey: nullable(string(73)),
    lastSeq: withDefault(integer(), 0),
    lastMessageAt: instant(),
  },
  conversationMembers: {
    conversationId: key(childOf('conversations')),
    userId: key(),
    studioId: id(),
    readSeq: withDefault(integer(), 0),
    // Set on removal from the studio, which ends the membership.
    formerName: nullable(string(50)),
  },
  chatMessages: {
    id: key(),
    studioId: id(),
    threadId: childOf('conversations'),
    seq: integer(),
    senderId: id(),
    senderName: string(50),
    senderTitle: string(50),
    text: text(),
    // The card outlives its patient; the id does not.
    hasPatientCard: flag(),
    patientId: { ...nullable(childOf('patients')), onDelete: 'SET NULL' },
    sentAt: instant(),
  },
};
