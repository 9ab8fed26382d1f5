import {
  childOf,
  id,
  instant,
  integer,
  json,
  key,
  nullable,
  string,
  withDefault,
} from './core/columns.js';

export default {
  // A step that covers several concerns has a row for each, with one `stepId`.
  escalationSteps: {
    id: key(),
    studioId: id(),
    concernId: childOf('concerns'),
    stepId: id(),
    // The place in ESCALATION_STEPS.
    stage: integer(),
    madeAt: instant(),
    // [{id, displayName, hasDevice}], or null for a repeat, which alerts nobody.
    recipients: nullable(json()),
  },
  // The outbox: a mail to one member, or a POST to the gateway. Those of a step stay as its record.
  outgoingAlerts: {
    id: key(),
    studioId: id(),
    patientId: nullable(childOf('patients')),
    stepId: nullable(id()),
    channel: string(7),
    userId: nullable(id()),
    // For the gateway: {userIds, ids}.
    content: nullable(json()),
    state: withDefault(string(12), 'sending'),
    attempts: withDefault(integer(), 0),
    // When to try next. Null once it is settled.
    dueAt: nullable(instant()),
  },
};
