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

export default {
  concerns: {
    id: key(),
    studioId: id(),
    patientId: childOf('patients'),
    // The level's place in CONCERN_LEVELS, so that an index lists the urgent ones first.
    priority: integer(),
    source: string(7),
    // The message, assignment or reading. Null where a member marked the thread urgent.
    sourceId: nullable(id()),
    // What was said or measured, as it was when the concern was raised.
    detail: json(),
    raisedAt: instant(),
    isOpen: withDefault(flag(), true),
    // The member who is dealing with it.
    takenBy: nullable(id()),
    takenByName: nullable(string(50)),
    takenAt: nullable(instant()),
    // Set while an urgent concern waits for someone to take it.
    escalatingSince: nullable(instant()),
    // How many steps of escalation have been made since then.
    escalationStage: withDefault(integer(), 0),
    // When the last of them was made.
    escalatedAt: nullable(instant()),
    // How it ended: resolved, corrected or retracted.
    outcome: nullable(string(9)),
    resolvedAt: nullable(instant()),
    resolvedBy: nullable(id()),
    resolvedByName: nullable(string(50)),
    // The reply that resolved it. Withdrawing that reply opens it again.
    replyId: nullable(id()),
    note: nullable(text()),
  },
};
