import {
  childOf,
  date,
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
  broadcasts: {
    id: key(),
    studioId: id(),
    state: string(9),
    senderId: id(),
    senderName: string(50),
    studioName: string(60),
    audience: json(),
    // The names of its tags and diagnoses, which outlive them.
    groupNames: json(),
    audienceChange: nullable(json()),
    text: text(),
    // The text as search and the warning against repeats compare it.
    textKey: text(),
    imageUrl: nullable(string(44)),
    asksConfirmation: flag(),
    correctsId: nullable(id()),
    correctionId: nullable(id()),
    sendAt: nullable(instant()),
    // How many could receive it when it was scheduled.
    plannedCount: nullable(integer()),
    // The studio day whose limit it counts against.
    sendDay: date(),
    sentAt: nullable(instant()),
    // Its place in the history: when it is to go out, went out or was cancelled.
    listedAt: instant(),
    cancelledAt: nullable(instant()),
    cancelReason: nullable(string(20)),
    withdrawnAt: nullable(instant()),
    stoppedByName: nullable(string(50)),
    remindedAt: nullable(instant()),
    remindedByName: nullable(string(50)),
    remindedCount: counter(),
    recipientCount: counter(),
    deliveredCount: counter(),
    readCount: counter(),
    confirmedCount: counter(),
    missedCount: counter(),
    toldCount: counter(),
    notReachedCount: counter(),
    createdAt: instant(),
  },
  // One row per recipient, and one per patient whom it was meant for but could not be sent to.
  receipts: {
    broadcastId: key(childOf('broadcasts')),
    patientId: key(childOf('patients')),
    studioId: id(),
    status: string(10),
    // Counts down from A to Z, so that a list is read from an index with no sorting.
    place: integer(),
    // As the text addressed them, if it did.
    patientName: nullable(string(80)),
    deliveredAt: nullable(instant()),
    readAt: nullable(instant()),
    confirmedAt: nullable(instant()),
    remindedAt: nullable(instant()),
    toldAt: nullable(instant()),
    toldById: nullable(id()),
    toldByName: nullable(string(50)),
  },
  // Whom the sender saw in the audience, when it was `reviewed` or `scheduled`, until it goes out.
  audienceSnapshots: {
    studioId: key(),
    id: key(),
    stage: key(string(9)),
    patientIds: json(),
    createdAt: instant(),
  },
  savedNotices: {
    id: key(),
    studioId: id(),
    title: string(40),
    titleKey: string(100),
    text: text(),
    imageUrl: nullable(string(44)),
    asksConfirmation: flag(),
    createdAt: instant(),
  },
};
