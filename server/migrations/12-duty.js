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
} from '../models/core/columns.js';

export async function up(schema) {
  await schema.createTable('duty_rosters', {
    studioId: key(),
    isEscalationOn: flag(),
    escalationMinutes: integer(),
    periods: json(),
    changes: json(),
  });
  await schema.createTable(
    'absences',
    { userId: key(), studioId: id(), lastDay: date(), coverId: nullable(id()) },
    { indexes: [['studioId']] },
  );
  await schema.createTable(
    'escalation_steps',
    {
      id: key(),
      studioId: id(),
      concernId: childOf('concerns'),
      stepId: id(),
      stage: integer(),
      madeAt: instant(),
      recipients: nullable(json()),
    },
    { indexes: [['concernId', 'stepId']] },
  );
  await schema.createTable(
    'outgoing_alerts',
    {
      id: key(),
      studioId: id(),
      patientId: nullable(childOf('patients')),
      stepId: nullable(id()),
      channel: string(7),
      userId: nullable(id()),
      content: nullable(json()),
      state: string(12),
      attempts: integer(),
      dueAt: nullable(instant()),
    },
    { indexes: [['studioId', 'dueAt'], ['stepId', 'studioId'], ['patientId']] },
  );
  await schema.addColumn('concerns', 'escalatedAt', nullable(instant()));
}
