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
  withDefault,
} from './core/columns.js';

const counter = () => withDefault(integer(), 0);

export default {
  consultations: {
    id: key(),
    studioId: id(),
    patientId: childOf('patients'),
    state: string(8),
    claimedBy: nullable(id()),
    claimedByName: nullable(string(50)),
    waitingSince: nullable(instant()),
    // The out-of-hours notice goes out once in a waiting period.
    wasGivenNotice: flag(),
    // These three follow the patient's open concerns: see services/concerns/threadView.js.
    isUrgent: flag(),
    alarms: nullable(json()),
    concerns: nullable(json()),
    needsDoctor: flag(),
    lastMessageAt: instant(),
    // The inbox's preview line, kept here so that a page is one query.
    lastMessage: nullable(json()),
    lastSeq: counter(),
    patientReadSeq: counter(),
    // Where the last episode ended.
    closedSeq: counter(),
    // Rises with every change, so that a client can ignore an update that arrives late.
    revision: counter(),
    inboxKey: string(16),
  },
  // Everything in a thread: a `message`, a staff `note`, the automatic `notice`, or an `event`.
  messages: {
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
    senderTitle: withDefault(string(50), ''),
    text: withDefault(text(), ''),
    searchText: withDefault(text(), ''),
    imageUrl: nullable(string(50)),
    // Fields that few messages have: event, alarms, mentionIds, broadcastId.
    extras: nullable(json()),
    withdrawnAt: nullable(instant()),
    sentAt: instant(),
  },
  // See services/consultations/searchFilters.js.
  searchFilters: {
    threadId: key(childOf('consultations')),
    studioId: id(),
    indexedSeq: integer(),
    bits: string(1364),
  },
  // A row exists while a member has unread messages in a thread.
  unreads: {
    threadId: key(childOf('consultations')),
    userId: key(),
    studioId: id(),
    // The first unread entry.
    fromSeq: integer(),
    // The patient's messages and the mentions of the member, from there on.
    messageCount: integer(),
    // The last of those mentions, or 0.
    mentionSeq: counter(),
  },
  // A stretch of a thread that ended with its closing.
  episodes: {
    id: key(),
    studioId: id(),
    patientId: childOf('patients'),
    threadId: id(),
    firstSeq: integer(),
    opening: text(),
    summary: text(),
    // The record that was filed on closing, whose summary this one follows.
    recordId: nullable(id()),
    startedAt: instant(),
    closedAt: instant(),
    closedByName: string(50),
  },
  // How long each answered waiting period lasted.
  replyTimes: {
    threadId: key(childOf('consultations')),
    seq: key(integer()),
    studioId: id(),
    repliedAt: instant(),
    seconds: integer(),
  },
  inboxSettings: { studioId: key(), settings: json() },
  quickReplies: {
    id: key(),
    studioId: id(),
    title: string(40),
    text: text(),
    createdAt: instant(),
  },
};
