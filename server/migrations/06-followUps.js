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
} from '../models/core/columns.js';

async function createForms(createTable) {
  await createTable(
    'templates',
    {
      id: key(),
      studioId: id(),
      version: integer(),
      starter: nullable(string(30)),
      retiredAt: nullable(instant()),
      createdAt: instant(),
    },
    { indexes: [['studioId', 'createdAt', 'id']] },
  );
  await createTable('template_versions', {
    templateId: key(childOf('templates')),
    version: key(integer()),
    studioId: id(),
    title: string(100),
    questions: json(),
    createdAt: instant(),
  });
  await createTable(
    'plans',
    {
      id: key(),
      studioId: id(),
      title: string(100),
      startLabel: string(40),
      steps: json(),
      retiredAt: nullable(instant()),
      createdAt: instant(),
    },
    { indexes: [['studioId', 'createdAt', 'id']] },
  );
}

async function createAssignments(createTable) {
  await createTable(
    'assignments',
    {
      id: key(),
      studioId: id(),
      patientId: childOf('patients'),
      templateId: id(),
      templateVersion: integer(),
      seriesId: id(),
      ordinal: integer(),
      planId: nullable(id()),
      scheduleId: id(),
      dueDate: date(),
      opensOn: date(),
      recurrenceDays: nullable(integer()),
      endsOn: nullable(date()),
      state: string(9),
      wasMissed: flag(),
      isChased: flag(),
      noticeStage: integer(),
      remindedAt: nullable(instant()),
      answers: nullable(json()),
      revision: integer(),
      submittedAt: nullable(instant()),
      submittedByName: nullable(string(50)),
      archivedRecordId: nullable(id()),
      needsReview: flag(),
      headline: nullable(json()),
      endedAs: nullable(string(8)),
      createdAt: instant(),
    },
    {
      indexes: [
        ['patientId', 'state'],
        ['studioId', 'state', 'dueDate', 'id'],
        // services/followUps/reports.js names this one by its position.
        ['templateId', 'dueDate', 'id'],
        ['seriesId', 'state', 'ordinal'],
      ],
    },
  );
  await createTable(
    'assignment_events',
    {
      id: key(),
      studioId: id(),
      patientId: childOf('patients'),
      assignmentId: id(),
      seriesId: id(),
      kind: string(12),
      byId: id(),
      byName: string(50),
      note: nullable(text()),
      detail: nullable(json()),
      createdAt: instant(),
    },
    { indexes: [['patientId']] },
  );
}

async function createEnrolment(createTable) {
  await createTable(
    'enrolment_rules',
    {
      id: key(),
      studioId: id(),
      audience: json(),
      templateId: nullable(id()),
      planId: nullable(id()),
      recurrenceDays: nullable(integer()),
      endsOn: nullable(date()),
      daysToAnswer: nullable(integer()),
      createdAt: instant(),
    },
    { indexes: [['studioId', 'createdAt', 'id']] },
  );
  await createTable(
    'enrolments',
    {
      patientId: key(childOf('patients')),
      ruleId: key(childOf('enrolment_rules')),
      studioId: id(),
    },
    { indexes: [['ruleId']] },
  );
  await createTable(
    'awaited_dates',
    {
      id: key(),
      studioId: id(),
      patientId: childOf('patients'),
      planId: id(),
      ruleId: nullable(id()),
      createdAt: instant(),
    },
    { unique: [['patientId', 'planId']] },
  );
  await createTable('backlog_slices', {
    studioId: key(),
    id: key(),
    work: string(30),
    patientIds: json(),
    detail: json(),
  });
}

async function createWorklist(createTable) {
  await createTable(
    'worklist_rows',
    {
      studioId: key(),
      list: key(string(12)),
      since: key(string(24)),
      id: key(),
      patientId: childOf('patients'),
      seriesId: nullable(id()),
      title: nullable(string(100)),
      missedCount: nullable(integer()),
      headline: nullable(json()),
    },
    {
      indexes: [
        ['patientId', 'list'],
        ['seriesId', 'list'],
      ],
    },
  );
  await createTable('worklist_counts', {
    studioId: key(),
    horizon: date(),
    review: integer(),
    overdue: integer(),
    dueSoon: integer(),
    unscheduled: integer(),
    needsDate: integer(),
  });
}

export async function up({ createTable }) {
  for (const create of [createForms, createAssignments, createEnrolment, createWorklist]) {
    await create(createTable);
  }
}
